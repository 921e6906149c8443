import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain'
import { inTime } from './inTime'

// Longer than for other calls, since giving up at launch shows the sign-in screen.
const PATIENCE_MS = 10_000

const service = (name: string) => `sharedloanrental.${name}`

export const readSecret = async (name: string): Promise<string | null> => {
  const entry = await inTime(getGenericPassword({ service: service(name) }), PATIENCE_MS)
  return entry ? entry.password : null
}

/** Keeps a secret in the keychain, readable by background tasks and left out of backups. Null removes it. */
export const writeSecret = async (name: string, value: string | null): Promise<void> => {
  const writing = value === null
    ? resetGenericPassword({ service: service(name) })
    : setGenericPassword(name, value, { service: service(name), accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY })
  await inTime<unknown>(writing, PATIENCE_MS)
}

/** Tells of a change made by another copy of the app. A phone runs only one. */
export const watchSecret = (_name: string, _listener: () => void): void => {}

let queue: Promise<unknown> = Promise.resolve()

/** Runs one read-then-write of the secrets at a time. */
export const withSecretsLock = <Result>(work: () => Promise<Result>): Promise<Result> => {
  const result = queue.then(work, work)
  queue = result
  return result
}

/** Whether the system guards these secrets, so that they can include another person's. */
export const hasKeychain: boolean = true
