import { SUPPORT_SENDER, supportedUserId, type Message, type Page, type SupportThread } from '@slr/contract'
import type { MessageRecord } from '@/models/Message'
import type { ThreadRecord } from '@/models/Thread'
import type { Seat } from '@/services/chat/enterThread'
import { unreadIn } from '@/services/chat/readThreads'
import { getUsers } from '@/services/user/directory'
import { mapPage } from '@/utils/paging'
import { profileIn } from './user'

export const presentMessage = ({ _id, threadId, number, senderId, clientId, text, imageKey, sentAt }: MessageRecord): Message =>
  ({ id: _id, threadId, number, senderId, clientId, text, imageKey, sentAt: sentAt.toISOString() })

export const presentSeat = async ({ otherReader, dealKind, barrier }: Seat) => ({
  open: !barrier,
  dealKind,
  other: otherReader && otherReader !== SUPPORT_SENDER ? profileIn(await getUsers([otherReader]), otherReader) : undefined,
})

export const presentSupportThreads = async (page: Page<ThreadRecord>): Promise<Page<SupportThread>> => {
  const userIdOf = (thread: ThreadRecord) => supportedUserId(thread._id) ?? ''
  const users = await getUsers(page.items.map(userIdOf))
  return mapPage(page, (thread) => ({
    id: thread._id,
    user: profileIn(users, userIdOf(thread)),
    unread: unreadIn(thread, SUPPORT_SENDER),
    lastMessageAt: thread.lastMessageAt.toISOString(),
  }))
}
