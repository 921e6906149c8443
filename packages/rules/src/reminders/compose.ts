import { reminderTypeSchema, type NewsScreen, type NewsType, type NotificationSettings, type PushMessage } from '@slr/contract'
import { newsTexts, type Language } from '@slr/lang'
import { formatDay } from '../calendar'
import { formatMoney } from '../money'
import { newsRules } from './news'
import { quietPeriodAt } from './quietHours'
import { isWanted } from './settings'

export interface NewsDetails {
  amountMinor?: number
  currency?: string
  date?: string
  /** A listing's title or the start of a message. */
  text?: string
  /** How many messages a burst holds. */
  count?: number
  /** It did not make it the reader's turn, whatever its type usually does. */
  nothingToDo?: boolean
}

/** A notification with the other person's name looked up. */
export interface News {
  id: string
  type: NewsType
  refId: string
  screen: NewsScreen
  name: string
  details: NewsDetails
  read: boolean
  createdAt: Date
}

export interface Reader {
  language: Language
  timeZone: string
  settings: NotificationSettings
}

const freshFor = 24 * 3_600_000

/** The longest that news can stay fresh: a day of quiet hours, then a day. */
export const longestFreshness = 2 * freshFor

const asksForAnswer = ({ type, details }: Pick<News, 'type' | 'details'>) => !!newsRules[type].asks && !details.nothingToDo

/** Whether news wakes a device at once, and is mailed unless it is seen. */
export const isUrgent = (news: Pick<News, 'type' | 'details'>) => newsRules[news.type].warns ?? asksForAnswer(news)

const valuesOf = ({ name, details: { date, count = 1 } }: News, language: Language) =>
  ({ name, count, date: date ? formatDay(date, language, 'medium') : '' })

export const newsTitle = (news: News, language: Language) => newsTexts(language, news.type, valuesOf(news, language))

const wordsAhead: Partial<Record<NewsType, Parameters<typeof newsTexts>[1]>> = {
  due_today: 'due_soon',
  handover_tomorrow: 'handoverAhead',
  return_today: 'returnAhead',
}

/** A reminder's title in a list that is read ahead of its day, when "today" would be untrue. */
export const titleAhead = (news: News, language: Language) =>
  newsTexts(language, wordsAhead[news.type] ?? news.type, valuesOf(news, language))

/** What stays off a lock screen until the person allows it. */
export const newsDetail = ({ details: { amountMinor, currency, text } }: News, language: Language) =>
  [text, amountMinor !== undefined && currency && formatMoney(amountMinor, currency, language)].filter(Boolean).join(' · ')

/** One piece of news as a device shows it. */
export const composeMessage = (news: News, { language, settings }: Reader): PushMessage => {
  const { kind } = newsRules[news.type]
  return {
    title: newsTitle(news, language),
    body: (settings.showDetails && newsDetail(news, language)) || newsTexts(language, asksForAnswer(news) ? 'openToAct' : 'openToSee'),
    collapseId: kind === 'chat' ? `chat_${news.refId}` : news.id,
    data: { notificationId: news.id, kind, refId: news.refId, screen: news.screen },
  }
}

const composeDigest = (held: News[], newest: News, { language }: Reader): PushMessage => ({
  title: newsTexts(language, 'digest', { count: held.length }),
  body: [...new Set(held.map((news) => newsTitle(news, language)))].slice(-4).join('\n'),
  collapseId: newest.id,
  data: { notificationId: newest.id, kind: 'digest', refId: newest.refId, screen: 'notifications' },
})

/** When news may go out, and when it is too old to interrupt anyone. A test ignores quiet hours. */
export const deliveryWindow = ({ type, createdAt }: Pick<News, 'type' | 'createdAt'>, { settings, timeZone }: Reader, now: Date) => {
  const quietAt = (instant: Date) => quietPeriodAt(instant, type === 'test' ? null : settings.quietHours, timeZone)
  const held = quietAt(createdAt)
  return {
    held,
    quietUntil: quietAt(now)?.end,
    expiresAt: new Date((held?.end ?? createdAt).getTime() + freshFor),
  }
}

/**
 * What to show now for a person's news, given oldest first. News from one quiet period becomes one message, which
 * takes the id of its newest part, so that every route gives it the same id. Reminders stay apart, as devices schedule them.
 */
export const composeMessages = <Item extends News>(items: Item[], reader: Reader, now: Date) => {
  const groups = new Map<string, { parts: Item[], newest: Item }>()
  for (const news of items) {
    const { held, quietUntil, expiresAt } = deliveryWindow(news, reader, now)
    if (isWanted(reader.settings, news) && !quietUntil && now < expiresAt) {
      const key = held && !reminderTypeSchema.safeParse(news.type).success ? held.end.toISOString() : news.id
      groups.set(key, { parts: [...groups.get(key)?.parts ?? [], news], newest: news })
    }
  }
  return [...groups.values()].filter(({ newest }) => !newest.read).map(({ parts, newest }) => {
    const unread = parts.filter((news) => !news.read)
    const message = unread.length > 1 ? composeDigest(unread, newest, reader) : composeMessage(newest, reader)
    return { newest, message, urgent: unread.some(isUrgent) }
  })
}
