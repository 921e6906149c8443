import { Refusal } from '@slr/contract'
import { assertNotOwn } from '@slr/rules'
import { Report } from '@/models/Report'
import type { Tx } from '@/models/transaction'
import { recordAudit } from '@/services/audit/recordAudit'
import { keptListing, restoreListing, syncOwnerListings, takeDownListing } from '@/services/listing/moderateListing'
import { tellPerson } from '@/services/notification/tellPerson'
import { readUser, saveUser } from '@/services/user/directory'

/** Who takes a measure, and why. */
export interface Warrant {
  reviewerId: string
  note: string
}

/** Takes a listing down, which settles its open reports, or lets its owner publish it again. */
export const setTakenDown = async (tx: Tx, id: string, down: boolean, { reviewerId, note }: Warrant) => {
  const listing = await keptListing(id, tx)
  if (!listing) {
    throw new Refusal('not_found')
  }
  assertNotOwn(listing.ownerId, reviewerId)
  if (!down && !listing.takenDownAt) {
    throw new Refusal('wrong_state')
  }
  const action = down ? 'listing_taken_down' : 'listing_restored'
  await (down ? takeDownListing : restoreListing)(tx, id)
  if (down) {
    tx.update(Report, { targetId: id, status: 'open' }, { $set: { status: 'taken_down' } }, { many: true })
  }
  recordAudit(tx, { action, actorId: reviewerId, personId: listing.ownerId, refId: id, note })
  await tellPerson(tx, { userId: listing.ownerId, type: action, refId: id, details: { text: listing.title } })
  return { ...listing, takenDownAt: down ? tx.now : undefined }
}

/** Suspends an account, which hides its listings and settles the open reports about the person, or ends the suspension. */
export const setSuspended = async (tx: Tx, id: string, suspended: boolean, { reviewerId, note }: Warrant) => {
  const user = await readUser(id, tx)
  assertNotOwn(id, reviewerId)
  if (suspended && user.reviewer) {
    throw new Refusal('forbidden', 'suspend_reviewer')
  }
  if (!suspended && !user.suspendedAt) {
    throw new Refusal('wrong_state')
  }
  const changed = saveUser(tx, user, { suspendedAt: suspended ? user.suspendedAt ?? tx.now : undefined })
  await syncOwnerListings(tx, changed)
  if (suspended) {
    tx.update(Report, { targetId: id, status: 'open' }, { $set: { status: 'suspended' } }, { many: true })
  }
  const action = suspended ? 'user_suspended' : 'user_reinstated'
  recordAudit(tx, { action, actorId: reviewerId, personId: id, refId: id, note })
  if (suspended !== Boolean(user.suspendedAt)) {
    await tellPerson(tx, { userId: id, type: action, refId: id })
  }
  return changed
}
