import { randomUUID } from 'node:crypto'
import { connect } from 'node:net'
import { mongo } from 'mongoose'
import { letInByTurns, pdfs, reads } from '@/middlewares/shares'
import { Answer } from '@/models/Answer'
import { defineTurns } from '@/utils/turns'
import { act, repayingLoan } from './support/loans'
import { eventually, useServer } from './support/server'

const server = useServer()

/** Takes up a client's turns until it is released. */
const occupy = (turns, client, count) => {
  let release
  const held = new Promise((resolve) => release = resolve)
  const taken = Array.from({ length: count }, () => turns(client, () => held))
  return () => {
    release()
    return Promise.all(taken)
  }
}

it('lets another client past a backlog, and refuses what is beyond a share', async () => {
  const turns = defineTurns({ each: 1, inFlight: 5, inAll: 2 })
  const release = occupy(turns, 'ana', 5)
  await expect(turns('ana', async () => 'done')).rejects.toMatchObject({ reason: 'rate_limited' })
  expect(await turns('ben', async () => 'done')).toBe('done')
  await release()
  expect(await turns('ana', async () => 'done')).toBe('done')
})

it.each([
  ['an account', async () => server.person(), (person) => person.id],
  ['a client without an account', async () => server.visitor, () => '127.0.0.1'],
])('refuses at once the requests of %s past 100 in flight, and serves others', async (_, arrive, idOf) => {
  const [busy, ben] = [await arrive(), await server.person()]
  const release = occupy(reads, idOf(busy), 2)
  const answers = []
  const sent = Array.from({ length: 110 }, () => busy.get('/listings').then((answer) => answers.push(answer)))
  await eventually(() => expect(answers).toHaveLength(10))
  expect(answers).toMatchObject(Array(10).fill({ status: 429, headers: { 'retry-after': '1' } }))
  await ben.get('/listings').expect(200)
  await release()
  await Promise.all(sent)
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(100)
  await busy.get('/listings').expect(200)
})

it('lets another client in ahead of a flood, and the flood in its order', async () => {
  const entered = []
  const arrive = (name, n) => letInByTurns({ headers: { authorization: name } }, {}, () => entered.push(`${name} ${n}`))
  await Promise.all([...Array.from({ length: 50 }, (_, n) => arrive('ana', n)), arrive('ben', 0)])
  expect(entered).toEqual(Array.from({ length: 50 }, (_, n) => `ana ${n}`).toSpliced(2, 0, 'ben 0'))
})

it('keeps a flood out of the line of an address that it names as its token', async () => {
  const entered = []
  const arrive = (name, req) => letInByTurns(req, {}, () => entered.push(name))
  const flood = Array.from({ length: 50 }, () => arrive('flood', { ip: '192.0.2.1', headers: { authorization: '192.0.2.2' } }))
  await Promise.all([...flood, arrive('named', { ip: '192.0.2.2', headers: {} })])
  expect(entered.indexOf('named')).toBe(2)
})

it('keeps at most 2,000 requests at the door, however many tokens they name, and paces again afterwards', async () => {
  const heldBack = async (count, tokens) => {
    let held = count
    const all = Array.from({ length: count }, (_, n) => letInByTurns({ headers: { authorization: `${n % tokens}` } }, {}, () => held--))
    const atFirst = held
    await Promise.all(all)
    expect(held).toBe(0)
    return atFirst
  }
  expect(await heldBack(10_000, 100)).toBeLessThanOrEqual(2000)
  expect(await heldBack(10, 1)).toBe(8)
})

it('gives a share back when a client hangs up on requests that it has pipelined', async () => {
  const ana = await server.person()
  const release = occupy(reads, ana.id, 2)
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1')
  await eventually(() => {
    socket.write(`GET /inbox HTTP/1.1\r\nHost: here\r\nAuthorization: Bearer ${ana.accessToken}\r\n\r\n`.repeat(110))
    return ana.patch('/users/me', {}).expect(429)
  })
  socket.destroy()
  await release()
  await eventually(() => Promise.all(Array.from({ length: 20 }, () => ana.get('/inbox').expect(200))))
})

it('refuses a PDF past an account’s share, and typesets another’s', async () => {
  const [ana, ben] = [await server.person(), await server.person()]
  const { id } = await repayingLoan(ana, ben)
  const release = occupy(pdfs, ana.id, 4)
  await ana.get(`/loans/${id}/statement?format=pdf`).expect(429)
  await ana.get(`/loans/${id}`).expect(200)
  await ben.get(`/loans/${id}/statement?format=pdf`).expect(200).expect('Content-Type', 'application/pdf')
  await release()
})

it('queues both parties’ writes to one loan, so that none is made twice', async () => {
  const [ana, ben] = [await server.person(), await server.person()]
  const loan = await repayingLoan(ana, ben)
  const aborts = jest.spyOn(mongo.ClientSession.prototype, 'abortTransaction')
  await Promise.all(
    Array.from({ length: 20 }, (_, n) => act(n % 2 ? ana : ben, loan, `installments/0/${n % 2 ? 'paid' : 'record'}`, { amountMinor: 1 })),
  )
  expect(aborts).not.toHaveBeenCalled()
  aborts.mockRestore()
  expect((await ana.get(`/loans/${loan.id}`)).body.payments).toHaveLength(20)
})

it('stores a large answer in a small part of its size, and replays it whole', async () => {
  const [ana, ben] = [await server.person(), await server.person()]
  const loan = await repayingLoan(ana, ben, { installmentCount: 300 })
  const key = randomUUID()
  const pay = () => ana.post(`/loans/${loan.id}/installments/0/paid`).set('Idempotency-Key', key).expect(200)
  const { text } = await pay()
  expect((await Answer.findOne().lean()).sealed.length()).toBeLessThan(text.length / 8)
  expect((await pay()).text).toBe(text)
})
