import type { Loan } from '@slr/contract'
import { dueNow } from '@slr/rules'
import { ButtonRow } from '@/components/ui'
import { MoveButton, QuickMoveButton, type LoanPartProps } from './MoveButton'

const MAIN = ['decline', 'approve', 'funds-sent', 'funds-not-received', 'funds-received', 'withdraw-funds', 'paid', 'record'] as const

const LEADING: string[] = ['funds-sent', 'funds-received', 'paid']

/** The moves that take the loan forward, which stay in view. Answering a payment or a proposal comes first, and has buttons of its own. */
export const mainMovesOf = ({ actions, turns, viewerRole, fundsDisputed }: Loan) => {
  const isAnswering = turns.some(({ role, turn }) => role === viewerRole && (turn === 'confirm_payment' || turn === 'review_terms'))
  return MAIN.filter((action) => actions.includes(action) && (action === 'withdraw-funds' ? fundsDisputed : !(isAnswering && action === 'record')))
}

export const MainMoves = ({ loan, ask }: LoanPartProps) => {
  const payment = { index: loan.next?.index, amountMinor: dueNow(loan) }
  return (
    <ButtonRow>
      {mainMovesOf(loan).map((action) => (action === 'approve'
        ? <QuickMoveButton key={action} loan={loan} action={action} />
        : <MoveButton key={action} ask={ask} move={{ action, ...payment }} variant={LEADING.includes(action) ? 'primary' : 'secondary'} />))}
    </ButtonRow>
  )
}
