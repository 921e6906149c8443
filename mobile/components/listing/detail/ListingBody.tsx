import { StyleSheet } from 'react-native'
import type { Listing, ListingCard } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import { neededDocuments, stayFacts } from '@slr/rules'
import { Badges } from '@/components/badges'
import { Fact, Inline, Notice, Row, Section, Stack, Tag, Text } from '@/components/ui'
import type { PhotoReference } from '@/hooks/listing/useListingPhoto'
import { useFormat } from '@/hooks/useFormat'
import { usePaidRental } from '@/hooks/usePaidRental'
import { useTexts } from '@/hooks/useTexts'
import { listingDetailTexts } from '@/lang/listingDetail'
import { rentalTexts } from '@/lang/rental'
import { space } from '@/theme'
import { Price, Whereabouts } from '../parts'
import { Gallery } from './Gallery'

type Shown = Omit<Listing, 'id' | 'ownerId' | 'photoKeys' | 'status' | 'takesRequests' | 'createdAt' | 'updatedAt'>

interface ListingHeadProps {
  listing: Pick<Shown, keyof Shown & keyof ListingCard>
  photos: Omit<PhotoReference, 'size'>[]
}

interface ListingTermsProps {
  listing: Shown & Partial<Pick<Listing, 'id'>>
  isOwner?: boolean
}

/** The top of a listing, on its own screen and in the editor's preview. Its card in a list holds all of this. */
export const ListingHead = ({ listing, photos }: ListingHeadProps) => (
  <>
    <Gallery title={listing.title} photos={photos} />
    <Stack gap="xs" style={styles.heading}>
      <Text variant="amount" role="heading" aria-level={2}>{listing.title}</Text>
      <Whereabouts listing={listing} />
      <Price small listing={listing} />
      <Badges owner={listing.owner} listing={listing} />
    </Stack>
  </>
)

/** The rest of what a listing says. */
export const ListingTerms = ({ listing, isOwner }: ListingTermsProps) => {
  const t = useTexts(listingDetailTexts)
  const words = useTexts(listingTexts)
  const rental = useTexts(rentalTexts)
  const { locale, language } = useFormat()
  const { description, features, houseRules } = listing
  const paid = usePaidRental(listing.id)
  const protectedDetails = listing.protectedDetails ?? paid?.protectedDetails
  const isWithheld = listing.protectOnlyAfterPayment && !isOwner && !paid

  return (
    <>
      {(description !== '' || features.length > 0) && (
        <Section icon="notes" title={t('about')}>
          {description !== '' && <Text selectable>{description}</Text>}
          {features.length > 0 && <Inline gap="xs">{features.map((feature) => <Tag key={feature} label={feature} />)}</Inline>}
        </Section>
      )}
      <Section icon="fact-check" title={t('terms')}>
        {stayFacts(listing, locale, language).map(([label, value]) => <Fact key={label} label={label} value={value} />)}
        <Row title={words('requirements')} detail={neededDocuments(listing, language).join(' · ') || words('noRequirements')} />
      </Section>
      {houseRules !== '' && (
        <Section icon="rule" title={words(listing.type === 'place' ? 'rules_place' : 'rules_thing')}>
          <Text selectable>{houseRules}</Text>
        </Section>
      )}
      {listing.hasProtectedDetails && (
        <Section icon={protectedDetails ? 'lock-open' : 'lock'} title={t('protectedDetails')}>
          {protectedDetails ? (
            <Text selectable>{protectedDetails}</Text>
          ) : (
            <Text color="muted">{isWithheld ? t('protectedHidden') : rental('protectedOffline')}</Text>
          )}
          {isOwner
            && (listing.protectOnlyAfterPayment ? (
              <Notice tone="neutral" message={t('protectedForOwner')} />
            ) : (
              <Notice tone="waiting" icon="visibility" message={t('protectedOpen')} />
            ))}
        </Section>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs, paddingVertical: space.xs },
})
