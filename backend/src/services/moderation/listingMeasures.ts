import { Refusal } from '@slr/contract'
import { assertNotOwn } from '@slr/rules'
import { Listing, type ListingRecord } from '@/models/Listing'
import { readById, type Tx } from '@/models/transaction'
import { recordAudit } from '@/services/audit/recordAudit'
import { changeListing } from '@/services/listing/moderateListing'
import { tellPerson } from '@/services/notification/tellPerson'
import { settleReports } from '@/services/safety/reportCopies'
import { releaseDeals, restrainDeals } from '@/services/safety/restrainDeals'
import { holdsOn } from '@/services/safety/screenListing'
import { readUser } from '@/services/user/directory'
import { resumeErasure } from './resumeErasure'
import type { Warrant } from './warrant'

/** It finds a deleted listing too, since that can still have requests and rentals. */
const findListing = async (tx: Tx, id: string, { reviewerId }: Warrant) => {
  const listing = await readById(Listing, id, tx)
  if (!listing) {
    throw new Refusal('not_found')
  }
  assertNotOwn(listing.ownerId, reviewerId)
  return listing
}

const record = (tx: Tx, action: 'listing_taken_down' | 'listing_restored', { _id, ownerId, title }: ListingRecord, warrant: Warrant) =>
  recordAudit(tx, {
    action,
    actorId: warrant.reviewerId,
    personId: ownerId,
    refId: _id,
    subject: { kind: 'listing', title },
    note: warrant.note,
  })

/** Pauses a listing so that its owner cannot resume it, restrains its rentals and settles its reports. */
export const takeDown = async (tx: Tx, id: string, warrant: Warrant) => {
  const listing = await findListing(tx, id, warrant)
  settleReports(tx, { targetId: id }, 'taken_down')
  resumeErasure(tx, await readUser(listing.ownerId, tx))
  record(tx, 'listing_taken_down', listing, warrant)
  await restrainDeals(tx, { measure: 'take_down', userId: listing.ownerId, listingId: id })
  if (!listing.takenDownAt && !listing.deletedAt) {
    await tellPerson(tx, { userId: listing.ownerId, type: 'listing_taken_down', refId: id, details: { text: listing.title } })
  }
  const takenDownAt = listing.takenDownAt ?? tx.now
  return changeListing(tx, listing, {
    status: 'paused',
    takenDownAt,
    takenDownFor: warrant.reason ?? listing.takenDownFor,
    heldAt: undefined,
  })
}

/** Ends a hold, or lets the owner resume a listing within their plan's limit. */
export const restore = async (tx: Tx, id: string, warrant: Warrant) => {
  const listing = await findListing(tx, id, warrant)
  if (!listing.takenDownAt && !listing.heldAt) {
    throw new Refusal('wrong_state')
  }
  settleReports(tx, holdsOn(id), 'dismissed')
  record(tx, 'listing_restored', listing, warrant)
  await releaseDeals(tx, { measure: 'take_down', userId: listing.ownerId, listingId: id })
  const type = listing.takenDownAt ? 'listing_restored' : 'listing_released'
  await tellPerson(tx, { userId: listing.ownerId, type, refId: id, details: { text: listing.title } })
  return changeListing(tx, listing, { takenDownAt: undefined, takenDownFor: undefined, heldAt: undefined })
}
