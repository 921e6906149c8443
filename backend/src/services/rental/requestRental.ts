import { Refusal, requiredDocSchema, type RentalRequest } from '@slr/contract'
import { checkRentalDates, dayIn, documentsAskedOf, missingDocuments, quoteRental, takesRequests } from '@slr/rules'
import type { RentalRecord } from '@/models/Rental'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { recordEvent } from '@/services/deal/recordEvent'
import { requireDealRoom } from '@/services/deal/requireDealRoom'
import { insertDeal } from '@/services/deal/saveDeal'
import { attachDocuments } from '@/services/document'
import { viewListing } from '@/services/listing/viewListing'
import { carryQuestion } from '@/services/question/questions'
import { requireFreeDates } from '@/services/reservation/reservations'
import { assertNotBlocked } from '@/services/safety'
import { newId } from '@/utils/tokens'
import { standingOf } from './saveRental'

const findRequestable = async (tx: Tx, renterId: string, { listingId, linkToken }: RentalRequest) => {
  const { listing, owner, standing } = await viewListing(renterId, listingId, { linkToken }, tx)
  if (listing.ownerId === renterId) {
    throw new Refusal('forbidden', 'rental_own_listing')
  }
  await assertNotBlocked(renterId, listing.ownerId)
  if (!takesRequests(standing)) {
    throw new Refusal('wrong_state', 'rental_listing_paused')
  }
  return { listing, timeZone: owner.timeZone }
}

/** Sends a request on a listing. It holds no dates until the owner approves it. */
export const requestRental = async (tx: Tx, renter: UserRecord, request: RentalRequest) => {
  const { startDate, endDate, message, docIds } = request
  const { listing, timeZone } = await findRequestable(tx, renter._id, request)
  const { ownerId, title, type, locationText, priceMinor, currency, period, depositMinor } = listing
  checkRentalDates(request, dayIn(tx.now, timeZone))
  await requireFreeDates(tx, listing._id, request)

  const { totalMinor } = quoteRental(listing, request)
  if (request.totalMinor !== undefined && request.totalMinor !== totalMinor) {
    throw new Refusal('stale_terms', 'rental_price_changed')
  }

  const _id = newId()
  const kinds = requiredDocSchema.options
  const attachments = await attachDocuments(tx, { ownerId: renter._id, ids: docIds, kinds, refId: _id, field: 'docIds', purpose: 'requirement' })
  const asked = documentsAskedOf(listing, { identityVerified: Boolean(renter.identityVerifiedAt) })
  const missing = missingDocuments(asked, attachments.map(({ kind }) => kind))
  if (missing.length > 0) {
    throw new Refusal('documents_missing', 'documents_missing', { field: 'docIds', values: { missing: missing.join(',') } })
  }
  await requireDealRoom(tx, renter)

  const terms = { title, type, locationText, startDate, endDate, timeZone, priceMinor, currency, period, totalMinor, depositMinor, termsVersion: 1 }
  const progress = { step: 'requested' as const, signedBy: [], paymentDisputed: false, proofIds: [], receiptIds: [] }
  const facts = { ownerId, renterId: renter._id, ...terms, ...progress }
  const rental = insertDeal<RentalRecord>(tx, {
    _id,
    kind: 'rental',
    creatorId: renter._id,
    parties: [renter._id, ownerId],
    listingId: listing._id,
    photoKey: listing.photoKeys[0] ?? '',
    message,
    docIds,
    attachments,
    ...facts,
    ...standingOf(facts, tx.now),
  })
  await carryQuestion(tx, rental)
  await recordEvent(tx, rental, 'rental_requested', renter._id, { amountMinor: totalMinor, currency })
  return rental
}
