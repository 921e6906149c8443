import { rentalSteps, type LoanRole, type LoanState, type RentalRole, type RentalStep } from '@slr/contract'

// Only someone who has agreed to pay a person sees how to pay them, so a stranger learns nothing by sending an offer or a request.

const PAYS_IN: Record<LoanRole, LoanState[]> = {
  lender: ['approved', 'funds_sent'],
  borrower: ['approved', 'funds_sent', 'funds_received', 'repaying'],
}

export const paysOnLoan = (role: LoanRole, state: LoanState) => PAYS_IN[role].includes(state)

interface Stay {
  step: RentalStep
  depositMinor: number
}

/** On an open rental. The owner pays too, once they hold money that they may have to give back. */
export const paysOnRental = (role: RentalRole, { step, depositMinor }: Stay, isCancelled: boolean) => {
  const reached = (first: RentalStep) => rentalSteps.indexOf(step) >= rentalSteps.indexOf(first)
  if (role === 'renter') {
    return reached('approved')
  }
  return isCancelled ? reached('payment_proof') : reached(depositMinor > 0 ? 'payment_confirmed' : 'returned')
}
