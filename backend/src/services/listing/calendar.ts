import { invalidField, Refusal } from '@slr/contract'
import { dayIn } from '@slr/rules'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { releaseBlock, reserve, takenDates } from '@/services/reservation/reservations'
import { clock } from '@/utils/clock'
import { findOwnListing, type ListingView } from './viewListing'

const MAX_BLOCKS = 100

const calendarOf = async (id: string, owner: UserRecord, isOwner: boolean, tx?: Tx) => {
  const today = dayIn(clock.now(), owner.timeZone)
  await tx?.flush()
  return { today, isOwner, taken: await takenDates(id, today, tx) }
}
export type Calendar = Awaited<ReturnType<typeof calendarOf>>

export const readCalendar = ({ listing, owner, visitor }: ListingView) => calendarOf(listing._id, owner, visitor.id === owner._id)

export const blockDates = async (tx: Tx, owner: UserRecord, id: string, range: { startDate: string, endDate: string }) => {
  await findOwnListing(owner._id, id, tx)
  const { today, taken } = await calendarOf(id, owner, true, tx)
  if (range.endDate <= today) {
    throw invalidField('endDate', 'listing_block_past')
  }
  if (taken.filter(({ rentalId }) => !rentalId).length >= MAX_BLOCKS) {
    throw new Refusal('forbidden', 'listing_block_limit', { values: { max: MAX_BLOCKS } })
  }
  await reserve(tx, id, range)
  return calendarOf(id, owner, true, tx)
}

export const unblockDates = async (tx: Tx, owner: UserRecord, id: string, blockId: string) => {
  await findOwnListing(owner._id, id, tx)
  await releaseBlock(tx, id, blockId)
  return calendarOf(id, owner, true, tx)
}
