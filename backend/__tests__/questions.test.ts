import { addDays } from '@slr/rules'
import { postListing, uploadFile } from './support/listings'
import { useServer } from './support/server'

const server = useServer()
const inDays = (days) => addDays(new Date().toISOString().slice(0, 10), days)
let sent = 0
const say = (person, threadId, text, more = {}) => person.post(`/threads/${threadId}/messages`, { clientId: `m${++sent}`, text, ...more })
const textsIn = async (person, threadId) =>
  (await person.get(`/threads/${threadId}/messages`).expect(200)).body.items.map(({ text }) => text).reverse()

const setUp = async (fields) => {
  const [owner, asker] = await Promise.all([server.person('olga'), server.person('asha')])
  const listing = await postListing(owner, fields)
  const ask = async () =>
    (await asker.post(`/listings/${listing.id}/questions`, { linkToken: listing.linkToken }).expect(200)).body.threadId
  return { owner, asker, listing, ask, threadId: await ask() }
}

test('a question needs no document, reaches the owner, and is for the two of them alone', async () => {
  const { owner, asker, listing, ask, threadId } = await setUp({ requiredDocs: ['id'], visibility: 'private' })
  expect([await ask(), (await owner.get('/questions')).body.items]).toEqual([threadId, []])
  await say(asker, threadId, 'Are dogs welcome?').expect(201)
  await say(asker, threadId, '', { imageKey: await uploadFile(asker) }).expect(400)

  const about = { listing: { id: listing.id, title: listing.title }, other: { username: asker.username } }
  expect((await owner.get('/questions')).body.items).toMatchObject([{ id: threadId, unread: 1, ...about }])
  expect((await owner.get('/threads/unread')).body.items).toMatchObject([{ id: threadId, question: about }])
  expect((await owner.get('/notifications')).body.items).toMatchObject([{ refId: threadId, screen: 'chat' }])

  const stranger = await server.person()
  await stranger.get(`/threads/${threadId}/messages`).expect(404)
  await stranger.post(`/listings/${listing.id}/questions`).expect(404)
  await owner.post(`/listings/${listing.id}/questions`).expect(403)
})

test('five messages wait for an answer, and twenty questions a day are the limit', async () => {
  const { owner, asker, ask, threadId } = await setUp()
  for (const status of [201, 201, 201, 201, 201, 403]) {
    await say(asker, threadId, 'Hello?').expect(status)
  }
  await say(owner, threadId, 'Yes').expect(201)
  await say(asker, threadId, 'Thanks').expect(201)

  for (let tries = 1; tries <= 20; tries++) {
    await asker.post(`/listings/gone${tries}/questions`).expect(tries < 20 ? 404 : 429)
  }
  expect(await ask()).toBe(threadId)
})

test('a request carries the conversation on, also for a message that was still on its way', async () => {
  const { owner, asker, listing, ask, threadId } = await setUp()
  await say(asker, threadId, 'Is it quiet?', { clientId: 'first' }).expect(201)
  await say(owner, threadId, 'Very.').expect(201)
  const { id } = (await asker.post('/rentals', { listingId: listing.id, startDate: inDays(5), endDate: inDays(7) }).expect(201)).body

  await say(asker, threadId, 'Is it quiet?', { clientId: 'first' }).expect(201)
  await say(owner, threadId, 'See you then.').expect(201)
  expect(await textsIn(asker, id)).toEqual(['Is it quiet?', 'Very.', 'See you then.'])
  expect((await owner.get(`/threads/${threadId}/messages`)).body.movedTo).toBe(id)
  expect([await ask(), (await asker.get('/questions')).body.items]).toEqual([id, []])

  await asker.post(`/rentals/${id}/cancel`).expect(200)
  expect(await textsIn(asker, await ask())).toEqual([])
})

test.each([
  ['a block', ({ owner, asker }) => owner.put(`/blocks/${asker.id}`)],
  ['the asker’s block', ({ owner, asker }) => asker.put(`/blocks/${owner.id}`)],
  ['deleting the listing', ({ owner, listing }) => owner.delete(`/listings/${listing.id}`)],
  ['deleting the account', ({ owner }) => owner.delete('/users/me')],
])('%s ends a question, which stays readable', async (_, end) => {
  const people = await setUp()
  const { asker, threadId } = people
  await say(asker, threadId, 'Hello').expect(201)
  await end(people)
  await say(asker, threadId, 'Hello again').expect(409)
  expect((await asker.get(`/threads/${threadId}/messages`)).body).toMatchObject({ open: false, items: [{ text: 'Hello' }] })
})

test('after a block the owner cannot write either, and no new question opens', async () => {
  const { owner, asker, listing, threadId } = await setUp()
  await say(asker, threadId, 'Hello').expect(201)
  await asker.put(`/blocks/${owner.id}`)
  await say(owner, threadId, 'Yes?').expect(409)
  await asker.post(`/listings/${listing.id}/questions`).expect(404)
})

test('a question is no way in to a listing that has become private, nor to its new title', async () => {
  const { owner, asker, listing, threadId } = await setUp()
  await say(asker, threadId, 'Hello').expect(201)
  await asker.put(`/listings/${listing.id}/saved`).expect(204)
  await owner.patch(`/listings/${listing.id}`, { visibility: 'private', title: 'Hidden hut' }).expect(200)
  await say(owner, threadId, 'It is gone').expect(201)

  for (const path of ['', '/calendar']) {
    await asker.get(`/listings/${listing.id}${path}`).expect(404)
  }
  await asker.post('/rentals', { listingId: listing.id, startDate: inDays(5), endDate: inDays(7) }).expect(404)
  for (const path of ['/questions', '/threads/unread', `/threads/${threadId}/messages`, '/notifications', '/listings/saved']) {
    expect((await asker.get(path).expect(200)).text).not.toContain('Hidden hut')
  }
})
