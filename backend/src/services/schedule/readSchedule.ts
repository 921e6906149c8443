import { SCHEDULE_DAYS, type ScheduleEntry } from '@slr/contract'
import { addDays, dayIn, firstFreeDay, rangesOverlap } from '@slr/rules'
import { CalendarAddress } from '@/models/CalendarAddress'
import { Listing } from '@/models/Listing'
import { Rental } from '@/models/Rental'
import type { ReservationRecord } from '@/models/Reservation'
import { defineLookup, readById, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { notDeleted } from '@/services/listing/standing'
import { findOwnListing } from '@/services/listing/viewListing'
import { heldDates } from '@/services/reservation/reservations'
import { clock } from '@/utils/clock'
import { feedsOf } from './importFeeds'

const datesOf = ({ startDate, freeFrom }: ReservationRecord) => ({ startDate, endDate: freeFrom })

/** Whether imported dates overlap a rental, or a rental imported dates. */
const clashes = (dates: ReservationRecord, held: ReservationRecord[]) => {
  const rival = dates.feedId ? 'rentalId' : dates.rentalId && 'feedId'
  return Boolean(rival) && held.some((other) => rival && other[rival] && rangesOverlap(datesOf(dates), datesOf(other)))
}

const openRentalsOn = defineLookup(Rental, {
  filter: (ids: string[]) => ({ kind: 'rental' as const, open: true, listingId: { $in: ids } }),
  belongs: ({ listingId }, id) => listingId === id,
  fields: ['_id', 'listingId', 'renterId', 'step', 'startDate', 'endDate'],
})

type Entry = Omit<ScheduleEntry, 'renter'> & { renterId?: string }

/** What holds or asks for each of an owner's listings, from a day on. */
export const readSchedule = async (owner: UserRecord, asked?: string) => {
  const today = dayIn(clock.now(), owner.timeZone)
  const from = asked && asked > today ? asked : today
  const shown = { startDate: from, endDate: addDays(from, SCHEDULE_DAYS) }
  const [listings, feeds] = await Promise.all([
    Listing.find({ ownerId: owner._id, ...notDeleted }, 'title type').sort({ _id: -1 }).lean(),
    feedsOf(owner._id),
  ])

  const entriesOf = async (listingId: string) => {
    const [held, rentals] = await Promise.all([heldDates(listingId, today), openRentalsOn(listingId)])
    const taken = held.map((dates): Entry => {
      const rental = rentals.find(({ _id }) => _id === dates.rentalId)
      return {
        ...datesOf(dates),
        id: dates._id,
        kind: dates.rentalId ? 'rental' : dates.feedId ? 'imported' : 'block',
        renterId: rental?.renterId,
        source: feeds.find(({ _id }) => _id === dates.feedId)?.host,
        late: dates.late,
        clash: clashes(dates, held) || undefined,
      }
    })
    const requests = rentals.filter(({ step }) => step === 'requested').map((request): Entry =>
      ({ id: request._id, kind: 'request', startDate: request.startDate, endDate: firstFreeDay(request), renterId: request.renterId }))
    return [...taken, ...requests].filter((entry) => rangesOverlap(entry, shown)).sort((a, b) => a.startDate.localeCompare(b.startDate))
  }
  const rows = listings.map(async ({ _id, title, type }) => ({ id: _id, title, type, entries: await entriesOf(_id) }))
  return { today, from, listings: await Promise.all(rows) }
}

/** How a listing shares its calendar. In a write, it is read after that write. */
export const readSync = async (owner: UserRecord, id: string, tx?: Tx) => {
  await tx?.flush()
  await findOwnListing(owner._id, id, tx)
  const [address, feeds, held] = await Promise.all([
    readById(CalendarAddress, id, tx),
    feedsOf(owner._id, tx),
    heldDates(id, dayIn(clock.now(), owner.timeZone), tx),
  ])
  return {
    token: address?.token,
    feeds: feeds.filter(({ listingId }) => listingId === id).map((feed) => {
      const imported = held.filter(({ feedId }) => feedId === feed._id)
      return { feed, periods: imported.length, clashes: imported.filter((dates) => clashes(dates, held)).map(datesOf) }
    }),
  }
}
