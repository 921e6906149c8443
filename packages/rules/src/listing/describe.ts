import type { ListingFields, StayTerms } from '@slr/contract'
import { listingTexts, type Language } from '@slr/lang'
import { formatMoney } from '../money'

type Terms = StayTerms & Pick<ListingFields, 'type' | 'currency' | 'period' | 'depositMinor'>

/** A listing's terms as names and values, for its screen and its preview page. Those that it leaves open are left out. */
export const stayFacts = (terms: Terms, locale: string, language: Language) => {
  const { period, depositMinor, longStay, minDays, rentDay, lateFeeMinor, graceDays, pickUpTime, returnTime } = terms
  const t = listingTexts.bind(null, language)
  const money = (minor: number) => formatMoney(minor, terms.currency, locale)
  const time = (value: string) => new Date(`2000-01-01T${value}:00`).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' })
  const kind = terms.type === 'place' ? 'place' : 'thing'

  const facts: [label: string, value: string][] = [[t('deposit'), depositMinor > 0 ? money(depositMinor) : t('noDeposit')]]
  if (longStay) {
    facts.push([t('longStayFrom', { count: longStay.fromDays }), `${money(longStay.priceMinor)} ${t(`per_${period}`)}`])
  }
  if (minDays > 1) {
    facts.push([t('minStay'), t('days', { count: minDays })])
  }
  if (period !== 'day' && terms.billing === 'each_period') {
    facts.push([t('payment'), rentDay ? t('onRentDay', { count: rentDay }) : t(`each_${period}`)])
    if (lateFeeMinor > 0) {
      facts.push([t('lateFee'), graceDays > 0 ? t('afterGrace', { fee: money(lateFeeMinor), count: graceDays }) : money(lateFeeMinor)])
    }
  }
  if (pickUpTime) {
    facts.push([t(`pickUp_${kind}`), time(pickUpTime)])
  }
  if (returnTime) {
    facts.push([t(`return_${kind}`), time(returnTime)])
  }
  return facts
}

/** The documents that a request must bring, in words. */
export const neededDocuments = (listing: Pick<ListingFields, 'requiredDocs' | 'acceptsVerifiedIdentity'>, language: Language) =>
  listing.requiredDocs.map((kind) =>
    listingTexts(language, kind === 'id' && listing.acceptsVerifiedIdentity ? 'needs_idOrBadge' : `needs_${kind}`))
