import { inviteApi, listingApi, pathOf, questionApi, scheduleApi } from '@slr/contract'
import type { BodyInput, BrowseFilters, PhotoSize, SuggestionQuery } from '@slr/contract'
import type { DateRange } from '@slr/rules'
import { serverUrl } from '@/platform/server'
import { call, download } from './call'

type PhotoName = { id: string, key: string, size: PhotoSize }

export const listingService = {
  browse: (filters: BrowseFilters, cursor?: string) => call(listingApi.browse, { query: { ...filters, cursor } }),
  suggest: (query: SuggestionQuery) => call(listingApi.suggest, { query }),
  mine: (cursor?: string) => call(listingApi.mine, { query: { cursor, limit: 100 } }),
  read: (id: string, linkToken?: string) => call(listingApi.read, { params: { id }, query: { linkToken } }),
  byLink: (linkToken: string) => call(listingApi.byLink, { params: { linkToken } }),
  create: (body: BodyInput<typeof listingApi.create>) => call(listingApi.create, { body }),
  update: (id: string, body: BodyInput<typeof listingApi.update>) => call(listingApi.update, { params: { id }, body }),
  remove: (id: string) => call(listingApi.remove, { params: { id } }),
  replaceLink: (id: string) => call(listingApi.replaceLink, { params: { id } }),
  photoUrl: (photo: PhotoName) => serverUrl() + pathOf(listingApi.photo, photo),
  photo: (params: PhotoName, linkToken?: string) => download(listingApi.photo, { params, query: { linkToken } }),
  calendar: (id: string, linkToken?: string) => call(listingApi.calendar, { params: { id }, query: { linkToken } }),
  blockDates: (id: string, body: DateRange) => call(listingApi.blockDates, { params: { id }, body }),
  unblockDates: (id: string, blockId: string) => call(listingApi.unblockDates, { params: { id, blockId } }),
  saved: () => call(listingApi.saved),
  save: (id: string, linkToken?: string) => call(listingApi.save, { params: { id }, body: { linkToken } }),
  unsave: (id: string) => call(listingApi.unsave, { params: { id } }),
  ask: (id: string, linkToken?: string) => call(questionApi.ask, { params: { id }, body: { linkToken } }),
  questions: (cursor?: string) => call(questionApi.list, { query: { cursor } }),
  profile: (username: string) => call(listingApi.profile, { params: { username } }),
}

export const inviteService = {
  claim: (token: string) => call(inviteApi.claim, { params: { token } }),
  withdraw: (token: string) => call(inviteApi.withdraw, { params: { token } }),
  create: (id: string) => call(inviteApi.createForListing, { params: { id } }),
  list: (id: string) => call(inviteApi.listForListing, { params: { id }, query: { limit: 100 } }),
}

export const scheduleService = {
  read: (from?: string) => call(scheduleApi.read, { query: { from } }),
  sync: (id: string) => call(scheduleApi.sync, { params: { id } }),
  replaceAddress: (id: string) => call(scheduleApi.replaceAddress, { params: { id } }),
  addFeed: (id: string, url: string) => call(scheduleApi.addFeed, { params: { id }, body: { url } }),
  readFeed: (id: string, feedId: string) => call(scheduleApi.readFeed, { params: { id, feedId } }),
  removeFeed: (id: string, feedId: string) => call(scheduleApi.removeFeed, { params: { id, feedId } }),
}
