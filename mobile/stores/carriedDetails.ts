import { z } from 'zod'
import { create } from 'zustand'
import { readSecret, writeSecret } from '@/platform/secrets'
import { rentalService } from '@/services/rentalService'
import { isUnderWay } from './protectedDetails'
import { isWithdrawn, queryClient, queryKeys } from './queries'

const SECRET = 'carriedDetails'

/** The part of a rental that every release has stored alike. */
const carriedSchema = z.object({
  id: z.string(),
  title: z.string(),
  endDate: z.string(),
  timeZone: z.string(),
  protectedDetails: z.string(),
})
type Carried = z.infer<typeof carriedSchema>

/** Door codes whose rentals went with an earlier release's offline copy. Each stays until its rental is read again. */
export const useCarriedDetails = create(() => ({ rentals: [] as Carried[] }))

const isAwaited = (rental: Carried) => {
  const { data, error } = queryClient.getQueryState(queryKeys.deal(rental.id)) ?? {}
  return !data && !isWithdrawn(error) && isUnderWay(rental)
}

const keep = (rentals: Carried[]) => {
  useCarriedDetails.setState({ rentals })
  return writeSecret(SECRET, rentals.length > 0 ? JSON.stringify(rentals) : null).catch(() => {})
}

export const carryDetails = async (outdated: unknown[]) => {
  const stored: unknown[] = JSON.parse(await readSecret(SECRET) ?? '[]')
  const found = [...stored, ...outdated].flatMap((rental) => carriedSchema.safeParse(rental).data ?? [])
  const rentals = [...new Map(found.map((rental) => [rental.id, rental])).values()].filter(isAwaited)
  if (found.length > 0) {
    await keep(rentals)
  }
  for (const { id } of rentals) {
    void queryClient.prefetchQuery({ queryKey: queryKeys.deal(id), queryFn: () => rentalService.get(id) })
  }
}

export const dropAnsweredDetails = async () => {
  const { rentals } = useCarriedDetails.getState()
  if (!rentals.every(isAwaited)) {
    await keep(rentals.filter(isAwaited))
  }
}

export const eraseCarriedDetails = () => keep([])
