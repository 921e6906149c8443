import type { Agreement } from '@slr/contract'
import { agreementTexts } from '@slr/lang'
import { Avatar, Pill, Row, Section } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { conversationTexts } from '@/lang/conversation'

interface SignaturesProps {
  agreement: Agreement
}

export const Signatures = ({ agreement: { parties, signatures, voided } }: SignaturesProps) => {
  const t = useTexts(conversationTexts)
  const words = useTexts(agreementTexts)
  const format = useFormat()
  return (
    <Section title={words('signaturesHeading')} icon="draw">
      {parties.map((party) => {
        const signature = signatures.find(({ userId }) => userId === party.id)
        return (
          <Row
            key={party.id}
            left={<Avatar person={party} />}
            title={format.person(party)}
            detail={signature && t('signedOn', { typedName: signature.typedName, at: format.instant(signature.signedAt) })}
            right={<Pill label={t(signature ? 'signed' : 'notSigned')} tone={signature && !voided ? 'good' : 'neutral'} />}
          />
        )
      })}
    </Section>
  )
}
