import { z } from 'zod'
import { pageOf, pageQuerySchema } from '../common'
import { endpoint } from '../endpoint'
import { loanMoveSchemas, newLoanSchema, type LoanAction } from './inputs'
import { loanSchema, loanTotalsSchema } from './records'

const move = <Action extends LoanAction, Base extends string>(base: Base, action: Action, summary: string) =>
  endpoint({ method: 'post', path: `${base}/${action}` as const, access: 'account', summary, body: loanMoveSchemas[action], response: loanSchema })

const onLoan = '/loans/:id'
const onInstallment = '/loans/:id/installments/:index'

/** One route for each move. */
export const loanMoveApi = {
  edit: endpoint({ method: 'patch', path: onLoan, access: 'account', summary: 'Replace your pending offer', body: loanMoveSchemas.edit, response: loanSchema }),
  approve: move(onLoan, 'approve', 'Approve a request or an offer'),
  decline: move(onLoan, 'decline', 'Decline a request or an offer'),
  cancel: move(onLoan, 'cancel', 'Cancel a loan before its funds are sent'),
  'funds-sent': move(onLoan, 'funds-sent', 'Mark the funds as sent'),
  'funds-not-received': move(onLoan, 'funds-not-received', 'Say that the funds did not arrive'),
  'withdraw-funds': move(onLoan, 'withdraw-funds', 'Withdraw the mark that the funds were sent'),
  'funds-received': move(onLoan, 'funds-received', 'Confirm that the funds arrived'),
  paid: move(onInstallment, 'paid', 'Mark a payment as made'),
  confirm: move(onInstallment, 'confirm', 'Confirm a marked payment'),
  'not-received': move(onInstallment, 'not-received', 'Say that a marked payment did not arrive'),
  retract: move(onInstallment, 'retract', 'Retract your mark'),
  record: move(onInstallment, 'record', 'Record money that you received without a mark'),
  void: move(onInstallment, 'void', 'Void a payment that you recorded by mistake'),
  'waive-fee': move(onInstallment, 'waive-fee', 'Waive what is unpaid of a late fee'),
  attach: move(onLoan, 'attach', 'Add proofs or receipts to the loan or to one payment'),
  forgive: move(onLoan, 'forgive', 'Forgive what is left'),
  propose: move(onLoan, 'propose', 'Propose new terms for the unpaid part'),
  'accept-terms': move(onLoan, 'accept-terms', 'Accept the proposed terms'),
  'decline-terms': move(onLoan, 'decline-terms', 'Decline the proposed terms'),
  'withdraw-terms': move(onLoan, 'withdraw-terms', 'Withdraw your proposal'),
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
    response: pageOf(loanSchema),
  }),
  totals: endpoint({
    method: 'get',
    path: '/loans/totals',
    access: 'account',
    summary: 'Add up what you owe and are owed, per currency and per person',
    response: loanTotalsSchema,
  }),
  get: endpoint({ method: 'get', path: onLoan, access: 'account', summary: 'Read a loan', response: loanSchema }),
  statement: endpoint({
    method: 'get',
    path: '/loans/:id/statement',
    access: 'account',
    summary: 'Download a loan’s statement',
    query: z.object({ format: z.enum(['pdf', 'csv']).default('pdf') }),
    produces: ['application/pdf', 'text/csv'],
  }),
}
