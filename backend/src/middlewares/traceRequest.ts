import { randomUUID } from 'node:crypto'
import type { RequestHandler } from 'express'
import { logger } from '@/config/logger'

/** Gives a request its id, and logs it by route pattern, since a URL can hold a token. */
export const traceRequest: RequestHandler = (req, res, next) => {
  const requestId = randomUUID()
  res.setHeader('X-Request-Id', requestId)
  if (logger.isLevelEnabled('http')) {
    const started = performance.now()
    res.once('finish', () => {
      logger.http('request', {
        requestId,
        method: req.method,
        route: req.route?.path,
        status: res.statusCode,
        ms: Math.round(performance.now() - started),
      })
    })
  }
  next()
}
