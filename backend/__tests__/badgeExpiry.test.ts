import { addDays, renewalDay } from '@slr/rules'
import { lapseBadges } from '@/services/badge/expiry'
import { decide, newsOf, read, sendIdentity, sendOwnership } from './support/badges'
import { upload } from './support/documents'
import { postListing } from './support/listings'
import { inDays } from './support/rentals'
import { useServer } from './support/server'

const server = useServer()
const expiresOn = inDays(90)
let rita, ana
beforeEach(async () => {
  [rita, ana] = await Promise.all([server.person('rita', { reviewer: true }), server.person('ana', { timeZone: 'Asia/Tokyo' })])
})

const atTokyo = async (day, time) => {
  await server.travelTo(`${day}T${time}+09:00`)
  await Promise.all([lapseBadges(), lapseBadges()])
}
const status = () => read(ana, '/users/me/verification')
const hasBadge = async () => (await read(ana, '/users/me')).identityVerified

test('the badge lapses after the ID’s last day, in browse too, with one notice a month ahead', async () => {
  const listing = await postListing(ana)
  await decide(rita, await sendIdentity(ana), 'approve', { expiresOn }).expect(200)
  await atTokyo(addDays(renewalDay(expiresOn), -1), '12:00')
  expect([await status(), await newsOf(ana)]).toMatchObject([{ status: 'verified', expiresOn, renewable: false }, ['identity_approved']])
  await ana.post('/users/me/verification', { docIds: [(await upload(ana, 'id')).id] }).expect(409)

  await atTokyo(renewalDay(expiresOn), '12:00')
  await atTokyo(expiresOn, '23:00')
  expect([await hasBadge(), await newsOf(ana)]).toEqual([true, ['identity_expiring', 'identity_approved']])

  await atTokyo(addDays(expiresOn, 1), '00:01')
  expect([await hasBadge(), (await status()).status, (await newsOf(ana))[0]]).toEqual([false, 'expired', 'identity_expired'])
  expect((await read(rita, '/listings')).items.find(({ id }) => id === listing.id).owner.identityVerified).toBe(false)
  await decide(rita, await sendIdentity(ana), 'approve').expect(200)
  expect(await hasBadge()).toBe(true)
})

test('a new ID sent in the last month keeps the badge without a gap, and a failed try does not cost it', async () => {
  await decide(rita, await sendIdentity(ana), 'approve', { expiresOn }).expect(200)
  await atTokyo(addDays(expiresOn, -10), '12:00')
  await sendIdentity(ana)
  await ana.delete('/users/me/verification').expect(200)
  expect(await status()).toMatchObject({ status: 'verified', renewable: true })
  await decide(rita, await sendIdentity(ana), 'reject', { reason: 'unreadable' }).expect(200)
  expect([await status(), await hasBadge()]).toMatchObject([{ status: 'rejected', expiresOn }, true])

  await decide(rita, await sendIdentity(ana), 'approve', { expiresOn: inDays(4000) }).expect(200)
  await atTokyo(addDays(expiresOn, 2), '12:00')
  expect([await status(), await hasBadge()]).toMatchObject([{ status: 'verified', expiresOn: inDays(4000) }, true])
})

test('an expiry that has passed, or is not an ID’s, is refused and decides nothing', async () => {
  const { body } = await decide(rita, await sendIdentity(ana), 'approve', { expiresOn: inDays(-2) }).expect(400)
  expect([Object.keys(body.fields), (await status()).status, await hasBadge()]).toEqual([['expiresOn'], 'pending', false])
  await decide(rita, await sendOwnership(ana, await postListing(ana)), 'approve', { expiresOn }).expect(400)
})
