import { dayIn, duesOf, isBeingCollected, loanStanding } from '@slr/rules'
import { Deal } from '@/models/Deal'
import type { LoanDeal } from '@/models/Loan'
import { partyIn } from '@/services/loan/findLoan'
import { clock } from '@/utils/clock'

export const openDealsOf = (userId: string) =>
  Deal.find({ parties: userId, kind: { $in: ['loan', 'rental'] }, open: true }).lean<LoanDeal[]>()

const moneyAwaitedOn = (deal: LoanDeal, now: Date) =>
  isBeingCollected(deal) && { standing: loanStanding(deal, dayIn(now, deal.timeZone)), payerId: partyIn(deal, 'borrower') }

/** A person's deals that have something overdue or soon due. */
export const listDues = async (userId: string) => {
  const now = clock.now()
  return (await openDealsOf(userId)).flatMap((deal) => {
    const awaited = moneyAwaitedOn(deal, now)
    const dues = awaited ? duesOf(awaited.standing) : []
    return awaited && dues.length > 0 ? [{ deal, dues, youPay: awaited.payerId === userId }] : []
  })
}
