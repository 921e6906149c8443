import { LRUCache } from 'lru-cache'
import type { mongo } from 'mongoose'
import { listingTypeSchema, MAX_LISTING_FEATURES, type BrowseQuery, type ListingType } from '@slr/contract'
import { featureKey, readSearch, tidyFeatures } from '@slr/rules'
import { browseIndexes, Listing } from '@/models/Listing'
import { MINUTE } from '@/utils/clock'
import { headTerm, pairsOf, term, termWithin, type SearchField } from './searchTerms'

/** `tagWords` is for suggestions: it matches the words of a tag as they are being typed. */
export type Filters = Omit<BrowseQuery, 'cursor' | 'limit'> & { tagWords?: string }
export type Condition = mongo.Document

/** A term that every match has, and the term under which it joins pairs. */
interface Needed {
  name: string
  paired?: string
}

/** How many of a term's newest listings tell how common it is. */
const SAMPLE = 200
const MOST_TERMS = 16
/** The pairs among this many of a search's rarest terms are weighed too. */
const MOST_PAIRED = 5

/** For values that only steer the choice of index range and never decide a result, so that an old one does no harm. */
export const estimates = { max: 20_000, ttl: 5 * MINUTE }

/** The id of a term's 200th newest listing. The older it is, the rarer the term, whatever the collection's size. */
const reaches = new LRUCache<string, string>({
  ...estimates,
  fetchMethod: async (name) => {
    const row = await Listing.findOne({ 'search.terms': name }, '_id').sort({ _id: -1 }).skip(SAMPLE - 1).hint(browseIndexes.newest).lean()
    return row?._id ?? ''
  },
})

const reachOf = async (name: string) => reaches.get(name) ?? await reaches.fetch(name) ?? ''

const rarestFirst = (one: { reach: string }, other: { reach: string }) => Number(one.reach > other.reach) - Number(one.reach < other.reach)

/** The index ranges that hold every match of one type: that of its rarest term, or of its rarest pair. */
const narrowest = async (type: ListingType, needed: Needed[]) => {
  const within = (name: string) => termWithin(type, name)
  if (needed.length < 2) {
    return [within(needed[0]?.name ?? term.everything)]
  }
  const weigh = async (...names: string[]) =>
    ({ names: names.map(within), reach: (await Promise.all(names.map(within).map(reachOf))).toSorted().at(-1) ?? '' })
  const singles = (await Promise.all(needed.map(async ({ name, paired }) => ({ ...await weigh(name), paired })))).sort(rarestFirst)
  const pairs = singles[0]?.reach === '' ? [] : pairsOf(singles.flatMap(({ paired }) => paired ?? []).slice(0, MOST_PAIRED))
  const ranges = [...singles, ...await Promise.all(pairs.map((pair) => weigh(pair, term.anyPair)))]
  return ranges.sort(rarestFirst)[0]?.names ?? []
}

/** Each filter as the terms that a match must have, and the condition that decides it. Null where nothing can match. */
const readFilters = ({ location, features = '', tagWords, q, verified, currency, period, from }: Filters) => {
  const needed = new Map<string, Needed>()
  const conditions: Condition[] = []
  const need = (condition: Condition, name: string) => {
    conditions.push(condition)
    needed.set(name, { name, paired: name })
  }

  const typed: [SearchField, string | undefined][] = [['location', location], ['title', q], ['features', tagWords]]
  for (const [field, text] of typed) {
    const search = text ? readSearch(text) : undefined
    if (search === null) {
      return null
    }
    if (search) {
      conditions.push({ [`search.${field}`]: search.pattern })
      for (const beginning of search.beginnings) {
        const name = term.beginning(field, beginning)
        needed.set(name, { name, paired: headTerm(field, beginning) })
      }
    }
  }
  for (const key of tidyFeatures([features]).slice(0, MAX_LISTING_FEATURES).map(featureKey)) {
    need({ 'search.tags': key }, term.tag(key))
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
  if (period && !from) {
    need({ period }, term.period(period))
  }
  return { needed: [...needed.values()].slice(0, MOST_TERMS), conditions }
}

/** The index ranges that a search walks, and the conditions on the listings met there. Null where nothing can match. */
export const matchFilters = async (filters: Filters) => {
  const wanted = readFilters(filters)
  if (!wanted) {
    return null
  }
  const names = await Promise.all((filters.type ? [filters.type] : listingTypeSchema.options).map((type) => narrowest(type, wanted.needed)))
  return { ranges: { 'search.terms': { $in: names.flat() } }, conditions: wanted.conditions }
}
