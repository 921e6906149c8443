import { dayIn, duesOf, isBeingCollected, isRentAwaited, loanStanding, rentalFacts } from '@slr/rules'
import { clock } from '@/utils/clock'
import { isPayer, openDealsOf, type WholeDeal } from './dealReminders'

const duesOn = (deal: WholeDeal, now: Date) => {
  if (deal.kind === 'loan') {
    return isBeingCollected(deal) ? duesOf(loanStanding(deal, dayIn(now, deal.timeZone))) : []
  }
  const facts = rentalFacts(deal, now)
  return isRentAwaited(facts) ? duesOf(facts.standing) : []
}

/** A person's deals that have something overdue or soon due. */
export const listDues = async (userId: string) => {
  const now = clock.now()
  return (await openDealsOf(userId))
    .map((deal) => ({ deal, dues: duesOn(deal, now), youPay: isPayer(deal, userId) }))
    .filter(({ dues }) => dues.length > 0)
}
