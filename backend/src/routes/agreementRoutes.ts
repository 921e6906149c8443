import type { Route } from './route'

export const agreementRoutes: Route[] = []
