import { StyleSheet, View } from 'react-native'
import { payValueToCopy, type PayLine, type PayTo as Details } from '@slr/contract'
import { IconButton, Notice, Section, Stack, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { usePayTo } from '@/hooks/usePayTo'
import { useSharing } from '@/hooks/useSharing'
import { useTexts } from '@/hooks/useTexts'
import { payToTexts } from '@/lang/payTo'

interface PayLinesProps {
  details: Details
  /** The person who is paid. */
  name: string
}

// Long enough for a monthly payer to meet the warning once.
const WARNING_MS = 45 * 86_400_000

export const inOneLine = (lines: PayLine[]) => lines.map(({ label, value }) => `${label} ${value}`).join(' · ')

/** Each line with its Copy, under a warning while they are new. */
export const PayLines = ({ details: { lines, changedAt }, name }: PayLinesProps) => {
  const t = useTexts(payToTexts)
  const { dayOf } = useFormat()
  const { copy } = useSharing()
  return (
    <Stack gap="xs">
      {changedAt && Date.now() - Date.parse(changedAt) < WARNING_MS && (
        <Notice tone="waiting" icon="warning-amber" message={t('changed', { date: dayOf(changedAt), name })} />
      )}
      {lines.map(({ label, value }, position) => (
        <View key={position} style={styles.line}>
          <View accessible style={styles.words}>
            <Text variant="caption" color="muted">{label}</Text>
            <Text variant="label" selectable>{value}</Text>
          </View>
          <IconButton icon="content-copy" label={t('copy', { label })} onPress={() => copy(payValueToCopy(value))} />
        </View>
      ))}
    </Stack>
  )
}

/** How to pay the other party of a loan or rental, where they have said. */
export const PayTo = ({ dealId, name }: { dealId: string, name: string }) => {
  const t = useTexts(payToTexts)
  const details = usePayTo(dealId)
  return !!details?.lines.length && (
    <Section title={t('theirs', { name })} icon="account-balance"><PayLines details={details} name={name} /></Section>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
})
