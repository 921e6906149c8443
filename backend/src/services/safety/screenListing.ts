import { heldWordsIn } from '@slr/rules'
import { operatorSettings } from '@/config/operator'
import type { ListingRecord } from '@/models/Listing'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { copyOfListing, openReport, settleReports } from './reportCopies'

/** The open reports by which the word list holds a listing. */
export const holdsOn = (listingId: string) => ({ targetId: listingId, status: 'open' as const, heldWords: { $exists: true } })

/**
 * Since when the word list holds a listing that is being saved. Only a word that this save brings in starts a hold, so what
 * staff have passed stays passed, and taking the words out ends it.
 */
export const screenListing = (tx: Tx, listing: ListingRecord, owner: UserRecord, before?: ListingRecord) => {
  const heldWords = heldWordsIn(listing, operatorSettings.HELD_WORDS)
  const earlier = before ? heldWordsIn(before, heldWords) : []
  if (heldWords.length > earlier.length) {
    const copy = { displayName: owner.displayName, listing: copyOfListing(listing) }
    openReport(tx, { target: 'listing', targetId: listing._id, personId: owner._id, reason: 'other', note: '', heldWords, copy })
    return listing.heldAt ?? tx.now
  }
  if (listing.heldAt && heldWords.length === 0) {
    settleReports(tx, holdsOn(listing._id), 'dismissed')
    return undefined
  }
  return listing.heldAt
}
