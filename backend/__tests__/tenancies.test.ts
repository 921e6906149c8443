import { rentalSchema } from '@slr/contract'
import { Rental } from '@/models/Rental'
import { wakeDeals } from '@/services/deal/wakeDeals'
import { upload } from './support/documents'
import { pdfText } from './support/pdf'
import { inDays, rentalStory } from './support/rentals'
import { useServer } from './support/server'

const server = useServer()
const refusal = ({ status, body }) => [status, body.reason, ...Object.keys(body.fields ?? {})]
const turnsOf = async (person) => (await person.get('/inbox')).body.items.map(({ turn, amountMinor }) => [turn, amountMinor])
const typesOf = async (person, path) => (await person.get(path)).body.items.map(({ type }) => type)
const printed = async (person, path) => pdfText((await person.get(path).buffer().expect(200)).body).replace(/\s/g, '')
const travel = (day) => server.travelTo(`${day}T12:00:00Z`)

const room = {
  priceMinor: 65_000,
  depositMinor: 30_000,
  period: 'month',
  billing: 'each_period',
  rentDay: 1,
  lateFeeMinor: 2000,
  graceDays: 3,
}
const year = { startDate: '2035-01-15', endDate: '2036-02-01' }

/** A rental at a step, and each party's way to move it. */
const story = async (step, listing = {}, stay = {}) => {
  const told = await rentalStory(server, { priceMinor: 2000, depositMinor: 5000, period: 'day', protectedDetails: 'Door 4821', ...listing })
  const rental = await told.rentalAt(step, stay)
  const by = (person) => (move, body) => person.post(`/rentals/${rental.id}/${move}`, body)
  const read = async (person = told.renter) => rentalSchema.parse((await person.get(`/rentals/${rental.id}`).expect(200)).body)
  return { ...told, rental, id: rental.id, asOwner: by(told.owner), asRenter: by(told.renter), read }
}

const tenancy = async (step) => {
  await travel('2035-01-10')
  return story(step, { ...room, type: 'place' }, year)
}

describe('rent each month', () => {
  test('asks for the first part rent and the deposit before the keys, in cash too', async () => {
    const { owner, renter, id, asRenter, asOwner, rental } = await tenancy('agreement_signed')
    expect(rental.installments.map(({ amountMinor }) => amountMinor)).toEqual([35_645, ...Array(12).fill(65_000)])
    expect(rental).toMatchObject({ totalMinor: 815_645, balanceMinor: 845_645, moveInMinor: 65_645 })
    expect((await renter.get(`/agreements/${id}`)).body.text).toMatch(/650\.00.* a month, due in advance.*day 1 of the month.*356\.45/s)

    await asRenter('payment-proof').expect(200)
    expect(await turnsOf(owner)).toEqual([['confirm_payment', 65_645]])
    expect((await asOwner('confirm-payment')).body).toMatchObject({ step: 'payment_confirmed', heldMinor: 30_000, balanceMinor: 780_000 })
    expect((await owner.get('/loans/totals')).body.people).toMatchObject([{ owedToYouMinor: 780_000, person: { id: renter.id } }])
    expect((await renter.get(`/balances/${owner.id}`)).body.currencies).toMatchObject([{ youOweMinor: 780_000 }])
  })

  test('works as installments do, with a fee, a correction, a statement and receipts', async () => {
    const { owner, renter, id, asRenter, asOwner, read } = await tenancy('receipt_confirmed')
    expect((await read()).waitingFor).toEqual([])
    await asOwner('nudge').expect(200)

    await travel('2035-02-06')
    await wakeDeals()
    expect(await turnsOf(renter)).toEqual([['pay_installment', 67_000]])
    expect(await read()).toMatchObject({ overdueMinor: 67_000, protectedDetails: 'Door 4821' })
    expect(refusal(await renter.get(`/rentals/${id}/installments/1/receipt`))).toEqual([409, 'wrong_state'])

    await asRenter('installments/1/paid').expect(200)
    const { payments } = (await asOwner('installments/1/confirm').expect(200)).body
    const receipt = await printed(renter, `/rentals/${id}/installments/1/receipt`)
    expect(receipt).toMatch(/olga.*remy.*Address.*____.*Feb1–Feb28,2035.*650\.00.*20\.00.*670\.00/)
    expect(receipt).not.toContain('Door4821')
    await renter.get(`/rentals/${id}/installments/13/receipt`).expect(404)
    await asRenter('corrections', { paymentId: payments[1].id, paidOn: '2035-02-02' }).expect(200)
    expect((await asOwner('corrections/accept')).body).toMatchObject({ feesMinor: 0, next: { index: 2, amountMinor: 63_000 } })

    const { text } = await owner.get(`/rentals/${id}/statement?format=csv`).expect(200)
    expect(text).toMatch(/\ndeposit,2035-01-15,14,300.00,.*\nrent,2035-01-15,1,356.45,.*\nbalance,2035-02-06,,7130.00/s)
    await owner.get(`/rentals/${id}/statement`).expect('Content-Type', 'application/pdf').expect(200)
  })

  test('is listed and totalled from its summary, and from its ledger once time has overtaken that', async () => {
    const { renter, id } = await tenancy('receipt_confirmed')
    const shown = async () => [(await renter.get('/rentals')).body.items[0], (await renter.get('/loans/totals')).body.people[0]]
    await Rental.collection.updateOne({ _id: id }, { $set: { 'summary.balanceMinor': 123 } })
    expect(await shown()).toMatchObject([{ balanceMinor: 123, waitingFor: [] }, { youOweMinor: 123 }])
    await travel('2035-02-06')
    expect(await shown()).toMatchObject([{ balanceMinor: 782_000, overdueMinor: 67_000, waitingFor: ['renter'] }, { youOweMinor: 782_000 }])
  })

  test('gets a later end only where the calendar is free, which declines rivals, and an earlier one frees the rest', async () => {
    const { owner, listing, request, asRenter, asOwner } = await tenancy('receipt_confirmed')
    const rival = await server.person('rival')
    const asked = (await request({ startDate: '2036-02-10', endDate: '2036-03-01' }, rival).expect(201)).body
    await owner.post(`/listings/${listing.id}/blocked-dates`, { startDate: '2036-04-01', endDate: '2036-04-05' }).expect(200)
    expect(refusal(await asRenter('propose', { endDate: '2036-05-01' }))).toEqual([409, 'dates_taken', 'endDate'])

    const { proposal } = (await asRenter('propose', { endDate: '2036-03-01' }).expect(200)).body
    expect(proposal).toMatchObject({ by: 'renter', totalMinor: 880_645 })
    expect(refusal(await asOwner('accept-terms', { proposalId: 'another' }))).toEqual([409, 'stale_terms'])
    expect((await asOwner('accept-terms', { proposalId: proposal.id })).body).toMatchObject({
      endDate: '2036-03-01',
      termsVersion: 2,
      signedBy: [],
    })
    expect((await rival.get(`/rentals/${asked.id}`)).body).toMatchObject({ outcome: 'declined', datesTaken: true })

    await asOwner('propose', { endDate: '2035-06-01' }).expect(200)
    await asRenter('accept-terms').expect(200)
    await request({ startDate: '2035-06-01', endDate: '2035-09-01' }, rival).expect(201)
  })

  test('gets a new rent by consent, which lapses once its day has come', async () => {
    const { renter, id, asRenter, asOwner, read } = await tenancy('receipt_confirmed')
    await asOwner('propose', { priceMinor: 70_000, from: '2035-03-01' }).expect(200)
    await travel('2035-03-01')
    expect((await read()).proposal).toBeUndefined()
    await asOwner('propose', { priceMinor: 70_000, from: '2035-04-01' }).expect(200)
    expect((await asRenter('accept-terms')).body.installments.slice(2, 4).map(({ amountMinor }) => amountMinor)).toEqual([65_000, 70_000])
    expect((await typesOf(renter, `/rentals/${id}/events`)).slice(0, 3)).toEqual(['terms_accepted', 'rental_rent_proposed', 'terms_lapsed'])
    expect((await renter.get(`/agreements/${id}`)).body).toMatchObject({
      canSign: true,
      text: expect.stringMatching(/the rent is .700\.00/),
    })
  })
})

describe('the deposit', () => {
  test('needs an outcome, and what is kept needs a reason and the renter’s answer', async () => {
    const { owner, renter, id, asRenter, asOwner } = await story('returned')
    expect(refusal(await asOwner('close'))).toEqual([400, 'invalid_input', 'depositKeptMinor'])
    expect(refusal(await asOwner('close', { depositKeptMinor: 5001, note: 'Bell' }))).toEqual([400, 'invalid_input', 'depositKeptMinor'])
    expect(refusal(await asOwner('close', { depositKeptMinor: 2000 }))).toEqual([400, 'invalid_input', 'note'])

    const photo = await upload(owner, 'other')
    const first = await asOwner('close', { depositKeptMinor: 3000, note: 'Bell', photoIds: [photo.id] })
    expect(first.body).toMatchObject({ step: 'returned', open: true })
    expect((await asOwner('close', { depositKeptMinor: 2000, note: 'A new bell' })).body.settlement.files).toMatchObject([{ id: photo.id }])
    expect(await turnsOf(renter)).toEqual([['answer_deposit', 2000]])
    await renter.get(`/documents/${photo.id}/file`).expect(200)
    await renter.post(`/threads/${id}/messages`, { clientId: 'why', text: 'Which bell?' }).expect(201)

    expect(refusal(await asRenter('deposit-agree', { keptMinor: 3000 }))).toEqual([409, 'stale_terms'])
    expect((await asRenter('deposit-disagree', { note: 'It never rang' })).body).toMatchObject({
      step: 'closed',
      open: false,
      depositOutcome: 'partly_returned',
      settlement: { keptMinor: 2000, returnedMinor: 3000, note: 'A new bell', answer: 'disagreed', answerNote: 'It never rang' },
    })
  })

  test('closes as unanswered after seven days of silence, before any job runs', async () => {
    const { owner, id, asOwner, asRenter, read } = await story('returned')
    const { today } = (await asOwner('close', { depositOutcome: 'kept', note: 'Lost' }).expect(200)).body
    await travel(inDays(7, today))
    expect((await read()).open).toBe(true)
    await travel(inDays(8, today))
    expect(await read()).toMatchObject({ step: 'closed', settlement: { keptMinor: 5000, answer: 'unanswered' } })
    await asRenter('deposit-agree').expect(409)
    await wakeDeals()
    expect((await typesOf(owner, `/rentals/${id}/events`))[0]).toBe('rental_deposit_unanswered')
  })

  test('returned in full can be answered "Not received" for seven days', async () => {
    const { owner, id, asOwner, asRenter, rental } = await story('closed')
    expect(rental.heldMinor).toBe(0)
    expect((await asRenter('deposit-not-received')).body).toMatchObject({ step: 'returned', open: true, heldMinor: 5000 })
    expect((await turnsOf(owner))[0][0]).toBe('close_rental')
    await asOwner('close', { depositKeptMinor: 0 }).expect(200)
    const { entries } = (await owner.get(`/rentals/${id}/ledger`)).body
    expect(entries.filter(({ type }) => type === 'given_back').map(({ amountMinor }) => amountMinor)).toEqual([5000, -5000, 5000])
    await travel(inDays(8, rental.today))
    await asRenter('deposit-not-received').expect(409)
  })

  test('and all that was paid are settled when a rental is cancelled, whose agreement says so', async () => {
    const { owner, renter, listing, request, advance } = await rentalStory(server, { priceMinor: 2000, depositMinor: 5000, period: 'day' })
    const passport = await upload(renter, 'id')
    const { id } = await advance((await request({ docIds: [passport.id] })).body.id, 'payment_proof')
    expect((await renter.post(`/rentals/${id}/cancel`)).body).toMatchObject({ outcome: 'cancelled', open: true, balanceMinor: 0 })
    await owner.get(`/documents/${passport.id}/file`).expect(404)
    expect((await owner.get(`/listings/${listing.id}/calendar`)).body.taken).toEqual([])
    expect((await owner.get(`/agreements/${id}`)).body).toMatchObject({ ended: 'cancelled', signatures: [{}, {}] })
    expect(await printed(renter, `/agreements/${id}/pdf`)).toContain('Thiswascancelled,sotheagreementisnolongerinforce.')

    await owner.post(`/rentals/${id}/close`, { depositKeptMinor: 0 }).expect(409)
    expect((await owner.post(`/rentals/${id}/confirm-payment`)).body).toMatchObject({ heldMinor: 11_000, step: 'payment_proof' })
    await owner.post(`/rentals/${id}/close`, { depositKeptMinor: 2000, note: 'One day' }).expect(200)
    expect((await renter.post(`/rentals/${id}/deposit-agree`)).body).toMatchObject({ open: false, settlement: { returnedMinor: 9000 } })
  })
})

describe('no dead end', () => {
  test('a handover and a return can be taken back, and keep their notes side by side', async () => {
    const { owner, asOwner, asRenter, request } = await story('handover')
    expect((await asRenter('handover-not-received')).body).toMatchObject({ step: 'payment_confirmed', handoverDisputed: true })
    await asOwner('handover').expect(200)
    expect((await asOwner('undo-handover')).body.actions).toContain('cancel')

    await asOwner('handover', { note: '12,040 km', photoIds: [(await upload(owner, 'other')).id] }).expect(200)
    await asRenter('confirm-receipt').expect(200)
    await asRenter('returned', { note: '12,310 km' }).expect(200)
    const { body } = await asOwner('not-returned')
    expect(body).toMatchObject({ step: 'receipt_confirmed', conditions: [{ at: 'handover', files: [{}] }, { at: 'return', by: 'renter' }] })
    expect(refusal(await request({}, await server.person()))).toEqual([409, 'dates_taken', 'startDate'])
  })

  test('what is late shows as late, stays taken through today and warns the owner of later dates', async () => {
    const { owner, listing, request, rental, read } = await story('receipt_confirmed')
    const today = inDays(5, rental.endDate)
    await travel(today)
    expect((await read()).late).toBe(true)
    const next = await server.person('next')
    expect(refusal(await request({ startDate: today, endDate: inDays(2, today) }, next))).toEqual([409, 'dates_taken', 'startDate'])
    expect((await next.get(`/listings/${listing.id}/calendar`)).body.taken).toMatchObject([{ endDate: inDays(1, today) }])
    const { id } = (await request({ startDate: inDays(1, today), endDate: inDays(2, today) }, next).expect(201)).body
    expect((await owner.get(`/rentals/${id}`)).body.stillOut).toBe(true)
  })

  test('an approved rental that nobody paid for expires with its dates', async () => {
    const { renter, id, rental, read } = await story('approved')
    await travel(rental.endDate)
    expect(await read()).toMatchObject({ outcome: 'expired', actions: [] })
    await renter.post(`/agreements/${id}/sign`, { typedName: 'Sam Example', accepted: true, termsVersion: 1 }).expect(409)
  })

  test('a renter who deletes their account with the vehicle leaves the rental open for the owner', async () => {
    const { owner, renter, listing, asOwner, read } = await story('receipt_confirmed')
    await renter.delete('/users/me').expect(200)
    expect(await read(owner)).toMatchObject({ open: true, step: 'receipt_confirmed', renter: { deleted: true, username: renter.username } })
    expect((await owner.get(`/listings/${listing.id}/calendar`)).body.taken).toHaveLength(1)
    await asOwner('returned').expect(200)
    expect((await asOwner('close', { depositKeptMinor: 5000, note: 'Towed' })).body).toMatchObject({
      open: false,
      settlement: { answer: 'unanswered' },
    })
  })

  test('a renter whose owner has left keeps the door code, gets no more fees and closes alone', async () => {
    const { owner, asRenter, read } = await tenancy('receipt_confirmed')
    await owner.delete('/users/me').expect(200)
    await travel('2035-03-10')
    expect(await read()).toMatchObject({ protectedDetails: 'Door 4821', feesMinor: 0, waitingFor: [] })
    await asRenter('returned').expect(200)
    expect((await asRenter('close', { depositKeptMinor: 0 })).body).toMatchObject({ open: false, settlement: { by: 'renter' } })
  })
})

describe('an owner’s offer', () => {
  const sign = (person, id) =>
    person.post(`/agreements/${id}/sign`, { typedName: 'Sam Example', accepted: true, termsVersion: 1 }).expect(200)

  test('on a private listing is the request, already approved, once the renter accepts with their documents', async () => {
    const { owner, renter, listing } = await rentalStory(server, { visibility: 'private', requiredDocs: ['id'], period: 'day' })
    const offer = { listingId: listing.id, startDate: inDays(400), endDate: inDays(402), priceMinor: 1500 }
    expect(refusal(await owner.post('/rentals/offers', offer))).toEqual([400, 'invalid_input', 'counterpartyUsername'])
    await renter.post('/rentals/offers', { ...offer, shareLink: true }).expect(404)
    const { id } = (await owner.post('/rentals/offers', { ...offer, counterpartyUsername: renter.username }).expect(201)).body

    expect(await turnsOf(renter)).toEqual([['review_rental_offer', 3000]])
    await owner.post(`/rentals/${id}/approve`).expect(409)
    expect(refusal(await renter.post(`/rentals/${id}/accept`))).toEqual([409, 'documents_missing', 'docIds'])
    const accepted = await renter.post(`/rentals/${id}/accept`, { docIds: [(await upload(renter, 'id')).id] })
    expect(accepted.body).toMatchObject({ step: 'approved', totalMinor: 3000 })
    expect((await renter.get(`/listings/${listing.id}/calendar`)).body.taken).toHaveLength(1)
  })

  test('by link brings in a running tenancy with what was paid, and no fee for the past', async () => {
    await travel('2035-05-20')
    const { owner, renter, listing } = await rentalStory(server, room)
    const offer = { listingId: listing.id, ...year, shareLink: true, paidUntil: '2035-04-30', depositPaid: true }
    const { id, invite } = rentalSchema.parse((await owner.post('/rentals/offers', offer).expect(201)).body)
    await renter.get(`/i/${invite.token}`).expect(200)
    expect((await renter.post(`/invites/${invite.token}/claim`)).body).toEqual({ kind: 'rental', refId: listing.id, rentalId: id })
    await (await server.person()).post(`/invites/${invite.token}/claim`).expect(409)

    await renter.post(`/rentals/${id}/accept`).expect(200)
    await sign(renter, id)
    await sign(owner, id)
    expect((await renter.get(`/rentals/${id}`)).body).toMatchObject({
      step: 'receipt_confirmed',
      heldMinor: 30_000,
      feesMinor: 0,
      next: { dueDate: '2035-05-01', amountMinor: 65_000 },
    })
  })

  test('that is cancelled takes its link with it', async () => {
    const { owner, renter, listing } = await rentalStory(server)
    const { id, invite } = (await owner.post('/rentals/offers', { listingId: listing.id, ...year, shareLink: true }).expect(201)).body
    await owner.delete(`/invites/${invite.token}`).expect(204)
    expect((await owner.get(`/rentals/${id}`)).body).toMatchObject({ outcome: 'cancelled', open: false })
    await renter.post(`/invites/${invite.token}/claim`).expect(404)
  })
})
