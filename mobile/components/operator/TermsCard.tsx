import { Button, Card, Text } from '@/components/ui'
import { useAcceptTerms, useOperator } from '@/hooks/useOperator'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { acceptanceOf, operatorTexts } from '@/lang/operator'
import { OperatorLinks } from './OperatorLinks'

/** Puts the terms to someone who chose their username before the server had any. It keeps nobody from their records. */
export const TermsCard = () => {
  const t = useTexts(operatorTexts)
  const { termsAcceptedAt, suspendedAt } = useUser()
  const operator = useOperator()
  const accept = useAcceptTerms()
  return !termsAcceptedAt && !suspendedAt && !!(operator.termsUrl ?? operator.privacyUrl) && (
    <Card>
      <Text variant="label" role="heading" aria-level={2}>{t('pleaseRead')}</Text>
      <OperatorLinks />
      <Text variant="small">{t(acceptanceOf(operator))}</Text>
      <Button small variant="secondary" label={t('accept')} busy={accept.busy} onPress={() => accept.run()} />
    </Card>
  )
}
