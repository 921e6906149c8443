import { useNavigation } from '@react-navigation/native'
import { Row } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useIdentity } from '@/hooks/useVerification'
import { verificationTexts } from '@/lang/badges'
import { StatusPill } from './VerificationStatus'

/** Profile's line for identity verification, with where it stands. */
export const IdentityRow = () => {
  const t = useTexts(verificationTexts)
  const navigation = useNavigation()
  const status = useIdentity().data?.status
  return <Row icon="verified-user" title={t('identity')} right={status && <StatusPill status={status} />} onPress={() => navigation.navigate('IdentityVerification')} />
}
