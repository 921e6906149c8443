import { loanApi, rentalApi } from '@slr/contract'
import { settings } from '@/config/env'
import { Block } from '@/models/Block'
import { Listing } from '@/models/Listing'
import { Notification } from '@/models/Notification'
import { transact } from '@/models/transaction'
import { User } from '@/models/User'
import { claimInvite } from '@/services/invite/claimInvite'
import { createLoan } from '@/services/loan/createLoan'
import { requestRental } from '@/services/rental/requestRental'
import { applyStandingMeasures } from '@/setup/migrations/applyStandingMeasures'
import { decide, newsOf, read, sendIdentity } from './support/badges'
import { upload } from './support/documents'
import { act, loanTerms, repayingLoan, requestLoan } from './support/loans'
import { inDays, rentalStory } from './support/rentals'
import { useServer } from './support/server'

settings.RATE_LIMIT_FACTOR = 100
const server = useServer()
let rita
beforeAll(async () => {
  rita = await server.person('rita', { reviewer: true })
})

const staff = (path) => rita.post(`/staff/${path}`, { note: 'Checked.' }).expect(200)
const suspend = ({ id }) => staff(`users/${id}/suspend`)
const block = (blocker, { id }) => blocker.put(`/blocks/${id}`).expect(200)
const pair = () => Promise.all([server.person('bea'), server.person('leo')])
const turnsOf = async (person) => (await read(person, '/inbox')).items.map(({ turn }) => turn)
const eventsOf = async (person, path) => (await read(person, `${path}/events`)).items.map(({ type }) => type)
const say = (person, { id }) => person.post(`/threads/${id}/messages`, { clientId: String(Math.random()).slice(2), text: 'Hello' })

/** The one who pays first (a lender or a renter) and the one who is paid, on a deal at a stage. */
const dealAt = {
  loan: async (stage) => {
    const [borrower, lender] = await pair()
    const loan = await requestLoan(borrower, lender)
    const moves = [[lender, 'approve'], [lender, 'funds-sent'], [borrower, 'funds-received']]
    for (const [person, move] of moves.slice(0, ['request', 'unpaid', 'paid', 'running'].indexOf(stage))) {
      await act(person, loan, move)
    }
    return { payer: lender, paid: borrower, deal: loan }
  },
  rental: async (stage) => {
    const { owner, renter, listing, rentalAt } = await rentalStory(server)
    const rental = await rentalAt({ request: 'requested', unpaid: 'agreement_signed', paid: 'payment_proof', running: 'handover' }[stage])
    if (stage === 'paid') {
      await owner.post(`/rentals/${rental.id}/not-received`).expect(200)
    }
    return { payer: renter, paid: owner, deal: rental, listing }
  },
}

const table = [
  ['loan', 'block', ['ends', 'goes on', 'goes on', 'goes on']],
  ['loan', 'suspension', ['ends', 'pauses', 'goes on', 'goes on']],
  ['rental', 'block', ['ends', 'goes on', 'goes on', 'goes on']],
  ['rental', 'suspension', ['ends', 'ends', 'pauses', 'goes on']],
  ['rental', 'take_down', ['ends', 'ends', 'pauses', 'goes on']],
]
const cells = table.flatMap(([kind, measure, effects]) => ['request', 'unpaid', 'paid', 'running'].flatMap((stage, column) =>
  (measure === 'take_down' ? ['paid'] : ['paid', 'payer']).map((against) => ({ kind, measure, stage, against, effect: effects[column] }))))

test.each(cells)('$measure of the $against party: a $kind at $stage $effect', async ({ kind, measure, stage, against, effect }) => {
  const { payer, paid, deal, listing } = await dealAt[kind](stage)
  const [target, other] = against === 'paid' ? [paid, payer] : [payer, paid]
  const path = `/${kind}s/${deal.id}`
  const look = async () => ({
    turns: [await turnsOf(payer), await turnsOf(paid)],
    events: await eventsOf(other, path),
    news: await newsOf(other),
  })
  const before = await look()

  await {
    block: () => block(other, target),
    suspension: () => suspend(target),
    take_down: () => staff(`listings/${listing.id}/take-down`),
  }[measure]()
  const [now, seen] = [await look(), await read(other, path)]
  const ended = ['cancelled', 'declined'].includes(seen.state ?? seen.outcome)
  expect([ended, Boolean(seen.paymentPaused)]).toEqual([effect === 'ends', effect === 'pauses'])
  expect(now.turns).toEqual(effect === 'goes on' ? before.turns : [[], []])
  expect(before.turns.flat().length > 0 || stage === 'running').toBe(true)
  expect((await say(other, deal)).status < 300).toBe(!ended)

  if (measure === 'block') {
    expect([seen.restraints, now.news]).toEqual([undefined, before.news])
    expect(now.events.slice(0, -before.events.length)).toEqual(ended ? [expect.stringMatching(/_(declined|cancelled)$/)] : [])
    return
  }
  const told = ended ? `ended_by_${measure}` : { suspension: 'party_suspended', take_down: 'listing_withdrawn' }[measure]
  expect([now.events[0], now.news[0]]).toEqual([told, told])
  expect(seen.restraints).toEqual([{ measure, userId: target.id, ...ended && { ended } }])

  await staff(measure === 'suspension' ? `users/${target.id}/reinstate` : `listings/${listing.id}/restore`)
  expect((await look()).turns).toEqual(ended ? [[], []] : before.turns)
  expect((await read(other, path)).restraints).toEqual(ended ? seen.restraints : undefined)
})

test('a take-down touches no other listing’s rentals and no loan, and frees the dates and the plan’s place', async () => {
  const { owner, renter, listing, rentalAt, request } = await rentalStory(server, {}, { plan: 'pro' })
  const elsewhere = (await owner.post('/listings', { ...listing, title: 'Another', updatedAt: undefined }).expect(201)).body
  const kept = (await request({ listingId: elsewhere.id }).expect(201)).body
  const loan = await requestLoan(renter, owner)
  await rentalAt('approved')
  await renter.post('/loans', { role: 'borrower', shareLink: true, ...loanTerms() }).expect(403)

  await staff(`listings/${listing.id}/take-down`)
  expect(await read(renter, `/rentals/${kept.id}`)).not.toHaveProperty('outcome')
  expect((await read(renter, `/loans/${loan.id}`)).state).toBe('pending')
  expect((await read(owner, `/listings/${listing.id}/calendar`)).taken).toEqual([])
  await renter.post('/loans', { role: 'borrower', shareLink: true, ...loanTerms() }).expect(201)
})

test('an owner cannot escape a take-down by deleting the listing first', async () => {
  const { owner, renter, listing, rentalAt } = await rentalStory(server)
  const { id } = await rentalAt('agreement_signed')
  const { body: report } = await renter.post('/reports', { target: 'listing', targetId: listing.id, reason: 'scam' }).expect(201)
  await owner.delete(`/listings/${listing.id}`)
  await rita.post(`/staff/reports/${report.id}/resolve`, { outcome: 'taken_down', note: 'Checked.' }).expect(200)
  expect((await read(renter, `/rentals/${id}`)).outcome).toBe('cancelled')
})

test.each([
  ['suspended', ({ owner }) => `users/${owner.id}`, 'suspend', 'reinstate'],
  ['whose listing is down', ({ listing }) => `listings/${listing.id}`, 'take-down', 'restore'],
])('a renter’s documents close to an owner %s, while the proof stays', async (_, pathOf, take, lift) => {
  const story = await rentalStory(server, { requiredDocs: ['id', 'other'] })
  const { owner, renter, rentalAt } = story
  const docIds = [(await upload(renter, 'id')).id, (await upload(renter, 'other')).id]
  const { id, proofIds } = await rentalAt('receipt_confirmed', { docIds })
  const opened = (person) => Promise.all([...docIds, ...proofIds].map(async (file) => (await person.get(`/documents/${file}/file`)).status))

  await staff(`${pathOf(story)}/${take}`)
  expect([await opened(owner), await opened(renter)]).toEqual([[404, 404, 200], [200, 200, 200]])
  expect((await read(owner, `/rentals/${id}`)).attachments.map((file) => file.id)).toEqual(proofIds)
  await staff(`${pathOf(story)}/${lift}`)
  expect(await opened(owner)).toEqual([200, 200, 200])
})

describe('what prompts a renter to pay', () => {
  const promptsOf = async (renter, { id }) => ({
    payTo: (await read(renter, `/deals/${id}/pay-to`)).lines.length > 0,
    comingUp: (await read(renter, '/coming-up')).items.length > 0,
    reminders: (await read(renter, '/reminders')).items.some(({ amountMinor }) => amountMinor > 0),
  })
  const all = (shown) => ({ payTo: shown, comingUp: shown, reminders: shown })

  test.each([
    ['payment_proof', 'stops'],
    ['payment_confirmed', 'stops'],
    ['receipt_confirmed', 'goes on'],
  ])('at %s %s under a measure of staff, and goes on under a block', async (step, effect) => {
    const { owner, renter, listing, rentalAt } = await rentalStory(server, { period: 'week', billing: 'each_period' })
    await owner.put('/users/me/pay-to', { lines: [{ label: 'Cash', value: 'At the door' }] }).expect(200)
    const rental = await rentalAt(step, { endDate: inDays(38) })
    await block(renter, owner)
    for (const [path, take, lift] of [[`users/${owner.id}`, 'suspend', 'reinstate'], [`listings/${listing.id}`, 'take-down', 'restore']]) {
      await staff(`${path}/${take}`)
      expect(await promptsOf(renter, rental)).toEqual(all(effect === 'goes on'))
      await staff(`${path}/${lift}`)
      expect(await promptsOf(renter, rental)).toEqual(all(true))
    }
  })
})

describe('a request that has passed its checks as a measure is taken', () => {
  const requests = {
    loan: (tx, { owner, renter }) =>
      createLoan(tx, renter.user, loanApi.create.body.parse({ role: 'borrower', counterpartyUsername: owner.username, ...loanTerms() })),
    rental: (tx, { renter, listing }) =>
      requestRental(tx, renter.user, rentalApi.create.body.parse({ listingId: listing.id, startDate: inDays(10), endDate: inDays(13) })),
    claim: async (tx, story) => {
      story.offer ??= await story.owner.post('/loans', { role: 'lender', shareLink: true, ...loanTerms() }).expect(201)
      await claimInvite(tx, story.renter.id, story.offer.body.invite.token)
    },
  }
  const measures = {
    'its sender’s suspension': ({ renter }) => suspend(renter),
    'its recipient’s suspension': ({ owner }) => suspend(owner),
    'a block': ({ owner, renter }) => block(owner, renter),
    'a take-down': ({ listing }) => staff(`listings/${listing.id}/take-down`),
  }

  test.each([
    ['loan', 'its sender’s suspension', /forbidden/],
    ['loan', 'its recipient’s suspension', /invalid_input/],
    ['loan', 'a block', /forbidden/],
    ['claim', 'a block', /forbidden/],
    ...Object.keys(measures).map((measure) => ['rental', measure, /forbidden|not_found/]),
  ])('is refused all the same: a %s and %s', async (kind, measure, reason) => {
    const story = await rentalStory(server)
    let taken
    const racing = transact(async (tx) => {
      await requests[kind](tx, story)
      taken ??= await measures[measure](story)
    })
    await expect(racing).rejects.toMatchObject({ reason: expect.stringMatching(reason) })
    expect(await turnsOf(story.owner)).toEqual([])
  })
})

test.each([
  ['suspended', 'party_suspended'],
  ['taken_down', 'listing_withdrawn'],
])('a report that ends as %s after the owner has deleted their account still warns the renter', async (outcome, warning) => {
  const { payer: renter, paid: owner, deal, listing } = await dealAt.rental('running')
  const { body: report } = await renter.post('/reports', { target: 'listing', targetId: listing.id, reason: 'scam' }).expect(201)
  await owner.delete('/users/me').expect(200)
  await rita.post(`/staff/reports/${report.id}/resolve`, { outcome, note: 'Checked.' }).expect(200)
  expect(await eventsOf(renter, `/rentals/${deal.id}`)).toContain(warning)
})

test('two measures on one rental are lifted apart', async () => {
  const { payer: renter, paid: owner, listing } = await dealAt.rental('paid')
  await suspend(owner)
  await staff(`listings/${listing.id}/take-down`)
  await staff(`users/${owner.id}/reinstate`)
  expect(await turnsOf(renter)).toEqual([])
  await staff(`listings/${listing.id}/restore`)
  expect(await turnsOf(renter)).toHaveLength(1)
})

test('the warning is queued for mail although the rental is muted, the request to pay is not, and the owner shows no badge', async () => {
  const { payer: renter, paid: owner, deal } = await dealAt.rental('unpaid')
  await decide(rita, await sendIdentity(owner), 'approve').expect(200)
  await renter.put(`/notifications/mutes/${deal.id}`, { muted: true }).expect(200)
  await suspend(owner)
  await suspend(owner)

  expect((await read(renter, '/notifications/pending')).items).toMatchObject([{ title: expect.stringMatching(/^Do not send money/) }])
  expect(await Notification.find({ userId: renter.id, read: false }).lean()).toMatchObject([{ type: 'ended_by_suspension', email: {} }])
  expect((await read(renter, `/rentals/${deal.id}`)).owner).toMatchObject({ identityVerified: false, suspended: true })
  expect((await read(owner, '/users/me')).identityVerified).toBe(true)
})

test.each(['borrower', 'lender'])('a loan can be finished, and a slip put right, while its %s is suspended', async (role) => {
  const [borrower, lender] = await pair()
  const [target, other] = role === 'borrower' ? [borrower, lender] : [lender, borrower]
  const loan = await repayingLoan(borrower, lender)
  await act(other, loan, 'propose', { graceDays: 9 })
  await suspend(target)
  for (const person of [target, other]) {
    const { actions, proposal } = await read(person, `/loans/${loan.id}`)
    expect([actions.includes('propose'), proposal]).toEqual([false, undefined])
  }

  const proofIds = [(await upload(borrower, 'proof')).id]
  await act(borrower, loan, 'installments/0/paid', { proofIds })
  await act(lender, loan, 'installments/0/not-received')
  const { payments } = await act(lender, loan, 'installments/0/confirm')
  await act(target, loan, 'corrections', { paymentId: payments[0].id, amountMinor: 5000 })
  await act(other, loan, 'corrections/accept')
  await act(borrower, loan, 'installments/0/paid', { amountMinor: 25000 })
  expect((await act(lender, loan, 'installments/0/confirm')).state).toBe('completed')

  await staff(`users/${target.id}/reinstate`)
  expect(await read(other, `/loans/${loan.id}`)).not.toHaveProperty('restraints')
})

test.each(['owner', 'renter'])('a rental that is paid for can be finished while its %s is suspended', async (role) => {
  const story = await rentalStory(server)
  const { id } = await story.rentalAt('payment_proof')
  await suspend(story[role])
  expect((await story.advance(id, 'closed')).step).toBe('closed')
})

test('a suspended person’s links stop working', async () => {
  const [ana, bo] = await pair()
  const { body: loan } = await ana.post('/loans', { role: 'borrower', shareLink: true, ...loanTerms() }).expect(201)
  await suspend(ana)
  await staff(`users/${ana.id}/reinstate`)
  expect((await bo.post(`/invites/${loan.invite.token}/claim`)).status).toBeGreaterThanOrEqual(400)
})

describe('a block', () => {
  test('ends contact over an unanswered request, in either direction, with no mail still to come', async () => {
    const [ana, bo] = await pair()
    const [theirs, mine] = [await requestLoan(bo, ana), await requestLoan(ana, bo)]
    await block(ana, bo)
    expect([(await read(bo, `/loans/${theirs.id}`)).state, (await read(bo, `/loans/${mine.id}`)).state]).toEqual(['declined', 'cancelled'])
    await bo.post(`/loans/${mine.id}/approve`).expect(409)
    await bo.post(`/loans/${theirs.id}/nudge`).expect(409)
    await say(bo, theirs).expect(409)
    expect(await Notification.countDocuments({ userId: ana.id, read: false })).toBe(0)
  })

  test('ends proposals and allows no new one, and leaves a mark and a correction', async () => {
    const [ana, bo] = await pair()
    const [owed, owing] = [await repayingLoan(bo, ana), await repayingLoan(ana, bo)]
    const { payments } = await act(ana, owed, 'installments/0/record', { amountMinor: 1000 })
    await act(ana, owing, 'propose', { graceDays: 9 })
    await bo.post(`/balances/${ana.id}/settle-up`, { currency: 'USD' }).expect(200)
    await block(ana, bo)
    expect([await turnsOf(ana), await turnsOf(bo)]).toEqual([[], []])
    await bo.post(`/loans/${owed.id}/propose`, { graceDays: 9 }).expect(403)
    await bo.post(`/balances/${ana.id}/settle-up`, { currency: 'USD' }).expect(403)

    await act(bo, owed, 'corrections', { paymentId: payments[0].id, amountMinor: 2000 })
    await act(ana, owing, 'installments/0/paid')
    await block(bo, ana)
    expect([await turnsOf(ana), await turnsOf(bo)]).toEqual([['review_correction'], ['confirm_payment']])
  })

  test('ends a proposed new end to a rental, and allows no other', async () => {
    const { payer: renter, paid: owner, deal } = await dealAt.rental('running')
    const propose = () => renter.post(`/rentals/${deal.id}/propose`, { endDate: inDays(15) })
    await propose().expect(200)
    await block(owner, renter)
    expect(await read(owner, `/rentals/${deal.id}`)).not.toHaveProperty('proposal')
    await propose().expect(403)
  })
})

test('measures that an earlier release stored reach their deals, once', async () => {
  const [suspended, down, blocked] = [await dealAt.rental('unpaid'), await dealAt.rental('running'), await dealAt.loan('request')]
  await User.updateOne({ _id: suspended.paid.id }, { suspendedAt: new Date() })
  await Listing.updateOne({ _id: down.listing.id }, { takenDownAt: new Date() })
  await Block.create({
    _id: `${blocked.payer.id}:${blocked.paid.id}`,
    blockerId: blocked.payer.id,
    blockedId: blocked.paid.id,
    createdAt: new Date(),
  })
  await applyStandingMeasures()
  await applyStandingMeasures()

  expect((await read(suspended.payer, `/rentals/${suspended.deal.id}`)).outcome).toBe('cancelled')
  expect((await eventsOf(down.payer, `/rentals/${down.deal.id}`)).slice(0, 2)).toEqual(['listing_withdrawn', 'rental_handover'])
  expect((await read(blocked.paid, `/loans/${blocked.deal.id}`)).state).toBe('declined')
})
