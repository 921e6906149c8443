import type { Route } from './route'

export const pageRoutes: Route[] = []
