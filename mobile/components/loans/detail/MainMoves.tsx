import type { Loan } from '@slr/contract'
import { dueNow, loanLead } from '@slr/rules'
import { MoveButton } from '@/components/ledger/MoveButton'
import { ButtonRow } from '@/components/ui'
import { AskButton, isAskedAction, QuickMoveButton, type LoanPartProps } from './MoveButton'

/** The buttons that stay in view, the main one last. */
export const mainMovesOf = (loan: Loan) => {
  const { primary, secondary } = loanLead(loan)
  return primary ? [...secondary, primary] : secondary
}

export const MainMoves = ({ loan, ask }: LoanPartProps) => {
  const { primary, subject } = loanLead(loan)
  return (
    <ButtonRow>
      {mainMovesOf(loan).map((action) => {
        // What waits for an answer above has the screen's main button.
        const variant = action === primary && !subject ? 'primary' : 'secondary'
        // An offer that was edited is approved only past a list of what changed.
        if (action === 'approve' && !loan.earlierTerms) {
          return <QuickMoveButton key={action} loan={loan} action={action} />
        }
        if (action === 'paid' || action === 'record') {
          return <MoveButton key={action} variant={variant} ask={ask} move={{ action, amountMinor: dueNow(loan) }} />
        }
        return isAskedAction(action) && <AskButton key={action} variant={variant} ask={ask} action={action} />
      })}
    </ButtonRow>
  )
}
