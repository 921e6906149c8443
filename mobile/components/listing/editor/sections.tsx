import { memo } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { View } from 'react-native'
import { listingTypeSchema, requiredDocSchema, type Listing } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import { Checkbox, ChoiceField, SwitchField, TextField } from '@/components/form'
import { Section } from '@/components/ui'
import type { EditorForm } from '@/hooks/listing/useListingEditor'
import { useTexts } from '@/hooks/useTexts'
import { listingEditorTexts } from '@/lang/listingEditor'
import { ownListingTexts } from '@/lang/ownListings'
import { FeatureInput } from '../FeatureInput'
import { LocationInput } from '../LocationInput'
import { typeIcons } from '../parts'

interface SectionProps {
  form: EditorForm
}

export const WhatSection = memo(({ form }: SectionProps) => {
  const t = useTexts(listingEditorTexts)
  const words = useTexts(listingTexts)
  const types = listingTypeSchema.options.map((value) => ({ value, label: words(value), icon: typeIcons[value] }))
  return (
    <Section icon="edit-note" title={t('what')}>
      <ChoiceField form={form} name="type" hideLabel label={t('type')} options={types} />
      <TextField form={form} name="title" label={t('title')} />
      <TextField form={form} name="description" label={t('description')} helper={t('optional')} multiline />
    </Section>
  )
})

const LocationField = ({ form }: SectionProps) => {
  const t = useTexts(listingEditorTexts)
  const { field: { ref, value, onChange }, fieldState } = useController({ control: form.control, name: 'locationText' })
  return <LocationInput ref={ref} value={value} onChange={onChange} helper={t('locationHint')} error={fieldState.error?.message} />
}

const FeaturesField = ({ form }: SectionProps) => {
  const { field: { value, onChange }, fieldState } = useController({ control: form.control, name: 'features' })
  return <FeatureInput inForm value={value} onChange={onChange} error={fieldState.error?.message} />
}

export const WhereSection = memo(({ form }: SectionProps) => {
  const t = useTexts(listingEditorTexts)
  return (
    <Section icon="place" title={t('where')}>
      <LocationField form={form} />
      <FeaturesField form={form} />
    </Section>
  )
})

export const RequirementsSection = memo(({ form }: SectionProps) => {
  const t = useTexts(listingEditorTexts)
  const words = useTexts(listingTexts)
  const { value, onChange } = useController({ control: form.control, name: 'requiredDocs' }).field
  const kinds = requiredDocSchema.options
  return (
    <Section icon="badge" title={t('requirements')}>
      <View>
        {kinds.map((kind) => (
          <Checkbox
            key={kind}
            label={words(`needs_${kind}`)}
            value={value.includes(kind)}
            onChange={(wanted) => onChange(kinds.filter((other) => (other === kind ? wanted : value.includes(other))))}
          />
        ))}
      </View>
      {value.includes('id') && (
        <SwitchField form={form} name="acceptsVerifiedIdentity" label={t('acceptBadge')} helper={t('acceptBadgeHint')} />
      )}
    </Section>
  )
})

export const ProtectedSection = memo(({ form }: SectionProps) => {
  const t = useTexts(listingEditorTexts)
  const protects = useWatch({ control: form.control, name: 'protectOnlyAfterPayment' })
  return (
    <Section icon="lock" title={t('protectedDetails')}>
      <TextField form={form} name="protectedDetails" label={t('protectedLabel')} helper={t('optional')} multiline autoCorrect={false} />
      <SwitchField form={form} name="protectOnlyAfterPayment" label={t('protect')} helper={t(protects ? 'protectOn' : 'protectOff')} />
    </Section>
  )
})

export const VisibilitySection = memo(({ form, listing }: SectionProps & { listing?: Listing }) => {
  const t = useTexts(listingEditorTexts)
  const own = useTexts(ownListingTexts)
  const isPublic = useWatch({ control: form.control, name: 'visibility' }) === 'public'
  const privateHint = listing?.visibility === 'public' ? 'newLinkHint' : 'privateHint'
  return (
    <Section icon="visibility" title={t('visibility')}>
      <ChoiceField
        form={form}
        name="visibility"
        hideLabel
        label={t('visibilityLabel')}
        helper={t(isPublic ? 'publicHint' : privateHint)}
        options={[{ value: 'public', label: own('public'), icon: 'public' }, { value: 'private', label: own('private'), icon: 'lock' }]}
      />
    </Section>
  )
})
