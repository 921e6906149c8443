import { nanoid } from 'nanoid'
import { z } from 'zod'
import { sharedRenewal } from '@slr/client/core'
import { authApi, sessionEndings, sessionSchema, type Session, type User } from '@slr/contract'
import { readSecret, watchSecret, withSecretsLock, writeSecret } from '@/platform/secrets'
import { defineStored } from '@/platform/storage'
import { failedWith, type ApiError } from './apiError'
import { send } from './http'

const SECRET = 'session'

// The server repeats its answer to the same key, so a refresh whose answer was lost can be made again, even after a restart.
const storedSchema = sessionSchema.extend({ exchangeKey: z.string() })

const endingSchema = z.enum(sessionEndings)

/** Why the server ended the last session. A background task may be the one to find out. */
export const lastEnding = defineStored({ name: 'sessionEnding', schema: endingSchema.optional(), empty: undefined })

let current: Session | null = null
let listener: (user: User | null) => void = () => {}

const adopt = (session: Session | null) => {
  current = session
  listener(session?.user ?? null)
}

const readStored = async () => {
  const text = await readSecret(SECRET)
  return text === null ? null : storedSchema.safeParse(JSON.parse(text)).data ?? null
}

const store = async (session: Session | null, exchangeKey = nanoid()) => {
  await writeSecret(SECRET, session && JSON.stringify({ ...session, exchangeKey }))
  adopt(session)
}

export const currentSession = () => current

/** Follows who is signed in, in this tab and in the others. */
export const watchCredentials = (onChange: typeof listener) => {
  listener = onChange
  watchSecret(SECRET, () => void loadCredentials())
}

export const loadCredentials = async () => adopt(await readStored())

/** Keeps a new session, or none, and gives back the one that it replaces. */
export const replaceCredentials = (session: Session | null) => withSecretsLock(async () => {
  const previous = await readStored().catch(() => null)
  await lastEnding.remove()
  await store(session)
  return previous
})

/** Keeps a newer copy of the account beside the newest tokens. */
export const storeUser = (user: User) => withSecretsLock(async () => {
  const stored = await readStored()
  if (stored?.user.id === user.id && JSON.stringify(stored.user) !== JSON.stringify(user)) {
    await store({ ...stored, user }, stored.exchangeKey)
  }
})

const renew = async (rejectedToken: string): Promise<void> => {
  const stored = await readStored()
  // Another request or tab got there first.
  if (stored?.accessToken !== rejectedToken) {
    return adopt(stored)
  }
  try {
    const { data, headers } = await send<Session>({
      method: 'post',
      url: authApi.refresh.path,
      data: { refreshToken: stored.refreshToken },
      headers: { 'Idempotency-Key': stored.exchangeKey },
    })
    await store(data)
    // A repeated answer may be hours old, and its access token with it.
    if (headers['idempotent-replay']) {
      await renew(data.accessToken)
    }
  } catch (error) {
    if (!failedWith(error, 'unauthenticated', 'forbidden')) {
      throw error
    }
    await lastEnding.write(endingSchema.catch('expired').parse((error as ApiError).refusal?.details?.cause)).catch(() => {})
    await store(null)
  }
}

/**
 * Replaces an access token that the server rejected. Callers share one refresh.
 * Only the server's own refusal signs out; any other fault is thrown.
 */
export const renewCredentials = sharedRenewal((rejectedToken) => withSecretsLock(() => renew(rejectedToken)))
