import type { balanceApi, LoanAction, loanApi, loanMoveApi } from '@slr/contract'
import { ledgerOfLoan } from '@slr/rules'
import { presentBalance, presentLoan, presentLoans, presentTotals } from '@/presenters/loan'
import { loanStatementCsv, loanStatementPdf } from '@/presenters/statement/loanStatement'
import { presentProfile } from '@/presenters/user'
import { createLoan } from '@/services/loan/createLoan'
import { findLoan } from '@/services/loan/findLoan'
import { listLoans, listRepayingLoans } from '@/services/loan/listLoans'
import { moveLoan } from '@/services/loan/moveLoan'
import { readHistory } from '@/services/loan/readHistory'
import { acceptSettleUp, endSettleUp, proposeSettleUp, readBalance } from '@/services/loan/settleUp'
import type { Handler } from './handler'

export const offer: Handler<typeof loanApi.create> = async ({ tx, user, body }) => {
  const { loan, facts } = await createLoan(tx, user, body)
  return presentLoan(loan, user._id, facts)
}

export const list: Handler<typeof loanApi.list> = async ({ user, query }) => presentLoans(await listLoans(user._id, query), user._id)

export const totals: Handler<typeof loanApi.totals> = async ({ user }) => presentTotals(await listRepayingLoans(user._id), user._id)

export const get: Handler<typeof loanApi.get> = async ({ user, params }) => presentLoan(await findLoan(params.id, user._id), user._id)

export const ledger: Handler<typeof loanApi.ledger> = async ({ user, params }) => ledgerOfLoan(await findLoan(params.id, user._id))

export const move = (action: LoanAction): Handler<(typeof loanMoveApi)[LoanAction]> => async ({ tx, user, params, body }) => {
  const index = 'index' in params && /^\d+$/.test(String(params.index)) ? Number(params.index) : undefined
  const { loan, facts } = await moveLoan(tx, user, { id: params.id, action, index, body })
  return presentLoan(loan, user._id, facts)
}

export const statement: Handler<typeof loanApi.statement> = async ({ user, params, query: { format, locale }, language, res }) => {
  const loan = await presentLoan(await findLoan(params.id, user._id), user._id)
  const content = { deal: loan, people: [presentProfile(user), loan.other], language }
  const file = format === 'csv' ? loanStatementCsv(content, locale) : await loanStatementPdf(content, await readHistory(loan.id))
  res.attachment(`loan-${loan.today}.${format}`).send(file)
}

type Balances = typeof balanceApi

export const balance: Handler<Balances['get']> = async ({ user, params }) =>
  presentBalance(await readBalance(user._id, params.userId), user._id)

export const proposeSettling: Handler<Balances['propose']> = async ({ tx, user, params: { userId: otherId }, body }) => {
  const saved = await proposeSettleUp(tx, { user, otherId, currency: body.currency }, body.reverses)
  return presentBalance(await readBalance(user._id, otherId, saved), user._id)
}

export const answerSettling = (answer: 'accept' | 'decline' | 'withdraw'): Handler<Balances[typeof answer]> => async (call) => {
  const { tx, user, params: { userId: otherId }, body: { currency, proposalId } } = call
  const pair = { user, otherId, currency }
  const saved = await (answer === 'accept' ? acceptSettleUp(tx, pair, proposalId) : endSettleUp(tx, pair, answer, proposalId))
  return presentBalance(await readBalance(user._id, otherId, saved), user._id)
}
