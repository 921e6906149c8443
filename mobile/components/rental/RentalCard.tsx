import { memo } from 'react'
import type { RentalSummary } from '@slr/contract'
import { UnreadMark } from '@/components/conversation/UnreadMark'
import { Card, Inline, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'
import { openDeal } from '@/navigation/navigate'
import { writeDates } from './parts'
import { RentalHeading } from './RentalHeading'
import { RentalPill } from './RentalPill'

interface RentalCardProps {
  rental: RentalSummary
}

export const RentalCard = memo(({ rental }: RentalCardProps) => {
  const t = useTexts(rentalTexts)
  const format = useFormat()
  const { id, role, owner, renter, totalMinor, currency, waitingFor } = rental
  return (
    <Card onPress={() => openDeal('rental', id)}>
      <RentalHeading {...rental}>
        <Text variant="small" color="muted" numberOfLines={1}>
          {role === 'renter' ? t('from_owner', { person: format.person(owner) }) : t('to_renter', { person: format.person(renter) })}
        </Text>
        <Text variant="small" color="muted">{writeDates(rental, format.locale)}</Text>
      </RentalHeading>
      <Inline spread>
        <Inline>
          <RentalPill rental={rental} />
          {waitingFor.includes(role) && <Text variant="label" color="primary">{t('yourTurn')}</Text>}
          <UnreadMark threadId={id} />
        </Inline>
        <Text variant="title">{format.money(totalMinor, currency)}</Text>
      </Inline>
    </Card>
  )
})
