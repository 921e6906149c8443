import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { createApp } from '@/app'
import { settings } from '@/config/env'
import { startJobs } from '@/jobs'
import { followChanges } from '@/realtime/changes'
import { attachHub } from '@/realtime/hub'

const DRAIN_TIME = 10_000

/** Serves on a connected database. `close` lets requests in flight finish. */
export const startServer = async ({ jobs = true } = {}) => {
  const server = createServer(createApp())
  const closeHub = attachHub(server)
  const stopChanges = await followChanges()
  await once(server.listen(settings.PORT, settings.HOST), 'listening')
  const stopJobs = jobs ? startJobs() : undefined

  const close = async () => {
    const closed = once(server.close(), 'close')
    const cutOff = setTimeout(() => server.closeAllConnections(), DRAIN_TIME)
    await Promise.all([closeHub(), stopJobs?.(), closed])
    clearTimeout(cutOff)
    await stopChanges()
  }
  return { port: (server.address() as AddressInfo).port, close }
}
