import { useNavigation } from '@react-navigation/native'
import { Menu, Pill, Row } from '@/components/ui'
import { useComingUp } from '@/hooks/useComingUp'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { comingUpTexts } from '@/lang/comingUp'

/** The way to Coming up, with its answer in one line. */
export const ComingUpRow = () => {
  const t = useTexts(comingUpTexts)
  const format = useFormat()
  const navigation = useNavigation()
  const { payments, totals, lastDay, hasDeals } = useComingUp()
  const [field, words] = totals.some(({ payMinor }) => payMinor > 0)
    ? ['payMinor', 'summaryPay'] as const
    : ['receiveMinor', 'summaryReceive'] as const
  const amounts = totals.filter((total) => total[field] > 0).map((total) => format.money(total[field], total.currency)).join(' + ')
  const summary = amounts ? t(words, { amounts, date: format.day(lastDay, 'short') }) : t('empty')
  const count = payments.filter(({ status }) => status === 'overdue').length
  return (
    <Menu>
      <Row
        icon="event"
        title={t('title')}
        detail={hasDeals ? summary : t('dueGroup')}
        right={count > 0 && <Pill tone="bad" label={t('summaryOverdue', { count })} />}
        onPress={() => navigation.navigate('ComingUp')}
      />
    </Menu>
  )
}
