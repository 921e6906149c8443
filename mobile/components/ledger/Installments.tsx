import { StyleSheet, View } from 'react-native'
import type { Installment } from '@slr/contract'
import { compareDays, NEVER } from '@slr/rules'
import { Icon, Inline, Pill, RowWindow, Section, Text, Touchable } from '@/components/ui'
import { useLedgerWords } from '@/hooks/ledger/useLedgerWords'
import type { LedgerPartProps } from '@/hooks/ledger/view'
import { space, typography } from '@/theme'
import { ledgerTones } from './entries'

const FIRST_SHOWN = 12

const InstallmentRow = ({ view, ask, installment }: LedgerPartProps & { installment: Installment }) => {
  const { t, term, money, day, installmentName } = useLedgerWords(view)
  const { index, dueDate, amountMinor, interestMinor, feeMinor, waivedMinor } = installment
  const { owedMinor, paidMinor, markedMinor, forgivenMinor } = installment
  const status = view.statusOf(installment)
  const totalMinor = amountMinor + feeMinor - waivedMinor
  // A row shows the sum that its status is about, so forgiven rows add up to what was forgiven.
  const shownMinor = owedMinor || (status === 'forgiven' ? forgivenMinor : totalMinor)
  const details = [
    interestMinor > 0 && t('split', { principal: money(amountMinor - interestMinor), interest: money(interestMinor) }),
    feeMinor > waivedMinor && t('includesFee', { amount: money(feeMinor - waivedMinor) }),
    paidMinor > 0 && paidMinor < totalMinor && t('paidOf', { paid: money(paidMinor), total: money(totalMinor) }),
    forgivenMinor > 0 && forgivenMinor !== shownMinor && t('forgivenAmount', { amount: money(forgivenMinor) }),
  ].filter(Boolean)
  const due = dueDate ? t('dueOn', { date: day(dueDate) }) : t('noDueDate')
  const statusWord = !dueDate && status === 'due' ? t('owed') : term(status)
  return (
    <Touchable
      aria-label={[installmentName(index), money(shownMinor), statusWord, due].join(', ')}
      onPress={() => ask({ action: 'explain', index })}
      style={styles.row}
    >
      {!view.nameOf && <View style={styles.side}><Text variant="label" color="muted">{index + 1}</Text></View>}
      <View style={styles.words}>
        <Inline spread>
          <View style={styles.figures}>
            <Text variant="strong">{money(shownMinor)}</Text>
            <Text variant="small" color="muted">{view.nameOf ? `${installmentName(index)}\n${due}` : due}</Text>
          </View>
          <Pill label={statusWord} tone={ledgerTones[status]} />
        </Inline>
        {details.length > 0 && <Text variant="small" color="muted">{details.join('\n')}</Text>}
        {markedMinor > 0 && status !== 'paid_marked' && view.isOpen && (
          <Text variant="small" tone="waiting">{t('waitingAmount', { amount: money(markedMinor) })}</Text>
        )}
      </View>
      <View style={styles.side}><Icon name="chevron-right" /></View>
    </Touchable>
  )
}

interface InstallmentsProps extends LedgerPartProps {
  title?: string
  only?: (installment: Installment) => boolean
}

/** The schedule by date, without rows that new terms have emptied. A long one opens near the first that is still owed. */
export const Installments = ({ view, ask, title, only = () => true }: InstallmentsProps) => {
  const { t, term } = useLedgerWords(view)
  const rows = view.standing.installments.filter((line) => line.amountMinor + line.feeMinor > 0 && only(line))
    .sort((one, other) => compareDays(one.dueDate ?? NEVER, other.dueDate ?? NEVER))
  const start = Math.max(0, Math.min(rows.findIndex(({ owedMinor }) => owedMinor > 0) - 2, rows.length - FIRST_SHOWN))
  return (
    <Section title={title ?? term('installments')} icon="event">
      <RowWindow
        rows={rows}
        start={start}
        first={FIRST_SHOWN}
        labels={{ before: t('showEarlier'), after: t('showLater') }}
        renderRow={(installment) => <InstallmentRow key={installment.index} view={view} ask={ask} installment={installment} />}
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, paddingVertical: space.sm },
  // Level with the amount and its date, however many lines follow them.
  side: { minWidth: space.xl, minHeight: typography.strong.lineHeight + typography.small.lineHeight, justifyContent: 'center' },
  words: { flex: 1 },
  figures: { flexShrink: 1 },
})
