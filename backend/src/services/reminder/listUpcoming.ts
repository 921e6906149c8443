import { deviceReminderLimit, type UpcomingReminder } from '@slr/contract'
import { newsTexts } from '@slr/lang'
import { composeMessage, deliveryWindow, formatMoney, isWanted, quietPeriodAt, titleAhead, upcomingReminders } from '@slr/rules'
import type { DealRecord } from '@/models/Deal'
import { Notification } from '@/models/Notification'
import type { UserRecord } from '@/models/User'
import { readerOf, withNames } from '@/services/notification/messages'
import { clock } from '@/utils/clock'
import { openDealsOf, remindersOf } from './dealReminders'

const nameOf = ({ headline: { title, amountMinor, currency } }: DealRecord, { language }: UserRecord) =>
  title ?? newsTexts(language, 'untitledLoan', { amount: formatMoney(amountMinor, currency, language) })

/** A person's next reminders across their deals, as many as a device can schedule, at the times that they will show. */
export const listUpcoming = async (user: UserRecord): Promise<UpcomingReminder[]> => {
  const now = clock.now()
  const reader = readerOf(user)
  // One that quiet hours are holding is still to come, and a device that dropped it now would never show it.
  const quiet = quietPeriodAt(now, reader.settings.quietHours, reader.timeZone)
  const nearest = (await openDealsOf(user._id))
    .flatMap((deal) => {
      const { facts, person, asNews } = remindersOf(deal, user, now)
      return upcomingReminders(facts, person, quiet?.start ?? now, deviceReminderLimit)
        .map((planned) => ({ ...asNews(planned), planned, deal, read: false, createdAt: planned.at }))
    })
    .filter((news) => isWanted(reader.settings, news))
    .sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime())
    .slice(0, deviceReminderLimit)

  // Today's may have gone out already, before the person moved their time to a later one.
  const sent = await Notification.find({ _id: { $in: nearest.map(({ _id }) => _id) } }, { read: 1, createdAt: 1 }).lean()
  const toCome = nearest.filter(({ _id, createdAt }) => {
    const row = sent.find((other) => other._id === _id)
    return row ? !!quiet && !row.read && row.createdAt >= quiet.start : createdAt >= now
  })
  return (await withNames(toCome, user)).map((news) => ({
    id: news.id,
    refId: news.refId,
    kind: news.deal.kind,
    dealName: nameOf(news.deal, user),
    type: news.planned.type,
    at: (deliveryWindow(news, reader, news.createdAt).quietUntil ?? news.createdAt).toISOString(),
    dueDate: news.planned.dueDate,
    amountMinor: news.planned.amountMinor,
    currency: news.deal.headline.currency,
    title: titleAhead(news, reader.language),
    message: composeMessage(news, reader),
  }))
}
