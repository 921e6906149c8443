import type { Route } from './route'

export const badgeRoutes: Route[] = []
