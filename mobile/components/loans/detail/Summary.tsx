import { StyleSheet } from 'react-native'
import type { Loan, LoanRow } from '@slr/contract'
import { hasLoanBalance } from '@slr/rules'
import { Badges } from '@/components/badges'
import { Card, Icon, Notice, Stack, Text, Touchable } from '@/components/ui'
import { openBalance } from '@/hooks/loans/useLoan'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { sizes, space } from '@/theme'
import { LoanParty } from '../LoanParty'
import { LoanProgress } from '../LoanProgress'
import { headlineOf } from '../status'

interface SummaryProps {
  /** Its row from the list stands in until the whole loan has come. */
  loan: LoanRow & Partial<Pick<Loan, 'installments' | 'overpaidMinor'>>
  onExplain?: () => void
}

/** The loan at a glance: with whom, what is left and what is next. */
export const Summary = ({ loan, onExplain }: SummaryProps) => {
  const { t, money } = useLoanWords(loan)
  const { label, minor } = headlineOf(loan)
  const figure = minor === undefined ? t('nothingLeft') : money(minor)
  const amount = <Text variant="display" style={styles.figure}>{figure}</Text>
  const party = <LoanParty loan={loan} detail={loan.other?.displayName} />
  return (
    <Card>
      <Stack gap="md">
        {loan.other ? <Touchable accessibilityHint={t('seeBalance')} onPress={() => openBalance(loan)}>{party}</Touchable> : party}
        <Badges owner={loan.other} />
        <Stack gap="xs">
          <Text color="muted">{t(label)}</Text>
          {hasLoanBalance(loan.state) && onExplain
            ? (
                <Touchable aria-label={t('explain', { amount: figure })} onPress={onExplain} style={styles.amount}>
                  {amount}
                  <Icon name="info-outline" size={sizes.smallIcon} />
                </Touchable>
              )
            : amount}
        </Stack>
        <LoanProgress loan={loan} />
        {!!loan.overpaidMinor && <Notice tone="waiting" message={t('overpaid', { amount: money(loan.overpaidMinor) })} />}
      </Stack>
    </Card>
  )
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.sm },
  figure: { flexShrink: 1 },
})
