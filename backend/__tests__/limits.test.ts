import { once } from 'node:events'
import { request } from 'node:http'
import { settings } from '@/config/env'
import { Invite } from '@/models/Invite'
import { Listing } from '@/models/Listing'
import { Reservation } from '@/models/Reservation'
import { listingFields, postListing } from './support/listings'
import { dayFromNow, loanTerms } from './support/loans'
import { useServer } from './support/server'

// An eighth of each rate, which takes an eighth of the requests.
const SHARE = 1 / 8
settings.RATE_LIMIT_FACTOR = SHARE
const server = useServer()

const dates = (days) => ({ startDate: dayFromNow(days), endDate: dayFromNow(days + 1) })
const uploadText = (person) => person.post('/documents').field('kind', 'proof').attach('file', Buffer.from('No picture at all'), 'a.txt')

/** Repeats a call until its rate refuses it, and gives how many got through. */
const useUp = async (call) => {
  for (let sent = 0; sent < 200; sent++) {
    const { status, body, headers } = await call()
    if (status === 429) {
      expect([body.reason, Number(headers['retry-after']) > 0]).toEqual(['rate_limited', true])
      return sent
    }
  }
  return Infinity
}

// A call counts whether or not it succeeds, so these name records that do not exist.
it.each([
  ['requests', 1200, 50, (ana) => ana.get('/users/me')],
  ['new loans', 600, 5, (ana) => ana.post('/loans', { role: 'lender', counterpartyUsername: 'nobody', ...loanTerms() })],
  ['listing saves', 300, 10, (ana) => ana.patch('/listings/none', {})],
  ['rental requests', 60, 5, (ana) => ana.post('/rentals', { listingId: 'none', ...dates(5) })],
  ['uploads', 300, 1, uploadText],
  ['chat messages', 300, 10, (ana) => ana.post('/threads/none/messages', { clientId: 'a', text: 'Hello' })],
  ['statements', 30, 1, (ana) => ana.get('/loans/none/statement')],
  ['agreement PDFs', 30, 1, (ana) => ana.get('/agreements/none/pdf')],
  ['badge requests', 20, 1, (ana) => ana.post('/users/me/verification', { docIds: ['none'] })],
  ['reports', 30, 1, (ana) => ana.post('/reports', { target: 'user', targetId: 'none', reason: 'scam' })],
  ['blocks', 200, 1, (ana) => ana.put('/blocks/none')],
])('refuses %s past %d, within a batch of %d, for that account alone', async (_, points, batch, call) => {
  const [ana, ben] = await Promise.all([server.person(), server.person()])
  const allowed = Math.ceil(points * SHARE)
  const sent = await useUp(() => call(ana))
  expect(sent).toBeGreaterThanOrEqual(allowed)
  expect(sent).toBeLessThan(allowed + batch)
  expect((await call(ben)).status).not.toBe(429)
})

it('refuses an upload past its rate without waiting for the file', async () => {
  const ana = await server.person()
  await useUp(() => uploadText(ana))
  const headers = {
    authorization: `Bearer ${ana.accessToken}`,
    'content-type': 'multipart/form-data; boundary=part',
    'content-length': 5_000_000,
  }
  const unsent = request(`${server.url}/documents`, { method: 'POST', headers })
  unsent.flushHeaders()
  const [{ statusCode }] = await once(unsent, 'response')
  unsent.destroy()
  expect(statusCode).toBe(429)
  await ana.get('/users/me').expect(200)
})

/** Stores copies of a record, each with ids of its own. */
const copy = async (model, filter, count, idFields = []) => {
  const row = await model.collection.findOne(filter)
  await model.collection.insertMany(Array.from({ length: count }, (_, n) =>
    ({ ...row, ...Object.fromEntries(['_id', ...idFields].map((field) => [field, `${row[field]}-${n}`])) })))
}

it('takes 100 invites and 100 blocked ranges for a listing, and 200 listings for an account', async () => {
  const owner = await server.person()
  const { id, photoKeys } = await postListing(owner, { visibility: 'private' })
  let days = 0
  const invite = () => owner.post(`/listings/${id}/invites`)
  const block = () => owner.post(`/listings/${id}/blocked-dates`, dates(days += 3))
  const post = async () => owner.post('/listings', await listingFields(owner, { photoKeys, status: 'paused' }))
  await Promise.all([invite(), block(), post()])
  await copy(Invite, { refId: id }, 98, ['token'])
  await copy(Reservation, { listingId: id }, 98)
  await copy(Listing, { ownerId: owner.id, status: 'paused' }, 197, ['linkToken'])

  for (const [call, max] of [[invite, 100], [block, 100], [post, 200]]) {
    expect((await call()).ok).toBe(true)
    expect(await call()).toMatchObject({ status: 403, body: { reason: 'forbidden', details: { max } } })
  }
})
