import fc from 'fast-check'
import { addDays, rangesOverlap } from '@slr/rules'
import { calendarSettings } from '@/config/calendars'
import { settings } from '@/config/env'
import { feedLimits } from '@/gateways/calendar/fetchFeed'
import { CalendarFeed } from '@/models/CalendarFeed'
import { readDueFeeds } from '@/services/schedule/importFeeds'
import { booking, calendarOf, useOtherSite } from './support/calendars'
import { postListing } from './support/listings'
import { useServer } from './support/server'

settings.RATE_LIMIT_FACTOR = 100
const server = useServer()
const publish = useOtherSite()
const inDays = (days) => addDays(new Date().toISOString().slice(0, 10), days)
const days = (from, to) => ({ startDate: inDays(from), endDate: inDays(to) })
const feedOf = (...ranges) => calendarOf(...ranges.map(booking))
const takenOn = async ({ id }) => (await server.visitor.get(`/listings/${id}/calendar`)).body.taken
const ask = (renter, { id }, range) => renter.post('/rentals', { listingId: id, ...range })

const setUp = async (fields) => {
  const [owner, renter] = await Promise.all([server.person('olga', { plan: 'pro' }), server.person('remy', { plan: 'pro' })])
  const listing = await postListing(owner, fields)
  const rent = async (range) => {
    const { id } = (await ask(renter, listing, range).expect(201)).body
    return (await owner.post(`/rentals/${id}/approve`).expect(200)).body
  }
  return { owner, renter, listing, path: `/listings/${listing.id}`, rent }
}

test('the schedule shows the owner who has what, what is asked, blocked and imported, and any clash', async () => {
  const { owner, renter, listing, path, rent } = await setUp()
  const rental = await rent(days(3, 6))
  const request = (await ask(renter, listing, days(8, 10))).body
  await rent(days(50, 52))
  await owner.post(`${path}/blocked-dates`, days(12, 13)).expect(200)
  const url = publish('clash', feedOf(days(5, 9)))
  const { feeds } = (await owner.post(`${path}/calendar-feeds`, { url }).expect(201)).body
  expect(feeds).toMatchObject([{ host: '127.0.0.1', periods: 1, clashes: [days(5, 9)] }])

  expect((await owner.get('/schedule').expect(200)).body.listings).toMatchObject([{
    id: listing.id,
    entries: [
      { kind: 'rental', id: rental.id, ...days(3, 6), renter: { username: renter.username }, clash: true },
      { kind: 'imported', source: '127.0.0.1', clash: true },
      { kind: 'request', id: request.id },
      { kind: 'block' },
    ],
  }])
  expect((await owner.get(`/schedule?from=${inDays(35)}`)).body.listings[0].entries).toMatchObject([days(50, 52)])
  expect((await renter.get('/schedule')).body.listings).toEqual([])
  await renter.get(`${path}/calendar-sync`).expect(403)
  await renter.delete(`${path}/calendar-feeds/${feeds[0].id}`).expect(404)

  expect((await renter.get(`/rentals/${request.id}`)).body).toMatchObject({ step: 'requested' })
  expect((await owner.post(`/rentals/${request.id}/approve`).expect(409)).body.reason).toBe('dates_taken')
  await owner.delete(`${path}/calendar-feeds/${feeds[0].id}`).expect(200)
  await owner.post(`/rentals/${request.id}/approve`).expect(200)
})

test('the exported feed names nobody, leaves imported dates out, and ends when its address is replaced', async () => {
  const { owner, renter, path, rent } = await setUp({ title: 'Blue van' })
  const rental = await rent(days(3, 6))
  await owner.post(`${path}/calendar-feeds`, { url: publish('other', feedOf(days(20, 22))) }).expect(201)
  const newAddress = async () => new URL((await owner.post(`${path}/calendar-address`).expect(200)).body.url).pathname
  const address = await newAddress()

  const { text } = await server.visitor
    .get(address)
    .expect(200)
    .expect('Content-Type', /^text\/calendar/)
  expect(text.match(/^DT(START|END).*/gm)).toEqual(
    [`DTSTART;VALUE=DATE:${inDays(3)}`, `DTEND;VALUE=DATE:${inDays(6)}`].map((line) => line.replaceAll('-', '')),
  )
  expect(text).not.toMatch(new RegExp([renter.username, owner.username, rental.id, 'Blue van', 'Gus'].join('|')))
  for (const echo of [text, feedOf(days(3, 6))]) {
    const { feeds } = (await owner.post(`${path}/calendar-feeds`, { url: publish(`echo${echo.length}`, echo) }).expect(201)).body
    expect(feeds.at(-1)).toMatchObject({ periods: 0, clashes: [] })
  }

  await server.visitor.get(await newAddress()).expect(200)
  await server.visitor.get(address).expect(404)
})

test('a feed is read again after three hours, and one that fails or is cut short frees nothing', async () => {
  const { owner, listing, path } = await setUp()
  const whole = feedOf(days(10, 12), days(20, 22))
  const [{ id, readAt }] = (await owner.post(`${path}/calendar-feeds`, { url: publish('van', whole) }).expect(201)).body.feeds
  const limits = jest.replaceProperty(feedLimits, 'milliseconds', 3000)
  const faults = [
    ['unreachable', (res) => res.writeHead(503).end(feedOf())],
    ['unreachable', (res) => res.writeHead(200, { 'Content-Length': 9999 }).write(feedOf(), () => res.destroy())],
    ['unreachable', (res) => res.writeHead(200).write(feedOf())],
    ['unreadable', whole.slice(0, -60)],
    ['too_large', 'x'.repeat(feedLimits.bytes + 1)],
  ]
  for (const [failure, page] of faults) {
    publish('van', page)
    expect((await owner.post(`${path}/calendar-feeds/${id}/read`).expect(200)).body.feeds).toMatchObject([{ failure, readAt, periods: 2 }])
  }
  limits.restore()

  publish('van', (res) => res.writeHead(302, { Location: publish('moved', feedOf(days(20, 23))) }).end())
  await readDueFeeds()
  expect(await takenOn(listing)).toHaveLength(2)
  await server.travelTo(Date.now() + 3.1 * 3_600_000)
  await readDueFeeds()
  expect(await takenOn(listing)).toEqual([days(20, 23)])
  expect((await owner.get(`${path}/calendar-sync`)).body.feeds[0].failure).toBeUndefined()

  await owner.delete(path).expect(204)
  expect(await CalendarFeed.exists({ _id: id })).toBeNull()
})

test('the owner is told once when a later reading clashes with a rental', async () => {
  const { owner, listing, path, rent } = await setUp()
  await rent(days(3, 8))
  const [{ id }] = (await owner.post(`${path}/calendar-feeds`, { url: publish('later', feedOf()) }).expect(201)).body.feeds
  for (const dates of [days(5, 10), days(6, 10)]) {
    publish('later', feedOf(dates))
    await owner.post(`${path}/calendar-feeds/${id}/read`).expect(200)
  }
  expect((await owner.get('/notifications')).body.items.filter(({ screen }) => screen === 'listing')).toMatchObject([{ refId: listing.id }])
  expect((await CalendarFeed.collection.findOne({ _id: id })).url).not.toContain('later')
})

test('an address that is not public is never asked, pasted or by a redirect', async () => {
  const { owner, path } = await setUp()
  const page = jest.fn((res) => res.end(feedOf()))
  const url = publish('inner', page)
  const refused = async (address) =>
    expect((await owner.post(`${path}/calendar-feeds`, { url: address }).expect(400)).body.fields.url).toContain('not a public')
  const byName = url.replace('127.0.0.1', 'localhost')
  await refused(publish('detour', (res) => res.writeHead(302, { Location: byName }).end()))

  const hosts = jest.replaceProperty(calendarSettings, 'CALENDAR_PRIVATE_HOSTS', [])
  for (const address of [url, url.replace('http', 'https'), byName.replace('http', 'webcal'), 'my calendar']) {
    await refused(address)
  }
  hosts.restore()
  expect(page).not.toHaveBeenCalled()
})

test('search by dates equals a plain scan, under approvals, cancellations, blocks and feeds', async () => {
  const range = fc.tuple(fc.integer({ min: 3, max: 20 }), fc.integer({ min: 1, max: 6 })).map(([from, length]) => days(from, from + length))
  const move = fc.record({ action: fc.constantFrom('rent', 'rent', 'cancel', 'block', 'free', 'import', 'pause'), range, search: range })
  let run = 0
  await fc.assert(fc.asyncProperty(fc.array(move, { minLength: 12, maxLength: 16 }), async (moves) => {
    const location = `town${++run}x`
    const { owner, renter, listing, path, rent } = await setUp({ locationText: location })
    const [feed] = (await owner.post(`${path}/calendar-feeds`, { url: publish(location, feedOf()) })).body.feeds
    const held = { rentals: [], blocks: [], imported: [] }
    const isFree = (dates) => !Object.values(held).flat().some((other) => rangesOverlap(other, dates))
    const actions = {
      rent: async (dates) => (isFree(dates) ? held.rentals.push(await rent(dates)) : ask(renter, listing, dates).expect(409)),
      cancel: () => held.rentals.length > 0 && renter.post(`/rentals/${held.rentals.shift().id}/cancel`).expect(200),
      block: async (dates) => isFree(dates)
        && held.blocks.push((await owner.post(`${path}/blocked-dates`, dates)).body.taken.find(({ startDate }) => startDate === dates.startDate)),
      free: () => held.blocks.length > 0 && owner.delete(`${path}/blocked-dates/${held.blocks.shift().blockId}`).expect(200),
      import: (dates) => {
        const own = [...held.rentals, ...held.blocks]
        // Dates that begin as ours do could be an echo.
        held.imported = own.some(({ startDate }) => startDate === dates.startDate) ? [] : [dates]
        publish(location, feedOf(...held.imported))
        return owner.post(`${path}/calendar-feeds/${feed.id}/read`).expect(200)
      },
      pause: async () => {
        await owner.patch(path, { status: 'paused' }).expect(200)
        await owner.patch(path, { status: 'active' }).expect(200)
      },
    }
    for (const { action, range: dates, search } of moves) {
      await actions[action](dates)
      for (const { startDate: from, endDate: to } of [dates, search]) {
        const { items } = (await server.visitor.get('/listings').query({ location, from, to }).expect(200)).body
        expect(items.length).toBe(Number(isFree({ startDate: from, endDate: to })))
      }
    }
  }), { seed: 5, numRuns: 8 })
}, 180_000)
