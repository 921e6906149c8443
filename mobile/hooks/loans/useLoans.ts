import { useMemo } from 'react'
import type { Loan, LoanState } from '@slr/contract'
import { loanService } from '@/services/loanService'
import { queryClient, queryKeys } from '@/stores/queries'
import { usePages, useRead } from '../useRead'

const GROUPS = ['groupPending', 'groupFunding', 'groupRepaying', 'groupLenderLeft', 'groupClosed'] as const

const groupOfState: Record<LoanState, (typeof GROUPS)[number]> = {
  draft: 'groupPending',
  pending: 'groupPending',
  approved: 'groupFunding',
  funds_sent: 'groupFunding',
  funds_received: 'groupRepaying',
  repaying: 'groupRepaying',
  completed: 'groupClosed',
  declined: 'groupClosed',
  cancelled: 'groupClosed',
}

/** The borrower still owes, but nobody is left to confirm a payment. */
export const hasLenderLeft = ({ state, viewerRole, other }: Loan) => state === 'repaying' && viewerRole === 'borrower' && other?.deleted === true

export const groupOf = (loan: Loan) => (hasLenderLeft(loan) ? 'groupLenderLeft' : groupOfState[loan.state])

/** The list holds whole loans, so each opens at once, and offline too. */
const readLoans = async (cursor?: string) => {
  const page = await loanService.list(cursor)
  for (const loan of page.items) {
    queryClient.setQueryData<Loan>(queryKeys.deal(loan.id), (known) => (known && known.updatedAt > loan.updatedAt ? undefined : loan))
  }
  return page
}

/** The person's loans, group by group, with their totals. */
export const useLoans = () => {
  const pages = usePages({ key: queryKeys.dealList('loans'), read: readLoans })
  const totals = useRead({ key: queryKeys.dealList('loanTotals'), read: loanService.totals })
  const { items } = pages
  const grouped = useMemo(() => items && GROUPS.flatMap((group) => items.filter((loan) => groupOf(loan) === group)), [items])
  return { pages: { ...pages, items: grouped, refetch: () => Promise.all([pages.refetch(), totals.refetch()]) }, totals: totals.data }
}
