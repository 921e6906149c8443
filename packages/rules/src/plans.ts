import type { Plan } from '@slr/contract'

/** What each plan allows at one time. */
export const planLimits = {
  free: { deals: 3, listings: 1, privateItems: 20, supportChat: false, reminderManagement: false },
  pro: { deals: 50, listings: 20, privateItems: Infinity, supportChat: true, reminderManagement: true },
} as const satisfies Record<Plan, unknown>

export type CountedLimit = 'deals' | 'listings' | 'privateItems'

/** Whether someone who has `count` of a thing may have one more. */
export const hasRoom = (plan: Plan, limit: CountedLimit, count: number) => count < planLimits[plan][limit]
