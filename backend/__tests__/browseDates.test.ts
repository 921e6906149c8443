import fc from 'fast-check'
import mongoose from 'mongoose'
import { plainStayTerms } from '@slr/contract'
import { addDays, daysBetween, quoteRental } from '@slr/rules'
import { settings } from '@/config/env'
import { transact } from '@/models/transaction'
import { storeListing } from '@/services/listing/storeListing'
import { noteTaken } from '@/services/listing/takenDates'
import { newId, newToken } from '@/utils/tokens'
import { postListing } from './support/listings'
import { rentalStory } from './support/rentals'
import { useServer } from './support/server'

settings.RATE_LIMIT_FACTOR = 100
const server = useServer()
const inDays = (days) => addDays(new Date().toISOString().slice(0, 10), days)
const browse = async (query) => (await server.visitor.get('/listings').query(query).expect(200)).body

const COUNT = 1500
const CROWDED = { from: inDays(300), to: inDays(307) }
const rates = [
  { period: 'day', scale: 1 },
  { period: 'week', scale: 7 },
  { period: 'week', scale: 7, billing: 'each_period' },
  { period: 'month', scale: 30 },
  { period: 'month', scale: 30, billing: 'each_period' },
  { period: 'month', scale: 30, billing: 'each_period', rentDay: 1 },
  { period: 'month', scale: 30, billing: 'each_period', rentDay: 15 },
]
const rows = Array.from({ length: COUNT }, (_, index) => {
  const { scale, ...rate } = rates[index % rates.length]
  const priceMinor = scale * 100 * (10 + (index * 37) % 23)
  const booked = [[index % 50, index % 50 + 1 + index % 9], ...index % 20 === 0 ? [] : [[300, 305]]]
  return {
    ...plainStayTerms,
    ...rate,
    _id: newId(),
    type: ['place', 'vehicle', 'item'][index % 3],
    locationText: index % 10 === 3 ? 'Annecy' : 'Lyon',
    priceMinor,
    currency: index % 11 === 0 ? 'USD' : 'EUR',
    minDays: index % 13 === 0 ? 5 : 1,
    longStay: index % 4 === 0 ? { fromDays: 3 + index % 30, priceMinor: priceMinor / 2 } : null,
    booked: booked.map((range) => range.map(inDays)),
  }
})

beforeAll(async () => {
  const { user } = await server.person('olga')
  const common = {
    ownerId: user._id,
    status: 'active',
    visibility: 'public',
    title: 'Thing',
    features: [],
    photoKeys: [],
    protectedDetails: '',
  }
  for (let start = 0; start < COUNT; start += 250) {
    await transact((tx) => rows.slice(start, start + 250).forEach(({ booked, ...row }) => {
      storeListing(tx, { ...common, ...row, linkToken: newToken() }, user)
      noteTaken(tx, ...booked.map(([startDate, freeFrom]) => ({ _id: newId(), listingId: row._id, startDate, freeFrom })))
    }))
  }
}, 180_000)

test('with dates, every order and price range scrolls through what a plain scan of totals finds', async () => {
  const search = fc.record({
    start: fc.integer({ min: 2, max: 60 }),
    days: fc.oneof(fc.integer({ min: 0, max: 10 }), fc.integer({ min: 11, max: 70 })),
    sort: fc.constantFrom('newest', 'price', 'price_desc'),
    location: fc.constantFrom('annecy', 'annecy', undefined),
    price: fc.constantFrom(
      {},
      { currency: 'EUR' },
      { currency: 'EUR', period: 'day', maxPriceMinor: 1500 },
      { currency: 'EUR', period: 'day', minPriceMinor: 100 },
      { currency: 'USD', period: 'week', minPriceMinor: 9000, maxPriceMinor: 14_000 },
    ),
  })
  await fc.assert(
    fc.asyncProperty(search, async ({ start, days, sort, location, price }) => {
      const stay = { startDate: inDays(start), endDate: inDays(start + days) }
      const totalOf = (rate) => quoteRental(rate, stay).totalMinor
      const [low, high] = [price.minPriceMinor, price.maxPriceMinor].map(
        (priceMinor) => priceMinor && totalOf({ priceMinor, period: price.period }),
      )
      const expected = rows.filter(
        (row) =>
          (!location || row.locationText === 'Annecy')
          && row.currency === (price.currency ?? row.currency)
          && row.minDays <= Math.max(1, days)
          && totalOf(row) >= (low ?? 0)
          && totalOf(row) <= (high ?? Infinity)
          && row.booked.every(([from, to]) => to <= stay.startDate || daysBetween(stay.startDate, from) >= Math.max(1, days)),
      )

      const found = []
      for (let cursor; cursor !== null;) {
        const page = await browse({ ...price, from: stay.startDate, to: stay.endDate, sort, location, limit: location ? 17 : 100, cursor })
        found.push(...page.items)
        cursor = page.nextCursor
      }
      expect(found.map(({ id, stayTotalMinor }) => `${id} ${stayTotalMinor}`).sort()).toEqual(
        expected.map((row) => `${row._id} ${totalOf(row)}`).sort(),
      )
      const ranks = found.map(({ id, currency, stayTotalMinor }) =>
        sort === 'newest' ? id : `${currency} ${String(stayTotalMinor).padStart(12, '0')}`)
      expect(sort === 'price' ? ranks : ranks.toReversed()).toEqual(ranks.toSorted())
    }),
    { seed: 17, numRuns: 60 },
  )
}, 180_000)

test('a page reads only as far as it must, also when 95% are taken', async () => {
  const { db } = mongoose.connection
  const dates = { from: inDays(20), to: inDays(27), limit: 10 }
  await db.command({ profile: 2 })
  for (const query of [dates, { ...dates, sort: 'price', currency: 'EUR' }, { ...dates, ...CROWDED }]) {
    expect((await browse(query)).items).toHaveLength(10)
  }
  await db.command({ profile: 0 })
  const reads = await db.collection('system.profile').find({ ns: /\.listings$/, 'command.hint': { $exists: true } }).toArray()
  expect(reads.length).toBeGreaterThan(3)
  expect(Math.max(...reads.map(({ keysExamined }) => keysExamined))).toBeLessThan(COUNT / 5)
})

test('a weekly price is found by a nightly budget, and a tag only whole', async () => {
  const owner = await server.person()
  const { id } = await postListing(owner, { locationText: 'Vannes', priceMinor: 49_000, period: 'week', features: ['No parking', '🐶'] })
  const search = { location: 'vannes', from: inDays(5), to: inDays(12), currency: 'EUR', period: 'day' }
  expect((await browse({ ...search, maxPriceMinor: 9000, features: '🐶' })).items).toMatchObject([{ id, stayTotalMinor: 49_000 }])
  expect((await browse({ ...search, maxPriceMinor: 6999 })).items).toEqual([])
  expect((await browse({ ...search, features: 'Parking' })).items).toEqual([])
})

test('a van that is late is taken through today, and shows as late on its owner’s calendar', async () => {
  const { owner, rentalAt } = await rentalStory(server, { locationText: 'Morlaix' })
  await rentalAt('receipt_confirmed', { startDate: inDays(0), endDate: inDays(2) })
  const isFound = async (from) => (await browse({ location: 'morlaix', from: inDays(from), to: inDays(9) })).items.length > 0
  expect(await isFound(5)).toBe(true)

  await server.travelTo(`${inDays(5)}T12:00:00Z`)
  expect([await isFound(5), await isFound(6)]).toEqual([false, true])
  expect((await owner.get('/schedule')).body.listings[0].entries).toMatchObject([{ kind: 'rental', late: true, endDate: inDays(6) }])
})

test.each([
  ['to', { from: inDays(3) }],
  ['to', { from: inDays(3), to: inDays(2) }],
  ['from', { from: inDays(-3), to: inDays(2) }],
])('dates that make no stay are refused beside %s', async (field, query) => {
  expect((await server.visitor.get('/listings').query(query).expect(400)).body.fields).toHaveProperty(field)
})
