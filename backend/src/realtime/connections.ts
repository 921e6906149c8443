import type { z } from 'zod'
import { socketCloseCodes, type ServerFrame } from '@slr/contract'
import { settings } from '@/config/env'
import type { UserRecord } from '@/models/User'
import type { Connection } from './Connection'

const SOCKETS_PER_PERSON = 30

interface Sender {
  user: UserRecord
  /** Answers on the socket that the frame came from. */
  reply: (frame: ServerFrame) => void
}

const byUser = new Map<string, Connection[]>()
const bySession = new Map<string, Connection[]>()
const handlers = new Map<string, (frame: unknown, sender: Sender) => Promise<boolean>>()

/** This server's signed-in sockets for a person, oldest first. */
export const connectionsOf = (userId: string) => byUser.get(userId) ?? []

export const connectionsOfSession = (sessionId: string) => bySession.get(sessionId) ?? []

const put = (index: Map<string, Connection[]>, key: string, connections: Connection[]) =>
  (connections.length > 0 ? index.set(key, connections) : index.delete(key))

export const removeConnection = (connection: Connection) => {
  if (connection.identity) {
    const { userId, sessionId } = connection.identity
    put(byUser, userId, connectionsOf(userId).filter((other) => other !== connection))
    put(bySession, sessionId, connectionsOfSession(sessionId).filter((other) => other !== connection))
  }
}

/** Files a socket under the person that it has just signed in as. */
export const addConnection = (connection: Connection, identity: NonNullable<Connection['identity']>) => {
  removeConnection(connection)
  connection.identity = identity
  const others = connectionsOf(identity.userId)
  put(byUser, identity.userId, [...others, connection])
  put(bySession, identity.sessionId, [...connectionsOfSession(identity.sessionId), connection])
  others
    .slice(0, -Math.ceil(SOCKETS_PER_PERSON * settings.RATE_LIMIT_FACTOR) + 1)
    .forEach((oldest) => oldest.close(socketCloseCodes.rateLimited))
}

/** Sends to a person's sockets on this server. Call it from a change listener, which every server runs. */
export const sendFrame = (userId: string, frame: ServerFrame) => connectionsOf(userId).forEach((connection) => connection.send(frame))

/** Handles one type of frame from signed-in sockets. A socket's frames are handled in order, and one that fails the schema closes it. */
export const onFrame = <Frame>(
  schema: z.ZodType<Frame> & { shape: { type: z.ZodLiteral<string> } },
  handle: (frame: Frame, sender: Sender) => unknown,
) => {
  handlers.set(schema.shape.type.value, async (frame, sender) => {
    const result = schema.safeParse(frame)
    if (result.success) {
      await handle(result.data, sender)
    }
    return result.success
  })
}

/** Runs a frame's handler, and says whether the frame was understood. */
export const handleFrame = async (frame: { type: string }, sender: Sender) => await handlers.get(frame.type)?.(frame, sender) ?? false
