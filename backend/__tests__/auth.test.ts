import mongoose from 'mongoose'
import { User } from '@/models/User'
import { eventually, useServer } from './support/server'

const server = useServer()
const minutesOn = (minutes) => Date.now() + minutes * 60_000

const askForLink = async (typed, address = typed) => {
  await server.visitor.post('/auth/email', { email: typed }).expect(202)
  const { text } = server.mailbox.to(address).at(-1)
  return { token: /token=(\S+)/.exec(text)[1], code: /\d{4} \d{4}/.exec(text)[0], path: /:4000(\S+)/.exec(text)[1] }
}
const verify = (token) => server.visitor.post('/auth/email/verify', { token })
const refresh = (refreshToken) => server.visitor.post('/auth/refresh', { refreshToken })

describe('email sign-in', () => {
  it('gives one account to an address however it is typed', async () => {
    const first = await verify((await askForLink(' Ana@Example.com ', 'ana@example.com')).token).expect(200)
    const second = await verify((await askForLink('ana@example.com')).token).expect(200)
    expect(first.body.user).toMatchObject({ username: null, plan: 'free', identityVerified: false, pushTokens: [] })
    expect(second.body.user.id).toBe(first.body.user.id)
  })

  it('makes one account when two links are used at once', async () => {
    const links = [await askForLink('twice@example.com'), await askForLink('twice@example.com')]
    const [one, other] = await Promise.all(links.map(({ token }) => verify(token).expect(200)))
    expect(one.body.user.id).toBe(other.body.user.id)
  })

  it('survives a mail scanner, and is then spent exactly once', async () => {
    const { token, path } = await askForLink('scanned@example.com')
    await server.visitor.get(path)
    const statuses = (await Promise.all(Array.from({ length: 5 }, () => verify(token)))).map(({ status }) => status)
    expect(statuses.sort()).toEqual([200, 401, 401, 401, 401])
  })

  it('expires after 30 minutes', async () => {
    const { token } = await askForLink('late@example.com')
    await server.travelTo(minutesOn(31))
    expect((await verify(token).expect(401)).body.message).toMatch(/expired/)
  })

  it('takes the typed code, and stops guessing', async () => {
    const email = 'code@example.com'
    const tryCode = (code) => server.visitor.post('/auth/email/code', { email, code })
    await tryCode((await askForLink(email)).code).expect(200)
    for (let guess = 0; guess < 9; guess++) {
      expect((await tryCode(`0000000${guess}`).expect(401)).body.fields).toHaveProperty('code')
    }
    const refused = await tryCode((await askForLink(email)).code).expect(429)
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0)
  })

  it('limits the mail sent to one address', async () => {
    const answers = await Promise.all(Array.from({ length: 12 }, () => server.visitor.post('/auth/email', { email: 'flood@example.com' })))
    expect(answers.filter(({ body }) => body.reason === 'rate_limited')).toHaveLength(2)
    expect(server.mailbox.to('flood@example.com')).toHaveLength(10)
  })

  it('writes in the caller’s language and refuses what is not an address', async () => {
    await server.visitor.post('/auth/email', { email: 'zoe@example.com' }).set('Accept-Language', 'fr-CA,fr;q=0.9').expect(202)
    expect(server.mailbox.to('zoe@example.com')[0].subject).toMatch(/connexion/)
    for (const email of [
      'zoe',
      'zoe@example',
      '\ud800@example.com',
      'a@example.com\r\nBcc: b@example.com',
      'a@example.com, b@example.com',
      { $gt: '' },
    ]) {
      expect((await server.visitor.post('/auth/email', { email }).expect(400)).body.fields).toHaveProperty('email')
    }
  })

  it('stores no token that could be used', async () => {
    const spare = await askForLink('hashed@example.com')
    const { body } = await verify((await askForLink('hashed@example.com')).token).set('Idempotency-Key', 'k').expect(200)
    const collections = await mongoose.connection.db.collections()
    const everything = JSON.stringify(await Promise.all(collections.map((collection) => collection.find().toArray())))
    for (const secret of [spare.token, body.accessToken.split('.')[1], body.refreshToken.split('.')[1]]) {
      expect(everything).not.toContain(secret)
    }
  })
})

describe('sessions', () => {
  it('expire the access token and rotate the refresh token', async () => {
    const { accessToken, refreshToken } = await server.person()
    await server.travelTo(minutesOn(16))
    await server.withToken(accessToken).get('/users/me').expect(401)
    const { body } = await refresh(refreshToken).expect(200)
    await refresh(refreshToken).expect(401)
    await server.withToken(body.accessToken).get('/users/me').expect(200)
    await refresh(body.refreshToken).expect(200)
  })

  it('repeat the answer to a refresh whose answer was lost, however late', async () => {
    const { refreshToken } = await server.person()
    const first = await refresh(refreshToken).set('Idempotency-Key', 'lost').expect(200)
    await server.travelTo(minutesOn(5))
    expect((await refresh(refreshToken).set('Idempotency-Key', 'lost').expect(200)).body).toEqual(first.body)
    await refresh(first.body.refreshToken).expect(200)
  })

  it('end when a spent refresh token is used later by someone else', async () => {
    const { refreshToken } = await server.person()
    const { body } = await refresh(refreshToken).expect(200)
    await server.travelTo(minutesOn(5))
    await refresh(refreshToken).expect(401)
    await refresh(body.refreshToken).expect(401)
  })

  it('end at once on sign-out', async () => {
    const ana = await server.person()
    await ana.get('/users/me').expect(200)
    await server.visitor.post('/auth/sign-out', { refreshToken: ana.refreshToken }).expect(204)
    await ana.get('/users/me').expect(401)
    await refresh(ana.refreshToken).expect(401)
  })

  it('keep the two kinds of token apart', async () => {
    const ana = await server.person()
    await server.withToken(ana.refreshToken).get('/users/me').expect(401)
    await refresh(ana.accessToken).expect(401)
  })

  it('notice a suspension that another process wrote', async () => {
    const ana = await server.person()
    await ana.patch('/users/me', {}).expect(200)
    await ana.get('/inbox').expect(200)
    await User.updateOne({ _id: ana.id }, { suspendedAt: new Date() })
    await eventually(() => ana.patch('/users/me', {}).expect(403))
    await ana.get('/inbox').expect(200)
  })
})
