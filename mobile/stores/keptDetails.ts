import { z } from 'zod'
import type { Rental } from '@slr/contract'
import { readSecret, writeSecret } from '@/platform/secrets'
import { carryDetails, dropAnsweredDetails, eraseCarriedDetails } from './carriedDetails'
import { cachedRentals, isUnderWay } from './protectedDetails'
import { queryClient, queryKeys } from './queries'

const SECRET = 'rentalDetails'
const NONE = '{}'

const keptSchema = z.record(z.string(), z.string())

/** A rental as another release cached it. */
export type FindOutdated = (id: string) => object | undefined

const detailsInCache = () => JSON.stringify(Object.fromEntries(
  cachedRentals().flatMap((rental) => (rental.protectedDetails && isUnderWay(rental) ? [[rental.id, rental.protectedDetails]] : [])),
))

/** Puts the keychain's protected details back into the cached rentals, so that a door code opens with no network. */
const restore = async (findOutdated?: FindOutdated) => {
  const stored = await readSecret(SECRET) ?? NONE
  const kept = Object.entries(keptSchema.parse(JSON.parse(stored)))
  for (const [id, protectedDetails] of kept) {
    const { data: rental, dataUpdatedAt } = queryClient.getQueryState<Rental>(queryKeys.deal(id)) ?? {}
    if (rental && isUnderWay(rental)) {
      queryClient.setQueryData(queryKeys.deal(id), { ...rental, protectedDetails }, { updatedAt: dataUpdatedAt })
    }
  }
  await carryDetails(kept.map(([id, protectedDetails]) => ({ ...findOutdated?.(id), protectedDetails })))
  return stored
}

/**
 * Keeps the keychain in step with the protected details of the cached rentals.
 * The server can give them again, so a failure costs nothing.
 */
export const openKeptDetails = async (findOutdated?: FindOutdated) => {
  let stored = await restore(findOutdated).catch(() => undefined)
  let writing = Promise.resolve()
  const store = (details: string) => {
    if (details !== stored) {
      stored = details
      writing = writing.then(() => writeSecret(SECRET, details === NONE ? null : details)).catch(() => void (stored = undefined))
    }
    return writing
  }
  await store(detailsInCache())
  return { save: () => store(detailsInCache()).then(dropAnsweredDetails), erase: () => Promise.all([store(NONE), eraseCarriedDetails()]) }
}
