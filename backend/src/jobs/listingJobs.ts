import { purgeDeletedListings } from '@/services/listing/deleteListing'
import { HOUR } from '@/utils/clock'
import { defineJob } from './job'

export const listingJobs = [defineJob('purge-listings', HOUR, purgeDeletedListings)]
