import type { rentalApi } from '@slr/contract'
import type { RentalCommand } from '@slr/rules'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { presentRental, presentRentals } from '@/presenters/rental'
import { findRental, listRentals } from '@/services/rental/findRental'
import { moveRental } from '@/services/rental/moveRental'
import { requestRental } from '@/services/rental/requestRental'
import type { Handler } from './handler'

export const request: Handler<typeof rentalApi.create> = async ({ tx, user, body }) => presentRental(await requestRental(tx, user, body), user._id)

export const list: Handler<typeof rentalApi.list> = async ({ user, query }) => presentRentals(await listRentals(user._id, query), user._id)

export const get: Handler<typeof rentalApi.get> = async ({ user, params }) => presentRental(await findRental(params.id, user._id), user._id)

interface MoveCall<Action> {
  tx: Tx
  user: UserRecord
  params: { id: string }
  body: Omit<RentalCommand & { action: Action }, 'action'>
}

/** The handler of one action, whose body is the rest of its command. */
export const move = <Action extends RentalCommand['action']>(action: Action) => async ({ tx, user, params, body }: MoveCall<Action>) =>
  presentRental(await moveRental(tx, params.id, user, { ...body, action } as RentalCommand), user._id)
