import { z } from 'zod'
import { invalidField, Refusal, type Page, type PageQuery } from '@slr/contract'
import { addDays, checkRentalDates, dayIn, daysBetween, firstFreeDay, quoteRental, rangesOverlap } from '@slr/rules'
import type { DateRange, Rate } from '@slr/rules'
import { Listing } from '@/models/Listing'
import { readAll } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { heldDates } from '@/services/reservation/reservations'
import { blockedIdsFor } from '@/services/safety/blocks'
import { recallUsers } from '@/services/user/directory'
import { clock } from '@/utils/clock'
import { Json } from '@/utils/json'
import { readCursor, toPage } from '@/utils/paging'
import type { CardFacts } from './card'
import { matchFilters, type Condition, type Filters } from './matchFilters'
import { planBrowse, type Position, type Walk } from './planBrowse'

// A cursor names its order, so that one from another order is refused and not misread.
const cursorSchema = z.tuple([z.string(), z.string(), z.number()])

interface Row extends Rate {
  _id: string
  ownerId: string
  card: string
  priceKey: string
  mayBeLate?: boolean
}

interface Found extends Position {
  id: string
  ownerId: string
  card: Json<CardFacts>
  mayBeLate: boolean
}

const utcToday = () => clock.now().toISOString().slice(0, 10)

const stayOf = ({ from, to }: Filters) => {
  if (!from || !to) {
    return undefined
  }
  const stay = { startDate: from, endDate: to }
  try {
    // It is still yesterday in some owners' zones.
    checkRentalDates(stay, addDays(utcToday(), -1))
  } catch (error) {
    throw error instanceof Refusal
      ? invalidField(error.options.field === 'startDate' ? 'from' : 'to', error.problem, error.options.values)
      : error
  }
  return stay
}

const openTo = (stay: DateRange): Condition => ({
  minDays: { $lte: Math.max(1, daysBetween(stay.startDate, stay.endDate)) },
  taken: { $not: { $elemMatch: { startDate: { $lt: firstFreeDay(stay) }, freeFrom: { $gt: stay.startDate } } } },
})

const hasOutUntil = (day: string) =>
  ({ $in: [true, { $map: { input: { $ifNull: ['$taken', []] }, in: { $and: ['$$this.out', { $lte: ['$$this.freeFrom', day] }] } } }] })

const fieldsFor = (stay?: DateRange) => {
  const latestToday = addDays(utcToday(), 1)
  return {
    ownerId: 1,
    card: '$search.card',
    ...(stay && { priceMinor: 1, period: 1, billing: 1, rentDay: 1, longStay: 1 }),
    ...(stay && stay.startDate <= latestToday && { mayBeLate: hasOutUntil(latestToday) }),
  }
}

/** One page of the public listings that match, without their owners. */
export const findListed = async (viewerId: string | undefined, query: Filters & PageQuery): Promise<Page<Found>> => {
  const { cursor, limit, ...filters } = query
  const stay = stayOf(filters)
  const newest = filters.sort === 'newest'
  const order = newest || !stay ? filters.sort : `${filters.sort} total`
  const direction = filters.sort === 'price' ? 1 : -1
  const [lastOrder = order, key, totalMinor = 0] = readCursor(cursor, cursorSchema) ?? []
  if (lastOrder !== order) {
    throw invalidField('cursor', 'bad_cursor')
  }
  const [match, blockedIds] = await Promise.all([matchFilters(filters), viewerId ? blockedIdsFor(viewerId) : []])
  if (!match) {
    return { items: [], nextCursor: null }
  }
  const conditions = [
    match.ranges,
    ...match.conditions,
    ...(stay ? [openTo(stay)] : []),
    ...(newest && key ? [{ _id: { $lt: key } }] : []),
    ...(blockedIds.length > 0 ? [{ ownerId: { $nin: blockedIds } }] : []),
  ]

  const fields = fieldsFor(stay)
  const read = async ({ where, hint, priceField }: Walk) => {
    const rows = await readAll<Row>(Listing.collection.name, {
      filter: { $and: [...conditions, where] },
      projection: { ...fields, ...(!newest && { priceKey: `$${priceField}` }) },
      sort: { [newest ? '_id' : priceField]: direction },
      limit: limit + 1,
      hint,
    })
    return rows.map((row): Found => ({
      id: row._id,
      ownerId: row.ownerId,
      card: new Json(row.card),
      key: newest ? row._id : row.priceKey,
      totalMinor: stay ? quoteRental(row, stay).totalMinor : 0,
      mayBeLate: row.mayBeLate === true,
    }))
  }
  const inOrder = (one: Found, other: Found) =>
    direction * ((newest ? 0 : one.totalMinor - other.totalMinor) || (one.key > other.key ? 1 : -1))

  const found: Found[] = []
  for (const walks of await planBrowse(filters, match.ranges, stay, key ? { key, totalMinor } : undefined)) {
    if (found.length <= limit) {
      found.push(...(await Promise.all(walks.map(read))).flat().sort(inOrder))
    }
  }
  return toPage(found, limit, (last) => [order, last.key, last.totalMinor])
}

export type Browsed = Page<{ card: Json<CardFacts>, owner: UserRecord, stayTotalMinor?: number }>

/** What is late holds the owner's today, which no index knows. */
const isHeldLate = async (listingId: string, owner: UserRecord, stay: DateRange) =>
  (await heldDates(listingId, dayIn(clock.now(), owner.timeZone)))
    .some(({ startDate, freeFrom }) => rangesOverlap({ startDate, endDate: freeFrom }, stay))

export const browseListings = async (viewerId: string | undefined, query: Filters & PageQuery): Promise<Browsed> => {
  const { items, nextCursor } = await findListed(viewerId, query)
  const stay = stayOf(query)
  const owners = await recallUsers(items.map(({ ownerId }) => ownerId))
  const late = new Set(await Promise.all(items.filter(({ mayBeLate }) => mayBeLate).map(async ({ id, ownerId }) => {
    const owner = owners.get(ownerId)
    return stay && owner && await isHeldLate(id, owner, stay) && id
  })))
  return {
    items: items.flatMap(({ id, ownerId, card, totalMinor }) => {
      const owner = owners.get(ownerId)
      return owner && !late.has(id) ? [{ card, owner, stayTotalMinor: stay && totalMinor }] : []
    }),
    nextCursor,
  }
}
