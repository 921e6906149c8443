import type { AppNotification, DealKind, NotificationChanges, NotificationSettings } from '@slr/contract'
import { reminderTexts } from '@/lang/notifications'
import { newsScreens } from '@/navigation/newsScreens'
import { notificationService, reminderService } from '@/services/notificationService'
import { notificationKeys } from '@/stores/notifications/keys'
import { markRead } from '@/stores/notifications/news'
import { queryClient, refreshDealLists, showDeal } from '@/stores/queries'
import { useAction } from './useAction'
import { usePages, useRead } from './useRead'
import { useTexts } from './useTexts'

export const useNotificationHistory = () => usePages({ key: notificationKeys.history, read: notificationService.list })

export const useUnreadCount = () => useRead({ key: notificationKeys.unread, read: notificationService.unread }).data?.count ?? 0

export const useMarkRead = () => useAction(markRead)

/** Opens what a line of the history is about. Offline it opens all the same, and stays unread. */
export const openNotification = ({ id, screen, refId, read }: AppNotification) => {
  newsScreens.open({ screen, refId })
  return read ? undefined : markRead({ ids: [id] }).catch(() => {})
}

const showSettings = (settings: NotificationSettings) => {
  queryClient.setQueryData(notificationKeys.settings, settings)
  void refreshDealLists()
}

/** The settings, and ways to change them that show the server's answer. */
export const useNotificationSettings = () => ({
  query: useRead({ key: notificationKeys.settings, read: notificationService.settings }),
  change: useAction((changes: NotificationChanges) => notificationService.changeSettings(changes), { onDone: showSettings }).run,
  mute: useAction(({ refId, muted }: { refId: string, muted: boolean }) => notificationService.mute(refId, muted), { onDone: showSettings }).run,
})

export const useTestNotification = () => useAction(notificationService.sendTest)

export const useUpcomingReminders = (enabled: boolean) => usePages({ key: notificationKeys.reminders, read: reminderService.upcoming, enabled })

export const useNudge = (kind: DealKind, refId: string) =>
  useAction(() => reminderService.nudge(kind, refId), { success: useTexts(reminderTexts)('nudgeSent'), onDone: showDeal })

export const useRecurringOverdue = (refId: string) => useAction((enabled: boolean) => reminderService.setRecurringOverdue(refId, enabled), { onDone: showDeal })
