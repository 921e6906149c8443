import { Refusal, type PageQuery, type Provider, type SessionEnding } from '@slr/contract'
import type { Language } from '@slr/lang'
import { EndedSession } from '@/models/EndedSession'
import { Session, type SessionRecord } from '@/models/Session'
import { lookupBy, readById, transact, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { cacheParts } from '@/realtime/recordCache'
import { forgetDevices } from '@/services/notification/forgetDevices'
import { recallUser, readUser } from '@/services/user/directory'
import { after, clock, DAY, MINUTE } from '@/utils/clock'
import { beforeTime, toPage } from '@/utils/paging'
import { digest, newId, newToken } from '@/utils/tokens'

const ACCESS_LIFETIME = 15 * MINUTE
const IDLE_LIFETIME = 180 * DAY
const RACE_WINDOW = MINUTE

// Only what checking a token needs is kept.
const sessions = cacheParts(Session, 20_000, ({ userId, access }) =>
  ({ userId, access: access.map(({ hash, expiresAt }) => ({ hash, until: expiresAt.getTime() })) }))

export interface SignedIn {
  accessToken: string
  refreshToken: string
  user: UserRecord
}

/** What a request says of whoever is signing in. */
export interface Visitor {
  language: Language
  userAgent?: string
}

// A token starts with its session's id, so that finding it needs no index of hashes.
const sessionIdOf = (token: string) => token.slice(0, token.indexOf('.'))

const issueTokens = (sessionId: string, now: Date) => {
  const tokens = { accessToken: `${sessionId}.${newToken()}`, refreshToken: `${sessionId}.${newToken()}` }
  return {
    tokens,
    access: { hash: digest(tokens.accessToken), expiresAt: after(now, ACCESS_LIFETIME) },
    renewal: { refreshHash: digest(tokens.refreshToken), refreshedAt: now, expiresAt: after(now, IDLE_LIFETIME) },
  }
}

export const startSession = (tx: Tx, user: UserRecord, origin: Pick<SessionRecord, 'provider' | 'userAgent'> = {}): SignedIn => {
  const _id = newId()
  const { tokens, access, renewal } = issueTokens(_id, tx.now)
  tx.insert(Session, { _id, userId: user._id, startedAt: tx.now, ...origin, access: [access], ...renewal })
  return { ...tokens, user }
}

const noteEnding = (tx: Tx, { refreshHash, spentRefreshHash, expiresAt }: SessionRecord, cause: SessionEnding) => {
  for (const _id of spentRefreshHash ? [refreshHash, spentRefreshHash] : [refreshHash]) {
    tx.update(EndedSession, { _id }, { $set: { cause, expiresAt } }, { upsert: true })
  }
}

/** A device that signs itself out needs no cause. */
const endSession = async (tx: Tx, session: SessionRecord, cause?: SessionEnding) => {
  if (cause) {
    noteEnding(tx, session, cause)
  }
  tx.remove(Session, { _id: session._id })
  sessions.forgetAfter(tx, session._id)
  await forgetDevices(tx, session)
}

const findSession = (token: string, tx?: Tx) => readById(Session, sessionIdOf(token), tx)

export const refreshSession = async (tx: Tx, refreshToken: string, userAgent?: string): Promise<SignedIn> => {
  const session = await findSession(refreshToken, tx)
  if (!session || session.refreshHash !== digest(refreshToken) || session.expiresAt <= tx.now) {
    const { cause = 'expired' } = await readById(EndedSession, digest(refreshToken), tx) ?? {}
    throw new Refusal('unauthenticated', `session_${cause}`, { values: { cause } })
  }
  const { tokens, access, renewal } = issueTokens(session._id, tx.now)
  tx.update(Session, { _id: session._id }, {
    $set: { ...renewal, userAgent, access: [access, ...session.access.slice(0, 1)], spentRefreshHash: session.refreshHash },
  })
  sessions.forgetAfter(tx, session._id)
  return { ...tokens, user: await readUser(session.userId, tx) }
}

/** A spent refresh token that turns up well after its exchange has been copied, so its session ends. */
export const endSessionIfCopied = async (refreshToken: string) => {
  const session = await findSession(refreshToken)
  if (session?.spentRefreshHash === digest(refreshToken) && after(session.refreshedAt, RACE_WINDOW) < clock.now()) {
    await transact((tx) => endSession(tx, session, 'copied'))
  }
}

export const signOut = async (tx: Tx, refreshToken: string) => {
  const session = await findSession(refreshToken, tx)
  if (session && [session.refreshHash, session.spentRefreshHash].includes(digest(refreshToken))) {
    await endSession(tx, session)
  }
}

/** A person's sessions, last used first. */
export const listSessions = async (userId: string, { cursor, limit }: PageQuery) => {
  const rows = await Session.find({ userId, expiresAt: { $gt: clock.now() }, ...beforeTime('refreshedAt', cursor) })
    .sort({ refreshedAt: -1, _id: -1 }).limit(limit + 1).lean()
  return toPage(rows, limit, ({ refreshedAt, _id }) => [refreshedAt, _id])
}

export const revokeSession = async (tx: Tx, userId: string, sessionId: string) => {
  const session = await readById(Session, sessionId, tx)
  if (session?.userId !== userId) {
    throw new Refusal('not_found')
  }
  await endSession(tx, session, 'revoked')
}

const sessionsOf = lookupBy(Session, 'userId')

export const revokeEverySession = async (tx: Tx, userId: string) => {
  for (const session of await sessionsOf(userId, tx)) {
    await endSession(tx, session, 'revoked')
  }
}

/** Ends the sessions that a provider had opened by the time it stopped vouching for a person. */
export const endProviderSessions = async (tx: Tx, userId: string, provider: Provider, until: Date) => {
  for (const session of await sessionsOf(userId, tx)) {
    if (!session.startedAt || (session.provider === provider && session.startedAt <= until)) {
      await endSession(tx, session, 'revoked')
    }
  }
}

/** Signs a deleted account out everywhere. */
export const eraseSessions = async (tx: Tx, userId: string) => {
  for (const session of await sessionsOf(userId, tx)) {
    noteEnding(tx, session, 'deleted')
    sessions.forgetAfter(tx, session._id)
  }
  tx.remove(Session, { userId })
}

/** Who an access token belongs to, and until when. */
export const authenticate = async (accessToken: string) => {
  const sessionId = sessionIdOf(accessToken)
  const hash = digest(accessToken)
  const find = async () => {
    const session = await sessions.get(sessionId)
    const access = session?.access.find((candidate) => candidate.hash === hash)
    return session && access && { userId: session.userId, expiresAt: new Date(access.until) }
  }
  let found = await find()
  if (!found) {
    // Another server may have issued it a moment ago.
    sessions.forget(sessionId)
    found = await find()
  }
  const user = found && found.expiresAt > clock.now() ? await recallUser(found.userId) : undefined
  if (!found || !user || user.deletedAt) {
    throw new Refusal('unauthenticated')
  }
  return { user, sessionId, expiresAt: found.expiresAt }
}
