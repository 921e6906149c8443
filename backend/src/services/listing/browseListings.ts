import { z } from 'zod'
import type { BrowseQuery, Page } from '@slr/contract'
import { Listing } from '@/models/Listing'
import type { UserRecord } from '@/models/User'
import { blockedIdsFor } from '@/services/safety'
import { recallUsers } from '@/services/user/directory'
import { Json } from '@/utils/json'
import { readCursor, toPage } from '@/utils/paging'
import type { CardFacts } from './card'
import { planBrowse } from './planBrowse'
import { priceKeyOf } from './searchTerms'

const orders = {
  newest: { field: '_id', direction: -1, positionOf: ({ id }: CardFacts) => id },
  price: { field: 'search.priceKey', direction: 1, positionOf: priceKeyOf },
  price_desc: { field: 'search.priceKey', direction: -1, positionOf: priceKeyOf },
} as const

// A cursor names its order, so that one from another order is refused and not misread.
const positions = {
  newest: z.tuple([z.literal('newest'), z.string()]),
  price: z.tuple([z.literal('price'), z.string()]),
  price_desc: z.tuple([z.literal('price_desc'), z.string()]),
}

interface Found {
  ownerId: string
  card: Json<CardFacts>
}

/** One page of the public listings that match, without their owners. */
export const findListed = async (viewerId: string | undefined, { cursor, limit, ...filters }: BrowseQuery): Promise<Page<Found>> => {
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
  const options = { sort: { [field]: direction }, limit: limit + 1, hint: plan.hint }
  const rows = await Listing.find({ $and: conditions }, { _id: 0, ownerId: 1, card: '$search.card' }, options).lean<{ ownerId: string, card: string }[]>()
  const found = rows.map(({ ownerId, card }): Found => ({ ownerId, card: new Json(card) }))
  return toPage(found, limit, ({ card }) => [filters.sort, positionOf(card.parse())])
}

export type Browsed = Page<{ card: Json<CardFacts>, owner: UserRecord }>

export const browseListings = async (viewerId: string | undefined, query: BrowseQuery): Promise<Browsed> => {
  const { items, nextCursor } = await findListed(viewerId, query)
  const owners = await recallUsers(items.map(({ ownerId }) => ownerId))
  return {
    items: items.flatMap(({ ownerId, card }) => {
      const owner = owners.get(ownerId)
      return owner ? [{ card, owner }] : []
    }),
    nextCursor,
  }
}
