import { invalidField, MAX_LISTING_FEATURES, Refusal, type ListingChanges, type ListingFields, type NewListing } from '@slr/contract'
import { billingWithin, changesPrice, changesReviewedFacts, checkListingPrice, hasRoom, planLimits, tidyFeatures } from '@slr/rules'
import { Listing, type ListingRecord } from '@/models/Listing'
import { readIn, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { recheckOwnership, startOwnershipReview } from '@/services/badge/ownership'
import { attachDocuments, detachDocuments } from '@/services/document/attachDocuments'
import { newLinkToken } from '@/services/invite/linkToken'
import { replaceCovers, repriceRentals } from '@/services/rental/listingRentals'
import { screenListing } from '@/services/safety/screenListing'
import { readUser } from '@/services/user/directory'
import { newId } from '@/utils/tokens'
import { notDeleted } from './standing'
import { lockListingsOf, storeListing } from './storeListing'
import { findOwnListing } from './viewListing'

/** Paused listings are outside the plan's limit, but not without end. */
const MAX_KEPT_LISTINGS = 200

const checked = <Fields extends ListingFields>(fields: Fields, asked: Partial<ListingFields>): Fields => {
  checkListingPrice(fields)
  const billing = billingWithin(fields)
  if (asked.billing && asked.billing !== billing.billing) {
    throw invalidField('billing', 'listing_billing_daily')
  }
  if (asked.rentDay && !billing.rentDay) {
    throw invalidField('rentDay', 'listing_rent_day_monthly')
  }
  const features = tidyFeatures(fields.features)
  if (features.length > MAX_LISTING_FEATURES) {
    throw invalidField('features', 'too_many', { max: MAX_LISTING_FEATURES })
  }
  return { ...fields, ...billing, features }
}

const countOwn = (tx: Tx, ownerId: string, filter: Partial<Pick<ListingRecord, 'status'>> = {}) =>
  readIn(tx, Listing.countDocuments({ ownerId, ...notDeleted, ...filter }))

const requireListingRoom = async (tx: Tx, { _id, plan }: UserRecord) => {
  if (!hasRoom(plan, 'listings', await countOwn(tx, _id, { status: 'active' }))) {
    const limit = planLimits[plan].listings
    throw new Refusal('plan_limit', 'listing_limit', { values: { kind: 'listings', limit, count: limit } })
  }
}

const attachPhotos = (tx: Tx, { _id, ownerId, photoKeys }: ListingRecord) =>
  attachDocuments(tx, { ownerId, ids: photoKeys, kinds: ['other'], refId: _id, field: 'photoKeys', purpose: 'photo' })

const sendForReview = async (tx: Tx, listing: ListingRecord, docIds: string[] = []) => {
  if (docIds.length > 0) {
    await startOwnershipReview(tx, listing, docIds, 'ownershipDocIds')
  }
}

export const createListing = async (tx: Tx, ownerId: string, { ownershipDocIds, ...fields }: NewListing) => {
  const listing: ListingRecord = {
    ...checked(fields, fields),
    _id: newId(),
    ownerId,
    linkToken: newLinkToken(),
    ownerVerified: false,
    createdAt: tx.now,
    updatedAt: tx.now,
  }
  const owner = await readUser(ownerId, tx)
  if (listing.status === 'active') {
    await requireListingRoom(tx, owner)
  }
  if (await countOwn(tx, ownerId) >= MAX_KEPT_LISTINGS) {
    throw new Refusal('forbidden', 'listing_stock_limit', { values: { max: MAX_KEPT_LISTINGS } })
  }
  lockListingsOf(tx, ownerId)
  await attachPhotos(tx, listing)
  listing.heldAt = screenListing(tx, listing, owner)
  storeListing(tx, listing, owner)
  await sendForReview(tx, listing, ownershipDocIds)
  return listing
}

/** It serves as the listing's version, so it rises with each edit whatever the clock says. */
const nextUpdatedAt = (tx: Tx, { updatedAt }: ListingRecord) => new Date(Math.max(tx.now.getTime(), updatedAt.getTime() + 1))

export const editListing = async (tx: Tx, ownerId: string, id: string, edit: ListingChanges) => {
  const { ownershipDocIds, repriceRentals: reprice, updatedAt: seenAt, ...changes } = edit
  const before = await findOwnListing(ownerId, id, tx)
  if (seenAt && Date.parse(seenAt) !== before.updatedAt.getTime()) {
    throw new Refusal('stale_terms', 'listing_changed')
  }
  const owner = await readUser(ownerId, tx)
  const listing: ListingRecord = checked({ ...before, ...changes, updatedAt: nextUpdatedAt(tx, before) }, changes)

  if (listing.status === 'active' && before.status === 'paused') {
    if (before.takenDownAt) {
      throw new Refusal('forbidden', 'listing_taken_down')
    }
    await requireListingRoom(tx, owner)
  }
  lockListingsOf(tx, ownerId)

  // Anyone may have copied the link while the listing was public.
  if (before.visibility === 'public' && listing.visibility === 'private') {
    listing.linkToken = newLinkToken()
  }
  if (changesReviewedFacts(before, listing)) {
    await attachPhotos(tx, listing)
    await replaceCovers(tx, before, listing)
    await detachDocuments(tx, id, before.photoKeys.filter((key) => !listing.photoKeys.includes(key)))
    if (listing.ownerVerified && !await recheckOwnership(tx, listing)) {
      listing.ownerVerified = false
      listing.ownerVerifiedAt = undefined
    }
  }
  listing.heldAt = screenListing(tx, listing, owner, before)
  storeListing(tx, listing, owner)
  if (reprice && changesPrice(before, listing)) {
    await repriceRentals(tx, listing)
  }
  await sendForReview(tx, listing, ownershipDocIds)
  return listing
}

export const replaceListingLink = async (tx: Tx, ownerId: string, id: string) => {
  const before = await findOwnListing(ownerId, id, tx)
  const listing = { ...before, linkToken: newLinkToken(), updatedAt: nextUpdatedAt(tx, before) }
  return storeListing(tx, listing, await readUser(ownerId, tx))
}
