import { StyleSheet, View } from 'react-native'
import { explainBalance, explainInstallment, isLoanAbandoned, unmarkedOn, unpaidFee } from '@slr/rules'
import { ButtonRow, Dialog, Divider, Fact, Notice, Stack, Text } from '@/components/ui'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import type { AskedAction } from '@/hooks/loans/useMoveForm'
import { space } from '@/theme'
import { MoveButton, type LoanPartProps } from './MoveButton'

interface ExplanationDialogProps extends LoanPartProps {
  /** An installment; without it, the whole balance. */
  index?: number
  onClose: () => void
}

/** Shows how an amount adds up, line by line, and what can be done about an installment. */
export const ExplanationDialog = ({ loan, index, ask, onClose }: ExplanationDialogProps) => {
  const { t, term, money, day } = useLoanWords(loan)
  const installment = index === undefined ? undefined : loan.installments[index]
  const lines = installment ? explainInstallment(loan, installment.index) : explainBalance(loan)
  const { markedMinor } = installment ?? loan
  const open: [AskedAction, boolean][] = installment
    ? [['paid', unmarkedOn(installment) > 0], ['record', installment.owedMinor > 0], ['waive-fee', unpaidFee(loan, installment.index) > 0]]
    : []
  return (
    <Dialog title={installment ? t('installment', { number: installment.index + 1 }) : t('howItAddsUp')} onClose={onClose}>
      <Stack gap="sm">
        {lines.map(({ kind, amountMinor, day: date }, position) => (
          <View key={position} accessible style={styles.line}>
            <Text variant="strong">{position > 0 && (amountMinor < 0 ? '− ' : '+ ')}{money(Math.abs(amountMinor))}</Text>
            <Text color="muted" style={styles.words}>{t(`line_${kind}`, { date: date ? day(date) : '' })}</Text>
          </View>
        ))}
        <Divider />
        <Fact strong label={term(isLoanAbandoned(loan.state) ? 'not_owed' : 'leftToPay')} value={money(installment?.owedMinor ?? loan.balanceMinor)} />
      </Stack>
      {markedMinor > 0 && loan.state === 'repaying' && <Notice tone="waiting" message={t('stillWaiting', { amount: money(markedMinor) })} />}
      {installment?.status === 'due' && !installment.lateFeeApplied && loan.lateFeeMinor > 0 && loan.next && (
        <Text variant="small" color="muted">{t('noFeeUntil', { date: day(installment.graceEndsOn) })}</Text>
      )}
      <ButtonRow>
        {open.map(([action, applies]) => applies && loan.actions.includes(action) && (
          <MoveButton key={action} small variant="secondary" ask={ask} move={{ action, index }} />
        ))}
      </ButtonRow>
    </Dialog>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
})
