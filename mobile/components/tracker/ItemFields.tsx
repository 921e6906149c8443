import { memo, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { trackerCategories, trackerDirections, type PrivateItem, type PrivateItemInput } from '@slr/contract'
import { AmountField, Choice, ChoiceField, CurrencyField, DateField, TextField } from '@/components/form'
import { Button, Card } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import type { Form } from '@/hooks/useZodForm'
import { trackerTexts } from '@/lang/tracker'
import { space } from '@/theme'

type Schedule = PrivateItem['schedule']

interface FieldsProps {
  form: Form<Partial<PrivateItemInput>, PrivateItemInput>
  /** Absent for a new one. */
  item?: PrivateItem
}

/** The four common schedules, each with the rarer ones that stand behind it. */
const families: [Schedule, ...Schedule[]][] = [['once'], ['weekly', 'two_weekly', 'four_weekly'], ['monthly', 'quarterly'], ['yearly']]

const useOptions = () => {
  const t = useTexts(trackerTexts)
  return <Value extends Parameters<typeof t>[0]>(values: readonly Value[]) => values.map((value) => ({ value, label: t(value) }))
}

/** What only some repeating items need, folded until it is asked for or in use. */
const Repeats = ({ form, item, family }: FieldsProps & { family: Schedule[] }) => {
  const t = useTexts(trackerTexts)
  const [currency = '', nextDue, endDate] = useWatch({ control: form.control, name: ['currency', 'nextDue', 'endDate'] })
  const [open, setOpen] = useState(() => Boolean(endDate || item?.nextAmountMinor || form.getValues('schedule') !== family[0]))
  if (!open) {
    return <Button small variant="text" icon="expand-more" label={t('more')} onPress={() => setOpen(true)} />
  }
  const dropEnd = () => form.setValue('endDate', '', { shouldDirty: true })
  const intervals = family.flatMap((value) => (value === 'once' || value === 'yearly' ? [] : { value, label: t(`every_${value}`) }))
  return (
    <>
      {intervals.length > 0 && <ChoiceField form={form} name="schedule" label={t('every')} options={intervals} />}
      <AmountField form={form} name="nextAmountMinor" label={t('nextAmount')} helper={t('nextAmountHint')} currency={currency} />
      <View>
        <DateField form={form} name="endDate" label={t('endDate')} min={nextDue} />
        {!!endDate && <Button small variant="text" label={t('noEnd')} onPress={dropEnd} />}
      </View>
    </>
  )
}

export const ItemFields = memo(({ form, item }: FieldsProps) => {
  const t = useTexts(trackerTexts)
  const options = useOptions()
  const [currency = '', category, schedule] = useWatch({ control: form.control, name: ['currency', 'category', 'schedule'] })
  const family = families.find((members) => members.some((member) => member === schedule)) ?? []
  const isDebt = category === 'debt'
  const repeats = schedule !== 'once'
  // Logged payments are in this currency, and belong to a debt.
  const hasLog = Boolean(item?.payments?.length)
  const [scheduleChosen, setScheduleChosen] = useState(Boolean(item))

  // The amount of a new debt is most often the whole of it, and that of a bill comes every month.
  const chooseCategory = (value: PrivateItem['category']) => {
    form.setValue('category', value, { shouldDirty: true })
    if (!scheduleChosen) {
      form.setValue('schedule', value === 'debt' ? 'once' : 'monthly')
    }
  }
  const chooseSchedule = (value: Schedule) => {
    form.setValue('schedule', value, { shouldDirty: true })
    setScheduleChosen(true)
  }

  return (
    <Card style={styles.fields}>
      <TextField form={form} name="title" label={t('title')} />
      <View style={styles.money}>
        <AmountField
          form={form}
          name="amountMinor"
          label={t(isDebt && repeats ? 'eachPayment' : 'amount')}
          currency={currency}
          right={null}
          style={styles.amount}
        />
        <CurrencyField form={form} name="currency" disabled={hasLog} style={styles.currency} />
      </View>
      <ChoiceField form={form} name="direction" label={t('direction')} options={options(trackerDirections)} />
      {!hasLog && <Choice label={t('category')} options={options(trackerCategories)} value={category} onChange={chooseCategory} />}
      {isDebt && <TextField form={form} name="person" label={t('person')} autoCapitalize="words" />}
      <Choice label={t('schedule')} options={options(families.map(([common]) => common))} value={family[0]} onChange={chooseSchedule} />
      {isDebt && repeats && <AmountField form={form} name="totalMinor" label={t('total')} helper={t('totalHint')} currency={currency} />}
      <DateField form={form} name="nextDue" label={t(item ? 'nextDue' : 'firstDue')} />
      {repeats && <Repeats form={form} item={item} family={family} />}
    </Card>
  )
})

const styles = StyleSheet.create({
  fields: { gap: space.lg },
  money: { flexDirection: 'row', gap: space.gap },
  amount: { flex: 3 },
  currency: { flex: 2 },
})
