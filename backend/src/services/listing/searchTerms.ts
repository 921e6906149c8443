import { periodSchema, type ListingType, type Period } from '@slr/contract'
import { featureKey, headOf, searchBeginnings, searchText } from '@slr/rules'
import type { ListingRecord, ListingSearch } from '@/models/Listing'
import { cardOf } from './card'

export type SearchField = 'title' | 'location' | 'features'

/** Tags are chosen whole, so only suggestions look up their words, and a few letters are enough. */
const LONGEST_TAG_BEGINNING = 3
/** Pairs grow with the square of this. */
const MOST_PAIRED = 32

/** The names in the browse indexes. They are short because each listing has about a hundred. */
export const term = {
  everything: '*',
  /** Stands for every pair, on a listing that would have too many. */
  anyPair: '+',
  ownerVerified: 'v:owner',
  identityVerified: 'v:identity',
  currency: (currency: string) => `c:${currency}`,
  period: (period: Period) => `p:${period}`,
  tag: (key: string) => `g:${key}`,
  beginning: (field: SearchField, beginning: string) =>
    `${field.charAt(0)}:${field === 'features' ? [...beginning].slice(0, LONGEST_TAG_BEGINNING).join('') : beginning}`,
}

/** The term under which a word's beginning joins pairs. */
export const headTerm = (field: SearchField, beginning: string) => {
  const head = field === 'features' ? undefined : headOf(beginning)
  return head && term.beginning(field, head)
}

/** Two common terms can be rare together. Their pair has a range of its own, so that a search need not walk either of theirs. */
export const pairsOf = (names: string[]) =>
  [...new Set(names)].toSorted().flatMap((name, index, all) => all.slice(index + 1).map((other) => `${name}+${other}`))

/** Each type has its own index range for a term. A word that is common among places is often unknown among vehicles. */
export const termWithin = (type: ListingType, name: string) => type.charAt(0) + name

/** The start of a price key. With fewer parts, it is the start of a wider range of them. */
export const priceKeyStart = (...parts: [currency?: string, period?: Period, priceMinor?: number]) =>
  parts.map((part) => `${typeof part === 'number' ? String(part).padStart(9, '0') : part} `).join('')

const UP_FRONT = 'u'

const planOf = ({ billing, rentDay }: ListingRecord) => (billing === 'each_period' ? String(rentDay ?? 0) : UP_FRONT)

/** A way of charging that some listing uses, from its `search.tariff`. */
export const readTariff = (tariff: string) => {
  const [currency = '', period, plan = UP_FRONT, long] = tariff.split(' ')
  const billing = plan === UP_FRONT ? 'upfront' as const : 'each_period' as const
  return { currency, plan, long: long !== undefined, rate: { period: periodSchema.parse(period), billing, rentDay: Number(plan) || null } }
}
export type Tariff = ReturnType<typeof readTariff>

/** Everything that browse needs to find and show a listing. */
export const searchEntryOf = (listing: ListingRecord, identityVerified: boolean): ListingSearch => {
  const { currency, period, longStay } = listing
  const texts: [SearchField, string][] = [
    ['title', listing.title],
    ['location', listing.locationText],
    ['features', listing.features.join(', ')],
  ]
  const beginnings = texts.flatMap(([field, text]) => searchBeginnings(text).map((beginning) => [field, beginning] as const))
  const tags = listing.features.map(featureKey)
  const facts = [
    term.currency(currency),
    term.period(period),
    ...(listing.ownerVerified ? [term.ownerVerified] : []),
    ...(identityVerified ? [term.identityVerified] : []),
    ...tags.map(term.tag),
  ]
  const paired = [...new Set([...facts, ...beginnings.flatMap((word) => headTerm(...word) ?? [])])]
  const pairs = paired.length > MOST_PAIRED ? [term.anyPair] : pairsOf(paired)
  const terms = new Set([term.everything, ...facts, ...beginnings.map((word) => term.beginning(...word)), ...pairs])
  // The random end of the id tells equal prices apart, at a third of its size in the index.
  const keyOf = (priceMinor: number) => priceKeyStart(currency, period, priceMinor) + listing._id.slice(-12)
  return {
    card: JSON.stringify(cardOf(listing)),
    terms: [...terms].map((name) => termWithin(listing.type, name)),
    priceKey: keyOf(listing.priceMinor),
    ...(longStay && { longPriceKey: keyOf(longStay.priceMinor) }),
    plan: planOf(listing),
    tariff: [currency, period, planOf(listing), ...longStay ? ['long'] : []].join(' '),
    title: searchText(listing.title),
    location: searchText(listing.locationText),
    features: listing.features.map(searchText),
    tags,
    identityVerified,
  }
}
