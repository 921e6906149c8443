import { invalidField, Refusal, requiredDocSchema, type RentalOffer, type RentalRequest } from '@slr/contract'
import {
  dayIn,
  documentsAskedOf,
  missingDocuments,
  offeredRental,
  requestedRental,
  storedFacts,
  takesRequests,
  type StoredRental,
} from '@slr/rules'
import type { ListingRecord } from '@/models/Listing'
import { Rental, type RentalRecord } from '@/models/Rental'
import { readById, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { recordEvent } from '@/services/deal/recordEvent'
import { admitNewDeal } from '@/services/deal/requireDealRoom'
import { insertDeal } from '@/services/deal/saveDeal'
import { attachDocuments } from '@/services/document/attachDocuments'
import { createInvite } from '@/services/invite/createInvite'
import { viewListing, viewOwnListing, type ListingView } from '@/services/listing/viewListing'
import { carryQuestion } from '@/services/question/questions'
import { lockDates, requireFreeDates } from '@/services/reservation/reservations'
import { assertNotBlocked } from '@/services/safety/blocks'
import { findCounterparty } from '@/services/user/directory'
import { newId } from '@/utils/tokens'
import { liveRentalsOf } from './listingRentals'
import { catchUp, dealFieldsOf, saveWithEvent } from './saveRental'

/** Attaches a renter's documents, and refuses unless they cover what the listing requires. */
export const attachRequired = async (tx: Tx, listing: ListingRecord, renter: UserRecord, refId: string, ids: string[]) => {
  const kinds = requiredDocSchema.options
  const documents = await attachDocuments(tx, { ownerId: renter._id, ids, kinds, refId, field: 'docIds', purpose: 'requirement' })
  const asked = documentsAskedOf(listing, { identityVerified: Boolean(renter.identityVerifiedAt) })
  const missing = missingDocuments(asked, documents.map(({ kind }) => kind))
  if (missing.length > 0) {
    throw new Refusal('documents_missing', 'documents_missing', { field: 'docIds', values: { missing: missing.join(',') } })
  }
  return { documents }
}

const requireOpen = ({ standing }: ListingView) => {
  if (!takesRequests(standing)) {
    throw new Refusal('wrong_state', 'rental_listing_paused')
  }
}

/** Refuses terms that are not those the renter was shown. */
const requireSeen = (request: RentalRequest, { totalMinor, depositMinor }: StoredRental, { updatedAt }: ListingRecord) => {
  if ((request.totalMinor ?? totalMinor) !== totalMinor) {
    throw new Refusal('stale_terms', 'rental_price_changed')
  }
  if ((request.depositMinor ?? depositMinor) !== depositMinor) {
    throw new Refusal('stale_terms', 'rental_deposit_changed')
  }
  if (request.listingUpdatedAt && Date.parse(request.listingUpdatedAt) !== updatedAt.getTime()) {
    throw new Refusal('stale_terms', 'rental_terms_changed')
  }
}

const refuseRepeat = async (tx: Tx, renterId: string, listingId: string, { startDate, endDate }: StoredRental) => {
  const first = (await liveRentalsOf(renterId, listingId, tx)).find((other) => other.startDate === startDate && other.endDate === endDate)
  if (first) {
    throw new Refusal('wrong_state', 'rental_already_requested', { values: { rentalId: first._id } })
  }
}

type Opening = Pick<RentalRecord, '_id' | 'message' | 'documents' | 'invite'>

/** It holds no dates until it is answered. */
const open = async (tx: Tx, creator: UserRecord, listing: ListingRecord, stored: StoredRental, opening: Opening) => {
  // An approval of the same days at the same moment must see it, to decline it.
  lockDates(tx, listing._id)
  const parties = [stored.renterId ?? [], stored.ownerId].flat()
  await admitNewDeal(tx, creator, parties)
  const facts = storedFacts(stored, tx.now)
  const rental = insertDeal<RentalRecord>(tx, {
    kind: 'rental',
    creatorId: creator._id,
    parties,
    listingId: listing._id,
    photoKey: listing.photoKeys[0] ?? '',
    ...opening,
    ...stored,
    ...dealFieldsOf(facts),
  })
  await carryQuestion(tx, rental)
  const { offered, totalMinor: amountMinor, currency } = rental
  await recordEvent(tx, rental, offered ? 'rental_offered' : 'rental_requested', creator._id, { amountMinor, currency })
  return { ...facts, rental }
}

export const requestRental = async (tx: Tx, renter: UserRecord, request: RentalRequest) => {
  const { listingId, linkToken, message, docIds } = request
  const view = await viewListing(renter._id, listingId, { linkToken }, tx)
  const { listing, owner: { timeZone } } = view
  if (listing.ownerId === renter._id) {
    throw new Refusal('forbidden', 'rental_own_listing')
  }
  await assertNotBlocked(renter._id, listing.ownerId)
  requireOpen(view)
  const stored = { ...requestedRental(listing, request, timeZone, dayIn(tx.now, timeZone)), renterId: renter._id }
  await requireFreeDates(tx, listingId, stored)
  requireSeen(request, stored, listing)
  await refuseRepeat(tx, renter._id, listingId, stored)
  const _id = newId()
  return open(tx, renter, listing, stored, { _id, message, ...await attachRequired(tx, listing, renter, _id, docIds) })
}

/** Offers dates on one's own listing to a person, or makes the link that someone can take them up by. */
export const offerRental = async (tx: Tx, owner: UserRecord, offer: RentalOffer) => {
  const { listingId, counterpartyUsername, shareLink = false, message } = offer
  if (shareLink === Boolean(counterpartyUsername)) {
    throw invalidField('counterpartyUsername', 'rental_needs_renter')
  }
  const view = await viewOwnListing(owner._id, listingId, tx)
  requireOpen(view)
  const stored = offeredRental(view.listing, offer, owner.timeZone, dayIn(tx.now, owner.timeZone))
  await requireFreeDates(tx, listingId, stored)

  const opening = { _id: newId(), message, documents: [] }
  if (!counterpartyUsername) {
    const { _id: id, token, expiresAt } = createInvite(tx, 'rental', listingId, owner._id, opening._id)
    return open(tx, owner, view.listing, stored, { ...opening, invite: { id, token, expiresAt } })
  }
  const { _id: renterId } = await findCounterparty('counterpartyUsername', counterpartyUsername, owner._id)
  await assertNotBlocked(owner._id, renterId)
  await refuseRepeat(tx, renterId, listingId, stored)
  return open(tx, owner, view.listing, { ...stored, renterId }, opening)
}

/** Makes the person who claimed an offer's link its renter, and tells the owner. They have yet to accept. */
export const joinRental = async (tx: Tx, id: string, renterId: string) => {
  const stored = await readById(Rental, id, tx)
  const before = stored && await catchUp(tx, stored)
  if (before?.state !== 'requested' || before.rental.renterId) {
    throw new Refusal('not_found', 'invite_gone')
  }
  const rental = { ...before.rental, renterId, parties: [renterId, before.rental.ownerId], invite: undefined }
  await carryQuestion(tx, rental)
  await saveWithEvent(tx, before.rental, { ...before, rental }, { type: 'invite_claimed' }, renterId)
}
