import type { Routes } from '../types'

export type RentalParams = {
  Rental: { id: string }
  RentalOffer: { listingId: string }
  RentalRequest: { listingId: string, linkToken?: string, startDate?: string, endDate?: string }
}

export const rentalRoutes: Routes<RentalParams> = {
  Rental: { path: 'rentals/:id' },
  RentalOffer: { path: 'listings/:listingId/offer' },
  RentalRequest: { path: 'listings/:listingId/request' },
}
