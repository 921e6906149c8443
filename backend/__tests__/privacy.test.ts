import { createHash } from 'node:crypto'
import { settings } from '@/config/env'
import { Deal } from '@/models/Deal'
import { Event } from '@/models/Event'
import { pdf, upload } from './support/documents'
import { plainPicture, postListing, uploadFile } from './support/listings'
import { act, dayFromNow, loanTerms, repayingLoan } from './support/loans'
import { rentalStory } from './support/rentals'
import { useServer } from './support/server'

settings.RATE_LIMIT_FACTOR = 1000
const server = useServer()

const PROTECTED = 'Hidden Lane'
const bytesOf = (response) => (Buffer.isBuffer(response.body) ? response.body : Buffer.from(response.text ?? ''))
const digest = (bytes) => createHash('sha256').update(bytes).digest('hex')

/** An owner with one of everything that is private, and a renter who has not paid. */
const layBait = async () => {
  const [owner, renter] = await Promise.all([server.person('olga', { plan: 'pro' }), server.person('remy')])
  const upload = async (kind, width) => uploadFile(owner, { kind, file: await plainPicture(width, 40) })
  const [photo, proof, passport, deed] = [
    await upload('other', 61),
    await upload('proof', 62),
    await upload('id', 63),
    await upload('ownership', 64),
  ]

  const listing = await postListing(owner, {
    visibility: 'private',
    title: 'Secret cottage',
    description: 'Secret description',
    locationText: 'Secretville',
    features: ['Secret sauna'],
    photoKeys: [photo],
    ownershipDocIds: [deed],
  })
  const open = await postListing(owner)
  const invite = (await owner.post(`/listings/${listing.id}/invites`).expect(201)).body
  const dates = { startDate: dayFromNow(10), endDate: dayFromNow(12) }
  const rental = (
    await renter.post('/rentals', { listingId: listing.id, linkToken: listing.linkToken, message: 'Secret wish', ...dates }).expect(201)
  ).body
  await owner.post(`/rentals/${rental.id}/approve`).expect(200)
  const loan = await repayingLoan(owner, renter, { amountMinor: 7_654_321 })
  await act(owner, loan, 'installments/0/paid', { proofIds: [proof] })
  await owner.post('/users/me/verification', { docIds: [passport] }).expect(200)

  const files = [photo, proof, passport, deed].map((id) => `/documents/${id}/file`)
    .concat(['card', 'detail', 'preview'].map((size) => `/listings/${listing.id}/photos/${photo}/${size}`))
  const look = () =>
    Promise.all(
      [
        `/listings/${listing.id}`,
        `/listings/${listing.id}/invites`,
        `/rentals/${rental.id}`,
        `/loans/${loan.id}`,
        '/users/me/verification',
      ].map(async (path) => (await owner.get(path).expect(200)).body),
    )

  return {
    owner,
    renter,
    look,
    ids: [listing.id, open.id, rental.id, loan.id, photo, proof, passport, deed, invite.id, owner.id, owner.username],
    photo,
    tokens: [listing.linkToken, invite.token],
    texts: [
      'Secret cottage',
      'Secret description',
      'Secretville',
      'Secret sauna',
      'Secret wish',
      PROTECTED,
      '7654321',
      '76,543.21',
      owner.email,
      listing.linkToken,
      invite.token,
    ],
    fileDigests: await Promise.all(files.map(async (path) => digest(bytesOf(await owner.get(path).expect(200))))),
  }
}

/** A value that a route's schema accepts, with the bait wherever it asks for an id or a key. */
const sample = (schema, name, id) => {
  const [first] = schema.anyOf ?? schema.oneOf ?? []
  if (first) {
    return sample(first, name, id)
  }
  if (schema.const !== undefined || schema.enum) {
    return schema.const ?? schema.enum[0]
  }
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(Object.entries(schema.properties ?? {})
        .filter(([key]) => schema.required?.includes(key) || /(Ids?|Keys?)$|^ids$/.test(key))
        .map(([key, property]) => [key, sample(property, key, id)]))
    case 'array':
      return [sample(schema.items, name, id)]
    case 'integer':
    case 'number':
      return 1
    case 'boolean':
      return true
    default:
      return (
        { ...loanTerms(), startDate: dayFromNow(20), endDate: dayFromNow(22), currency: 'USD', email: 'nobody@example.com' }[name] ?? id
      )
  }
}

/** Every operation of the OpenAPI document, once for each id of the bait. Deletions come last. */
const callsFor = async ({ ids, photo }) => {
  const { paths } = (await server.visitor.get('/openapi.json').expect(200)).body
  const operations = Object.entries(paths).flatMap(([route, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ route, method, operation })))
  const order = ['get', 'post', 'put', 'patch', 'delete']
  return operations.sort((a, b) => order.indexOf(a.method) - order.indexOf(b.method)).map(({ route, method, operation }) => {
    const bodySchema = operation.requestBody?.content['application/json']?.schema
    const requests = [...ids, 'Secret'].flatMap((id) => {
      const path = route.replace(/\{(\w+)\}/g, (_, name) => ({ key: photo, size: 'card', index: '0' })[name] ?? id)
      const query = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query')
      const needed = Object.fromEntries(query.filter(({ required }) => required)
        .map(({ name, schema }) => [name, sample(schema, name, id)]))
      const searches = query.filter(({ name, schema }) => schema.type === 'string' && !schema.enum && name !== 'cursor').map(({ name }) => ({ ...needed, [name]: id }))
      const body = bodySchema && sample(bodySchema, '', id)
      const bare = body && Object.fromEntries(Object.entries(body).filter(([key]) => bodySchema.required?.includes(key)))
      return [{ search: needed, body: bare }, ...[needed, ...searches].map((search) => ({ search, body }))]
        .map((parts) => JSON.stringify({ path, ...parts }))
    })
    return { name: `${method.toUpperCase()} ${route}`, method, requests: [...new Set(requests)].map((request) => JSON.parse(request)) }
  })
}

/** The routes whose answer to this caller holds something that `gives` looks for, or is a fault. */
const walk = async (calls, callerFor, gives) => {
  const found = new Set()
  for (const { name, method, requests } of calls) {
    const caller = await callerFor()
    await Promise.all(requests.map(async ({ path, search, body }) => {
      const response = await caller[method](path, body).query(search).buffer(true)
      if (response.status === 500 || gives(bytesOf(response))) {
        found.add(name)
      }
    }))
  }
  return [...found].sort()
}

test('no route or page gives a stranger or a signed-out visitor anything private, or lets them change it', async () => {
  const bait = await layBait()
  const calls = await callsFor(bait)
  const before = await bait.look()
  const gives = (bytes) => bait.fileDigests.includes(digest(bytes))
    || bait.texts.some((text) => bytes.includes(text))

  expect(calls.length).toBeGreaterThan(100)
  expect(await walk(calls, () => server.visitor, gives)).toEqual([])
  expect(await walk(calls, () => server.person('sam', { plan: 'pro' }), gives)).toEqual([])
  expect(await bait.look()).toEqual(before)
}, 240_000)

test('an unpaid renter and a reviewer can each read only their part', async () => {
  const bait = await layBait()
  const reads = (await callsFor(bait)).filter(({ method }) => method === 'get')
  const [, proof, passport, deed] = bait.fileDigests
  const anyOf = (texts, files) => (bytes) => files.includes(digest(bytes)) || texts.some((text) => bytes.includes(text))
  const reviewer = await server.person('rita', { reviewer: true })

  expect(await walk(reads, () => bait.renter, anyOf([PROTECTED, bait.owner.email], [passport, deed]))).toEqual([])
  expect(await walk(reads, () => reviewer, anyOf([PROTECTED, 'Secret wish', '7654321', ...bait.tokens], [proof]))).toEqual([])
}, 240_000)

test('protected details reach their owner through the listing routes alone', async () => {
  const bait = await layBait()
  const calls = (await callsFor(bait)).filter(({ name }) => name !== 'DELETE /users/me')
  const gives = (bytes) => bytes.includes(PROTECTED)

  expect(await walk(calls, () => bait.owner, gives)).toEqual([
    'GET /listings/link/{linkToken}',
    'GET /listings/mine',
    'GET /listings/{id}',
    'PATCH /listings/{id}',
    'POST /listings/{id}/replace-link',
  ])
}, 240_000)

describe.each(['blocked', 'suspended'])('on live deals, a party who is %s', (standing) => {
  const restrain = async (target, other) => (standing === 'blocked'
    ? other.put(`/blocks/${target.id}`).expect(200)
    : (await server.person('rita', { reviewer: true })).post(`/staff/users/${target.id}/suspend`, { note: 'Checked.' }).expect(200))
  const keepsStanding = ({ name }) => name !== 'DELETE /users/me' && !name.includes('/blocks/')

  test('gets nothing private by any route, and starts nothing with the other', async () => {
    const bait = await layBait()
    const { owner, renter } = bait
    await restrain(renter, owner)
    const calls = (await callsFor(bait)).filter(keepsStanding)
    const [, , passport, deed] = bait.fileDigests
    const gives = (bytes) => [passport, deed].includes(digest(bytes)) || [PROTECTED, owner.email].some((text) => bytes.includes(text))
    const dealsBefore = await Deal.countDocuments({ parties: owner.id })
    const since = new Date()

    expect(await walk(calls, () => renter, gives)).toEqual([])
    expect(await Deal.countDocuments({ parties: owner.id })).toBe(dealsBefore)
    const asked = await Event.distinct('type', { actorId: renter.id, at: { $gte: since } })
    expect(asked.filter((type) => /(request|offer|terms_propos|end_propos|settle_up_propos)ed$/.test(type))).toEqual([])
  }, 240_000)

  test('keeps a renter’s ID only if staff have not acted', async () => {
    const { owner, renter, rentalAt } = await rentalStory(server, { requiredDocs: ['id'] })
    const { id } = await upload(renter, 'id', { bytes: pdf('Secret passport') })
    const rental = await rentalAt('handover', { docIds: [id] })
    await restrain(owner, renter)
    const reads = (await callsFor({ ids: [id, rental.id, renter.id, renter.username], photo: id })).filter(({ method }) => method === 'get')
    const found = await walk(reads, () => owner, (bytes) => bytes.includes('Secret passport'))
    expect(found.includes('GET /documents/{id}/file') ? 'open' : found).toEqual(standing === 'blocked' ? 'open' : [])
  }, 240_000)
})
