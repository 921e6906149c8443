import type { Routes } from '../types'

export type ListingParams = {
  Rent: undefined
  Listing: { id?: string, linkToken?: string }
  Invite: { token: string }
  PersonProfile: { username: string }
}

export const listingRoutes: Routes<ListingParams> = {}
