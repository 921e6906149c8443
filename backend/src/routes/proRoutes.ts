import type { Route } from './route'

export const proRoutes: Route[] = []
