import { z } from 'zod'
import type { Rental } from '@slr/contract'
import { dayIn } from '@slr/rules'
import { readSecret, writeSecret } from '@/platform/secrets'
import { cachedRentals } from './protectedDetails'
import { queryClient, queryKeys } from './queries'

const SECRET = 'rentalDetails'
const NONE = '{}'

const keptSchema = z.record(z.string(), z.string())

/** A phone that stays offline cannot learn of the return, so the last day ends its copy. */
const isUnderWay = ({ endDate, timeZone }: Rental) => dayIn(new Date(), timeZone) <= endDate

const detailsInCache = () => JSON.stringify(Object.fromEntries(
  cachedRentals().flatMap((rental) => (rental.protectedDetails && isUnderWay(rental) ? [[rental.id, rental.protectedDetails]] : [])),
))

/** Puts the keychain's protected details back into the cached rentals, so that a door code opens with no network. */
const restore = async () => {
  const stored = await readSecret(SECRET) ?? NONE
  for (const [id, protectedDetails] of Object.entries(keptSchema.parse(JSON.parse(stored)))) {
    const { data: rental, dataUpdatedAt } = queryClient.getQueryState<Rental>(queryKeys.deal(id)) ?? {}
    if (rental && isUnderWay(rental)) {
      queryClient.setQueryData(queryKeys.deal(id), { ...rental, protectedDetails }, { updatedAt: dataUpdatedAt })
    }
  }
  return stored
}

/** Keeps the keychain in step with the protected details of the cached rentals. The server can give them again, so a failure costs nothing. */
export const openKeptDetails = async () => {
  let stored = await restore().catch(() => undefined)
  let writing = Promise.resolve()
  const store = (details: string) => {
    if (details !== stored) {
      stored = details
      writing = writing.then(() => writeSecret(SECRET, details === NONE ? null : details)).catch(() => void (stored = undefined))
    }
    return writing
  }
  await store(detailsInCache())
  return { save: () => store(detailsInCache()), erase: () => store(NONE) }
}
