import { Refusal, type Page, type PageQuery } from '@slr/contract'
import { isListed } from '@slr/rules'
import { Listing, type ListingRecord } from '@/models/Listing'
import type { UserRecord } from '@/models/User'
import { countActivity, countOpenRequests } from '@/services/rental/listingRentals'
import { blockedIdsFor } from '@/services/safety/blocks'
import { findByUsername } from '@/services/user/directory'
import { beforeId, toPage } from '@/utils/paging'
import { notDeleted, standingOf } from './standing'
import type { ListingView } from './viewListing'

const readNewest = (filter: object, limit?: number) => Listing.find(filter, null, { sort: { _id: -1 }, limit }).lean<ListingRecord[]>()

const asOwner = (listing: ListingRecord, owner: UserRecord): ListingView => ({
  listing,
  owner,
  standing: standingOf(listing, owner),
  visitor: { id: owner._id, invited: false, blocked: false, renting: false, paid: false },
})

/** A listing as its owner sees it, with the counts of its rentals. */
export const viewAsOwner = async (listing: ListingRecord, owner: UserRecord): Promise<ListingView> =>
  ({ ...asOwner(listing, owner), activity: await countActivity(listing._id) })

export const listOwnListings = async (owner: UserRecord, { cursor, limit }: PageQuery): Promise<Page<ListingView>> => {
  const rows = await readNewest({ ownerId: owner._id, ...notDeleted, ...beforeId(cursor) }, limit + 1)
  const { items, nextCursor } = toPage(rows, limit, ({ _id }) => _id)
  const withRequests = async (listing: ListingRecord) => ({
    ...asOwner(listing, owner),
    activity: { openRequests: await countOpenRequests(listing._id) },
  })
  return { items: await Promise.all(items.map(withRequests)), nextCursor }
}

/** A person and what browse shows of theirs. A block hides the listings, and leaves the profile from which it can be lifted. */
export const findPublicProfile = async (viewerId: string | undefined, username: string) => {
  const person = await findByUsername(username.replace(/^@/, ''))
  if (!person) {
    throw new Refusal('not_found')
  }
  const blocked = viewerId !== undefined && (await blockedIdsFor(viewerId)).includes(person._id)
  const listings = blocked ? [] : await readNewest({ ownerId: person._id, status: 'active' })
  return { person, listings: listings.filter((listing) => isListed(standingOf(listing, person))) }
}
