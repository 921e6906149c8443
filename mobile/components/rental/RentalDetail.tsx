import type { Rental } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import { Attachments, AttachmentTile } from '@/components/attachments'
import { DealLinks } from '@/components/conversation/DealLinks'
import { Later } from '@/components/Later'
import { DealReminders } from '@/components/notifications/DealReminders'
import { Timeline } from '@/components/Timeline'
import { Fact, Notice, Row, Section, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'
import { turnTexts } from '@/lang/rentalSteps'
import { hasKeychain } from '@/platform/secrets'
import { ActionButton } from './ActionButton'
import { NextStep } from './NextStep'
import { attachmentsOf } from './parts'
import { Quote } from './Quote'
import { RentalSummaryCard } from './RentalSummaryCard'
import { StepTracker } from './StepTracker'

interface RentalProps {
  rental: Rental
}

const Request = ({ rental }: RentalProps) => {
  const t = useTexts(rentalTexts)
  const listing = useTexts(listingTexts)
  const documents = attachmentsOf(rental, rental.docIds)
  return (!!rental.message || documents.length > 0) && (
    <Section title={t('request')} icon="mail-outline">
      {!!rental.message && <Text selectable>{rental.message}</Text>}
      {documents.map((document) => {
        const name = listing(document.kind === 'id' || document.kind === 'license' ? `needs_${document.kind}` : 'needs_other')
        return <Row key={document.id} title={name} left={<AttachmentTile attachment={document} label={name} size={56} viewOnly={rental.role === 'owner'} />} />
      })}
    </Section>
  )
}

const Terms = ({ rental }: RentalProps) => {
  const t = useTexts(rentalTexts)
  const format = useFormat()
  const { startDate, endDate, depositOutcome, actions } = rental
  return (
    <Section title={t('terms')} icon="payments">
      <Fact label={t('firstDay')} value={format.day(startDate)} />
      <Fact label={t('returnDay')} value={format.day(endDate)} />
      <Quote terms={rental} dates={rental} />
      {depositOutcome && <Fact label={t('deposit')} value={t(`deposit_${depositOutcome}`)} />}
      {actions.includes('reprice') && <ActionButton rental={rental} action="reprice" />}
    </Section>
  )
}

const Files = ({ rental }: RentalProps) => {
  const t = useTexts(rentalTexts)
  const files = attachmentsOf(rental, [...rental.proofIds, ...rental.receiptIds])
  return files.length > 0 && (
    <Section title={t('proofs')} icon="receipt-long">
      <Attachments items={files} />
      {rental.actions.includes('add_receipt') && <ActionButton rental={rental} action="add_receipt" />}
    </Section>
  )
}

/** All of one rental. The request stands first while it waits for an answer. */
export const RentalDetail = ({ rental }: RentalProps) => {
  const t = useTexts(rentalTexts)
  const turn = useTexts(turnTexts)
  const { id, step, outcome, closingNote, protectedDetails, owner, renter, actions, waitingFor } = rental
  return (
    <>
      <RentalSummaryCard rental={rental} />
      {outcome && <Notice tone="neutral" title={closingNote && turn(outcome)} message={closingNote || turn(outcome)} />}
      {!!protectedDetails && (
        <Section title={t('protectedDetails')} icon="lock-open">
          <Text selectable>{protectedDetails}</Text>
          <Text variant="caption" color="muted">{t(hasKeychain ? 'protectedKept' : 'protectedNotKept')}</Text>
        </Section>
      )}
      {step === 'requested' && <Request rental={rental} />}
      <StepTracker rental={rental}><NextStep rental={rental} /></StepTracker>
      <Later>
        <DealLinks kind="rental" id={id} />
        <Terms rental={rental} />
        {step !== 'requested' && <Request rental={rental} />}
        <Files rental={rental} />
        {waitingFor.length > 0 && <DealReminders kind="rental" refId={id} />}
        <Timeline kind="rental" id={id} people={[owner, renter]} />
        {actions.includes('cancel') && <ActionButton rental={rental} action="cancel" variant="text" />}
      </Later>
    </>
  )
}
