import { memo, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { listingTexts } from '@slr/lang'
import { NumberField, TextField } from '@/components/form'
import { TimeSelect } from '@/components/notifications/TimeSelect'
import { Button, Section, Text } from '@/components/ui'
import type { EditorForm, EditorValues } from '@/hooks/listing/useListingEditor'
import { useTexts } from '@/hooks/useTexts'
import { listingEditorTexts } from '@/lang/listingEditor'
import { space } from '@/theme'

interface StayProps {
  form: EditorForm
}

const TimeField = ({ form, name, label }: StayProps & { name: 'pickUpTime' | 'returnTime', label: string }) => {
  const { value, onChange } = useController({ control: form.control, name }).field
  const none = useTexts(listingEditorTexts)('anyTime')
  return <TimeSelect label={label} none={none} value={value ?? ''} onChange={(time) => onChange(time || null)} style={styles.half} />
}

const isSet = ({ minDays, pickUpTime, returnTime, houseRules }: EditorValues) =>
  minDays !== 1 || Boolean(pickUpTime ?? returnTime ?? houseRules)

/** The optional conditions of a stay, folded until one is wanted. */
export const StaySection = memo(({ form }: StayProps) => {
  const t = useTexts(listingEditorTexts)
  const words = useTexts(listingTexts)
  const kind = useWatch({ control: form.control, name: 'type' }) === 'place' ? 'place' : 'thing'
  const inUse = useWatch({ control: form.control, compute: isSet })
  const [open, setOpen] = useState(false)
  if (inUse && !open) {
    setOpen(true)
  }

  return (
    <Section icon="rule" title={t('stay')}>
      {open
        ? (
            <>
              <NumberField form={form} name="minDays" label={t('minDays')} />
              <View style={styles.pair}>
                <TimeField form={form} name="pickUpTime" label={words(`pickUp_${kind}`)} />
                <TimeField form={form} name="returnTime" label={words(`return_${kind}`)} />
              </View>
              <TextField form={form} name="houseRules" label={words(`rules_${kind}`)} helper={t('rulesHint')} multiline />
            </>
          )
        : (
            <>
              <Text variant="small" color="muted">{t('stayHint')}</Text>
              <Button small variant="secondary" icon="add" label={t('addConditions')} onPress={() => setOpen(true)} />
            </>
          )}
    </Section>
  )
})

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.gap },
  half: { flex: 1 },
})
