import type { Loan } from '@slr/contract'
import { Notice } from '@/components/ui'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { loanDetailTexts } from '@/lang/loans/detail'

interface TurnsProps {
  loan: Loan
}

/** Whose turn it is: yours if anything waits for you, else theirs. */
export const Turns = ({ loan }: TurnsProps) => {
  const { t, name } = useLoanWords(loan)
  const yours = loan.turns.find(({ role }) => role === loan.viewerRole)
  const turn = (yours ?? loan.turns[0])?.turn
  const hint = `${yours ? 'you' : 'they'}_${turn?.startsWith('review_loan') ? 'approve' : turn}`
  return loan.other && loanDetailTexts.has(hint) && (
    <Notice
      tone={yours ? 'active' : 'neutral'}
      icon={yours ? 'touch-app' : 'hourglass-empty'}
      title={yours ? t('yourTurn') : t('theirTurn', { name })}
      message={t(hint, { name })}
    />
  )
}
