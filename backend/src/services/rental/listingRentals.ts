import {
  afterChanges,
  changedPriceTerms,
  isRentalLive,
  isRentalPaid,
  priceOfStay,
  rangesOverlap,
  rentalFacts,
  rentalMoves,
  repriced,
  type RentalFacts,
} from '@slr/rules'
import type { ListingRecord } from '@/models/Listing'
import { Rental, type RentalRecord } from '@/models/Rental'
import { defineLookup, lookupBy, type Tx } from '@/models/transaction'
import { saveDeal } from '@/services/deal/saveDeal'
import { recallUsers } from '@/services/user/directory'
import { clock } from '@/utils/clock'
import { saveWithEvent } from './saveRental'

// The index by listing holds only rentals, so a query must name the kind to use it.
const openRental = { kind: 'rental', open: true } as const

const openRentalsOn = lookupBy(Rental, 'listingId', openRental)

const requestsOn = defineLookup(Rental, {
  filter: (ids: string[]) => ({ ...openRental, listingId: { $in: ids }, step: 'requested' as const }),
  belongs: ({ listingId }, id) => listingId === id,
  fields: ['_id', 'listingId', 'startDate', 'endDate', 'offered'],
})

const openRentalsOf = defineLookup(Rental, {
  filter: (pairs: { listingId: string, renterId: string }[]) => ({ $or: pairs.map((pair) => ({ ...openRental, ...pair })) }),
  belongs: (rental, { listingId, renterId }) => rental.listingId === listingId && rental.renterId === renterId,
})

export const liveRentalsOf = async (renterId: string, listingId: string, tx?: Tx) =>
  (await openRentalsOf({ listingId, renterId }, tx)).filter((rental) => isRentalLive(rentalFacts(rental, clock.now())))

/** Whether a person has a live rental of a listing, and whether one of them is paid for and not yet returned. */
export const rentalAccess = async (viewerId: string, listingId: string) => {
  const live = await liveRentalsOf(viewerId, listingId)
  return { live: live.length > 0, paid: live.some(isRentalPaid) }
}

/** Whether a renter still needs the listing. */
export const hasLiveRentals = async (listingId: string, tx: Tx) => {
  const live = (await openRentalsOn(listingId, tx)).filter((rental) => isRentalLive({ rental }))
  const renters = await recallUsers(live.flatMap(({ renterId }) => renterId ?? []))
  return [...renters.values()].some(({ deletedAt }) => !deletedAt)
}

/** How many requests await the owner's answer. */
export const countOpenRequests = async (listingId: string) => (await requestsOn(listingId)).filter(({ offered }) => !offered).length

/** How many others ask for some of a request's days. */
export const countRivals = async (request: Pick<RentalRecord, '_id' | 'listingId' | 'startDate' | 'endDate'>) =>
  (await requestsOn(request.listingId)).filter((other) => other._id !== request._id && rangesOverlap(other, request)).length

/** An offer has a price of its own, which its listing's does not replace. */
const followsListing = (facts: RentalFacts) => !facts.rental.offered && rentalMoves.actions(facts, 'owner').includes('reprice')

/** How many requests await an answer, and how many rentals a new price would reach. */
export const countActivity = async (listingId: string) => {
  const rentals = (await openRentalsOn(listingId)).map((rental) => rentalFacts(rental, clock.now()))
  return {
    openRequests: rentals.filter(({ state, rental }) => state === 'requested' && !rental.offered).length,
    repriceable: rentals.filter(followsListing).length,
  }
}

/** Gives a listing's new price to its rentals that nobody has paid for yet. */
export const repriceRentals = async (tx: Tx, listing: ListingRecord) => {
  for (const before of await openRentalsOn(listing._id, tx)) {
    const facts = rentalFacts(before, tx.now)
    const price = priceOfStay(listing, before)
    if (followsListing(facts) && changedPriceTerms(before, price).length > 0) {
      const { changes, event: type, data } = repriced(facts, price)
      await saveWithEvent(tx, before, afterChanges(facts, changes), { type, data }, before.ownerId)
    }
  }
}

/** A photo that leaves a listing is erased, so the open rentals that show it take the new cover. */
export const replaceCovers = async (tx: Tx, before: ListingRecord, { _id, photoKeys }: ListingRecord) => {
  const removed = before.photoKeys.filter((key) => !photoKeys.includes(key))
  for (const rental of removed.length > 0 ? await openRentalsOn(_id, tx) : []) {
    if (removed.includes(rental.photoKey)) {
      saveDeal(tx, rental, { photoKey: photoKeys[0] })
    }
  }
}
