import type { FieldValues, UseFormReturn } from 'react-hook-form'
import type { Rental, RentalRole, RentalSummary } from '@slr/contract'
import type { RentalCommand } from '@slr/rules'
import { haptics } from '@/platform/haptics'
import { rentalService } from '@/services/rentalService'
import { findListed, queryKeys, showDeal } from '@/stores/queries'
import { useAction } from './useAction'
import { usePages, useRead } from './useRead'

export const useRentals = (role?: RentalRole) =>
  usePages({ key: queryKeys.dealList('rentals', role ?? 'all'), read: (cursor) => rentalService.list(role, cursor) })

/** A list's row is the whole rental but for its files and protected details. */
const listedRental = (id: string) => {
  const row = findListed<RentalSummary>(queryKeys.dealList('rentals'), id)
  return row && { ...row, attachments: [] }
}

export const useRental = (id: string) => useRead({ key: queryKeys.deal(id), read: () => rentalService.get(id), standIn: () => listedRental(id) })

interface MoveOptions<Values extends FieldValues> {
  form?: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>
  onDone?: () => void
}

/** Makes a move on the terms that the person is looking at. */
export const useRentalMove = <Values extends FieldValues>({ id, termsVersion }: Rental, { form, onDone }: MoveOptions<Values> = {}) =>
  useAction((command: RentalCommand) => rentalService.move(id, { ...command, termsVersion }), {
    form,
    onDone: (rental) => {
      haptics.success()
      showDeal(rental)
      onDone?.()
    },
  })
