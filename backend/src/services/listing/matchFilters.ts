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

/** A match has all that is `needed`. With hyphenated words, it also has one that is `joined`, or else all the `laterParts`. */
interface Terms {
  types: ListingType[]
  needed: Needed[]
  joined: string[]
  laterParts: Needed[]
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

/** Index ranges that are walked together. They count as common as the commonest. */
const weigh = async (type: ListingType, terms: string[]) => {
  const names = terms.map((name) => termWithin(type, name))
  return { terms, names, reach: (await Promise.all(names.map(reachOf))).toSorted().at(-1) ?? '' }
}

/** The ranges of the rarest term, or of the rarest pair. */
const rarestOf = async (type: ListingType, needed: Needed[]) => {
  const singles = (await Promise.all(needed.map(async ({ name, paired }) => ({ ...await weigh(type, [name]), paired })))).sort(rarestFirst)
  const pairs = singles[0]?.reach === '' ? [] : pairsOf(singles.flatMap(({ paired }) => paired ?? []).slice(0, MOST_PAIRED))
  const ranges = [...singles, ...await Promise.all(pairs.map((pair) => weigh(type, [pair, term.anyPair])))]
  return ranges.sort(rarestFirst)[0] ?? weigh(type, [term.everything])
}

/** The narrowest index ranges that hold every match of one type. For Saint-Étienne, they are not those of every Saint. */
const narrowest = async (type: ListingType, { needed, joined, laterParts }: Terms) => {
  if (needed.length < 2 && joined.length === 0) {
    return [termWithin(type, needed[0]?.name ?? term.everything)]
  }
  const byFirstParts = await rarestOf(type, needed)
  if (joined.length === 0 || byFirstParts.reach === '') {
    return byFirstParts.names
  }
  const byAllParts = await weigh(type, [...joined, ...(await rarestOf(type, [...needed, ...laterParts])).terms])
  return (byAllParts.reach < byFirstParts.reach ? byAllParts : byFirstParts).names
}

const chosenRanges = new LRUCache<string, string[], Terms>({
  ...estimates,
  fetchMethod: async (_key, _stale, { context }) => (await Promise.all(context.types.map((type) => narrowest(type, context)))).flat(),
})

/** Each filter as the terms that a match must have, and the condition that decides it. Null where nothing can match. */
const readFilters = ({ type, location, features = '', tagWords, q, verified, currency, period, from }: Filters) => {
  const needed = new Map<string, Needed>()
  const joined: string[] = []
  const laterParts: Needed[] = []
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
      const termOf = (beginning: string) => ({ name: term.beginning(field, beginning), paired: headTerm(field, beginning) })
      search.beginnings.map(termOf).forEach((word) => needed.set(word.name, word))
      joined.push(...search.joined.map((beginning) => term.beginning(field, beginning)))
      laterParts.push(...search.laterParts.map(termOf))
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
  const types = type ? [type] : listingTypeSchema.options
  const terms: Terms = { types, needed: [...needed.values()].slice(0, MOST_TERMS), joined, laterParts: laterParts.slice(0, MOST_TERMS) }
  return { terms, conditions }
}

/** The index ranges that a search walks, and the conditions on the listings met there. Null where nothing can match. */
export const matchFilters = async (filters: Filters) => {
  const wanted = readFilters(filters)
  if (!wanted) {
    return null
  }
  const names = await chosenRanges.forceFetch(JSON.stringify(wanted.terms), { context: wanted.terms })
  return { ranges: { 'search.terms': { $in: names } }, conditions: wanted.conditions }
}
