import { supportThreadId } from '@slr/contract'
import { Message } from '@/models/Message'
import { Thread } from '@/models/Thread'
import type { Tx } from '@/models/transaction'

/** Takes a person's name off their messages, which the other party keeps, and removes their support chat. */
export const eraseChat = (tx: Tx, userId: string) => {
  const threadId = supportThreadId(userId)
  tx.remove(Message, { threadId })
  tx.remove(Thread, { _id: threadId })
  tx.update(Message, { senderId: userId }, { $set: { senderId: null, readers: [] } }, { many: true })
}
