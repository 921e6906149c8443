import type { Charge } from '@slr/contract'
import { appendEntries, agreedCharges, dueOn, sumOf } from '../ledger'
import { firstFreeDay } from './dates'
import { isPaidEachPeriod, quoteRental } from './price'
import type { Rent, StoredRental, RentalTerms } from './record'
import { rentFor, rentPeriods, type RentPeriod } from './rent'

type Schedule = RentalTerms & Pick<StoredRental, 'rentChanges'>

/** The rent in force on a day. */
export const rentOn = ({ priceMinor, rentChanges }: Pick<Schedule, 'priceMinor' | 'rentChanges'>, day: string) =>
  rentChanges.filter(({ from }) => from <= day).pop()?.priceMinor ?? priceMinor

const rentCharge = (terms: RentalTerms, id: number, amountMinor: number, dueDate: string): Charge =>
  ({ id, kind: 'rent', amountMinor, ...dueOn(dueDate, id === 0 ? { ...terms, lateFeeMinor: 0 } : terms) })

const totalRent = (charges: Charge[]) => sumOf(charges, ({ kind, amountMinor }) => (kind === 'rent' ? amountMinor : 0))

/** The charges of new terms: the rent from index 0, then the deposit. The first rent and the deposit never carry a fee. */
export const openingCharges = (terms: RentalTerms): Pick<StoredRental, 'rents' | 'ledger' | 'totalMinor' | 'rentChanges'> => {
  const { startDate, priceMinor, depositMinor } = terms
  const stay = { startDate, endDate: firstFreeDay(terms) }
  const periods = isPaidEachPeriod(terms)
    ? rentPeriods(terms, stay, () => priceMinor)
    : [{ ...stay, amountMinor: quoteRental(terms, terms).totalMinor }]
  const rent = periods.map((period, id) => rentCharge(terms, id, period.amountMinor, period.startDate))
  const deposit: Charge = { ...rentCharge(terms, 0, depositMinor, startDate), id: rent.length, kind: 'deposit' }
  return {
    rents: periods.map((period, id) => ({ id, startDate: period.startDate, endDate: period.endDate })),
    ledger: { charges: depositMinor > 0 ? [...rent, deposit] : rent, entries: [] },
    totalMinor: totalRent(rent),
    rentChanges: [],
  }
}

type Line = Rent & RentPeriod

const cutAt = ({ startDate, endDate }: Rent, day: string) =>
  ({ startDate, endDate: endDate < day ? endDate : day < startDate ? startDate : day })

/** What has fallen due stays, credited by its days if cut short. The rest is worked out afresh. */
const eachPeriodLines = (terms: Schedule, begun: Line[]) => {
  const end = firstFreeDay(terms)
  const kept = begun.map((line): Line => {
    const days = cutAt(line, end)
    if (days.endDate === line.endDate) {
      return line
    }
    return { id: line.id, ...days, amountMinor: days.startDate < days.endDate ? rentFor(terms, rentOn(terms, line.startDate), days) : 0 }
  })
  const startDate = kept.reduce((last, line) => (line.amountMinor > 0 && line.endDate > last ? line.endDate : last), terms.startDate)
  return { kept, added: rentPeriods(terms, { startDate, endDate: end }, (day) => rentOn(terms, day)) }
}

/** Paid up front, the new dates are priced as a whole. What they cost more is a charge of its own, and less comes off the latest. */
const upfrontLines = (terms: Schedule, lines: Line[]) => {
  const end = firstFreeDay(terms)
  let left = quoteRental(terms, terms).totalMinor
  const kept = lines.map((line): Line => {
    const amountMinor = line.startDate < end ? Math.min(left, line.amountMinor) : 0
    left -= amountMinor
    return { id: line.id, ...cutAt(line, amountMinor > 0 ? end : line.startDate), amountMinor }
  })
  const last = kept.filter(({ amountMinor }) => amountMinor > 0).pop()
  if (last && last.endDate < end && left > 0) {
    return { kept, added: [{ startDate: last.endDate, endDate: end, amountMinor: left }] }
  }
  return { kept: kept.map((line) => (line === last ? { ...line, endDate: end, amountMinor: line.amountMinor + left } : line)), added: [] }
}

/** The rental with a new day of return or a new rent. A charge keeps its index, and none falls due before today. */
export const reschedule = <R extends StoredRental>(
  rental: R,
  changes: Partial<Pick<Schedule, 'endDate' | 'rentChanges'>>,
  today: string,
): R => {
  const terms = { ...rental, ...changes }
  const charges = [...agreedCharges(rental.ledger)]
  const lines = rental.rents.map((rent) => ({ ...rent, amountMinor: charges[rent.id]?.amountMinor ?? 0 }))
  const isComing = ({ id }: Rent) => isPaidEachPeriod(terms) && (charges[id]?.dueDate ?? today) > today
  const { kept, added } = (isPaidEachPeriod(terms) ? eachPeriodLines : upfrontLines)(terms, lines.filter((line) => !isComing(line)))

  const spare = lines.filter(isComing)
  const renewed = added.map((period) => {
    const id = spare.shift()?.id ?? charges.length
    charges[id] = rentCharge(terms, id, period.amountMinor, period.startDate > today ? period.startDate : today)
    return { ...period, id }
  })
  const all = [...kept, ...renewed, ...spare.map((line) => ({ ...line, endDate: line.startDate, amountMinor: 0 }))]
  const amounts = new Map(all.map(({ id, amountMinor }) => [id, amountMinor]))
  const rescheduled = charges.map((charge) => ({ ...charge, amountMinor: amounts.get(charge.id) ?? charge.amountMinor }))
  return {
    ...terms,
    rents: all.map(({ id, startDate, endDate }) => ({ id, startDate, endDate })).sort((a, b) => a.id - b.id),
    ledger: appendEntries(rental.ledger, [{ type: 'rescheduled', charges: rescheduled }], today),
    totalMinor: totalRent(rescheduled),
  }
}
