import { invalidField, QUESTION_PREFIX, Refusal, type PageQuery } from '@slr/contract'
import { takesRequests } from '@slr/rules'
import { Message } from '@/models/Message'
import { Question, type QuestionRecord } from '@/models/Question'
import { Rental, type RentalRecord } from '@/models/Rental'
import { Thread } from '@/models/Thread'
import { defineLookup, readById, readIn, type Tx } from '@/models/transaction'
import { recentListings } from '@/services/listing/storeListing'
import { viewListing } from '@/services/listing/viewListing'
import { blockedIdsFor } from '@/services/safety/blocks'
import { recallUser } from '@/services/user/directory'
import { beforeTime, toPage } from '@/utils/paging'
import { newId } from '@/utils/tokens'

const MAX_UNANSWERED = 5

type Asking = Pick<QuestionRecord, 'askerId' | 'listingId'>

const standingQuestions = defineLookup(Question, {
  filter: (pairs: Asking[]) => ({ $or: pairs, rentalId: { $exists: false } }),
  belongs: (question, { askerId, listingId }) => question.askerId === askerId && question.listingId === listingId,
})

/** The thread in which a person already talks about a listing: that of a live rental, or their question. */
export const findThreadAbout = async (asking: Asking, tx?: Tx) => {
  const [rental, [question]] = await Promise.all([
    readIn(tx, Rental.findOne({ listingId: asking.listingId, open: true, renterId: asking.askerId }, '_id').lean()),
    standingQuestions(asking, tx),
  ])
  return (rental ?? question)?._id
}

/** It takes no documents and no place in the plan, and the owner hears nothing until the first message. */
export const openQuestion = async (tx: Tx, askerId: string, listingId: string, linkToken?: string) => {
  const { listing: { ownerId, title }, standing } = await viewListing(askerId, listingId, { linkToken }, tx)
  if (ownerId === askerId) {
    throw new Refusal('forbidden', 'question_own')
  }
  const known = await findThreadAbout({ askerId, listingId }, tx)
  if (known) {
    return known
  }
  if (!takesRequests(standing)) {
    throw new Refusal('not_found')
  }
  const _id = QUESTION_PREFIX + newId()
  tx.lock(`questions:${askerId}`)
  tx.insert(Question, { _id, listingId, title, askerId, ownerId, parties: [askerId, ownerId] })
  return _id
}

/** A question for one of its two people. To anyone else it does not exist. */
export const findQuestion = async (id: string, userId: string, tx?: Tx) => {
  const question = await readById(Question, id, tx)
  if (!question?.parties.includes(userId)) {
    throw new Refusal('not_found')
  }
  return question
}

/** A block, a suspension, a deletion or a take-down ends it. A pause does not. */
export const isQuestionOpen = async ({ listingId, askerId, ownerId, parties }: QuestionRecord) => {
  const [listing, blockedIds, people] = await Promise.all([
    recentListings.get(listingId),
    blockedIdsFor(askerId),
    Promise.all(parties.map(recallUser)),
  ])
  return Boolean(listing && !listing.deletedAt && !listing.takenDownAt)
    && !blockedIds.includes(ownerId)
    && people.every((person) => person && !person.deletedAt && !person.suspendedAt)
}

/** Lets a question's next message through, or refuses it. */
export const admitToQuestion = (tx: Tx, question: QuestionRecord, senderId: string, message: { number: number, imageKey?: string }) => {
  if (message.imageKey) {
    throw invalidField('imageKey', 'question_no_files')
  }
  const answered = question.answered ?? (senderId === question.ownerId || undefined)
  if (!answered && message.number > MAX_UNANSWERED) {
    throw new Refusal('forbidden', 'question_unanswered', { values: { max: MAX_UNANSWERED } })
  }
  tx.update(Question, { _id: question._id }, { $set: { lastMessageAt: tx.now, answered } })
}

/** Makes a renter's question the start of their request's chat. */
export const carryQuestion = async (tx: Tx, { _id: rentalId, listingId, renterId }: RentalRecord) => {
  const [question] = renterId ? await standingQuestions({ askerId: renterId, listingId }, tx) : []
  if (question) {
    tx.update(Question, { _id: question._id }, { $set: { rentalId }, $unset: { lastMessageAt: 1 } })
    const thread = await readById(Thread, question._id, tx)
    if (thread) {
      tx.remove(Thread, { _id: thread._id })
      tx.insert(Thread, { ...thread, _id: rentalId })
      tx.update(Message, { threadId: thread._id }, { $set: { threadId: rentalId } }, { many: true })
    }
  }
}

/** Those that have a message and have not moved to a request. */
export const listQuestions = async (userId: string, { cursor, limit }: PageQuery) => {
  const rows = await Question.find({ parties: userId, lastMessageAt: { $exists: true }, ...beforeTime('lastMessageAt', cursor) })
    .sort({ lastMessageAt: -1, _id: -1 }).limit(limit + 1).lean()
  const { items, nextCursor } = toPage(rows, limit, ({ lastMessageAt, _id }) => [lastMessageAt, _id])
  return {
    items: await Promise.all(items.map(async (question) => ({ question, thread: await readById(Thread, question._id) }))),
    nextCursor,
  }
}
