import { z } from 'zod'
import { create } from 'zustand'
import type { Session, User } from '@slr/contract'
import { forgetFiles } from '@/platform/files'
import { defineStored } from '@/platform/storage'
import { authService } from '@/services/authService'
import { loadCredentials, replaceCredentials, storeUser, watchCredentials } from '@/services/credentials'
import { userService } from '@/services/userService'
import { openOfflineCache } from './offlineCache'

type AccountHook = (user: User) => unknown

const installed = defineStored({ name: 'installed', schema: z.boolean(), empty: false })
const signInHooks: AccountHook[] = []
const signOutHooks: AccountHook[] = []

/** Who is signed in. The user is set only once their cache is ready. */
export const useSession = create<{ user: User | null }>(() => ({ user: null }))

/** Runs when an account opens: at sign-in and at each launch. It may have no username yet. */
export const onSignIn = (hook: AccountHook) => void signInHooks.push(hook)

/** Runs when an account closes, for any reason, and is awaited before another opens. Its tokens are gone by then. */
export const onSignOut = (hook: AccountHook) => void signOutHooks.push(hook)

const runHooks = (hooks: AccountHook[], user: User) =>
  Promise.all(hooks.map(async (hook) => hook(user)).map((outcome) => outcome.catch((error: unknown) => console.error(error))))

let eraseCache = async () => {}

const show = async (next: User | null) => {
  const { user: previous } = useSession.getState()
  if (previous?.id === next?.id) {
    return useSession.setState({ user: next })
  }
  if (previous) {
    useSession.setState({ user: null })
    await runHooks([...signOutHooks, eraseCache, forgetFiles], previous)
  }
  if (next) {
    eraseCache = await openOfflineCache(next.id)
    useSession.setState({ user: next })
    void runHooks(signInHooks, next)
  }
}

let shown = Promise.resolve()
watchCredentials((user) => {
  shown = shown.then(() => show(user))
})

/** Opens the account that was signed in last, with no network. A background task calls it too. */
export const restoreSession = async () => {
  // iOS keeps the keychain when an app is deleted, but a new install must start signed out.
  if (await installed.read()) {
    await loadCredentials()
  } else {
    await replaceCredentials(null)
    await installed.write(true)
  }
  await shown
}

const switchTo = async (session: Session | null) => {
  const previous = await replaceCredentials(session)
  if (previous) {
    await authService.leave(previous.refreshToken)
    void authService.endLeftSessions()
  }
  await shown
}

/** Takes the answer of any sign-in route. Whoever was signed in is signed out first. */
export const signIn = (session: Session) => switchTo(session)

/** Signs out at once, offline too. */
export const signOut = () => switchTo(null)

/** Shows and keeps the account that a write gave back. */
export const setUser = async (user: User) => {
  await storeUser(user)
  await shown
}

/** Reads the account again, for a new plan or badge. Offline, the stored copy stands. */
export const refreshUser = () => userService.me().then(setUser, () => {})
