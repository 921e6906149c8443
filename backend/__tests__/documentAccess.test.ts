import { AuditEntry } from '@/models/AuditEntry'
import { sendIdentity, sendOwnership } from './support/badges'
import { upload } from './support/documents'
import { postListing } from './support/listings'
import { inDays, rentalStory } from './support/rentals'
import { useServer } from './support/server'

const server = useServer()
const viewers = {}
const documents = {}

const sendImage = async (sender, threadId) => {
  const { id } = await upload(sender, 'other')
  await sender.post(`/threads/${threadId}/messages`, { clientId: id, imageKey: id }).expect(201)
  return id
}

beforeAll(async () => {
  const { owner, listing, request } = await rentalStory(server)
  const uploader = await server.person('uma', { plan: 'pro' })
  const idOf = async (kind, refId = undefined) => (await upload(uploader, kind, refId && { refId })).id
  Object.assign(viewers, {
    uploader,
    party: owner,
    stranger: await server.person('sam'),
    reviewer: await server.person('rita', { reviewer: true }),
    suspendedReviewer: await server.person('rex', { reviewer: true, suspendedAt: new Date() }),
    visitor: server.visitor,
  })

  for (const state of ['ended', 'live']) {
    const docIds = [await idOf('id'), await idOf('license'), await idOf('other')]
    const rental = (await request({ listingId: listing.id, docIds, endDate: inDays(12) }, uploader).expect(201)).body
    Object.assign(documents, {
      [`a renter’s id, ${state}`]: docIds[0],
      [`a renter’s license, ${state}`]: docIds[1],
      [`a renter’s other document, ${state}`]: docIds[2],
      [`a proof, ${state}`]: await idOf('proof', rental.id),
      [`a receipt, ${state}`]: await idOf('receipt', rental.id),
      [`a chat image, ${state}`]: await sendImage(uploader, rental.id),
    })
    if (state === 'ended') {
      await owner.post(`/rentals/${rental.id}/decline`).expect(200)
    }
  }
  for (const kind of ['proof', 'receipt', 'id', 'license', 'ownership', 'other']) {
    documents[`an unsent ${kind}`] = await idOf(kind)
  }
  const own = await postListing(uploader, { visibility: 'private' })
  Object.assign(documents, {
    'a listing photo': own.photoKeys[0],
    'a support image': await sendImage(uploader, `support-${uploader.id}`),
    'an id sent for a badge': await sendIdentity(uploader),
    'an ownership document': await sendOwnership(uploader, own),
  })
})

test.each([
  ['a proof, live', 'party'],
  ['a proof, ended', 'party'],
  ['a receipt, live', 'party'],
  ['a receipt, ended', 'party'],
  ['a chat image, live', 'party'],
  ['a chat image, ended', 'party'],
  ['a renter’s id, live', 'party'],
  ['a renter’s id, ended', 'nobody else'],
  ['a renter’s license, live', 'party'],
  ['a renter’s license, ended', 'nobody else'],
  ['a renter’s other document, live', 'party'],
  ['a renter’s other document, ended', 'nobody else'],
  ['an id sent for a badge', 'reviewer'],
  ['an ownership document', 'reviewer'],
  ['a support image', 'reviewer'],
  ['a listing photo', 'nobody else'],
  ...['proof', 'receipt', 'id', 'license', 'ownership', 'other'].map((kind) => [`an unsent ${kind}`, 'nobody else']),
])('%s: read by its uploader and %s', async (name, reader) => {
  const statuses = {}
  for (const [role, viewer] of Object.entries(viewers)) {
    statuses[role] = (await viewer.get(`/documents/${documents[name]}/file`)).status
  }
  const refused = { party: 404, stranger: 404, reviewer: 404, suspendedReviewer: 404, visitor: 401 }
  expect(statuses).toEqual({ ...refused, uploader: 200, ...(reader in viewers && { [reader]: 200 }) })
})

test.each([
  ['an id sent for a badge', 'reviewer', 1],
  ['a support image', 'reviewer', 1],
  ['a renter’s license, live', 'party', 1],
  ['a proof, live', 'party', 0],
  ['a support image', 'uploader', 0],
])('%s, opened by the %s, adds %i to the audit log', async (name, role, added) => {
  const views = () => AuditEntry.countDocuments({ action: 'document_viewed', actorId: viewers[role].id, refId: documents[name] })
  const before = await views()
  await viewers[role].get(`/documents/${documents[name]}/file`).expect(200)
  expect(await views() - before).toBe(added)
})
