import { StackActions, useNavigation } from '@react-navigation/native'
import { z } from 'zod'
import { daySchema, rentalOfferSchema, type Listing } from '@slr/contract'
import { rentalService } from '@/services/rentalService'
import { showDeal } from '@/stores/queries'
import { useAction } from './useAction'
import { useZodForm } from './useZodForm'

const formSchema = rentalOfferSchema.omit({ listingId: true }).extend({
  counterpartyUsername: z.string(),
  paidUntil: z.union([daySchema, z.literal('')]).optional(),
})
type Typed = z.output<typeof formSchema>

/** The form on which an owner offers dates. An empty price is the listing's. What was already paid counts only once it has started. */
export const useRentalOffer = (listing: Listing, today = '') => {
  const navigation = useNavigation()
  const form = useZodForm(formSchema, {
    shareLink: false,
    counterpartyUsername: '',
    startDate: '',
    endDate: '',
    priceMinor: undefined,
    depositMinor: listing.depositMinor,
    paidUntil: '',
    depositPaid: false,
    message: '',
  })

  const send = useAction(({ counterpartyUsername, paidUntil, depositPaid, ...typed }: Typed) => rentalService.offer({
    ...typed,
    listingId: listing.id,
    ...!typed.shareLink && { counterpartyUsername },
    ...typed.startDate < today && { paidUntil: paidUntil || undefined, depositPaid },
  }), {
    form,
    onDone: (rental) => {
      showDeal(rental)
      navigation.dispatch(StackActions.replace('Rental', { id: rental.id }))
    },
  })
  return { form, busy: send.busy, submit: form.handleSubmit(send.run) }
}
export type RentalOfferForm = ReturnType<typeof useRentalOffer>['form']
