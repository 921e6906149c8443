import { Router, type RequestHandler } from 'express'
import type { Route } from './route'

const resourceOf = (path: string) => path.split('/', 2)[1]

// With parameters as "~", a fixed segment sorts first: /listings/mine is tried before /listings/:id.
const rank = ({ endpoint }: Route) => endpoint.path.replace(/:\w+/g, '~')

/** One router for each first path segment, so that a request is matched against a few routes and not all. */
export const mountRoutes = (routes: Route[]): RequestHandler => {
  const routers = new Map<string | undefined, Router>()
  for (const { endpoint, serve } of routes.toSorted((a, b) => (rank(a) < rank(b) ? -1 : 1))) {
    const router = routers.get(resourceOf(endpoint.path)) ?? Router()
    routers.set(resourceOf(endpoint.path), router[endpoint.method](endpoint.path, serve))
  }
  return (req, res, next) => {
    const router = routers.get(resourceOf(req.path))
    return router ? router(req, res, next) : next()
  }
}
