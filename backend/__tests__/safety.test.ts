import { settings } from '@/config/env'
import { newsOf, read } from './support/badges'
import { postListing } from './support/listings'
import { inDays, rentalStory } from './support/rentals'
import { useServer } from './support/server'

const server = useServer()
let rita
beforeAll(async () => {
  rita = await server.person('rita', { reviewer: true })
})

const offerLoan = (from, to) => from.post('/loans', {
  role: 'lender',
  counterpartyUsername: to.username,
  amountMinor: 5000,
  currency: 'EUR',
  startDate: inDays(0),
  dueDate: inDays(30),
  lateFeeMinor: 0,
  graceDays: 0,
})
const report = (by, target, { id }, fields = {}) => by.post('/reports', { target, targetId: id, reason: 'scam', ...fields })
const resolve = ({ id }, outcome) => rita.post(`/staff/reports/${id}/resolve`, { outcome, note: 'Checked.' })
const openReportsOn = async ({ id }) => (await read(rita, '/staff/reports?limit=100')).items.filter(({ targetId }) => targetId === id)
const inBrowse = async (viewer, listing) => (await read(viewer, '/listings?limit=100')).items.some(({ id }) => id === listing.id)

test('a block stops new requests both ways, leaves what is under way, and can be lifted', async () => {
  const { owner, renter, listing, request, rentalAt, advance } = await rentalStory(server)
  const rental = await rentalAt('approved')
  expect(await inBrowse(renter, listing)).toBe(true)
  await owner.put(`/blocks/${renter.id}`).expect(200)
  await owner.put(`/blocks/${renter.id}`).expect(200)
  await owner.put(`/blocks/${owner.id}`).expect(400)

  await offerLoan(owner, renter).expect(403)
  await offerLoan(renter, owner).expect(403)
  await request({ startDate: inDays(20), endDate: inDays(22) }).expect(403)
  expect(await inBrowse(renter, listing)).toBe(false)
  expect((await advance(rental.id, 'agreement_signed')).step).toBe('agreement_signed')
  expect((await read(owner, '/blocks')).items).toMatchObject([{ person: { username: renter.username } }])
  expect([await read(owner, `/blocks/${renter.id}`), await read(renter, `/blocks/${owner.id}`)]).toEqual([
    { blocked: true },
    { blocked: false },
  ])

  await renter.delete(`/blocks/${owner.id}`).expect(204)
  await offerLoan(renter, owner).expect(403)
  await owner.delete(`/blocks/${renter.id}`).expect(204)
  await offerLoan(renter, owner).expect(201)
  expect(await inBrowse(renter, listing)).toBe(true)
})

test('a report needs something that the reporter can see, and a repeat adds to it', async () => {
  const [ana, bo] = [await server.person('ana'), await server.person('bo')]
  const listing = await postListing(ana, { visibility: 'private' })
  await report(bo, 'listing', listing).expect(404)
  await report(ana, 'listing', listing).expect(403)
  await report(bo, 'user', ana, { reason: 'other' }).expect(400)
  await report(bo, 'listing', listing, { linkToken: listing.linkToken, note: 'Asks for gift cards.' }).expect(201)
  await report(bo, 'listing', listing, { linkToken: listing.linkToken, note: 'Stolen photos.' }).expect(201)
  expect(await openReportsOn(listing)).toMatchObject([
    { note: 'Asks for gift cards.\n\nStolen photos.', person: { id: ana.id }, listing: { title: listing.title } },
  ])
})

test('a take-down settles every report on the listing, and holds until staff restore it', async () => {
  const { owner, renter, listing } = await rentalStory(server)
  const { body: first } = await report(renter, 'listing', listing).expect(201)
  await report(await server.person('bo'), 'listing', listing).expect(201)
  expect((await resolve(first, 'taken_down').expect(200)).body.listing).toMatchObject({ id: listing.id, takenDown: true })
  await resolve(first, 'dismissed').expect(409)

  expect(await openReportsOn(listing)).toEqual([])
  await renter.get(`/listings/${listing.id}`).expect(404)
  await owner.patch(`/listings/${listing.id}`, { status: 'active' }).expect(403)
  await rita.post(`/staff/listings/${listing.id}/restore`, { note: 'Our mistake.' }).expect(200)
  await owner.patch(`/listings/${listing.id}`, { status: 'active' }).expect(200)
  expect(await newsOf(owner)).toEqual(['listing_restored', 'listing_taken_down'])
})

test('a suspension stops a person and hides their listings until it ends', async () => {
  const { owner, renter, listing } = await rentalStory(server)
  settings.CONTACT_EMAIL = 'help@example.com'
  const { body } = await report(renter, 'user', owner).expect(201)
  await resolve(body, 'taken_down').expect(400)
  await resolve(body, 'suspended').expect(200)
  await offerLoan(owner, renter).expect(403)
  expect(await inBrowse(renter, listing)).toBe(false)
  expect(await read(owner, '/users/me')).toMatchObject({ suspendedAt: expect.any(String), appealEmail: 'help@example.com' })
  expect(await read(renter, '/users/me')).not.toHaveProperty('appealEmail')
  await owner.post('/notifications/read', {}).expect(204)

  for (const q of [`@${owner.username.toUpperCase()}`, owner.email]) {
    expect((await read(rita, `/staff/users?q=${q}`)).items).toMatchObject([{ id: owner.id, plan: 'free', suspendedAt: expect.any(String) }])
  }
  await rita.post(`/staff/users/${owner.id}/reinstate`, { note: 'Explained.' }).expect(200)
  expect(await newsOf(owner)).toEqual(['user_reinstated', 'user_suspended'])
  await offerLoan(owner, renter).expect(201)
  expect(await inBrowse(renter, listing)).toBe(true)
  expect((await read(rita, `/staff/audit?userId=${owner.id}`)).items.map(({ action }) => action)).toEqual([
    'user_reinstated',
    'user_suspended',
  ])
})

test('a reviewer cannot dismiss a report about themselves or suspend a colleague', async () => {
  const rob = await server.person('rob', { reviewer: true })
  const { body } = await report(await server.person('bo'), 'user', rita).expect(201)
  await resolve(body, 'dismissed').expect(403)
  await rita.post(`/staff/users/${rob.id}/suspend`, { note: 'No.' }).expect(403)
  await rob.post(`/staff/reports/${body.id}/resolve`, { outcome: 'dismissed', note: 'Nothing in it.' }).expect(200)
})
