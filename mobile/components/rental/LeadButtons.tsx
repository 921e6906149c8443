import type { RentalAction } from '@slr/contract'
import { isLedgerAction, rentalLead } from '@slr/rules'
import { ActionButton } from './ActionButton'
import type { RentalProps } from './parts'

interface LeadButtonsProps extends RentalProps {
  /** The part of the screen that asks. Without one, it is the next step. */
  subject?: ReturnType<typeof rentalLead>['subject']
  /** Moves that this part offers even when the screen does not lead with it. */
  also?: RentalAction[]
}

/** The buttons of one part of the screen. Only the part that it leads with has a main one. */
export const LeadButtons = ({ rental, subject, also = [] }: LeadButtonsProps) => {
  const lead = rentalLead(rental)
  const { primary, secondary } = lead.subject === subject ? lead : { primary: undefined, secondary: [] }
  return [...new Set([primary, ...secondary, ...also])].map((action) => action && !isLedgerAction(action) && (
    <ActionButton key={action} rental={rental} action={action} variant={action === primary ? 'primary' : 'secondary'} />
  ))
}
