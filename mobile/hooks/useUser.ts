import { useState } from 'react'
import { useSession } from '@/stores/session'

/**
 * The signed-in account, for screens behind sign-in.
 * A dialog may outlive a sign-out by a frame, and then keeps the account it opened with.
 */
export const useUser = () => {
  const current = useSession((state) => state.user)
  const [first] = useState(current)
  const user = current ?? first
  if (!user) {
    throw new Error('useUser was called outside the signed-in screens')
  }
  return user
}
