import type { Query } from '@tanstack/react-query'
import type { Listing, Rental } from '@slr/contract'
import { dayIn, isRentalPaid } from '@slr/rules'
import { rentalService } from '@/services/rentalService'
import { isWithdrawn, queryClient, queryKeys } from './queries'

const isRecord = (data: unknown): data is object => typeof data === 'object' && data !== null

const rentalIn = ({ queryKey, state: { data, error } }: Query) =>
  (queryKey[0] === 'deal' && isRecord(data) && 'renterId' in data && !isWithdrawn(error) ? data as Rental : undefined)

/** A phone that stays offline cannot learn of the return, so the last day ends its copy. */
export const isUnderWay = ({ endDate, timeZone }: Pick<Rental, 'endDate' | 'timeZone'>) => dayIn(new Date(), timeZone) <= endDate

export const cachedRentals = () => queryClient.getQueryCache().getAll().flatMap((query) => rentalIn(query) ?? [])

/** The rental by which this person may see a listing's protected details, as far as this device knows. */
export const paidRentalOf = (listingId?: string) =>
  cachedRentals().find((rental) => rental.listingId === listingId && rental.role === 'renter' && isRentalPaid(rental))

/** Once a rental is seen to be over, its listing's copy loses the details too. No other rental or listing is touched. */
const withdrawEndedDetails = (changed: Query) => {
  const rental = rentalIn(changed)
  if (rental?.role !== 'renter' || paidRentalOf(rental.listingId)) {
    return
  }
  for (const [queryKey, data] of queryClient.getQueriesData<Partial<Listing>>({})) {
    if (data?.id === rental.listingId && data.protectOnlyAfterPayment && data.protectedDetails) {
      queryClient.setQueryData(queryKey, { ...data, protectedDetails: undefined })
      void queryClient.invalidateQueries({ queryKey, exact: true })
    }
  }
}

queryClient.getQueryCache().subscribe((event) => {
  if (event.type === 'updated' && event.action.type === 'success') {
    withdrawEndedDetails(event.query)
  }
})

/** A rental that no screen shows is not read again on news, so its details would outlive it on the device. */
export const recheckDetails = (id: string) => {
  const queryKey = queryKeys.deal(id)
  const query = queryClient.getQueryCache().find({ queryKey })
  if (query && !query.isActive() && rentalIn(query)?.protectedDetails) {
    void queryClient.prefetchQuery({ queryKey, queryFn: () => rentalService.get(id) })
  }
}
