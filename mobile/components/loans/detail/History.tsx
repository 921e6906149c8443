import type { Loan } from '@slr/contract'
import { describeFees, instantAt } from '@slr/rules'
import { Timeline } from '@/components/Timeline'
import { useFormat } from '@/hooks/useFormat'
import { useUser } from '@/hooks/useUser'

interface HistoryProps {
  loan: Loan
}

/** The shared history, with each late fee at the start of the day that added it. */
export const History = ({ loan }: HistoryProps) => {
  const user = useUser()
  const { language, locale } = useFormat()
  const fees = describeFees(loan, language, locale).map((fee) => ({ ...fee, at: instantAt(fee.day, '00:00', loan.timeZone).toISOString() }))
  return <Timeline kind="loan" id={loan.id} people={[{ id: user.id, username: user.username ?? '' }, loan.other]} derived={fees} />
}
