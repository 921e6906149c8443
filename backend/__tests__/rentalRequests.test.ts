import { upload } from './support/documents'
import { inDays, rentalStory } from './support/rentals'
import { useServer } from './support/server'

const server = useServer()
const refusal = ({ status, body }) => [status, body.reason, ...Object.keys(body.fields ?? {})]
const days = (start, end) => ({ startDate: inDays(start), endDate: inDays(end) })

describe('a request', () => {
  test('is refused for bad dates, a changed price, one’s own listing or a paused one', async () => {
    const { owner, listing, request } = await rentalStory(server)
    expect(refusal(await request(days(-2, 2)))).toEqual([400, 'invalid_input', 'startDate'])
    expect(refusal(await request(days(5, 4)))).toEqual([400, 'invalid_input', 'endDate'])
    expect(refusal(await request({ endDate: '2099-02-30' }))).toEqual([400, 'invalid_input', 'endDate'])
    expect(refusal(await request({ message: 'x'.repeat(1001) }))).toEqual([400, 'invalid_input', 'message'])
    expect(refusal(await request({ totalMinor: 1 }))).toEqual([409, 'stale_terms'])
    expect(refusal(await request({}, owner))).toEqual([403, 'forbidden'])
    expect((await owner.get('/rentals')).body.items).toEqual([])

    await request().expect(201)
    await owner.patch(`/listings/${listing.id}`, { status: 'paused' }).expect(200)
    expect(refusal(await request(days(20, 22)))).toEqual([409, 'wrong_state'])
    await request({}, await server.person()).expect(404)
  })

  test('is refused for a deposit or other terms that the renter did not see, too short a stay, too high a total, or a second time', async () => {
    const { owner, renter, listing, request } = await rentalStory(server, {
      period: 'day',
      priceMinor: 2000,
      depositMinor: 30_000,
      minDays: 3,
    })
    await owner
      .patch(`/listings/${listing.id}`, { depositMinor: 200_000, houseRules: 'No pets.\n\nNo smoking.', pickUpTime: '15:00' })
      .expect(200)
    expect(refusal(await request({ depositMinor: 30_000 }))).toEqual([409, 'stale_terms'])
    expect(refusal(await request({ listingUpdatedAt: listing.updatedAt }))).toEqual([409, 'stale_terms'])
    expect(refusal(await request(days(10, 12)))).toEqual([400, 'invalid_input', 'endDate'])

    const answers = await Promise.all([request(), request()])
    const { id } = answers.find(({ status }) => status === 201).body
    expect(answers.find(({ status }) => status === 409).body.details).toEqual({ rentalId: id })
    expect((await renter.get(`/rentals?listingId=${listing.id}`)).body.items).toMatchObject([{ id }])
    expect((await renter.get(`/agreements/${id}`)).body.text).toMatch(/from 15:00.*No pets.\nNo smoking/s)

    expect(refusal(await owner.patch(`/rentals/${id}`, { priceMinor: 6_666_667 }))).toEqual([400, 'invalid_input', 'priceMinor'])
    await owner.patch(`/rentals/${id}`, { depositMinor: 100 }).expect(200)
    expect((await renter.get(`/rentals/${id}/events`)).body.items[0]).toMatchObject({
      type: 'rental_deposit_changed',
      data: { amountMinor: 100 },
    })
  })

  test('keeps a cover to show, whatever becomes of the listing', async () => {
    const { owner, renter, listing, rentalAt } = await rentalStory(server)
    const { id } = await rentalAt('requested')
    const photoKeys = [(await upload(owner, 'other')).storageKey]
    await owner.patch(`/listings/${listing.id}`, { photoKeys, visibility: 'private', status: 'paused' }).expect(200)
    await owner.delete(`/listings/${listing.id}`).expect(204)
    const { photoKey } = (await renter.get(`/rentals/${id}`)).body
    await renter.get(`/listings/${listing.id}/photos/${photoKey}/card`).expect(200)
  })

  test('keeps all the photos of a listing that is hidden since, for its renter alone and until it ends', async () => {
    const { owner, renter, listing, rentalAt } = await rentalStory(server)
    const photoKeys = [...listing.photoKeys, (await upload(owner, 'other')).storageKey]
    await owner.patch(`/listings/${listing.id}`, { photoKeys }).expect(200)
    const { id } = await rentalAt('requested')
    await owner.patch(`/listings/${listing.id}`, { visibility: 'private', status: 'paused' }).expect(200)
    const statuses = (person) =>
      Promise.all(photoKeys.map(async (key) => (await person.get(`/listings/${listing.id}/photos/${key}/card`)).status))
    expect((await renter.get(`/listings/${listing.id}`)).body.photoKeys).toEqual(photoKeys)
    expect([await statuses(renter), await statuses(await server.person())]).toEqual([[200, 200], [404, 404]])
    await renter.post(`/rentals/${id}/cancel`).expect(200)
    expect(await statuses(renter)).toEqual([404, 404])
  })

  test('brings its sender’s track record to whoever has to answer it', async () => {
    const { owner, rentalAt } = await rentalStory(server)
    await rentalAt('closed')
    const { id, trackRecord } = await rentalAt('requested')
    expect(trackRecord).toBeUndefined()
    expect((await owner.get(`/rentals/${id}`)).body.trackRecord).toMatchObject({ asOwner: 0, asRenter: 1 })
  })

  test('over the night that the clocks change in Berlin costs two days', async () => {
    const { request } = await rentalStory(server, { priceMinor: 2000, period: 'day' }, { timeZone: 'Europe/Berlin' })
    await server.travelTo('2027-10-01T10:00:00Z')
    expect((await request({ startDate: '2027-10-30', endDate: '2027-11-01' })).body).toMatchObject({
      periods: 2,
      totalMinor: 4000,
      timeZone: 'Europe/Berlin',
    })
  })

  test('needs every required document, which the owner can open only while it is live', async () => {
    const { owner, renter, request } = await rentalStory(server, { requiredDocs: ['id', 'license'] })
    const [id, license] = [await upload(renter, 'id'), await upload(renter, 'license')]
    expect(refusal(await request({ docIds: [id.id] }))).toEqual([409, 'documents_missing', 'docIds'])
    expect(refusal(await request({ docIds: [id.id, (await upload(owner, 'license')).id] }))).toEqual([400, 'invalid_input', 'docIds'])
    await owner.get(`/documents/${id.id}/file`).expect(404)

    const rental = (await request({ docIds: [id.id, license.id] }).expect(201)).body
    expect((await owner.get(`/rentals/${rental.id}`)).body.attachments.map(({ kind }) => kind)).toEqual(['id', 'license'])
    await owner.get(`/documents/${id.id}/file`).expect(200)

    expect((await owner.post(`/rentals/${rental.id}/decline`)).body).toMatchObject({ outcome: 'declined', attachments: [] })
    await owner.get(`/documents/${id.id}/file`).expect(404)
    await renter.get(`/documents/${id.id}/file`).expect(200)
  })

  test('on a private listing needs its link or a claimed invite', async () => {
    const { owner, listing, request } = await rentalStory(server, { visibility: 'private' })
    await request().expect(404)
    await request({ linkToken: listing.linkToken }).expect(201)

    const guest = await server.person('guest')
    const { token } = (await owner.post(`/listings/${listing.id}/invites`).expect(201)).body
    await request({}, guest).expect(404)
    await guest.post(`/invites/${token}/claim`).expect(200)
    await request({}, guest).expect(201)
  })

  test('cannot pass a block', async () => {
    const { owner, renter, request } = await rentalStory(server)
    await owner.put(`/blocks/${renter.id}`).expect(200)
    await request().expect(404)
  })

  test('cannot pass a block through a live rental, which goes on', async () => {
    const { owner, renter, request, rentalAt, advance } = await rentalStory(server)
    const { id } = await rentalAt('approved')
    await renter.put(`/blocks/${owner.id}`).expect(200)
    expect(refusal(await request(days(20, 22)))).toEqual([403, 'forbidden'])
    expect((await advance(id, 'closed')).step).toBe('closed')
  })
})

describe('the dates', () => {
  test('go to exactly one of twenty rival approvals', async () => {
    const { owner, listing, request } = await rentalStory(server, {}, { plan: 'pro' })
    const ids = []
    for (let rival = 0; rival < 20; rival += 1) {
      ids.push((await request(days(10 + (rival % 3), 14), await server.person('rival')).expect(201)).body.id)
    }
    expect((await owner.get(`/listings/${listing.id}`)).body.openRequests).toBe(20)

    const answers = await Promise.all(ids.map((id) => owner.post(`/rentals/${id}/approve`)))
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1)
    expect(answers.filter(({ status, body }) => status === 409 && body.reason === 'dates_taken')).toHaveLength(19)
    expect((await owner.get(`/listings/${listing.id}/calendar`)).body.taken).toHaveLength(1)
  })

  test.each(['an approval', 'a block'])('taken by %s decline the rival, who is told and freed', async (cause) => {
    const { owner, listing, request } = await rentalStory(server)
    const rival = await server.person('rival')
    const passport = await upload(rival, 'id')
    const [first, second] = [(await request()).body, (await request({ ...days(12, 15), docIds: [passport.id] }, rival)).body]
    const apart = (await request(days(15, 16), rival)).body
    expect((await owner.get('/rentals')).body.items.map(({ rivals }) => rivals)).toEqual([1, 1, 0])
    expect((await owner.get('/inbox')).body.items.at(-1).stay).toEqual({ ...days(10, 13), rivals: 1 })

    await (cause === 'a block'
      ? owner.post(`/listings/${listing.id}/blocked-dates`, days(14, 15))
      : owner.post(`/rentals/${first.id}/approve`))
    expect((await rival.get('/rentals')).body.items).toMatchObject([
      { id: apart.id, open: true },
      { id: second.id, outcome: 'declined' },
    ])
    expect((await rival.get('/notifications')).body.items).toMatchObject([{ type: 'rental_dates_taken', refId: second.id }])
    await owner.get(`/documents/${passport.id}/file`).expect(404)
    expect(refusal(await owner.post(`/rentals/${second.id}/approve`))).toEqual([409, 'dates_taken'])
  })

  test('can be back to back, and a same-day return holds its day', async () => {
    const { request, rentalAt } = await rentalStory(server)
    await rentalAt('approved', days(10, 13))
    await rentalAt('approved', days(13, 13))
    expect(refusal(await request(days(13, 15)))).toEqual([409, 'dates_taken', 'startDate'])
    expect(refusal(await request(days(5, 30)))).toEqual([409, 'dates_taken', 'startDate'])
    await rentalAt('approved', days(8, 10))
  })
})

describe('the Free plan', () => {
  test('counts a request for the renter at once, under concurrent requests too', async () => {
    const { request } = await rentalStory(server)
    const answers = await Promise.all(Array.from({ length: 6 }, (_, n) => request(days(10, 11 + n))))
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 201, 403, 403, 403])
  })

  test('counts it for the owner only from approval, and until it ends', async () => {
    const { owner, request } = await rentalStory(server)
    const ids = []
    for (const start of [10, 20, 30, 40]) {
      ids.push((await request(days(start, start + 2), await server.person()).expect(201)).body.id)
    }
    for (const id of ids.slice(0, 3)) {
      await owner.post(`/rentals/${id}/approve`).expect(200)
    }
    expect(refusal(await owner.post(`/rentals/${ids[3]}/approve`))).toEqual([403, 'plan_limit'])
    await owner.post(`/rentals/${ids[0]}/cancel`).expect(200)
    await owner.post(`/rentals/${ids[3]}/approve`).expect(200)
  })
})

test('the list has open rentals first and by date, pages without gaps, filters by role and holds no protected details', async () => {
  const { owner, renter, rentalAt } = await rentalStory(server, { protectedDetails: 'Door code 4821' })
  const paid = await rentalAt('payment_confirmed')
  const closed = await rentalAt('closed', days(20, 22))
  const asked = await rentalAt('requested', days(30, 32))

  const listed = []
  for (let cursor = ''; cursor !== null;) {
    const { body } = await renter.get(`/rentals?limit=1&cursor=${cursor}`).expect(200)
    listed.push(...body.items)
    cursor = body.nextCursor
  }
  expect(listed.map(({ id }) => id)).toEqual([paid.id, asked.id, closed.id])
  expect(JSON.stringify(listed)).not.toContain('4821')
  expect((await renter.get('/rentals?role=owner')).body.items).toEqual([])
  expect((await owner.get('/rentals?role=owner')).body.items).toHaveLength(3)
})
