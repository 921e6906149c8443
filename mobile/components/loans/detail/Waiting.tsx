import { Fragment } from 'react'
import { loanLead, offerChanges } from '@slr/rules'
import { PendingCorrection } from '@/components/ledger/Corrections'
import { Payments } from '@/components/ledger/Payments'
import { Button, Section } from '@/components/ui'
import { openBalance } from '@/hooks/loans/useLoan'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { useFormat } from '@/hooks/useFormat'
import type { LoanPartProps } from './MoveButton'
import { Proposal } from './Proposal'
import { OfferChanges } from './Terms'

/** All that waits for someone's answer, with what waits for the viewer's first. */
export const Waiting = ({ loan, view, ask }: LoanPartProps) => {
  const { t } = useLoanWords(loan)
  const { language, locale } = useFormat()
  const { subject } = loanLead(loan)
  const parts = Object.entries({
    dispute: <Payments view={view} ask={ask} group="notReceived" />,
    marks: <Payments view={view} ask={ask} group="toConfirm" />,
    correction: <PendingCorrection view={view} ask={ask} />,
    proposal: <Proposal loan={loan} />,
    settle_up: loan.settleUp && (
      <Button
        variant={subject === 'settle_up' ? 'primary' : 'secondary'}
        icon="compare-arrows"
        label={t('seeSettleUp')}
        onPress={() => openBalance(loan)}
      />
    ),
    edits: offerChanges(loan, language, locale).length > 0 && (
      <Section title={t('whatChanged')} icon="edit"><OfferChanges loan={loan} /></Section>
    ),
  })
  return parts.sort(([one], [other]) => Number(other === subject) - Number(one === subject))
    .map(([name, part]) => <Fragment key={name}>{part}</Fragment>)
}
