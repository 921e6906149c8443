import { useNavigation } from '@react-navigation/native'
import { badgeTexts } from '@slr/lang'
import { Row } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useOwnership } from '@/hooks/useVerification'
import { verificationTexts } from '@/lang/badges'
import { Grounds } from './Grounds'

interface OwnershipRowProps {
  listingId: string
}

/** Tells an owner, on their listing, where its review stands and why. It leads to the editor, where documents are sent. */
export const OwnershipRow = ({ listingId }: OwnershipRowProps) => {
  const t = useTexts(verificationTexts)
  const nameOf = useTexts(badgeTexts)
  const navigation = useNavigation()
  const verification = useOwnership(listingId).data
  const openEditor = () => navigation.navigate('ListingEditor', { id: listingId, first: 'ownership' })
  return (
    <>
      <Row needsServer icon="verified" title={t('ownership')} detail={verification && nameOf(verification.status)} onPress={openEditor} />
      {verification && <Grounds verification={verification} />}
    </>
  )
}
