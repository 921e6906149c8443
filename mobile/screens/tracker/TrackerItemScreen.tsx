import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { z } from 'zod'
import { privateItemInputSchema, type PrivateItemInput } from '@slr/contract'
import { relevantInput } from '@slr/rules'
import { defaultCurrency, LeaveGuard } from '@/components/form'
import { ItemFields } from '@/components/tracker/ItemFields'
import { WhenOpen } from '@/components/tracker/WhenOpen'
import { Button, EmptyState, Screen } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useDeviceToday, useTrackerAction } from '@/hooks/useTracker'
import { useUser } from '@/hooks/useUser'
import { useZodForm } from '@/hooks/useZodForm'
import { commonTexts } from '@/lang/common'
import { trackerTexts } from '@/lang/tracker'
import type { ScreenProps } from '@/navigation/types'
import { askForNotifications } from '@/stores/notifications/permission'
import { addItem, deleteItem, findItem, updateItem } from '@/stores/tracker'

interface ItemFormProps {
  id?: string
}

const formSchema = z.custom<Partial<PrivateItemInput>>().transform((typed): unknown => relevantInput(typed)).pipe(privateItemInputSchema)

const ItemForm = ({ id }: ItemFormProps) => {
  const t = useTexts(trackerTexts)
  const common = useTexts(commonTexts)
  const navigation = useNavigation()
  const { plan } = useUser()
  const today = useDeviceToday()
  const [item] = useState(() => (id ? findItem(id) : undefined))
  const blank = {
    title: '',
    currency: defaultCurrency(),
    direction: 'owed_by_me',
    category: 'bill',
    schedule: 'monthly',
    nextDue: today,
  } as const
  const form = useZodForm(formSchema, item ?? blank)

  const toList = () => navigation.navigate('Home', { screen: 'Tracker' }, { pop: true })
  const save = useTrackerAction(async (input: PrivateItemInput) => {
    const saved = await (item ? updateItem(item, input, plan) : addItem(input, plan))
    void askForNotifications()
    return saved
  }, { form, onDone: (saved) => (saved?.done || saved?.category === 'debt' ? navigation.goBack() : toList()) })
  const remove = useTrackerAction((itemId: string) => {
    // Deleting also drops any edits, without a question.
    form.reset()
    return deleteItem(itemId)
  }, { onDone: () => (item?.done && item.category !== 'debt' ? navigation.goBack() : toList()) })

  if (id && !item) {
    return <Screen local title={t('editItem')}><EmptyState icon="search-off" title={common('gone')} message={common('goneHint')} /></Screen>
  }
  return (
    <Screen
      local
      title={t(item ? 'editItem' : 'newItem')}
      footer={<Button label={common('save')} busy={save.busy} onPress={form.handleSubmit(save.run)} />}
    >
      <LeaveGuard form={form} />
      <ItemFields form={form} item={item} />
      {item && <Button danger variant="text" icon="delete-outline" label={common('delete')} onPress={() => remove.run(item.id)} />}
    </Screen>
  )
}

const TrackerItemScreen = ({ route }: ScreenProps<'TrackerItem'>) => <WhenOpen><ItemForm id={route.params?.id} /></WhenOpen>

export default TrackerItemScreen
