import { StackActions, useNavigation } from '@react-navigation/native'
import { useWatch } from 'react-hook-form'
import { daySchema, rentalRequestSchema, requiredDocSchema, type Listing, type RentalRequest } from '@slr/contract'
import { documentsAskedOf, missingDocuments, quoteRental, type PickedDates } from '@slr/rules'
import { rentalTexts } from '@/lang/rental'
import { rentalService } from '@/services/rentalService'
import { showDeal } from '@/stores/queries'
import { toast } from '@/stores/toasts'
import { useAction } from './useAction'
import { useTexts } from './useTexts'
import { useUploads } from './useUploads'
import { useUser } from './useUser'
import { useZodForm } from './useZodForm'

const formSchema = rentalRequestSchema.pick({ startDate: true, endDate: true, message: true })
type Typed = Pick<RentalRequest, 'startDate' | 'endDate' | 'message'>

/** Enough for both sides of a card and one more page. */
const FILES_PER_DOCUMENT = 3

const wholeDay = (typed?: string) => daySchema.safeParse(typed).data

// The dates stand at the top of a long form, so their error alone may be out of view.
const warnOfDates = (message?: string) => message && toast.error(message)

/** The documents that a listing asks of this person. It is `blocked` until all of them are uploaded. */
export const useRequiredDocuments = (listing: Listing) => {
  const uploads = {
    id: useUploads({ kind: 'id', max: FILES_PER_DOCUMENT }),
    license: useUploads({ kind: 'license', max: FILES_PER_DOCUMENT }),
    other: useUploads({ kind: 'other', max: FILES_PER_DOCUMENT }),
  }
  const requiredDocs = documentsAskedOf(listing, useUser())
  const asked = requiredDocs.map((kind) => uploads[kind])
  const given = requiredDocSchema.options.filter((kind) => uploads[kind].ids.length > 0)
  const blocked = missingDocuments(requiredDocs, given).length > 0 || asked.some(({ pending }) => pending)
  return { uploads, requiredDocs, docIds: asked.flatMap(({ ids }) => ids), blocked }
}

/** The request form of one listing, which cannot be sent until every required document is uploaded. */
export const useRentalRequest = (listing: Listing, linkToken: string | undefined, picked: PickedDates) => {
  const t = useTexts(rentalTexts)
  const navigation = useNavigation()
  const form = useZodForm(formSchema, { startDate: wholeDay(picked.startDate), endDate: wholeDay(picked.endDate), message: '' })

  const { docIds, ...documents } = useRequiredDocuments(listing)

  const send = useAction((typed: Typed) => rentalService.request({
    ...typed,
    listingId: listing.id,
    linkToken,
    docIds,
    totalMinor: quoteRental(listing, typed).totalMinor,
    depositMinor: listing.depositMinor,
    listingUpdatedAt: listing.updatedAt,
  }), {
    form,
    success: t('sent'),
    onFailure: ({ fields }) => void warnOfDates(fields?.startDate ?? fields?.endDate),
    onDone: (rental) => {
      showDeal(rental)
      navigation.dispatch(StackActions.replace('Rental', { id: rental.id }))
    },
  })

  return {
    form,
    ...documents,
    busy: send.busy,
    submit: form.handleSubmit(send.run, (errors) => warnOfDates((errors.startDate ?? errors.endDate) && t('chooseDates'))),
  }
}
export type RequestForm = ReturnType<typeof useRentalRequest>['form']

export const useRequestDates = (form: RequestForm) => {
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] }).map(wholeDay)
  return {
    /** Each is there once it is a whole date. */
    dates: { startDate, endDate },
    pickDates: (dates: PickedDates) => {
      form.clearErrors(['startDate', 'endDate'])
      form.setValue('startDate', dates.startDate ?? '', { shouldDirty: true })
      form.setValue('endDate', dates.endDate ?? '', { shouldDirty: true })
    },
  }
}
