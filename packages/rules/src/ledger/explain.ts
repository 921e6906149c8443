import type { LedgerStanding } from '@slr/contract'
import { totalOf } from './account'
import { compareDays, sumOf } from './entries'

/** One term of a sum. Amounts that lower what is owed are negative. */
export interface AmountLine {
  kind: 'principal' | 'interest' | 'due' | 'fee' | 'waived' | 'paid' | 'forgiven'
  amountMinor: number
  day?: string
}

const isReal = ({ amountMinor }: AmountLine) => amountMinor !== 0

const inOrder = (lines: AmountLine[]) => lines.sort((a, b) => compareDays(a.day ?? '', b.day ?? ''))

const explain = ({ installments, payments }: LedgerStanding, first: AmountLine, interestMinor: number, onlyIndex?: number) => {
  const covers = (index: number) => index === (onlyIndex ?? index)
  const covered = installments.filter(({ index }) => covers(index))
  const fees = covered.map(({ feeMinor, feeAddedOn }): AmountLine => ({ kind: 'fee', amountMinor: feeMinor, day: feeAddedOn }))
  const paid = payments.filter(({ status }) => status === 'confirmed').map(({ parts, paidOn }): AmountLine =>
    ({ kind: 'paid', amountMinor: -sumOf(parts, (part) => (covers(part.index) ? totalOf(part) : 0)), day: paidOn }))
  const lines: AmountLine[] = [
    { kind: 'interest', amountMinor: interestMinor },
    ...inOrder([...fees, ...paid]),
    { kind: 'waived', amountMinor: -sumOf(covered, ({ waivedMinor }) => waivedMinor) },
    { kind: 'forgiven', amountMinor: -sumOf(covered, ({ forgivenMinor }) => forgivenMinor) },
  ]
  return [first, ...lines.filter(isReal)]
}

/** The lines that add up to an installment's `owedMinor`. */
export const explainInstallment = (standing: LedgerStanding, index: number) => {
  const { amountMinor = 0, interestMinor = 0, dueDate } = standing.installments[index] ?? {}
  return explain(standing, { kind: 'due', amountMinor: amountMinor - interestMinor, day: dueDate }, interestMinor, index)
}

/** The lines that add up to the balance. */
export const explainBalance = (standing: LedgerStanding) => {
  const amountMinor = sumOf(standing.installments, (line) => line.amountMinor - line.interestMinor)
  return explain(standing, { kind: 'principal', amountMinor }, standing.interestMinor)
}

/** What would have settled an installment on an earlier day: a fee added since then is left out, unless it alone is owed. */
export const owedAsOf = (standing: LedgerStanding, index: number, day: string) => {
  const { owedMinor = 0, unpaidFeeMinor = 0, feeAddedOn } = standing.installments[index] ?? {}
  return (feeAddedOn && feeAddedOn > day && owedMinor - unpaidFeeMinor) || owedMinor
}

/** The interest in confirmed payments, by the calendar year in which they were paid. */
export const interestByYear = ({ payments }: LedgerStanding) => {
  const years = new Map<string, number>()
  for (const { status, paidOn, parts } of payments) {
    const year = paidOn.slice(0, 4)
    years.set(year, (years.get(year) ?? 0) + (status === 'confirmed' ? sumOf(parts, (part) => part.interestMinor) : 0))
  }
  return [...years].map(([year, amountMinor]) => ({ year, amountMinor })).filter(({ amountMinor }) => amountMinor > 0)
    .sort((a, b) => compareDays(a.year, b.year))
}
