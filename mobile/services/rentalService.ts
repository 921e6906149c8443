import { rentalApi, type BodyInput, type RentalRole } from '@slr/contract'
import type { RentalCommand } from '@slr/rules'
import { call } from './call'

const moveEndpoints = {
  approve: rentalApi.approve,
  decline: rentalApi.decline,
  cancel: rentalApi.cancel,
  reprice: rentalApi.reprice,
  payment_proof: rentalApi.paymentProof,
  confirm_payment: rentalApi.confirmPayment,
  payment_not_received: rentalApi.paymentNotReceived,
  add_receipt: rentalApi.addReceipt,
  handover: rentalApi.handover,
  confirm_receipt: rentalApi.confirmReceipt,
  returned: rentalApi.returned,
  close: rentalApi.close,
}

export const rentalService = {
  list: (role: RentalRole | undefined, cursor?: string) => call(rentalApi.list, { query: { role, cursor } }),
  get: (id: string) => call(rentalApi.get, { params: { id } }),
  request: (body: BodyInput<typeof rentalApi.create>) => call(rentalApi.create, { body }),
  move: (id: string, { action, ...body }: RentalCommand) => call(moveEndpoints[action], { params: { id }, body }),
}
