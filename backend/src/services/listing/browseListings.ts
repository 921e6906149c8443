import { z } from 'zod'
import type { BrowseQuery, Page } from '@slr/contract'
import { Listing, type ListingRecord } from '@/models/Listing'
import { readRows } from '@/models/readRows'
import type { UserRecord } from '@/models/User'
import { blockedIdsFor } from '@/services/safety'
import { getUsers } from '@/services/user/directory'
import { readCursor, toPage } from '@/utils/paging'
import { planBrowse } from './planBrowse'
import { priceKeyOf } from './searchTerms'

const cardFields = [
  '_id',
  'ownerId',
  'type',
  'title',
  'photoKeys',
  'priceMinor',
  'currency',
  'period',
  'depositMinor',
  'locationText',
  'features',
  'visibility',
  'status',
  'ownerVerified',
  'ownerVerifiedAt',
] as const
export type CardFacts = Pick<ListingRecord, (typeof cardFields)[number]>
const cardProjection = Object.fromEntries(cardFields.map((field) => [field, 1]))

const orders = {
  newest: { field: '_id', direction: -1, positionOf: ({ _id }: CardFacts) => _id },
  price: { field: 'search.priceKey', direction: 1, positionOf: priceKeyOf },
  price_desc: { field: 'search.priceKey', direction: -1, positionOf: priceKeyOf },
} as const

// A cursor names its order, so that one from another order is refused and not misread.
const positions = {
  newest: z.tuple([z.literal('newest'), z.string()]),
  price: z.tuple([z.literal('price'), z.string()]),
  price_desc: z.tuple([z.literal('price_desc'), z.string()]),
}

/** One page of the public listings that match, without their owners. */
export const findListed = async (viewerId: string | undefined, { cursor, limit, ...filters }: BrowseQuery): Promise<Page<CardFacts>> => {
  const { field, direction, positionOf } = orders[filters.sort]
  const [, position] = readCursor(cursor, positions[filters.sort]) ?? []
  const [plan, blockedIds] = await Promise.all([planBrowse(filters), viewerId ? blockedIdsFor(viewerId) : []])
  if (!plan) {
    return { items: [], nextCursor: null }
  }
  const conditions = [
    ...plan.conditions,
    ...(position ? [{ [field]: { [direction === 1 ? '$gt' : '$lt']: position } }] : []),
    ...(blockedIds.length > 0 ? [{ ownerId: { $nin: blockedIds } }] : []),
  ]
  const options = { projection: cardProjection, sort: { [field]: direction }, limit: limit + 1, hint: plan.hint }
  const rows = await readRows<CardFacts>(Listing, { $and: conditions }, options)
  return toPage(rows, limit, (row) => [filters.sort, positionOf(row)])
}

export const browseListings = async (viewerId: string | undefined, query: BrowseQuery): Promise<Page<{ listing: CardFacts, owner: UserRecord }>> => {
  const { items, nextCursor } = await findListed(viewerId, query)
  const owners = await getUsers(items.map(({ ownerId }) => ownerId))
  return {
    items: items.flatMap((listing) => {
      const owner = owners.get(listing.ownerId)
      return owner ? [{ listing, owner }] : []
    }),
    nextCursor,
  }
}
