import { dayIn, reminderFacts, type PlannedReminder, type Reminded } from '@slr/rules'
import type { LoanDeal } from '@/models/Loan'
import type { UserRecord } from '@/models/User'
import { otherParty } from '@/services/deal/findDeal'
import { roleIn } from '@/services/loan/findLoan'
import { readerOf } from '@/services/notification/messages'

/** A loan and one of its parties, as the reminder rules take them. */
export const remindersOf = (loan: LoanDeal, user: UserRecord, now: Date) => {
  const person: Reminded = { role: roleIn(loan, user._id), timeZone: user.timeZone, timing: readerOf(user).settings.reminderTiming }
  const { currency, title } = loan.headline
  return {
    facts: reminderFacts(loan, dayIn(now, loan.timeZone)),
    person,
    /** The id follows from the loan, the day and the party, so servers and devices agree on it and no day gets two. */
    asNews: ({ type, day, dueDate, amountMinor }: PlannedReminder) => ({
      _id: `${loan._id}_${day}_${person.role}`,
      userId: user._id,
      type,
      refId: loan._id,
      otherId: otherParty(loan, user._id),
      details: { amountMinor, currency, date: dueDate, ...title && { text: title } },
    }),
  }
}
