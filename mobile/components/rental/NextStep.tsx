import type { RentalAction } from '@slr/contract'
import { takesNextStep, waitingMarks } from '@slr/rules'
import { Attachments } from '@/components/attachments'
import { NudgeButton } from '@/components/notifications/NudgeButton'
import { Notice, Stack, Text } from '@/components/ui'
import { useRentalWords } from '@/hooks/useRentalWords'
import { useTexts } from '@/hooks/useTexts'
import { turnTexts } from '@/lang/rentalSteps'
import { LeadButtons } from './LeadButtons'
import type { RentalProps } from './parts'

const STEP_MOVES: RentalAction[] = ['handover', 'confirm_receipt', 'returned', 'undo_handover', 'handover_not_received', 'not_returned']

/** What has to happen next, with the buttons of whoever's turn it is. */
export const NextStep = ({ rental }: RentalProps) => {
  const t = useTexts(turnTexts)
  const { t: words, format, money, person, other } = useRentalWords(rental)
  const { id, step, offered, paymentDisputed, handoverDisputed, endDate, moveInMinor, settlement, canNudge } = rental
  const isAnswering = settlement && !settlement.answer
  const mine = takesNextStep(rental)
  const stage = offered && step === 'requested' ? 'offered' : isAnswering ? 'answering' : step
  return stage !== 'closed' && (
    <Stack gap="sm">
      {(mine || !(other?.deleted ?? rental.paymentPaused)) && (
        <Text variant="small" color="muted">
          {t(`${mine ? 'yours' : 'theirs'}_${stage}`, { person, date: format.day(endDate), amount: money(moveInMinor) })}
        </Text>
      )}
      {paymentDisputed && <Notice tone="waiting" message={t('disputed')} />}
      {handoverDisputed && <Notice tone="waiting" message={t('handoverDisputed')} />}
      {step === 'payment_proof' && <Attachments items={waitingMarks(rental).flatMap(({ files }) => files)} label={words('proof')} />}
      <LeadButtons rental={rental} also={STEP_MOVES} />
      {canNudge && !mine && <NudgeButton kind="rental" refId={id} />}
    </Stack>
  )
}
