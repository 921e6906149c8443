import { makeRentalMove, rentalMoves, type RentalMove, type RentalMoveRequest } from '@slr/rules'
import type { RentalRecord } from '@/models/Rental'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { requireDealRoom } from '@/services/deal/requireDealRoom'
import { attachDocuments } from '@/services/document/attachDocuments'
import { viewListing } from '@/services/listing/viewListing'
import { payLinesShown } from '@/services/payTo/readPayTo'
import { requireFreeDates } from '@/services/reservation/reservations'
import { assertNoBlockOn } from '@/services/safety/blocks'
import { newId } from '@/utils/tokens'
import { findRental, roleIn } from './findRental'
import { attachRequired } from './requestRental'
import { catchUp, saveWithEvent } from './saveRental'

type Move = Pick<RentalMoveRequest<RentalMove>, 'action' | 'index' | 'body'> & { id: string }

const fileFields = ['proofIds', 'receiptIds', 'photoIds'] as const

type Named = Partial<Record<(typeof fileFields)[number] | 'docIds', string[]>> & { payToId?: string, termsVersion?: number }

const attachNamed = (tx: Tx, ownerId: string, refId: string, body: Named) => {
  const field = fileFields.find((name) => body[name]) ?? 'proofIds'
  return attachDocuments(tx, { ownerId, ids: body[field] ?? [], kinds: ['proof', 'receipt', 'other'], refId, field })
}

/** Accepting an offer is the renter's request, so it needs the documents that a request does. */
const withDocuments = async (tx: Tx, rental: RentalRecord, renter: UserRecord, docIds: string[] = []) => {
  const { listing } = await viewListing(renter._id, rental.listingId, {}, tx)
  return { ...rental, ...await attachRequired(tx, listing, renter, rental._id, docIds) }
}

/** Makes one party's move, with its line of history. */
export const moveRental = async (tx: Tx, user: UserRecord, { id, ...move }: Move) => {
  const before = await catchUp(tx, await findRental(id, user._id, tx))
  const { action } = move
  const named: Named = move.body
  const { facts, event } = makeRentalMove(before, {
    ...move,
    role: roleIn(before.rental, user._id),
    suspended: !!user.suspendedAt,
    files: await attachNamed(tx, user._id, id, named),
    payTo: await payLinesShown(tx, before.rental, user._id, named.payToId),
    newId: newId(),
  })
  if (!rentalMoves.allowsSuspended(action)) {
    await assertNoBlockOn(before.rental)
  }
  const { listingId, endDate, proposal } = facts.rental
  if (action === 'propose' && proposal?.endDate && proposal.endDate > endDate) {
    await requireFreeDates(tx, listingId, { startDate: endDate, endDate: proposal.endDate }, { field: 'endDate', exceptId: id })
  }
  const rental = action === 'accept_offer' ? await withDocuments(tx, facts.rental, user, named.docIds) : facts.rental
  const saved = await saveWithEvent(tx, before.rental, { ...facts, rental }, event, user._id)
  // After the dates, so that nobody is sent to upgrade for a request that could not be approved anyway.
  if (action === 'approve' || action === 'accept_offer') {
    await requireDealRoom(tx, user)
  }
  return saved
}
