import type { NewsType, NotificationSettings, Plan } from '@slr/contract'
import { planLimits } from '../plans'
import { newsRules } from './news'

const defaults: NotificationSettings = {
  kindsOff: [],
  showDetails: false,
  email: true,
  quietHours: null,
  reminderTiming: { leadDays: [3], time: '09:00' },
  mutedRefIds: [],
}

/** A person's choices over the defaults. Their own reminder timing is kept on Free, but applies only on Pro. */
export const settingsInForce = (chosen: Partial<NotificationSettings> | undefined, plan: Plan): NotificationSettings => ({
  ...defaults,
  ...chosen,
  ...(planLimits[plan].reminderManagement ? {} : { reminderTiming: defaults.reminderTiming }),
})

/** Whether this news may interrupt the person. Unwanted news still goes into their history. */
export const isWanted = ({ kindsOff, mutedRefIds }: NotificationSettings, { type, refId }: { type: NewsType, refId: string }) =>
  newsRules[type].warns ?? (!kindsOff.some((kind) => kind === newsRules[type].kind) && !mutedRefIds.includes(refId))
