import type { RentalSummary } from '@slr/contract'
import { rentalTermTexts } from '@slr/lang'
import { rentalStatus } from '@slr/rules'
import { Pill } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import type { Tone } from '@/theme'

const TONES: Partial<Record<ReturnType<typeof rentalStatus>, Tone>> = {
  requested: 'waiting',
  offered: 'waiting',
  closed: 'good',
  declined: 'bad',
  late: 'bad',
  overdue: 'bad',
  cancelled: 'neutral',
  expired: 'neutral',
}

export const RentalPill = ({ rental }: { rental: RentalSummary }) => {
  const status = rentalStatus(rental)
  return <Pill label={useTexts(rentalTermTexts)(status)} tone={TONES[status] ?? 'active'} />
}
