import { useFieldArray, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { MAX_INSTALLMENTS } from '@slr/contract'
import { dayIn } from '@slr/rules'
import { AmountField, DateField, SwitchField } from '@/components/form'
import { Button, Card, IconButton, Stack } from '@/components/ui'
import type { OfferForm } from '@/hooks/loans/useOfferForm'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { loanFormTexts } from '@/lang/loans/form'

interface PriorPaymentsProps {
  form: OfferForm
}

/** For a loan that began outside the app: what has been repaid so far. */
export const PriorPayments = ({ form }: PriorPaymentsProps) => {
  const t = useTexts(loanFormTexts)
  const common = useTexts(commonTexts)
  const { control } = form
  const { fields, append, remove } = useFieldArray({ control, name: 'priorPayments' })
  const [alreadyFunded, currency, startDate, timeZone] = useWatch({ control, name: ['alreadyFunded', 'currency', 'startDate', 'timeZone'] })
  const today = dayIn(new Date(), timeZone)
  return (
    <Card>
      <Stack gap="md">
        <SwitchField form={form} name="alreadyFunded" label={t('alreadyFunded')} helper={t('alreadyFundedHint')} />
        {alreadyFunded && fields.map(({ id }, index) => {
          const label = t('priorAmount', { number: index + 1 })
          return (
            <View key={id} style={styles.payment}>
              <Stack style={styles.fields}>
                <AmountField form={form} name={`priorPayments.${index}.amountMinor`} label={label} currency={currency} />
                <DateField form={form} name={`priorPayments.${index}.paidOn`} label={t('priorDate', { number: index + 1 })} min={startDate} max={today} />
              </Stack>
              <IconButton icon="close" color="muted" label={common('removeItem', { name: label })} onPress={() => remove(index)} />
            </View>
          )
        })}
        {alreadyFunded && fields.length < MAX_INSTALLMENTS && <Button small variant="secondary" icon="add" label={t('addPrior')} onPress={() => append({})} />}
      </Stack>
    </Card>
  )
}

const styles = StyleSheet.create({
  payment: { flexDirection: 'row', alignItems: 'center' },
  fields: { flex: 1 },
})
