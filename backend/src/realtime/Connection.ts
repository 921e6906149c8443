import type { WebSocket } from 'ws'
import { socketCloseCodes, type ServerFrame } from '@slr/contract'
import { settings } from '@/config/env'
import { clock } from '@/utils/clock'

const MAX_UNREAD_BYTES = 256 * 1024
const FRAMES_PER_WINDOW = 300
const WINDOW = 10_000
const CLOSE_TIME = 1000

interface Identity {
  userId: string
  sessionId: string
  token: string
  expiresAt: Date
}

/** One socket, with the limits that keep it from costing others anything. */
export class Connection {
  readonly socket: WebSocket
  identity?: Identity
  /** Whether the last heartbeat was answered. */
  alive = true
  /** The end of the line of frames being handled, which keeps them in order. */
  queue = Promise.resolve()
  private windowStart = 0
  private frames = 0

  constructor(socket: WebSocket) {
    this.socket = socket
  }

  /** Whether it is open. An expired token closes it here, so nothing passes in either direction after expiry. */
  isUsable() {
    if (this.identity && this.identity.expiresAt <= clock.now()) {
      this.close(socketCloseCodes.unauthenticated)
    }
    return this.socket.readyState === this.socket.OPEN
  }

  /** Counts an incoming frame, and closes the socket on a flood. */
  admit() {
    const now = Date.now()
    if (now - this.windowStart > WINDOW) {
      this.windowStart = now
      this.frames = 0
    }
    if (++this.frames > FRAMES_PER_WINDOW * settings.RATE_LIMIT_FACTOR) {
      this.close(socketCloseCodes.rateLimited)
    }
    return this.isUsable()
  }

  send(frame: ServerFrame) {
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) {
      this.socket.terminate()
    } else if (this.isUsable()) {
      this.socket.send(JSON.stringify(frame))
    }
  }

  close(code: number) {
    if (this.socket.readyState === this.socket.OPEN) {
      this.socket.close(code)
      setTimeout(() => this.socket.terminate(), CLOSE_TIME).unref()
    }
  }
}
