import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { explainBalance, explainInstallment, unmarkedOn } from '@slr/rules'
import { ButtonRow, Dialog, Divider, Fact, Notice, RowWindow, Stack, Text } from '@/components/ui'
import { useLedgerWords } from '@/hooks/ledger/useLedgerWords'
import type { AskedMove, LedgerPartProps } from '@/hooks/ledger/view'
import { space } from '@/theme'
import { MoveButton } from './MoveButton'

interface ExplanationDialogProps extends LedgerPartProps {
  /** An installment; without it, the whole balance. */
  index?: number
  /** A further button of the deal's own. */
  children?: ReactNode
  onClose: () => void
}

const FIRST_SHOWN = 40

/** Shows how an amount adds up, line by line, and what can be done about an installment. */
export const ExplanationDialog = ({ view, index, ask, children, onClose }: ExplanationDialogProps) => {
  const { t, term, money, day, installmentName } = useLedgerWords(view)
  const { standing, kind } = view
  const installment = index === undefined ? undefined : standing.installments[index]
  const lines = installment ? explainInstallment(standing, installment.index) : explainBalance(standing)
  const { markedMinor } = installment ?? standing
  const open: [AskedMove['action'], boolean][] = installment
    ? [['paid', unmarkedOn(installment) > 0], ['record', installment.owedMinor > 0], ['waive-fee', installment.unpaidFeeMinor > 0]]
    : []
  const wordsOf = (line: (typeof lines)[number]) => (line.kind === 'principal' || (line.kind === 'due' && !line.day)
    ? t(`line_${kind}`)
    : t(`line_${line.kind}`, { date: line.day ? day(line.day) : '' }))
  const isDropped = installment && view.statusOf(installment) === 'not_owed'
  return (
    <Dialog title={installment ? installmentName(installment.index) : t('howItAddsUp')} onClose={onClose}>
      <Stack gap="sm">
        <RowWindow
          rows={lines.map((line, position) => ({ ...line, position }))}
          first={FIRST_SHOWN}
          labels={{ before: t('showEarlier'), after: t('showLater') }}
          style={styles.lines}
          renderRow={({ position, ...line }) => (
            <View key={position} accessible style={styles.line}>
              <Text variant="strong">{position > 0 && (line.amountMinor < 0 ? '− ' : '+ ')}{money(Math.abs(line.amountMinor))}</Text>
              <Text color="muted" style={styles.words}>{wordsOf(line)}</Text>
            </View>
          )}
        />
        <Divider />
        <Fact strong label={term(isDropped ? 'not_owed' : 'leftToPay')} value={money(installment?.owedMinor ?? standing.balanceMinor)} />
      </Stack>
      {markedMinor > 0 && view.isOpen && <Notice tone="waiting" message={t('stillWaiting', { amount: money(markedMinor) })} />}
      {!!installment?.comingFeeMinor && installment.graceEndsOn && (
        <Text variant="small" color="muted">{t('noFeeUntil', { date: day(installment.graceEndsOn) })}</Text>
      )}
      {!installment && standing.totalInterestMinor > standing.interestMinor && (
        <Text variant="small" color="muted">{t('interestSoFar')}</Text>
      )}
      <ButtonRow>
        {children}
        {open.map(([action, applies]) => applies && view.actions.includes(action) && (
          <MoveButton key={action} small variant="secondary" ask={ask} move={{ action, index }} />
        ))}
      </ButtonRow>
    </Dialog>
  )
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
})
