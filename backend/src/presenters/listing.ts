import type { Listing, ListingCalendar, ListingCard, PublicProfile } from '@slr/contract'
import { isListed, maySeeProtectedDetails, takesRequests } from '@slr/rules'
import type { UserRecord } from '@/models/User'
import type { CardFacts } from '@/services/listing/browseListings'
import type { Calendar } from '@/services/listing/calendar'
import type { ListingView } from '@/services/listing/viewListing'
import { linkUrl } from './link'
import { presentProfile } from './user'

export const presentCard = ({ listing, owner }: { listing: CardFacts, owner: UserRecord }): ListingCard => ({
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
  owner: presentProfile(owner),
})

/** The one place where protected details and a private link can leave the server. */
export const presentListing = (view: ListingView): Listing => {
  const { listing, standing, visitor, activity } = view
  const isOwner = visitor.id === listing.ownerId
  return {
    ...presentCard(view),
    description: listing.description,
    requiredDocs: listing.requiredDocs,
    protectOnlyAfterPayment: listing.protectOnlyAfterPayment,
    hasProtectedDetails: listing.protectedDetails !== '',
    protectedDetails: maySeeProtectedDetails(standing, visitor) ? listing.protectedDetails : undefined,
    takesRequests: takesRequests(standing),
    url: isOwner || isListed(standing) ? linkUrl({ kind: 'listing', token: isOwner ? listing.linkToken : listing._id }) : undefined,
    createdAt: listing.createdAt.toISOString(),
    updatedAt: listing.updatedAt.toISOString(),
    ...(isOwner && { linkToken: listing.linkToken, takenDown: Boolean(listing.takenDownAt), ...activity }),
  }
}

/** Says which dates are taken, and never by whom. */
export const presentCalendar = ({ taken, today, isOwner }: Calendar): ListingCalendar => ({
  today,
  taken: taken.map(({ id, startDate, endDate, rentalId }) => ({ startDate, endDate, blockId: isOwner && !rentalId ? id : undefined })),
})

export const presentPublicProfile = ({ person, listings }: { person: UserRecord, listings: CardFacts[] }): PublicProfile => ({
  ...presentProfile(person),
  memberSince: person.createdAt.toISOString().slice(0, 10),
  listings: listings.map((listing) => presentCard({ listing, owner: person })),
})
