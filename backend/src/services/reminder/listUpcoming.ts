import { deviceReminderLimit, type UpcomingReminder } from '@slr/contract'
import { composeMessage, deliveryWindow, isWanted, upcomingReminders } from '@slr/rules'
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
  const loans = await Loan.find({ parties: user._id, open: true, state: 'repaying' }).lean<LoanDeal[]>()
  const nearest = loans
    .flatMap((loan) => {
      const { facts, person, asNews } = remindersOf(loan, user, now)
      return upcomingReminders(facts, person, now, deviceReminderLimit)
        .map((planned) => ({ ...asNews(planned), planned, screen: 'loan' as const, read: false, createdAt: planned.at }))
    })
    .filter((news) => isWanted(reader.settings, news))
    .sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime())
    .slice(0, deviceReminderLimit)

  // Today's may have gone out already, before the person moved their time to a later one.
  const sent = await Notification.distinct('_id', { _id: { $in: nearest.map(({ _id }) => _id) } })
  return (await withNames(nearest.filter(({ _id }) => !sent.includes(_id)), user)).map((news) => ({
    id: news.id,
    refId: news.refId,
    type: news.planned.type,
    at: (deliveryWindow(news, reader, news.createdAt).quietUntil ?? news.createdAt).toISOString(),
    dueDate: news.planned.dueDate,
    amountMinor: news.planned.amountMinor,
    currency: news.details.currency,
    message: composeMessage(news, reader),
  }))
}
