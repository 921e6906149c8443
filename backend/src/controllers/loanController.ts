import type { LoanAction, loanApi, loanMoveApi } from '@slr/contract'
import { presentLoan, presentLoans, presentTotals } from '@/presenters/loan'
import { statementCsv } from '@/presenters/statement/statementCsv'
import { statementPdf } from '@/presenters/statement/statementPdf'
import { presentProfile } from '@/presenters/user'
import { createLoan } from '@/services/loan/createLoan'
import { findLoan } from '@/services/loan/findLoan'
import { listLoans, listRepayingLoans } from '@/services/loan/listLoans'
import { moveLoan } from '@/services/loan/moveLoan'
import { readStatement } from '@/services/loan/readStatement'
import type { Handler } from './handler'

export const offer: Handler<typeof loanApi.create> = async ({ tx, user, body }) => presentLoan(await createLoan(tx, user, body), user._id)

export const list: Handler<typeof loanApi.list> = async ({ user, query }) => presentLoans(await listLoans(user._id, query), user._id)

export const totals: Handler<typeof loanApi.totals> = async ({ user }) => presentTotals(await listRepayingLoans(user._id), user._id)

export const get: Handler<typeof loanApi.get> = async ({ user, params }) => presentLoan(await findLoan(params.id, user._id), user._id)

export const move = (action: LoanAction): Handler<(typeof loanMoveApi)[LoanAction]> => async ({ tx, user, params, body }) => {
  const index = 'index' in params && /^\d+$/.test(String(params.index)) ? Number(params.index) : undefined
  const { loan, standing } = await moveLoan(tx, user, { id: params.id, action, index, body })
  return presentLoan(loan, user._id, standing)
}

export const statement: Handler<typeof loanApi.statement> = async ({ user, params, query: { format }, language, res }) => {
  const { loan, events } = await readStatement(params.id, user._id)
  const content = { loan: await presentLoan(loan, user._id), viewer: presentProfile(user), events, language }
  const file = format === 'csv' ? statementCsv(content) : await statementPdf(content)
  res.attachment(`loan-${content.loan.today}.${format}`).send(file)
}
