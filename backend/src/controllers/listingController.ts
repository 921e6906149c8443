import type { listingApi } from '@slr/contract'
import { presentBrowsed, presentCalendar, presentCard, presentListing, presentPublicProfile } from '@/presenters/listing'
import { browseListings } from '@/services/listing/browseListings'
import * as calendars from '@/services/listing/calendar'
import { deleteListing } from '@/services/listing/deleteListing'
import { findPublicProfile, listOwnListings, viewAsOwner } from '@/services/listing/ownListings'
import { openPhoto, sizePhotos } from '@/services/listing/photos'
import { listSaved, saveListing, unsaveListing } from '@/services/listing/savedListings'
import { createListing, editListing, replaceListingLink } from '@/services/listing/saveListing'
import { suggestValues } from '@/services/listing/suggest'
import { viewByLink, viewListing, type ListingView } from '@/services/listing/viewListing'
import { trackRecordOf } from '@/services/user/trackRecord'
import { mapPage } from '@/utils/paging'
import type { Call, Handler } from './handler'

type Api = typeof listingApi

const presentInFull = async (view: ListingView) => {
  const { listing, owner, visitor } = view
  if (visitor.id === owner._id) {
    return presentListing(await viewAsOwner(listing, owner))
  }
  return { ...presentListing(view), trackRecord: visitor.id && !owner.deletedAt ? await trackRecordOf(owner._id) : undefined }
}

export const browse: Handler<Api['browse']> = async ({ user, query }) => presentBrowsed(await browseListings(user?._id, query))

export const suggest: Handler<Api['suggest']> = async ({ user, query }) => ({
  items: await suggestValues(user?._id, query),
  nextCursor: null,
})

export const mine: Handler<Api['mine']> = async ({ user, query }) => mapPage(await listOwnListings(user, query), presentListing)

export const saved: Handler<Api['saved']> = async ({ user }) => ({
  items: (await listSaved(user._id)).map(({ id, title, view }) => ({ id, title, listing: view && presentCard(view) })),
  nextCursor: null,
})

export const save: Handler<Api['save']> = ({ tx, user, params, body }) => saveListing(tx, user._id, params.id, body.linkToken)

export const unsave: Handler<Api['unsave']> = ({ tx, user, params }) => unsaveListing(tx, user._id, params.id)

export const byLink: Handler<Api['byLink']> = async ({ user, params }) => {
  const view = await viewByLink(user?._id, params.linkToken)
  const [listing, calendar] = await Promise.all([presentInFull(view), calendars.readCalendar(view)])
  return { ...listing, calendar: presentCalendar(calendar) }
}

export const read: Handler<Api['read']> = async ({ user, params, query }) => presentInFull(await viewListing(user?._id, params.id, query))

export const preparePhotos = ({ user, body }: Call<Api['create']> | Call<Api['update']>) => sizePhotos(user._id, body.photoKeys)

export const post: Handler<Api['create'], void> = async ({ tx, user, body }) =>
  presentListing(await viewAsOwner(await createListing(tx, user._id, body), user))

export const edit: Handler<Api['update'], void> = async ({ tx, user, params, body }) =>
  presentListing(await viewAsOwner(await editListing(tx, user._id, params.id, body), user))

export const remove: Handler<Api['remove']> = ({ tx, user, params }) => deleteListing(tx, user._id, params.id)

export const replaceLink: Handler<Api['replaceLink']> = async ({ tx, user, params }) =>
  presentListing(await viewAsOwner(await replaceListingLink(tx, user._id, params.id), user))

export const photo: Handler<Api['photo']> = async ({ user, params, query, res }) => {
  const { bytes, contentType, isPublic } = await openPhoto(user?._id, params, query)
  res.set({
    'Content-Type': contentType,
    'Content-Length': bytes.length,
    'Cache-Control': isPublic ? 'public, max-age=31536000, immutable' : 'private, no-store',
    'Cross-Origin-Resource-Policy': 'cross-origin',
    ...(!isPublic && { 'X-Robots-Tag': 'noindex' }),
  }).end(bytes)
}

export const calendar: Handler<Api['calendar']> = async ({ user, params, query }) =>
  presentCalendar(await calendars.readCalendar(await viewListing(user?._id, params.id, { linkToken: query.linkToken })))

export const blockDates: Handler<Api['blockDates']> = async ({ tx, user, params, body }) =>
  presentCalendar(await calendars.blockDates(tx, user, params.id, body))

export const unblockDates: Handler<Api['unblockDates']> = async ({ tx, user, params }) =>
  presentCalendar(await calendars.unblockDates(tx, user, params.id, params.blockId))

export const profile: Handler<Api['profile']> = async ({ user, params }) =>
  presentPublicProfile(await findPublicProfile(user?._id, params.username))
