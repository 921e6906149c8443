import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'
import { ApiError, createClient } from '@slr/client'
import { startServerProcess, startStack } from '@slr/testkit'

/** A push relay that notes what it has accepted, and can be made to hang. */
const openRelay = async () => {
  const relay = { delivered: new Set(), stall: undefined }
  const server = createServer(async (request, response) => {
    const message = await json(request).catch(() => undefined)
    await relay.stall
    if (message && !request.socket.destroyed) {
      relay.delivered.add(`${message.token} ${message.data.notificationId}`)
    }
    response.end()
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return Object.assign(relay, { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close().closeAllConnections() })
}

/** Two servers that share a three-member replica set and nothing else. */
export const startCluster = async () => {
  const relay = await openRelay()
  const stack = await startStack(
    { SECRET_KEY: 'a key that only this drill ever uses', PUSH_RELAY_URL: relay.url, PUSH_RELAY_SECRET: 'relay secret' },
    { members: 3 },
  )
  const servers = [stack.server, await startServerProcess({ ...stack.settings, PUBLIC_URL: stack.url })]
  const killed = []
  const tally = { writes: 0, retries: 0, internalErrors: [] }
  let turn = 0
  let stopped = false
  let recordsUrl

  const nextUrl = () => servers[turn++ % servers.length].url

  /** Calls as the app does: with one idempotency key, again and again, until some server gives a firm answer. */
  const clientFor = (accessToken?) => async (endpoint, input = {}) => {
    const headers = { 'idempotency-key': randomUUID() }
    while (!stopped) {
      try {
        const answer = await createClient((!input.file && recordsUrl) || nextUrl(), accessToken)(endpoint, { ...input, headers })
        tally.writes += Number(endpoint.method !== 'get')
        return answer
      } catch (error) {
        if (error instanceof ApiError && error.status && error.status < 500) {
          throw error
        }
        if (error.status === 500) {
          tally.internalErrors.push(error.message)
        }
        tally.retries += 1
        await sleep(100)
      }
    }
    throw new Error('The drill has ended.')
  }

  return {
    stack,
    relay,
    servers,
    tally,
    nextUrl,
    clientFor,
    /** Sends all but uploads to one server. */
    serveRecordsFrom: (url) => recordsUrl = url,
    isStopped: () => stopped,
    logs: () => [...killed, ...servers].map((server) => server.output()).join(''),
    restartServer: async (position) => {
      killed.push(servers[position])
      servers[position] = await startServerProcess({ ...stack.settings, PUBLIC_URL: stack.url, PORT: new URL(servers[position].url).port })
    },
    stop: async () => {
      stopped = true
      await Promise.all(servers.map((server) => server.stop('SIGKILL')))
      await Promise.all([stack.stop(), relay.stop()])
    },
  }
}
