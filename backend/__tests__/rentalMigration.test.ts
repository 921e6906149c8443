import { Rental } from '@/models/Rental'
import { Reservation } from '@/models/Reservation'
import { wakeDeals } from '@/services/deal/wakeDeals'
import { rentalLedgers } from '@/setup/migrations/rentalLedgers'
import { inDays, rentalStory } from './support/rentals'
import { useServer } from './support/server'

const server = useServer()

const ADDED
  = 'billing lateFeeMinor graceDays rentChanges rents ledger requestedOn answerBy handedOverOn documents receipts conditions place'
    + ' summary'

/** Takes a rental back to how format 2 stored it, and migrates it twice. */
const migrated = async (person, id, changes = {}) => {
  const { attachments, proofIds } = (await person.get(`/rentals/${id}`)).body
  await Rental.collection.updateOne({ _id: id }, {
    $unset: Object.fromEntries(ADDED.split(' ').map((field) => [field, 1])),
    $set: { attachments, proofIds, docIds: [], receiptIds: [], paymentDisputed: false, ...changes },
  }, { bypassDocumentValidation: true })
  await Reservation.updateOne({ _id: id }, { $unset: { out: 1, timeZone: 1 } })
  await rentalLedgers()
  await rentalLedgers()
  await wakeDeals()
  return (await person.get(`/rentals/${id}`).expect(200)).body
}

const story = () => rentalStory(server, { priceMinor: 2000, depositMinor: 5000, period: 'day' })

test('a stored proof becomes a payment of the rent and the deposit, with its answer', async () => {
  const { owner, rentalAt } = await story()
  const { id, proofIds } = await rentalAt('payment_proof')
  await owner.post(`/rentals/${id}/not-received`, { note: 'Nothing yet' }).expect(200)
  expect(await migrated(owner, id)).toMatchObject({
    step: 'agreement_signed',
    billing: 'upfront',
    paymentDisputed: true,
    proofIds,
    payments: [{ amountMinor: 11_000, status: 'not_received', reason: 'Nothing yet' }],
  })
  expect((await owner.post(`/rentals/${id}/confirm-payment`)).body).toMatchObject({
    step: 'payment_confirmed',
    heldMinor: 5000,
    balanceMinor: 0,
  })
})

test('a rental that was cancelled after its payment stays ended', async () => {
  const { owner, rentalAt } = await story()
  const { id } = await rentalAt('payment_confirmed')
  expect(await migrated(owner, id, { outcome: 'cancelled', open: false, turns: [], waitingFor: [] })).toMatchObject({
    open: false,
    actions: [],
  })
})

test('a closed rental’s deposit is not asked for again when a correction reopens it', async () => {
  const { owner, renter, rentalAt } = await story()
  const { id } = await rentalAt('returned')
  const closed = await migrated(owner, id, { step: 'closed', depositOutcome: 'kept', open: false, turns: [], waitingFor: [] })
  expect(closed).toMatchObject({ open: false, heldMinor: 0, deposit: { paidMinor: 5000 } })
  await renter.post(`/rentals/${id}/corrections`, { paymentId: closed.payments[0].id, amountMinor: 11_700 }).expect(200)
  expect((await owner.post(`/rentals/${id}/corrections/accept`)).body).toMatchObject({ open: true, heldMinor: 700, depositOutcome: 'kept' })
})

test('a rental that is out stays taken once it is late', async () => {
  const { owner, listing, rentalAt } = await story()
  const { id, endDate } = await rentalAt('receipt_confirmed')
  await server.travelTo(`${inDays(3, endDate)}T12:00:00Z`)
  expect(await migrated(owner, id)).toMatchObject({ late: true, heldMinor: 5000, balanceMinor: 0 })
  expect((await owner.get(`/listings/${listing.id}/calendar`)).body.taken).toMatchObject([{ endDate: inDays(4, endDate) }])
})
