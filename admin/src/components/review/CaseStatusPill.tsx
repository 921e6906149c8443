import type { CaseStatus } from '@slr/contract'
import { badgeTexts } from '@slr/lang'
import { Pill } from '@/components/Pill'
import { useTexts } from '@/hooks/useTexts'
import type { Tone } from '@/theme'

interface CaseStatusPillProps {
  status: CaseStatus
}

const statusTones: Partial<Record<CaseStatus, Tone>> = { pending: 'waiting', verified: 'good', rejected: 'bad', revoked: 'bad' }

export const CaseStatusPill = ({ status }: CaseStatusPillProps) => {
  const t = useTexts(badgeTexts)
  return <Pill label={t(status)} tone={statusTones[status] ?? 'neutral'} />
}
