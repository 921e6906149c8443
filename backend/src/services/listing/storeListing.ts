import { isListed } from '@slr/rules'
import { Listing, type ListingRecord } from '@/models/Listing'
import { setOrUnset, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { cacheRecords } from '@/realtime/recordCache'
import { searchEntryOf } from './searchTerms'
import { standingOf } from './standing'

/** Opening a listing reads it again for its calendar and for each photo. */
export const recentListings = cacheRecords(Listing, 5000)

/** The one way to write a listing, so that browse changes in the same transaction. `undefined` removes a field. */
export const storeListing = (tx: Tx, listing: ListingRecord, owner: UserRecord) => {
  const search = isListed(standingOf(listing, owner)) ? searchEntryOf(listing, Boolean(owner.identityVerifiedAt)) : undefined
  const { _id, ...fields } = listing
  tx.update(Listing, { _id }, setOrUnset(Object.entries({ ...fields, search })), { upsert: true })
  recentListings.forgetAfter(tx, _id)
  return listing
}

/** Makes an owner's changes to their listings take turns, with each other and with changes to their account. */
export const lockListingsOf = (tx: Tx, ownerId: string) => tx.lock(`listings:${ownerId}`)
