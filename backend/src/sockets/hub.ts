import { once } from 'node:events'
import type { Server } from 'node:http'
import { WebSocketServer, type WebSocket } from 'ws'
import { socketCloseCodes } from '@slr/contract'
import { settings } from '@/config/env'
import { onGap } from '@/realtime/changes'
import { Connection } from '@/realtime/Connection'
import './chatFrames'
import './liveNews'
import { receive } from './receive'
import { removeConnection } from '@/realtime/connections'

const MAX_FRAME_BYTES = 64 * 1024
const MAX_STRANGERS = 2000
const SERVICE_RESTART = 1012

const connections = new Set<Connection>()

// A client that reconnects catches up on whatever the stream missed.
onGap(() => connections.forEach((connection) => connection.close(SERVICE_RESTART)))

const checkPulse = (connection: Connection) => {
  if (!connection.alive) {
    connection.socket.terminate()
  } else if (connection.isUsable()) {
    connection.alive = false
    connection.socket.ping()
  }
}

/** Serves `/ws` until the returned function is called. */
export const attachHub = (server: Server, { signInTime = 5000, heartbeat = 30_000 } = {}) => {
  const upgrades = new WebSocketServer({ noServer: true, path: '/ws', maxPayload: MAX_FRAME_BYTES, clientTracking: false })
  const own = new Set<Connection>()
  const strangers = new Set<Connection>()

  const dismiss = (connection: Connection) => {
    if (strangers.delete(connection) && !connection.identity) {
      connection.close(socketCloseCodes.signInTimeout)
    }
  }

  const accept = (socket: WebSocket) => {
    const connection = new Connection(socket)
    const registers = [connections, own, strangers]
    registers.forEach((register) => register.add(connection))
    setTimeout(dismiss, signInTime, connection).unref()
    // Making room, where refusing would let silent sockets lock everyone else out.
    const [oldest] = strangers
    if (oldest && strangers.size > MAX_STRANGERS * settings.RATE_LIMIT_FACTOR) {
      dismiss(oldest)
    }

    socket
      .on('message', (data) => connection.admit() && receive(connection, data.toString()))
      .on('ping', () => connection.admit())
      .on('pong', () => {
        connection.alive = connection.admit()
      })
      // The library has already closed the socket with the code that says why.
      .on('error', () => undefined)
      .on('close', () => {
        registers.forEach((register) => register.delete(connection))
        removeConnection(connection)
      })
  }

  server.on('upgrade', (request, socket, head) => upgrades.handleUpgrade(request, socket, head, accept))
  const pulse = setInterval(() => own.forEach(checkPulse), heartbeat).unref()

  return async () => {
    clearInterval(pulse)
    upgrades.close()
    await Promise.allSettled([...own].map((connection) => {
      connection.close(SERVICE_RESTART)
      return once(connection.socket, 'close')
    }))
  }
}
