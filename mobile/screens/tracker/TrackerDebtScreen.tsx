import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { debtPaymentInputSchema, type DebtPaymentInput, type PrivateItem } from '@slr/contract'
import { compareDays, debtBalance, debtTotal, nextAmountOf, paidOnDebt } from '@slr/rules'
import { AmountField, DateField } from '@/components/form'
import { WhenOpen } from '@/components/tracker/WhenOpen'
import { Button, Card, Dialog, EmptyState, Fact, HeaderButton, IconButton, Pill, Row, Screen, Section, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { useDeviceToday, useTrackerAction } from '@/hooks/useTracker'
import { unsavedIn, useZodForm } from '@/hooks/useZodForm'
import { commonTexts } from '@/lang/common'
import { trackerTexts } from '@/lang/tracker'
import type { ScreenProps } from '@/navigation/types'
import { confirm } from '@/stores/confirm'
import { findItem, recordPayment, removePayment, useTracker } from '@/stores/tracker'

interface DebtProps {
  item: PrivateItem
}

const PaymentDialog = ({ item, onClose }: DebtProps & { onClose: () => void }) => {
  const t = useTexts(trackerTexts)
  const common = useTexts(commonTexts)
  const today = useDeviceToday()
  const form = useZodForm(debtPaymentInputSchema, { amountMinor: nextAmountOf(item), paidOn: today })
  const save = useTrackerAction((payment: DebtPaymentInput) => recordPayment(item.id, payment), { form, onDone: onClose })
  const action = { label: common('save'), busy: save.busy, onPress: form.handleSubmit(save.run) }
  return (
    <Dialog title={t('record')} onClose={onClose} action={action} unsaved={unsavedIn(form)}>
      <AmountField form={form} name="amountMinor" label={t('amountPaid')} currency={item.currency} selectTextOnFocus />
      <DateField form={form} name="paidOn" label={t('paidOn')} max={today} />
    </Dialog>
  )
}

const Summary = ({ item }: DebtProps) => {
  const t = useTexts(trackerTexts)
  const format = useFormat()
  const { person, direction, currency, nextDue, schedule, done } = item
  const money = (minor: number) => format.money(minor, currency)
  const [totalMinor, balanceMinor] = [debtTotal(item), debtBalance(item)]
  return (
    <Card>
      <Text color="muted">{person ? t(`${direction}_person`, { person }) : t(direction)}</Text>
      <Text variant="display">{money(balanceMinor ?? nextAmountOf(item))}</Text>
      {done && <Pill tone={balanceMinor === 0 ? 'good' : 'neutral'} label={t(balanceMinor === 0 ? 'paidOff' : 'archived')} />}
      {!done && <Fact label={t('nextDue')} value={format.day(nextDue)} />}
      {!done && schedule !== 'once' && <Fact label={t('nextPayment')} value={money(nextAmountOf(item))} />}
      {schedule !== 'once' && <Fact label={t('schedule')} value={t(schedule)} />}
      {totalMinor !== undefined && <Fact label={t('atFirst')} value={money(totalMinor)} />}
      <Fact label={t('paidSoFar')} value={money(paidOnDebt(item))} />
    </Card>
  )
}

const Log = ({ item: { id, currency, payments = [] } }: DebtProps) => {
  const t = useTexts(trackerTexts)
  const common = useTexts(commonTexts)
  const format = useFormat()
  const remove = useTrackerAction(async (payment: { id: string, words: string }) =>
    await confirm({ title: t('removeTitle'), message: payment.words, confirmLabel: common('delete'), danger: true })
    && removePayment(id, payment.id))
  return (
    <Section icon="history" title={t('payments')}>
      {payments.length === 0 && <Text color="muted">{t('noPayments')}</Text>}
      {[...payments].reverse().sort((a, b) => compareDays(b.paidOn, a.paidOn)).map((payment) => {
        const [amount, day] = [format.money(payment.amountMinor, currency), format.day(payment.paidOn)]
        const words = t('payment', { amount, day })
        const button = { label: common('removeItem', { name: words }), onPress: () => remove.run({ id: payment.id, words }) }
        return <Row key={payment.id} title={amount} detail={day} right={<IconButton icon="delete-outline" color="muted" {...button} />} />
      })}
    </Section>
  )
}

const Debt = ({ id }: { id: string }) => {
  const t = useTexts(trackerTexts)
  const common = useTexts(commonTexts)
  const navigation = useNavigation()
  const item = useTracker(() => findItem(id))
  const [paying, setPaying] = useState(false)
  if (item?.category !== 'debt') {
    return <Screen local title={t('debt')}><EmptyState icon="search-off" title={common('gone')} message={common('goneHint')} /></Screen>
  }
  const share = () => navigation.navigate('NewLoan', { role: item.direction === 'owed_to_me' ? 'lender' : 'borrower', debtId: id })
  return (
    <Screen
      local
      title={item.title}
      actions={<HeaderButton icon="edit" label={t('editItem')} onPress={() => navigation.navigate('TrackerItem', { id })} />}
      footer={!item.done && <Button label={t('record')} onPress={() => setPaying(true)} />}
    >
      <Summary item={item} />
      <Log item={item} />
      {!item.done && (
        <Card>
          <Text variant="small" color="muted">{t('shareHint')}</Text>
          <Button small variant="secondary" icon="share" label={t('share')} onPress={share} />
        </Card>
      )}
      {paying && <PaymentDialog item={item} onClose={() => setPaying(false)} />}
    </Screen>
  )
}

const TrackerDebtScreen = ({ route }: ScreenProps<'TrackerDebt'>) => <WhenOpen><Debt id={route.params.id} /></WhenOpen>

export default TrackerDebtScreen
