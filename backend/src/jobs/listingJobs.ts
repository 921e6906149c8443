import { purgeDeletedListings } from '@/services/listing/deleteListing'
import { readDueFeeds } from '@/services/schedule/importFeeds'
import { HOUR, MINUTE } from '@/utils/clock'
import { defineJob } from './job'

export const listingJobs = [defineJob('purge-listings', HOUR, purgeDeletedListings), defineJob('read-calendars', 5 * MINUTE, readDueFeeds)]
