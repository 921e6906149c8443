import { listingApi } from '@slr/contract'
import * as listingController from '@/controllers/listingController'
import { defineLimit } from '@/utils/rateLimit'
import { route } from './route'

const saveLimit = defineLimit({ name: 'listing-saves', points: 300, seconds: 3600, batch: 10 })
const limit = ({ user }: { user: { _id: string } }) => saveLimit(user._id)

export const listingRoutes = [
  route(listingApi.browse, listingController.browse),
  route(listingApi.suggest, listingController.suggest),
  route(listingApi.mine, listingController.mine),
  route(listingApi.byLink, listingController.byLink),
  route(listingApi.read, listingController.read),
  route(listingApi.create, listingController.post, { limit, prepare: listingController.preparePhotos }),
  route(listingApi.update, listingController.edit, { limit, prepare: listingController.preparePhotos }),
  route(listingApi.remove, listingController.remove),
  route(listingApi.replaceLink, listingController.replaceLink),
  route(listingApi.photo, listingController.photo),
  route(listingApi.calendar, listingController.calendar),
  route(listingApi.blockDates, listingController.blockDates),
  route(listingApi.unblockDates, listingController.unblockDates),
  route(listingApi.profile, listingController.profile),
]
