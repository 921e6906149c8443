import { useState } from 'react'
import type { LoanRow } from '@slr/contract'
import { isLoanClosed } from '@slr/rules'
import { ReportAndBlock, RestraintNotice } from '@/components/badges'
import { ChatShortcut } from '@/components/conversation/ChatShortcut'
import { DealLinks } from '@/components/conversation/DealLinks'
import { DealReads } from '@/components/DealReads'
import { HideEnded } from '@/components/HideEnded'
import { Later } from '@/components/Later'
import { Disagreements, LatestUndo } from '@/components/ledger/Corrections'
import { Installments } from '@/components/ledger/Installments'
import { Payments } from '@/components/ledger/Payments'
import { PayTo } from '@/components/ledger/PayTo'
import { History } from '@/components/loans/detail/History'
import { LoanDialogs } from '@/components/loans/detail/LoanDialogs'
import { MainMoves, mainMovesOf } from '@/components/loans/detail/MainMoves'
import type { LoanDialog } from '@/components/loans/detail/MoveButton'
import { FundsFiles, Options } from '@/components/loans/detail/Options'
import { Summary } from '@/components/loans/detail/Summary'
import { Terms } from '@/components/loans/detail/Terms'
import { Turns } from '@/components/loans/detail/Turns'
import { Waiting } from '@/components/loans/detail/Waiting'
import { statusOf } from '@/components/loans/status'
import { DealReminders } from '@/components/notifications/DealReminders'
import { Pending, Screen } from '@/components/ui'
import { ledgerViewOf, useLoan } from '@/hooks/loans/useLoan'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { loanDetailTexts } from '@/lang/loans/detail'
import type { ScreenProps } from '@/navigation/types'
import { findListed, queryKeys, refreshDeal } from '@/stores/queries'

const LoanScreen = ({ route: { params: { id } } }: ScreenProps<'Loan'>) => {
  const t = useTexts(loanDetailTexts)
  const format = useFormat()
  const query = useLoan(id)
  const [dialog, ask] = useState<LoanDialog>()
  const loan = query.data
  if (!loan) {
    const row = query.error ? undefined : findListed<LoanRow>(queryKeys.dealList('loans'), id)
    return (
      <Screen title={row?.title || t('loan')}>
        <DealReads kind="loan" id={id} unclaimed={row && !row.other} />
        {row && <Summary loan={row} />}
        <Pending query={query} />
      </Screen>
    )
  }

  const { other } = loan
  const view = ledgerViewOf(loan)
  const part = { loan, view, ask }
  const isLive = other !== undefined && !isLoanClosed(loan.state) && statusOf(loan) !== 'lender_left'
  const termsFirst = loan.state === 'pending'
  const paysNext = loan.actions.includes('paid') || loan.actions.includes('funds-sent')
  return (
    <Screen
      title={loan.title || t('loan')}
      actions={other && !other.deleted && <><ChatShortcut threadId={id} /><ReportAndBlock person={other} /></>}
      onRefresh={() => refreshDeal(id)}
      footer={mainMovesOf(loan).length > 0 && <MainMoves {...part} />}
    >
      <DealReads kind="loan" id={id} unclaimed={!other} />
      <Summary loan={loan} onExplain={() => ask({ action: 'explain' })} />
      <RestraintNotice deal={loan} other={other} />
      <Turns loan={loan} />
      <Waiting {...part} />
      <LatestUndo {...part} />
      {other && paysNext && <PayTo dealId={id} name={format.person(other)} />}
      {termsFirst && <Terms {...part} />}
      <Installments {...part} />
      <Later>
        {other && <DealLinks kind="loan" id={id} />}
        <Payments {...part} />
        <Disagreements view={view} />
        <FundsFiles {...part} />
        {!termsFirst && <Terms {...part} />}
        {isLive && (
          <DealReminders
            kind="loan"
            refId={id}
            overdue={loan.viewerRole === 'lender' && !loan.other?.deleted ? loan.recurringOverdue : undefined}
          />
        )}
        <History loan={loan} />
        <Options {...part} />
        {['declined', 'cancelled'].includes(loan.state) && <HideEnded id={id} />}
      </Later>
      {dialog && <LoanDialogs {...part} dialog={dialog} onClose={() => ask(undefined)} />}
    </Screen>
  )
}

export default LoanScreen
