import type { FieldValues, UseFormReturn } from 'react-hook-form'
import type { Rental, RentalRole, RentalSummary, RentInstallment } from '@slr/contract'
import { rentalPlace } from '@slr/rules'
import { haptics } from '@/platform/haptics'
import { rentalService, type RentalCommand } from '@/services/rentalService'
import { cachedRentals } from '@/stores/protectedDetails'
import { findListed, queryKeys, showDeal } from '@/stores/queries'
import { useAction } from './useAction'
import { useFormat } from './useFormat'
import { usePages, useRead, type Pages } from './useRead'
import { useSaveFile } from './useSharing'

/** Offline, the rentals that were opened on this device join the list, which may be older than they are or never read. */
export const useRentals = (role?: RentalRole): Pages<RentalSummary> => {
  const pages = usePages({ key: queryKeys.dealList('rentals', role ?? 'all'), read: (cursor) => rentalService.list({ role, cursor }) })
  const isMissing = (rental: Rental) => rental.role === (role ?? rental.role) && !pages.items?.some(({ id }) => id === rental.id)
  const opened = pages.isPaused ? cachedRentals().filter(isMissing) : []
  return opened.length > 0 ? { ...pages, items: [...pages.items ?? [], ...opened].sort((a, b) => rentalPlace(a) - rentalPlace(b)) } : pages
}

/** The person's own requests and rentals of one listing that are still open. */
export const useRentalsOf = (listingId: string) => useRead({
  key: queryKeys.dealList('rentalsOf', listingId),
  read: () => rentalService.list({ role: 'renter', listingId }),
}).data?.items.filter(({ open }) => open) ?? []

export const useRental = (id: string) => useRead({ key: queryKeys.deal(id), read: () => rentalService.get(id) })

/** A rental's row in a cached list, from which the top of its screen can paint at once. */
export const listedRental = (id: string) => findListed<RentalSummary>(queryKeys.dealList('rentals'), id)

export const useRentalStatement = ({ id, today }: Rental, format: 'pdf' | 'csv') => {
  const { locale } = useFormat()
  return useSaveFile(async () => ({ name: `rental-${today}.${format}`, ...await rentalService.statement(id, { format, locale }) }))
}

export const useRentReceipt = ({ id }: Rental) => useSaveFile(async ({ index, startDate }: RentInstallment) =>
  ({ name: `receipt-${startDate}.pdf`, ...await rentalService.rentReceipt(id, index) }))

interface MoveOptions<Values extends FieldValues> {
  form?: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>
  onDone?: () => void
}

/** Makes a move on the terms that the person is looking at. */
export const useRentalMove = <Values extends FieldValues>({ id, termsVersion }: Rental, { form, onDone }: MoveOptions<Values> = {}) =>
  useAction((command: RentalCommand) => rentalService.move(id, { termsVersion, ...command }), {
    form,
    onDone: (rental) => {
      haptics.success()
      showDeal(rental)
      onDone?.()
    },
  })
