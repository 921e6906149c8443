import { useFieldArray } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { MAX_PAY_LINES, type PayTo } from '@slr/contract'
import { LeaveGuard, TextField } from '@/components/form'
import { inOneLine } from '@/components/ledger/PayTo'
import { Button, Card, IconButton, Inline, Notice, Pending, Screen, Section, Stack, Tag } from '@/components/ui'
import { useOwnPayTo, usePayToForm } from '@/hooks/usePayTo'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { payToTexts } from '@/lang/payTo'
import type { ScreenProps } from '@/navigation/types'

interface EditorProps {
  current: PayTo
  onDone: () => void
}

const USUAL_LABELS = ['IBAN', 'PayPal', 'UPI', 'Pix']

const Editor = ({ current, onDone }: EditorProps) => {
  const t = useTexts(payToTexts)
  const common = useTexts(commonTexts)
  const { form, busy, submit, newer } = usePayToForm(current, onDone)
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' })
  const add = (label: string) => append({ label, value: '' }, { focusName: `lines.${fields.length}.${label ? 'value' : 'label'}` })

  return (
    <Screen title={t('own')} footer={<Button needsServer label={common('save')} busy={busy} onPress={submit} />}>
      <LeaveGuard form={form} />
      <Notice icon="lock-outline" message={t('ownHint')} />
      {newer && <Notice tone="waiting" title={t('newer')} message={inOneLine(newer) || t('noLines')} />}
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Stack gap="sm">
            <View style={styles.head}>
              <TextField
                form={form}
                name={`lines.${index}.label`}
                label={t('label', { number: index + 1 })}
                maxLength={30}
                style={styles.label}
              />
              <IconButton
                icon="delete-outline"
                color="muted"
                label={common('removeItem', { name: t('line', { number: index + 1 }) })}
                onPress={() => remove(index)}
              />
            </View>
            <TextField form={form} name={`lines.${index}.value`} label={t('details')} autoCapitalize="none" autoCorrect={false} />
          </Stack>
        </Card>
      ))}
      {fields.length < MAX_PAY_LINES && (
        <Section title={t('add')} icon="account-balance">
          <Inline>
            {[...USUAL_LABELS, t('holder')].map((label) => <Tag key={label} icon="add" label={label} onPress={() => add(label)} />)}
            <Tag icon="add" label={t('other')} onPress={() => add('')} />
          </Inline>
        </Section>
      )}
    </Screen>
  )
}

const PayToScreen = ({ navigation }: ScreenProps<'PayTo'>) => {
  const t = useTexts(payToTexts)
  const query = useOwnPayTo()
  return query.data
    ? <Editor current={query.data} onDone={navigation.goBack} />
    : <Screen title={t('own')}><Pending query={query} /></Screen>
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
})

export default PayToScreen
