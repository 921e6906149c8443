import { Linking } from 'react-native'
import { Card, Row } from '@/components/ui'
import { useOperator } from '@/hooks/useOperator'
import { useTexts } from '@/hooks/useTexts'
import { operatorTexts } from '@/lang/operator'

export const AskForPro = () => {
  const t = useTexts(operatorTexts)
  const { contactEmail } = useOperator()
  return (
    !!contactEmail && (
      <Card>
        <Row icon="mail-outline" title={t('askForPro')} detail={contactEmail} onPress={() => Linking.openURL(`mailto:${contactEmail}`)} />
      </Card>
    )
  )
}
