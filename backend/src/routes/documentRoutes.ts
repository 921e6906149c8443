import type { Route } from './route'

export const documentRoutes: Route[] = []
