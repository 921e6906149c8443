import { tabNames, type Route } from '../types'
import { accountRoutes } from './account'
import { badgeRoutes } from './badges'
import { conversationRoutes } from './conversation'
import { inboxRoutes } from './inbox'
import { listingRoutes } from './listings'
import { loanRoutes } from './loans'
import { notificationRoutes } from './notifications'
import { rentalRoutes } from './rentals'
import { trackerRoutes } from './tracker'

const routes = Object.entries<Route>({
  ...loanRoutes,
  ...inboxRoutes,
  ...listingRoutes,
  ...rentalRoutes,
  ...trackerRoutes,
  ...conversationRoutes,
  ...notificationRoutes,
  ...badgeRoutes,
  ...accountRoutes,
})

export const tabRoutes = tabNames.flatMap((tab) => routes.filter(([name]) => name === tab).map(([, route]) => [tab, route] as const))

export const stackRoutes = routes.filter(([name]) => !tabNames.some((tab) => tab === name))
