import { useRef, type ReactNode } from 'react'
import type { Loan, LoanAction } from '@slr/contract'
import { EmptyState, Pending, Screen } from '@/components/ui'
import { useLoan } from '@/hooks/loans/useLoan'
import { useTexts } from '@/hooks/useTexts'
import { loanFormTexts } from '@/lang/loans/form'

interface WhenAllowedProps {
  id: string
  action: LoanAction
  title: string
  children: (loan: Loan) => ReactNode
}

/** Opens a move's form once the loan allows it. The form then stays, so that news never takes away what was typed. */
export const WhenAllowed = ({ id, action, title, children }: WhenAllowedProps) => {
  const t = useTexts(loanFormTexts)
  const query = useLoan(id)
  const loan = query.data
  const opened = useRef(false)
  opened.current ||= loan?.actions.includes(action) ?? false
  if (loan && opened.current) {
    return children(loan)
  }
  return (
    <Screen title={title}>
      {loan
        ? <EmptyState icon="lock-outline" title={t('noLongerPossible')} message={t('noLongerPossibleHint')} />
        : <Pending query={query} />}
    </Screen>
  )
}
