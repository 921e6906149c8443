import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createClient } from '@slr/client'
import { authApi, type SignInTarget, type UserChanges } from '@slr/contract'
import { openThrowawayDatabase } from '../../../backend/src/setup/managedDatabase/throwaway'
import { signUp } from './accounts'
import { openMailbox } from './mailbox'
import { startServerProcess, type Settings } from './server'

/** The built server on an empty database, with a mailbox that receives its mail. */
export const startStack = async (overrides: Settings = {}, { members = 1 } = {}) => {
  const [database, mailbox, dataDir] = await Promise.all([
    openThrowawayDatabase({ members }),
    openMailbox(),
    mkdtemp(path.join(tmpdir(), 'slr-data-')),
  ])
  const settings = { MONGODB_URI: database.uri, SMTP_URL: mailbox.url, DATA_DIR: dataDir, RATE_LIMIT_FACTOR: '1000', ...overrides }
  const release = () => Promise.all([database.stop(), mailbox.stop(), rm(dataDir, { recursive: true, force: true })])
  const server = await startServerProcess(settings).catch(async (error) => {
    await release()
    throw error
  })
  const { url } = server
  const api = createClient(url)

  const namesGiven = new Map<string, number>()
  const unusedName = (name: string) => {
    const count = (namesGiven.get(name) ?? 0) + 1
    namesGiven.set(name, count)
    return count === 1 ? name : `${name}${count}`
  }

  return {
    url,
    server,
    database,
    mailbox,
    settings,
    /** The API without a token. */
    api,
    staff: server.staff,
    /** A new account. A name that was given out before gets a number. */
    signUp: (name: string, profile?: UserChanges) => signUp(url, mailbox, unusedName(name), profile),
    signInLink: async (email: string, target?: SignInTarget) => {
      await api(authApi.sendLink, { body: { email, target } })
      return (await mailbox.next(email)).link
    },
    stop: async () => {
      await server.stop()
      await release()
    },
  }
}
export type Stack = Awaited<ReturnType<typeof startStack>>
