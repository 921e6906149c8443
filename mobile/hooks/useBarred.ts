import { useOnline } from '@/stores/network'
import { useSession } from '@/stores/session'

/**
 * Marks a control that needs the server. It is disabled offline, and for a suspended account,
 * unless the server still allows it then: reading, the person's own news, and leaving.
 */
export type NeedsServer = boolean | 'evenSuspended'

export const useSuspended = () => useSession(({ user }) => Boolean(user?.suspendedAt))

/** Whether a control's request could not succeed now. */
export const useBarred = (needsServer: NeedsServer = false) => {
  const online = useOnline()
  const suspended = useSuspended()
  return needsServer !== false && (!online || (suspended && needsServer !== 'evenSuspended'))
}
