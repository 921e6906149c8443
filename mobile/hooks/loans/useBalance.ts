import { loanService, type SettleUpAction } from '@/services/loanService'
import { queryClient, queryKeys, refreshDeal } from '@/stores/queries'
import { useAction } from '../useAction'
import { useRead } from '../useRead'

type SettleUpBody = Parameters<typeof loanService.settleUp>[2]

const keyOf = (userId: string) => queryKeys.dealList('balance', userId)

/** What stands between the viewer and one person. */
export const useBalance = (userId: string) => useRead({ key: keyOf(userId), read: () => loanService.balance(userId) })

export const useSettleUp = (userId: string, action: SettleUpAction) => useAction(async (body: SettleUpBody) => {
  const balance = await loanService.settleUp(userId, action, body)
  queryClient.setQueryData(keyOf(userId), balance)
  balance.loans.forEach(({ id }) => void refreshDeal(id))
})
