import { once } from 'node:events'
import { createServer } from 'node:http'
import { attachHub } from '@/sockets/hub'
import { connectionsOf, sendFrame } from '@/realtime/connections'
import { wakeDeals } from '@/services/deal/wakeDeals'
import { decide, sendIdentity } from './support/badges'
import { repayingLoan, requestLoan } from './support/loans'
import { openSocket, otherDevice } from './support/push'
import { eventually, useServer } from './support/server'

const server = useServer()
const connect = (person) => openSocket(server.url, person?.accessToken)

describe('a socket', () => {
  it('brings the event, the Inbox change and the notification to the parties and to nobody else', async () => {
    const [ana, ben, eve] = await Promise.all(['ana', 'ben', 'eve'].map((name) => server.person(name)))
    const [anas, bens, eves] = await Promise.all([ana, ben, eve].map(connect))
    const { id: refId } = await requestLoan(ana, ben)

    for (const line of [anas, bens]) {
      await line.sees({ type: 'event', event: expect.objectContaining({ refId, type: 'loan_offered', actorId: ana.id }) })
      await line.sees({ type: 'inbox', refId })
    }
    await bens.sees({ type: 'notification', message: expect.objectContaining({ title: `@${ana.username} asked you for a loan` }) })
    eves.send({ type: 'ping' })
    await eves.sees({ type: 'pong' })
    expect(eves.frames).toHaveLength(2)
    expect(anas.frames.map(({ type }) => type)).not.toContain('notification')
  })

  it('tells of an Inbox change that time alone made', async () => {
    const [ana, ben] = await Promise.all([server.person(), server.person()])
    const { id: refId } = await repayingLoan(ana, ben)
    await server.travelTo(Date.now() + 32 * 86_400_000)
    const line = await connect(ana)
    await wakeDeals()
    await line.sees({ type: 'inbox', refId })
  })

  it('tells of a new badge even where that kind of news is off', async () => {
    const [ana, rita] = await Promise.all([server.person(), server.person('rita', { reviewer: true })])
    await ana.patch('/notifications/settings', { kindsOff: ['badge'] }).expect(200)
    const line = await connect(ana)
    await decide(rita, await sendIdentity(ana), 'approve').expect(200)
    await line.sees({ type: 'account' })
    await line.sees({ type: 'notification' })
    expect(line.frames.filter(({ message }) => message)).toEqual([])
  })

  it('keeps read state and settings in step across devices', async () => {
    const ana = await server.person()
    const line = await connect(await otherDevice(server, ana))
    await ana.post('/notifications/read', {}).expect(204)
    await line.sees({ type: 'notification' })
    await ana.patch('/notifications/settings', { email: false }).expect(200)
    await line.sees({ type: 'settings' })
  })
})

describe('bad input closes its own socket only', () => {
  let bystander
  beforeAll(async () => {
    bystander = await connect(await server.person())
  })
  afterEach(async () => {
    bystander.frames.length = 0
    bystander.send({ type: 'ping' })
    await bystander.sees({ type: 'pong' })
  })

  it.each([
    ['text that is not JSON', '{', 4400],
    ['a value that is no frame', 'null', 4400],
    ['an unknown type', '{"type":"constructor"}', 4400],
    ['an oversized frame', 'x'.repeat(70_000), 1009],
    ['a wrong token', '{"type":"auth","token":"no.such"}', 4401],
  ])('%s', async (_name, text, code) => {
    const line = await connect(await server.person())
    line.socket.send(text)
    expect(await line.closed).toBe(code)
  })

  it('a frame before signing in', async () => {
    const line = await connect()
    line.send({ type: 'ping' })
    expect(await line.closed).toBe(4401)
  })

  it('a flood', async () => {
    const line = await connect(await server.person())
    Array.from({ length: 1000 }, () => line.send({ type: 'ping' }))
    expect(await line.closed).toBe(4429)
  })

  it('a socket that never reads', async () => {
    const ana = await server.person()
    const line = await connect(ana)
    line.socket.pause()
    await eventually(() => {
      sendFrame(ana.id, { type: 'inbox', refId: 'x'.repeat(500_000) })
      expect(connectionsOf(ana.id)).toEqual([])
    })
    line.socket.terminate()
  })

  it('one socket too many, of which the oldest goes', async () => {
    const ana = await server.person()
    const first = await connect(ana)
    await Promise.all(Array.from({ length: 30 }, () => connect(ana)))
    expect(await first.closed).toBe(4429)
    await eventually(() => expect(connectionsOf(ana.id)).toHaveLength(30))
  })

  it('a session that signs out', async () => {
    const ana = await server.person()
    const line = await connect(ana)
    await ana.post('/auth/sign-out', { refreshToken: ana.refreshToken }).expect(204)
    expect(await line.closed).toBe(4401)
  })

  it('a socket that never signs in, and one that stops answering heartbeats', async () => {
    const quick = createServer()
    const closeHub = attachHub(quick, { signInTime: 1500, heartbeat: 1000 })
    await once(quick.listen(0, '127.0.0.1'), 'listening')
    const url = `http://127.0.0.1:${quick.address().port}`
    const ana = await server.person()
    const [stranger, deaf] = await Promise.all([openSocket(url), openSocket(url, ana.accessToken)])
    deaf.socket.pause()

    expect(await stranger.closed).toBe(4408)
    await eventually(() => expect(connectionsOf(ana.id)).toEqual([]))
    deaf.socket.terminate()
    await closeHub()
    quick.close()
  })
})

it('closes a socket whose token has expired before it carries anything, unless the token was renewed', async () => {
  const [ana, ben] = await Promise.all([server.person(), server.person()])
  const [stale, renewed] = await Promise.all([connect(ben), connect(ben)])
  await server.travelTo(Date.now() + 10 * 60_000)
  renewed.frames.length = 0
  renewed.send({ type: 'auth', token: ben.accessToken })
  await renewed.sees({ type: 'ready' })
  await server.travelTo(Date.now() + 20 * 60_000)

  const { id: refId } = await requestLoan(ana, ben)
  await renewed.sees({ type: 'inbox', refId })
  expect(await stale.closed).toBe(4401)
  expect(stale.frames).toEqual([{ type: 'ready' }])
})
