import type { Rental } from '@slr/contract'

export const otherPerson = ({ role, owner, renter }: Rental) => (role === 'owner' ? renter : owner)

/** Those of the files that the viewer may open. */
export const attachmentsOf = ({ attachments }: Rental, ids: string[]) => attachments.filter(({ id }) => ids.includes(id))
