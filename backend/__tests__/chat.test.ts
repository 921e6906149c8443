import { messagePageSchema, socketCloseCodes, supportThreadId } from '@slr/contract'
import { pdf, upload } from './support/documents'
import { requestLoan } from './support/loans'
import { openSocket } from './support/push'
import { eventually, useServer } from './support/server'

const server = useServer()

const openChat = async () => {
  const [ana, ben] = await Promise.all([server.person('ana'), server.person('ben')])
  const { id: threadId } = await requestLoan(ana, ben)
  return { ana, ben, threadId, path: `/threads/${threadId}/messages` }
}
const textsIn = async (person, path) => (await person.get(path).expect(200)).body.items.map(({ text }) => text).reverse()

it('delivers messages in order, and once however often they are resent', async () => {
  const { ana, ben, threadId, path } = await openChat()
  const [sender, receiver] = await Promise.all([ana, ben].map(({ accessToken }) => openSocket(server.url, accessToken)))
  for (const text of ['one', 'two', 'one', 'two', '<b>three</b>']) {
    sender.send({ type: 'send', threadId, clientId: text, text })
  }
  await sender.sees({ type: 'ack', clientId: '<b>three</b>' })

  expect(sender.frames.filter(({ type }) => type === 'ack')).toHaveLength(5)
  expect(await textsIn(ben, path)).toEqual(['one', 'two', '<b>three</b>'])
  await eventually(() =>
    expect(receiver.frames.filter(({ type }) => type === 'message').map(({ message }) => message.number)).toEqual([1, 2, 3]))
  expect((await ben.get('/notifications')).body.items.filter(({ kind }) => kind === 'chat')).toHaveLength(1)
})

it('numbers messages that cross without a gap or a repeat, and pages through them', async () => {
  const { ana, ben, path } = await openChat()
  await Promise.all(
    [ana, ben].flatMap((person) => [1, 2, 3, 4].map((n) => person.post(path, { clientId: `c${n}`, text: 'hi' }).expect(201))),
  )
  const first = messagePageSchema.parse((await ana.get(path).query({ limit: 5 })).body)
  const second = (await ana.get(path).query({ limit: 5, cursor: first.nextCursor })).body
  expect([...first.items, ...second.items].map(({ number }) => number)).toEqual([8, 7, 6, 5, 4, 3, 2, 1])
  expect(second.nextCursor).toBeNull()
})

it('refuses a bad message and keeps the socket', async () => {
  const { ana, threadId } = await openChat()
  const line = await openSocket(server.url, ana.accessToken)
  const { id: notAnImage } = await upload(ana, 'other', { bytes: pdf() })
  const { id: identity } = await upload(ana, 'id')
  const bad = { long: { text: 'é'.repeat(2001) }, empty: { text: ' ' }, pdf: { imageKey: notAnImage }, identity: { imageKey: identity } }
  for (const [clientId, fields] of Object.entries(bad)) {
    line.send({ type: 'send', threadId, clientId, ...fields })
    await line.sees({ type: 'refused', clientId, reason: 'invalid_input' })
  }
  line.send({ type: 'send', threadId, clientId: 'fits', text: 'é'.repeat(2000) })
  await line.sees({ type: 'ack', clientId: 'fits' })
})

it('shows messages and images to the two parties only', async () => {
  const { ana, ben, path } = await openChat()
  const stranger = await server.person('reviewer', { reviewer: true })
  const { id: imageKey } = await upload(ana, 'other')
  await ana.post(path, { clientId: 'photo', imageKey }).expect(201)
  await ben.get(`/documents/${imageKey}/file`).expect(200)
  await stranger.get(`/documents/${imageKey}/file`).expect(404)
  await stranger.get(path).expect(404)
  await stranger.post(path, { clientId: 'x', text: 'hello' }).expect(404)
})

it('is read-only once closed, but still acknowledges what arrived before', async () => {
  const { ana, ben, threadId, path } = await openChat()
  await ana.post(path, { clientId: 'before', text: 'Please?' }).expect(201)
  await ben.post(`/loans/${threadId}/decline`).expect(200)
  await ana.post(path, { clientId: 'before', text: 'Please?' }).expect(201)
  expect((await ana.post(path, { clientId: 'after', text: 'Oh' }).expect(409)).body.reason).toBe('wrong_state')
  expect((await ana.get(path)).body).toMatchObject({ open: false, items: [{ text: 'Please?' }] })
})

it('takes nothing more over an open socket from someone who is suspended or has left', async () => {
  const { ana, ben, threadId, path } = await openChat()
  const reviewer = await server.person('rita', { reviewer: true })
  const [anaLine, benLine] = await Promise.all([ana, ben].map(({ accessToken }) => openSocket(server.url, accessToken)))

  await reviewer.post(`/staff/users/${ana.id}/suspend`, { note: 'Spam' }).expect(200)
  anaLine.send({ type: 'send', threadId, clientId: 'a', text: 'Hello' })
  await anaLine.sees({ type: 'refused', clientId: 'a', reason: 'forbidden' })
  expect((await ana.get(path)).body.open).toBe(false)

  await ben.delete('/users/me')
  benLine.send({ type: 'send', threadId, clientId: 'b', text: 'Goodbye' })
  expect(await benLine.closed).toBe(socketCloseCodes.unauthenticated)
  expect(await textsIn(ana, path)).toEqual([])
})

it('waits for the second party', async () => {
  const ana = await server.person('ana')
  const { id: threadId } = await requestLoan(ana, {}, { shareLink: true })
  expect((await ana.post(`/threads/${threadId}/messages`, { clientId: 'a', text: 'Hello?' }).expect(409)).body.message).toMatch(/joined/)
})

it('counts unread messages until they are read', async () => {
  const { ana, ben, threadId, path } = await openChat()
  const unread = async (person) => (await person.get('/threads/unread').expect(200)).body.items.map(({ id, unread }) => ({ id, unread }))
  for (const clientId of ['a', 'b', 'c']) {
    await ana.post(path, { clientId, text: clientId }).expect(201)
  }
  expect([await unread(ana), await unread(ben)]).toEqual([[], [{ id: threadId, unread: 3 }]])
  await ben.post(`/threads/${threadId}/read`, { number: 2 }).expect(204)
  await ben.post(`/threads/${threadId}/read`, { number: 1 }).expect(204)
  expect(await unread(ben)).toEqual([{ id: threadId, unread: 1 }])
  await ben.post(`/threads/${threadId}/read`, { number: 99 }).expect(204)
  expect(await unread(ben)).toEqual([])
  await ana.post(path, { clientId: 'd', text: 'd' }).expect(201)
  expect(await unread(ben)).toEqual([{ id: threadId, unread: 1 }])
})

it('names each unread chat with its deal and last words, and adds nothing to the pending actions or the events', async () => {
  const { ana, ben, threadId, path } = await openChat()
  const chloe = await server.person('chloe')
  const { id: laterId } = await requestLoan(chloe, ben)
  const actionsAndEvents = () =>
    Promise.all(['/inbox', `/loans/${threadId}/events`].map(async (list) => (await ben.get(list).expect(200)).body))
  const before = await actionsAndEvents()
  await ana.post(path, { clientId: 'a', text: 'Hello' }).expect(201)
  await ana.post(path, { clientId: 'b', text: 'Any news?' }).expect(201)
  await chloe.post(`/threads/${laterId}/messages`, { clientId: 'a', text: 'Thank you' }).expect(201)

  const first = (await ben.get('/threads/unread').query({ limit: 1 }).expect(200)).body
  const second = (await ben.get('/threads/unread').query({ limit: 1, cursor: first.nextCursor }).expect(200)).body
  expect([...first.items, ...second.items]).toMatchObject([
    { id: laterId, unread: 1, last: { text: 'Thank you' }, deal: { other: { id: chloe.id } } },
    {
      id: threadId,
      unread: 2,
      last: { text: 'Any news?', senderId: ana.id },
      deal: { kind: 'loan', amountMinor: 30000, other: { id: ana.id } },
    },
  ])
  expect(await actionsAndEvents()).toEqual(before)
})

it('keeps support chat for Pro and staff, and does not name the reviewer', async () => {
  const [free, pro, reviewer] = await Promise.all([
    server.person(),
    server.person('pro', { plan: 'pro' }),
    server.person('rita', { reviewer: true }),
  ])
  const pathOf = ({ id }) => `/threads/${supportThreadId(id)}/messages`
  expect((await free.post(pathOf(free), { clientId: 'a', text: 'Help' }).expect(403)).body.reason).toBe('plan_limit')
  await free.get(pathOf(pro)).expect(404)

  await pro.post(pathOf(pro), { clientId: 'a', text: 'Help' }).expect(201)
  expect((await reviewer.get('/staff/support').expect(200)).body.items).toMatchObject([{ user: { id: pro.id }, unread: 1 }])
  await reviewer.post(pathOf(pro), { clientId: 'a', text: 'Gladly' }).expect(201)
  const { body, text } = await pro.get(pathOf(pro)).expect(200)
  expect(body.items[0]).toMatchObject({ text: 'Gladly', senderId: 'support' })
  expect(text).not.toContain(reviewer.id)
  expect((await pro.get('/threads/unread')).body.items).toEqual([{ id: supportThreadId(pro.id), unread: 1, last: body.items[0] }])
})
