import { createNavigationContainerRef } from '@react-navigation/native'
import type { DealKind } from '@slr/contract'
import type { RootParams } from './types'

/** For moving between screens from outside React. It is ready only while someone is signed in. */
export const navigationRef = createNavigationContainerRef<RootParams>()

export const openDeal = (kind: DealKind, id: string) => navigationRef.navigate(kind === 'loan' ? 'Loan' : 'Rental', { id })

/** Opens the upgrade over the current screen, which keeps its form. */
export const openUpgrade = ({ kind, limit }: { kind?: string | number, limit?: string | number } = {}) =>
  navigationRef.navigate('Upgrade', {
    kind: typeof kind === 'string' ? kind : undefined,
    limit: typeof limit === 'number' ? limit : undefined,
  })
