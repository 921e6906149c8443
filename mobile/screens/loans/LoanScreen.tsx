import { useState } from 'react'
import { isLoanClosed } from '@slr/rules'
import { ReportAndBlock } from '@/components/badges'
import { ChatShortcut } from '@/components/conversation/ChatShortcut'
import { DealLinks } from '@/components/conversation/DealLinks'
import { DealReads } from '@/components/DealReads'
import { Later } from '@/components/Later'
import { ExplanationDialog } from '@/components/loans/detail/ExplanationDialog'
import { History } from '@/components/loans/detail/History'
import { Installments } from '@/components/loans/detail/Installments'
import { MainMoves, mainMovesOf } from '@/components/loans/detail/MainMoves'
import { MoveDialog } from '@/components/loans/detail/MoveDialog'
import { FundsFiles, Options } from '@/components/loans/detail/Options'
import { Payments } from '@/components/loans/detail/Payments'
import { Proposal } from '@/components/loans/detail/Proposal'
import { Summary } from '@/components/loans/detail/Summary'
import { Terms } from '@/components/loans/detail/Terms'
import { Turns } from '@/components/loans/detail/Turns'
import { statusOf } from '@/components/loans/status'
import { DealReminders } from '@/components/notifications/DealReminders'
import { Pending, Screen } from '@/components/ui'
import { useLoan } from '@/hooks/loans/useLoan'
import type { AskedMove } from '@/hooks/loans/useMoveForm'
import { useTexts } from '@/hooks/useTexts'
import { loanDetailTexts } from '@/lang/loans/detail'
import type { ScreenProps } from '@/navigation/types'
import { refreshDeal } from '@/stores/queries'

/** One dialog at a time: a move, or the explanation of an installment or the balance. */
type OpenDialog = { move: AskedMove } | { explained?: number }

const LoanScreen = ({ route: { params: { id } } }: ScreenProps<'Loan'>) => {
  const t = useTexts(loanDetailTexts)
  const query = useLoan(id)
  const [dialog, setDialog] = useState<OpenDialog>()
  const loan = query.data
  if (!loan) {
    return <Screen title={t('loan')}><DealReads kind="loan" id={id} /><Pending query={query} /></Screen>
  }

  const part = { loan, ask: (move: AskedMove) => setDialog({ move }) }
  const close = () => setDialog(undefined)
  const isLive = loan.other !== undefined && !isLoanClosed(loan.state) && statusOf(loan) !== 'lender_left'
  const termsFirst = loan.state === 'pending'
  return (
    <Screen
      title={loan.title || t('loan')}
      actions={loan.other && !loan.other.deleted && <><ChatShortcut threadId={id} /><ReportAndBlock person={loan.other} /></>}
      onRefresh={() => refreshDeal(id)}
      footer={mainMovesOf(loan).length > 0 && <MainMoves {...part} />}
    >
      <DealReads kind="loan" id={id} unclaimed={!loan.other} />
      <Summary loan={loan} onExplain={() => setDialog({})} />
      <Turns loan={loan} />
      <Payments {...part} waiting />
      {loan.proposal && <Proposal loan={loan} proposal={loan.proposal} />}
      {termsFirst && <Terms loan={loan} />}
      <Installments loan={loan} onOpen={(index) => setDialog({ explained: index })} />
      <Later>
        {loan.other && <DealLinks kind="loan" id={id} />}
        <Payments {...part} />
        <FundsFiles {...part} />
        {!termsFirst && <Terms loan={loan} />}
        {isLive && <DealReminders kind="loan" refId={id} overdue={loan.viewerRole === 'lender' && !loan.other?.deleted ? loan.recurringOverdue : undefined} />}
        <History loan={loan} />
        <Options {...part} />
      </Later>
      {dialog && ('move' in dialog
        ? <MoveDialog loan={loan} move={dialog.move} onClose={close} />
        : <ExplanationDialog {...part} index={dialog.explained} onClose={close} />)}
    </Screen>
  )
}

export default LoanScreen
