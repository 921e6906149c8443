import type { RentalSummary } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import { Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'

interface RentalPriceProps {
  rental: RentalSummary
  variant: 'title' | 'amount'
}

/** The figure that a rental goes by: its total, or its rent where that is paid each period. */
export const RentalPrice = ({ rental: { billing, rentMinor, totalMinor, currency, period }, variant }: RentalPriceProps) => {
  const words = useTexts(listingTexts)
  const { money } = useFormat()
  const isEach = billing === 'each_period'
  return (
    <Text variant={variant} maxFontSizeMultiplier={1.2}>
      {money(isEach ? rentMinor : totalMinor, currency)}
      {isEach && <Text variant="small" color="muted"> {words(`per_${period}`)}</Text>}
    </Text>
  )
}
