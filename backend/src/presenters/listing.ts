import type { FoundListing, Listing, ListingCalendar, ListingCard, Page, Profile, PublicProfile } from '@slr/contract'
import { isListed, maySeeProtectedDetails, takesRequests } from '@slr/rules'
import type { ListingRecord } from '@/models/Listing'
import type { UserRecord } from '@/models/User'
import type { Browsed } from '@/services/listing/browseListings'
import type { Calendar } from '@/services/listing/calendar'
import { cardOf } from '@/services/listing/card'
import type { ListingView } from '@/services/listing/viewListing'
import { Json } from '@/utils/json'
import { linkUrl } from './link'
import { presentProfile } from './user'

export const presentCard = ({ listing, owner }: Pick<ListingView, 'listing' | 'owner'>): ListingCard => ({
  ...cardOf(listing),
  owner: presentProfile(owner),
})

// A changed account is read as a new record, so this cannot go stale.
const profiles = new WeakMap<UserRecord, Json<Profile>>()

const profileJson = (user: UserRecord) => {
  const json = profiles.get(user) ?? Json.of(presentProfile(user))
  profiles.set(user, json)
  return json
}

export const presentBrowsed = ({ items, nextCursor }: Browsed): Json<Page<FoundListing>> =>
  Json.of({ nextCursor }).with('items', Json.list(items.map(({ card, owner, stayTotalMinor }) =>
    (stayTotalMinor === undefined ? card : card.with('stayTotalMinor', Json.of(stayTotalMinor))).with('owner', profileJson(owner)))))

const withheldOf = ({ listing, standing }: ListingView): Listing['withheld'] => {
  if (listing.takenDownAt) {
    return { cause: 'taken_down', reason: listing.takenDownFor }
  }
  if (standing.ownerSuspended) {
    return { cause: 'suspended' }
  }
  return standing.held ? { cause: 'held' } : undefined
}

/** The one place where protected details and a private link can leave the server. */
export const presentListing = (view: ListingView): Listing => {
  const { listing, standing, visitor, activity } = view
  const isOwner = visitor.id === listing.ownerId
  return {
    ...presentCard(view),
    description: listing.description,
    billing: listing.billing,
    rentDay: listing.rentDay,
    lateFeeMinor: listing.lateFeeMinor,
    graceDays: listing.graceDays,
    minDays: listing.minDays,
    longStay: listing.longStay,
    pickUpTime: listing.pickUpTime,
    returnTime: listing.returnTime,
    houseRules: listing.houseRules,
    acceptsVerifiedIdentity: listing.acceptsVerifiedIdentity,
    requiredDocs: listing.requiredDocs,
    protectOnlyAfterPayment: listing.protectOnlyAfterPayment,
    hasProtectedDetails: listing.protectedDetails !== '',
    protectedDetails: maySeeProtectedDetails(standing, visitor) ? listing.protectedDetails : undefined,
    takesRequests: takesRequests(standing),
    url: isOwner || isListed(standing) ? linkUrl({ kind: 'listing', token: isOwner ? listing.linkToken : listing._id }) : undefined,
    createdAt: listing.createdAt.toISOString(),
    updatedAt: listing.updatedAt.toISOString(),
    ...(isOwner && { linkToken: listing.linkToken, takenDown: Boolean(listing.takenDownAt), withheld: withheldOf(view), ...activity }),
  }
}

/** Says which dates are taken, and never by whom. */
export const presentCalendar = ({ taken, today, isOwner }: Calendar): ListingCalendar => ({
  today,
  taken: taken.map(({ startDate, endDate, blockId }) => ({ startDate, endDate, blockId: isOwner ? blockId : undefined })),
})

export const presentPublicProfile = ({ person, listings }: { person: UserRecord, listings: ListingRecord[] }): PublicProfile => ({
  ...presentProfile(person),
  memberSince: person.createdAt.toISOString().slice(0, 10),
  listings: listings.map((listing) => presentCard({ listing, owner: person })),
})
