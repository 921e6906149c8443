import type { AppNotification } from '@slr/contract'
import type { Language } from '@slr/lang'
import { newsDetail, newsRules, newsTitle, type News } from '@slr/rules'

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
