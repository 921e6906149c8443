import {
  allowanceApi,
  amountLimitApi,
  balanceApi,
  loanApi,
  loanMoveApi,
  type LoanAction,
  type LoanMoveBody,
  type NewLoan,
} from '@slr/contract'
import { call, download } from './call'

export const loanService = {
  list: (cursor?: string) => call(loanApi.list, { query: { cursor, limit: 30 } }),
  totals: () => call(loanApi.totals),
  allowance: () => call(allowanceApi.get),
  amountLimits: () => call(amountLimitApi.get),
  get: (id: string) => call(loanApi.get, { params: { id } }),
  ledger: (id: string) => call(loanApi.ledger, { params: { id } }),
  create: (body: NewLoan) => call(loanApi.create, { body }),
  move: <Action extends LoanAction>(id: string, action: Action, body: LoanMoveBody<Action>, index = 0) => {
    const params = { id, index: String(index) }
    return call<(typeof loanMoveApi)[LoanAction]>(loanMoveApi[action], { params, body })
  },
  statement: (id: string, format: 'pdf' | 'csv', locale: string) =>
    download(loanApi.statement, { params: { id }, query: { format, locale } }),

  balance: (userId: string) => call(balanceApi.get, { params: { userId } }),
  settleUp: (userId: string, action: SettleUpAction, body: { currency: string, proposalId?: string, reverses?: string }) =>
    call(balanceApi[action], { params: { userId }, body }),
}

export type SettleUpAction = Exclude<keyof typeof balanceApi, 'get'>
