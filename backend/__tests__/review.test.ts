import { auditApi, moderationApi, pathOf, reviewApi } from '@slr/contract'
import { Case } from '@/models/Case'
import { reviewerCommands } from '@/setup/reviewerCommands'
import { after, MINUTE } from '@/utils/clock'
import { decide, read, sendIdentity, sendOwnership } from './support/badges'
import { jpeg } from './support/documents'
import { postListing } from './support/listings'
import { useServer } from './support/server'

const server = useServer()
let rita, rob, ana
beforeEach(async () => {
  await Case.deleteMany()
  rita = await server.person('rita', { reviewer: true })
  rob = await server.person('rob', { reviewer: true })
  ana = await server.person('ana', { displayName: 'Ana Example' })
})

const next = async (reviewer, body = {}) => (await reviewer.post('/staff/documents/next', body).expect(200)).body.id
const command = (name, email) => reviewerCommands.find((candidate) => candidate.name === name).run(email)

test('every staff route is closed to others, and the role comes and goes at once', async () => {
  for (const endpoint of Object.values({ ...reviewApi, ...moderationApi, ...auditApi })) {
    await ana[endpoint.method](pathOf(endpoint, { id: 'x', key: 'x' })).expect(403)
  }
  const id = await sendIdentity(await server.person('bo'))
  await command('grant-reviewer', ` ${ana.email.toUpperCase()} `)
  await ana.get('/staff/documents').expect(200)
  await ana.get(`/documents/${id}/file`).expect(200)
  await command('remove-reviewer', ana.email)
  await ana.get('/staff/documents').expect(403)
  await ana.get(`/documents/${id}/file`).expect(404)
  await expect(command('remove-reviewer', ana.email)).rejects.toThrow('no_such_reviewer')
  await expect(command('grant-reviewer', 'newcomer@example.com')).resolves.toContain('is a reviewer')
})

test('the queue is oldest first, pages and filters', async () => {
  const ids = [await sendIdentity(ana), await sendOwnership(ana, await postListing(ana)), await sendIdentity(rob)]
  const idsAt = async (query) => (await read(rita, `/staff/documents?${query}`)).items.map(({ id }) => id)
  const { nextCursor } = await read(rita, '/staff/documents?limit=2')
  expect([await idsAt('limit=2'), await idsAt(`cursor=${nextCursor}`), await idsAt('kind=ownership')]).toEqual([
    ids.slice(0, 2),
    [ids[2]],
    [ids[1]],
  ])

  await decide(rita, ids[0], 'reject', { reason: 'Taken at night' }).expect(200)
  expect([await idsAt(''), await idsAt('status=rejected')]).toEqual([ids.slice(1), [ids[0]]])
})

test('opening a case keeps it from a colleague until it is released or the claim runs out', async () => {
  const id = await sendIdentity(ana)
  await decide(rita, id, 'open').expect(200)
  expect((await decide(rob, id, 'open')).body.claimedBy.id).toBe(rita.id)
  await decide(rob, id, 'release').expect(204)
  await decide(rob, id, 'approve').expect(409)
  expect(await next(rob)).toBeNull()

  await decide(rita, id, 'release').expect(204)
  expect(await next(rob)).toBe(id)
  await server.travelTo(after(new Date(), 11 * MINUTE))
  await decide(rita, id, 'approve').expect(200)
})

test('reviewers who ask together get different cases, and can skip', async () => {
  const ids = [await sendIdentity(ana), await sendIdentity(await server.person('bo')), await sendIdentity(await server.person('cy'))]
  const taken = await Promise.all([next(rita), next(rob)])
  expect([...taken].sort()).toEqual(ids.slice(0, 2).sort())
  expect(await next(rita, { skip: [taken[0]] })).toBe(ids[2])
})

test('of two decisions one wins, and the badge follows it', async () => {
  const id = await sendIdentity(ana)
  const [approval, rejection] = await Promise.all([decide(rita, id, 'approve'), decide(rob, id, 'reject', { reason: 'expired' })])
  expect([approval.status, rejection.status].sort()).toEqual([200, 409])
  expect((await read(ana, '/users/me')).identityVerified).toBe(approval.status === 200)
  expect((await read(rita, `/staff/audit?userId=${ana.id}`)).items).toHaveLength(1)
})

test('nobody reviews their own documents', async () => {
  const id = await sendIdentity(rita)
  expect(await next(rita)).toBeNull()
  await decide(rita, id, 'approve').expect(403)
  await decide(rita, id, 'reject', { reason: 'expired' }).expect(403)
  expect((await decide(rita, id, 'open')).body.claimedBy).toBeUndefined()
  await decide(rob, id, 'approve').expect(200)
  await decide(rita, id, 'revoke', { reason: 'altered' }).expect(403)
})

test('a case shows earlier decisions and the same file from another account', async () => {
  const bytes = await jpeg()
  const bo = await server.person('bo')
  await sendIdentity(bo, bytes)
  await decide(rita, await sendIdentity(ana, bytes), 'reject', { reason: 'other' }).expect(400)
  await decide(rita, await next(rita, { skip: [await next(rita)] }), 'reject', { reason: 'incomplete' }).expect(200)

  const { body } = await decide(rita, await sendIdentity(ana, bytes), 'open')
  expect(body).toMatchObject({
    label: 'Ana Example',
    earlier: [{ status: 'rejected', reason: 'incomplete' }],
    sameFile: [{ ownerId: bo.id }],
  })
})

test('staff see a private listing’s photos only once it is in question, and never its secrets', async () => {
  const listing = await postListing(ana, { visibility: 'private' })
  const photo = (key) => rita.get(`/staff/listings/${listing.id}/photos/${key}`)
  await photo(listing.photoKeys[0]).expect(404)
  const id = await sendOwnership(ana, listing)
  await photo(listing.photoKeys[0]).expect(200)
  await photo(id).expect(404)
  const shown = (await decide(rita, id, 'open')).text + (await rita.get(`/staff/users/${ana.id}`)).text
  expect(shown).toContain(listing.title)
  expect(shown).not.toContain(listing.protectedDetails)
  expect(shown).not.toContain(listing.linkToken)
})

test('every view and decision is in the audit log', async () => {
  const id = await sendIdentity(ana)
  await ana.get(`/documents/${id}/file`).expect(200)
  await rita.get(`/documents/${id}/file`).expect(200)
  await rob.get(`/documents/${id}/file`).expect(200)
  await decide(rita, id, 'approve').expect(200)
  await decide(rob, id, 'revoke', { reason: 'other', note: 'Reported stolen.' }).expect(200)

  const { items } = await read(rita, `/staff/audit?userId=${ana.id}`)
  expect(items.map(({ action, actor, refId }) => [action, actor.id, refId])).toEqual([
    ['badge_revoked', rob.id, id],
    ['badge_approved', rita.id, id],
    ['document_viewed', rob.id, id],
    ['document_viewed', rita.id, id],
  ])
  expect((await read(rita, `/staff/audit?userId=${ana.id}&action=badge_revoked`)).items).toMatchObject([{ note: 'Reported stolen.' }])
})
