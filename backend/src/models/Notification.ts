import { Schema } from 'mongoose'
import type { NewsScreen, NewsType } from '@slr/contract'
import type { NewsDetails } from '@slr/rules'
import { defineModel } from './defineModel'

const routeNames = ['relay', 'web', 'email'] as const
export type RouteName = (typeof routeNames)[number]

/** Work still to do on one route. While a server holds it, `dueAt` is when that server's lease runs out. */
interface Delivery {
  dueAt: Date
  holder?: string
  failures?: number
}

export interface NotificationRecord extends Partial<Record<RouteName, Delivery>> {
  _id: string
  userId: string
  type: NewsType
  refId: string
  screen: NewsScreen
  /** The person it is about. Their name is looked up on reading, so it goes with their account. */
  otherId?: string
  details: NewsDetails
  read: boolean
  /** The sessions whose device has shown it, or has been sent it. */
  shownOn?: string[]
  /** The notification whose mail carries this one, which may be itself. */
  mailId?: string
  createdAt: Date
}

const KEPT_SECONDS = 90 * 86_400
const delivery = { dueAt: Date, holder: String, failures: Number }

const schema = new Schema<NotificationRecord>({
  _id: String,
  userId: String,
  type: String,
  refId: String,
  screen: String,
  otherId: String,
  details: Schema.Types.Mixed,
  read: Boolean,
  shownOn: [String],
  mailId: String,
  createdAt: Date,
  relay: delivery,
  web: delivery,
  email: delivery,
})
schema.index({ userId: 1, createdAt: -1, _id: -1, read: 1, screen: 1, refId: 1 })
schema.index({ createdAt: 1 }, { expireAfterSeconds: KEPT_SECONDS })
routeNames.forEach((name) => schema.index({ [`${name}.dueAt`]: 1 }, { sparse: true }))

export const Notification = defineModel('notifications', schema)
