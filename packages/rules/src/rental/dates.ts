import { invalidField } from '@slr/contract'
import { addDays, addMonths } from '../calendar'

/** From the first day to the day of return, which is free for the next renter. */
export interface DateRange {
  startDate: string
  endDate: string
}

const MAX_YEARS = 5

/** The first day that a range leaves free. A same-day return still holds its one day. */
export const firstFreeDay = ({ startDate, endDate }: DateRange) => (endDate > startDate ? endDate : addDays(startDate, 1))

/** Whether two ranges hold a day in common. Back-to-back ranges do not. */
export const rangesOverlap = (a: DateRange, b: DateRange) => a.startDate < firstFreeDay(b) && b.startDate < firstFreeDay(a)

/** Refuses dates that are reversed or too far apart. */
export const checkStayLength = ({ startDate, endDate }: DateRange) => {
  if (endDate < startDate) {
    throw invalidField('endDate', 'rental_end_before_start')
  }
  if (endDate > addMonths(startDate, MAX_YEARS * 12)) {
    throw invalidField('endDate', 'rental_too_long', { years: MAX_YEARS })
  }
}

/** The same, and refuses a first day that has passed. */
export const checkRentalDates = (range: DateRange, today: string) => {
  if (range.startDate < today) {
    throw invalidField('startDate', 'rental_start_past')
  }
  checkStayLength(range)
}
