import { Refusal, type Installment, type LedgerStanding, type Rental, type RentalSummary, type RentInstallment } from '@slr/contract'
import { listingTexts, loanTexts, rentalTermTexts, type Language } from '@slr/lang'
import { addDays, daysBetween, formatDay } from '../calendar'
import { sumOf } from '../ledger'
import { formatMoney } from '../money'
import type { DateRange } from './dates'
import { isBetween } from './record'

// Beyond the number of any day.
const ENDED_PLACES = 1_000_000

/** Where a rental stands in a list: the open ones, earliest first, then the ended ones, latest first. */
export const rentalPlace = ({ open, startDate }: Pick<RentalSummary, 'open' | 'startDate'>) => {
  const day = daysBetween('1970-01-01', startDate)
  return open ? day : ENDED_PLACES - day
}

/** The one word for how a rental stands. */
export const rentalStatus = (rental: RentalSummary) => {
  const { outcome, late, overdueMinor, offered, step } = rental
  if (late) {
    return 'late'
  }
  if (overdueMinor > 0 && isBetween(rental, 'handover', 'closed') && !rental.owner.deleted) {
    return 'overdue'
  }
  if (!outcome && step === 'receipt_confirmed') {
    return 'underWay'
  }
  return outcome ?? (offered && step === 'requested' ? 'offered' : step)
}

/** Dates in few words: a shared year or day is written once. */
export const writeDates = ({ startDate, endDate }: DateRange, locale: string) => {
  const start = formatDay(startDate, locale, startDate.slice(0, 4) === endDate.slice(0, 4) ? 'short' : 'medium')
  const end = formatDay(endDate, locale)
  return startDate === endDate ? end : `${start} – ${end}`
}

/** The days that a rent pays for, through the last of them. */
export const writeRentDays = ({ startDate, endDate }: DateRange, locale: string) =>
  writeDates({ startDate, endDate: endDate > startDate ? addDays(endDate, -1) : startDate }, locale)

/** What a charge is called, on every screen and statement. */
export const rentalChargeName = ({ installments }: Rental, { index, kind }: Installment, language: Language, locale: string) => {
  const rent = installments.find((line) => line.index === index)
  return rent
    ? rentalTermTexts(language, 'rentFor', { dates: writeRentDays(rent, locale) })
    : rentalTermTexts(language, kind === 'deposit' ? 'deposit' : 'rent')
}

const emptied = (index: number): Installment => ({
  index,
  kind: 'rent',
  status: 'confirmed',
  proofIds: [],
  lateFeeApplied: false,
  amountMinor: 0,
  interestMinor: 0,
  feeMinor: 0,
  unpaidFeeMinor: 0,
  comingFeeMinor: 0,
  waivedMinor: 0,
  paidMinor: 0,
  forgivenMinor: 0,
  owedMinor: 0,
  markedMinor: 0,
})

/** A rental's standing with the deposit among its charges again, each at its index. */
export const wholeStanding = (rental: Rental): LedgerStanding => {
  const charges = new Map([...rental.installments, ...rental.deposit ? [rental.deposit] : []].map((line) => [line.index, line]))
  return {
    ...rental,
    installments: Array.from({ length: Math.max(...charges.keys()) + 1 }, (_, index) => charges.get(index) ?? emptied(index)),
  }
}

/** A receipt is for rent that was paid in full, and none of it forgiven. */
export const hasReceipt = ({ outcome }: Rental, { owedMinor, forgivenMinor, amountMinor }: RentInstallment) =>
  !outcome && amountMinor > 0 && owedMinor + forgivenMinor === 0

/** The rent that a receipt is asked for. */
export const paidRent = (rental: Rental, index: string) => {
  const rent = rental.installments.find((line) => String(line.index) === index)
  if (!rent || !hasReceipt(rental, rent)) {
    throw rent ? new Refusal('wrong_state', 'rental_period_unpaid') : new Refusal('not_found')
  }
  return rent
}

/** A rental's terms as names and values, for its screen and its statement. */
export const describeRentalTerms = (rental: Rental, language: Language, locale: string) => {
  const { period, rentDay, lateFeeMinor, depositMinor } = rental
  const t = rentalTermTexts.bind(null, language)
  const money = (minor: number) => formatMoney(minor, rental.currency, locale)
  const rate = (minor: number) => `${money(minor)} ${listingTexts(language, `per_${period}`)}`
  const at = (day: string, time?: string) => [formatDay(day, locale), time].filter(Boolean).join(', ')
  const priorMinor = sumOf(rental.payments, ({ source, amountMinor }) => (source === 'prior' ? amountMinor : 0))
  const terms: [label: string, value: string | false][] = [
    [t('firstDay'), at(rental.startDate, rental.pickUpTime)],
    [t('returnDay'), at(rental.endDate, rental.returnTime)],
    [t('rent'), rate(rental.priceMinor)],
    ...rental.rentChanges.map(({ from, priceMinor }): [string, string] => [t('rentFrom', { date: at(from) }), rate(priceMinor)]),
    [t('rentDay'), !!rentDay && t('rentDayValue', { day: rentDay })],
    [loanTexts(language, 'lateFee'), lateFeeMinor > 0 && t('feeAfter', { fee: money(lateFeeMinor), count: rental.graceDays })],
    [t('total'), money(rental.totalMinor)],
    [t('depositApart'), depositMinor > 0 && money(depositMinor)],
    [t('source_prior'), priorMinor > 0 && money(priorMinor)],
  ]
  return terms.filter((term): term is [string, string] => term[1] !== false)
}
