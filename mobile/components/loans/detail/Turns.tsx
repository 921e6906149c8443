import type { Loan } from '@slr/contract'
import { ShareLinkPanel } from '@/components/listing/ShareLinkPanel'
import { NudgeButton } from '@/components/notifications/NudgeButton'
import { Notice, Section } from '@/components/ui'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { loanDetailTexts } from '@/lang/loans/detail'
import { statusOf } from '../status'

interface TurnsProps {
  loan: Loan
}

const UnclaimedLink = ({ loan, url }: TurnsProps & { url: string }) => {
  const { t, money } = useLoanWords(loan)
  if (statusOf(loan) === 'link_expired') {
    return <Notice tone="bad" message={t('linkExpired')} />
  }
  return (
    <Section title={t('sendLink')} icon="link">
      <ShareLinkPanel url={url} message={t(`linkMessage_${loan.role}`, { amount: money(loan.amountMinor) })} />
    </Section>
  )
}

/** Whose turn it is: yours if anything waits for you, else theirs, with the way to reach them. */
export const Turns = ({ loan }: TurnsProps) => {
  const { t, name } = useLoanWords(loan)
  const { turns, viewerRole, other, invite } = loan
  if (!other) {
    return invite && <UnclaimedLink loan={loan} url={invite.url} />
  }
  if (statusOf(loan) === 'lender_left') {
    return <Notice tone="neutral" message={t(loan.closedAlone ? 'closedAlone' : 'lenderLeft')} />
  }
  const yours = turns.find(({ role }) => role === viewerRole)
  const theirs = turns.find(({ role }) => role !== viewerRole)
  const turn = (yours ?? theirs)?.turn
  const hint = `${yours ? 'you' : 'they'}_${turn?.startsWith('review_loan') ? 'approve' : turn}`
  return (
    <>
      {loanDetailTexts.has(hint) && (
        <Notice
          tone={yours ? 'active' : 'neutral'}
          icon={yours ? 'touch-app' : 'hourglass-empty'}
          title={yours ? t('yourTurn') : t('theirTurn', { name })}
          message={t(hint, { name })}
        />
      )}
      {loan.canNudge && !yours && <NudgeButton kind="loan" refId={loan.id} />}
    </>
  )
}
