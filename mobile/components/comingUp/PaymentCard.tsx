import { StyleSheet } from 'react-native'
import type { ComingPayment } from '@slr/rules'
import { Card, Inline, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { comingUpTexts } from '@/lang/comingUp'
import { navigationRef, openDeal } from '@/navigation/navigate'

interface PaymentCardProps {
  payment: ComingPayment
}

const TONES = { overdue: 'bad', grace: 'waiting', today: 'waiting', later: undefined } as const

/** One payment to make or to receive. A tap opens its loan, rental or Tracker item. */
export const PaymentCard = ({ payment }: PaymentCardProps) => {
  const t = useTexts(comingUpTexts)
  const format = useFormat()
  const { source, refId, title, other, youPay, dueDate, amountMinor, currency, status } = payment
  const who = other ? t(youPay ? 'payTo' : 'receiveFrom', { name: other }) : t(youPay ? 'pay' : 'receive')
  const open = () => (source === 'tracker' || source === 'debt'
    ? navigationRef.navigate(source === 'debt' ? 'TrackerDebt' : 'TrackerItem', { id: refId })
    : openDeal(source, refId))
  return (
    <Card onPress={open} style={styles.card}>
      <Inline spread style={styles.top}>
        <Text variant="strong" numberOfLines={2} style={styles.title}>{title ?? who}</Text>
        <Text variant="strong" color={youPay ? 'text' : 'success'}>{format.money(amountMinor, currency)}</Text>
      </Inline>
      <Text variant={TONES[status] ? 'label' : 'small'} tone={TONES[status]}>{t(status, { date: format.day(dueDate) })}</Text>
      <Text variant="caption" color="muted">{title ? `${t(source)} · ${who}` : t(source)}</Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  top: { rowGap: 0 },
  title: { flexShrink: 1 },
})
