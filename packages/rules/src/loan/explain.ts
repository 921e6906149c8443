import type { LoanStanding } from '@slr/contract'
import { unpaidFee } from './moves'
import { compareDays, sumOf } from './record'

/** One term of a sum. Amounts that lower what is owed are negative. */
export interface AmountLine {
  kind: 'principal' | 'due' | 'fee' | 'waived' | 'paid' | 'forgiven'
  amountMinor: number
  day?: string
}

const isReal = ({ amountMinor }: AmountLine) => amountMinor !== 0

const inOrder = (lines: AmountLine[]) => lines.sort((a, b) => compareDays(a.day ?? '', b.day ?? ''))

const explain = ({ installments, payments }: LoanStanding, first: AmountLine, covers: (index: number) => boolean): AmountLine[] => {
  const covered = installments.filter(({ index }) => covers(index))
  const fees = covered.map(({ feeMinor, feeAddedOn }): AmountLine => ({ kind: 'fee', amountMinor: feeMinor, day: feeAddedOn }))
  const paid = payments.filter(({ status }) => status === 'confirmed').map(({ parts, paidOn }): AmountLine =>
    ({ kind: 'paid', amountMinor: -sumOf(parts, (part) => (covers(part.index) ? part.principalMinor + part.feeMinor : 0)), day: paidOn }))
  const relief: AmountLine[] = [
    { kind: 'waived', amountMinor: -sumOf(covered, ({ waivedMinor }) => waivedMinor) },
    { kind: 'forgiven', amountMinor: -sumOf(covered, ({ forgivenMinor }) => forgivenMinor) },
  ]
  return [first, ...inOrder([...fees, ...paid].filter(isReal)), ...relief.filter(isReal)]
}

/** The lines that add up to an installment's `owedMinor`. */
export const explainInstallment = (standing: LoanStanding, index: number) => {
  const { amountMinor = 0, dueDate } = standing.installments[index] ?? {}
  return explain(standing, { kind: 'due', amountMinor, day: dueDate }, (other) => other === index)
}

/** The lines that add up to the balance. */
export const explainBalance = (standing: LoanStanding) =>
  explain(standing, { kind: 'principal', amountMinor: sumOf(standing.installments, ({ amountMinor }) => amountMinor) }, () => true)

/** What would have settled an installment on an earlier day: a fee added since then is left out, unless it alone is owed. */
export const owedAsOf = (standing: LoanStanding, index: number, day: string) => {
  const { owedMinor = 0, feeAddedOn } = standing.installments[index] ?? {}
  return (feeAddedOn && feeAddedOn > day && owedMinor - unpaidFee(standing, index)) || owedMinor
}
