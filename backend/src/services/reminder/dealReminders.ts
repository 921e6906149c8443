import { dayIn, loanReminderFacts, type PlannedReminder, type Reminded } from '@slr/rules'
import type { LoanDeal } from '@/models/Loan'
import type { UserRecord } from '@/models/User'
import { otherParty } from '@/services/deal/findDeal'
import { roleIn } from '@/services/loan/findLoan'
import { readerOf } from '@/services/notification/messages'

/** A deal and one of its parties, as the reminder rules take them. */
export const remindersOf = (deal: LoanDeal, user: UserRecord, now: Date) => {
  const role = roleIn(deal, user._id)
  const side = role === 'borrower' ? 'payer' : 'receiver'
  const person: Reminded = { side, timeZone: user.timeZone, timing: readerOf(user).settings.reminderTiming }
  const { currency, title } = deal.headline
  return {
    facts: loanReminderFacts(deal, dayIn(now, deal.timeZone)),
    person,
    /** The id follows from the deal, the day and the party, so servers and devices agree on it and no day gets two. */
    asNews: ({ type, day, dueDate, amountMinor }: PlannedReminder) => ({
      _id: `${deal._id}_${day}_${role}`,
      userId: user._id,
      type,
      refId: deal._id,
      screen: deal.kind,
      otherId: otherParty(deal, user._id),
      details: {
        date: dueDate,
        ...title && { text: title },
        // Where no money is due, it is about a handover or a return, which only the renter is asked for.
        ...amountMinor > 0 ? { amountMinor, currency } : side === 'receiver' && { nothingToDo: true },
      },
    }),
  }
}
