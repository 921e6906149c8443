import { useQueryClient } from '@tanstack/react-query'
import { authApi } from '@slr/contract'
import { call } from '@/services/api'
import { useSession } from '@/stores/session'

/** Ends the session on this computer at once, and on the server if it can be reached. */
export const useSignOut = () => {
  const client = useQueryClient()
  return () => {
    const { session } = useSession.getState()
    useSession.setState({ session: null })
    client.clear()
    if (session) {
      call(authApi.signOut, { body: { refreshToken: session.refreshToken } }).catch(() => undefined)
    }
  }
}
