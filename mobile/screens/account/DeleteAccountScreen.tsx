import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { accountApi } from '@slr/contract'
import { deletionFacts, deletionTexts } from '@slr/lang'
import { Checkbox } from '@/components/form'
import { Button, Screen, Section, Text } from '@/components/ui'
import { useDeleteAccount } from '@/hooks/useAccount'
import { useTexts } from '@/hooks/useTexts'
import { accountTexts } from '@/lang/account'
import { space } from '@/theme'

const ICONS = { erased: 'delete-outline', kept: 'people-outline', open: 'info-outline' } as const

interface PointProps {
  text: string
}

const Point = ({ text }: PointProps) => (
  <View style={styles.point}>
    <Text variant="small" color="muted" aria-hidden>•</Text>
    <Text variant="small" style={styles.words}>{text}</Text>
  </View>
)

const DeleteAccountScreen = () => {
  const t = useTexts(accountTexts)
  const facts = useTexts(deletionTexts)
  const [understood, setUnderstood] = useState(false)
  const { run, busy } = useDeleteAccount()

  return (
    <Screen
      title={t('deleteAccount')}
      footer={(
        <>
          <Checkbox label={t('understand')} value={understood} onChange={setUnderstood} />
          <Button label={facts('confirm')} danger needsServer={accountApi.remove} disabled={!understood} busy={busy} onPress={run} />
        </>
      )}
    >
      {deletionFacts.map(({ heading, lines }) => (
        <Section key={heading} title={facts(heading)} icon={ICONS[heading]}>
          <View style={styles.points}>
            {lines.map((line) => <Point key={line} text={facts(line)} />)}
            {heading === 'erased' && <Point text={t('erasedTracker')} />}
          </View>
        </Section>
      ))}
    </Screen>
  )
}

const styles = StyleSheet.create({
  points: { gap: space.xs },
  point: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
})

export default DeleteAccountScreen
