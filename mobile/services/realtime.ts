import { serverFrameSchema, socketCloseCodes, type ClientFrame, type ServerFrame, type ServerFrameOf } from '@slr/contract'
import { serverUrl } from '@/platform/server'
import { currentSession, renewCredentials } from './credentials'

const ANSWER_TIME_MS = 10_000
const HEARTBEAT_MS = 25_000
const FIRST_RETRY_MS = 500
const LONGEST_RETRY_MS = 30_000

const listeners = new Set<(frame: ServerFrame) => void>()
let socket: WebSocket | undefined
let wanted = false
let ready = false
let failures = 0
let timer: ReturnType<typeof setTimeout> | undefined

/** There is one thing to wait for at a time: an answer, the next heartbeat or the next try. */
const waitThen = (milliseconds: number, next: () => void) => {
  clearTimeout(timer)
  timer = setTimeout(next, milliseconds)
}

const hangUp = () => {
  const old = socket
  socket = undefined
  ready = false
  clearTimeout(timer)
  old?.close()
}

const retry = () => {
  hangUp()
  if (wanted) {
    // The random part keeps clients from all returning at once after a restart.
    waitThen(Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2), open)
  }
}

const send = (frame: ClientFrame) => {
  if (ready) {
    socket?.send(JSON.stringify(frame))
  }
  return ready
}

const checkLine = () => {
  send({ type: 'ping' })
  waitThen(ANSWER_TIME_MS, retry)
}

const parse = (data: unknown) => {
  try {
    return serverFrameSchema.parse(JSON.parse(String(data)))
  } catch {
    // A newer server may send frames that this release does not know.
    return undefined
  }
}

const receive = (frame: ServerFrame) => {
  if (frame.type === 'ready' || frame.type === 'pong') {
    ready = true
    // Only a line that has lasted until a heartbeat counts as good, so one that keeps breaking is tried ever more slowly.
    failures = frame.type === 'pong' ? 0 : failures
    waitThen(HEARTBEAT_MS, checkLine)
  }
  listeners.forEach((listener) => listener(frame))
}

const open = () => {
  const token = currentSession()?.accessToken
  if (!token) {
    return
  }
  const own = socket = new WebSocket(`${serverUrl().replace(/^http/, 'ws')}/ws`)
  waitThen(ANSWER_TIME_MS, retry)
  // Android ignores a close that comes while a socket is still connecting.
  own.onopen = () => (own === socket ? own.send(JSON.stringify({ type: 'auth', token } satisfies ClientFrame)) : own.close())
  own.onmessage = ({ data }) => {
    const frame = own === socket && parse(data)
    if (frame) {
      receive(frame)
    }
  }
  own.onclose = async ({ code }) => {
    if (own === socket && code === socketCloseCodes.unauthenticated) {
      ready = false
      await renewCredentials(token).catch(() => {})
    }
    if (own === socket) {
      retry()
    }
  }
}

/** Hears one type of frame until the returned function is called. */
const on = <Type extends ServerFrame['type']>(type: Type, hear: (frame: ServerFrameOf<Type>) => unknown) => {
  const listener = (frame: ServerFrame) => frame.type === type && hear(frame as ServerFrameOf<Type>)
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

/** The app's one socket. */
export const realtime = {
  on,
  /** Hears each time the line comes up, which is when to resend and to read what was missed. */
  onReady: (hear: () => unknown) => on('ready', hear),
  /** Sends if the line is up, and says whether it was. */
  send,
  /** Keeps the line up, through any fault, or puts it down. */
  keepOpen: (value: boolean) => {
    if (value !== wanted) {
      wanted = value
      failures = 0
      hangUp()
      if (wanted) {
        open()
      }
    }
  },
}
