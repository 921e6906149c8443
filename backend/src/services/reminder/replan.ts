import type { EventType } from '@slr/contract'
import type { DealRecord } from '@/models/Deal'
import type { EventRecord } from '@/models/Event'
import { Reminder } from '@/models/Reminder'
import type { Tx } from '@/models/transaction'

// A pass reads the loan as it stands, so only what can bring a reminder forward needs a write here.
const hastening: Partial<Record<EventType, 'both' | 'other'>> = {
  loan_approved: 'both',
  funds_received: 'both',
  terms_accepted: 'both',
  payment_marked: 'other',
  payment_not_received: 'both',
  payment_retracted: 'both',
  payment_recorded: 'both',
  fee_waived: 'both',
  payment_amended: 'both',
  payment_undone: 'both',
  relief_undone: 'both',
  correction_accepted: 'both',
  more_lent: 'both',
  set_off_reversed: 'both',
}

const lookAgain = (now: Date, since: Date) => ({ $min: { nextAt: now, since }, $inc: { revision: 1 } })

/** Has the next pass look at a deal's reminders for these parties, from `since` on. */
export const replan = (tx: Tx, refId: string, userIds: string[], since = tx.now) => userIds.forEach((targetUserId) => tx.update(
  Reminder,
  { _id: `${refId}_${targetUserId}` },
  { ...lookAgain(tx.now, since), $setOnInsert: { refId, targetUserId, kind: 'overdue_recurring' } },
  { upsert: true },
))

export const replanAfterEvent = (tx: Tx, { _id, kind, parties }: DealRecord, { type, actorId }: EventRecord) => {
  // Nearly every step of a rental changes what it has to be reminded of.
  const whose = kind === 'rental' ? 'both' : hastening[type]
  if (whose) {
    replan(tx, _id, parties.filter((userId) => whose === 'both' || userId !== actorId))
  }
}

/** For a change in when a person wants their reminders. */
export const replanRemindersOf = (tx: Tx, targetUserId: string) =>
  tx.update(Reminder, { targetUserId, nextAt: { $exists: true } }, lookAgain(tx.now, tx.now), { many: true })
