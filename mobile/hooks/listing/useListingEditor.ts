import { useEffect, useRef, useState } from 'react'
import { useWatch } from 'react-hook-form'
import type { z } from 'zod'
import { MAX_LISTING_PHOTOS, MAX_REVIEW_PAGES, newListingSchema, plainStayTerms, problem, type Listing } from '@slr/contract'
import { problemTexts } from '@slr/lang'
import { editedFields } from '@slr/rules'
import { commonTexts } from '@/lang/common'
import { listingEditorTexts } from '@/lang/listingEditor'
import { listingService } from '@/services/listingService'
import { confirm } from '@/stores/confirm'
import { editorValuesOf, keepListingDraft, readListingDraft, type EditorValues, type ListingDraft } from '@/stores/listingDrafts'
import { showListing } from '@/stores/listings'
import { toast } from '@/stores/toasts'
import { useAction } from '../useAction'
import { useTexts } from '../useTexts'
import { useUploads } from '../useUploads'
import { useUser } from '../useUser'
import { useAskBeforeLeaving, useZodForm, type Form } from '../useZodForm'

export type { EditorValues }
export type EditorForm = Form<EditorValues>

// An empty price field starts as 0.
const editorSchema: z.ZodType<EditorValues, EditorValues> = newListingSchema
  .omit({ status: true, ownershipDocIds: true })
  .extend({ priceMinor: newListingSchema.shape.priceMinor.min(1, problem('required')) })
  .required()

const blankValues = (currency: string): EditorValues => ({
  ...plainStayTerms,
  acceptsVerifiedIdentity: true,
  type: 'place',
  title: '',
  description: '',
  photoKeys: [],
  priceMinor: 0,
  currency,
  period: 'day',
  depositMinor: 0,
  locationText: '',
  features: [],
  requiredDocs: [],
  protectedDetails: '',
  protectOnlyAfterPayment: true,
  visibility: 'public',
})

/** The draft to go on from: undefined while it is read, and null where there is none. */
export const useStoredDraft = (listing?: Listing) => {
  const t = useTexts(listingEditorTexts)
  const common = useTexts(commonTexts)
  const accountId = useUser().id
  const [draft, setDraft] = useState<ListingDraft | null>()
  const [opened] = useState(listing)
  useEffect(() => void readListingDraft(accountId, opened).then(setDraft), [accountId, opened])

  const discard = async () => {
    const question = { title: t('discardTitle'), message: t(listing ? 'discardEdits' : 'discardNew'), cancelLabel: common('keepEditing') }
    if (await confirm({ ...question, confirmLabel: common('discard'), danger: true })) {
      await keepListingDraft(accountId, opened, {})
      setDraft(null)
    }
  }
  return { draft, discard }
}

/** Moves finished uploads into the form in the order in which they were picked, so that the first one picked is the cover. */
const usePhotoUploads = (form: EditorForm) => {
  const photoKeys = useWatch({ control: form.control, name: 'photoKeys' })
  const uploads = useUploads({ kind: 'other', max: MAX_LISTING_PHOTOS - photoKeys.length })
  const [localUris, setLocalUris] = useState<Record<string, string>>({})
  const [expired, setExpired] = useState<string[]>([])

  useEffect(() => {
    const next = uploads.items.find(({ failure }) => !failure)
    if (next?.upload) {
      const { storageKey } = next.upload
      uploads.remove(next.key)
      setLocalUris((known) => ({ ...known, [storageKey]: next.file.uri }))
      form.setValue('photoKeys', [...new Set([...form.getValues('photoKeys'), storageKey])], { shouldDirty: true, shouldValidate: true })
    }
  }, [form, uploads])

  const dropExpired = (key: string) => {
    setExpired((known) => [...new Set([...known, key])])
    form.setValue('photoKeys', form.getValues('photoKeys').filter((other) => other !== key), { shouldDirty: true })
  }
  return { uploads, localUris, expiredCount: expired.length, dropExpired }
}

interface EditorOptions {
  /** Absent for a new listing. */
  listing?: Listing
  draft: ListingDraft | null
  currency: string
  onSaved: (listing: Listing) => void
}

/** The editor's form and uploads. Every change goes to the draft, and only changes are saved. */
export const useListingEditor = ({ listing, draft, currency, onSaved }: EditorOptions) => {
  const problems = useTexts(problemTexts)
  const accountId = useUser().id
  const [base, setBase] = useState(() => ({ listing, values: listing ? editorValuesOf(listing) : blankValues(currency), renewed: false }))
  const form = useZodForm(editorSchema, { ...base.values, ...draft })
  const photos = usePhotoUploads(form)
  const ownership = useUploads({ kind: 'ownership', max: MAX_REVIEW_PAGES })
  const saved = useRef(false)

  useEffect(() => form.subscribe({
    formState: { values: true },
    callback: ({ values }) => void (saved.current || keepListingDraft(accountId, base.listing, editedFields(base.values, values))),
  }), [form, accountId, base])

  const save = useAction(async ({ values, repriceRentals }: { values: EditorValues, repriceRentals?: boolean }) => {
    const ownershipDocIds = ownership.ids
    const result = await (base.listing
      ? listingService.update(base.listing.id, {
          ...editedFields(base.values, values),
          updatedAt: base.listing.updatedAt,
          ownershipDocIds,
          repriceRentals,
        })
      : listingService.create({ ...values, ownershipDocIds }))
    saved.current = true
    await keepListingDraft(accountId, base.listing, {})
    return showListing(result)
  }, { form, onDone: onSaved })

  // The draft holds only photos that have arrived.
  useAskBeforeLeaving((photos.uploads.held || ownership.held) && !save.busy, 'dropFiles')

  // A version saved elsewhere takes the place of whatever was not edited here.
  const [renewal, setRenewal] = useState<EditorValues>()
  if (listing && base.listing && listing.updatedAt > base.listing.updatedAt && !save.busy) {
    const values = editorValuesOf(listing)
    setRenewal({ ...values, ...editedFields(base.values, form.getValues()) })
    setBase({ listing, values, renewed: base.renewed || Object.keys(editedFields(base.values, values)).length > 0 })
  }
  useEffect(() => {
    if (renewal && !saved.current) {
      form.reset(renewal)
    }
  }, [form, renewal])

  /** Calls back with the values once they are valid and every file has arrived. */
  const whenReady = (proceed: (values: EditorValues) => unknown) => () => {
    if (photos.uploads.pending || ownership.pending) {
      return toast.error(problems('listing_photo_waiting'))
    }
    return form.handleSubmit(proceed, ({ photoKeys }) => toast.error(photoKeys?.message ?? problems('invalid_input')))()
  }

  return { form, photos, ownership, save, whenReady, renewed: base.renewed && !save.busy }
}
export type ListingEditor = ReturnType<typeof useListingEditor>
