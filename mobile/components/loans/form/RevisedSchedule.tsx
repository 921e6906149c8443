import type { Loan } from '@slr/contract'
import { sumOf, type planRevision } from '@slr/rules'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { loanFormTexts } from '@/lang/loans/form'
import { PanelLine, SchedulePanel } from './SchedulePanel'

interface RevisedScheduleProps {
  loan: Loan
  preview: { value?: ReturnType<typeof planRevision>, problem?: string }
}

/** The unpaid part on its new dates, with the fees that stay owed. */
export const RevisedSchedule = ({ loan, preview: { value: lines, problem } }: RevisedScheduleProps) => {
  const t = useTexts(loanFormTexts)
  const { money } = useFormat()
  const feesMinor = loan.balanceMinor - sumOf(lines ?? [], (line) => line.amountMinor)
  return (
    <SchedulePanel lines={lines} currency={loan.currency} problem={problem}>
      {feesMinor > 0 && <PanelLine label={t('feesStay')} value={`+ ${money(feesMinor, loan.currency)}`} />}
    </SchedulePanel>
  )
}
