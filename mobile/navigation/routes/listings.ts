import type { Routes } from '../types'

export type ListingParams = {
  Rent: undefined
  Listing: { id?: string, linkToken?: string, startDate?: string, endDate?: string } | undefined
  ListingEditor: { id?: string, first?: 'ownership' } | undefined
  ListingLinks: { id: string }
  CalendarSync: { id: string }
  Schedule: undefined
  Questions: undefined
  Invite: { token: string }
  EnterCode: undefined
  PersonProfile: { username: string }
}

export const listingRoutes: Routes<ListingParams> = {
  Rent: { path: 'rent' },
  Listing: { path: 'listings/:id?', alias: ['l/:linkToken'] },
  ListingEditor: { path: 'rent-out/:id?' },
  ListingLinks: { path: 'listings/:id/links' },
  CalendarSync: { path: 'listings/:id/sync' },
  Schedule: { path: 'calendar' },
  Questions: { path: 'questions' },
  Invite: { path: 'i/:token' },
  EnterCode: { path: 'code' },
  PersonProfile: { path: 'people/:username' },
}
