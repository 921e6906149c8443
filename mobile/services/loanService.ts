import { loanApi, loanMoveApi, type LoanAction, type LoanMoveBody, type NewLoan } from '@slr/contract'
import { call, download } from './call'

export const loanService = {
  list: (cursor?: string) => call(loanApi.list, { query: { cursor, limit: 30 } }),
  totals: () => call(loanApi.totals),
  get: (id: string) => call(loanApi.get, { params: { id } }),
  create: (body: NewLoan) => call(loanApi.create, { body }),
  move: <Action extends LoanAction>(id: string, action: Action, body: LoanMoveBody<Action>, index = 0) => {
    const params = { id, index: String(index) }
    return call<(typeof loanMoveApi)[LoanAction]>(loanMoveApi[action], { params, body })
  },
  statement: (id: string, format: 'pdf' | 'csv') => download(loanApi.statement, { params: { id }, query: { format } }),
}
