import { Event } from '@/models/Event'

// Far more than a full ledger makes. It bounds the work that one request can cause.
const MAX_HISTORY_LINES = 5000
// So that other people's requests are served between batches.
const LINES_TOGETHER = 200

/** A deal's history for its statement, oldest first. */
export const readHistory = async (refId: string) =>
  (await Event.find({ refId }).sort({ _id: -1 }).limit(MAX_HISTORY_LINES).batchSize(LINES_TOGETHER).lean()).reverse()
