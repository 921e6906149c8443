import { Refusal } from '@slr/contract'
import { isListed, mayOpenListing, type ListingStanding, type ListingVisitor } from '@slr/rules'
import { Invite } from '@/models/Invite'
import { Listing, type ListingRecord } from '@/models/Listing'
import { savedId, SavedListing } from '@/models/SavedListing'
import { lookupBy, readById, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { rentalAccess } from '@/services/rental/listingRentals'
import { blockedIdsFor } from '@/services/safety/blocks'
import { recallUser } from '@/services/user/directory'
import { clock } from '@/utils/clock'
import { digest } from '@/utils/tokens'
import { standingOf } from './standing'
import { recentListings } from './storeListing'

/** A listing that one visitor may open, with all that decides how much of it they see. */
export interface ListingView {
  listing: ListingRecord
  owner: UserRecord
  standing: ListingStanding
  visitor: ListingVisitor
  activity?: { openRequests: number, repriceable?: number }
}

/** What a visitor brings that can open a private listing. */
export interface Tokens {
  linkToken?: string
  inviteToken?: string
}

const isInvited = async ({ _id: refId, linkToken }: ListingRecord, viewerId: string | undefined, tokens: Tokens) => {
  if (tokens.linkToken === linkToken) {
    return true
  }
  if (
    tokens.inviteToken
    && (await Invite.exists({ token: tokens.inviteToken, refId, claimedBy: { $exists: false }, expiresAt: { $gt: clock.now() } }))
  ) {
    return true
  }
  if (viewerId === undefined) {
    return false
  }
  return (await readById(SavedListing, savedId(viewerId, refId)))?.linkHash === digest(linkToken)
    || await Invite.exists({ claimedBy: viewerId, refId }) !== null
}

const noRental = { live: false, paid: false }

/** Decides whether a visitor may open a listing. To anyone who may not, it does not exist. */
const admit = async (listing: ListingRecord | undefined, viewerId: string | undefined, tokens: Tokens): Promise<ListingView> => {
  const owner = listing && await recallUser(listing.ownerId)
  if (!listing || !owner) {
    throw new Refusal('not_found')
  }
  const standing = standingOf(listing, owner)
  const isGuest = viewerId !== undefined && viewerId !== owner._id
  const blocked = isGuest && (await blockedIdsFor(viewerId)).includes(owner._id)
  const rentalMatters = blocked || !isListed(standing) || (listing.protectOnlyAfterPayment && listing.protectedDetails !== '')
  const [{ live, paid }, invited] = await Promise.all([
    isGuest && rentalMatters ? rentalAccess(viewerId, listing._id) : noRental,
    listing.visibility === 'private' && viewerId !== owner._id && isInvited(listing, viewerId, tokens),
  ])
  const visitor = { id: viewerId, invited, blocked, renting: live, paid }
  if (!mayOpenListing(standing, visitor)) {
    throw new Refusal('not_found')
  }
  return { listing, owner, standing, visitor }
}

export const viewListing = async (viewerId: string | undefined, id: string, tokens: Tokens = {}, tx?: Tx) =>
  admit(await (tx ? readById(Listing, id, tx) : recentListings.get(id)), viewerId, tokens)

const listingsLinked = lookupBy(Listing, 'linkToken')

/** The link that others pass on holds the id in place of the token, and so opens only what the id does. */
export const viewByLink = async (viewerId: string | undefined, linkToken: string) =>
  admit(linkToken.includes('-') ? await readById(Listing, linkToken) : (await listingsLinked(linkToken))[0], viewerId, { linkToken })

/** For what only the owner may do. Someone else who can open the listing is told no, and to the rest it does not exist. */
export const viewOwnListing = async (userId: string, id: string, tx?: Tx) => {
  const view = await viewListing(userId, id, {}, tx)
  if (view.listing.ownerId !== userId) {
    throw new Refusal('forbidden')
  }
  return view
}

export const findOwnListing = async (userId: string, id: string, tx?: Tx) => (await viewOwnListing(userId, id, tx)).listing
