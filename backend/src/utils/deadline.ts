import { logger } from '@/config/logger'
import { unavailable } from './databaseWatch'

/** Refuses with `unavailable` once work has taken too long. The work may still be saved, which a retry with the same key finds out. */
export const withDeadline = <Result>(work: Promise<Result>, milliseconds: number) => new Promise<Result>((resolve, reject) => {
  const timer = setTimeout(() => {
    logger.warn('A request ran out of time', { milliseconds })
    reject(unavailable())
  }, milliseconds).unref()
  void work.then(resolve, reject).finally(() => clearTimeout(timer))
})
