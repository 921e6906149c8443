import { z } from 'zod'
import { authFrameSchema, pingFrameSchema, Refusal, socketCloseCodes } from '@slr/contract'
import { errorFacts, logger } from '@/config/logger'
import { Session } from '@/models/Session'
import { authenticate } from '@/services/auth/sessions'
import { recallUser } from '@/services/user/directory'
import { onChange } from '@/realtime/changes'
import type { Connection } from '@/realtime/Connection'
import { addConnection, connectionsOfSession, handleFrame, onFrame } from '@/realtime/connections'

const SERVER_ERROR = 1011

const anyFrameSchema = z.looseObject({ type: z.string() })

const parse = (text: string) => {
  try {
    return anyFrameSchema.parse(JSON.parse(text))
  } catch {
    return undefined
  }
}

const signIn = async (connection: Connection, token: string) => {
  const { user, sessionId, expiresAt } = await authenticate(token)
  if (connection.isUsable()) {
    addConnection(connection, { userId: user._id, sessionId, token, expiresAt })
    connection.send({ type: 'ready' })
  }
}

const handle = async (connection: Connection, text: string) => {
  const frame = parse(text)
  if (!frame) {
    return connection.close(socketCloseCodes.badFrame)
  }
  if (frame.type === 'auth') {
    return signIn(connection, authFrameSchema.safeParse(frame).data?.token ?? '')
  }
  const user = connection.identity && await recallUser(connection.identity.userId)
  if (!user || user.deletedAt) {
    throw new Refusal('unauthenticated')
  }
  if (!await handleFrame(frame, { user, reply: (answer) => connection.send(answer) })) {
    connection.close(socketCloseCodes.badFrame)
  }
}

// Closing on a fault makes the client reconnect and resend what was not acknowledged.
const closeAfter = (connection: Connection) => (error: unknown) => {
  if (error instanceof Refusal && error.reason === 'unauthenticated') {
    return connection.close(socketCloseCodes.unauthenticated)
  }
  logger.error('A frame failed', errorFacts(error))
  connection.close(SERVER_ERROR)
}

/** Handles a frame after those that came before it on its socket. */
export const receive = (connection: Connection, text: string) => {
  connection.queue = connection.queue
    .then(() => (connection.isUsable() ? handle(connection, text) : undefined))
    .catch(closeAfter(connection))
}

// Browsers cannot see protocol pings, so clients check the line with a frame of their own.
onFrame(pingFrameSchema, (_frame, { reply }) => reply({ type: 'pong' }))

// Signing out, on any server, ends the session's sockets at once.
onChange(Session, (sessionId) => connectionsOfSession(sessionId).forEach((connection) => {
  authenticate(connection.identity?.token ?? '').catch(closeAfter(connection))
}))
