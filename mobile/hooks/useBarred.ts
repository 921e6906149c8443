import type { Endpoint } from '@slr/contract'
import { allowedWhileSuspended } from '@slr/rules'
import { useOnline } from '@/stores/network'
import { useSession } from '@/stores/session'

/**
 * Marks a control that needs the server, which disables it offline. `true` disables it for a suspended account too. One that
 * such an account may be able to use names the endpoint that it calls, and the rules decide. Or it says that it only reads,
 * or that it is drawn from a deal's `actions`, which the same rules have already sifted.
 */
export type NeedsServer = boolean | 'toRead' | 'asOffered' | Endpoint

export const useSuspended = () => useSession(({ user }) => Boolean(user?.suspendedAt))

/** Whether a control's request could not succeed now. */
export const useBarred = (needsServer: NeedsServer = false) => {
  const online = useOnline()
  const suspended = useSuspended()
  const isOpenToAll = typeof needsServer === 'object' ? allowedWhileSuspended(needsServer) : needsServer !== true
  return needsServer !== false && (!online || (suspended && !isOpenToAll))
}
