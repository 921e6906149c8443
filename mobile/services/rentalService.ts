import {
  rentalApi,
  rentalMoveApi,
  type BodyInput,
  type LedgerAction,
  type LedgerMoveBody,
  type QueryInput,
  type RentalMoveName,
  type RentalRole,
} from '@slr/contract'
import { call, download } from './call'

/** One of a rental's own moves, with what it takes. */
export type RentalCommand = { [Action in RentalMoveName]: { action: Action } & BodyInput<(typeof rentalMoveApi)[Action]> }[RentalMoveName]

export const rentalService = {
  list: (query: { role?: RentalRole, listingId?: string, cursor?: string }) => call(rentalApi.list, { query }),
  get: (id: string) => call(rentalApi.get, { params: { id } }),
  request: (body: BodyInput<typeof rentalApi.create>) => call(rentalApi.create, { body }),
  offer: (body: BodyInput<typeof rentalApi.offer>) => call(rentalApi.offer, { body }),
  ledger: (id: string) => call(rentalApi.ledger, { params: { id } }),
  statement: (id: string, query: QueryInput<typeof rentalApi.statement>) => download(rentalApi.statement, { params: { id }, query }),
  rentReceipt: (id: string, index: number) => download(rentalApi.rentReceipt, { params: { id, index: String(index) } }),
  moveLedger: (action: LedgerAction, id: string, index: number, body: LedgerMoveBody<LedgerAction>) =>
    call(rentalMoveApi[action], { params: { id, index: String(index) }, body }),
  move: (id: string, { action, ...body }: RentalCommand) => call(rentalMoveApi[action], { params: { id }, body }),
}
