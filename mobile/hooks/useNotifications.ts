import { useMutation } from '@tanstack/react-query'
import type { AppNotification, DealKind, NotificationChanges, NotificationSettings } from '@slr/contract'
import { reminderTexts } from '@/lang/notifications'
import { newsScreens } from '@/navigation/newsScreens'
import { notificationService, reminderService } from '@/services/notificationService'
import { userService } from '@/services/userService'
import { notificationKeys } from '@/stores/notifications/keys'
import { markRead, refreshSettings } from '@/stores/notifications/news'
import { syncReminders } from '@/stores/notifications/reminders'
import { queryClient, showDeal } from '@/stores/queries'
import { setUser } from '@/stores/session'
import { toast } from '@/stores/toasts'
import { describeFailure } from './failure'
import { useAction } from './useAction'
import { READ_AHEAD_MS, usePages, useRead } from './useRead'
import { useTexts } from './useTexts'

export const useNotificationHistory = () => usePages({ key: notificationKeys.history, read: notificationService.list })

export const useUnreadCount = () => useRead({ key: notificationKeys.unread, read: notificationService.unread }).data?.count ?? 0

export const useMarkRead = () => useAction(markRead)

/** Opens what a line of the history is about. Offline it opens all the same, and stays unread. */
export const openNotification = ({ id, screen, refId, read }: AppNotification) => {
  newsScreens.open({ screen, refId })
  return read ? undefined : markRead({ ids: [id] }).catch(() => {})
}

interface SettingsWrite {
  shown: Partial<NotificationSettings>
  save: () => Promise<unknown>
}

/** A read in the middle of several changes would flick the later switches back, and the next change would then undo them. */
const readSettings = async () => {
  const key = notificationKeys.settings
  const saved = await notificationService.settings()
  return (queryClient.isMutating({ mutationKey: key }) > 0 && queryClient.getQueryData<NotificationSettings>(key)) || saved
}

/** The settings, and ways to change them. A change shows at once, is saved in its turn, and is undone with a word if that fails. */
export const useNotificationSettings = () => {
  const key = notificationKeys.settings
  const query = useRead({ key, read: readSettings, staleTime: READ_AHEAD_MS })
  const { mutate } = useMutation({
    mutationKey: key,
    scope: { id: 'notificationSettings' },
    mutationFn: ({ save }: SettingsWrite) => save(),
    onMutate: ({ shown }) => {
      void queryClient.cancelQueries({ queryKey: key }, { revert: false, silent: true })
      queryClient.setQueryData<NotificationSettings>(key, (settings) => settings && { ...settings, ...shown })
    },
    onError: (error) => {
      const { fields = {}, message } = describeFailure(error)
      toast.error(Object.values(fields)[0] ?? message)
    },
    onSettled: () => queryClient.isMutating({ mutationKey: key }) === 1 && void refreshSettings(),
  })
  const othersMuted = (refId: string) => query.data?.mutedRefIds.filter((id) => id !== refId) ?? []
  return {
    query,
    change: (changes: NotificationChanges) => mutate({ shown: changes, save: () => notificationService.changeSettings(changes) }),
    mute: (refId: string, muted: boolean) =>
      mutate({
        shown: { mutedRefIds: [...othersMuted(refId), ...(muted ? [refId] : [])] },
        save: () => notificationService.mute(refId, muted),
      }),
  }
}

export const useReach = () => useRead({ key: notificationKeys.reach, read: notificationService.reach }).data

/** Moves the account to another time zone, and the device's reminders with it. */
export const useTimeZoneChange = () => useAction((timeZone: string) => userService.update({ timeZone }), {
  onDone: (user) => Promise.allSettled([setUser(user), syncReminders()]),
})

export const useTestNotification = () => useAction(notificationService.sendTest)

export const useUpcomingReminders = (enabled: boolean) =>
  usePages({ key: notificationKeys.reminders, read: reminderService.upcoming, enabled })

export const useNudge = (kind: DealKind, refId: string) =>
  useAction(() => reminderService.nudge(kind, refId), { success: useTexts(reminderTexts)('nudgeSent'), onDone: showDeal })

export const useRecurringOverdue = (refId: string) =>
  useAction((enabled: boolean) => reminderService.setRecurringOverdue(refId, enabled), { onDone: showDeal })
