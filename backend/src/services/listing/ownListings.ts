import { Refusal, type Page, type PageQuery } from '@slr/contract'
import { isListed } from '@slr/rules'
import { Listing, type ListingRecord } from '@/models/Listing'
import type { UserRecord } from '@/models/User'
import { countOpenRequests, countRepriceable } from '@/services/rental/listingRentals'
import { blockedIdsFor } from '@/services/safety'
import { findByUsername } from '@/services/user/directory'
import { beforeId, toPage } from '@/utils/paging'
import { notDeleted, standingOf } from './standing'
import type { ListingView } from './viewListing'

const asOwner = (listing: ListingRecord, owner: UserRecord): ListingView =>
  ({ listing, owner, standing: standingOf(listing, owner), visitor: { id: owner._id, invited: false, blocked: false, renting: false, paid: false } })

/** A listing as its owner sees it, with the counts of its rentals. */
export const viewAsOwner = async (listing: ListingRecord, owner: UserRecord): Promise<ListingView> => {
  const [requests, repriceable] = await Promise.all([countOpenRequests([listing._id]), countRepriceable(listing._id)])
  return { ...asOwner(listing, owner), activity: { openRequests: requests.get(listing._id) ?? 0, repriceable } }
}

export const listOwnListings = async (owner: UserRecord, { cursor, limit }: PageQuery): Promise<Page<ListingView>> => {
  const rows = await Listing.find({ ownerId: owner._id, ...notDeleted, ...beforeId(cursor) }).sort({ _id: -1 }).limit(limit + 1).lean()
  const { items, nextCursor } = toPage(rows, limit, ({ _id }) => _id)
  const requests = await countOpenRequests(items.map(({ _id }) => _id))
  return { items: items.map((listing) => ({ ...asOwner(listing, owner), activity: { openRequests: requests.get(listing._id) ?? 0 } })), nextCursor }
}

/** A person and what browse shows of theirs. A block hides the listings, and leaves the profile from which it can be lifted. */
export const findPublicProfile = async (viewerId: string | undefined, username: string) => {
  const person = await findByUsername(username.replace(/^@/, ''))
  if (!person) {
    throw new Refusal('not_found')
  }
  const blocked = viewerId !== undefined && (await blockedIdsFor(viewerId)).includes(person._id)
  const listings = blocked ? [] : await Listing.find({ ownerId: person._id, status: 'active' }).sort({ _id: -1 }).lean()
  return { person, listings: listings.filter((listing) => isListed(standingOf(listing, person))) }
}
