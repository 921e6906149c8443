import type { RentalSummary } from '@slr/contract'
import { Pill } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { stepTexts } from '@/lang/rentalSteps'
import type { Tone } from '@/theme'

interface RentalPillProps {
  rental: RentalSummary
}

const TONES: Partial<Record<string, Tone>> = { requested: 'waiting', closed: 'good', declined: 'bad', cancelled: 'neutral', expired: 'neutral' }

export const RentalPill = ({ rental: { step, outcome } }: RentalPillProps) => {
  const t = useTexts(stepTexts)
  return <Pill label={t(outcome ?? step)} tone={TONES[outcome ?? step] ?? 'active'} />
}
