import type { Listing } from '@slr/contract'
import { chatKeys } from './chat/history'
import { queryClient, queryKeys } from './queries'

/**
 * A rental's progress changes a listing's taken dates, its open requests and who
 * reads its protected details, so those follow the deals.
 */
export const listingKeys = {
  record: (id?: string, linkToken?: string) => queryKeys.dealList('listing', id ?? null, linkToken ?? null),
  calendar: (id: string) => queryKeys.dealList('listingCalendar', id),
  mine: queryKeys.dealList('myListings'),
  invites: (id: string) => queryKeys.dealList('listingInvites', id),
  saved: queryKeys.dealList('savedListings'),
  schedule: (from?: string) => queryKeys.dealList('schedule', from ?? null),
  sync: (id: string) => queryKeys.dealList('calendarSync', id),
  /** Read again with the unread chats. */
  questions: [...chatKeys.unread, 'questions'],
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
