import { rentalApi, rentalMoveApi } from '@slr/contract'
import type { RentalMove } from '@slr/rules'
import * as rentals from '@/controllers/rentalController'
import { pdfs } from '@/middlewares/shares'
import { defineLimit } from '@/utils/rateLimit'
import { route, type Route } from './route'

const requestLimit = defineLimit({ name: 'rental-request', points: 60, seconds: 3600, batch: 5 })
const paperLimit = defineLimit({ name: 'rental-papers', points: 30, seconds: 60 })
const papers = { limit: ({ user }: { user: { _id: string } }) => paperLimit(user._id), turns: pdfs }

export const rentalRoutes: Route[] = [
  route(rentalApi.create, rentals.request, { limit: ({ user }) => requestLimit(user._id) }),
  route(rentalApi.offer, rentals.offer, { limit: ({ user }) => requestLimit(user._id) }),
  route(rentalApi.list, rentals.list),
  route(rentalApi.get, rentals.get),
  route(rentalApi.ledger, rentals.ledger),
  route(rentalApi.statement, rentals.statement, papers),
  route(rentalApi.rentReceipt, rentals.rentReceipt, papers),
  ...(Object.keys(rentalMoveApi) as RentalMove[]).map((action) => route(rentalMoveApi[action], rentals.move(action))),
]
