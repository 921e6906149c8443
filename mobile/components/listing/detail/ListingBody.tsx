import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { Listing } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import { Badges } from '@/components/badges'
import { Fact, Inline, Notice, Row, Section, Stack, Tag, Text } from '@/components/ui'
import type { PhotoReference } from '@/hooks/listing/useListingPhoto'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { listingDetailTexts } from '@/lang/listingDetail'
import { space } from '@/theme'
import { Price, Whereabouts } from '../parts'
import { Gallery } from './Gallery'

interface ListingBodyProps {
  listing: Omit<Listing, 'id' | 'ownerId' | 'photoKeys' | 'status' | 'takesRequests' | 'createdAt' | 'updatedAt'>
  photos: Omit<PhotoReference, 'size'>[]
  isOwner?: boolean
  /** Stands under the title. */
  children?: ReactNode
}

/** What a listing says, on its own screen and in the editor's preview. */
export const ListingBody = ({ listing, photos, isOwner, children }: ListingBodyProps) => {
  const t = useTexts(listingDetailTexts)
  const words = useTexts(listingTexts)
  const { money } = useFormat()
  const { title, description, features, requiredDocs, depositMinor, currency, protectedDetails } = listing

  return (
    <>
      <Gallery title={title} photos={photos} />
      <Stack gap="xs" style={styles.heading}>
        <Text variant="amount" role="heading" aria-level={2}>{title}</Text>
        <Whereabouts listing={listing} />
        <Price small listing={listing} />
        <Badges owner={listing.owner} listing={listing} />
      </Stack>
      {children}
      {(description !== '' || features.length > 0) && (
        <Section icon="notes" title={t('about')}>
          {description !== '' && <Text selectable>{description}</Text>}
          {features.length > 0 && <Inline gap="xs">{features.map((feature) => <Tag key={feature} label={feature} />)}</Inline>}
        </Section>
      )}
      <Section icon="fact-check" title={t('terms')}>
        <Fact label={words('deposit')} value={depositMinor > 0 ? money(depositMinor, currency) : words('noDeposit')} />
        <Row title={words('requirements')} detail={requiredDocs.map((kind) => words(`needs_${kind}`)).join(' · ') || words('noRequirements')} />
      </Section>
      {listing.hasProtectedDetails && (
        <Section icon={protectedDetails ? 'lock-open' : 'lock'} title={t('protectedDetails')}>
          {protectedDetails ? <Text selectable>{protectedDetails}</Text> : <Text color="muted">{t('protectedHidden')}</Text>}
          {isOwner && (listing.protectOnlyAfterPayment ? <Notice tone="neutral" message={t('protectedForOwner')} /> : <Notice tone="waiting" icon="visibility" message={t('protectedOpen')} />)}
        </Section>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs, paddingVertical: space.xs },
})
