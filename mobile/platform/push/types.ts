import { z } from 'zod'
import { idSchema, newsScreenSchema, type PushMessage } from '@slr/contract'

/** Where a tap on a notification leads. */
export const tapTargetSchema = z.object({
  screen: z.enum([...newsScreenSchema.options, 'tracker']),
  refId: idSchema,
  notificationId: idSchema.optional(),
})
export type TapTarget = z.infer<typeof tapTargetSchema>

type Stop = () => void

/** How notifications reach this device from outside the app. */
export interface PushGateway {
  /** Asks for permission if need be, and gives this device's token, or null if permission is denied. */
  register(): Promise<string | null>
  /** Hears of notifications that arrive while the app is in front. */
  onReceive(listener: (message: PushMessage) => void): Stop
  /** Hears of taps, the one that started the app included. */
  onOpen(listener: (target: TapTarget) => void): Stop
}

export interface GatewayOptions {
  /** The server's VAPID key, or null while Web Push is off. */
  webPushKey: () => Promise<string | null>
  /** The name of the app's channel in Android's settings. */
  channelName: () => string
  /** The system has replaced the token. */
  onNewToken: (token: string) => void
}

export type Permission = 'granted' | 'unasked' | 'denied' | 'unsupported'

/** The device's own notification list and the count on the app's icon. */
export interface NotificationCentre {
  permission(): Promise<Permission>
  present(message: PushMessage): Promise<unknown>
  /** The app has shown this itself. */
  noteShown(notificationId: string): Promise<unknown>
  dismiss(matches: (target: TapTarget) => boolean): Promise<unknown>
  /** This includes what Android showed for a relay by itself, which carries no target. */
  dismissAll(): Promise<unknown>
  setBadge(count: number): Promise<unknown>
  /** Gives up the token, so that nothing arrives even if the server never hears of a sign-out. */
  unregister(): Promise<unknown>
}
