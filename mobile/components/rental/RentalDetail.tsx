import { useState } from 'react'
import { listingTexts } from '@slr/lang'
import { isBetween } from '@slr/rules'
import { Attachments, AttachmentTile } from '@/components/attachments'
import { DealLinks } from '@/components/conversation/DealLinks'
import { Later } from '@/components/Later'
import { Disagreements, LatestUndo, PendingCorrection } from '@/components/ledger/Corrections'
import { Installments } from '@/components/ledger/Installments'
import { LedgerDialogs } from '@/components/ledger/LedgerDialogs'
import { Payments } from '@/components/ledger/Payments'
import { PayTo } from '@/components/ledger/PayTo'
import { DealReminders } from '@/components/notifications/DealReminders'
import { Timeline } from '@/components/Timeline'
import { Row, Section, Text } from '@/components/ui'
import type { LedgerDialog } from '@/hooks/ledger/view'
import { useRentalView } from '@/hooks/useRentalView'
import { useRentalWords } from '@/hooks/useRentalWords'
import { useTexts } from '@/hooks/useTexts'
import { hasKeychain } from '@/platform/secrets'
import { ActionButton } from './ActionButton'
import { ConditionColumns } from './Condition'
import { Deposit } from './Deposit'
import { NextStep } from './NextStep'
import { Notices } from './Notices'
import { attachmentsOf, type RentalProps } from './parts'
import { Proposal } from './Proposal'
import { NextRent, ReceiptButton, RentOptions } from './Rent'
import { StepTracker } from './StepTracker'
import { Terms } from './Terms'

const Request = ({ rental }: RentalProps) => {
  const { t } = useRentalWords(rental)
  const listing = useTexts(listingTexts)
  const documents = attachmentsOf(rental, rental.docIds)
  return (!!rental.message || documents.length > 0) && (
    <Section title={t(rental.offered ? 'offer' : 'request')} icon="mail-outline">
      {!!rental.message && <Text selectable>{rental.message}</Text>}
      {documents.map((document) => {
        const name = listing(document.kind === 'id' || document.kind === 'license' ? `needs_${document.kind}` : 'needs_other')
        const tile = <AttachmentTile attachment={document} label={name} size={56} viewOnly={rental.role === 'owner'} />
        return <Row key={document.id} title={name} left={tile} />
      })}
    </Section>
  )
}

const ProtectedDetails = ({ rental }: RentalProps) => {
  const { t } = useRentalWords(rental)
  return !!rental.protectedDetails && (
    <Section title={t('protectedDetails')} icon="lock-open">
      <Text selectable>{rental.protectedDetails}</Text>
      <Text variant="caption" color="muted">{t(hasKeychain ? 'protectedKept' : 'protectedNotKept')}</Text>
    </Section>
  )
}

const Condition = ({ rental }: RentalProps) => {
  const { t } = useRentalWords(rental)
  const { conditions, actions } = rental
  return (conditions.length > 0 || actions.includes('add_condition')) && (
    <Section title={t('condition')} icon="photo-camera">
      {conditions.length === 0 && <Text variant="small" color="muted">{t('conditionHint')}</Text>}
      <ConditionColumns rental={rental} />
      <ActionButton rental={rental} action="add_condition" />
    </Section>
  )
}

const Receipts = ({ rental }: RentalProps) => {
  const { t } = useRentalWords(rental)
  const files = attachmentsOf(rental, rental.receiptIds)
  return (files.length > 0 || rental.actions.includes('add_receipt')) && (
    <Section title={t('papers')} icon="receipt-long">
      <Attachments items={files} />
      <ActionButton rental={rental} action="add_receipt" />
    </Section>
  )
}

/** All of one rental, below its summary. What waits for an answer stands first. */
export const RentalDetail = ({ rental }: RentalProps) => {
  const { term, person } = useRentalWords(rental)
  const [dialog, ask] = useState<LedgerDialog>()
  const part = { view: useRentalView(rental), ask }
  const { id, step, outcome, settlement, owner, renter, open, offered } = rental
  const isUnanswered = step === 'requested'
  const isSettling = !!outcome || !!settlement || !!rental.earlierSettlements
  const isSigned = isBetween(rental, 'agreement_signed', 'closed')
  // Until then the steps ask for the first payment and its answer.
  const isPaid = isBetween(rental, 'payment_confirmed', 'closed')
  const marks = <><Payments {...part} group="notReceived" /><Payments {...part} group="toConfirm" /></>
  return (
    <>
      <Notices rental={rental} />
      <Proposal rental={rental} />
      <PendingCorrection {...part} />
      {isSettling && <Deposit rental={rental} />}
      {isPaid && marks}
      {isPaid && open && <NextRent rental={rental} {...part} />}
      <LatestUndo {...part} />
      <ProtectedDetails rental={rental} />
      {isUnanswered && <Request rental={rental} />}
      {isUnanswered && offered && <Terms rental={rental} />}
      <StepTracker rental={rental}><NextStep rental={rental} /></StepTracker>
      <Later>
        {renter && <DealLinks kind="rental" id={id} />}
        {open && !isUnanswered && <PayTo dealId={id} name={person} />}
        {!isPaid && !isUnanswered && marks}
        {!outcome && (isSigned || rental.billing === 'each_period') && (
          <Installments {...part} title={term('rent')} only={({ kind }) => kind === 'rent'} />
        )}
        <Payments {...part} />
        <Disagreements view={part.view} />
        {isBetween(rental, 'handover', 'closed') && <Condition rental={rental} />}
        {!isSettling && isSigned && <Deposit rental={rental} />}
        {!(isUnanswered && offered) && <Terms rental={rental} />}
        {!isUnanswered && <Request rental={rental} />}
        <Receipts rental={rental} />
        {!isUnanswered && <RentOptions rental={rental} {...part} />}
        {open && <DealReminders kind="rental" refId={id} />}
        <Timeline kind="rental" id={id} people={[owner, renter]} />
        <ActionButton rental={rental} action="cancel" variant="text" />
      </Later>
      {dialog && (
        <LedgerDialogs {...part} dialog={dialog} onClose={() => ask(undefined)}>
          {dialog.action === 'explain' && <ReceiptButton rental={rental} index={dialog.index} />}
        </LedgerDialogs>
      )}
    </>
  )
}
