import { tabNames, type Route, type RouteName } from '../types'
import { accountRoutes } from './account'
import { badgeRoutes } from './badges'
import { conversationRoutes } from './conversation'
import { inboxRoutes } from './inbox'
import { listingRoutes } from './listings'
import { loanRoutes } from './loans'
import { notificationRoutes } from './notifications'
import { rentalRoutes } from './rentals'
import { trackerRoutes } from './tracker'

const routes = Object.entries({
  ...loanRoutes,
  ...inboxRoutes,
  ...listingRoutes,
  ...rentalRoutes,
  ...trackerRoutes,
  ...conversationRoutes,
  ...notificationRoutes,
  ...badgeRoutes,
  ...accountRoutes,
} satisfies Record<RouteName, Route>) as [RouteName, Route][]

export const tabRoutes = tabNames.flatMap((tab) => routes.filter(([name]) => name === tab).map(([, route]) => [tab, route] as const))

export const stackRoutes = routes.filter(([name]) => !tabNames.some((tab) => tab === name))
