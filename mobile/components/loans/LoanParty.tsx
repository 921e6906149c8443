import { StyleSheet, View } from 'react-native'
import type { LoanRow } from '@slr/contract'
import { Initials, Inline, Pill, Text } from '@/components/ui'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { space } from '@/theme'
import { statusOf, toneOf } from './status'

interface LoanPartyProps {
  loan: LoanRow
  /** Stands under the username. */
  detail?: string
}

/** The other party, beside the loan's status. */
export const LoanParty = ({ loan, detail }: LoanPartyProps) => {
  const { t, term, name } = useLoanWords(loan)
  const status = statusOf(loan)
  return (
    <View style={styles.party}>
      <Initials person={loan.other} />
      <View style={styles.words}>
        <Inline spread style={styles.top}>
          <Text variant="strong" numberOfLines={1} style={styles.name}>{loan.other ? name : t('byLink')}</Text>
          <Pill label={term(status)} tone={toneOf[status]} />
        </Inline>
        {!!detail && <Text variant="small" color="muted" numberOfLines={2}>{detail}</Text>}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  party: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  top: { rowGap: 2 },
  name: { flexShrink: 1 },
})
