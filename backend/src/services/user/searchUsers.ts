import { z } from 'zod'
import { usernameSchema, type PageQuery } from '@slr/contract'
import { User } from '@/models/User'
import { readCursor, toPage } from '@/utils/paging'
import { reachable } from './directory'

const position = z.string()

export const searchUsers = async (prefix: string, { cursor, limit }: PageQuery) => {
  const key = prefix.toLowerCase()
  // "{" sorts after every character that a username can hold.
  const usernameKey = { $gte: key, $lt: `${key}{`, $gt: readCursor(cursor, position) ?? '' }
  const users = await User.find({ usernameKey, ...reachable }).sort({ usernameKey: 1 }).limit(limit + 1).lean()
  return toPage(users, limit, (user) => user.usernameKey)
}

export const isUsernameFree = async (username: string, viewerId?: string) => {
  if (!usernameSchema.safeParse(username).success) {
    return false
  }
  const holder = await User.exists({ usernameKey: username.toLowerCase() })
  return !holder || holder._id === viewerId
}
