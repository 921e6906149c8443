import { useNavigation } from '@react-navigation/native'
import { memo, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import type { z } from 'zod'
import { privateItemInputSchema, trackerCategories, trackerDirections, trackerSchedules, type PrivateItemInput } from '@slr/contract'
import { AmountField, ChoiceField, CurrencyField, DateField, defaultCurrency, LeaveGuard, TextField } from '@/components/form'
import { WhenOpen } from '@/components/tracker/WhenOpen'
import { Button, Card, EmptyState, Screen } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useDeviceToday, useTrackerAction } from '@/hooks/useTracker'
import { useUser } from '@/hooks/useUser'
import { useZodForm, type Form } from '@/hooks/useZodForm'
import { commonTexts } from '@/lang/common'
import { trackerTexts } from '@/lang/tracker'
import type { ScreenProps } from '@/navigation/types'
import { askForNotifications } from '@/stores/notifications/permission'
import { addItem, deleteItem, findItem, updateItem } from '@/stores/tracker'
import { space } from '@/theme'

interface ItemFormProps {
  id?: string
}

interface ItemFieldsProps {
  form: Form<z.input<typeof privateItemInputSchema>, PrivateItemInput>
  isNew: boolean
}

const ItemFields = memo(({ form, isNew }: ItemFieldsProps) => {
  const t = useTexts(trackerTexts)
  const currency = useWatch({ control: form.control, name: 'currency' })
  const options = <Value extends Parameters<typeof t>[0]>(values: readonly Value[]) => values.map((value) => ({ value, label: t(value) }))
  return (
    <Card style={styles.fields}>
      <TextField form={form} name="title" label={t('title')} />
      <View style={styles.money}>
        <AmountField form={form} name="amountMinor" label={t('amount')} currency={currency} right={null} style={styles.amount} />
        <CurrencyField form={form} name="currency" style={styles.currency} />
      </View>
      <ChoiceField form={form} name="direction" label={t('direction')} options={options(trackerDirections)} />
      <ChoiceField form={form} name="category" label={t('category')} options={options(trackerCategories)} />
      <ChoiceField form={form} name="schedule" label={t('schedule')} options={options(trackerSchedules)} />
      <DateField form={form} name="nextDue" label={t(isNew ? 'firstDue' : 'nextDue')} />
    </Card>
  )
})

const ItemForm = ({ id }: ItemFormProps) => {
  const t = useTexts(trackerTexts)
  const common = useTexts(commonTexts)
  const navigation = useNavigation()
  const { plan } = useUser()
  const today = useDeviceToday()
  const [item] = useState(() => (id ? findItem(id) : undefined))
  const blank = { title: '', currency: defaultCurrency(), direction: 'owed_by_me', category: 'bill', schedule: 'monthly', nextDue: today } as const
  const form = useZodForm(privateItemInputSchema, item ?? blank)

  const leave = () => (item?.done ? navigation.goBack() : navigation.navigate('Home', { screen: 'Tracker' }, { pop: true }))
  const save = useTrackerAction(async (input: PrivateItemInput) => {
    await (item ? updateItem(item, input) : addItem(input, plan))
    void askForNotifications()
  }, { form, onDone: leave })
  const remove = useTrackerAction((itemId: string) => {
    // Deleting also drops any edits, without a question.
    form.reset()
    return deleteItem(itemId)
  }, { onDone: leave })

  if (id && !item) {
    return <Screen local title={t('editItem')}><EmptyState icon="search-off" title={common('gone')} message={common('goneHint')} /></Screen>
  }
  return (
    <Screen local title={t(item ? 'editItem' : 'newItem')} footer={<Button label={common('save')} busy={save.busy} onPress={form.handleSubmit(save.run)} />}>
      <LeaveGuard form={form} />
      <ItemFields form={form} isNew={!item} />
      {item && <Button danger variant="text" icon="delete-outline" label={common('delete')} onPress={() => remove.run(item.id)} />}
    </Screen>
  )
}

const TrackerItemScreen = ({ route }: ScreenProps<'TrackerItem'>) => <WhenOpen><ItemForm id={route.params?.id} /></WhenOpen>

const styles = StyleSheet.create({
  fields: { gap: space.lg },
  money: { flexDirection: 'row', gap: space.gap },
  amount: { flex: 3 },
  currency: { flex: 2 },
})

export default TrackerItemScreen
