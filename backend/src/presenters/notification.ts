import type { AppNotification, DealDues, Due } from '@slr/contract'
import type { Language } from '@slr/lang'
import { newsDetail, newsRules, newsTitle, type News } from '@slr/rules'
import type { DealRecord } from '@/models/Deal'
import { otherParty } from '@/services/deal/findDeal'
import { recallUsers } from '@/services/user/directory'
import { partyProfileIn } from './user'

/** The history is read inside the app, so it always holds the details. */
export const presentNotification = (news: News, language: Language): AppNotification => ({
  id: news.id,
  kind: newsRules[news.type].kind,
  type: news.type,
  refId: news.refId,
  screen: news.screen,
  title: newsTitle(news, language),
  body: newsDetail(news, language),
  read: news.read,
  createdAt: news.createdAt.toISOString(),
})

export const presentDues = async (found: { deal: DealRecord, dues: Due[], youPay: boolean }[], viewerId: string): Promise<DealDues[]> => {
  const users = await recallUsers(found.flatMap(({ deal }) => deal.parties))
  return found.map(({ deal, dues, youPay }) => {
    const { _id: refId, kind, headline: { title, currency }, timeZone } = deal
    const { username } = partyProfileIn(users, otherParty(deal, viewerId) ?? '')
    return { refId, kind, title, username, youPay, currency, timeZone, dues }
  })
}
