import type { EventType } from '@slr/contract'
import { earliestAfterMark } from '@slr/rules'
import type { DealRecord } from '@/models/Deal'
import type { EventRecord } from '@/models/Event'
import { Reminder } from '@/models/Reminder'
import type { Tx } from '@/models/transaction'
import type { WholeDeal } from './dealReminders'

// A pass reads the loan as it stands, so only what can bring a reminder forward needs a write here.
const hastening: EventType[] = [
  'loan_approved',
  'funds_received',
  'terms_accepted',
  'payment_not_received',
  'payment_retracted',
  'payment_recorded',
  'fee_waived',
  'payment_amended',
  'payment_undone',
  'relief_undone',
  'correction_accepted',
  'more_lent',
  'set_off_reversed',
]

const lookAgain = (nextAt: Date, since: Date) => ({ $min: { nextAt, since }, $inc: { revision: 1 } })

/** Has a pass look at a deal's reminders for these parties, from `since` on, no later than `by`. */
export const replan = (tx: Tx, refId: string, userIds: string[], { since = tx.now, by = tx.now } = {}) =>
  userIds.forEach((targetUserId) => tx.update(
    Reminder,
    { _id: `${refId}_${targetUserId}` },
    { ...lookAgain(by, since), $setOnInsert: { refId, targetUserId, kind: 'overdue_recurring' } },
    { upsert: true },
  ))

export const replanAfterEvent = (tx: Tx, saved: DealRecord, { type, actorId }: EventRecord) => {
  const deal = saved as WholeDeal
  // Once a rental is agreed, nearly every step changes what it has to be reminded of.
  if (deal.kind === 'rental' ? deal.step !== 'requested' : hastening.includes(type)) {
    replan(tx, deal._id, deal.parties)
  } else if (deal.kind === 'loan' && type === 'payment_marked') {
    replan(tx, deal._id, deal.parties.filter((userId) => userId !== actorId), { by: earliestAfterMark(deal, tx.now) })
  }
}

/** For a change in when a person wants their reminders. */
export const replanRemindersOf = (tx: Tx, targetUserId: string) =>
  tx.update(Reminder, { targetUserId, nextAt: { $exists: true } }, lookAgain(tx.now, tx.now), { many: true })
