import { ScrollView, StyleSheet } from 'react-native'
import type { Listing } from '@slr/contract'
import type { EditorValues } from '@/hooks/listing/useListingEditor'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { listingEditorTexts } from '@/lang/listingEditor'
import { column, space } from '@/theme'
import { ListingHead, ListingTerms } from '../detail/ListingBody'
import { FullSheet } from '../FullSheet'

interface PreviewProps {
  values: EditorValues
  listing?: Listing
  onClose: () => void
}

/** Names a photo in the editor: one of the saved listing's, or a bare upload. */
const editorPhoto = (photoKey: string, listing?: Listing) => ({
  photoKey,
  listingId: listing?.photoKeys.includes(photoKey) ? listing.id : undefined,
})

/** The unsaved listing as a renter who has not paid will see it. */
export const Preview = ({ values, listing, onClose }: PreviewProps) => {
  const t = useTexts(listingEditorTexts)
  const user = useUser()
  const seen = {
    ...values,
    owner: { ...user, username: user.username ?? '' },
    ownerVerified: listing?.ownerVerified ?? false,
    ownerVerifiedAt: listing?.ownerVerifiedAt,
    hasProtectedDetails: values.protectedDetails !== '',
    protectedDetails: values.protectOnlyAfterPayment ? undefined : values.protectedDetails,
  }
  return (
    <FullSheet title={t('previewTitle')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <ListingHead listing={seen} photos={values.photoKeys.map((key) => editorPhoto(key, listing))} />
        <ListingTerms listing={seen} />
      </ScrollView>
    </FullSheet>
  )
}

const styles = StyleSheet.create({
  content: { ...column, gap: space.gap, padding: space.md },
})
