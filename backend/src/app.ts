import cors from 'cors'
import express, { type RequestHandler } from 'express'
import helmet from 'helmet'
import { Refusal } from '@slr/contract'
import { settings } from '@/config/env'
import { compress } from '@/middlewares/compress'
import { handleError } from '@/middlewares/handleError'
import { serveBuild } from '@/middlewares/serveBuild'
import { letInByTurns } from '@/middlewares/shares'
import { traceRequest } from '@/middlewares/traceRequest'
import { isDatabaseUp } from '@/utils/databaseWatch'
import { routes } from '@/routes'
import { mountRoutes } from '@/routes/mountRoutes'

const probe = (isWell: () => boolean): RequestHandler => (_req, res) => {
  res.status(isWell() ? 200 : 503).set('Cache-Control', 'no-store').json({ ok: isWell() })
}

/** `isStopping` turns readiness off, so that a load balancer stops sending before the server stops listening. */
export const createApp = (isStopping: () => boolean) => {
  const app = express()
  app.disable('x-powered-by').set('etag', false).set('trust proxy', settings.TRUSTED_PROXIES)

  app.use(letInByTurns, traceRequest)
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ['\'none\''], frameAncestors: ['\'none\''] } } }))
  if (settings.CORS_ORIGINS) {
    app.use(cors({ origin: settings.CORS_ORIGINS, maxAge: 3600 }))
  }
  app.use(mountRoutes(routes))
  app.use(compress)

  app.get('/health', probe(isDatabaseUp))
  app.get('/ready', probe(() => isDatabaseUp() && !isStopping()))

  let reference: Promise<object> | undefined
  app.get('/openapi.json', async (_req, res) => {
    reference ??= import('@/routes/describeApi').then(({ describeApi }) => describeApi(routes.map(({ endpoint }) => endpoint)))
    res.json(await reference)
  })

  app.get('/', (_req, res) => res.redirect('/app/'))
  app.get('/favicon.ico', (_req, res) => res.status(204).end())
  app.use(
    '/app',
    serveBuild('mobile/dist', { connectTo: settings.EXPO_PUBLIC_SENTRY_DSN ? [new URL(settings.EXPO_PUBLIC_SENTRY_DSN).origin] : [] }),
  )
  // The console's PDF viewer decodes scans with WebAssembly.
  app.use('/admin', serveBuild('admin/dist', { webAssembly: true }))

  app.use(() => {
    throw new Refusal('not_found')
  })
  app.use(handleError)
  return app
}
