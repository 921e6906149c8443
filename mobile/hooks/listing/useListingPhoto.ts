import type { PhotoSize } from '@slr/contract'
import { keepFile } from '@/platform/files'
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
