import type { Rental } from '@slr/contract'

export interface RentalProps {
  rental: Rental
}

export interface RentalDialogProps extends RentalProps {
  /** The action's name. */
  label: string
  onClose: () => void
}

/** Those of the files that the viewer may open. */
export const attachmentsOf = ({ attachments }: Rental, ids: string[]) => attachments.filter(({ id }) => ids.includes(id))
