import { randomBytes } from 'node:crypto'
import sharp from 'sharp'
import { addDays, readLink } from '@slr/rules'
import { Listing } from '@/models/Listing'
import { transact } from '@/models/transaction'
import { purgeDeletedListings } from '@/services/listing/deleteListing'
import { setOwnerVerified } from '@/services/listing/moderateListing'
import { listingFields, postListing, uploadFile } from './support/listings'
import { useServer } from './support/server'

const server = useServer()
const inDays = (days) => addDays(new Date().toISOString().slice(0, 10), days)
const isBrowsable = async ({ id }) => (await server.visitor.get('/listings?limit=100')).body.items.some((card) => card.id === id)
const photoPath = ({ id, photoKeys }, size = 'card') => `/listings/${id}/photos/${photoKeys[0]}/${size}`
const request = async (renter, { id, linkToken }) =>
  (
    await renter
      .post('/rentals', { listingId: id, linkToken, startDate: inDays(10), endDate: inDays(12), message: 'Hello', docIds: [] })
      .expect(201)
  ).body

describe('posting', () => {
  test('a listing has the safe defaults, and only its owner gets its token and protected details', async () => {
    const [owner, stranger] = await Promise.all([server.person('olga'), server.person('sam')])
    const listing = await postListing(owner, { title: '  Garden   studio ', features: ['Wi-Fi, balcony', 'wifi'] })
    expect(listing).toMatchObject({
      title: 'Garden studio',
      features: ['Wi-Fi', 'balcony'],
      visibility: 'public',
      status: 'active',
      protectOnlyAfterPayment: true,
      ownerVerified: false,
      protectedDetails: '4 Hidden Lane, door code 4821',
      url: `http://localhost:4000/l/${listing.linkToken}`,
    })

    const seen = (await stranger.get(`/listings/${listing.id}`).expect(200)).body
    expect(seen).toMatchObject({ hasProtectedDetails: true, takesRequests: true, owner: { username: owner.username } })
    expect(Object.keys(seen).filter((key) => ['protectedDetails', 'linkToken', 'openRequests'].includes(key))).toEqual([])
    expect(JSON.stringify(seen)).not.toContain(listing.linkToken)
    expect((await server.visitor.get(new URL(seen.url).pathname).expect(200)).text).not.toContain(listing.linkToken)
    await stranger.get(`/listings/link/${readLink(seen.url).token}`).expect(200)
    await stranger.patch(`/listings/${listing.id}`, { title: 'Mine now' }).expect(403)
    await stranger.delete(`/listings/${listing.id}`).expect(403)
  })

  test('with protection off, the details go to anyone signed in, and to nobody else', async () => {
    const listing = await postListing(await server.person(), { protectOnlyAfterPayment: false })
    expect((await (await server.person()).get(`/listings/${listing.id}`)).body.protectedDetails).toContain('4821')
    for (const path of [`/listings/${listing.id}`, '/listings', `/l/${listing.linkToken}`]) {
      expect((await server.visitor.get(path).expect(200)).text).not.toContain('Hidden Lane')
    }
  })

  test('bad input is refused beside its field', async () => {
    const [owner, other] = await Promise.all([server.person(), server.person()])
    const good = await listingFields(owner)
    const pdf = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF')
    const cases = [
      ['photoKeys', Array.from({ length: 11 }, (_, index) => `key-${index}`), 'at most 10 photos'],
      ['photoKeys', [], 'at least one photo'],
      ['photoKeys', [good.photoKeys[0], await uploadFile(other)], 'Photo 2 is not an image that you uploaded'],
      ['photoKeys', [await uploadFile(owner, { kind: 'id' })], 'Photo 1'],
      ['photoKeys', [await uploadFile(owner, { file: pdf })], 'Photo 1'],
      ['title', 'x'.repeat(81), 'at most 80'],
      ['description', 'x'.repeat(2001), 'at most 2000'],
      ['priceMinor', 10_000_001, 'EUR'],
      ['priceMinor', 12.5, 'whole number'],
      ['currency', 'ZZZ', 'currency'],
      ['locationText', ' ', 'required'],
    ]
    for (const [field, value, message] of cases) {
      expect((await owner.post('/listings', { ...good, [field]: value }).expect(400)).body.fields[field]).toContain(message)
    }
    await owner.post('/listings', good).expect(201)
  })

  test('an edit of an older version is refused', async () => {
    const owner = await server.person()
    const { id, updatedAt } = await postListing(owner)
    await owner.patch(`/listings/${id}`, { visibility: 'private', updatedAt }).expect(200)
    expect((await owner.patch(`/listings/${id}`, { visibility: 'public', updatedAt }).expect(409)).body.reason).toBe('stale_terms')
    expect(await isBrowsable({ id })).toBe(false)
  })

  test('stay terms must fit the price, and a new period drops those that no longer do', async () => {
    const owner = await server.person()
    const { id, billing } = await postListing(owner)
    const edit = (changes) => owner.patch(`/listings/${id}`, changes)
    expect(billing).toBe('upfront')
    const bad = { billing: 'each_period', rentDay: 5, pickUpTime: '25:00', minDays: 0, longStay: { fromDays: 7, priceMinor: 5000 } }
    for (const [field, value] of Object.entries(bad)) {
      expect(Object.keys((await edit({ [field]: value }).expect(400)).body.fields).join()).toContain(field)
    }
    await edit({ period: 'month', billing: 'each_period', rentDay: 5 }).expect(200)
    expect((await edit({ period: 'day' }).expect(200)).body).toMatchObject({ billing: 'upfront', rentDay: null })
  })

  test('an edit changes only what it names', async () => {
    const owner = await server.person()
    const { updatedAt, ...listing } = await postListing(owner, { visibility: 'private', features: ['Oven'], requiredDocs: ['id'] })
    expect((await owner.patch(`/listings/${listing.id}`, { title: 'Attic', ownerVerified: true }).expect(200)).body).toMatchObject({
      ...listing,
      title: 'Attic',
    })
  })
})

describe('the plan limit', () => {
  test('holds on create and on resume', async () => {
    const owner = await server.person()
    const first = await postListing(owner)
    expect((await owner.post('/listings', await listingFields(owner)).expect(403)).body).toMatchObject({
      reason: 'plan_limit',
      details: { kind: 'listings', limit: 1 },
    })

    await owner.patch(`/listings/${first.id}`, { status: 'paused' }).expect(200)
    const second = await postListing(owner)
    expect((await owner.patch(`/listings/${first.id}`, { status: 'active' }).expect(403)).body.reason).toBe('plan_limit')
    await owner.delete(`/listings/${second.id}`).expect(204)
    await owner.patch(`/listings/${first.id}`, { status: 'active' }).expect(200)
    expect((await owner.get('/listings/mine')).body.items.map(({ id }) => id)).toEqual([first.id])
  })

  test('holds under rival requests', async () => {
    const owner = await server.person()
    const bodies = await Promise.all([1, 2, 3, 4, 5].map(() => listingFields(owner)))
    const answers = await Promise.all(bodies.map((body) => owner.post('/listings', body)))
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 403, 403, 403, 403])
  })
})

describe('leaving browse', () => {
  test('going private replaces the link, and the listing and its photos then open only through the new one', async () => {
    const [owner, stranger] = await Promise.all([server.person(), server.person()])
    const before = await postListing(owner)
    expect(await isBrowsable(before)).toBe(true)

    const listing = (await owner.patch(`/listings/${before.id}`, { visibility: 'private' })).body
    expect(await isBrowsable(listing)).toBe(false)
    for (const path of [
      `/listings/${listing.id}`,
      `/listings/link/${before.linkToken}`,
      photoPath(listing),
      `${photoPath(listing)}?linkToken=${before.linkToken}`,
    ]) {
      await stranger.get(path).expect(404)
    }
    expect((await stranger.get(`/listings/link/${listing.linkToken}`).expect(200)).body.url).toBeUndefined()
    await server.visitor
      .get(`${photoPath(listing)}?linkToken=${listing.linkToken}`)
      .expect(200)
      .expect('Cache-Control', 'private, no-store')

    const replaced = (await owner.post(`/listings/${listing.id}/replace-link`).expect(200)).body
    await stranger.get(`/listings/link/${listing.linkToken}`).expect(404)
    await stranger.get(`/listings/link/${replaced.linkToken}`).expect(200)
    await owner.patch(`/listings/${listing.id}`, { visibility: 'public' })
    expect(await isBrowsable(listing)).toBe(true)
  })

  test('a pause or a deletion hides it at once, and leaves a live rental whole until it ends', async () => {
    const [owner, renter, stranger] = await Promise.all([server.person(), server.person(), server.person()])
    const listing = await postListing(owner)
    const rental = await request(renter, listing)
    expect((await owner.get('/listings/mine')).body.items[0].openRequests).toBe(1)
    await owner.post(`/rentals/${rental.id}/approve`).expect(200)

    for (const hide of [
      () => owner.patch(`/listings/${listing.id}`, { status: 'paused' }),
      () => owner.delete(`/listings/${listing.id}`),
    ]) {
      await hide()
      expect(await isBrowsable(listing)).toBe(false)
      await stranger.get(`/listings/link/${listing.linkToken}`).expect(404)
      expect((await renter.get(`/listings/${listing.id}`).expect(200)).body.takesRequests).toBe(false)
    }

    await server.travelTo(Date.now() + 2 * 3_600_000)
    await purgeDeletedListings()
    await renter.get(photoPath(listing)).expect(200)
    await renter.post(`/rentals/${rental.id}/cancel`).expect(200)
    await purgeDeletedListings()
    expect(await Listing.exists({ _id: listing.id })).toBeNull()
    await renter.get(`/rentals/${rental.id}`).expect(200)
  })

  test('a listing that staff took down cannot be resumed until they restore it', async () => {
    const owner = await server.person()
    const listing = await postListing(owner)
    const reviewer = await server.person('rita', { reviewer: true })
    await reviewer.post(`/staff/listings/${listing.id}/take-down`, { note: 'A scam' }).expect(200)
    expect(await isBrowsable(listing)).toBe(false)
    expect((await owner.get(`/listings/${listing.id}`)).body.withheld).toMatchObject({ cause: 'taken_down' })
    expect((await owner.patch(`/listings/${listing.id}`, { status: 'active' }).expect(403)).body.message).toContain(
      'took this listing down',
    )
    await reviewer.post(`/staff/listings/${listing.id}/restore`, { note: 'A mistake' }).expect(200)
    await owner.patch(`/listings/${listing.id}`, { status: 'active' }).expect(200)
  })
})

describe('edits', () => {
  test('a new price reaches unpaid rentals unless the owner leaves them as they are', async () => {
    const [owner, renter] = await Promise.all([server.person(), server.person()])
    const listing = await postListing(owner)
    const rental = await request(renter, listing)
    const total = async () => (await renter.get(`/rentals/${rental.id}`)).body.totalMinor
    expect((await owner.get(`/listings/${listing.id}`)).body.repriceable).toBe(1)

    await owner.patch(`/listings/${listing.id}`, { priceMinor: 6000, repriceRentals: false }).expect(200)
    await owner.patch(`/listings/${listing.id}`, { title: 'Attic', priceMinor: 6000 }).expect(200)
    expect(await total()).toBe(10_000)
    await owner.patch(`/listings/${listing.id}`, { priceMinor: 7000 }).expect(200)
    expect(await total()).toBe(14_000)
  })

  test('a new title keeps the Owner-verified badge', async () => {
    const owner = await server.person()
    const { id } = await postListing(owner)
    await transact((tx) => setOwnerVerified(tx, id, new Date()))
    expect((await owner.patch(`/listings/${id}`, { title: 'Attic' })).body.ownerVerified).toBe(true)
  })
})

describe('photos', () => {
  test('come in three sizes, upright and bare, and even pure noise makes a card under 40 KB', async () => {
    const owner = await server.person()
    const file = await sharp(randomBytes(900 * 600 * 3), { raw: { width: 900, height: 600, channels: 3 } })
      .withMetadata({ orientation: 6 }).withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 8/1 0/1' } }).jpeg().toBuffer()
    const listing = await postListing(owner, { photoKeys: [await uploadFile(owner, { file })] })
    const fetchSize = async (size) =>
      (
        await server.visitor
          .get(photoPath(listing, size))
          .expect(200)
          .expect('Cache-Control', /public, max-age=31536000/)
      ).body

    expect((await fetchSize('card')).length).toBeLessThan(40_000)
    const detail = await sharp(await fetchSize('detail')).metadata()
    expect([detail.width, detail.height, detail.exif]).toEqual([600, 900, undefined])
    expect(await sharp(await fetchSize('preview')).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 })
    await server.visitor.get(photoPath(listing, 'original')).expect(404)
  })

  test('one that waited over 48 hours is refused by its position, while one on a listing lasts', async () => {
    const owner = await server.person()
    const [listing, waiting] = [await postListing(owner), await uploadFile(owner)]
    await server.travelTo(Date.now() + 49 * 3_600_000)
    const { body } = await owner.patch(`/listings/${listing.id}`, { photoKeys: [...listing.photoKeys, waiting] }).expect(400)
    expect(body.fields.photoKeys).toMatch(/^Photo 2 .* has expired/)
  })

  test('a listing serves only the photos that it has now', async () => {
    const owner = await server.person('olga', { plan: 'pro' })
    const [listing, hidden] = [await postListing(owner), await postListing(owner, { visibility: 'private' })]
    await server.visitor.get(photoPath({ ...listing, photoKeys: hidden.photoKeys })).expect(404)
    const edited = (await owner.patch(`/listings/${listing.id}`, { photoKeys: [await uploadFile(owner)] }).expect(200)).body
    await server.visitor.get(photoPath(edited)).expect(200)
    await server.visitor.get(photoPath(listing)).expect(404)
  })
})

test('the calendar shows blocked and rented dates alike, and only the owner can free a block', async () => {
  const [owner, renter] = await Promise.all([server.person(), server.person()])
  const listing = await postListing(owner)
  const path = `/listings/${listing.id}`
  const rental = await request(renter, listing)
  await owner.post(`/rentals/${rental.id}/approve`).expect(200)

  await owner.post(`${path}/blocked-dates`, { startDate: inDays(11), endDate: inDays(14) }).expect(409)
  await owner.post(`${path}/blocked-dates`, { startDate: inDays(-9), endDate: inDays(-5) }).expect(400)
  const { taken } = (await owner.post(`${path}/blocked-dates`, { startDate: inDays(12), endDate: inDays(14) }).expect(200)).body
  expect((await server.visitor.get(`${path}/calendar`)).body.taken).toEqual([
    { startDate: inDays(10), endDate: inDays(12) },
    { startDate: inDays(12), endDate: inDays(14) },
  ])

  await renter.delete(`${path}/blocked-dates/${taken[1].blockId}`).expect(403)
  await owner.delete(`${path}/blocked-dates/${rental.id}`)
  expect((await owner.delete(`${path}/blocked-dates/${taken[1].blockId}`).expect(200)).body.taken).toEqual([
    { startDate: inDays(10), endDate: inDays(12) },
  ])
})
