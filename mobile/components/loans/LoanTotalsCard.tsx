import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { LoanTotals } from '@slr/contract'
import { OutAndIn } from '@/components/OutAndIn'
import { Card, Divider, Icon, Initials, Inline, Stack, Text, Touchable } from '@/components/ui'
import { openBalance } from '@/hooks/loans/useLoan'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { loanListTexts } from '@/lang/loans/list'
import { space } from '@/theme'

interface LoanTotalsCardProps {
  totals: LoanTotals
}

/** What you owe and are owed, one line for each currency, and the same by person. */
export const LoanTotalsCard = ({ totals: { currencies, people } }: LoanTotalsCardProps) => {
  const t = useTexts(loanListTexts)
  const { money, person: nameOf } = useFormat()
  const [expanded, setExpanded] = useState(people.length <= 3)
  return (
    <Card>
      <Stack gap="sm">
        <OutAndIn
          totals={currencies}
          sides={[
            { label: t('youOwe'), amountOf: (sums) => sums.youOweMinor },
            { label: t('owedToYou'), amountOf: (sums) => sums.owedToYouMinor },
          ]}
          nothing={t('nothing')}
        />
        <Divider />
      </Stack>
      <Touchable aria-label={t('byPerson')} aria-expanded={expanded} onPress={() => setExpanded(!expanded)} style={styles.toggle}>
        <Text variant="label">{t('byPerson')}</Text>
        <Icon name={expanded ? 'expand-less' : 'expand-more'} />
      </Touchable>
      {expanded && people.map(({ person, currency, youOweMinor, owedToYouMinor }) => (
        <Touchable key={person.id + currency} onPress={() => openBalance({ other: person })} style={styles.person}>
          <Initials person={person} size={28} />
          <Inline spread style={styles.words}>
            <Text numberOfLines={1}>{nameOf(person)}</Text>
            <View style={styles.sums}>
              {youOweMinor > 0 && <Text variant="label">{t('youOweAmount', { amount: money(youOweMinor, currency) })}</Text>}
              {owedToYouMinor > 0 && (
                <Text variant="label" color="success">{t('owesYouAmount', { amount: money(owedToYouMinor, currency) })}</Text>
              )}
            </View>
          </Inline>
          <Icon name="chevron-right" />
        </Touchable>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginVertical: -space.sm },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.xs },
  words: { flex: 1, rowGap: 0 },
  sums: { flexShrink: 1 },
})
