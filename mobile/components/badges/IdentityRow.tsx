import { useNavigation } from '@react-navigation/native'
import { badgeTexts } from '@slr/lang'
import { Row } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useIdentity } from '@/hooks/useVerification'
import { verificationTexts } from '@/lang/badges'

/** Profile's line for identity verification, with where it stands. */
export const IdentityRow = () => {
  const t = useTexts(verificationTexts)
  const nameOf = useTexts(badgeTexts)
  const navigation = useNavigation()
  const status = useIdentity().data?.status
  return (
    <Row
      icon="verified-user"
      title={t('identity')}
      detail={status && nameOf(status)}
      onPress={() => navigation.navigate('IdentityVerification')}
    />
  )
}
