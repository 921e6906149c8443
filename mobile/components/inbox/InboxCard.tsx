import { memo } from 'react'
import type { InboxItem } from '@slr/contract'
import { writeDates } from '@slr/rules'
import { Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { inboxTexts } from '@/lang/inbox'
import { rentalTexts } from '@/lang/rental'
import { openDeal } from '@/navigation/navigate'
import { WaitingCard } from './WaitingCard'

interface InboxCardProps {
  item: InboxItem
}

/** One thing to do: what, for whom, how much and since when. */
export const InboxCard = memo(({ item: { kind, refId, turn, other, title, amountMinor, currency, since, stay } }: InboxCardProps) => {
  const t = useTexts(inboxTexts)
  const format = useFormat()
  const rental = useTexts(rentalTexts)
  const about = [format.person(other), stay && writeDates(stay, format.locale), title]
  return (
    <WaitingCard person={other} title={t(turn)} about={about} since={since} onPress={() => openDeal(kind, refId)}>
      <Text variant="strong" color="primary">{format.money(amountMinor, currency)}</Text>
      {!!stay?.rivals && <Text variant="label" tone="waiting">{rental('overlaps', { count: stay.rivals })}</Text>}
    </WaitingCard>
  )
})
