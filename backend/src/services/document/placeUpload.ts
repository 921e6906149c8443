import { Refusal, supportThreadId } from '@slr/contract'
import { Deal } from '@/models/Deal'
import { Document, type DocumentRecord } from '@/models/Document'
import { Listing } from '@/models/Listing'
import { readIn, type Tx } from '@/models/transaction'
import { startOwnershipReview } from '@/services/badge/ownership'
import { readUser } from '@/services/user/directory'

/**
 * Applies an upload's `refId`. An ownership document goes to its listing's review, and a file for a loan, a rental or a
 * support chat opens to the other side, though it is still erased unless a step or a message then uses it.
 */
export const placeUpload = async (tx: Tx, { _id, ownerId, kind }: DocumentRecord, refId: string) => {
  const listing = await readIn(tx, Listing.findOne({ _id: refId, ownerId, deletedAt: { $exists: false } }).lean())
  if (listing && kind === 'ownership') {
    if ((await readUser(ownerId, tx)).suspendedAt) {
      throw new Refusal('forbidden', 'suspended')
    }
    await startOwnershipReview(tx, listing, [_id], 'file')
  } else if (
    kind !== 'ownership'
    && (refId === supportThreadId(ownerId) || (await readIn(tx, Deal.exists({ _id: refId, parties: ownerId }))))
  ) {
    tx.update(Document, { _id }, { $set: { refId, links: [{ refId, purpose: 'record' }] } })
  } else if (!listing) {
    throw new Refusal('not_found')
  }
}
