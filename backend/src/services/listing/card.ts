import type { ListingCard } from '@slr/contract'
import type { ListingRecord } from '@/models/Listing'

export type CardFacts = Omit<ListingCard, 'owner'>

/** What a card shows of a listing. Browse stores it, so a new field needs a migration. */
export const cardOf = (listing: ListingRecord): CardFacts => ({
  id: listing._id,
  ownerId: listing.ownerId,
  type: listing.type,
  title: listing.title,
  photoKeys: listing.photoKeys,
  priceMinor: listing.priceMinor,
  currency: listing.currency,
  period: listing.period,
  depositMinor: listing.depositMinor,
  locationText: listing.locationText,
  features: listing.features,
  visibility: listing.visibility,
  status: listing.status,
  ownerVerified: listing.ownerVerified,
  ownerVerifiedAt: listing.ownerVerifiedAt?.toISOString(),
})
