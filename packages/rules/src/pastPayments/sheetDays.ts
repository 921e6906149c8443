import { parseDay } from '../calendar'
import { withPlainDigits } from '../digits'

export const dateOrders = ['day_first', 'month_first'] as const
export type DateOrder = (typeof dateOrders)[number]

const LOCALE_OF: Record<DateOrder, string> = { day_first: 'en-GB', month_first: 'en-US' }

// "mar" alone is left out, since it is also March.
const WEEKDAY = /^(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|mer|jeu|ven|sam|dim)[a-z]*|mardi)[.,\s]+/i
const TIME = /(?:T|,?\s+)\d{1,2}:\d{2}.*$/
const IN_DIGITS = /^\d{1,4}\s?([./-])\s?\d{1,2}\s?\1\s?\d{1,4}\.?$/
const WITH_MONTH_NAME = /^(?:\d{1,2}\D{3,14}|\D{3,11}\d{1,2}\D{1,4})(?:\d{2}|\d{4})$/

/** The day that a spreadsheet's cell names, if its numbers stand in this order. Null if it names none. */
export const dayInCell = (cell: string, order: DateOrder, locale: string) => {
  const text = withPlainDigits(cell).replace(WEEKDAY, '').replace(TIME, '').replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
  if (IN_DIGITS.test(text)) {
    return parseDay(text, LOCALE_OF[order])
  }
  return WITH_MONTH_NAME.test(text) ? parseDay(text, 'en') ?? parseDay(text, 'fr') ?? parseDay(text, locale) : null
}
