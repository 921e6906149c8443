import { z } from 'zod'
import { isQuestionThread, type PageQuery } from '@slr/contract'
import { Deal } from '@/models/Deal'
import { Message } from '@/models/Message'
import { Question } from '@/models/Question'
import { Thread, type ThreadRecord } from '@/models/Thread'
import { defineLookup, readById, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { beforeTime, readCursor, toPage } from '@/utils/paging'
import { enterThread } from './enterThread'

const position = z.int()

export const listMessages = async (threadId: string, user: UserRecord, { cursor, limit }: PageQuery) => {
  const before = readCursor(cursor, position) ?? Number.MAX_SAFE_INTEGER
  const seat = await enterThread(threadId, user)
  const [messages, thread] = await Promise.all([
    Message.find({ threadId, number: { $lt: before } }).sort({ number: -1 }).limit(limit + 1).lean(),
    readById(Thread, threadId),
  ])
  // Someone who once had Pro can still read what was said.
  if (seat.barrier?.reason === 'plan_limit' && !thread) {
    throw seat.barrier
  }
  return { page: toPage(messages, limit, (message) => message.number), seat, readNumber: thread?.read[seat.reader] ?? 0 }
}

export const markRead = async (tx: Tx, threadId: string, user: UserRecord, number: number) => {
  const { reader } = await enterThread(threadId, user, tx)
  const thread = await readById(Thread, threadId, tx)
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
  const threads = await Thread.find({ ...filter, ...beforeTime('lastMessageAt', cursor) })
    .sort({ lastMessageAt: -1, _id: -1 }).limit(limit + 1).lean()
  return toPage(threads, limit, (thread) => [thread.lastMessageAt, thread._id])
}

const lastMessageOf = defineLookup(Message, {
  filter: (threads: ThreadRecord[]) => ({ $or: threads.map(({ _id, lastNumber }) => ({ threadId: _id, number: lastNumber })) }),
  belongs: ({ threadId, number }, { _id, lastNumber }) => threadId === _id && number === lastNumber,
})

const dealOf = defineLookup(Deal, {
  filter: (ids: string[]) => ({ _id: { $in: ids } }),
  belongs: ({ _id }, id) => _id === id,
  fields: ['_id', 'kind', 'parties', 'headline'],
})

/** A person's unread chats, with the last message and the deal of each. Both are looked up here, so that sending stores no copy of them. */
export const listUnread = async (userId: string, query: PageQuery) => {
  const { items: threads, nextCursor } = await listThreads({ unreadFor: userId }, query)
  const items = await Promise.all(threads.map(async (thread) => {
    const [[last], [deal], question] = await Promise.all([
      lastMessageOf(thread),
      dealOf(thread._id),
      isQuestionThread(thread._id) ? readById(Question, thread._id) : undefined,
    ])
    return last ? [{ unread: unreadIn(thread, userId), last, deal, question }] : []
  }))
  return { items: items.flat(), nextCursor }
}
