import type { Verification } from '@slr/contract'
import { badgeTexts } from '@slr/lang'
import { Attachments } from '@/components/attachments'
import { Button, Notice, Pill, Stack, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { useWithdrawal } from '@/hooks/useVerification'
import { verificationTexts } from '@/lang/badges'
import { Grounds } from './Grounds'

const TONES = {
  none: 'neutral',
  pending: 'waiting',
  verified: 'good',
  rejected: 'bad',
  revoked: 'bad',
  cleared: 'waiting',
  expired: 'waiting',
} as const

interface StatusPillProps {
  status: Verification['status']
}

export const StatusPill = ({ status }: StatusPillProps) => {
  const t = useTexts(badgeTexts)
  return <Pill tone={TONES[status]} label={t(status)} />
}

interface VerificationStatusProps {
  verification: Verification
  /** Absent for identity. */
  listingId?: string
}

/** What became of the documents last sent, why, and what happens to the files. */
export const VerificationStatus = ({ verification, listingId }: VerificationStatusProps) => {
  const t = useTexts(verificationTexts)
  const format = useFormat()
  const { withdraw, busy } = useWithdrawal(listingId)
  const { status, pages, submittedAt = '', decidedAt = submittedAt, filesErasedAt, expiresOn, renewable } = verification
  const kind = listingId ? 'ownership' : 'id'
  if (status === 'none') {
    return null
  }

  return (
    <Stack gap="md">
      <Grounds verification={verification} />
      <Text>{status === 'cleared' ? t(`${kind}Cleared`) : t(status, { day: format.dayOf(decidedAt) })}</Text>
      {!!expiresOn && (renewable && status !== 'pending'
        ? <Notice tone="waiting" message={t('renewNow', { day: format.day(expiresOn) })} />
        : <Text>{t('validUntil', { day: format.day(expiresOn) })}</Text>)}
      {status === 'verified' && <Notice tone="neutral" message={t(`${kind}Keeps`)} />}
      {status === 'pending' && (
        <>
          <Attachments items={pages} label={t('page')} />
          <Button small needsServer variant="secondary" label={t('withdraw')} busy={busy} onPress={withdraw} />
        </>
      )}
      {!!filesErasedAt && (
        <Text variant="small" color="muted">
          {pages.length > 0 ? t('filesUntil', { day: format.dayOf(filesErasedAt) }) : t('filesGone')}
        </Text>
      )}
    </Stack>
  )
}
