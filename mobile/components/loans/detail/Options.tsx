import { ActivityIndicator, View } from 'react-native'
import { loanMoveApi, type Loan, type LoanAction } from '@slr/contract'
import { hasOpenMarks } from '@slr/rules'
import { Attachments } from '@/components/attachments'
import { MoveButton } from '@/components/ledger/MoveButton'
import { Row, Section, type IconName } from '@/components/ui'
import { useStatement } from '@/hooks/loans/useLoan'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { useTexts } from '@/hooks/useTexts'
import { ledgerMoveTexts } from '@/lang/ledger/moves'
import { loanMoveTexts } from '@/lang/loans/moves'
import { mainMovesOf } from './MainMoves'
import { QuickMoveButton, type LoanPartProps } from './MoveButton'

const RARE = [
  { action: 'withdraw-funds', icon: 'undo' },
  { action: 'close', icon: 'task-alt' },
  { action: 'cancel', icon: 'block' },
] as const

/** Proof that the money lent was sent, and its receipt. */
export const FundsFiles = ({ loan, ask }: LoanPartProps) => {
  const { t } = useLoanWords(loan)
  return (loan.files.length > 0 || loan.state === 'funds_sent') && (
    <Section title={t('fundsFiles')} icon="attach-file">
      <Attachments items={loan.files} label={t('fundsFiles')} />
      {loan.actions.includes('attach') && <MoveButton small variant="secondary" ask={ask} move={{ action: 'attach' }} />}
    </Section>
  )
}

const StatementRow = ({ loan, format }: { loan: Loan, format: 'pdf' | 'csv' }) => {
  const { t } = useLoanWords(loan)
  const { run, busy } = useStatement(loan, format)
  const look = format === 'pdf'
    ? { icon: 'picture-as-pdf', title: t('statementPdf') } as const
    : { icon: 'table-chart', title: t('statementCsv') } as const
  return <Row needsServer="toRead" {...look} right={busy && <ActivityIndicator aria-hidden />} onPress={run} />
}

/** Putting a mistake right, statements, and the moves that are seldom needed. */
export const Options = ({ loan, ask }: LoanPartProps) => {
  const { t } = useLoanWords(loan)
  const moves = useTexts(loanMoveTexts)
  const ledger = useTexts(ledgerMoveTexts)
  const { actions, state, viewerRole } = loan
  // Someone who can decline has no need to cancel.
  const shownElsewhere: string[] = [...mainMovesOf(loan), ...(actions.includes('decline') ? ['cancel'] : [])]
  const isOffered = (action: LoanAction) => actions.includes(action) && !shownElsewhere.includes(action)
  // While a mark waits, the dialog asks for its answer first.
  const mayForgive = actions.includes('forgive') || (state === 'repaying' && viewerRole === 'lender' && hasOpenMarks(loan))
  const ledgerRow = (action: 'record' | 'forgive', icon: IconName) => (
    <Row needsServer={loanMoveApi[action]} icon={icon} title={ledger(action)} onPress={() => ask({ action })} />
  )
  return (
    <Section title={t('more')} icon="folder-open">
      <View>
        {(actions.includes('correct') || loan.correction) && (
          <Row
            needsServer={loanMoveApi.correct}
            icon="report-problem"
            title={ledger('correct')}
            onPress={() => ask({ action: 'choose-mistake' })}
          />
        )}
        <StatementRow loan={loan} format="pdf" />
        <StatementRow loan={loan} format="csv" />
        {isOffered('record') && ledgerRow('record', 'payments')}
        {mayForgive && ledgerRow('forgive', 'volunteer-activism')}
        {RARE.map(({ action, icon }) => isOffered(action) && (
          <Row key={action} needsServer={loanMoveApi[action]} danger icon={icon} title={moves(action)} onPress={() => ask({ action })} />
        ))}
      </View>
      {isOffered('reopen') && <QuickMoveButton small variant="secondary" loan={loan} action="reopen" />}
    </Section>
  )
}
