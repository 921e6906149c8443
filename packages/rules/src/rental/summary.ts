import type { RentalSummary } from '@slr/contract'
import { dueTurns } from '../deal'
import { defined } from '../ledger'
import { isRentalOpen, type RentalFacts } from './facts'
import { rentalMoves, rentalWakeDay } from './moves'

/** What lists and totals need of a rental's ledger, so that they do not read it. */
export interface RentalFigures extends Pick<RentalSummary, 'open' | 'balanceMinor' | 'overdueMinor' | 'next' | 'waitingFor'> {
  from: string
  /** The day on which the calendar alone changes the rental. */
  until?: string
}

export const summarizeRental = (facts: RentalFacts, turns = rentalMoves.turns(facts)): RentalFigures => {
  const { rental, standing: { balanceMinor, overdueMinor, next }, today } = facts
  const open = isRentalOpen(facts)
  return defined({
    from: today,
    until: rentalWakeDay(facts),
    open,
    balanceMinor: rental.outcome ? 0 : balanceMinor,
    ...open && !rental.outcome ? { overdueMinor, next: next && defined(next) } : { overdueMinor: 0 },
    waitingFor: [...new Set(dueTurns(turns).map(({ role }) => role))],
  })
}

export const figuresHoldOn = ({ from, until }: RentalFigures, today: string) => from <= today && (!until || today < until)
