import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { createApp } from '@/app'
import { settings } from '@/config/env'
import { closeMail } from '@/gateways/mail'
import { startJobs } from '@/jobs'
import { followChanges } from '@/realtime/changes'
import { attachHub } from '@/sockets/hub'
import { messageClassesFor } from '@/setup/messageClasses'

const DRAIN_TIME = 10_000
// Longer than a proxy keeps an idle connection, so that the proxy never reuses one that is being closed.
const KEEP_ALIVE = 65_000
// Node would look for late requests only every 30 seconds.
const slowClients = { headersTimeout: 20_000, requestTimeout: 300_000, connectionsCheckingInterval: 1000 }

/** Serves on a connected database. `close` lets requests in flight finish. */
export const startServer = async ({ jobs = true } = {}) => {
  let stopping = false
  const app = createApp(() => stopping)
  const server = createServer({ ...messageClassesFor(app), keepAliveTimeout: KEEP_ALIVE, ...slowClients }, app)
  const closeHub = attachHub(server)
  const stopChanges = await followChanges()
  const stopMetrics = settings.METRICS_PORT
    ? await (await import('@/setup/metrics')).serveMetrics(server, settings.METRICS_PORT)
    : undefined
  await once(server.listen(settings.PORT, settings.HOST), 'listening')
  const { port } = server.address() as AddressInfo
  settings.PUBLIC_URL = settings.PUBLIC_URL.replace(/:0$/, `:${port}`)
  const stopJobs = jobs ? startJobs() : undefined

  const close = async () => {
    stopping = true
    await sleep(settings.SHUTDOWN_DELAY_SECONDS * 1000)
    const closed = once(server.close(), 'close')
    // `close` ends only the connections that are idle at that moment.
    const sweep = setInterval(() => server.closeIdleConnections(), 20)
    const deadline = sleep(DRAIN_TIME, undefined, { ref: false })
    await Promise.race([Promise.all([closeHub(), stopJobs?.(), closed]), deadline])
    clearInterval(sweep)
    server.closeAllConnections()
    stopMetrics?.()
    await Promise.all([stopChanges(), closeMail()])
  }
  return { port, close }
}
