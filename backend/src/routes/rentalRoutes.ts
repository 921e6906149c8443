import type { Route } from './route'

export const rentalRoutes: Route[] = []
