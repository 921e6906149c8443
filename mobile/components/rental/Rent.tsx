import { ActivityIndicator, View } from 'react-native'
import { dueNow, hasReceipt, rentalLead } from '@slr/rules'
import { MoveButton } from '@/components/ledger/MoveButton'
import { NudgeButton } from '@/components/notifications/NudgeButton'
import { Button, Inline, Pill, Row, Section, Text } from '@/components/ui'
import type { LedgerPartProps } from '@/hooks/ledger/view'
import { useRentalStatement, useRentReceipt } from '@/hooks/useRentals'
import { useRentalWords } from '@/hooks/useRentalWords'
import { useTexts } from '@/hooks/useTexts'
import { ledgerMoveTexts } from '@/lang/ledger/moves'
import type { RentalProps } from './parts'

type RentProps = RentalProps & LedgerPartProps

/** The rent that is due or comes next, with the way to mark or record it. */
export const NextRent = ({ rental, ask }: RentProps) => {
  const { t, term, money, format } = useRentalWords(rental)
  const { next, overdueMinor, balanceMinor, actions } = rental
  const dueMinor = dueNow(rental)
  const move = { action: actions.includes('paid') ? 'paid' : 'record', amountMinor: dueMinor || undefined } as const
  const leads = rentalLead(rental).subject === 'rent'
  return next && (
    <Section title={t(dueMinor > 0 ? 'rentDue' : 'nextRent')} icon="event">
      <Inline spread>
        <Text variant="amount">{money(dueMinor || next.amountMinor)}</Text>
        {overdueMinor > 0 && <Pill label={term('overdue')} tone="bad" />}
      </Inline>
      <Text variant="small" color="muted">
        {t('dueAndLeft', { date: format.day(next.dueDate ?? rental.today), amount: money(balanceMinor) })}
      </Text>
      {actions.includes(move.action) && <MoveButton small={!leads} variant={leads ? 'primary' : 'secondary'} ask={ask} move={move} />}
      {rental.step === 'closed' && rental.canNudge && <NudgeButton kind="rental" refId={rental.id} />}
    </Section>
  )
}

/** Offered for a period that is paid in full. */
export const ReceiptButton = ({ rental, index }: RentalProps & { index?: number }) => {
  const { term } = useRentalWords(rental)
  const rent = rental.installments.find((line) => line.index === index)
  const { run, busy } = useRentReceipt(rental)
  return (
    rent
    && hasReceipt(rental, rent) && (
      <Button
        small
        variant="secondary"
        needsServer="toRead"
        icon="receipt-long"
        label={term('receipt')}
        busy={busy}
        onPress={() => run(rent)}
      />
    )
  )
}

const StatementRow = ({ rental, type }: RentalProps & { type: 'pdf' | 'csv' }) => {
  const { t } = useRentalWords(rental)
  const { run, busy } = useRentalStatement(rental, type)
  const icon = type === 'pdf' ? 'picture-as-pdf' : 'table-chart'
  return (
    <Row needsServer="toRead" icon={icon} title={t(`statement_${type}`)} right={busy && <ActivityIndicator aria-hidden />} onPress={run} />
  )
}

/** Statements, and the ledger's moves that are seldom needed. */
export const RentOptions = ({ rental, ask }: RentProps) => {
  const { t } = useRentalWords(rental)
  const moves = useTexts(ledgerMoveTexts)
  const { actions, payments, reliefs } = rental
  return (
    <Section title={t('more')} icon="folder-open">
      <View>
        {actions.includes('correct') && payments.length + reliefs.length > 0 && (
          <Row needsServer="asOffered" icon="report-problem" title={moves('correct')} onPress={() => ask({ action: 'choose-mistake' })} />
        )}
        <StatementRow rental={rental} type="pdf" />
        <StatementRow rental={rental} type="csv" />
        {actions.includes('record') && (
          <Row needsServer="asOffered" icon="payments" title={moves('record')} onPress={() => ask({ action: 'record' })} />
        )}
        {actions.includes('forgive') && (
          <Row needsServer="asOffered" icon="volunteer-activism" title={moves('forgive')} onPress={() => ask({ action: 'forgive' })} />
        )}
      </View>
    </Section>
  )
}
