import { UnsecuredJWT, decodeJwt } from 'jose'
import { retryRevocations } from '@/services/account/appleGrants'
import { newSigningKey, useIdentityProviders } from './support/identityProviders'
import { eventually, useServer } from './support/server'

const server = useServer()
const standIn = useIdentityProviders()
const forger = newSigningKey()

const signIn = async (provider, claims, extra) =>
  server.visitor.post(`/auth/${provider}`, { ...(await standIn.proof(provider, claims)), ...extra })

describe.each(['apple', 'google'])('%s', (provider) => {
  const post = (body) => server.visitor.post(`/auth/${provider}`, body)

  it('makes an account at the first sign-in and opens it again at the next', async () => {
    const first = await signIn(provider, { sub: 'returning' })
    expect(first.body.user).toMatchObject({ username: null, plan: 'free' })
    await server.withToken(first.body.accessToken).get('/users/me').expect(200)
    await server.visitor.post('/auth/refresh', { refreshToken: first.body.refreshToken }).expect(200)
    expect((await signIn(provider, { sub: 'returning' })).body.user.id).toBe(first.body.user.id)
  })

  it.each([
    ['another audience', { aud: 'another-app' }],
    ['another issuer', { iss: 'https://issuer.example.com' }],
    ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 120 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'an-older-one' }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_name, claims) => {
    const { status, body } = await signIn(provider, claims)
    expect([status, body.reason]).toEqual([401, 'unauthenticated'])
  })

  it('refuses a forged token, an unsigned one, one with no nonce, and plain text', async () => {
    await post(await standIn.proof(provider, {}, forger.privateKey)).expect(401)
    const { token, nonce } = await standIn.proof(provider)
    await post({ token: new UnsecuredJWT(decodeJwt(token)).encode(), nonce }).expect(401)
    await post({ token: (await standIn.proof(provider, { nonce: undefined })).token }).expect(401)
    await post({ token: 'not a token', nonce }).expect(401)
  })

  it('takes a token once, but answers a retry of the same request again', async () => {
    const proof = await standIn.proof(provider)
    const rivals = await Promise.all(['a', 'b', 'c'].map((key) => post(proof).set('Idempotency-Key', key)))
    expect(rivals.map(({ status }) => status).sort()).toEqual([200, 401, 401])
    const winner = rivals.findIndex(({ status }) => status === 200)
    await post(proof).set('Idempotency-Key', 'abc'[winner]).expect(200, rivals[winner].body)
  })

  it('says so when the provider cannot be reached', async () => {
    standIn.down = true
    expect((await signIn(provider)).body).toMatchObject({ reason: 'unavailable', message: expect.stringContaining('could not reach') })
  })

  it('says so when the provider is not set up', async () => {
    standIn.configure({})
    const { status, body } = await signIn(provider)
    expect([status, body.message]).toEqual([401, expect.stringContaining('is not set up on this server')])
  })
})

it('lists only the providers that are set up, and refuses half a setup', async () => {
  await server.visitor.get('/auth/providers').expect({ apple: true, google: { webClientId: 'web-client', iosClientId: 'ios-client' } })
  standIn.configure({})
  await server.visitor.get('/auth/providers').expect({ apple: false, google: null })
  expect(() => standIn.configure({ APPLE_KEY_ID: 'KEY1234567' })).toThrow('APPLE_KEY_FILE: is needed for sign-in with Apple')
  expect(() => standIn.configure({ ...standIn.settings, APPLE_KEY_FILE: __filename })).toThrow('APPLE_KEY_FILE: must be the path')
})

it('accepts both of Google’s issuer names and the iOS client', async () => {
  expect((await signIn('google', { iss: 'accounts.google.com', aud: 'ios-client', name: 'Ana Example' })).body.user.displayName).toBe(
    'Ana Example',
  )
})

it.each([
  ['apple', { email_verified: true }, true],
  ['apple', { email_verified: 'true' }, true],
  ['apple', { email_verified: 'false' }, false],
  ['google', { email_verified: true, hd: 'example.com' }, true],
  ['google', { email_verified: false, hd: 'example.com' }, false],
  ['google', { email_verified: true }, false],
])('joins %s with %j to the account of the same address: %s', async (provider, claims, joined) => {
  const ana = await server.person('ana')
  const { user } = (await signIn(provider, { email: ana.email.toUpperCase(), ...claims })).body
  expect(user.id === ana.id).toBe(joined)
  expect(user.email).toBe(joined ? ana.email : undefined)
})

describe('Apple’s grant', () => {
  const deleteAccount = ({ body }) => server.withToken(body.accessToken).delete('/users/me').expect(200)

  it('is kept with the name from the first sign-in, and revoked at deletion', async () => {
    await signIn('apple', { sub: 'leaving' }, { authorizationCode: 'first', displayName: 'Ana Example' })
    const again = await signIn('apple', { sub: 'leaving' }, { displayName: '' })
    expect(again.body.user.displayName).toBe('Ana Example')

    await deleteAccount(again)
    await eventually(() => expect(standIn.revoked).toContain('grant-for-first'))
    expect((await signIn('apple', { sub: 'leaving' })).body.user.id).not.toBe(again.body.user.id)
  })

  it('is revoked later if Apple is down at deletion', async () => {
    const session = await signIn('apple', {}, { authorizationCode: 'second' })
    standIn.configure({})
    await deleteAccount(session)
    standIn.configure(standIn.settings)
    standIn.down = true
    await retryRevocations()
    expect(standIn.revoked).not.toContain('grant-for-second')

    standIn.down = false
    await retryRevocations()
    await retryRevocations()
    expect(standIn.revoked.filter((token) => token === 'grant-for-second')).toHaveLength(1)
  })

  it('blocks neither sign-in nor deletion when Apple refuses the code', async () => {
    const session = await signIn('apple', {}, { authorizationCode: 'spent' })
    expect((await deleteAccount(session)).body.username).toBeNull()
  })
})
