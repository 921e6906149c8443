import { createHmac, randomUUID } from 'node:crypto'
import { importJWK, jwtVerify } from 'jose'
import { pushSettings } from '@/config/push'
import { lookUpPublic, PrivateAddressError } from '@/gateways/push/publicAddress'
import { Notification } from '@/models/Notification'
import { Session } from '@/models/Session'
import { requestLoan } from './support/loans'
import { openReceiver, otherDevice, subscribe } from './support/push'
import { eventually, useServer } from './support/server'

const MINUTE = 60_000
let relay
let browserService

beforeAll(async () => {
  [relay, browserService] = await Promise.all([openReceiver(), openReceiver({ secure: true })])
  Object.assign(pushSettings, { PUSH_RELAY_URL: relay.url, PUSH_RELAY_SECRET: 'relay secret', WEB_PUSH: 'on', WEB_PUSH_PRIVATE_HOSTS: [`127.0.0.1:${browserService.port}`] })
})
const server = useServer({ jobs: true })
afterEach(() => {
  relay.answer = browserService.answer = () => 201
  relay.hangUp()
})
afterAll(() => [relay, browserService].forEach((receiver) => receiver.close()))

const pair = () => Promise.all([server.person('ana'), server.person('ben', { timeZone: 'Europe/Paris' })])
const settled = (person, route) =>
  eventually(async () => expect(await Notification.exists({ userId: person.id, [route]: { $exists: true } })).toBeNull())
const tokensOf = async (person) => (await person.get('/users/me')).body.pushTokens

const addPhone = async (person) => {
  const token = randomUUID()
  await person.post('/users/me/push-tokens', { token, platform: 'android' }).expect(200)
  const requests = () => relay.requests.filter(({ body }) => body.includes(token))
  return { token, requests, messages: () => requests().map(({ body }) => JSON.parse(body)) }
}

const addBrowser = async (person) => {
  const path = `/${randomUUID()}`
  const { token, decrypt } = subscribe(browserService.url + path)
  await person.post('/users/me/push-tokens', { token, platform: 'web' }).expect(200)
  return { decrypt, requests: () => browserService.requests.filter((request) => request.path === path) }
}

describe('the relay', () => {
  it('gets signed JSON once, after which the background fetch brings that device nothing', async () => {
    const [ana, ben] = await pair()
    const phone = await addPhone(ben)
    await ben.post('/users/me/push-tokens', { token: 'install:no-native-token', platform: 'ios' })
    const { id: refId } = await requestLoan(ana, ben)
    await settled(ben, 'relay')

    const [{ id }] = (await ben.get('/notifications')).body.items
    expect(phone.messages()).toEqual([{
      token: phone.token,
      platform: 'android',
      title: `@${ana.username} asked you for a loan`,
      body: 'It is your turn. Tap to answer.',
      data: { notificationId: id, kind: 'request', refId, screen: 'loan' },
      collapseId: id,
      badge: 1,
      sentAt: expect.any(String),
      expiresAt: expect.any(String),
    }])
    const [{ headers, body }] = phone.requests()
    expect(headers['x-signature']).toBe(`sha256=${createHmac('sha256', 'relay secret').update(body).digest('hex')}`)
    expect(relay.requests.some((request) => request.body.includes('install:'))).toBe(false)
    expect((await ben.get('/notifications/pending')).body.items).toEqual([])
  })

  it('is retried with growing waits, for the device that failed only', async () => {
    const ana = await server.person()
    const [failing, working] = [await addPhone(ana), await addPhone(await otherDevice(server, ana))]
    relay.answer = ({ body }) => (body.includes(failing.token) && failing.requests().length < 3 ? 503 : 200)
    await ana.post('/notifications/test')
    await settled(ana, 'relay')

    const [first, second, third] = failing.requests().map(({ at }) => at)
    expect([second - first >= 1000, third - second >= 2000]).toEqual([true, true])
    expect([failing.requests().length, working.requests().length]).toEqual([3, 1])
  })

  it('has a dead token dropped, as is one whose session has lapsed', async () => {
    const ana = await server.person()
    const tablet = await otherDevice(server, ana)
    const [, lapsed] = [await addPhone(ana), await addPhone(tablet)]
    await Session.deleteOne({ _id: tablet.accessToken.split('.')[0] })
    relay.answer = () => 410
    await ana.post('/notifications/test')
    await settled(ana, 'relay')
    expect([await tokensOf(ana), lapsed.requests()]).toEqual([[], []])
  })

  it('is spared news that went stale during its outage', async () => {
    const ana = await server.person()
    const phone = await addPhone(ana)
    relay.answer = () => 500
    await ana.post('/notifications/test')
    await eventually(async () => expect(await Notification.exists({ userId: ana.id, 'relay.failures': { $gt: 0 } })).not.toBeNull())
    await server.travelTo(Date.now() + 25 * 60 * MINUTE)
    await settled(ana, 'relay')
    expect(phone.messages().filter(({ sentAt, expiresAt }) => sentAt > expiresAt)).toEqual([])
  })

  it('holds up nobody while it hangs, and is tried again after its time limit', async () => {
    const [ana, ben] = await pair()
    const [stuck, browser, other] = [await addPhone(ana), await addBrowser(await otherDevice(server, ana)), await addPhone(ben)]
    relay.answer = ({ body }) => (body.includes(stuck.token) && stuck.requests().length === 1 ? undefined : 200)
    await ana.post('/notifications/test')
    await eventually(() => expect(stuck.requests()).toHaveLength(1))
    await ben.post('/notifications/test')

    await eventually(() => expect([browser, other].map((device) => device.requests().length)).toEqual([1, 1]))
    expect(stuck.requests()).toHaveLength(1)
    await settled(ana, 'relay')
    expect(stuck.requests()).toHaveLength(2)
  })

  it('gets the news of quiet hours as one message when they end', async () => {
    const [ana, ben] = await pair()
    await server.travelTo('2031-03-10T22:30Z')
    const phone = await addPhone(ben)
    await ben.patch('/notifications/settings', { quietHours: { from: '22:00', to: '07:00' } }).expect(200)
    for (let n = 0; n < 3; n++) {
      await requestLoan(ana, ben)
    }
    await eventually(async () =>
      expect(await Notification.countDocuments({ userId: ben.id, 'relay.dueAt': new Date('2031-03-11T06:00Z') })).toBe(3))
    expect(phone.messages()).toEqual([])

    await server.travelTo('2031-03-11T06:00Z')
    await settled(ben, 'relay')
    expect(phone.messages()).toMatchObject([{ title: '3 updates during your quiet hours', badge: 3, data: { screen: 'notifications' } }])
  })
})

it('tells each device whether a push can wake it', async () => {
  const ana = await server.person()
  const tablet = await otherDevice(server, ana)
  await addPhone(ana)
  await tablet.post('/users/me/push-tokens', { token: 'install:tablet', platform: 'android' }).expect(200)
  await ana.get('/notifications/reach').expect(200, { push: true, email: true })
  await tablet.get('/notifications/reach').expect(200, { push: false, email: true })
})

describe('Web Push', () => {
  it('sends a message that the subscription’s key decrypts, signed with the published key', async () => {
    const [ana, ben] = await pair()
    const browser = await addBrowser(ben)
    const { id: refId } = await requestLoan(ana, ben)
    await settled(ben, 'web')

    const [{ headers, body }] = browser.requests()
    expect(browser.decrypt(body)).toMatchObject({ title: `@${ana.username} asked you for a loan`, badge: 1, data: { refId } })
    expect(headers['content-encoding']).toBe('aes128gcm')
    expect(Number(headers.ttl)).toBeLessThanOrEqual(86_400)

    const point = Buffer.from((await server.visitor.get('/notifications/web-push-key')).body.publicKey, 'base64url')
    const key = await importJWK(
      { kty: 'EC', crv: 'P-256', x: point.toString('base64url', 1, 33), y: point.toString('base64url', 33) },
      'ES256',
    )
    expect((await jwtVerify(/t=([^,]+)/.exec(headers.authorization)[1], key)).payload.aud).toBe(browserService.url)
  })

  it('is urgent only when it is the person’s turn, and keeps one token for a push service', async () => {
    const [ana, ben] = await pair()
    const [asker, asked] = [await addBrowser(ana), await addBrowser(ben)]
    const { id } = await requestLoan(ana, ben)
    await settled(ben, 'web')
    await ben.post(`/loans/${id}/approve`).expect(200)
    await settled(ana, 'web')

    const [[request], [approval]] = [asked.requests(), asker.requests()]
    expect([request.headers.urgency, approval.headers.urgency]).toEqual(['high', 'normal'])
    expect(asker.decrypt(approval.body).body).toBe('Tap to see more.')
    expect(approval.headers.authorization).toBe(request.headers.authorization)
  })

  it.each([400, 403, 413])('stops at %i, which no retry mends, and goes on trying another device', async (status) => {
    const ana = await server.person()
    const [refusing, busy] = [await addBrowser(ana), await addBrowser(await otherDevice(server, ana))]
    browserService.answer = (request) => (refusing.requests().includes(request) ? status : [429, 201][busy.requests().length - 1])
    await ana.post('/notifications/test')
    await settled(ana, 'web')
    expect([busy.requests().length, (await tokensOf(ana)).length]).toEqual([2, 2])
  })

  it('drops a subscription that has gone', async () => {
    const ana = await server.person()
    await addBrowser(ana)
    browserService.answer = () => 404
    await ana.post('/notifications/test')
    await eventually(async () => expect(await tokensOf(ana)).toEqual([]))
  })

  it('refuses an endpoint on loopback, however it is spelled, and a broken subscription', async () => {
    const ana = await server.person()
    const tokens = [
      'https://127.0.0.1',
      'https://localhost',
      'https://localhost.',
      'https://2130706433',
      'https://[::ffff:127.0.0.1]',
      'http://127.0.0.1',
    ].map((origin) => subscribe(`${origin}:${relay.port}/push`).token)
    for (const token of [...tokens, '{"endpoint":', subscribe(browserService.url).token.replace(/"p256dh":"B.{4}/, '"p256dh":"BAAAA')]) {
      expect((await ana.post('/users/me/push-tokens', { token, platform: 'web' }).expect(400)).body.fields.token).toBeDefined()
    }
  })

  it.each([true, false])('refuses to connect to a name that resolves to loopback (all: %s)', async (all) => {
    expect(await new Promise((resolve) => lookUpPublic('localhost', { all }, resolve))).toBeInstanceOf(PrivateAddressError)
  })
})
