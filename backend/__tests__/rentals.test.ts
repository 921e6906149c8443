import { rentalSchema, rentalSteps } from '@slr/contract'
import { wakeDeals } from '@/services/deal/wakeDeals'
import { upload } from './support/documents'
import { inDays, rentalStory } from './support/rentals'
import { useServer } from './support/server'

const server = useServer()
const secret = 'Door code 4821'
const story = (listing) =>
  rentalStory(server, { priceMinor: 2000, depositMinor: 5000, period: 'day', protectedDetails: secret, ...listing })
const turnsOf = async (person) => (await person.get('/inbox')).body.items.map(({ turn }) => turn)
const refusal = ({ status, body }) => [status, body.reason]

describe('the nine steps', () => {
  test('each is taken by its party, and feeds the Inbox, the history and the notifications', async () => {
    const { owner, renter, listing, request, advance } = await story()
    const rental = (await request({ message: ' For a move ' }).expect(201)).body
    expect(rentalSchema.parse(rental)).toMatchObject({
      step: 'requested',
      totalMinor: 6000,
      depositMinor: 5000,
      message: 'For a move',
      actions: ['cancel'],
    })

    const seen = []
    for (const step of rentalSteps) {
      await advance(rental.id, step)
      const [mine, onListing] = [(await renter.get(`/rentals/${rental.id}`)).body, (await renter.get(`/listings/${listing.id}`)).body]
      expect(onListing.protectedDetails).toBe(mine.protectedDetails)
      seen.push([mine.step, await turnsOf(owner), await turnsOf(renter), mine.protectedDetails])
    }
    expect(seen).toEqual([
      ['requested', ['review_rental'], [], undefined],
      ['approved', ['sign_agreement'], ['sign_agreement'], undefined],
      ['agreement_signed', [], ['prove_payment'], undefined],
      ['payment_proof', ['confirm_payment'], [], undefined],
      ['payment_confirmed', ['hand_over'], [], secret],
      ['handover', [], ['confirm_receipt'], secret],
      ['receipt_confirmed', [], [], secret],
      ['returned', ['close_rental'], [], undefined],
      ['closed', [], [], undefined],
    ])

    const history = (await owner.get(`/rentals/${rental.id}/events`)).body.items
    expect(history.map(({ type }) => type).reverse()).toEqual([
      'rental_requested',
      'rental_approved',
      'agreement_signed',
      'agreement_signed',
      'rental_payment_proof',
      'rental_payment_confirmed',
      'rental_handover',
      'rental_receipt_confirmed',
      'rental_returned',
      'rental_closed',
    ])
    const news = [...(await owner.get('/notifications')).body.items, ...(await renter.get('/notifications')).body.items]
    expect(news.filter(({ refId }) => refId === rental.id)).toHaveLength(history.length)
    expect(JSON.stringify([history, news])).not.toContain(secret)
  })

  test('a move out of turn gets 403, in the wrong state 409, and from a stranger 404', async () => {
    const { owner, renter, rentalAt } = await story()
    const { id } = await rentalAt('requested')
    expect(refusal(await renter.post(`/rentals/${id}/approve`))).toEqual([403, 'not_your_turn'])
    expect(refusal(await owner.post(`/rentals/${id}/handover`))).toEqual([409, 'wrong_state'])
    const stranger = await server.person()
    await stranger.post(`/rentals/${id}/approve`).expect(404)
    await stranger.get(`/rentals/${id}`).expect(404)
  })

  test('a repeated move has one effect and the same answer', async () => {
    const { owner, rentalAt } = await story()
    const { id } = await rentalAt('requested')
    const answers = await Promise.all(
      [1, 2].map(() => owner.post(`/rentals/${id}/approve`).set('Idempotency-Key', 'double-tap').expect(200)),
    )
    expect(answers[0].body).toEqual(answers[1].body)
    expect((await owner.get(`/rentals/${id}/events`)).body.items).toHaveLength(2)
  })

  test('"Not received" hands the turn back, and a proof must be the renter’s own file', async () => {
    const { owner, renter, rentalAt } = await story()
    const { id } = await rentalAt('payment_proof')
    expect((await owner.post(`/rentals/${id}/not-received`)).body).toMatchObject({ step: 'agreement_signed', paymentDisputed: true })
    await renter.post(`/rentals/${id}/payment-proof`, { proofIds: [(await upload(owner, 'proof')).id] }).expect(400)
    const again = await renter.post(`/rentals/${id}/payment-proof`, { proofIds: [(await upload(renter, 'proof')).id] })
    expect(again.body).toMatchObject({ step: 'payment_proof', paymentDisputed: false })
    expect(again.body.attachments).toHaveLength(2)
  })

  test('the return is asked for on its day, the owner can record it after, and closing notes the deposit', async () => {
    const { owner, renter, rentalAt } = await story()
    const { id, endDate } = await rentalAt('receipt_confirmed')
    await server.travelTo(`${endDate}T12:00:00Z`)
    await wakeDeals()
    expect(await turnsOf(renter)).toEqual(['return_rental'])
    await owner.post(`/rentals/${id}/returned`).expect(403)

    await server.travelTo(`${inDays(1, endDate)}T12:00:00Z`)
    await owner.post(`/rentals/${id}/returned`).expect(200)
    const receipt = await upload(owner, 'receipt')
    await owner.post(`/rentals/${id}/receipts`, { receiptIds: [receipt.id] }).expect(200)
    const closed = await owner.post(`/rentals/${id}/close`, { depositOutcome: 'returned', note: 'All in order' })
    expect(closed.body).toMatchObject({ step: 'closed', depositOutcome: 'returned', closingNote: 'All in order', open: false })
    await renter.get(`/documents/${receipt.id}/file`).expect(200)
  })
})

describe('ending early', () => {
  test('cancelling hides the protected details and frees the dates', async () => {
    const { renter, listing, request, rentalAt } = await story()
    const { id } = await rentalAt('payment_confirmed')
    expect(refusal(await request())).toEqual([409, 'dates_taken'])
    const { body } = await renter.post(`/rentals/${id}/cancel`, { note: 'Plans changed' })
    expect(body).toMatchObject({ step: 'payment_confirmed', outcome: 'cancelled', closingNote: 'Plans changed' })
    expect(JSON.stringify([body, (await renter.get(`/listings/${listing.id}`)).body])).not.toContain(secret)
    await request().expect(201)
  })

  test('a request expires once its start has passed where the owner lives, before any job runs', async () => {
    const { owner, renter, rentalAt } = await rentalStory(server, {}, { timeZone: 'Asia/Tokyo' })
    const passport = await upload(renter, 'id')
    const { id, startDate } = await rentalAt('requested', { docIds: [passport.id] })
    await server.travelTo(`${startDate}T23:30:00+09:00`)
    await owner.get(`/documents/${passport.id}/file`).expect(200)
    expect((await owner.get(`/rentals/${id}`)).body.actions).toContain('approve')

    await server.travelTo(`${inDays(1, startDate)}T00:30:00+09:00`)
    expect((await renter.get(`/rentals/${id}`)).body).toMatchObject({ outcome: 'expired', actions: [] })
    await owner.post(`/rentals/${id}/approve`).expect(409)
    await owner.get(`/documents/${passport.id}/file`).expect(404)
    await renter.post(`/threads/${id}/messages`, { clientId: 'late', text: 'Hello?' }).expect(409)
    await Promise.all([wakeDeals(), wakeDeals()])
    expect(await turnsOf(owner)).toEqual([])
    expect((await renter.get(`/rentals/${id}/events`)).body.items.map(({ type }) => type)).toEqual(['rental_expired', 'rental_requested'])
  })

  test('a renter who deletes their account before paying frees the dates, and the owner keeps the record', async () => {
    const { owner, renter, listing, rentalAt } = await story()
    const { id } = await rentalAt('agreement_signed')
    await renter.delete('/users/me').expect(200)
    expect((await owner.get(`/rentals/${id}`)).body).toMatchObject({
      outcome: 'cancelled',
      totalMinor: 6000,
      renter: { deleted: true },
      actions: [],
    })
    expect((await owner.get(`/listings/${listing.id}/calendar`)).body.taken).toEqual([])
  })

  test('pausing or deleting the listing leaves a live rental whole', async () => {
    const { owner, renter, listing, rentalAt, advance } = await story()
    const { id } = await rentalAt('approved')
    await owner.patch(`/listings/${listing.id}`, { status: 'paused', title: 'Another name' }).expect(200)
    await owner.delete(`/listings/${listing.id}`).expect(204)
    await advance(id, 'payment_confirmed')
    expect((await renter.get(`/rentals/${id}`)).body).toMatchObject({ title: listing.title, protectedDetails: secret })
    expect((await advance(id, 'closed')).step).toBe('closed')
  })
})

describe('a new price', () => {
  test('on the rental clears both signatures, raises the version by one and refuses moves on the old terms', async () => {
    const { owner, renter, rentalAt } = await story()
    const { id } = await rentalAt('agreement_signed')
    await renter.patch(`/rentals/${id}`, { priceMinor: 1 }).expect(403)
    await owner.patch(`/rentals/${id}`, { priceMinor: 0 }).expect(400)
    await owner.patch(`/rentals/${id}`, { priceMinor: 2000 }).expect(400)
    const { body } = await owner.patch(`/rentals/${id}`, { priceMinor: 2500 })
    expect(body).toMatchObject({ step: 'approved', totalMinor: 7500, termsVersion: 2, signedBy: [] })
    expect((await renter.get(`/agreements/${body.agreementId}`)).body).toMatchObject({ termsVersion: 2, signatures: [] })
    expect(refusal(await renter.post(`/rentals/${id}/cancel`, { termsVersion: 1 }))).toEqual([409, 'stale_terms'])
  })

  test('on the listing reaches only rentals with no payment proof, and only if the owner wants it to', async () => {
    const { owner, listing, rentalAt } = await story()
    const signed = await rentalAt('agreement_signed')
    const paid = await rentalAt('payment_proof', { startDate: inDays(20), endDate: inDays(23) })
    const read = async ({ id }) => (await owner.get(`/rentals/${id}`)).body
    expect((await owner.get(`/listings/${listing.id}`)).body.repriceable).toBe(1)

    await owner.patch(`/listings/${listing.id}`, { priceMinor: 2200, repriceRentals: false }).expect(200)
    expect(await read(signed)).toMatchObject({ step: 'agreement_signed', totalMinor: 6000, termsVersion: 1 })
    await owner.patch(`/listings/${listing.id}`, { priceMinor: 9000, period: 'week' }).expect(200)
    expect(await read(signed)).toMatchObject({ step: 'approved', totalMinor: 9000, termsVersion: 2, signedBy: [] })
    expect(await read(paid)).toMatchObject({ step: 'payment_proof', totalMinor: 6000, termsVersion: 1 })
    await owner.patch(`/rentals/${paid.id}`, { priceMinor: 2500 }).expect(409)
  })
})
