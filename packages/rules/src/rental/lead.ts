import { rentalSteps, type Rental, type RentalAction, type Turn } from '@slr/contract'
import { leadOf, type LeadRow } from '../deal'
import { rentalStepRoles } from './moves'

/** A row without a subject leads with the next of the nine steps. */
const rows: LeadRow<RentalAction, 'correction' | 'proposal' | 'marks' | 'dispute' | 'rent' | 'settlement'>[] = [
  { turn: 'review_rental', primary: 'approve', secondary: ['decline'] },
  { turn: 'review_rental_offer', primary: 'accept_offer', secondary: ['decline'] },
  { turn: 'answer_deposit', subject: 'settlement', primary: 'deposit_agree', secondary: ['deposit_disagree'] },
  { turn: 'review_terms', subject: 'proposal', primary: 'accept_terms', secondary: ['decline_terms'] },
  { turn: 'review_correction', subject: 'correction', primary: 'accept-correction', secondary: ['decline-correction'] },
  { turn: 'sign_agreement', primary: 'sign' },
  { turn: 'prove_payment', primary: 'payment_proof' },
  { secondary: ['payment_proof'] },
  { primary: 'confirm_payment', secondary: ['payment_not_received'] },
  { turn: 'confirm_payment', subject: 'marks', primary: 'confirm', secondary: ['not-received'] },
  { turn: 'hand_over', primary: 'handover' },
  { turn: 'confirm_receipt', primary: 'confirm_receipt', secondary: ['handover_not_received'] },
  { turn: 'resolve_payment', subject: 'dispute', primary: 'paid', secondary: ['retract'] },
  { turn: 'pay_installment', subject: 'rent', primary: 'paid' },
  { turn: 'return_rental', primary: 'returned' },
  { turn: 'close_rental', primary: 'close', secondary: ['not_returned'] },
  { subject: 'settlement', secondary: ['deposit_not_received'] },
  { secondary: ['undo_handover', 'not_returned'] },
  { subject: 'rent', primary: 'paid' },
]

/** Whether the next of the nine steps is the viewer's to take. */
export const takesNextStep = ({ step, role, offered, turns, paymentPaused }: Rental) => {
  const hasTurn = (...wanted: Turn[]) => turns.some((waiting) => waiting.role === role && wanted.includes(waiting.turn))
  if (step === 'approved' || step === 'returned') {
    return hasTurn('sign_agreement', 'close_rental', 'answer_deposit')
  }
  const next = rentalSteps[rentalSteps.indexOf(step) + 1]
  return !!next && !(paymentPaused && step === 'agreement_signed') && rentalStepRoles(next, offered).includes(role)
}

/** What a rental's screen leads with for its viewer. */
export const rentalLead = (
  { actions, turns, role, paymentPaused }: Pick<Rental, 'actions' | 'turns' | 'role' | 'paymentPaused'>,
) => leadOf(rows, {
  actions: paymentPaused ? actions.filter((action) => action !== 'paid') : actions,
  turns: turns.flatMap((waiting) => (waiting.role === role ? [waiting.turn] : [])),
})
