import type { ComingUp } from '@slr/rules'
import { OutAndIn } from '@/components/OutAndIn'
import { Card, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { comingUpTexts } from '@/lang/comingUp'

export const Totals = ({ totals, lastDay }: Pick<ComingUp, 'totals' | 'lastDay'>) => {
  const t = useTexts(comingUpTexts)
  const format = useFormat()
  return (
    <Card>
      <Text variant="label">{t('nextDays', { date: format.day(lastDay) })}</Text>
      <OutAndIn
        totals={totals}
        sides={[{ label: t('toPay'), amountOf: (sums) => sums.payMinor }, { label: t('toReceive'), amountOf: (sums) => sums.receiveMinor }]}
        nothing={t('nothing')}
      />
      <Text variant="caption" color="muted">{t('hint')}</Text>
    </Card>
  )
}
