import { randomUUID } from 'node:crypto'
import { Document } from '@/models/Document'
import { Report } from '@/models/Report'
import { Session } from '@/models/Session'
import { SuspensionMark } from '@/models/SuspensionMark'
import { finishErasures } from '@/services/account/eraseAccount'
import { createSignInLink } from '@/services/auth/emailLinks'
import { newSigningKey, useIdentityProviders } from './support/identityProviders'
import { postListing } from './support/listings'
import { useServer } from './support/server'

const server = useServer()
const standIn = useIdentityProviders()

const signedIn = ({ body }) => ({ ...body.user, ...server.withToken(body.accessToken) })
const byApple = async (claims) => signedIn(await server.visitor.post('/auth/apple', await standIn.proof('apple', claims)).expect(200))
const byEmail = async (email) =>
  signedIn(await server.visitor.post('/auth/email/verify', { token: (await createSignInLink(email)).token }).expect(200))

describe('a suspension', () => {
  const measure = async (name, { id }) =>
    (await server.person('rita', { reviewer: true })).post(`/staff/users/${id}/${name}`, { note: 'Checked.' }).expect(200)

  test('outlives deletion after deletion, keeps no address, and ends when staff reinstate the person', async () => {
    const sam = await server.person('sam')
    await measure('suspend', sam)
    await sam.delete('/users/me').expect(200)
    expect(JSON.stringify(await SuspensionMark.find().lean())).not.toContain(sam.email)
    const second = await byEmail(sam.email)
    expect([second.id === sam.id, second.suspendedAt]).toEqual([false, expect.any(String)])
    await second.patch('/users/me', { username: 'fresh_start' }).expect(403)
    await second.delete('/users/me').expect(200)

    const third = await byApple({ email: sam.email.toUpperCase(), email_verified: true })
    expect(third).toHaveProperty('suspendedAt')
    await measure('reinstate', third)
    await third.delete('/users/me').expect(200)
    expect(await byEmail(sam.email)).not.toHaveProperty('suspendedAt')
    expect(await SuspensionMark.countDocuments()).toBe(0)
  })

  test('follows an Apple identity that has no address, and nobody else', async () => {
    const sub = randomUUID()
    const sam = await byApple({ sub })
    await measure('suspend', sam)
    await sam.delete('/users/me').expect(200)
    expect(await byApple({ sub })).toHaveProperty('suspendedAt')
    expect(await byApple({})).not.toHaveProperty('suspendedAt')
  })
})

describe('an account that is deleted with a report open', () => {
  const flee = async () => {
    const [sam, bo, rita] = await Promise.all([server.person('sam'), server.person('bo'), server.person('rita', { reviewer: true })])
    const listing = await postListing(sam)
    const { body: report } = await bo.post('/reports', { target: 'listing', targetId: listing.id, reason: 'scam' }).expect(201)
    await sam.delete('/users/me').expect(200)
    await server.travelTo(Date.now() + 3_600_000)
    await finishErasures()
    const resolve = async (outcome) => {
      await rita.post(`/staff/reports/${report.id}/resolve`, { outcome, note: 'Checked.' }).expect(200)
      await finishErasures()
    }
    const kept = () => Promise.all([Report.countDocuments({ personId: sam.id }), Document.countDocuments({ ownerId: sam.id })])
    return { sam, rita, listing, resolve, kept }
  }

  test('leaves staff the report and its photos, and nothing once they dismiss it', async () => {
    const marks = await SuspensionMark.countDocuments()
    const { sam, rita, listing, resolve, kept } = await flee()
    expect((await rita.get('/staff/reports')).body.items)
      .toMatchObject([{ person: { username: sam.username, deleted: true }, copy: { listing: { title: listing.title } } }])
    await rita.get(`/staff/listings/${listing.id}/photos/${listing.photoKeys[0]}`).expect(200)

    await resolve('dismissed')
    expect([await kept(), await SuspensionMark.countDocuments()]).toEqual([[0, 0], marks])
    expect(await byEmail(sam.email)).not.toHaveProperty('suspendedAt')
  })

  test('can still be suspended', async () => {
    const { sam, resolve, kept } = await flee()
    await resolve('suspended')
    expect(await byEmail(sam.email)).toHaveProperty('suspendedAt')
    expect(await kept()).toEqual([0, 0])
  })

  test('passes a later suspension to the account that its address has by then', async () => {
    const { sam, resolve } = await flee()
    await (await byEmail(sam.email)).delete('/users/me').expect(200)
    const third = await byEmail(sam.email)
    expect(third).not.toHaveProperty('suspendedAt')
    await resolve('suspended')
    expect((await third.get('/users/me')).body).toHaveProperty('suspendedAt')
  })
})

describe('Apple’s notice', () => {
  const notify = async (events, claims = {}, key = undefined) => {
    const { token } = await standIn.proof('apple', { iat: Math.floor(Date.now() / 1000), events, ...claims }, key)
    return (await server.visitor.post('/auth/apple/notifications', { payload: token })).status
  }
  const statusOf = async (person) => (await person.get('/users/me')).status

  test.each([
    ['consent-revoked', JSON.stringify],
    ['account-delete', JSON.stringify],
    ['account-deleted', (event) => event],
  ])('%s ends the sessions that Apple opened, and no other', async (type, write) => {
    const [sub, email] = [randomUUID(), `${randomUUID()}@example.com`]
    const sessions = [await byApple({ sub, email, email_verified: true }), await byApple({ sub }), await byEmail(email), await byApple({})]
    expect(await notify(write({ type, sub }))).toBe(200)
    expect(await Promise.all(sessions.map(statusOf))).toEqual([401, 401, 200, 200])
  })

  test('ends nothing if it is forged, for another app, about mail or older than the sign-in', async () => {
    const sub = randomUUID()
    const ana = await byApple({ sub })
    const revoked = { type: 'consent-revoked', sub }
    expect([
      await notify(revoked, {}, newSigningKey().privateKey),
      await notify(revoked, { aud: 'another-app' }),
      await notify(undefined, { sub }),
      await notify({ type: 'email-disabled', sub }),
      await notify({ ...revoked, sub: 'unknown' }),
      await notify(revoked, { iat: Math.floor(Date.now() / 1000) - 3600 }),
    ]).toEqual([401, 401, 401, 200, 200, 200])
    expect(await statusOf(ana)).toBe(200)

    await Session.updateMany({ userId: ana.id }, { $unset: { startedAt: 1, provider: 1 } })
    await notify(revoked)
    expect(await statusOf(ana)).toBe(401)
  })
})
