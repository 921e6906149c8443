import { invalidField, Refusal } from '@slr/contract'
import { dayIn, daysBetween } from '@slr/rules'
import type { ReservationRecord } from '@/models/Reservation'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { declineRivals } from '@/services/rental/saveRental'
import { heldDates, isBlock, releaseBlock, reserve } from '@/services/reservation/reservations'
import { clock } from '@/utils/clock'
import { findOwnListing, type ListingView } from './viewListing'

const MAX_BLOCKS = 100

/** The taken dates are in order, and each `endDate` is the first day that is free again. */
const calendarOf = (today: string, held: ReservationRecord[], isOwner: boolean) => ({
  today,
  isOwner,
  taken: held.toSorted((a, b) => daysBetween(b.freeFrom, a.freeFrom))
    .map((dates) => ({ startDate: dates.startDate, endDate: dates.freeFrom, blockId: isBlock(dates) ? dates._id : undefined })),
})
export type Calendar = ReturnType<typeof calendarOf>

const readHeld = async (id: string, owner: UserRecord, tx?: Tx) => {
  const today = dayIn(clock.now(), owner.timeZone)
  return { today, held: await heldDates(id, today, tx) }
}

export const readCalendar = async ({ listing, owner, visitor }: ListingView) => {
  const { today, held } = await readHeld(listing._id, owner)
  return calendarOf(today, held, visitor.id === owner._id)
}

export const blockDates = async (tx: Tx, owner: UserRecord, id: string, range: { startDate: string, endDate: string }) => {
  await findOwnListing(owner._id, id, tx)
  const { today, held } = await readHeld(id, owner, tx)
  if (range.endDate <= today) {
    throw invalidField('endDate', 'listing_block_past')
  }
  if (held.filter(isBlock).length >= MAX_BLOCKS) {
    throw new Refusal('forbidden', 'listing_block_limit', { values: { max: MAX_BLOCKS } })
  }
  const block = await reserve(tx, id, range)
  await declineRivals(tx, id, block)
  return calendarOf(today, [...held, block], true)
}

export const unblockDates = async (tx: Tx, owner: UserRecord, id: string, blockId: string) => {
  await findOwnListing(owner._id, id, tx)
  const { today, held } = await readHeld(id, owner, tx)
  await releaseBlock(tx, id, blockId)
  return calendarOf(today, held.filter((dates) => !isBlock(dates) || dates._id !== blockId), true)
}
