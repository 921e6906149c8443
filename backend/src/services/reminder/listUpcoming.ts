import { deviceReminderLimit, type UpcomingReminder } from '@slr/contract'
import { composeMessage, deliveryWindow, isWanted, newsTitle, quietPeriodAt, upcomingReminders } from '@slr/rules'
import { Loan, type LoanDeal } from '@/models/Loan'
import { Notification } from '@/models/Notification'
import type { UserRecord } from '@/models/User'
import { readerOf, withNames } from '@/services/notification/messages'
import { clock } from '@/utils/clock'
import { remindersOf } from './loanReminders'

/** A person's next reminders across their loans, as many as a device can schedule, at the times that they will show. */
export const listUpcoming = async (user: UserRecord): Promise<UpcomingReminder[]> => {
  const now = clock.now()
  const reader = readerOf(user)
  // One that quiet hours are holding is still to come, and a device that dropped it now would never show it.
  const quiet = quietPeriodAt(now, reader.settings.quietHours, reader.timeZone)
  const loans = await Loan.find({ parties: user._id, open: true, state: 'repaying' }).lean<LoanDeal[]>()
  const nearest = loans
    .flatMap((loan) => {
      const { facts, person, asNews } = remindersOf(loan, user, now)
      return upcomingReminders(facts, person, quiet?.start ?? now, deviceReminderLimit)
        .map((planned) => ({ ...asNews(planned), planned, screen: 'loan' as const, read: false, createdAt: planned.at }))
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
    type: news.planned.type,
    at: (deliveryWindow(news, reader, news.createdAt).quietUntil ?? news.createdAt).toISOString(),
    dueDate: news.planned.dueDate,
    amountMinor: news.planned.amountMinor,
    currency: news.details.currency,
    // A list is read ahead of the day, when "today" would be untrue.
    title: newsTitle({ ...news, type: news.type === 'due_today' ? 'due_soon' : news.type }, reader.language),
    message: composeMessage(news, reader),
  }))
}
