import compression from 'compression'
import express from 'express'
import helmet from 'helmet'
import mongoose from 'mongoose'
import { Refusal } from '@slr/contract'
import { settings } from '@/config/env'
import { handleError } from '@/middlewares/handleError'
import { traceRequest } from '@/middlewares/traceRequest'
import { routes } from '@/routes'
import { mountRoutes } from '@/routes/mountRoutes'

export const createApp = () => {
  const app = express()
  app.set('etag', false).set('trust proxy', settings.TRUSTED_PROXIES)

  app.use(traceRequest)
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ['\'none\''], frameAncestors: ['\'none\''] } } }))
  app.use(compression({ threshold: '4kb' }))
  app.use(mountRoutes(routes))

  app.get('/health', (_req, res) => {
    res.status(mongoose.connection.readyState === mongoose.ConnectionStates.connected ? 200 : 503).set('Cache-Control', 'no-store').json({})
  })

  let reference: Promise<object> | undefined
  app.get('/openapi.json', async (_req, res) => {
    reference ??= import('@/routes/describeApi').then(({ describeApi }) => describeApi(routes.map(({ endpoint }) => endpoint)))
    res.json(await reference)
  })

  app.use(() => {
    throw new Refusal('not_found')
  })
  app.use(handleError)
  return app
}
