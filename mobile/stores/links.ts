import { z } from 'zod'
import { create } from 'zustand'
import { screenPathSchema } from '@slr/contract'
import { defineStored } from '@/platform/storage'

const KEPT_FOR_MS = 24 * 60 * 60_000

// On the device, because the mailed link may open in another tab or after the app was closed.
const storedLink = defineStored({ name: 'waitingLink', schema: z.object({ path: z.string(), at: z.number() }).nullable(), empty: null })

interface LinkState {
  /** The screen to open as soon as someone is signed in and has a username. */
  path: string | null
  /** The token of a mailed link, unspent until the person continues. */
  signInToken: string | null
}

export const useLinks = create<LinkState>(() => ({ path: null, signInToken: null }))

/** Any link to the app as its path under /app/: a web address, the app's own scheme, or a bare path. */
export const appPathOf = (link: string) => {
  const path = link.trim().replace(/^(https?:\/\/[^/?#]*|[a-z]+:\/\/)/i, '').replace(/#.*/, '').replace(/^\/*(app(\/|$|(?=\?)))?/, '')
  return `/app/${path}`
}

export const signInTokenOf = (link: string) => /\/sign-in\/?\?(?:\S*&)?token=([\w-]+)/.exec(link)?.[1]

/** Opens a link now, or after sign-in and username setup. */
export const openLink = (link: string) => {
  const path = appPathOf(link)
  const signInToken = signInTokenOf(path)
  if (signInToken) {
    const next = screenPathSchema.safeParse(/[?&]next=([^&]*)/.exec(path)?.[1]?.replace(/%2f/gi, '/')).data
    useLinks.setState({ signInToken, ...(next && { path: appPathOf(next) }) })
  } else if (!/^\/app\/(sign-in)?(\?|$)/.test(path)) {
    useLinks.setState({ path })
  }
}

/** The waiting link as a sign-in mail can carry it, since that mail may open in another browser. */
export const waitingScreen = () => screenPathSchema.safeParse(useLinks.getState().path?.replace(/^\/app\/|\/?(\?.*)?$/g, '')).data

export const dropSignInToken = () => useLinks.setState({ signInToken: null })

/** Keeps the waiting link through a restart. */
export const keepWaitingLink = async (path: string) => storedLink.write({ path, at: Date.now() })

export const loadWaitingLink = async () => {
  const stored = await storedLink.read()
  if (stored && Date.now() - stored.at < KEPT_FOR_MS) {
    useLinks.setState({ path: stored.path })
  }
}

export const dropWaitingLink = () => {
  useLinks.setState({ path: null })
  return storedLink.remove()
}
