import type { rentalApi } from '@slr/contract'
import { paidRent, type RentalMove, type RentalMoveRequest } from '@slr/rules'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { presentRental, presentRentals } from '@/presenters/rental'
import { rentalStatementCsv, rentalStatementPdf, rentReceiptPdf } from '@/presenters/statement/rentalStatement'
import { readHistory } from '@/services/loan/readHistory'
import { readRental } from '@/services/rental/findRental'
import { listRentals } from '@/services/rental/listRentals'
import { moveRental } from '@/services/rental/moveRental'
import { offerRental, requestRental } from '@/services/rental/requestRental'
import type { Handler } from './handler'

type Api = typeof rentalApi

export const request: Handler<Api['create']> = async ({ tx, user, body }) => presentRental(await requestRental(tx, user, body), user._id)

export const offer: Handler<Api['offer']> = async ({ tx, user, body }) => presentRental(await offerRental(tx, user, body), user._id)

export const list: Handler<Api['list']> = async ({ user, query }) => presentRentals(await listRentals(user._id, query), user._id)

export const get: Handler<Api['get']> = async ({ user, params }) => presentRental(await readRental(params.id, user._id), user._id)

export const ledger: Handler<Api['ledger']> = async ({ user, params }) => (await readRental(params.id, user._id)).ledger

export const statement: Handler<Api['statement']> = async ({ user, params, query: { format, locale }, language, res }) => {
  const rental = await presentRental(await readRental(params.id, user._id), user._id)
  const file = format === 'csv'
    ? rentalStatementCsv(rental, language, locale)
    : await rentalStatementPdf(rental, language, await readHistory(rental.id))
  res.attachment(`rental-${rental.today}.${format}`).send(file)
}

export const rentReceipt: Handler<Api['rentReceipt']> = async ({ user, params, language, res }) => {
  const rental = await presentRental(await readRental(params.id, user._id), user._id)
  const rent = paidRent(rental, params.index)
  const file = await rentReceiptPdf(rental, rent, language)
  res.attachment(`receipt-${rent.startDate}.pdf`).send(file)
}

interface MoveCall {
  tx: Tx
  user: UserRecord
  params: { id: string, index?: string }
  body: RentalMoveRequest['body']
}

export const move = (action: RentalMove) => async ({ tx, user, params: { id, index = '' }, body }: MoveCall) =>
  presentRental(await moveRental(tx, user, { id, action, index: /^\d+$/.test(index) ? Number(index) : undefined, body }), user._id)
