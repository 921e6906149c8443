import { pageOf } from '../common'
import { endpoint } from '../endpoint'
import { ledgerEndpoint, ledgerMoveEndpoints, statementQuerySchema } from '../ledger'
import { rentalListQuerySchema, rentalMoveSchemas, rentalOfferSchema, rentalRequestSchema, type RentalMoveName } from './inputs'
import { rentalSchema, rentalSummarySchema, type RentalAction } from './records'

const onRental = '/rentals/:id'

const move = <Action extends RentalMoveName, Path extends string>(action: Action, path: Path, summary: string) => endpoint({
  method: 'post',
  path: `${onRental}/${path}` as const,
  access: 'account',
  summary,
  body: rentalMoveSchemas[action],
  response: rentalSchema,
})

/** One route for each move. Signing is the agreement's. */
export const rentalMoveApi = {
  approve: move('approve', 'approve', 'Approve a request, which reserves its dates and declines its rivals'),
  accept_offer: move('accept_offer', 'accept', 'Accept an owner’s offer, which reserves its dates'),
  decline: move('decline', 'decline', 'Decline a request or an offer'),
  cancel: move('cancel', 'cancel', 'Cancel a rental before the handover'),
  reprice: endpoint({
    ...move('reprice', '', 'Change the price or deposit before any payment, which voids the signatures'),
    method: 'patch',
    path: onRental,
  }),
  payment_proof: move('payment_proof', 'payment-proof', 'Mark the first rent and the deposit as paid'),
  confirm_payment: move('confirm_payment', 'confirm-payment', 'Confirm that the payment arrived'),
  payment_not_received: move('payment_not_received', 'not-received', 'Say that the payment has not arrived'),
  add_receipt: move('add_receipt', 'receipts', 'Add receipts or other supporting files'),
  handover: move('handover', 'handover', 'Record the handover'),
  undo_handover: move('undo_handover', 'undo-handover', 'Take back a handover that the renter has not confirmed'),
  handover_not_received: move('handover_not_received', 'handover-not-received', 'Say that nothing was handed over'),
  confirm_receipt: move('confirm_receipt', 'confirm-receipt', 'Confirm that you have the keys or the item'),
  add_condition: move('add_condition', 'condition', 'Add photos or a note of its condition at the handover or the return'),
  propose: move('propose', 'propose', 'Propose a new day of return, or a new rent from a rent day'),
  accept_terms: move('accept_terms', 'accept-terms', 'Accept the proposal'),
  decline_terms: move('decline_terms', 'decline-terms', 'Decline the proposal'),
  withdraw_terms: move('withdraw_terms', 'withdraw-terms', 'Withdraw your proposal'),
  returned: move('returned', 'returned', 'Record the return'),
  not_returned: move('not_returned', 'not-returned', 'Say that the return has not happened'),
  close: move('close', 'close', 'Account for the deposit. If nothing is kept, the rental closes.'),
  deposit_agree: move('deposit_agree', 'deposit-agree', 'Agree with what is kept, which closes the rental'),
  deposit_disagree: move('deposit_disagree', 'deposit-disagree', 'Disagree with what is kept, which closes it with both positions'),
  deposit_not_received: move('deposit_not_received', 'deposit-not-received', 'Say that the money given back has not arrived'),
  ...ledgerMoveEndpoints(onRental, rentalSchema),
} satisfies Record<Exclude<RentalAction, 'sign'>, unknown>

const made = { method: 'post', access: 'member', response: rentalSchema, status: 201 } as const
const read = { method: 'get', access: 'account' } as const

export const rentalApi = {
  create: endpoint({ ...made, path: '/rentals', summary: 'Ask to rent a listing', body: rentalRequestSchema }),
  offer: endpoint({
    ...made,
    path: '/rentals/offers',
    summary: 'Offer dates on your listing, to a person or by link',
    body: rentalOfferSchema,
  }),
  list: endpoint({
    ...read,
    path: '/rentals',
    summary: 'List your rentals: the open ones, earliest first, then the ended ones, latest first',
    query: rentalListQuerySchema,
    response: pageOf(rentalSummarySchema),
  }),
  get: endpoint({ ...read, path: onRental, summary: 'Read a rental', response: rentalSchema }),
  ledger: ledgerEndpoint(onRental),
  statement: endpoint({
    ...read,
    path: `${onRental}/statement`,
    summary: 'Download a rental’s statement',
    query: statementQuerySchema,
    produces: ['application/pdf', 'text/csv'],
  }),
  rentReceipt: endpoint({
    ...read,
    path: `${onRental}/installments/:index/receipt`,
    summary: 'Download the receipt for a period that is paid in full',
    produces: ['application/pdf'],
  }),
}
