import { memo } from 'react'
import type { RentalSummary } from '@slr/contract'
import { writeDates } from '@slr/rules'
import { UnreadMark } from '@/components/conversation/UnreadMark'
import { Card, Inline, Text } from '@/components/ui'
import { useRentalWords } from '@/hooks/useRentalWords'
import { openDeal } from '@/navigation/navigate'
import { RentalHeading } from './RentalHeading'
import { RentalPill } from './RentalPill'
import { RentalPrice } from './RentalPrice'

interface RentalCardProps {
  rental: RentalSummary
}

export const RentalCard = memo(({ rental }: RentalCardProps) => {
  const { t, format, money, person } = useRentalWords(rental)
  const { id, role, waitingFor, rivals, next, billing, outcome } = rental
  return (
    <Card onPress={() => openDeal('rental', id)}>
      <RentalHeading {...rental}>
        <Text variant="small" color="muted" numberOfLines={1}>{t(role === 'renter' ? 'from_owner' : 'to_renter', { person })}</Text>
        <Text variant="small" color="muted">{writeDates(rental, format.locale)}</Text>
        {billing === 'each_period' && !outcome && next?.dueDate && next.index > 0 && (
          <Text variant="small">{t('nextRentOn', { amount: money(next.amountMinor), date: format.day(next.dueDate, 'short') })}</Text>
        )}
        {!!rivals && <Text variant="label" tone="waiting">{t('overlaps', { count: rivals })}</Text>}
      </RentalHeading>
      <Inline spread>
        <Inline>
          <RentalPill rental={rental} />
          {waitingFor.includes(role) && <Text variant="label" color="primary">{t('yourTurn')}</Text>}
          <UnreadMark threadId={id} />
        </Inline>
        <RentalPrice rental={rental} variant="title" />
      </Inline>
    </Card>
  )
})
