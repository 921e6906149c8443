import { useEffect, useRef, useState } from 'react'
import { useWatch } from 'react-hook-form'
import type { z } from 'zod'
import { MAX_LISTING_PHOTOS, MAX_REVIEW_PAGES, newListingSchema, problem, type Listing } from '@slr/contract'
import { problemTexts } from '@slr/lang'
import { listingService } from '@/services/listingService'
import { editorValuesOf, listingDrafts, type EditorValues, type ListingDraft } from '@/stores/listingDrafts'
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

/** The draft to go on from: undefined while it is read, and null where there is none. One that its listing has outrun is ignored. */
export const useStoredDraft = (listing?: Listing) => {
  const accountId = useUser().id
  const [draft, setDraft] = useState<ListingDraft | null>()
  const [basedOn] = useState(listing?.updatedAt)
  const stored = listingDrafts[listing ? 'edit' : 'new']
  useEffect(() => {
    void stored.read(accountId).then((found) => setDraft(found?.basedOn === basedOn ? found : null))
  }, [stored, accountId, basedOn])

  const discard = async () => {
    await stored.remove(accountId)
    setDraft(null)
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

/** The editor's form and uploads. Every change goes to the draft, until the listing is saved. */
export const useListingEditor = ({ listing, draft, currency, onSaved }: EditorOptions) => {
  const problems = useTexts(problemTexts)
  const accountId = useUser().id
  const [start] = useState(() => (listing ? editorValuesOf(listing) : blankValues(currency)))
  const [basedOn] = useState(listing?.updatedAt)
  const form = useZodForm(editorSchema, draft?.values ?? start)
  const photos = usePhotoUploads(form)
  const ownership = useUploads({ kind: 'ownership', max: MAX_REVIEW_PAGES })
  const stored = listingDrafts[listing ? 'edit' : 'new']
  const saved = useRef(false)

  useEffect(() => form.subscribe({
    formState: { values: true },
    callback: ({ values }) => {
      const changed = JSON.stringify({ ...start, ...values }) !== JSON.stringify(start)
      if (!saved.current) {
        void (changed ? stored.write({ values, basedOn }, accountId) : stored.remove(accountId))
      }
    },
  }), [form, stored, accountId, start, basedOn])

  const save = useAction(async ({ values, repriceRentals }: { values: EditorValues, repriceRentals?: boolean }) => {
    const body = { ...values, ownershipDocIds: ownership.ids }
    const result = showListing(await (listing ? listingService.update(listing.id, { ...body, repriceRentals }) : listingService.create(body)))
    saved.current = true
    await stored.remove(accountId)
    return result
  }, { form, onDone: onSaved })

  // The draft holds only photos that have arrived.
  useAskBeforeLeaving((photos.uploads.held || ownership.held) && !save.busy, 'dropFiles')

  /** Calls back with the values once they are valid and every file has arrived. */
  const whenReady = (proceed: (values: EditorValues) => unknown) => () => {
    if (photos.uploads.pending || ownership.pending) {
      return toast.error(problems('listing_photo_waiting'))
    }
    return form.handleSubmit(proceed, ({ photoKeys }) => toast.error(photoKeys?.message ?? problems('invalid_input')))()
  }

  return { form, photos, ownership, save, whenReady }
}
export type ListingEditor = ReturnType<typeof useListingEditor>
