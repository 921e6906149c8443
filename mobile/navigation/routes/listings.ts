import { lazyScreen } from '../lazyScreen'
import type { Routes } from '../types'

export type ListingParams = {
  Rent: undefined
  Listing: { id?: string, linkToken?: string } | undefined
  ListingEditor: { id?: string } | undefined
  ListingLinks: { id: string }
  Invite: { token: string }
  EnterCode: undefined
  PersonProfile: { username: string }
}

export const listingRoutes: Routes<ListingParams> = {
  Rent: { path: 'rent', screen: lazyScreen(() => import('@/screens/listing/RentScreen')) },
  Listing: { path: 'listings/:id?', alias: ['l/:linkToken'], screen: lazyScreen(() => import('@/screens/listing/ListingScreen')) },
  ListingEditor: { path: 'rent-out/:id?', screen: lazyScreen(() => import('@/screens/listing/ListingEditorScreen')) },
  ListingLinks: { path: 'listings/:id/links', screen: lazyScreen(() => import('@/screens/listing/ListingLinksScreen')) },
  Invite: { path: 'i/:token', screen: lazyScreen(() => import('@/screens/listing/InviteScreen')) },
  EnterCode: { path: 'code', screen: lazyScreen(() => import('@/screens/listing/EnterCodeScreen')) },
  PersonProfile: { path: 'people/:username', screen: lazyScreen(() => import('@/screens/listing/PersonProfileScreen')) },
}
