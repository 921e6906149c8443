import { setMaxListeners } from 'node:events'
import { accountJobs } from './accountJobs'
import { dealJobs } from './dealJobs'
import { documentJobs } from './documentJobs'
import { listingJobs } from './listingJobs'
import { notificationJobs } from './notificationJobs'
import { trustJobs } from './trustJobs'

/** Starts all background work. The returned function stops it and waits for runs in progress. */
export const startJobs = () => {
  const stop = new AbortController()
  setMaxListeners(0, stop.signal)
  const running = [...accountJobs, ...dealJobs, ...documentJobs, ...listingJobs, ...notificationJobs, ...trustJobs].map((worker) => worker(stop.signal))
  return async () => {
    stop.abort()
    await Promise.all(running)
  }
}
