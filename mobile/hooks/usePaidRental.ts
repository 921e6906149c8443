import { notifyManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { paidRentalOf } from '@/stores/protectedDetails'
import { queryClient } from '@/stores/queries'

const watchCache = (changed: () => void) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(changed))

/** The paid rental of a listing. Offline, it stands in for the listing's own protected details, which the device does not keep. */
export const usePaidRental = (listingId?: string) => useSyncExternalStore(watchCache, () => paidRentalOf(listingId))
