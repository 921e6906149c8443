import type { LoanRole } from '@slr/contract'

interface Balance {
  /** The role of the person whose totals these are. */
  role: LoanRole
  currency: string
  balanceMinor: number
}

/** Adds up balances that share a currency and a group. What is owed and what is due are never netted. */
export const totalBalances = <Item extends Balance>(balances: Item[], groupOf: (balance: Item) => string = () => '') => {
  const totals = new Map<string, { group: string, currency: string, youOweMinor: number, owedToYouMinor: number }>()
  for (const balance of balances) {
    const { role, currency, balanceMinor } = balance
    const group = groupOf(balance)
    const total = totals.get(currency + group) ?? { group, currency, youOweMinor: 0, owedToYouMinor: 0 }
    total[role === 'borrower' ? 'youOweMinor' : 'owedToYouMinor'] += balanceMinor
    totals.set(currency + group, total)
  }
  return [...totals.values()]
}
