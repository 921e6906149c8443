import { dayIn, loanReminderFacts, rentalFacts, rentalReminderFacts, type PlannedReminder, type Reminded } from '@slr/rules'
import { Deal } from '@/models/Deal'
import type { LoanDeal } from '@/models/Loan'
import type { RentalRecord } from '@/models/Rental'
import type { UserRecord } from '@/models/User'
import { otherParty } from '@/services/deal/findDeal'
import { roleIn } from '@/services/loan/findLoan'
import { readerOf } from '@/services/notification/messages'
import * as rentals from '@/services/rental/findRental'

export type WholeDeal = LoanDeal | RentalRecord

// Naming the kinds lets the index go straight to the open ones.
export const openDealsOf = (userId: string) =>
  Deal.find({ parties: userId, kind: { $in: ['loan', 'rental'] }, open: true }).lean<WholeDeal[]>()

const roleOf = (deal: WholeDeal, userId: string) => (deal.kind === 'loan' ? roleIn(deal, userId) : rentals.roleIn(deal, userId))

export const isPayer = (deal: WholeDeal, userId: string) => ['borrower', 'renter'].includes(roleOf(deal, userId))

/** A deal and one of its parties, as the reminder rules take them. */
export const remindersOf = (deal: WholeDeal, user: UserRecord, now: Date) => {
  const side = isPayer(deal, user._id) ? 'payer' : 'receiver'
  const person: Reminded = { side, timeZone: user.timeZone, timing: readerOf(user).settings.reminderTiming }
  const { currency, title } = deal.headline
  return {
    facts: deal.kind === 'loan' ? loanReminderFacts(deal, dayIn(now, deal.timeZone)) : rentalReminderFacts(rentalFacts(deal, now)),
    person,
    /** The id follows from the deal, the day and the party, so servers and devices agree on it and no day gets two. */
    asNews: ({ type, day, dueDate, amountMinor }: PlannedReminder) => ({
      _id: `${deal._id}_${day}_${roleOf(deal, user._id)}`,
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
