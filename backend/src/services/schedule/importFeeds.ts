import { invalidField, MAX_LISTING_FEEDS, Refusal } from '@slr/contract'
import { addMonths, dayIn, rangesOverlap, withoutEchoes, type DateRange } from '@slr/rules'
import { feedAddress, readCalendarAt, type Reading } from '@/gateways/calendar'
import { CalendarFeed, type CalendarFeedRecord } from '@/models/CalendarFeed'
import { Reservation, type ReservationRecord } from '@/models/Reservation'
import { lookupBy, readById, setOrUnset, transact, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { noteFreed, noteTaken } from '@/services/listing/takenDates'
import { findOwnListing } from '@/services/listing/viewListing'
import { tellPerson } from '@/services/notification/tellPerson'
import { heldDates, lockDates } from '@/services/reservation/reservations'
import { recallUser } from '@/services/user/directory'
import { after, clock, HOUR } from '@/utils/clock'
import { digest, newId } from '@/utils/tokens'
import { defineTurns } from '@/utils/turns'

const READ_EVERY = 3 * HOUR
const MONTHS_AHEAD = 24
const MAX_OWNER_FEEDS = 50

export const feedsOf = lookupBy(CalendarFeed, 'ownerId')

// All owners share one reading thread, so each has one calendar in it at a time.
const inTurn = defineTurns({ each: 1 })

export const readFeed = (url: string, { _id, timeZone }: UserRecord) => inTurn(_id, () => {
  const today = dayIn(clock.now(), timeZone)
  return readCalendarAt(url, { today, horizon: addMonths(today, MONTHS_AHEAD), timeZone })
})

/**
 * Makes a feed's reservations the given dates. They may overlap others, and they decline no request. True where a new one
 * clashes with a rental.
 */
const holdDates = async (tx: Tx, { _id: feedId, listingId }: CalendarFeedRecord, ranges: DateRange[], { timeZone }: UserRecord) => {
  const today = dayIn(tx.now, timeZone)
  const held = await heldDates(listingId, today, tx)
  const ours = held.filter((dates) => !dates.feedId).map(({ startDate, freeFrom }) => ({ startDate, endDate: freeFrom }))
  const next = withoutEchoes(ranges, ours, today).map((range): ReservationRecord =>
    ({ _id: digest(feedId + range.startDate + range.endDate), listingId, feedId, ...range, freeFrom: range.endDate }))
  const ids = next.map(({ _id }) => _id)
  const freed = held.filter((dates) => dates.feedId === feedId && !ids.includes(dates._id))
  const added = next.filter(({ _id }) => !held.some((dates) => dates._id === _id))
  if (freed.length + added.length > 0) {
    lockDates(tx, listingId)
    tx.remove(Reservation, { listingId, feedId })
    next.forEach((reservation) => tx.insert(Reservation, reservation))
    noteFreed(tx, listingId, ...freed.map(({ _id }) => _id))
    noteTaken(tx, ...added)
  }
  // A site that trims a booking's past days sends it anew each day, and that is no new clash.
  const isNewClash = (rental: ReservationRecord) =>
    added.some((dates) => rangesOverlap(dates, rental)) && !freed.some((dates) => rangesOverlap(dates, rental))
  return held.some((dates) => dates.rentalId && isNewClash(dates))
}

/** A reading that failed frees no dates. */
export const noteReading = async (tx: Tx, feed: CalendarFeedRecord, reading: Reading, owner: UserRecord) => {
  const changes = { triedAt: tx.now, readAt: reading.failure ? feed.readAt : tx.now, failure: reading.failure }
  tx.update(CalendarFeed, { _id: feed._id }, setOrUnset(Object.entries(changes)))
  if (!reading.failure && await holdDates(tx, feed, reading.ranges, owner)) {
    const { title } = await findOwnListing(owner._id, feed.listingId, tx)
    await tellPerson(tx, { userId: owner._id, type: 'calendar_clash', refId: feed.listingId, details: { text: title } })
  }
}

const requireFeedRoom = async (owner: UserRecord, listingId: string, url: string, tx?: Tx) => {
  await findOwnListing(owner._id, listingId, tx)
  const all = await feedsOf(owner._id, tx)
  const own = all.filter((feed) => feed.listingId === listingId)
  if (own.some((feed) => feed.url === url)) {
    throw invalidField('url', 'feed_known')
  }
  if (own.length >= MAX_LISTING_FEEDS) {
    throw new Refusal('forbidden', 'feed_limit', { values: { max: MAX_LISTING_FEEDS } })
  }
  if (all.length >= MAX_OWNER_FEEDS) {
    throw new Refusal('forbidden', 'feed_account_limit', { values: { max: MAX_OWNER_FEEDS } })
  }
}

/** Reads a pasted address before it is kept, so that a wrong one is refused at once. */
export const tryNewFeed = async (owner: UserRecord, listingId: string, url: string) => {
  await requireFeedRoom(owner, listingId, url)
  const reading = await readFeed(url, owner)
  if (reading.failure) {
    throw invalidField('url', `feed_${reading.failure}`)
  }
  return reading.ranges
}

export const addFeed = async (tx: Tx, owner: UserRecord, listingId: string, url: string, ranges: DateRange[]) => {
  await requireFeedRoom(owner, listingId, url, tx)
  tx.lock(`feeds:${owner._id}`)
  const feed = { _id: newId(), listingId, ownerId: owner._id, url, host: feedAddress(url).hostname, readAt: tx.now, triedAt: tx.now }
  tx.insert(CalendarFeed, feed)
  await holdDates(tx, feed, ranges, owner)
}

export const findFeed = async (owner: UserRecord, { id, feedId }: Record<'id' | 'feedId', string>, tx?: Tx) => {
  const feed = await readById(CalendarFeed, feedId, tx)
  if (feed?.ownerId !== owner._id || feed.listingId !== id) {
    throw new Refusal('not_found')
  }
  return feed
}

export const removeFeed = async (tx: Tx, feed: CalendarFeedRecord, owner: UserRecord) => {
  tx.remove(CalendarFeed, { _id: feed._id })
  await holdDates(tx, feed, [], owner)
}

const refresh = async (due: CalendarFeedRecord) => {
  // Taken first, so that a run which overlaps this one leaves it alone.
  const { modifiedCount } = await CalendarFeed.updateOne({ _id: due._id, triedAt: due.triedAt }, { triedAt: clock.now() })
  const owner = await recallUser(due.ownerId)
  if (modifiedCount > 0 && owner && !owner.suspendedAt) {
    const reading = await readFeed(due.url, owner)
    await transact(async (tx) => {
      const feed = await readById(CalendarFeed, due._id, tx)
      return feed && noteReading(tx, feed, reading, owner)
    })
  }
}

/** Reads the feeds whose turn has come. One last tried in the future, by a clock that had jumped, is due too. */
export const readDueFeeds = () => {
  const now = clock.now()
  return CalendarFeed.find({ $or: [{ triedAt: { $lte: after(now, -READ_EVERY) } }, { triedAt: { $gt: after(now, HOUR) } }] })
    .lean().cursor({ batchSize: 50 }).eachAsync(refresh, { parallel: 8 })
}
