import { memo, type ReactNode } from 'react'
import { sumOf } from '@slr/rules'
import { Card, Inline, Notice, Stack, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { loanFormTexts } from '@/lang/loans/form'

interface SchedulePanelProps {
  lines?: { dueDate: string, amountMinor: number }[]
  currency: string
  /** Why there is no schedule. */
  problem?: string
  children?: ReactNode
}

const SHOWN_IN_FULL = 6
const FIRST_LINES = 3

interface PanelLineProps {
  label: string
  value?: string
  strong?: boolean
}

export const PanelLine = memo(({ label, value, strong }: PanelLineProps) => (
  <Inline spread accessible>
    <Text tone="good" variant={strong ? 'strong' : 'body'}>{label}</Text>
    <Text tone="good" variant="strong">{value}</Text>
  </Inline>
))

/** A schedule that is not agreed yet. A long one shows its first lines and its last, which takes the remainder. */
export const SchedulePanel = ({ lines, currency, problem, children }: SchedulePanelProps) => {
  const t = useTexts(loanFormTexts)
  const { money, day } = useFormat()
  if (!lines) {
    return <Notice tone={problem ? 'bad' : 'neutral'} message={problem ?? t('scheduleHint')} />
  }
  const skipped = lines.length > SHOWN_IN_FULL ? lines.length - FIRST_LINES - 1 : 0
  return (
    <Card tone="good">
      <Stack gap="xs" role="group" aria-label={t('schedule')}>
        <Text variant="label" tone="good">{t('schedule')}</Text>
        {lines.map(({ dueDate, amountMinor }, index) => {
          if (index >= FIRST_LINES && index < FIRST_LINES + skipped) {
            return index === FIRST_LINES && <PanelLine key={dueDate} label={`… ${t('andMore', { count: skipped })}`} />
          }
          return <PanelLine key={dueDate} label={day(dueDate)} value={money(amountMinor, currency)} />
        })}
        {lines.length > 1 && <PanelLine strong label={t('total')} value={money(sumOf(lines, (line) => line.amountMinor), currency)} />}
        {children}
      </Stack>
    </Card>
  )
}
