import { advanceRental, changesRentalPrice, dayIn, isRentalOpen, isRentalPaid, rentalActions } from '@slr/rules'
import { Rental, type RentalRecord } from '@/models/Rental'
import { defineLookup, lookupBy, type Tx } from '@/models/transaction'
import { recordEvent } from '@/services/deal/recordEvent'
import { clock } from '@/utils/clock'
import { saveRental } from './saveRental'

type PricedListing = Pick<RentalRecord, '_id' | 'priceMinor' | 'depositMinor' | 'period' | 'currency'>

// The index by listing holds only rentals, so a query must name the kind to use it.
const openRental = { kind: 'rental', open: true } as const

const openRentalsOn = lookupBy(Rental, 'listingId', openRental)

const requestsOn = defineLookup(Rental, {
  filter: (ids: string[]) => ({ ...openRental, listingId: { $in: ids }, step: 'requested' as const }),
  belongs: ({ listingId }, id) => listingId === id,
  fields: ['listingId'],
})

const openRentalsOf = defineLookup(Rental, {
  filter: (pairs: Pick<RentalRecord, 'listingId' | 'renterId'>[]) => ({ $or: pairs.map((pair) => ({ ...openRental, ...pair })) }),
  belongs: (rental, { listingId, renterId }) => rental.listingId === listingId && rental.renterId === renterId,
})

/** Whether a person has a live rental of a listing, and whether one of them is paid for and not yet returned. */
export const rentalAccess = async (viewerId: string, listingId: string) => {
  const rentals = await openRentalsOf({ listingId, renterId: viewerId })
  const live = rentals.filter((rental) => isRentalOpen(rental, dayIn(clock.now(), rental.timeZone)))
  return { live: live.length > 0, paid: live.some(isRentalPaid) }
}

export const hasLiveRentals = async (listingId: string, tx: Tx) => (await openRentalsOn(listingId, tx)).length > 0

/** How many requests await an answer. */
export const countOpenRequests = async (listingId: string) => (await requestsOn(listingId)).length

const isRepriceable = (rental: RentalRecord, now: Date) => rentalActions(rental, 'owner', dayIn(now, rental.timeZone)).includes('reprice')

/** How many requests await an answer, and how many rentals a new price would reach. */
export const countActivity = async (listingId: string) => {
  const rentals = await openRentalsOn(listingId)
  return { openRequests: rentals.filter(({ step }) => step === 'requested').length, repriceable: rentals.filter((rental) => isRepriceable(rental, clock.now())).length }
}

/** Gives a listing's new price to its rentals that have no payment proof yet. */
export const repriceRentals = async (tx: Tx, { _id, priceMinor, depositMinor, period, currency }: PricedListing) => {
  const command = { action: 'reprice', priceMinor, depositMinor, period, currency } as const
  for (const before of await openRentalsOn(_id, tx)) {
    if (isRepriceable(before, tx.now) && changesRentalPrice(before, command)) {
      const { rental, event } = advanceRental(before, command, 'owner', dayIn(tx.now, before.timeZone))
      await recordEvent(tx, await saveRental(tx, before, rental), event.type, before.ownerId, event.data)
    }
  }
}
