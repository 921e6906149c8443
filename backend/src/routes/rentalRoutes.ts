import { rentalApi } from '@slr/contract'
import * as rentalController from '@/controllers/rentalController'
import { defineLimit } from '@/utils/rateLimit'
import { route } from './route'

const { move } = rentalController

const requestLimit = defineLimit({ name: 'rental-request', points: 60, seconds: 3600, batch: 5 })

export const rentalRoutes = [
  route(rentalApi.create, rentalController.request, { limit: ({ user }) => requestLimit(user._id) }),
  route(rentalApi.list, rentalController.list),
  route(rentalApi.get, rentalController.get),
  route(rentalApi.reprice, move('reprice')),
  route(rentalApi.approve, move('approve')),
  route(rentalApi.decline, move('decline')),
  route(rentalApi.cancel, move('cancel')),
  route(rentalApi.paymentProof, move('payment_proof')),
  route(rentalApi.confirmPayment, move('confirm_payment')),
  route(rentalApi.paymentNotReceived, move('payment_not_received')),
  route(rentalApi.addReceipt, move('add_receipt')),
  route(rentalApi.handover, move('handover')),
  route(rentalApi.confirmReceipt, move('confirm_receipt')),
  route(rentalApi.returned, move('returned')),
  route(rentalApi.close, move('close')),
]
