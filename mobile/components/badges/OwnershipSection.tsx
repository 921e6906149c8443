import type { ListingFields } from '@slr/contract'
import { REVIEW_RETENTION_DAYS } from '@slr/rules'
import { AttachmentPicker } from '@/components/attachments'
import { Pending, Section, Text } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import type { Uploads } from '@/hooks/useUploads'
import { takesDocuments, useOwnership } from '@/hooks/useVerification'
import { verificationTexts } from '@/lang/badges'
import { StatusPill, VerificationStatus } from './VerificationStatus'

interface OwnershipSectionProps {
  /** Absent until the listing is saved. */
  listingId: string | undefined
  type: ListingFields['type']
  /** Uploads of kind `ownership`, which the editor sends with the listing. */
  uploads: Uploads
}

/** The listing editor's part for Owner-verified: what to send for this type of listing, and where its review stands. */
export const OwnershipSection = ({ listingId, type, uploads }: OwnershipSectionProps) => {
  const t = useTexts(verificationTexts)
  const ownership = useOwnership(listingId)
  const verification = ownership.data
  const status = verification?.status ?? 'none'

  return (
    <Section title={t('ownership')} icon="verified" action={status !== 'none' && <StatusPill status={status} />}>
      {!!listingId
        && (verification ? <VerificationStatus verification={verification} listingId={listingId} /> : <Pending query={ownership} />)}
      {(!listingId || (verification && takesDocuments(verification))) && (
        <>
          {status === 'none' && <Text variant="small" color="muted">{t('ownershipPitch')}</Text>}
          <Text>{t(type)}</Text>
          <AttachmentPicker uploads={uploads} label={t('ownershipFiles')} helper={t('ownershipPrivacy', { days: REVIEW_RETENTION_DAYS })} />
        </>
      )}
    </Section>
  )
}
