import { listingApi, questionApi, scheduleApi } from '@slr/contract'
import * as listingController from '@/controllers/listingController'
import * as questionController from '@/controllers/questionController'
import * as scheduleController from '@/controllers/scheduleController'
import { images } from '@/middlewares/shares'
import { defineLimit } from '@/utils/rateLimit'
import { route } from './route'

const saveLimit = defineLimit({ name: 'listing-saves', points: 300, seconds: 3600, batch: 10 })
const limit = ({ user }: { user: { _id: string } }) => saveLimit(user._id)
const feedReads = defineLimit({ name: 'feed-reads', points: 30, seconds: 3600 })
const limitReads = ({ user }: { user: { _id: string } }) => feedReads(user._id)

export const listingRoutes = [
  route(listingApi.browse, listingController.browse),
  route(listingApi.suggest, listingController.suggest),
  route(listingApi.mine, listingController.mine),
  route(listingApi.saved, listingController.saved),
  route(listingApi.byLink, listingController.byLink),
  route(listingApi.read, listingController.read),
  route(listingApi.create, listingController.post, { limit, prepare: listingController.preparePhotos, turns: images }),
  route(listingApi.update, listingController.edit, { limit, prepare: listingController.preparePhotos, turns: images }),
  route(listingApi.remove, listingController.remove),
  route(listingApi.replaceLink, listingController.replaceLink),
  route(listingApi.photo, listingController.photo),
  route(listingApi.calendar, listingController.calendar),
  route(listingApi.blockDates, listingController.blockDates),
  route(listingApi.unblockDates, listingController.unblockDates),
  route(listingApi.save, listingController.save),
  route(listingApi.unsave, listingController.unsave),
  route(listingApi.profile, listingController.profile),
  route(questionApi.ask, questionController.ask, { limit: questionController.limitAsking }),
  route(questionApi.list, questionController.list),
  route(scheduleApi.read, scheduleController.read),
  route(scheduleApi.sync, scheduleController.sync),
  route(scheduleApi.replaceAddress, scheduleController.replaceAddress),
  route(scheduleApi.addFeed, scheduleController.addFeed, { limit: limitReads, prepare: scheduleController.tryNewFeed }),
  route(scheduleApi.readFeed, scheduleController.readFeed, { limit: limitReads, prepare: scheduleController.tryFeed }),
  route(scheduleApi.removeFeed, scheduleController.removeFeed),
  route(scheduleApi.feed, scheduleController.feed),
]
