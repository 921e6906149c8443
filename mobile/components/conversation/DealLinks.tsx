import { useNavigation } from '@react-navigation/native'
import type { DealKind } from '@slr/contract'
import { agreementTexts } from '@slr/lang'
import { Menu, Row } from '@/components/ui'
import { useAgreement } from '@/hooks/useAgreement'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { conversationTexts } from '@/lang/conversation'
import { UnreadMark } from './UnreadMark'

interface DealLinksProps {
  kind: DealKind
  id: string
}

const statuses = [['notSigned', 'signedByOther'], ['signedByYou', 'signedByBoth']] as const

/** The way to a deal's chat and agreement. Show it once the deal has two parties. */
export const DealLinks = ({ kind, id }: DealLinksProps) => {
  const t = useTexts(conversationTexts)
  const words = useTexts(agreementTexts)
  const format = useFormat()
  const navigation = useNavigation()
  const user = useUser()
  const agreement = useAgreement(id).data
  const other = agreement?.parties.find((party) => party.id !== user.id)
  const signed = (partyId: string) => (agreement?.signatures.some(({ userId }) => userId === partyId) ? 1 : 0)
  const status = other && t(statuses[signed(user.id)][signed(other.id)], { name: format.person(other) })

  return (
    <Menu>
      <Row icon="chat-bubble-outline" title={t('chat')} right={<UnreadMark threadId={id} />} onPress={() => navigation.navigate('Chat', { threadId: id })} />
      <Row
        icon="draw"
        title={t('agreement')}
        detail={agreement?.ended ? words(`ended_${agreement.ended}`) : status}
        onPress={() => navigation.navigate('Agreement', { kind, refId: id })}
      />
    </Menu>
  )
}
