import { z } from 'zod'
import { create } from 'zustand'
import { CODE_LIFETIME_MINUTES } from '@slr/contract'
import { defineStored } from '@/platform/storage'

// On the device, because a phone may end the app while its person is in the mail app.
const mailed = defineStored({ name: 'mailedCode', schema: z.object({ email: z.string(), at: z.number() }).optional(), empty: undefined })

/** The address that was typed at sign-in, and whether its code is awaited. */
export const useMailedCode = create(() => ({ email: '', awaited: false }))

export const awaitCode = (email: string) => {
  useMailedCode.setState({ email, awaited: true })
  return mailed.write({ email, at: Date.now() }).catch(() => {})
}

/** Goes back to the address, which stays in its field unless another is given. */
export const stopAwaitingCode = (email = useMailedCode.getState().email) => {
  useMailedCode.setState({ email, awaited: false })
  return mailed.remove()
}

export const loadMailedCode = async () => {
  const stored = await mailed.read()
  await (stored && Date.now() - stored.at < CODE_LIFETIME_MINUTES * 60_000
    ? useMailedCode.setState({ email: stored.email, awaited: true })
    : mailed.remove())
}
