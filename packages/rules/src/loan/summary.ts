import type { LoanRow } from '@slr/contract'
import { addDays } from '../calendar'
import { dueTurns } from '../deal'
import { defined, hasOpenMarks, ledgerWakeDay } from '../ledger'
import { earnedBy, type Accrual } from '../ledger/interest'
import { loanTurns, type LoanFacts } from './moves'
import { isLoanClosed } from './record'

type Figures = Pick<LoanRow, 'today' | 'balanceMinor' | 'paidMinor' | 'forgivenMinor' | 'markedMinor' | 'overdueMinor' | 'next' | 'turns'>

/** What lists need of a loan, so that they read neither its charges nor its entries. */
export interface LoanSummary {
  figures: Figures
  /** The day on which the calendar alone changes more than the interest earned. */
  until?: string
  accrual?: Accrual
  setOffs?: { id: string, on: string, amountMinor: number }[]
}

export const summarizeLoan = (facts: LoanFacts): LoanSummary => {
  const { loan, standing, played, proposed } = facts
  const { today, balanceMinor, paidMinor, forgivenMinor, markedMinor, overdueMinor, next, payments } = standing
  const turns = dueTurns(loanTurns(facts)).map(({ role, turn }) => ({ role, turn }))
  const earning = played.earnedUntil ? played.settled.accounts : []
  const accrual = earning.find((account) => account.accrual && account.accrual.to > today)?.accrual
  // What a mark covers of a growing balance can change from day to day, as can an overdue amount that the balance caps.
  const changesDaily = accrual && (hasOpenMarks(standing) || overdueMinor === balanceMinor)
  const days = [ledgerWakeDay(standing), proposed?.lapsesOn, accrual?.to, changesDaily ? addDays(today, 1) : undefined]
  const setOffs = payments.flatMap(({ id, source, status, paidOn, amountMinor }) =>
    (source === 'set_off' && status === 'confirmed' ? [{ id, on: paidOn, amountMinor }] : []))
  return defined({
    figures: defined({ today, balanceMinor, paidMinor, forgivenMinor, markedMinor, overdueMinor, next: next && defined(next), turns }),
    until: isLoanClosed(loan.state) ? undefined : days.filter((day) => day).sort()[0],
    accrual,
    setOffs: setOffs.length > 0 ? setOffs : undefined,
  })
}

/** A summary's figures on a later day, unless that day needs a new one. */
export const figuresOn = ({ figures, until, accrual }: LoanSummary, today: string): Figures | undefined => {
  if (today < figures.today || (until && today >= until)) {
    return undefined
  }
  const earnedMinor = accrual ? earnedBy(accrual, today) - earnedBy(accrual, figures.today) : 0
  return { ...figures, today, balanceMinor: figures.balanceMinor + earnedMinor }
}
