import { StyleSheet, View } from 'react-native'
import type { Installment, Loan } from '@slr/contract'
import { isLoanClosed, shownStatus } from '@slr/rules'
import { Icon, Inline, Pill, RowWindow, Section, Text, Touchable } from '@/components/ui'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { space, typography } from '@/theme'
import { toneOf } from '../status'

interface InstallmentsProps {
  loan: Loan
  onOpen: (index: number) => void
}

const FIRST_SHOWN = 12

const InstallmentRow = ({ loan, installment, onOpen }: InstallmentsProps & { installment: Installment }) => {
  const { t, term, money, day } = useLoanWords(loan)
  const { index, dueDate, amountMinor, feeMinor, waivedMinor, owedMinor, paidMinor, markedMinor } = installment
  const status = shownStatus(loan, installment)
  const totalMinor = amountMinor + feeMinor - waivedMinor
  const amount = money(owedMinor || totalMinor)
  const fee = feeMinor > waivedMinor && t('includesFee', { amount: money(feeMinor - waivedMinor) })
  const detail = owedMinor > 0 && paidMinor > 0 ? t('repaid', { paid: money(paidMinor), total: money(totalMinor) }) : fee
  const due = t('dueOn', { date: day(dueDate) })
  return (
    <Touchable aria-label={[t('installment', { number: index + 1 }), amount, term(status), due].join(', ')} onPress={() => onOpen(index)} style={styles.row}>
      <View style={styles.side}><Text variant="label" color="muted">{index + 1}</Text></View>
      <View style={styles.words}>
        <Inline spread>
          <View>
            <Text variant="strong">{amount}</Text>
            <Text variant="small" color="muted">{due}</Text>
          </View>
          <Pill label={term(status)} tone={toneOf[status]} />
        </Inline>
        {detail && <Text variant="small" color="muted">{detail}</Text>}
        {markedMinor > 0 && status !== 'paid_marked' && !isLoanClosed(loan.state) && (
          <Text variant="small" tone="waiting">{t('waitingAmount', { amount: money(markedMinor) })}</Text>
        )}
      </View>
      <View style={styles.side}><Icon name="chevron-right" /></View>
    </Touchable>
  )
}

/** The schedule. A long one opens near the first installment that is still owed. */
export const Installments = ({ loan, onOpen }: InstallmentsProps) => {
  const { t, term } = useLoanWords(loan)
  const { installments } = loan
  const start = Math.max(0, Math.min(installments.findIndex(({ owedMinor }) => owedMinor > 0) - 2, installments.length - FIRST_SHOWN))
  return (
    <Section title={term('installments')} icon="event">
      <RowWindow
        rows={installments}
        start={start}
        first={FIRST_SHOWN}
        labels={{ before: t('showEarlier'), after: t('showLater') }}
        renderRow={(installment) => <InstallmentRow key={installment.index} loan={loan} installment={installment} onOpen={onOpen} />}
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, paddingVertical: space.sm },
  // Level with the amount and its date, however many lines follow them.
  side: { minWidth: space.xl, minHeight: typography.strong.lineHeight + typography.small.lineHeight, justifyContent: 'center' },
  words: { flex: 1 },
})
