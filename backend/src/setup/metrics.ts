import { once } from 'node:events'
import { createServer, type Server } from 'node:http'
import type { Request } from 'express'
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client'
import { settings } from '@/config/env'
import { routeHealth } from '@/gateways/outcomes'
import { Case } from '@/models/Case'
import { Lease } from '@/models/Lease'
import { Notification, type RouteName } from '@/models/Notification'
import { freeDiskBytes } from '@/services/document/room'
import { clock } from '@/utils/clock'
import { isDatabaseUp } from '@/utils/databaseWatch'

const secondsSince = (instant?: Date) => instant ? Math.max(0, (clock.now().getTime() - instant.getTime()) / 1000) : 0

const outboxAge = async (route: RouteName) => {
  const dueAt = `${route}.dueAt`
  const oldest = await Notification.findOne({ [dueAt]: { $exists: true } }, { [route]: 1, createdAt: 1 }).sort({ [dueAt]: 1 }).lean()
  // One that keeps failing is always due later, so it counts from when it was made.
  return secondsSince(oldest?.[route]?.failures ? oldest.createdAt : oldest?.[route]?.dueAt)
}

const defineGauges = (registers: Registry[]) => {
  const up = new Gauge({ name: 'slr_database_up', help: '1 while the database takes writes', registers })
  const outbox = new Gauge({
    name: 'slr_outbox_age_seconds',
    help: 'How long the next notification to send has waited',
    labelNames: ['route'],
    registers,
  })
  const queue = new Gauge({ name: 'slr_review_queue', help: 'Badge requests that wait for a reviewer', registers })
  const queueAge = new Gauge({ name: 'slr_review_queue_age_seconds', help: 'How long the oldest badge request has waited', registers })
  const sends = new Counter({ name: 'slr_sends_total', help: 'Mails and pushes tried', labelNames: ['route', 'outcome'], registers })
  const failing = new Gauge({ name: 'slr_send_failures_in_a_row', help: 'Sends not taken since one was', labelNames: ['route'], registers })
  const disk = new Gauge({ name: 'slr_database_free_bytes', help: 'What is left on the database\'s disk', registers })
  const jobs = new Gauge({
    name: 'slr_job_overdue_seconds',
    help: 'How late a periodic job is to finish a run',
    labelNames: ['job'],
    registers,
  })

  return async () => {
    sends.reset()
    for (const [route, { outcomes, failuresInARow }] of Object.entries(routeHealth)) {
      Object.entries(outcomes).forEach(([outcome, count]) => sends.inc({ route, outcome }, count))
      failing.set({ route }, failuresInARow)
    }
    up.set(Number(isDatabaseUp()))
    if (isDatabaseUp()) {
      for (const route of ['relay', 'web', 'email'] as const) {
        outbox.set({ route }, await outboxAge(route))
      }
      for (const { _id, expectedAt } of await Lease.find().lean()) {
        jobs.set({ job: _id }, secondsSince(expectedAt))
      }
      disk.set(await freeDiskBytes())
      queue.set(await Case.countDocuments({ status: 'pending' }))
      queueAge.set(secondsSince((await Case.findOne({ status: 'pending' }).sort({ uploadedAt: 1 }).lean())?.uploadedAt))
    }
  }
}

/** Times the public server's requests, and serves Prometheus metrics on a port of their own until the returned function is called. */
export const serveMetrics = async (publicServer: Server, port: number) => {
  const register = new Registry()
  collectDefaultMetrics({ register })
  const refresh = defineGauges([register])
  const duration = new Histogram({
    name: 'slr_request_duration_seconds',
    help: 'Time from a request to the end of its answer',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10],
    registers: [register],
  })

  publicServer.prependListener('request', (req, res) => {
    const stop = duration.startTimer()
    // By pattern: an address can hold a token, and would make labels without end.
    res.once('finish', () => stop({ method: req.method, route: (req as Request).route?.path ?? 'other', status: res.statusCode }))
  })

  const server = createServer(async (_req, res) => {
    try {
      await refresh()
      res.setHeader('Content-Type', register.contentType).end(await register.metrics())
    } catch {
      res.writeHead(503).end()
    }
  })
  await once(server.listen(port, settings.METRICS_HOST), 'listening')
  return () => server.close().closeAllConnections()
}
