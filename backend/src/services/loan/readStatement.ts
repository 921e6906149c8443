import { Event } from '@/models/Event'
import { findLoan } from './findLoan'

// Far more than a full ledger makes. It bounds the work that one request can cause.
const MAX_HISTORY_LINES = 5000

/** A loan with its history, oldest first. */
export const readStatement = async (id: string, userId: string) => {
  const loan = await findLoan(id, userId)
  const events = await Event.find({ refId: id }).sort({ _id: -1 }).limit(MAX_HISTORY_LINES).lean()
  return { loan, events: events.reverse() }
}
