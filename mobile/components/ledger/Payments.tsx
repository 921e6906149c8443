import { Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Payment, Relief } from '@slr/contract'
import { rentalTermTexts } from '@slr/lang'
import { sumOf } from '@slr/rules'
import { Attachments } from '@/components/attachments'
import { Button, ButtonRow, Divider, Inline, Notice, Pill, RowWindow, Section, Stack, Text, type IconName } from '@/components/ui'
import { useLedgerWords } from '@/hooks/ledger/useLedgerWords'
import { actionsOn, canUndoRelief, type AskedMove, type LedgerPartProps, type LedgerView } from '@/hooks/ledger/view'
import { useTexts } from '@/hooks/useTexts'
import { ledgerMoveTexts } from '@/lang/ledger/moves'
import { payToTexts } from '@/lang/payTo'
import { space } from '@/theme'
import { askToCorrect, ledgerTones, newestFirst, paymentStatusOf } from './entries'
import { MoveButton } from './MoveButton'
import { inOneLine } from './PayTo'

const NAMED_PARTS = 3
const FIRST_SHOWN = 5

const Detail = ({ children }: { children: ReactNode }) => <Text variant="small" color="muted">{children}</Text>

const WrongButton = ({ entry, ...part }: LedgerPartProps & { entry: Payment | Relief }) => {
  const t = useTexts(ledgerMoveTexts)
  const { actions, standing } = part.view
  return (actions.includes('correct') || standing.correction !== undefined) && (
    <Button small variant="text" needsServer="asOffered" label={t('correct')} onPress={() => askToCorrect(part, entry)} />
  )
}

const Covered = ({ view, payment: { parts, shorten } }: { view: LedgerView, payment: Payment }) => {
  const { t, money, installmentName } = useLedgerWords(view)
  const named = parts.filter((part) => part.principalMinor + part.interestMinor > 0)
  const feesMinor = sumOf(parts, (part) => part.feeMinor)
  const interestMinor = sumOf(parts, (part) => part.interestMinor)
  const covered = [
    ...named.slice(0, NAMED_PARTS).map((part) => `${installmentName(part.index)} (${money(part.principalMinor + part.interestMinor)})`),
    named.length > NAMED_PARTS && t('partMore', { count: named.length - NAMED_PARTS }),
    feesMinor > 0 && t('partFee', { amount: money(feesMinor) }),
  ].filter(Boolean)
  const sentences = [
    covered.length > 0 && t('covers', { parts: covered.join(', ') }),
    interestMinor > 0 && t('ofWhichInterest', { amount: money(interestMinor) }),
    shorten && t('shortens'),
  ].filter(Boolean)
  return sentences.length > 0 && <Detail>{sentences.join(' ')}</Detail>
}

const PaymentRow = ({ view, ask, payment }: LedgerPartProps & { payment: Payment }) => {
  const { t, term, money, day, name, byWhom } = useLedgerWords(view)
  const payTo = useTexts(payToTexts)
  const rental = useTexts(rentalTermTexts)
  const { amountMinor, paidOn, source, note, reason, claimed, disputed, files } = payment
  const status = paymentStatusOf(view, payment)
  const open = actionsOn(view, payment)
  const wanted = view.side === 'receiver'
    ? status === 'marked' && ['not-received', 'confirm'] as const
    : disputed && ['retract', 'attach'] as const
  const main: AskedMove['action'][] = (wanted || []).filter((action) => open.includes(action))
  const quiet = (['confirm', 'retract', 'void', 'attach'] as const).filter((action) => open.includes(action) && !main.includes(action))
  const origin = source === 'marked' || source === 'recorded'
    ? t(`${source}_${byWhom(source === 'marked' ? 'payer' : 'receiver')}`, { name })
    : view.kind === 'rental' ? rental(`source_${source}`) : t(source)
  return (
    <Stack gap="sm">
      <Inline spread>
        <Text variant="strong">{money(amountMinor)}</Text>
        <Pill label={term(status)} tone={ledgerTones[status]} />
      </Inline>
      <Stack gap="xs">
        <Detail>{day(paidOn)} · {origin}</Detail>
        {claimed && <Detail>{t('firstEntered', { amount: money(claimed.amountMinor), date: day(claimed.paidOn) })}</Detail>}
        {status !== 'unanswered' && <Covered view={view} payment={payment} />}
        {payment.payTo && <Detail>{payTo('kept', { lines: inOneLine(payment.payTo) })}</Detail>}
        {!!note && <Text variant="small">{note}</Text>}
      </Stack>
      {(status === 'not_received' || disputed) && !!reason && (
        <Notice tone="bad" icon="format-quote" message={t(`reason_${byWhom('receiver')}`, { name, reason })} />
      )}
      <Attachments items={files} label={t('proof')} />
      <ButtonRow>
        {main.map((action, position) => (
          <MoveButton key={action} variant={position === main.length - 1 ? 'primary' : 'secondary'} ask={ask} move={{ action, payment }} />
        ))}
      </ButtonRow>
      <View style={styles.quiet}>
        {quiet.map((action) => <MoveButton key={action} small variant="text" ask={ask} move={{ action, payment }} />)}
        {view.paymentExtra?.(payment)}
        <WrongButton view={view} ask={ask} entry={payment} />
      </View>
    </Stack>
  )
}

const ReliefRow = ({ view, ask, relief }: LedgerPartProps & { relief: Relief }) => {
  const { t, money, day, installmentName } = useLedgerWords(view)
  return (
    <Stack gap="sm">
      <Inline spread>
        <Text variant="strong">{money(relief.amountMinor)}</Text>
        <Pill label={t(relief.kind)} tone="good" />
      </Inline>
      <Detail>{[day(relief.on), relief.index !== undefined && installmentName(relief.index)].filter(Boolean).join(' · ')}</Detail>
      <View style={styles.quiet}>
        {canUndoRelief(view, relief) && <MoveButton small variant="text" ask={ask} move={{ action: 'undo-relief', relief }} />}
        <WrongButton view={view} ask={ask} entry={relief} />
      </View>
    </Stack>
  )
}

type Group = 'toConfirm' | 'notReceived' | 'answered'

const ICONS: Record<Group, IconName> = { toConfirm: 'pending-actions', notReceived: 'error-outline', answered: 'receipt-long' }

const groupOf = ({ isOpen }: LedgerView, { status, disputed }: Payment): Group => {
  if (isOpen && disputed) {
    return 'notReceived'
  }
  return isOpen && status === 'marked' ? 'toConfirm' : 'answered'
}

/** One group of payments, newest first, each with its proofs and what can be done about it. Waivers and forgiveness join the answered. */
export const Payments = ({ view, ask, group = 'answered' }: LedgerPartProps & { group?: Group }) => {
  const { t, term } = useLedgerWords(view)
  const { payments, reliefs } = view.standing
  const entries = newestFirst(payments.filter((payment) => groupOf(view, payment) === group), group === 'answered' ? reliefs : [])
  return entries.length > 0 && (
    <Section title={group === 'answered' ? term('payments') : t(group)} icon={ICONS[group]}>
      <RowWindow
        rows={entries}
        first={FIRST_SHOWN}
        style={styles.list}
        renderRow={(entry, { isFirst }) => (
          <Fragment key={entry.id}>
            {!isFirst && <Divider />}
            {'paidOn' in entry ? <PaymentRow view={view} ask={ask} payment={entry} /> : <ReliefRow view={view} ask={ask} relief={entry} />}
          </Fragment>
        )}
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  // Lines the words of a bare button up with the text above it.
  quiet: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm, marginVertical: -space.xs },
})
