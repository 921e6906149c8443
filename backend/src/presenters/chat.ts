import { SUPPORT_SENDER, supportedUserId, type Message, type Page, type SupportThread, type UnreadChat } from '@slr/contract'
import type { MessageRecord } from '@/models/Message'
import type { ThreadRecord } from '@/models/Thread'
import type { Seat } from '@/services/chat/enterThread'
import { unreadIn, type listUnread } from '@/services/chat/readThreads'
import { otherParty } from '@/services/deal/findDeal'
import { recallUsers } from '@/services/user/directory'
import { mapPage } from '@/utils/paging'
import { presentAskedListing } from './question'
import { profileIn } from './user'

export const presentMessage = ({ _id, threadId, number, senderId, clientId, text, imageKey, sentAt }: MessageRecord): Message =>
  ({ id: _id, threadId, number, senderId, clientId, text, imageKey, sentAt: sentAt.toISOString() })

export const presentSeat = async ({ otherReader, dealKind, question, movedTo, barrier }: Seat) => ({
  open: !barrier,
  dealKind,
  listing: question && presentAskedListing(question),
  movedTo,
  other: otherReader && otherReader !== SUPPORT_SENDER ? profileIn(await recallUsers([otherReader]), otherReader) : undefined,
})

export const presentUnread = async (page: Awaited<ReturnType<typeof listUnread>>, viewerId: string): Promise<Page<UnreadChat>> => {
  const users = await recallUsers(page.items.flatMap(({ deal, question }) => (deal ?? question)?.parties ?? []))
  return mapPage(page, ({ unread, last, deal, question }) => ({
    id: last.threadId,
    unread,
    last: presentMessage(last),
    question: question && { listing: presentAskedListing(question), other: profileIn(users, otherParty(question, viewerId) ?? viewerId) },
    deal: deal && { ...deal.headline, kind: deal.kind, other: profileIn(users, otherParty(deal, viewerId) ?? viewerId) },
  }))
}

export const presentSupportThreads = async (page: Page<ThreadRecord>): Promise<Page<SupportThread>> => {
  const userIdOf = (thread: ThreadRecord) => supportedUserId(thread._id) ?? ''
  const users = await recallUsers(page.items.map(userIdOf))
  return mapPage(page, (thread) => ({
    id: thread._id,
    user: profileIn(users, userIdOf(thread)),
    unread: unreadIn(thread, SUPPORT_SENDER),
    lastMessageAt: thread.lastMessageAt.toISOString(),
  }))
}
