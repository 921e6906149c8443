import type { Loan, LoanProposal } from '@slr/contract'
import { hasOpenMarks, planRevision } from '@slr/rules'
import { ButtonRow, Fact, Notice, Section, Text } from '@/components/ui'
import { previewOf } from '@/hooks/loans/formSchema'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { RevisedSchedule } from '../form/RevisedSchedule'
import { QuickMoveButton } from './MoveButton'

interface ProposalProps {
  loan: Loan
  proposal: LoanProposal
}

const ANSWERS = ['decline-terms', 'accept-terms', 'withdraw-terms'] as const

/** New terms that wait for an answer, beside those that they would replace. */
export const Proposal = ({ loan, proposal }: ProposalProps) => {
  const { t, term, money } = useLoanWords(loan)
  const { lateFeeMinor = loan.lateFeeMinor, graceDays = loan.graceDays } = proposal
  const preview = previewOf(() => planRevision(loan, loan.currency, proposal))
  const mustWait = hasOpenMarks(loan)
  const answers = ANSWERS.filter((action) => loan.actions.includes(action) && !(action === 'accept-terms' && (mustWait || preview.problem)))
  const change = (from: string, to: string) => (from === to ? to : t('change', { from, to }))
  return (
    <Section title={t('proposal')} icon="edit-calendar">
      {!!proposal.note && <Text>{proposal.note}</Text>}
      {!!proposal.firstDueDate && <RevisedSchedule loan={loan} preview={preview} />}
      <Fact label={term('lateFee')} value={change(money(loan.lateFeeMinor), money(lateFeeMinor))} />
      <Fact label={term('grace')} value={change(term('days', { count: loan.graceDays }), term('days', { count: graceDays }))} />
      {mustWait && <Notice tone="waiting" message={t('proposalWaits')} />}
      <ButtonRow>
        {answers.map((action) => (
          <QuickMoveButton key={action} small variant={action === 'accept-terms' ? 'primary' : 'secondary'} loan={loan} action={action} />
        ))}
      </ButtonRow>
    </Section>
  )
}
