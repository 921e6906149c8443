import type { Installment, Loan } from '@slr/contract'
import { compareDays, NEVER, sumOf } from '@slr/rules'
import { Notice } from '@/components/ui'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import type { Preview } from '@/hooks/previewOf'
import { PanelLine, SchedulePanel } from './SchedulePanel'

interface RevisedScheduleProps {
  loan: Loan
  preview: Preview<{ installments: Installment[] }>
}

/** What would be left to pay, row by row, exactly as the loan will then show it. */
export const RevisedSchedule = ({ loan, preview: { value, problem } }: RevisedScheduleProps) => {
  const { t, term, money } = useLoanWords(loan)
  if (!value) {
    return problem && <Notice tone="bad" message={problem} />
  }
  const { installments } = value
  // A row that is part paid, or holds a fee, no longer splits into principal and interest alone.
  const lines = installments.filter(({ owedMinor }) => owedMinor > 0)
    .map((line) => ({ ...line, amountMinor: line.owedMinor, interestMinor: line.owedMinor === line.amountMinor ? line.interestMinor : 0 }))
    .sort((one, other) => compareDays(one.dueDate ?? NEVER, other.dueDate ?? NEVER))
  const feesMinor = sumOf(installments, (line) => line.unpaidFeeMinor)
  const interestMinor = sumOf(installments, (line) => line.interestMinor)
  return (
    <SchedulePanel lines={lines} currency={loan.currency}>
      {feesMinor > 0 && <PanelLine label={t('ofWhichFees')} value={money(feesMinor)} />}
      {interestMinor !== loan.totalInterestMinor && (
        <PanelLine label={term('totalInterest')} value={t('change', { from: money(loan.totalInterestMinor), to: money(interestMinor) })} />
      )}
    </SchedulePanel>
  )
}
