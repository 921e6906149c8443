import type { Rental } from '@slr/contract'
import { formatDay, type DateRange } from '@slr/rules'

export const otherPerson = ({ role, owner, renter }: Rental) => (role === 'owner' ? renter : owner)

/** Those of the files that the viewer may open. */
export const attachmentsOf = ({ attachments }: Rental, ids: string[]) => attachments.filter(({ id }) => ids.includes(id))

/** A rental's dates in few words: a shared year or day is written once. */
export const writeDates = ({ startDate, endDate }: DateRange, locale: string) => {
  const start = formatDay(startDate, locale, startDate.slice(0, 4) === endDate.slice(0, 4) ? 'short' : 'medium')
  const end = formatDay(endDate, locale)
  return startDate === endDate ? end : `${start} – ${end}`
}
