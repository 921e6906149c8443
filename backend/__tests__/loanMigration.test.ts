import { readFileSync } from 'node:fs'
import path from 'node:path'
import { gunzipSync } from 'node:zlib'
import { hasLoanBalance, loanStanding } from '@slr/rules'
import { Deal } from '@/models/Deal'
import { Event } from '@/models/Event'
import { storeCharges } from '@/setup/migrations/storeCharges'
import { useServer } from './support/server'

useServer()

/** Seeded random loans as format 2 stored them, with the terms and standings that release 1 gave them on two days. */
const stored = JSON.parse(gunzipSync(readFileSync(path.join(__dirname, 'fixtures/format-2.loans.gz'))).toString())

const idOf = (n, step = 0) => `loan-${String(n).padStart(4, '0')}${step ? `-${String(step).padStart(3, '0')}` : ''}`
const readLoans = () => Deal.collection.find().sort({ _id: 1 }).toArray()
const readEvents = () => Event.collection.find().sort({ _id: 1 }).toArray()

beforeAll(async () => {
  await Deal.collection.insertMany(stored.map(({ loan }, n) => {
    const createdAt = new Date(loan.createdAt)
    const deal = { _id: idOf(n), kind: 'loan', creatorId: 'ana', parties: ['ana', 'ben'], signedBy: [], recurringOverdue: false }
    return { ...deal, ...loan, createdAt, updatedAt: createdAt, waitingSince: createdAt }
  }), { bypassDocumentValidation: true })
  await Event.collection.insertMany(stored.flatMap(({ events }, n) =>
    events.map((event, step) => ({ _id: idOf(n, step + 1), refId: idOf(n), parties: ['ana', 'ben'], at: new Date(), ...event }))))
  await Promise.all([storeCharges(), storeCharges()])
}, 120_000)

test('every balance, fee, date and status of a funded loan is as it stood', async () => {
  const funded = (await readLoans()).map((loan, n) => ({ ...stored[n], loan })).filter(({ loan }) => hasLoanBalance(loan.state))
  expect(funded.length).toBeGreaterThan(400)
  for (const { loan, terms, standings } of funded) {
    expect(loan.terms).toEqual(terms)
    for (const standing of standings) {
      expect({ id: loan._id, ...loanStanding(loan, standing.today) }).toMatchObject({ id: loan._id, ...standing })
    }
  }
})

test('a loan that was not funded keeps its dates and amounts', async () => {
  const schedule = ({ installments }) => installments.map(({ dueDate, graceEndsOn, amountMinor }) => [dueDate, graceEndsOn, amountMinor])
  const before = stored.map(({ standings }) => standings[0])
  expect((await readLoans()).map((loan, n) => schedule(loanStanding(loan, before[n].today)))).toEqual(before.map(schedule))
})

test('the history calls each installment what the loan calls it, and a second run changes nothing', async () => {
  const [loans, events] = [await readLoans(), await readEvents()]
  const indexes = new Map(loans.flatMap((loan) =>
    loanStanding(loan, '2199-01-01').payments.map(({ id, index }) => [loan._id + id, index])))
  const payments = events.filter(({ refId, paymentId }) => indexes.has(refId + paymentId))
  expect(payments.map(({ data }) => data.index)).toEqual(payments.map(({ refId, paymentId }) => indexes.get(refId + paymentId)))
  expect(events.map(({ data }) => data)).not.toEqual(stored.flatMap((loan) => loan.events.map(({ data }) => data)))

  await storeCharges()
  expect([await readLoans(), await readEvents()]).toEqual([loans, events])
})
