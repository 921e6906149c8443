import { z } from 'zod'
import type { PageQuery } from '@slr/contract'
import { Message } from '@/models/Message'
import { Thread, type ThreadRecord } from '@/models/Thread'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { beforeTime, readCursor, toPage } from '@/utils/paging'
import { enterThread } from './enterThread'

const position = z.int()

export const listMessages = async (threadId: string, user: UserRecord, { cursor, limit }: PageQuery) => {
  const before = readCursor(cursor, position) ?? Number.MAX_SAFE_INTEGER
  const seat = await enterThread(threadId, user)
  const [messages, thread] = await Promise.all([
    Message.find({ threadId, number: { $lt: before } }).sort({ number: -1 }).limit(limit + 1).lean(),
    Thread.findById(threadId).lean(),
  ])
  // Someone who once had Pro can still read what was said.
  if (seat.barrier?.reason === 'plan_limit' && !thread) {
    throw seat.barrier
  }
  return { page: toPage(messages, limit, (message) => message.number), seat, readNumber: thread?.read[seat.reader] ?? 0 }
}

export const markRead = async (tx: Tx, threadId: string, user: UserRecord, number: number) => {
  const { reader } = await enterThread(threadId, user, tx)
  const thread = await Thread.findById(threadId).session(tx.session).lean()
  if (thread) {
    tx.update(Thread, { _id: threadId }, {
      $max: { [`read.${reader}`]: Math.min(number, thread.lastNumber) },
      ...number >= thread.lastNumber && { $pull: { unreadFor: reader } },
    })
  }
}

export const unreadIn = (thread: ThreadRecord, reader: string) => thread.lastNumber - (thread.read[reader] ?? 0)

/** A reader's unread chats, or every support chat, latest first. */
export const listThreads = async (filter: { unreadFor: string } | { support: true }, { cursor, limit }: PageQuery) => {
  const threads = await Thread.find({ ...filter, ...beforeTime('lastMessageAt', cursor) }).sort({ lastMessageAt: -1, _id: -1 }).limit(limit + 1).lean()
  return toPage(threads, limit, (thread) => [thread.lastMessageAt, thread._id])
}
