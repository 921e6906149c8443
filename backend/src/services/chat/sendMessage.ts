import { invalidField, SUPPORT_SENDER, type NewMessage } from '@slr/contract'
import { Message, type MessageRecord } from '@/models/Message'
import { Thread } from '@/models/Thread'
import { readById, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { attachDocuments } from '@/services/document/attachDocuments'
import { tellPerson } from '@/services/notification/tellPerson'
import { admitToQuestion } from '@/services/question/questions'
import { defineLimit } from '@/utils/rateLimit'
import { digest } from '@/utils/tokens'
import { enterThread } from './enterThread'

export const limitMessages = defineLimit({ name: 'messages', points: 300, seconds: 60, batch: 10 })

/** Adds a message, or returns the one already stored under this client id. */
export const sendMessage = async (tx: Tx, addressedTo: string, user: UserRecord, { clientId, text, imageKey }: NewMessage) => {
  const { reader, otherReader = '', dealKind, question, movedTo, barrier } = await enterThread(addressedTo, user, tx)
  const threadId = movedTo ?? addressedTo
  const isSupport = !dealKind && !question
  const _id = digest(JSON.stringify([addressedTo, user._id, clientId]))
  // Looked for first, so that a message which arrived just before the chat closed is still acknowledged.
  const earlier = await readById(Message, _id, tx)
  if (earlier) {
    return earlier
  }
  if (barrier) {
    throw barrier
  }
  if (!text && !imageKey) {
    throw invalidField('text', 'message_empty')
  }
  const thread = await readById(Thread, threadId, tx)
  const number = (thread?.lastNumber ?? 0) + 1
  if (question) {
    admitToQuestion(tx, question, reader, { number, imageKey })
  }
  if (imageKey) {
    await attachDocuments(tx, {
      ownerId: user._id,
      ids: [imageKey],
      kinds: ['other'],
      refId: threadId,
      field: 'imageKey',
      imagesOnly: true,
    })
  }

  const message: MessageRecord = {
    _id,
    threadId,
    number,
    senderId: reader,
    clientId,
    readers: [reader, otherReader],
    text,
    imageKey,
    sentAt: tx.now,
  }
  tx.insert(Message, message)
  tx.update(
    Thread,
    { _id: threadId },
    {
      $set: {
        lastNumber: number,
        lastMessageAt: tx.now,
        [`read.${reader}`]: number,
        unreadFor: [otherReader],
        support: isSupport || undefined,
      },
    },
    { upsert: true },
  )
  if (otherReader !== SUPPORT_SENDER) {
    const news = isSupport ? { type: 'support_reply' } as const : { type: 'chat_message', dealKind, otherId: reader } as const
    await tellPerson(tx, { ...news, userId: otherReader, refId: threadId, details: { text } })
  }
  return message
}
