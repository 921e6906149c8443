import type { Route } from './route'

export const loanRoutes: Route[] = []
