import { ActivityIndicator, View } from 'react-native'
import type { Loan } from '@slr/contract'
import { Attachments } from '@/components/attachments'
import { Row, Section } from '@/components/ui'
import { useStatement } from '@/hooks/loans/useLoan'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { useTexts } from '@/hooks/useTexts'
import { loanMoveTexts } from '@/lang/loans/moves'
import { mainMovesOf } from './MainMoves'
import { MoveButton, type LoanPartProps } from './MoveButton'

const RARE = [
  { action: 'withdraw-funds', icon: 'undo' },
  { action: 'forgive', icon: 'volunteer-activism' },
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
  const look = format === 'pdf' ? { icon: 'picture-as-pdf', title: t('statementPdf') } as const : { icon: 'table-chart', title: t('statementCsv') } as const
  return <Row needsServer="evenSuspended" {...look} right={busy && <ActivityIndicator aria-hidden />} onPress={run} />
}

/** Statements, and the moves that are seldom needed. */
export const Options = ({ loan, ask }: LoanPartProps) => {
  const { t } = useLoanWords(loan)
  const moves = useTexts(loanMoveTexts)
  // Someone who can decline has no need to cancel.
  const shownElsewhere: string[] = [...mainMovesOf(loan), ...(loan.actions.includes('decline') ? ['cancel'] : [])]
  return (
    <Section title={t('more')} icon="folder-open">
      <View>
        <StatementRow loan={loan} format="pdf" />
        <StatementRow loan={loan} format="csv" />
        {RARE.map(({ action, icon }) => loan.actions.includes(action) && !shownElsewhere.includes(action) && (
          <Row key={action} needsServer danger icon={icon} title={moves(action)} onPress={() => ask({ action })} />
        ))}
      </View>
    </Section>
  )
}
