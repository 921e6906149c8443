import { operatorSettings } from '@/config/operator'
import { AuditEntry } from '@/models/AuditEntry'
import { eraseDueDocuments } from '@/services/document/eraseDocuments'
import { purgeDeletedListings } from '@/services/listing/deleteListing'
import { releaseReportedPhotos } from '@/services/safety/reportCopies'
import { nameAuditSubjects } from '@/setup/migrations/nameAuditSubjects'
import { after, DAY } from '@/utils/clock'
import { decide, newsOf, read, sendIdentity, sendOwnership } from './support/badges'
import { upload } from './support/documents'
import { postListing } from './support/listings'
import { useServer } from './support/server'

const server = useServer()
let rita, olga, bo
beforeEach(async () => {
  [rita, olga, bo] = await Promise.all([server.person('rita', { reviewer: true }), server.person('olga', { displayName: 'Olga' }), server.person('bo')])
  operatorSettings.HELD_WORDS = []
})

const report = (target, { id }, fields = {}) => bo.post('/reports', { target, targetId: id, reason: 'scam', ...fields }).expect(201)
const resolve = ({ id }, outcome) => rita.post(`/staff/reports/${id}/resolve`, { outcome, note: 'Checked.' }).expect(200)
const openOn = async ({ id }) => (await read(rita, '/staff/reports?limit=100')).items.filter(({ targetId }) => targetId === id)
const edit = ({ id }, changes) => olga.patch(`/listings/${id}`, changes).expect(200)

const daysLater = async (days) => {
  await server.travelTo(after(new Date(), days * DAY))
  for (const job of [purgeDeletedListings, releaseReportedPhotos, eraseDueDocuments]) {
    await job()
  }
}

test('staff see a listing as it was reported, photos included, after its owner edits and deletes it', async () => {
  const listing = await postListing(olga, { title: 'Villa, pay by gift card', protectedDetails: 'Door 4821' })
  const photo = () => rita.get(`/staff/listings/${listing.id}/photos/${listing.photoKeys[0]}`)
  await report('listing', listing)
  await edit(listing, { title: 'A modest room', photoKeys: [(await upload(olga, 'other')).storageKey] })
  const copy = { listing: { title: listing.title, photoKeys: listing.photoKeys, priceMinor: listing.priceMinor } }
  expect(await openOn(listing)).toMatchObject([{ copy, listing: { title: 'A modest room' } }])

  await olga.delete(`/listings/${listing.id}`)
  await daysLater(1)
  const [kept] = await openOn(listing)
  expect(kept).toMatchObject({ copy })
  expect(kept).not.toHaveProperty('listing')
  expect(JSON.stringify(kept)).not.toMatch(new RegExp(`Door 4821|${listing.linkToken}`))
  await photo().expect(200)

  await resolve(kept, 'taken_down')
  await daysLater(30)
  await photo().expect(200)
  await daysLater(32)
  await photo().expect(404)
})

test('a second report keeps the first one’s reason, and the name that the person then had', async () => {
  await report('user', olga, { reason: 'impersonation' })
  await olga.patch('/users/me', { displayName: 'Someone Else' }).expect(200)
  await report('user', olga, { reason: 'harassment' })
  expect(await openOn(olga)).toMatchObject([
    { reason: 'impersonation', copy: { displayName: 'Olga' } },
    { reason: 'harassment', copy: { displayName: 'Someone Else' } },
  ])
})

test('the owner of a listing that is taken down sees the reason, and not the note', async () => {
  const listing = await postListing(olga)
  await resolve((await report('listing', listing, { reason: 'misleading' })).body, 'taken_down')
  const own = await read(olga, `/listings/${listing.id}`)
  expect(own.withheld).toEqual({ cause: 'taken_down', reason: 'misleading' })
  expect(JSON.stringify(own)).not.toContain('Checked.')
})

describe('the word list', () => {
  beforeEach(() => {
    operatorSettings.HELD_WORDS = ['gift card', 'gun']
  })
  const isOpen = async ({ id, linkToken }) => {
    const statuses = [(await bo.get(`/listings/${id}`)).status, (await bo.get(`/listings/link/${linkToken}`)).status]
    const listed = (await read(bo, '/listings?limit=100')).items.some((item) => item.id === id)
    expect(statuses).toEqual(listed ? [200, 200] : [404, 404])
    return listed
  }

  test('holds a listing until staff pass it, and then only for a new word', async () => {
    const listing = await postListing(olga, { title: 'Glue GUN' })
    expect([listing.withheld, await isOpen(listing)]).toEqual([{ cause: 'held' }, false])
    await edit(listing, { description: 'With ten sticks.' })
    const holds = await openOn(listing)
    expect([holds, await isOpen(listing)]).toMatchObject([[{ heldWords: ['gun'], listing: { held: true } }], false])

    await resolve(holds[0], 'dismissed')
    expect([await isOpen(listing), await newsOf(olga)]).toEqual([true, ['listing_released']])
    await edit(listing, { title: 'Hot glue gun' })
    expect(await isOpen(listing)).toBe(true)
    await edit(listing, { houseRules: 'Pay by gift-card.' })
    expect(await isOpen(listing)).toBe(false)
  })

  test('lets go once the owner takes the words out, and never reads protected details', async () => {
    const listing = await postListing(olga, { features: ['Gun'], protectedDetails: 'Under the gift card' })
    await edit(listing, { features: [] })
    expect([await isOpen(listing), await openOn(listing)]).toEqual([true, []])
  })

  test('does not let go because another report is dismissed, and can be lifted from the owner’s page', async () => {
    const listing = await postListing(olga)
    const { body: other } = await report('listing', listing)
    await edit(listing, { title: 'Gun' })
    await resolve(other, 'dismissed')
    expect(await isOpen(listing)).toBe(false)
    await rita.post(`/staff/listings/${listing.id}/restore`, { note: 'A toy.' }).expect(200)
    expect([await isOpen(listing), await openOn(listing)]).toEqual([true, []])
  })
})

test('the audit log names the listing, badge or document, also in older entries, until the owner leaves', async () => {
  const listing = await postListing(olga, { title: 'Garden studio' })
  const passport = await sendIdentity(olga)
  await rita.get(`/documents/${passport}/file`).expect(200)
  await decide(rita, passport, 'approve').expect(200)
  await decide(rita, await sendOwnership(olga, listing), 'approve').expect(200)
  await resolve((await report('listing', listing)).body, 'dismissed')
  await rita.post(`/staff/listings/${listing.id}/take-down`, { note: 'Checked.' }).expect(200)

  const subjects = async () => (await read(rita, `/staff/audit?userId=${olga.id}`)).items.map(({ subject }) => subject)
  const [title, kind] = ['Garden studio', 'listing']
  const named = [{ kind, title }, { kind, title }, { kind: 'ownerVerified', title }, { kind: 'identityVerified' }, { kind: 'id' }]
  expect(await subjects()).toEqual(named)
  await AuditEntry.updateMany({}, { $unset: { subject: 1 } })
  await nameAuditSubjects()
  expect(await subjects()).toEqual(named)
  await olga.delete('/users/me').expect(200)
  expect(await subjects()).toEqual(named.map((subject) => ({ kind: subject.kind })))
})
