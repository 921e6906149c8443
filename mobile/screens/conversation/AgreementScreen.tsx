import { useState } from 'react'
import { agreementTexts } from '@slr/lang'
import { AgreementText } from '@/components/conversation/AgreementText'
import { Signatures } from '@/components/conversation/Signatures'
import { SigningForm } from '@/components/conversation/SigningForm'
import { Button, Notice, Pending, Row, Screen, Section } from '@/components/ui'
import { useAgreement, useAgreementPdf } from '@/hooks/useAgreement'
import { useTexts } from '@/hooks/useTexts'
import { conversationTexts } from '@/lang/conversation'
import type { ScreenProps } from '@/navigation/types'

const AgreementScreen = ({ route: { params: { refId } } }: ScreenProps<'Agreement'>) => {
  const t = useTexts(conversationTexts)
  const words = useTexts(agreementTexts)
  const [version, setVersion] = useState<number>()
  const query = useAgreement(refId, version)
  const pdf = useAgreementPdf()
  const agreement = query.data

  // The key starts each version from the top of the page.
  return (
    <Screen key={version} title={t('agreement')} onRefresh={query.refetch}>
      {version !== undefined && (
        <Notice tone="waiting" message={words('voided')} action={{ label: t('currentVersion'), onPress: () => setVersion(undefined) }} />
      )}
      {!agreement && <Pending query={query} />}
      {agreement && (
        <>
          {agreement.ended && <Notice tone="waiting" icon="block" message={words(`ended_${agreement.ended}`)} />}
          <AgreementText text={agreement.text} version={agreement.termsVersion} />
          <Signatures agreement={agreement} />
          <SigningForm agreement={agreement} />
          <Button
            needsServer="toRead"
            variant="secondary"
            icon="download"
            label={t('downloadPdf')}
            busy={pdf.busy}
            onPress={() => pdf.run(agreement)}
          />
          {!agreement.voided && agreement.voidedVersions.length > 0 && (
            <Section title={t('versions')} icon="history">
              {agreement.voidedVersions.map((earlier) => (
                <Row key={earlier} title={t('earlierVersion', { version: earlier })} onPress={() => setVersion(earlier)} />
              ))}
            </Section>
          )}
        </>
      )}
    </Screen>
  )
}

export default AgreementScreen
