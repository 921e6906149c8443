import type { Page, Question } from '@slr/contract'
import type { QuestionRecord } from '@/models/Question'
import { unreadIn } from '@/services/chat/readThreads'
import { otherParty } from '@/services/deal/findDeal'
import type { listQuestions } from '@/services/question/questions'
import { recallUsers } from '@/services/user/directory'
import { profileIn } from './user'

export const presentAskedListing = ({ listingId, title, ownerId }: QuestionRecord) => ({ id: listingId, title, ownerId })

export const presentQuestions = async (page: Awaited<ReturnType<typeof listQuestions>>, viewerId: string): Promise<Page<Question>> => {
  const users = await recallUsers(page.items.flatMap(({ question }) => question.parties))
  const items = page.items.flatMap(({ question, thread }) => (thread
    ? {
        id: question._id,
        listing: presentAskedListing(question),
        other: profileIn(users, otherParty(question, viewerId) ?? viewerId),
        unread: unreadIn(thread, viewerId),
        lastMessageAt: thread.lastMessageAt.toISOString(),
      }
    : []))
  return { ...page, items }
}
