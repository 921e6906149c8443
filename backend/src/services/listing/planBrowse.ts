import { LRUCache } from 'lru-cache'
import type { mongo } from 'mongoose'
import { listingTypeSchema, MAX_LISTING_FEATURES, type BrowseQuery, type ListingType } from '@slr/contract'
import { readSearch, tidyFeatures } from '@slr/rules'
import { browseIndexes, Listing } from '@/models/Listing'
import { MINUTE } from '@/utils/clock'
import { priceKeyStart, term, termWithin, type SearchField } from './searchTerms'

type Filters = Omit<BrowseQuery, 'cursor' | 'limit'>
type Condition = mongo.Document

/** How many of a term's newest listings tell how common it is. */
const SAMPLE = 200
/** Up to this many listings in a price range are quicker to sort than to find among the newest. */
const SORTABLE = 1000

// These only steer the choice of index range and never decide a result, so an old value does no harm.
const estimates = { max: 20_000, ttl: 5 * MINUTE }

/** The id of a term's 200th newest listing. The older it is, the rarer the term, whatever the collection's size. */
const reaches = new LRUCache<string, string>({
  ...estimates,
  fetchMethod: async (name) => {
    const row = await Listing.findOne({ 'search.terms': name }, '_id').sort({ _id: -1 }).skip(SAMPLE - 1).hint(browseIndexes.newest).lean()
    return row?._id ?? ''
  },
})

const fewInRange = new LRUCache<string, boolean, Condition>({
  ...estimates,
  fetchMethod: async (_key, _stale, { context }) => await Listing.countDocuments(context, { hint: browseIndexes.price, limit: SORTABLE }) < SORTABLE,
})

const rarest = async (type: ListingType, terms: string[]) => {
  if (terms.length < 2) {
    return termWithin(type, terms[0] ?? term.everything)
  }
  const names = terms.map((name) => termWithin(type, name))
  const ranked = await Promise.all(names.map(async (name) => ({ name, reach: reaches.get(name) ?? await reaches.fetch(name) ?? '' })))
  return ranked.reduce((best, next) => (next.reach < best.reach ? next : best)).name
}

const priceKeyRange = ({ currency, period, minPriceMinor = 0, maxPriceMinor }: Filters) => {
  if (!currency) {
    return undefined
  }
  const unit: Parameters<typeof priceKeyStart> = period ? [currency, period] : [currency]
  const low = period ? priceKeyStart(currency, period, minPriceMinor) : priceKeyStart(...unit)
  const high = maxPriceMinor === undefined ? priceKeyStart(...unit) : priceKeyStart(currency, period, maxPriceMinor)
  return { $gte: low, $lt: `${high}~` }
}

/** Each filter as the terms that a match must have, and the condition that decides it. Null where nothing can match. */
const readFilters = ({ location, features = '', q, verified, currency, period }: Filters) => {
  const terms: string[] = []
  const conditions: Condition[] = []
  const need = (condition: Condition, ...names: string[]) => {
    conditions.push(condition)
    terms.push(...names)
  }

  const typed: [SearchField, string | undefined][] = [
    ['location', location],
    ['title', q],
    ...tidyFeatures([features]).slice(0, MAX_LISTING_FEATURES).map((tag): [SearchField, string] => ['features', tag]),
  ]
  for (const [field, text] of typed) {
    const search = text ? readSearch(text) : undefined
    if (search === null) {
      return null
    }
    if (search) {
      need({ [`search.${field}`]: search.pattern }, ...search.beginnings.map((beginning) => term.beginning(field, beginning)))
    }
  }
  if (verified === 'owner' || verified === 'both') {
    need({ ownerVerified: true }, term.ownerVerified)
  }
  if (verified === 'identity' || verified === 'both') {
    need({ 'search.identityVerified': true }, term.identityVerified)
  }
  if (currency) {
    need({ currency }, term.currency(currency))
  }
  if (period) {
    need({ period }, term.period(period))
  }
  return { terms: [...new Set(terms)].slice(0, 16), conditions }
}

/**
 * Chooses the index ranges that a search walks: for each type, that of its rarest term, already in the order asked for.
 * The other filters are checked on the listings met there. Null where nothing can match.
 */
export const planBrowse = async (filters: Filters) => {
  const wanted = readFilters(filters)
  if (!wanted) {
    return null
  }
  const range = priceKeyRange(filters)
  const names = await Promise.all((filters.type ? [filters.type] : listingTypeSchema.options).map((type) => rarest(type, wanted.terms)))
  const walked: Condition = { 'search.terms': { $in: names }, ...(range && { 'search.priceKey': range }) }
  const hasBounds = (filters.minPriceMinor ?? filters.maxPriceMinor) !== undefined
  const byPrice = filters.sort !== 'newest' || (hasBounds && await fewInRange.fetch(JSON.stringify(walked), { context: walked }))
  return { conditions: [walked, ...wanted.conditions], hint: byPrice ? browseIndexes.price : browseIndexes.newest }
}
