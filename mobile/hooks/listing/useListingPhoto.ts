import { useEffect, useEffectEvent } from 'react'
import type { PhotoSize } from '@slr/contract'
import { keepFile } from '@/platform/files'
import { failedWith } from '@/services/apiError'
import { listingService } from '@/services/listingService'
import { useDocumentFile } from '../useDocumentFile'
import { useRead } from '../useRead'

export interface PhotoReference {
  /** Absent for an upload that is not yet part of a listing. */
  listingId?: string
  photoKey: string
  size: PhotoSize
  /** The listing is in browse, so the photo has a plain address that the device can cache. */
  listed?: boolean
  linkToken?: string
}

/** An address from which an image can show the photo. One that is not public is first fetched as this person. */
export const useListingPhoto = ({ listingId, photoKey: key, size, listed, linkToken }: PhotoReference) => {
  const photo = { id: listingId ?? '', key, size }
  const upload = useDocumentFile(key, !listingId)
  const guarded = useRead({
    key: ['listingPhoto', key, size],
    read: async () => keepFile({ name: `${key}-${size}.webp`, ...await listingService.photo(photo, linkToken) }),
    enabled: Boolean(listingId) && !listed,
    temporary: true,
    staleTime: Infinity,
  })
  return listingId && listed ? listingService.photoUrl(photo) : (guarded.data ?? upload.data)?.uri
}

/** The address of a photo that waits in a draft. The server erases one that has waited too long. */
export const useDraftPhoto = (key: string, onExpired: (key: string) => void) => {
  const { data, error } = useDocumentFile(key)
  const expired = failedWith(error, 'not_found')
  const report = useEffectEvent(onExpired)
  useEffect(() => {
    if (expired) {
      report(key)
    }
  }, [expired, key])
  return data?.uri
}
