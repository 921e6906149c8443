import { useEffect } from 'react'
import { listingDetailTexts } from '@/lang/listingDetail'
import { listingService } from '@/services/listingService'
import { listingKeys } from '@/stores/listings'
import { queryClient } from '@/stores/queries'
import { toast } from '@/stores/toasts'
import { useAction } from '../useAction'
import { READ_AHEAD_MS, usePages } from '../useRead'
import { useTexts } from '../useTexts'

const refreshSaved = () => queryClient.invalidateQueries({ queryKey: listingKeys.saved })

export const useSavedListings = () => usePages({ key: listingKeys.saved, read: listingService.saved, staleTime: READ_AHEAD_MS })

export const useUnsave = () => useAction(listingService.unsave, { onDone: refreshSaved })

/** Whether a listing is saved, and the tap that changes that. One opened by its link is saved at once, so that it can be found again. */
export const useSaving = (id: string, linkToken?: string) => {
  const t = useTexts(listingDetailTexts)
  const saved = useSavedListings().items?.some((item) => item.id === id) ?? false
  useEffect(() => {
    if (linkToken) {
      // Where it fails, the heart stays empty and says why when tapped.
      listingService.save(id, linkToken).then(refreshSaved, () => {})
    }
  }, [id, linkToken])

  const toggle = useAction(async () => {
    await (saved ? listingService.unsave(id) : listingService.save(id, linkToken))
    await refreshSaved()
    toast.success(t(saved ? 'unsaved' : 'saved'))
  })
  return { saved, toggle: toggle.run }
}
