import { Button, ButtonRow } from '@/components/ui'
import { useStartLoan } from '@/hooks/loans/useLoans'
import { useTexts } from '@/hooks/useTexts'
import { loanListTexts } from '@/lang/loans/list'

interface NewLoanButtonsProps {
  /** The other party, where that is known. */
  username?: string
  /** Large and one under the other, as in an empty list. */
  stacked?: boolean
}

export const NewLoanButtons = ({ username, stacked }: NewLoanButtonsProps) => {
  const t = useTexts(loanListTexts)
  const start = useStartLoan(username)
  const look = { needsServer: true, small: !stacked, disabled: start.busy }
  const request = <Button {...look} icon="call-received" label={t('request')} onPress={() => start.run('borrower')} />
  const lend = <Button {...look} variant="secondary" icon="call-made" label={t('lend')} onPress={() => start.run('lender')} />
  return stacked ? <>{request}{lend}</> : <ButtonRow>{request}{lend}</ButtonRow>
}
