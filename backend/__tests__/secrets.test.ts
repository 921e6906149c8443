import { randomUUID } from 'node:crypto'
import { mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { mongo } from 'mongoose'
import { settings } from '@/config/env'
import { Listing } from '@/models/Listing'
import { recentListings } from '@/services/listing/storeListing'
import { readArchive } from '@/setup/backup/archive'
import { backUp } from '@/setup/backup/backUp'
import { database } from '@/setup/backup/collections'
import { sealSecrets } from '@/setup/migrations/sealSecrets'
import { replaceKey } from '@/setup/replaceKey'
import { loadSecretKey } from '@/setup/secretKey'
import { calendarOf, useOtherSite } from './support/calendars'
import { pdf, upload } from './support/documents'
import { postListing } from './support/listings'
import { loanTerms } from './support/loans'
import { useServer } from './support/server'

const server = useServer()
const publish = useOtherSite()
const folder = mkdtempSync(path.join(tmpdir(), 'slr-secrets-'))
afterAll(() => rmSync(folder, { recursive: true }))

const DOOR = 'Key box 4821, à gauche'

const makeSecrets = async () => {
  const [ana, ben, rita] = [await server.person(), await server.person(), await server.person('rita', { reviewer: true })]
  const listing = await postListing(ana, { protectedDetails: DOOR, visibility: 'private' })
  const loan = (await ana.post('/loans', { role: 'lender', shareLink: true, ...loanTerms() }).expect(201)).body
  const { code } = (await rita.post('/staff/codes', { note: '' })).body
  const [passport, receipt] = [await upload(ana, 'id', { bytes: pdf('Passport') }), await upload(ana, 'receipt', { bytes: pdf('Receipt') })]
  const reread = async () => {
    recentListings.forget(listing.id)
    return (await ana.get(`/listings/${listing.id}`).expect(200)).body
  }
  return { ana, ben, listing, loan, code, passport, receipt, reread }
}

const backedUp = async () => {
  const file = path.join(folder, `${randomUUID()}.gz`)
  await backUp(file)
  const entries = []
  for await (const entry of readArchive(file)) {
    entries.push(entry)
  }
  return entries
}

it('keeps door codes, tokens and upgrade codes out of the database and its backup', async () => {
  const { listing, loan, code, reread } = await makeSecrets()
  const stored = JSON.stringify(await backedUp())
  expect(stored).toContain(listing.title)
  expect([DOOR, listing.linkToken, loan.invite.token, code, code.replaceAll('-', '')].filter((secret) => stored.includes(secret))).toEqual(
    [],
  )
  expect(await reread()).toMatchObject({ protectedDetails: DOOR, linkToken: listing.linkToken })
})

it('keeps calendar addresses, ours and other sites’, out of the database and its backup', async () => {
  const { ana, listing } = await makeSecrets()
  await ana.post(`/listings/${listing.id}/calendar-feeds`, { url: publish('their-secret', calendarOf()) }).expect(201)
  const ours = new URL((await ana.post(`/listings/${listing.id}/calendar-address`).expect(200)).body.url).pathname
  const stored = JSON.stringify(await backedUp())
  expect(['calendarFeeds', 'their-secret', ours.split('/').at(-2)].filter((text) => stored.includes(text))).toEqual(['calendarFeeds'])
  await server.visitor.get(ours).expect(200)
})

it('seals what an earlier release left plain, once however often it runs', async () => {
  const { listing, reread } = await makeSecrets()
  const protectedDetails = 'sealed: the side door'
  await Listing.collection.updateOne({ _id: listing.id }, { $set: { protectedDetails } })
  await sealSecrets()
  await sealSecrets()
  expect(JSON.stringify(await backedUp())).not.toContain(protectedDetails)
  expect(await reread()).toMatchObject({ protectedDetails, linkToken: listing.linkToken })
})

it('reads a backup’s files outside its snapshot, and leaves out one that is half erased', async () => {
  const { passport, receipt } = await makeSecrets()
  await database()
    .collection('files.chunks')
    .deleteMany({ files_id: (await database().collection('files.files').findOne({ filename: passport.id }))._id })
  const find = jest.spyOn(mongo.Collection.prototype, 'find')
  const names = (await backedUp()).flatMap(([collection, { filename }]) => (collection === 'files.files' ? filename : []))
  const inSnapshot = find.mock.contexts.filter((_, call) => find.mock.calls[call][1]?.session).map(({ collectionName }) => collectionName)
  find.mockRestore()
  expect([inSnapshot.includes('deals'), inSnapshot.includes('files.chunks')]).toEqual([true, false])
  expect([names.includes(receipt.id), names.includes(passport.id)]).toEqual([true, false])
})

it('moves everything to a new key, and refuses a wrong old one', async () => {
  const { ana, ben, listing, loan, code, passport, reread } = await makeSecrets()
  const oldKey = settings.SECRET_KEY
  await expect(replaceKey(oldKey)).rejects.toThrow('still')
  settings.SECRET_KEY = 'a second key that only these tests use'
  expect(await loadSecretKey()).toBe(false)
  await expect(replaceKey('not the key')).rejects.toThrow('Nothing was changed')
  await replaceKey(oldKey)

  expect(await loadSecretKey()).toBe(true)
  expect(await reread()).toMatchObject({ protectedDetails: DOOR, linkToken: listing.linkToken })
  expect((await ana.get(`/documents/${passport.id}/file`).expect(200)).body).toEqual(pdf('Passport'))
  await ben.post(`/invites/${loan.invite.token}/claim`).expect(200)
  await ben.post('/users/me/upgrade', { code }).expect(200)
})

it('goes on after a lost key with every record, and without what the key sealed', async () => {
  const { ana, ben, listing, loan, code, passport, receipt, reread } = await makeSecrets()
  const feeds = `/listings/${listing.id}/calendar-feeds`
  const [feed] = (await ana.post(feeds, { url: publish('lost', calendarOf()) }).expect(201)).body.feeds
  Object.assign(settings, { SECRET_KEY: undefined, DATA_DIR: path.join(folder, 'data') })
  expect(await loadSecretKey()).toBe(false)
  expect(readdirSync(folder)).not.toContain('data')
  await replaceKey()

  expect(await loadSecretKey()).toBe(true)
  const { title, hasProtectedDetails, linkToken } = await reread()
  expect([title, hasProtectedDetails]).toEqual([listing.title, false])
  await ben.get(`/listings/link/${linkToken}`).expect(200)
  expect((await ana.post(`${feeds}/${feed.id}/read`).expect(200)).body.feeds).toMatchObject([{ failure: 'refused_address' }])
  await ana.get(`/documents/${passport.id}/file`).expect(404)
  await ana.get(`/documents/${receipt.id}/file`).expect(200)
  await ben.post('/users/me/upgrade', { code }).expect(400)
  await ben.post(`/invites/${(await ana.get(`/loans/${loan.id}`)).body.invite.token}/claim`).expect(200)
})
