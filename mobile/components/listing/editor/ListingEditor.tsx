import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import type { Listing } from '@slr/contract'
import { productTexts } from '@slr/lang'
import { changesPrice } from '@slr/rules'
import { OwnershipSection } from '@/components/badges'
import { defaultCurrency } from '@/components/form'
import { Later } from '@/components/Later'
import { Button, ButtonRow, Dialog, Notice, Placeholders, Screen, Text } from '@/components/ui'
import { useListingEditor, useStoredDraft, type EditorValues } from '@/hooks/listing/useListingEditor'
import { useTexts } from '@/hooks/useTexts'
import { useOwnerBadgeWarning } from '@/hooks/useVerification'
import { commonTexts } from '@/lang/common'
import { listingEditorTexts } from '@/lang/listingEditor'
import type { ListingDraft } from '@/stores/listingDrafts'
import { PhotosSection } from './PhotosSection'
import { Preview } from './Preview'
import { PriceSection } from './PriceSection'
import { ProtectedSection, RequirementsSection, VisibilitySection, WhatSection, WhereSection } from './sections'
import { StaySection } from './StaySection'

interface ListingEditorProps {
  title: string
  /** Absent for a new listing. */
  listing?: Listing
  /** The owner came to send proof of ownership, which otherwise stands last. */
  ownershipFirst: boolean
  onSaved: (listing: Listing) => void
}

interface EditorFormProps extends ListingEditorProps {
  draft: ListingDraft | null
  onDiscard: () => unknown
}

const EditorForm = ({ title, listing, ownershipFirst, draft, onDiscard, onSaved }: EditorFormProps) => {
  const t = useTexts(listingEditorTexts)
  const common = useTexts(commonTexts)
  const product = useTexts(productTexts)
  const { form, photos, ownership, save, whenReady, renewed } = useListingEditor({ listing, draft, currency: defaultCurrency(), onSaved })
  const type = useWatch({ control: form.control, name: 'type' })
  const acceptsBadgeLoss = useOwnerBadgeWarning(listing?.id)
  const [previewed, setPreviewed] = useState<EditorValues>()
  const [repriced, setRepriced] = useState<EditorValues>()
  const count = listing?.repriceable ?? 0

  const submit = async (values: EditorValues) => {
    if (!await acceptsBadgeLoss(values)) {
      return
    }
    if (listing && count > 0 && changesPrice(listing, values)) {
      setRepriced(values)
    } else {
      // A rental that arrived unseen keeps the price at which it was asked for.
      await save.run({ values, repriceRentals: false })
    }
  }

  const answer = (values: EditorValues, repriceRentals: boolean) => {
    setRepriced(undefined)
    return save.run({ values, repriceRentals })
  }

  const proof = <OwnershipSection listingId={listing?.id} type={type} uploads={ownership} />

  return (
    <Screen
      title={title}
      footer={(
        <ButtonRow>
          <Button variant="secondary" label={t('preview')} onPress={whenReady(setPreviewed)} />
          <Button needsServer label={listing ? common('save') : t('publish')} busy={save.busy} onPress={whenReady(submit)} />
        </ButtonRow>
      )}
    >
      {draft && <Notice icon="history" message={t('draftRestored')} action={{ label: t('discardDraft'), onPress: onDiscard }} />}
      {renewed && <Notice tone="waiting" icon="sync" message={t('renewed')} />}
      {photos.expiredCount > 0 && <Notice tone="waiting" message={t('photosExpired', { count: photos.expiredCount })} />}
      {ownershipFirst && proof}
      <WhatSection form={form} />
      <PhotosSection form={form} photos={photos} listing={listing} />
      <PriceSection form={form} />
      <Later>
        <WhereSection form={form} />
        <StaySection form={form} />
        <RequirementsSection form={form} />
        <ProtectedSection form={form} />
        <VisibilitySection form={form} listing={listing} />
        {!ownershipFirst && proof}
        <Notice tone="neutral" message={product('disclaimer')} />
      </Later>

      {previewed && <Preview values={previewed} listing={listing} onClose={() => setPreviewed(undefined)} />}
      {repriced && (
        <Dialog title={t('repriceTitle')} closeLabel={common('cancel')} onClose={() => setRepriced(undefined)}>
          <Text>{t('repriceMessage', { count })}</Text>
          <Button small label={t('reprice', { count })} onPress={() => answer(repriced, true)} />
          <Button small variant="secondary" label={t('keepPrices', { count })} onPress={() => answer(repriced, false)} />
        </Dialog>
      )}
    </Screen>
  )
}

/** The listing editor, going on from a draft where there is one. */
export const ListingEditor = (props: ListingEditorProps) => {
  const { draft, discard } = useStoredDraft(props.listing)
  return draft === undefined
    ? <Screen title={props.title}><Placeholders count={0} /></Screen>
    : <EditorForm key={draft ? 'draft' : 'fresh'} {...props} draft={draft} onDiscard={discard} />
}
