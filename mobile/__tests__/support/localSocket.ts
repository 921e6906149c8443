import { EventEmitter } from 'node:events'
import { act } from '@testing-library/react-native'
import { realtime } from '@/services/realtime'

/**
 * Stands in for `/ws` inside the test's own process, with the same frames. It answers `auth` and `ping` by itself.
 * Listen for what the app sends with `server.on('send', (frame) => …)`, and call `realtime.keepOpen(true)` once signed in.
 */
export const useLocalSocket = () => {
  const RealSocket = globalThis.WebSocket
  const sockets = new Set()
  const server = Object.assign(new EventEmitter(), {
    /** Every frame that the app has sent in this test. */
    received: [],
    openCount: () => sockets.size,
    push: (frame) => act(async () => sockets.forEach((socket) => socket.hear(frame))),
    drop: (code = 1006) => [...sockets].forEach((socket) => socket.close(code)),
    /** While true, nothing is answered, as on a line that has died unnoticed. */
    silent: false,
  })

  class LocalSocket {
    constructor() {
      // As on Android, it cannot be closed before it has opened.
      Promise.resolve().then(() => sockets.add(this) && this.onopen())
    }

    hear = (frame) => this.onmessage({ data: JSON.stringify(frame) })

    send = (text) => {
      const frame = JSON.parse(text)
      const answer = { auth: 'ready', ping: 'pong' }[frame.type]
      server.received.push(frame)
      Promise.resolve().then(() => !server.silent && (answer ? this.hear({ type: answer }) : server.emit(frame.type, frame)))
    }

    close = (code = 1000) => sockets.delete(this) && this.onclose({ code })
  }

  beforeEach(() => {
    globalThis.WebSocket = LocalSocket
  })
  afterEach(() => {
    realtime.keepOpen(false)
    Object.assign(server.removeAllListeners(), { received: [], silent: false })
    globalThis.WebSocket = RealSocket
  })
  return server
}
