import DataLoader from 'dataloader'
import { LRUCache } from 'lru-cache'
import { daysBetween, priceReaching, quoteRental, type DateRange } from '@slr/rules'
import { browseIndexes, Listing } from '@/models/Listing'
import { gathering } from '@/models/transaction'
import { estimates, type Condition, type Filters } from './matchFilters'
import { priceKeyStart, readTariff, type Tariff } from './searchTerms'

/** One query along an index. The price keys that it meets are in the field `priceField`. */
export interface Walk {
  where: Condition
  hint: string
  priceField: string
}

/** Where the last page ended: at an id, or at a price key, and with dates at that listing's total too. */
export interface Position {
  key: string
  totalMinor: number
}

/** Up to this many listings in a price range are quicker to sort than to find among the newest. */
const SORTABLE = 1000
/** Sorts after any price key that begins as it does. */
const LAST = '~'

const byPrice = { hint: browseIndexes.price, priceField: 'search.priceKey' }
const byLongPrice = { hint: browseIndexes.longPrice, priceField: 'search.longPriceKey' }
const newestWhere = (where: Condition): Walk => ({ ...byPrice, hint: browseIndexes.newest, where })

const fewAlong = new LRUCache<string, boolean, Walk>({
  ...estimates,
  fetchMethod: async (_key, _stale, { context: { where, hint } }) =>
    await Listing.countDocuments(where, { hint, limit: SORTABLE }) < SORTABLE,
})

const readTariffs = async (currency: string) =>
  (await Listing.distinct('search.tariff', { 'search.tariff': { $gt: currency, $lt: currency + LAST } })).map(readTariff)

/** Searches in flight share one reading for each currency. It is not kept, since a new listing may bring a new tariff. */
const tariffsIn = new DataLoader((currencies: readonly string[]) => {
  const readings = new Map([...new Set(currencies)].map((currency) => [currency, readTariffs(currency)]))
  return Promise.all(currencies.map((currency) => readings.get(currency) ?? []))
}, gathering)

const later = (one: string, other: string) => (one > other ? one : other)
const earlier = (one: string, other: string) => (one < other ? one : other)

/** The price keys within a range of prices, and after the last page. */
const keysBetween = (low: string, high: string, { sort }: Filters, last?: string) =>
  ({ $gt: sort === 'price' && last ? later(low, last) : low, $lt: sort === 'price_desc' && last ? earlier(high, last) : high })

/** Without dates, prices compare within one currency and period, whatever their plan. */
const walkPrices = (filters: Filters, tariffs: Tariff[], position?: Position): Walk => {
  const { currency, period, minPriceMinor, maxPriceMinor } = filters
  const keyAt = (priceMinor?: number) =>
    priceKeyStart(...[currency, currency && period, priceMinor].filter((part) => part !== undefined) as Parameters<typeof priceKeyStart>)
  const keys = keysBetween(keyAt(minPriceMinor), keyAt(maxPriceMinor) + LAST, filters, position?.key)
  return { ...byPrice, where: { 'search.plan': { $in: [...new Set(tariffs.map(({ plan }) => plan))] }, [byPrice.priceField]: keys } }
}

/** With dates, each tariff has a walk of its own, along which the stay's total only rises. */
const walkTotals = (filters: Filters, stay: DateRange, { currency, plan, rate }: Tariff, long: boolean, position?: Position): Walk => {
  const { period = 'day', minPriceMinor, maxPriceMinor, sort } = filters
  const totalAt = (priceMinor: number) => quoteRental({ priceMinor, period }, stay).totalMinor
  const keyAt = (totalMinor: number) => priceKeyStart(currency, rate.period, priceReaching(totalMinor, rate, stay))
  const all = priceKeyStart(currency, rate.period)
  const low = minPriceMinor ? keyAt(totalAt(minPriceMinor)) : all
  const high = maxPriceMinor === undefined ? all + LAST : keyAt(totalAt(maxPriceMinor) + 1)
  // Equal totals are in the order of their price keys.
  const last = sort !== 'newest' && position?.key.startsWith(currency)
    ? earlier(later(keyAt(position.totalMinor), position.key), keyAt(position.totalMinor + 1))
    : undefined
  const index = long ? byLongPrice : byPrice
  const reached = { $lte: daysBetween(stay.startDate, stay.endDate) }
  return {
    ...index,
    where: {
      'search.plan': plan,
      [index.priceField]: keysBetween(low, high, filters, last),
      'longStay.fromDays': long ? reached : { $not: reached },
    },
  }
}

/** The walks of each currency, in the order asked for, from the last page's currency on. */
const walkCurrencies = (filters: Filters, stay: DateRange, tariffs: Tariff[], position?: Position) => {
  const currencies = [...new Set(tariffs.map(({ currency }) => currency))].sort()
  const reached = filters.sort === 'newest' ? undefined : position?.key.slice(0, 3)
  const ahead = filters.sort === 'price_desc'
    ? currencies.reverse().filter((currency) => !reached || currency <= reached)
    : currencies.filter((currency) => !reached || currency >= reached)
  return ahead.map((currency) => {
    const own = tariffs.filter((tariff) => tariff.currency === currency)
    const usual = new Map(own.map((tariff) => [tariff.rate.period + tariff.plan, tariff]))
    return [
      ...[...usual.values()].map((tariff) => walkTotals(filters, stay, tariff, false, position)),
      ...own.filter(({ long }) => long).map((tariff) => walkTotals(filters, stay, tariff, true, position)),
    ]
  })
}

/** Chooses how a search walks its index ranges. The walks of one group are merged, and the groups follow each other. */
export const planBrowse = async (filters: Filters, ranges: Condition, stay?: DateRange, position?: Position): Promise<Walk[][]> => {
  const newest = filters.sort === 'newest'
  if (newest && (filters.minPriceMinor ?? filters.maxPriceMinor) === undefined) {
    return [[newestWhere({})]]
  }
  const tariffs = await tariffsIn.load(filters.currency ?? '')
  const groups = stay ? walkCurrencies(filters, stay, tariffs, position) : [[walkPrices(filters, tariffs, position)]]
  if (!newest) {
    return groups
  }
  const walks = groups.flat()
  const few = await Promise.all(walks.map((walk) => {
    const context = { ...walk, where: { ...ranges, ...walk.where } }
    return fewAlong.fetch(JSON.stringify(context), { context })
  }))
  return few.every(Boolean) ? [walks] : [[newestWhere({ $or: walks.map(({ where }) => where) })]]
}
