import { invalidField, type DocumentKind, type Listing, type RentalOffer } from '@slr/contract'
import { addDays } from '../calendar'
import { appendEntries } from '../ledger'
import { INVITE_DAYS } from '../listing'
import { openingCharges } from './charges'
import { checkRentalDates, checkStayLength, type DateRange } from './dates'
import { isPaidEachPeriod, quoteRental } from './price'
import type { StoredRental, RentalTerms } from './record'
import { checkRentalPrice, type RentalPrice } from './terms'

export type ListingPrice = Pick<Listing, keyof RentalPrice | 'longStay'>
type ListedTerms = ListingPrice
  & Pick<Listing, 'ownerId' | 'title' | 'type' | 'locationText' | 'minDays' | 'pickUpTime' | 'returnTime' | 'houseRules'>

/** The required kinds of document that none of the given ones covers. */
export const missingDocuments = <Kind extends DocumentKind>(required: readonly Kind[], given: readonly DocumentKind[]) =>
  required.filter((kind) => !given.includes(kind))

/** What a listing charges for one stay. A rent day, a fee and grace mean nothing to a rental that is paid up front. */
export const priceOfStay = (listing: ListingPrice, stay: DateRange): RentalPrice => {
  const { currency, period, depositMinor, rentDay, lateFeeMinor, graceDays } = listing
  const price = { priceMinor: quoteRental(listing, stay).priceMinor, currency, period, depositMinor }
  return isPaidEachPeriod(listing)
    ? { ...price, billing: 'each_period', rentDay: rentDay ?? undefined, lateFeeMinor, graceDays }
    : { ...price, billing: 'upfront', rentDay: undefined, lateFeeMinor: 0, graceDays: 0 }
}

const termsOf = (listing: ListedTerms, { startDate, endDate }: DateRange, timeZone: string): RentalTerms => ({
  title: listing.title,
  type: listing.type,
  locationText: listing.locationText,
  pickUpTime: listing.pickUpTime ?? undefined,
  returnTime: listing.returnTime ?? undefined,
  houseRules: listing.houseRules || undefined,
  startDate,
  endDate,
  timeZone,
  ...priceOfStay(listing, { startDate, endDate }),
})

const unanswered = (ownerId: string, terms: RentalTerms, today: string): StoredRental => {
  checkRentalPrice(terms, 'endDate')
  const progress = { termsVersion: 1, signedBy: [], receipts: [], conditions: [] }
  return { ownerId, ...terms, ...openingCharges(terms), ...progress, step: 'requested', requestedOn: today, answerBy: terms.startDate }
}

/** A renter's request on a listing. */
export const requestedRental = (listing: ListedTerms, stay: DateRange, timeZone: string, today: string) => {
  checkRentalDates(stay, today)
  if (Math.max(1, quoteRental(listing, stay).days) < listing.minDays) {
    throw invalidField('endDate', 'listing_min_days', { count: listing.minDays })
  }
  return unanswered(listing.ownerId, termsOf(listing, stay, timeZone), today)
}

/** An owner's offer on their listing. It may have started already, with what has been paid so far. */
export const offeredRental = (
  listing: ListedTerms,
  offer: Omit<RentalOffer, 'listingId' | 'message'>,
  timeZone: string,
  today: string,
): StoredRental => {
  const { startDate, endDate, paidUntil = '', depositPaid } = offer
  checkStayLength(offer)
  if (endDate < today) {
    throw invalidField('endDate', 'rental_end_past')
  }
  if (startDate > today && (paidUntil || depositPaid)) {
    throw invalidField(paidUntil ? 'paidUntil' : 'depositPaid', 'rental_not_running')
  }
  const listed = termsOf(listing, offer, timeZone)
  const { priceMinor = listed.priceMinor, depositMinor = listed.depositMinor } = offer
  const rental = unanswered(listing.ownerId, { ...listed, priceMinor, depositMinor }, today)

  const paid = rental.ledger.charges.filter(({ kind, dueDate = '' }) => (kind === 'deposit' ? depositPaid : dueDate <= paidUntil))
  const ledger = appendEntries(rental.ledger, paid.map(({ id, amountMinor, dueDate = today }) => (
    { type: 'paid', source: 'prior', id: `prior-${id}`, index: id, amountMinor, paidOn: dueDate < today ? dueDate : today }
  )), today)
  const answerBy = startDate > today ? startDate : [addDays(today, INVITE_DAYS), endDate].sort()[0] ?? endDate
  return { ...rental, ledger, offered: true, answerBy }
}
