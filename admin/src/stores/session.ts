import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import type { Session } from '@slr/contract'

/** The reviewer's session. It ends with the tab, so a shared computer keeps no way in. */
export const useSession = create<{ session: Session | null }>()(
  persist((): { session: Session | null } => ({ session: null }), {
    name: 'staff-session',
    storage: createJSONStorage(() => sessionStorage),
  }),
)
