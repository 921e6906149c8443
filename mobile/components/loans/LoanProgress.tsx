import { StyleSheet } from 'react-native'
import type { Loan, LoanRow } from '@slr/contract'
import { hasLoanBalance } from '@slr/rules'
import { Inline, ProgressBar, Stack, Text } from '@/components/ui'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { useTexts } from '@/hooks/useTexts'
import { ledgerTexts } from '@/lang/ledger/words'
import { space } from '@/theme'
import { statusOf } from './status'

interface LoanProgressProps {
  loan: LoanRow & Partial<Pick<Loan, 'installments'>>
}

const NextPayment = ({ loan }: LoanProgressProps) => {
  const { t, money, day } = useLoanWords(loan)
  const ledger = useTexts(ledgerTexts)
  const { next, today, overdueMinor } = loan
  if (!next || statusOf(loan) === 'lender_left') {
    return null
  }
  if (!next.dueDate) {
    return <Text variant="label">{ledger('noDueDate')}</Text>
  }
  const values = { amount: money(next.amountMinor), date: day(next.dueDate) }
  if (overdueMinor > 0) {
    const words = loan.state === 'repaying' ? 'overdueSince' : 'overdueLater'
    return <Text variant="label" color="error">{t(words, { ...values, amount: money(overdueMinor) })}</Text>
  }
  if (next.dueDate > today || loan.state !== 'repaying') {
    return <Text variant="label">{t(loan.state !== 'repaying' && next.index === 0 ? 'first' : 'next', values)}</Text>
  }
  const graceEndsOn = loan.installments?.[next.index]?.graceEndsOn
  const late = graceEndsOn && graceEndsOn >= today ? t('nextInGrace', { ...values, until: day(graceEndsOn) }) : t('nextWasDue', values)
  return <Text variant="label" tone="waiting">{next.dueDate === today ? t('nextToday', values) : late}</Text>
}

/** How much is repaid, and what comes next. */
export const LoanProgress = ({ loan }: LoanProgressProps) => {
  const { t, money } = useLoanWords(loan)
  const ledger = useTexts(ledgerTexts)
  const { state, paidMinor, markedMinor, forgivenMinor } = loan
  const totalMinor = paidMinor + forgivenMinor + loan.balanceMinor
  return (
    <Stack gap="sm">
      {hasLoanBalance(state) && (
        <>
          <ProgressBar
            value={(paidMinor + forgivenMinor) / totalMinor}
            label={t('progress')}
            tone={state === 'completed' ? 'good' : undefined}
          />
          <Inline spread style={styles.figures}>
            <Text variant="small" color="muted">{t('repaid', { paid: money(paidMinor), total: money(totalMinor) })}</Text>
            {markedMinor > 0 && <Text variant="small" tone="waiting">{ledger('waitingAmount', { amount: money(markedMinor) })}</Text>}
            {forgivenMinor > 0 && <Text variant="small" color="muted">{ledger('forgivenAmount', { amount: money(forgivenMinor) })}</Text>}
          </Inline>
        </>
      )}
      <NextPayment loan={loan} />
    </Stack>
  )
}

const styles = StyleSheet.create({
  figures: { columnGap: space.xl, rowGap: 0 },
})
