import { files } from '@/gateways/files'
import { eraseDueDocuments } from '@/services/document/eraseDocuments'
import { after, DAY } from '@/utils/clock'
import { decide, newsOf, read, sendIdentity, sendOwnership } from './support/badges'
import { jpeg, pdf, sendFile, upload } from './support/documents'
import { postListing } from './support/listings'
import { useServer } from './support/server'

const server = useServer()
let rita, stranger
beforeAll(async () => {
  rita = await server.person('rita', { reviewer: true })
  stranger = await server.person('sam')
})

const identityOf = (person) => read(person, '/users/me/verification')
const profileOf = async (person) => (await read(stranger, `/users?q=${person.username}`)).items[0]
const browsed = async (verified) => (await read(stranger, `/listings?verified=${verified}&limit=100`)).items.map(({ id }) => id)

const verifiedListing = async (photos = 1) => {
  const owner = await server.person('olga')
  const photoKeys = await Promise.all(Array.from({ length: photos }, async () => (await upload(owner, 'other')).id))
  const listing = await postListing(owner, { photoKeys })
  const caseId = await sendOwnership(owner, listing)
  await decide(rita, caseId, 'approve').expect(200)
  const edit = async (changes) => (await owner.patch(`/listings/${listing.id}`, changes).expect(200)).body
  return { owner, listing, caseId, edit }
}

describe('Identity-verified', () => {
  test('goes from rejection, through a second try and approval, to revocation', async () => {
    const ana = await server.person('ana', { displayName: 'Ana Example' })
    const listing = await postListing(ana)
    expect(await identityOf(ana)).toEqual({ status: 'none', pages: [] })

    const first = await sendIdentity(ana)
    await ana.post('/users/me/verification', { docIds: [(await upload(ana, 'id')).id] }).expect(409)
    await decide(rita, first, 'reject', { reason: 'unreadable', note: 'Try daylight.' }).expect(200)
    expect(await identityOf(ana)).toMatchObject({ status: 'rejected', reason: 'unreadable', note: 'Try daylight.' })
    await ana.post('/users/me/verification', { docIds: [first] }).expect(400)

    const pages = [(await upload(ana, 'id')).id, (await upload(ana, 'id', { bytes: pdf() })).id]
    await ana.post('/users/me/verification', { docIds: pages }).expect(200)
    const { body: approved } = await decide(rita, pages[1], 'approve').expect(200)
    expect(approved).toMatchObject({ id: pages[0], reviewStatus: 'approved' })
    expect(await profileOf(ana)).toMatchObject({ identityVerified: true, identityVerifiedAt: approved.decidedAt })
    expect(await browsed('identity')).toContain(listing.id)
    expect(JSON.stringify(await identityOf(ana))).not.toContain(rita.id)

    await decide(rita, pages[0], 'revoke', { reason: 'altered' }).expect(200)
    expect(await identityOf(ana)).toMatchObject({ status: 'revoked', reason: 'altered' })
    expect(await profileOf(ana)).toMatchObject({ identityVerified: false })
    expect(await browsed('identity')).not.toContain(listing.id)
    expect(await newsOf(ana)).toEqual(['identity_revoked', 'identity_approved', 'identity_rejected'])
  })

  test('is cleared by a new name, and not by new capitals', async () => {
    const ana = await server.person('ana', { displayName: 'ana example' })
    await decide(rita, await sendIdentity(ana), 'approve').expect(200)
    expect((await ana.patch('/users/me', { displayName: 'Ana Example' })).body.identityVerified).toBe(true)
    expect((await ana.patch('/users/me', { displayName: 'Bea Example' })).body.identityVerified).toBe(false)
    expect(await profileOf(ana)).toMatchObject({ identityVerified: false })
    expect(await identityOf(ana)).toMatchObject({ status: 'cleared' })
    expect((await newsOf(ana))[0]).toBe('identity_cleared')
  })

  test('is not granted to a name that the reviewer has not seen', async () => {
    const ana = await server.person('ana', { displayName: 'Ana Example' })
    const id = await sendIdentity(ana)
    const { version } = (await decide(rita, id, 'open')).body
    await ana.patch('/users/me', { displayName: 'Someone Famous' }).expect(200)
    await decide(rita, id, 'approve', { version }).expect(409)
    await decide(rita, id, 'approve').expect(409)
  })

  test('can be withdrawn while it waits, which takes the files away at once', async () => {
    const ana = await server.person('ana')
    const id = await sendIdentity(ana)
    expect((await ana.delete('/users/me/verification').expect(200)).body.status).toBe('none')
    await rita.get(`/documents/${id}/file`).expect(404)
    await decide(rita, id, 'approve').expect(409)
    await ana.delete('/users/me/verification').expect(409)
  })

  test('has one case however many requests race', async () => {
    const ana = await server.person('ana')
    const uploads = await Promise.all([1, 2, 3].map(() => upload(ana, 'id')))
    const answers = await Promise.all(uploads.map(({ id }) => ana.post('/users/me/verification', { docIds: [id] })))
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409])
  })
})

describe('Owner-verified', () => {
  test('starts when the listing is saved, takes more pages, and shows in browse once approved', async () => {
    const owner = await server.person('olga')
    const { id } = await upload(owner, 'ownership')
    const listing = await postListing(owner, { ownershipDocIds: [id] })
    await sendOwnership(owner, listing)
    expect(await read(owner, `/listings/${listing.id}/verification`)).toMatchObject({ status: 'pending', pages: [{ id }, {}] })
    await sendFile(stranger, await jpeg(), { kind: 'ownership', refId: listing.id }).expect(404)
    await stranger.get(`/listings/${listing.id}/verification`).expect(403)

    await decide(rita, id, 'approve').expect(200)
    expect(await read(stranger, `/listings/${listing.id}`)).toMatchObject({ ownerVerified: true, ownerVerifiedAt: expect.any(String) })
    expect(await browsed('owner')).toContain(listing.id)

    await decide(rita, id, 'revoke', { reason: 'no_longer_true' }).expect(200)
    expect(await browsed('owner')).not.toContain(listing.id)
    expect(await newsOf(owner)).toEqual(['ownership_revoked', 'ownership_approved'])
  })

  test.each([[{ type: 'item' }], [{ locationText: 'Paris' }]])('is cleared by the edit %j, and the owner is told', async (changes) => {
    const { owner, listing, edit } = await verifiedListing()
    expect((await edit({ title: 'A new title', priceMinor: 900 })).ownerVerified).toBe(true)
    expect((await edit(changes)).ownerVerified).toBe(false)
    expect(await browsed('owner')).not.toContain(listing.id)
    expect((await newsOf(owner))[0]).toBe('ownership_cleared')
  })

  test('is cleared when most photos are replaced, even one at a time, and the same save can ask again', async () => {
    const { owner, listing, edit } = await verifiedListing(3)
    const [x, y] = [(await upload(owner, 'other')).id, (await upload(owner, 'other')).id]
    const [, b, c] = listing.photoKeys
    expect((await edit({ photoKeys: [x, b, c] })).ownerVerified).toBe(true)
    expect((await edit({ photoKeys: [x, y, c], ownershipDocIds: [(await upload(owner, 'ownership')).id] })).ownerVerified).toBe(false)
    expect((await read(owner, `/listings/${listing.id}/verification`)).status).toBe('pending')
  })

  test('is not decided on a listing that has changed since the reviewer looked', async () => {
    const owner = await server.person('olga')
    const listing = await postListing(owner)
    const id = await sendOwnership(owner, listing)
    const { version } = (await decide(rita, id, 'open')).body
    await owner.patch(`/listings/${listing.id}`, { locationText: 'Paris' }).expect(200)
    await decide(rita, id, 'approve', { version }).expect(409)
    await decide(rita, id, 'reject', { version, reason: 'expired' }).expect(409)
    await decide(rita, id, 'approve').expect(409)

    const { body: again } = await decide(rita, id, 'open')
    expect(again).toMatchObject({ changedSinceSent: true, listing: { locationText: 'Paris' } })
    await decide(rita, id, 'approve', { version: again.version }).expect(200)
  })

  test('leaves the queue with a deleted listing', async () => {
    const owner = await server.person('olga')
    const listing = await postListing(owner)
    const id = await sendOwnership(owner, listing)
    await owner.delete(`/listings/${listing.id}`)
    await decide(rita, id, 'approve').expect(409)
    await rita.get(`/documents/${id}/file`).expect(404)
  })
})

test('no request body sets a badge, a plan or a role', async () => {
  const ana = await server.person('ana')
  const now = new Date().toISOString()
  const wishes = {
    identityVerified: true,
    identityVerifiedAt: now,
    ownerVerified: true,
    ownerVerifiedAt: now,
    plan: 'pro',
    reviewer: true,
    reviewStatus: 'approved',
  }
  const listing = await postListing(ana, wishes)
  await ana.patch('/users/me', wishes)
  await ana.patch(`/listings/${listing.id}`, wishes)
  await ana.post('/users/me/verification', { ...wishes, docIds: [(await upload(ana, 'id', { reviewStatus: 'approved' })).id] })

  expect(await read(ana, '/users/me')).toMatchObject({ identityVerified: false, plan: 'free', reviewer: false })
  expect((await read(ana, `/listings/${listing.id}`)).ownerVerified).toBe(false)
  expect((await identityOf(ana)).status).toBe('pending')
})

test('files are erased 30 days after the decision, which stays; waiting files are kept', async () => {
  const { owner, listing, caseId } = await verifiedListing()
  const waiting = await sendIdentity(owner)

  await server.travelTo(after(new Date(), 29 * DAY))
  await eraseDueDocuments()
  await owner.get(`/documents/${caseId}/file`).expect(200)

  await server.travelTo(after(new Date(), 30 * DAY))
  await owner.get(`/documents/${caseId}/file`).expect(404)
  await eraseDueDocuments()
  expect(await files.open(caseId)).toBeNull()
  expect(await read(owner, `/listings/${listing.id}/verification`)).toMatchObject({ status: 'verified', pages: [] })
  await owner.get(`/documents/${waiting}/file`).expect(200)
})
