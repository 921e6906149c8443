import { useEffect, useMemo, useState } from 'react'
import type { Loan, LoanRole, LoanRow, LoanState, Page } from '@slr/contract'
import { compareDays, isLoanAbandoned, isLoanClosed, NEVER } from '@slr/rules'
import { navigationRef, openUpgrade } from '@/navigation/navigate'
import { loanService } from '@/services/loanService'
import { queryClient, queryKeys } from '@/stores/queries'
import { useAction } from '../useAction'
import { useInFront } from '../useInFront'
import { READ_AHEAD_MS, usePages, useRead } from '../useRead'

const GROUPS = ['groupYours', 'groupRepaying', 'groupFunding', 'groupPending', 'groupLenderLeft', 'groupClosed'] as const
const LIST_KEY = queryKeys.dealList('loans')
const RECENT_PEOPLE = 4
const KEPT_FOR_OFFLINE = 10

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
export const hasLenderLeft = ({ state, viewerRole, other }: LoanRow) =>
  state === 'repaying' && viewerRole === 'borrower' && other?.deleted === true

export const isYourTurn = ({ turns, viewerRole }: LoanRow) => turns.some(({ role }) => role === viewerRole)

const isDue = ({ state, next, today }: LoanRow) => state === 'repaying' && (next?.dueDate ?? NEVER) <= today

export const groupOf = (loan: LoanRow) => {
  if (hasLenderLeft(loan)) {
    return 'groupLenderLeft'
  }
  return isYourTurn(loan) || isDue(loan) ? 'groupYours' : groupOfState[loan.state]
}

/** Within a group, money that is owed comes before offers, the soonest due first. */
const byUrgency = (one: LoanRow, other: LoanRow) => GROUPS.indexOf(groupOf(one)) - GROUPS.indexOf(groupOf(other))
  || Number(other.state === 'repaying') - Number(one.state === 'repaying')
  || (one.state === 'repaying' ? compareDays(one.next?.dueDate ?? NEVER, other.next?.dueDate ?? NEVER) : 0)

export const inListOrder = (loans: LoanRow[]) => [...loans].sort(byUrgency)

/** Reads the first loans whole where the device has none or an older one, so that they open at once and offline. */
const keepForOffline = (loans: LoanRow[]) => {
  for (const { id, updatedAt } of loans.filter(({ state }) => !isLoanClosed(state)).slice(0, KEPT_FOR_OFFLINE)) {
    const queryKey = queryKeys.deal(id)
    if ((queryClient.getQueryData<Loan>(queryKey)?.updatedAt ?? '') < updatedAt) {
      void queryClient.prefetchQuery({ queryKey, queryFn: () => loanService.get(id) })
    }
  }
}

const useAllowance = () => useRead({ key: queryKeys.dealList('allowance'), read: loanService.allowance, staleTime: READ_AHEAD_MS }).data

/** The person's loans, with what is due or waits for them first, and their totals. */
export const useLoans = () => {
  const pages = usePages({ key: LIST_KEY, read: loanService.list })
  const totals = useRead({ key: queryKeys.dealList('loanTotals'), read: loanService.totals })
  // Asked for with the list, although its buttons are drawn only after it.
  useAllowance()
  const inFront = useInFront()
  const { items, hasMore, loadingMore, loadMore, error } = pages
  const ordered = useMemo(() => items && inListOrder(items), [items])

  // The server lists open loans by age, so the most pressing can be on a later page.
  const lacksOpenLoans = hasMore && !loadingMore && !error && items?.every(({ state }) => !isLoanClosed(state))
  useEffect(() => void (lacksOpenLoans && loadMore()), [lacksOpenLoans, loadMore])
  useEffect(() => void (inFront && ordered && keepForOffline(ordered)), [inFront, ordered])

  return { pages: { ...pages, items: ordered, refetch: () => Promise.all([pages.refetch(), totals.refetch()]) }, totals: totals.data }
}

/** The loans that the person made or agreed to, newest first. A stranger's offer suggests nothing. */
const latestLoans = () => (queryClient.getQueryData<{ pages: Page<LoanRow>[] }>(LIST_KEY)?.pages ?? []).flatMap(({ items }) => items)
  .filter((loan) => !isLoanAbandoned(loan.state) && !(loan.state === 'pending' && isYourTurn(loan)))
  .sort((one, other) => other.createdAt.localeCompare(one.createdAt))

export const lastCurrency = () => latestLoans()[0]?.currency

/** The people of those loans, as the form opened. */
export const useRecentPeople = () => useState(() => {
  const people = new Map(latestLoans().flatMap(({ other }) => (other && !other.deleted ? [[other.id, other] as const] : [])))
  return [...people.values()].slice(0, RECENT_PEOPLE)
})[0]

const hasRoom = ({ activeDeals, dealLimit }: { activeDeals: number, dealLimit: number }) => activeDeals < dealLimit

/** Opens the form of a new loan, or the upgrade at once where the plan is full, so that nobody fills it in only to be refused. */
export const useStartLoan = (username?: string) => {
  const known = useAllowance()
  return useAction(async (role: LoanRole) => {
    // Only a no is worth asking the server about again, since it has the last word on sending.
    const allowance = known && hasRoom(known) ? known : await loanService.allowance()
    if (hasRoom(allowance)) {
      navigationRef.navigate('NewLoan', { role, ...(username && { username }) })
    } else {
      openUpgrade({ kind: 'deals', limit: allowance.dealLimit })
    }
  })
}
