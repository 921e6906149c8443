import { StyleSheet, View } from 'react-native'
import type { ComingUp } from '@slr/rules'
import { Card, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { comingUpTexts } from '@/lang/comingUp'
import { space } from '@/theme'

const SIDES = [{ label: 'toPay', field: 'payMinor', color: 'text' }, { label: 'toReceive', field: 'receiveMinor', color: 'success' }] as const

/** What goes out and what comes in, one line for each currency. */
export const Totals = ({ totals, lastDay }: Pick<ComingUp, 'totals' | 'lastDay'>) => {
  const t = useTexts(comingUpTexts)
  const format = useFormat()
  return (
    <Card>
      <Text variant="label">{t('nextDays', { date: format.day(lastDay) })}</Text>
      <View style={styles.sides}>
        {SIDES.map(({ label, field, color }) => {
          const sums = totals.filter((total) => total[field] > 0)
          return (
            <View key={field} accessible style={styles.side}>
              <Text variant="small" color="muted">{t(label)}</Text>
              {sums.length === 0 && <Text variant="amount" color="muted">{t('nothing')}</Text>}
              {sums.map((sum) => <Text key={sum.currency} variant="amount" color={color}>{format.money(sum[field], sum.currency)}</Text>)}
            </View>
          )
        })}
      </View>
      <Text variant="caption" color="muted">{t('hint')}</Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  side: { flexGrow: 1, minWidth: '40%' },
})
