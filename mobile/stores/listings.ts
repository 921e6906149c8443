import type { Listing } from '@slr/contract'
import { queryClient, queryKeys } from './queries'

/** A rental's progress changes a listing's taken dates, its open requests and who reads its protected details, so those follow the deals. */
export const listingKeys = {
  record: (id?: string, linkToken?: string) => queryKeys.dealList('listing', id ?? null, linkToken ?? null),
  calendar: (id: string) => queryKeys.dealList('listingCalendar', id),
  mine: queryKeys.dealList('myListings'),
  invites: (id: string) => ['listingInvites', id],
  /** Anything that lists public listings. */
  browse: (...name: unknown[]) => ['browse', ...name],
}

export const refreshListings = () => Promise.all([queryKeys.dealList('listing'), listingKeys.mine, listingKeys.browse()]
  .map((queryKey) => queryClient.invalidateQueries({ queryKey })))

/** Shows the listing that a write gave back, and reads the lists again. */
export const showListing = (listing: Listing) => {
  queryClient.setQueryData(listingKeys.record(listing.id), listing)
  void refreshListings()
  return listing
}
