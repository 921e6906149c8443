import { memo, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Installment } from '@slr/contract'
import { formatRate, sumOf } from '@slr/rules'
import { Button, Card, Divider, Inline, RowWindow, Stack, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { ledgerTexts } from '@/lang/ledger/words'
import { loanFormTexts } from '@/lang/loans/form'

type Line = Pick<Installment, 'index' | 'dueDate' | 'amountMinor' | 'interestMinor'>

interface SchedulePanelProps {
  lines: Line[]
  currency: string
  annualRatePpm?: number
  children?: ReactNode
}

const SHOWN_IN_FULL = 6
const FIRST_LINES = 2
const SHOWN_UNFOLDED = 24

interface PanelLineProps {
  label: string
  value: string
  detail?: string
  strong?: boolean
}

export const PanelLine = memo(({ label, value, detail, strong }: PanelLineProps) => (
  <View accessible>
    <Inline spread>
      <Text tone="good" variant={strong ? 'strong' : 'body'}>{label}</Text>
      <Text tone="good" variant="strong">{value}</Text>
    </Inline>
    {!!detail && <Text tone="good" variant="caption">{detail}</Text>}
  </View>
))

/** A schedule that is not agreed yet. A long one shows its first lines and its last, which takes the remainder, until it is unfolded. */
export const SchedulePanel = ({ lines, currency, annualRatePpm, children }: SchedulePanelProps) => {
  const t = useTexts(loanFormTexts)
  const ledger = useTexts(ledgerTexts)
  const format = useFormat()
  const [unfolded, setUnfolded] = useState(false)
  const money = (minor: number) => format.money(minor, currency)
  const interestMinor = sumOf(lines, (line) => line.interestMinor)
  const labels = { before: ledger('showEarlier'), after: ledger('showLater') }
  const draw = ({ index, dueDate, amountMinor, interestMinor: part }: Line) => (
    <PanelLine
      key={index}
      label={dueDate ? format.day(dueDate) : ledger('noDueDate')}
      value={money(amountMinor)}
      detail={part > 0 ? ledger('split', { principal: money(amountMinor - part), interest: money(part) }) : undefined}
    />
  )
  return (
    <Card tone="good">
      <Stack gap="xs" role="group" aria-label={t('schedule')}>
        <Text variant="label" tone="good">{lines.length > 1 ? t('scheduleOf', { count: lines.length }) : t('schedule')}</Text>
        {lines.length <= SHOWN_IN_FULL || unfolded
          ? <RowWindow rows={lines} first={SHOWN_UNFOLDED} labels={labels} renderRow={draw} />
          : (
              <>
                {lines.slice(0, FIRST_LINES).map(draw)}
                <Button
                  small
                  variant="text"
                  label={t('showAll', { count: lines.length - FIRST_LINES - 1 })}
                  onPress={() => setUnfolded(true)}
                />
                {lines.slice(-1).map(draw)}
              </>
            )}
        {(lines.length > 1 || interestMinor > 0) && <Divider />}
        {!!annualRatePpm && (
          <PanelLine label={t('interestAt', { rate: formatRate(annualRatePpm, format.locale) })} value={money(interestMinor)} />
        )}
        {lines.length > 1 && <PanelLine strong label={t('total')} value={money(sumOf(lines, (line) => line.amountMinor))} />}
        {children}
      </Stack>
    </Card>
  )
}
