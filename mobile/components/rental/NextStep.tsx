import type { Rental, RentalAction } from '@slr/contract'
import { Attachments } from '@/components/attachments'
import { NudgeButton } from '@/components/notifications/NudgeButton'
import { Notice, Stack, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'
import { turnTexts } from '@/lang/rentalSteps'
import { ActionButton } from './ActionButton'
import { attachmentsOf, otherPerson } from './parts'

interface NextStepProps {
  rental: Rental
}

/** These have their buttons further down the screen. */
const ELSEWHERE: RentalAction[] = ['cancel', 'reprice', 'add_receipt']

/** What has to happen next, with the buttons of whoever's turn it is. */
export const NextStep = ({ rental }: NextStepProps) => {
  const t = useTexts(turnTexts)
  const words = useTexts(rentalTexts)
  const format = useFormat()
  const { id, step, role, waitingFor, actions, paymentDisputed, endDate, proofIds } = rental
  if (step === 'closed') {
    return null
  }
  const mine = waitingFor.includes(role)
  return (
    <Stack gap="sm">
      <Text variant="small" color="muted">
        {t(`${mine ? 'yours' : 'theirs'}_${step}`, { person: format.person(otherPerson(rental)), date: format.day(endDate) })}
      </Text>
      {paymentDisputed && <Notice tone="waiting" message={t('disputed')} />}
      {step === 'payment_proof' && <Attachments items={attachmentsOf(rental, proofIds)} label={words('proof')} />}
      {actions.filter((action) => !ELSEWHERE.includes(action)).map((action, index) => (
        <ActionButton key={action} rental={rental} action={action} variant={mine && index === 0 ? 'primary' : 'secondary'} />
      ))}
      {!mine && <NudgeButton kind="rental" refId={id} />}
    </Stack>
  )
}
