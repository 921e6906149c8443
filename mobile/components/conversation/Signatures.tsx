import type { Agreement } from '@slr/contract'
import { agreementTexts } from '@slr/lang'
import { Inline, Pill, Section, Stack, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { conversationTexts } from '@/lang/conversation'

interface SignaturesProps {
  agreement: Agreement
}

/** Each party's signature. The time has a line of its own, as a name written from right to left would scramble it. */
export const Signatures = ({ agreement: { parties, signatures, voided, ended } }: SignaturesProps) => {
  const t = useTexts(conversationTexts)
  const words = useTexts(agreementTexts)
  const format = useFormat()
  return (
    <Section title={words('signaturesHeading')} icon="draw">
      {parties.map((party) => {
        const signature = signatures.find(({ userId }) => userId === party.id)
        return (
          <Stack key={party.id} gap="xs">
            <Inline spread>
              <Text variant="strong" numberOfLines={1}>{format.person(party)}</Text>
              <Pill label={t(signature ? 'signed' : 'notSigned')} tone={signature && !voided && !ended ? 'good' : 'neutral'} />
            </Inline>
            {signature && <Text variant="small">{t('signedAs', { typedName: signature.typedName })}</Text>}
            {signature && <Text variant="caption" color="muted">{format.instant(signature.signedAt)}</Text>}
          </Stack>
        )
      })}
    </Section>
  )
}
