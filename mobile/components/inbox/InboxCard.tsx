import { memo } from 'react'
import type { InboxItem } from '@slr/contract'
import { Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { inboxTexts } from '@/lang/inbox'
import { openDeal } from '@/navigation/navigate'
import { WaitingCard } from './WaitingCard'

interface InboxCardProps {
  item: InboxItem
}

/** One thing to do: what, for whom, how much and since when. */
export const InboxCard = memo(({ item: { kind, refId, turn, other, title, amountMinor, currency, since } }: InboxCardProps) => {
  const t = useTexts(inboxTexts)
  const format = useFormat()
  return (
    <WaitingCard person={other} title={t(turn)} about={[format.person(other), title]} since={since} onPress={() => openDeal(kind, refId)}>
      <Text variant="strong" color="primary">{format.money(amountMinor, currency)}</Text>
    </WaitingCard>
  )
})
