import type { ListingType, Period } from '@slr/contract'
import { searchBeginnings, searchText } from '@slr/rules'
import type { ListingRecord, ListingSearch } from '@/models/Listing'
import { cardOf, type CardFacts } from './card'

export type SearchField = 'title' | 'location' | 'features'

/** The names in the browse indexes. They are short because each listing has about a hundred. */
export const term = {
  everything: '*',
  ownerVerified: 'v:owner',
  identityVerified: 'v:identity',
  currency: (currency: string) => `c:${currency}`,
  period: (period: Period) => `p:${period}`,
  beginning: (field: SearchField, beginning: string) => `${field.charAt(0)}:${beginning}`,
}

/** Each type has its own index range for a term. A word that is common among places is often unknown among vehicles. */
export const termWithin = (type: ListingType, name: string) => type.charAt(0) + name

/** The start of a price key. With fewer parts, it is the start of a wider range of them. */
export const priceKeyStart = (...parts: [currency?: string, period?: Period, priceMinor?: number]) =>
  parts.map((part) => `${typeof part === 'number' ? String(part).padStart(9, '0') : part} `).join('')

/** The random end of the id tells equal prices apart, at a third of its size in the index. */
export const priceKeyOf = ({ currency, period, priceMinor, id }: CardFacts) => priceKeyStart(currency, period, priceMinor) + id.slice(-12)

/** Everything that browse needs to find and show a listing. */
export const searchEntryOf = (listing: ListingRecord, identityVerified: boolean): ListingSearch => {
  const termsOf = (field: SearchField, text: string) => searchBeginnings(text).map((beginning) => term.beginning(field, beginning))
  const card = cardOf(listing)
  return {
    card: JSON.stringify(card),
    terms: [
      term.everything,
      term.currency(listing.currency),
      term.period(listing.period),
      ...(listing.ownerVerified ? [term.ownerVerified] : []),
      ...(identityVerified ? [term.identityVerified] : []),
      ...termsOf('title', listing.title),
      ...termsOf('location', listing.locationText),
      ...termsOf('features', listing.features.join(' ')),
    ].map((name) => termWithin(listing.type, name)),
    priceKey: priceKeyOf(card),
    title: searchText(listing.title),
    location: searchText(listing.locationText),
    features: listing.features.map(searchText),
    identityVerified,
  }
}
