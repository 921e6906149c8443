import { useNavigation } from '@react-navigation/native'
import type { Listing } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import { AttachmentPicker } from '@/components/attachments'
import { Notice, Section, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import type { Uploads } from '@/hooks/useUploads'
import { requestDocumentTexts } from '@/lang/badges'

type RequiredDoc = Listing['requiredDocs'][number]

interface RequestDocumentsProps {
  listing: Listing
  /** Those of the listing's documents that this renter must send. */
  asked: RequiredDoc[]
  uploads: Record<RequiredDoc, Uploads>
}

/** The documents on a request form, with what the owner can and cannot do with them. */
export const RequestDocuments = ({ listing: { owner, requiredDocs, acceptsVerifiedIdentity }, asked, uploads }: RequestDocumentsProps) => {
  const t = useTexts(requestDocumentTexts)
  const words = useTexts(listingTexts)
  const navigation = useNavigation()
  const person = useFormat().person(owner)
  const getVerified = { label: t('getVerified'), onPress: () => navigation.navigate('IdentityVerification') }

  return (
    requiredDocs.length > 0 && (
      <Section title={t('title')} icon="badge">
        {asked.length < requiredDocs.length && <Notice tone="good" icon="verified-user" message={t('badgeServes', { person })} />}
        {acceptsVerifiedIdentity && asked.includes('id') && (
          <Notice icon="verified-user" message={t('badgeWouldServe', { person })} action={getVerified} />
        )}
        {asked.length > 0 && (
          <Text variant="small" color="muted">
            {t('lent', { person })}
          </Text>
        )}
        {asked.map((kind) => (
          <AttachmentPicker key={kind} uploads={uploads[kind]} label={words(`needs_${kind}`)} />
        ))}
      </Section>
    )
  )
}
