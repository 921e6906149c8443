import { pageOf, pageQuerySchema } from '../common'
import { endpoint } from '../endpoint'
import { ledgerEndpoint, ledgerMoveEndpoints, statementQuerySchema } from '../ledger'
import { loanMoveSchemas, newLoanSchema, type LoanAction } from './inputs'
import { loanRowSchema, loanSchema, loanTotalsSchema } from './records'

const onLoan = '/loans/:id'
const onMove = { method: 'post', access: 'account', response: loanSchema } as const

const move = <Action extends LoanAction>(action: Action, summary: string) =>
  endpoint({ ...onMove, path: `${onLoan}/${action}` as const, summary, body: loanMoveSchemas[action] })

/** One route for each move. */
export const loanMoveApi = {
  edit: endpoint({ ...onMove, method: 'patch', path: onLoan, summary: 'Replace your pending offer', body: loanMoveSchemas.edit }),
  approve: move('approve', 'Approve a request or an offer'),
  decline: move('decline', 'Decline a request or an offer'),
  cancel: move('cancel', 'Cancel a loan before its funds are sent'),
  'funds-sent': move('funds-sent', 'Mark the funds as sent'),
  'funds-not-received': move('funds-not-received', 'Say that the funds did not arrive'),
  'withdraw-funds': move('withdraw-funds', 'Withdraw the mark that the funds were sent'),
  'funds-received': move('funds-received', 'Confirm that the funds arrived'),
  ...ledgerMoveEndpoints(onLoan, loanSchema),
  propose: move('propose', 'Propose new terms for the unpaid part, a skip or more money'),
  'accept-terms': move('accept-terms', 'Accept the proposed terms'),
  'decline-terms': move('decline-terms', 'Decline the proposed terms'),
  'withdraw-terms': move('withdraw-terms', 'Withdraw your proposal'),
  close: move('close', 'Close a loan whose lender has left, as your own statement'),
  reopen: move('reopen', 'Reopen a loan that you closed alone'),
} satisfies Record<LoanAction, unknown>

export const loanApi = {
  create: endpoint({
    method: 'post',
    path: '/loans',
    access: 'member',
    summary: 'Request or offer a loan',
    body: newLoanSchema,
    response: loanSchema,
    status: 201,
  }),
  list: endpoint({
    method: 'get',
    path: '/loans',
    access: 'account',
    summary: 'List your loans, open ones first, then newest first',
    query: pageQuerySchema,
    response: pageOf(loanRowSchema),
  }),
  totals: endpoint({
    method: 'get',
    path: '/loans/totals',
    access: 'account',
    summary: 'Add up what you owe and are owed, per currency and per person',
    response: loanTotalsSchema,
  }),
  get: endpoint({ method: 'get', path: onLoan, access: 'account', summary: 'Read a loan', response: loanSchema }),
  ledger: ledgerEndpoint(onLoan),
  statement: endpoint({
    method: 'get',
    path: '/loans/:id/statement',
    access: 'account',
    summary: 'Download a loan’s statement',
    query: statementQuerySchema,
    produces: ['application/pdf', 'text/csv'],
  }),
}
