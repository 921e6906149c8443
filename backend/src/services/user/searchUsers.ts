import { z } from 'zod'
import { dealKindSchema, usernameSchema, type PageQuery } from '@slr/contract'
import { LETTERS_TO_FIND_STRANGERS, passesForStaff } from '@slr/rules'
import { Deal } from '@/models/Deal'
import { User } from '@/models/User'
import { readCursor, toPage } from '@/utils/paging'
import { reachable } from './directory'

const position = z.string()

const RECENT_DEALS = 100

/** The other parties to a person's latest loans and rentals. */
const acquaintancesOf = async (userId: string) => {
  const deals = await Promise.all(dealKindSchema.options.map((kind) =>
    Deal.find({ parties: userId, kind }, 'parties').sort({ open: -1, _id: -1 }).limit(RECENT_DEALS).lean()))
  return [...new Set(deals.flat().flatMap(({ parties }) => parties))].filter((id) => id !== userId)
}

export const searchUsers = async (viewerId: string, prefix: string, { cursor, limit }: PageQuery) => {
  const key = prefix.toLowerCase()
  // "{" sorts after every character that a username can hold.
  const usernameKey = { $gte: key, $lt: `${key}{`, $gt: readCursor(cursor, position) ?? '' }
  const search = key.length < LETTERS_TO_FIND_STRANGERS
    ? User.find({ _id: { $in: await acquaintancesOf(viewerId) } }).hint({ _id: 1 })
    : User.find()
  const users = await search.where({ usernameKey, ...reachable }).sort({ usernameKey: 1 }).limit(limit + 1).lean()
  return toPage(users, limit, (user) => user.usernameKey)
}

export const isUsernameFree = async (username: string, viewerId?: string) => {
  if (!usernameSchema.safeParse(username).success) {
    return false
  }
  const holder = await User.exists({ usernameKey: username.toLowerCase() })
  return holder ? holder._id === viewerId : !passesForStaff(username)
}
