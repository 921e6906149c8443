import fc from 'fast-check'
import mongoose from 'mongoose'
import { listingCardSchema, plainStayTerms } from '@slr/contract'
import { settings } from '@/config/env'
import { transact } from '@/models/transaction'
import { syncOwnerListings } from '@/services/listing/moderateListing'
import { storeListing } from '@/services/listing/storeListing'
import { readUser, saveUser } from '@/services/user/directory'
import { newId, newToken } from '@/utils/tokens'
import { postListing } from './support/listings'
import { useServer } from './support/server'

settings.RATE_LIMIT_FACTOR = 100
const server = useServer()

const COUNT = 3000
const towns = ['Schwanthalerhöhe', 'Berg am Laim', 'Forstenried-Fürstenried', 'Laim', '東京都渋谷区']
const rareTitles = { 1: 'Cargo-trike', 2: 'Cargotrike', 3: 'Trike for cargo', 4: 'Trike' }
const rows = Array.from({ length: COUNT }, (_, index) => ({
  _id: newId(),
  type: ['place', 'vehicle', 'item'][index % 3],
  title: rareTitles[index % 100] ?? (index % 7 === 0 ? 'Sunny loft' : 'Cargo bike'),
  locationText: index === 5 ? 'Zzyzx' : towns[index % 5],
  features: [['Wi-Fi', 'Free parking'], ['Free Wi-Fi', 'Paid parking'], [], ['Balcony']][index % 4],
  priceMinor: 100 * (1 + (index * 37) % 90),
  currency: index % 11 === 0 ? 'USD' : 'EUR',
  period: index % 13 === 0 ? 'week' : 'day',
  billing: index % 26 === 0 ? 'each_period' : 'upfront',
  ownerVerified: index % 17 === 0,
  visibility: index % 19 === 0 ? 'private' : 'public',
}))

beforeAll(async () => {
  const { user } = await server.person('olga')
  const common = { ...plainStayTerms, ownerId: user._id, status: 'active', photoKeys: [], depositMinor: 0, protectedDetails: '' }
  for (let start = 0; start < COUNT; start += 500) {
    await transact((tx) =>
      rows.slice(start, start + 500).forEach((row) => storeListing(tx, { ...common, ...row, linkToken: newToken() }, user)))
  }
}, 120_000)

const browse = async (query, client = server.visitor) => (await client.get('/listings').query(query).expect(200)).body

const scroll = async (query, betweenPages = () => undefined) => {
  const ids = []
  for (let cursor; cursor !== null; await betweenPages()) {
    const page = await browse({ ...query, limit: 100, cursor })
    ids.push(...page.items.map(({ id }) => id))
    cursor = page.nextCursor
  }
  return ids
}

const newest = (a, b) => (a._id < b._id ? 1 : -1)
const cheapest = (a, b) => a.currency.localeCompare(b.currency) || a.period.localeCompare(b.period) || a.priceMinor - b.priceMinor
  || (a._id.slice(-12) < b._id.slice(-12) ? -1 : 1)
const orders = { newest, price: cheapest, price_desc: (a, b) => cheapest(b, a) }
const scan = (matches, sort = 'newest') =>
  rows
    .filter((row) => row.visibility === 'public' && matches(row))
    .sort(orders[sort])
    .map(({ _id }) => _id)

const inEuros = ({ currency, period }) => currency === 'EUR' && period === 'day'
const filters = [
  [[{ type: 'vehicle' }, ({ type }) => type === 'vehicle']],
  [
    [{ location: 'schwanthalerhohe' }, ({ locationText }) => locationText === towns[0]],
    [{ location: 'berg am' }, ({ locationText }) => locationText === towns[1]],
    [{ location: 'FÜRSTENRIED' }, ({ locationText }) => locationText === towns[2]],
    [{ location: 'Laim-Berg' }, ({ locationText }) => locationText === towns[1]],
    [{ location: 'lai' }, ({ locationText }) => locationText.endsWith('Laim')],
    [{ location: '渋谷' }, ({ locationText }) => locationText === towns[4]],
  ],
  [
    [{ features: 'wifi,free parking' }, ({ features }) => features.includes('Wi-Fi')],
    [{ features: 'balconies' }, ({ features }) => features.includes('Balcony')],
    [{ features: 'parking' }, () => false],
  ],
  [
    [{ q: 'LOFT sun' }, ({ title }) => title === 'Sunny loft'],
    [{ q: 'cargo-trike' }, ({ title }) => /cargo/i.test(title) && /trike/i.test(title)],
  ],
  [[{ verified: 'owner' }, ({ ownerVerified }) => ownerVerified]],
  [
    [{ currency: 'usd' }, ({ currency }) => currency === 'USD'],
    [
      { currency: 'EUR', period: 'day', minPriceMinor: 900, maxPriceMinor: 1000 },
      (row) => inEuros(row) && row.priceMinor >= 900 && row.priceMinor <= 1000,
    ],
    [{ currency: 'EUR', period: 'day', minPriceMinor: 2000 }, (row) => inEuros(row) && row.priceMinor >= 2000],
  ],
]

test('any mix of filters, in any order, scrolls through exactly what a plain scan finds', async () => {
  const mix = fc.tuple(...filters.map((choices) => fc.option(fc.constantFrom(...choices), { freq: 2 })))
  await fc.assert(fc.asyncProperty(mix, fc.constantFrom(...Object.keys(orders)), async (chosen, sort) => {
    const active = chosen.filter(Boolean)
    const query = Object.assign({ sort }, ...active.map(([part]) => part))
    expect(await scroll(query)).toEqual(scan((row) => active.every(([, matches]) => matches(row)), sort))
  }), { seed: 7, numRuns: 80 })
}, 120_000)

test.each(['(', '.*', '$ne', 'aim'])('%s is plain text that matches nothing', async (text) => {
  for (const field of ['location', 'q', 'features']) {
    expect(await browse({ [field]: text })).toEqual({ items: [], nextCursor: null })
  }
})

test('no search reads more than a few pages’ worth, whether its words are rare, common or unknown', async () => {
  const { db } = mongoose.connection
  const { nextCursor: deep } = await browse({ limit: 100, sort: 'price' })
  const searches = [
    {},
    { location: 'zzy', type: 'item', features: 'free wifi' },
    { location: 'laim', features: 'balcony,wifi' },
    { location: 'nowhere', type: 'place' },
    { location: 'berg am', q: 'loft' },
    { q: 'cargo-trike' },
    { q: 'cargo-trike', sort: 'price' },
    { features: 'wifi', sort: 'price_desc' },
    { sort: 'price', cursor: deep },
    { verified: 'both' },
    { currency: 'EUR', period: 'day', minPriceMinor: 101, maxPriceMinor: 199 },
    { currency: 'EUR', period: 'day', minPriceMinor: 500 },
  ]
  await db.command({ profile: 2 })
  for (const query of searches) {
    await browse(query)
  }
  await db.command({ profile: 0 })

  const reads = await db.collection('system.profile').find({ 'command.find': 'listings' }).toArray()
  expect(reads.length).toBeGreaterThanOrEqual(searches.length)
  for (const { planSummary, keysExamined, docsExamined } of reads) {
    expect(planSummary).toMatch(/^IXSCAN \{ search\.terms/)
    expect(Math.max(keysExamined, docsExamined)).toBeLessThanOrEqual(210)
  }
})

test('a broken cursor, a cursor of another order and a price range without a unit are refused', async () => {
  const { nextCursor } = await browse({})
  for (const query of [
    { cursor: 'nonsense' },
    { cursor: nextCursor, sort: 'price' },
    { minPriceMinor: 5 },
    { limit: 101 },
    { type: 'boat' },
  ]) {
    expect((await server.visitor.get('/listings').query(query).expect(400)).body.reason).toBe('invalid_input')
  }
})

test('suggestions follow the typing, and come from public listings only', async () => {
  await postListing(await server.person(), { visibility: 'private', locationText: 'Lakeside hideaway', features: ['Parrot'] })
  const suggest = async (field, q) => (await server.visitor.get('/listings/suggestions').query({ field, q }).expect(200)).body.items.sort()
  expect(await suggest('location', 'LA')).toEqual(['Berg am Laim', 'Laim'])
  expect(await suggest('features', 'par')).toEqual(['Free parking', 'Paid parking'])
})

test('listings posted during a scroll neither repeat nor push out a card', async () => {
  const owner = await server.person('olga', { plan: 'pro' })
  const ids = await scroll({ q: 'loft' }, () => postListing(owner, { title: 'New loft' }))
  expect(ids).toEqual(scan(({ title }) => title === 'Sunny loft'))
})

test('browse and the public profile follow the owner’s badge, a suspension and a block', async () => {
  const [owner, viewer] = await Promise.all([server.person('olga', { plan: 'pro' }), server.person()])
  const { id } = await postListing(owner, { locationText: 'Quimper' })
  await postListing(owner, { locationText: 'Quimper', visibility: 'private' })
  const found = async (query = {}) => (await browse({ location: 'quimper', ...query }, viewer)).items.map((card) => card.id)
  const onProfile = async () => (await viewer.get(`/profiles/${owner.username.toUpperCase()}`)).body.listings?.map((card) => card.id)
  const change = (changes) => transact(async (tx) => {
    await syncOwnerListings(tx, saveUser(tx, await readUser(owner.id, tx), changes))
  })

  expect([await found(), await found({ verified: 'identity' }), await onProfile()]).toEqual([[id], [], [id]])
  await change({ identityVerifiedAt: new Date() })
  expect([await found({ verified: 'identity' }), await found({ verified: 'both' })]).toEqual([[id], []])

  await change({ suspendedAt: new Date() })
  expect([await found(), await onProfile()]).toEqual([[], undefined])
  await viewer.get(`/listings/${id}`).expect(404)
  await change({ suspendedAt: undefined })
  expect(await found()).toEqual([id])

  await owner.put(`/blocks/${viewer.id}`).expect(200)
  expect([await found(), await onProfile()]).toEqual([[], []])
  await viewer.get(`/listings/${id}`).expect(404)
})

test('a card holds what its listing and its owner say now, whatever is typed in them', async () => {
  const owner = await server.person()
  const typed = '"}],"x":{\\ $search 🏠'
  const { id } = await postListing(owner, { locationText: 'Roscoff', title: typed, features: ['$card'] })
  const expectCardToFollow = async () => {
    const { items } = await browse({ location: 'roscoff' })
    expect(items).toEqual([listingCardSchema.parse((await server.visitor.get(`/listings/${id}`).expect(200)).body)])
    return items[0]
  }
  expect(await expectCardToFollow()).toMatchObject({ title: typed })

  await owner.patch(`/listings/${id}`, { priceMinor: 4321 }).expect(200)
  await owner.patch('/users/me', { displayName: typed }).expect(200)
  expect(await expectCardToFollow()).toMatchObject({ priceMinor: 4321, owner: { displayName: typed } })
})
