import type { Loan } from '@slr/contract'
import { hasOpenMarks } from '@slr/rules'
import { BeforeAndAfter } from '@/components/ledger/BalanceChange'
import { ButtonRow, Fact, Notice, Section, Stack, Text } from '@/components/ui'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { RevisedSchedule } from '../form/RevisedSchedule'
import { QuickMoveButton } from './MoveButton'

const ANSWERS = ['decline-terms', 'accept-terms', 'withdraw-terms'] as const

/** New terms that wait for an answer: only what they change, and the schedule that accepting gives. */
export const Proposal = ({ loan }: { loan: Loan }) => {
  const { t, term, money, name } = useLoanWords(loan)
  const { proposal, viewerRole } = loan
  if (!proposal) {
    return null
  }
  const { lateFeeMinor = loan.lateFeeMinor, graceDays = loan.graceDays, skipIndex, extraMinor, otherTerms, note } = proposal
  const isOwn = proposal.by === viewerRole
  const changes = [
    { label: term('lateFee'), from: money(loan.lateFeeMinor), to: money(lateFeeMinor) },
    { label: term('grace'), from: term('days', { count: loan.graceDays }), to: term('days', { count: graceDays }) },
  ].filter(({ from, to }) => from !== to)
  const movesRows = proposal.installments.some(({ index, dueDate, owedMinor }) =>
    dueDate !== loan.installments[index]?.dueDate || owedMinor !== loan.installments[index]?.owedMinor)
  const isReceipt = !!extraMinor && !isOwn && viewerRole === 'borrower'

  return (
    <Section title={t('proposal')} icon="edit-calendar">
      {skipIndex !== undefined && <Text variant="strong">{t('skipping', { number: skipIndex + 1 })}</Text>}
      {!!extraMinor && <Text variant="strong">{t(isReceipt ? 'didMoreArrive' : 'adding', { name, amount: money(extraMinor) })}</Text>}
      {!!note && <Text>{note}</Text>}
      {proposal.balanceMinor !== loan.balanceMinor && (
        <BeforeAndAfter label={term('leftToPay')} before={money(loan.balanceMinor)} after={money(proposal.balanceMinor)} />
      )}
      {changes.map(({ label, ...change }) => <Fact key={label} label={label} value={t('change', change)} />)}
      {otherTerms !== undefined && otherTerms !== (loan.otherTerms ?? '') && (
        <Stack gap="xs">
          <Text color="muted">{term('otherTerms')}</Text>
          <Text>{otherTerms || term('none')}</Text>
        </Stack>
      )}
      {movesRows
        ? <RevisedSchedule loan={loan} preview={{ value: proposal }} />
        : <Text variant="small" color="muted">{t('datesStay')}</Text>}
      {hasOpenMarks(loan) && <Notice tone="waiting" message={t('proposalWaits')} />}
      <ButtonRow>
        {ANSWERS.filter((action) => loan.actions.includes(action)).map((action) => (
          <QuickMoveButton
            key={action}
            variant={action === 'accept-terms' ? 'primary' : 'secondary'}
            label={isReceipt ? t(action === 'accept-terms' ? 'itArrived' : 'itDidNot') : undefined}
            loan={loan}
            action={action}
          />
        ))}
      </ButtonRow>
    </Section>
  )
}
