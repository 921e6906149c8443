import type { Route } from './route'

export const inviteRoutes: Route[] = []
