import type { Verification } from '@slr/contract'
import { describeGround } from '@slr/lang'
import { Notice } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { verificationTexts } from '@/lang/badges'

interface GroundsProps {
  verification: Verification
}

/** Why a badge was refused or taken away, if it was. */
export const Grounds = ({ verification: { reason, note } }: GroundsProps) => {
  const t = useTexts(verificationTexts)
  const { language } = useFormat()
  const grounds = [reason && reason !== 'other' && describeGround(language, reason), note && t('reviewerNote', { note })]
    .filter(Boolean)
    .join('\n')
  return !!grounds && <Notice tone="bad" message={grounds} />
}
