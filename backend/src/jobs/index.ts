import { setMaxListeners } from 'node:events'
import { retryRevocations } from '@/services/account/appleGrants'
import { finishErasures } from '@/services/account/eraseAccount'
import { lapseBadges } from '@/services/badge/expiry'
import { wakeDeals } from '@/services/deal/wakeDeals'
import { eraseDueDocuments } from '@/services/document/eraseDocuments'
import { purgeDeletedListings } from '@/services/listing/deleteListing'
import { releaseReportedPhotos } from '@/services/safety/reportCopies'
import { readDueFeeds } from '@/services/schedule/importFeeds'
import { HOUR, MINUTE } from '@/utils/clock'
import { defineJob } from './job'
import { notificationJobs } from './notificationJobs'

const workers = [
  defineJob('finish-erasures', MINUTE, finishErasures),
  defineJob('revoke-apple-grants', 15 * MINUTE, retryRevocations),
  defineJob('wake-deals', 15_000, wakeDeals),
  defineJob('erase-documents', MINUTE, eraseDueDocuments),
  defineJob('purge-listings', HOUR, purgeDeletedListings),
  defineJob('read-calendars', 5 * MINUTE, readDueFeeds),
  defineJob('lapse-badges', MINUTE, lapseBadges),
  defineJob('release-reported-photos', HOUR, releaseReportedPhotos),
  ...notificationJobs,
]

/** Starts all background work. The returned function stops it and waits for runs in progress. */
export const startJobs = () => {
  const stop = new AbortController()
  setMaxListeners(0, stop.signal)
  const running = workers.map((worker) => worker(stop.signal))
  return async () => {
    stop.abort()
    await Promise.all(running)
  }
}
