import { Refusal } from '@slr/contract'
import { dayIn } from '@slr/rules'
import { CalendarAddress } from '@/models/CalendarAddress'
import { lookupBy, type Tx } from '@/models/transaction'
import { recentListings } from '@/services/listing/storeListing'
import { findOwnListing } from '@/services/listing/viewListing'
import { heldDates } from '@/services/reservation/reservations'
import { recallUser } from '@/services/user/directory'
import { clock } from '@/utils/clock'
import { digest, newToken } from '@/utils/tokens'

export const replaceCalendarAddress = async (tx: Tx, ownerId: string, id: string) => {
  await findOwnListing(ownerId, id, tx)
  tx.update(CalendarAddress, { _id: id }, { $set: { token: newToken() } }, { upsert: true })
}

const addressesWith = lookupBy(CalendarAddress, 'token')

/** A listing's rentals and blocks. Imported dates stay out, or two sites would hold them for each other without end. */
export const exportTakenDates = async (token: string) => {
  const [address] = await addressesWith(token)
  const listing = address && await recentListings.get(address._id)
  const owner = listing && await recallUser(listing.ownerId)
  if (!listing || !owner) {
    throw new Refusal('not_found')
  }
  const held = await heldDates(listing._id, dayIn(clock.now(), owner.timeZone))
  const taken = held.filter(({ feedId }) => !feedId).map(({ _id, startDate, freeFrom }) => ({
    id: digest(_id),
    startDate,
    endDate: freeFrom,
  }))
  return (await import('@/gateways/calendar/iCalendar')).writeTakenDates(taken, clock.now())
}
