import { Platform } from 'react-native'
import { z } from 'zod'
import { create } from 'zustand'
import { pushPlatformSchema } from '@slr/contract'
import { permissionTexts } from '@/lang/notifications'
import { topUpDeviceReminders } from '@/platform/deviceReminders'
import { notificationCentre } from '@/platform/push/centre'
import type { Permission, PushGateway } from '@/platform/push/types'
import { defineStored } from '@/platform/storage'
import { notificationService } from '@/services/notificationService'
import { confirm, useQuestion } from '../confirm'
import { useLanguage } from '../language'
import { queryClient } from '../queries'
import { setUser, useSession } from '../session'
import { notificationKeys } from './keys'
import { syncReminders } from './reminders'

const asked = defineStored({ name: 'askedForNotifications', schema: z.boolean(), empty: false })

let gateway: PushGateway | undefined

/** What the system allows, once it has been read. */
export const usePermission = create<{ permission?: Permission }>(() => ({}))

export const setPushGateway = (chosen: PushGateway) => {
  gateway = chosen
}

export const readPermission = async () => {
  const permission = await notificationCentre.permission()
  usePermission.setState({ permission })
  return permission
}

export const savePushToken = async (token: string) => {
  if (useSession.getState().user) {
    await setUser(await notificationService.addPushToken(token, pushPlatformSchema.parse(Platform.OS)))
    void queryClient.invalidateQueries({ queryKey: notificationKeys.reach })
  }
}

/** Shows the system's prompt if it has not been answered, then ties this device to the account. */
export const turnOnNotifications = async () => {
  const token = await gateway?.register()
  await readPermission()
  if (token) {
    await Promise.all([topUpDeviceReminders(), savePushToken(token)])
    await syncReminders()
  }
}

/**
 * Offers notifications once, with a line on why, at a moment when they matter. It never throws.
 * A browser gets no dialog: it is offered them in place, on a loan or rental and in the settings.
 */
export const askForNotifications = async () => {
  const isUnasked = Platform.OS !== 'web' && await readPermission().catch(() => undefined) === 'unasked'
  if (!isUnasked || await asked.read() || useQuestion.getState().open) {
    return
  }
  const t = (key: 'askTitle' | 'why' | 'turnOn' | 'notNow') => permissionTexts(useLanguage.getState().language, key)
  const answer = confirm({ title: t('askTitle'), message: t('why'), confirmLabel: t('turnOn'), cancelLabel: t('notNow') })
  await asked.write(true)
  if (await answer) {
    // Offline, the token is saved when the line comes back.
    await turnOnNotifications().catch(() => {})
  }
}
