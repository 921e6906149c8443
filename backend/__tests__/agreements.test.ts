import { createHash } from 'node:crypto'
import { agreementSchema } from '@slr/contract'
import { agreementChanges } from '@slr/rules'
import { dayFromNow, repayingLoan, requestLoan } from './support/loans'
import { pdfText } from './support/pdf'
import { rentalStory } from './support/rentals'
import { useServer } from './support/server'

const server = useServer()

const twoPeople = () => Promise.all([server.person('ana'), server.person('ben')])
const sign = (person, id, fields = {}) =>
  person.post(`/agreements/${id}/sign`, { typedName: 'Sam Example', accepted: true, termsVersion: 1, ...fields })
const read = async (person, id, query = {}) => agreementSchema.parse((await person.get(`/agreements/${id}`).query(query).expect(200)).body)

it('words a loan from its saved terms, the same for both parties', async () => {
  const [ana, ben] = await twoPeople()
  const { id: refId } = await requestLoan(ana, ben, { amountMinor: 10000, startDate: '2027-01-30', lateFeeMinor: 500, graceDays: 2 })
  const { body } = await ana.post('/agreements', { kind: 'loan', refId }).expect(200)
  for (const words of [
    `Lender: @${ben.username}`,
    `Borrower: @${ana.username}`,
    '1. $33.33 (USD), due February 28, 2027',
    '3. $33.34 (USD), due April 30, 2027',
    '2 days of grace',
    'late fee of $5.00',
    'moves no money',
  ]) {
    expect(body.text).toContain(words)
  }
  expect(await read(ben, body.id)).toEqual(body)
  await ana.post('/agreements', { kind: 'rental', refId }).expect(404)
  await (await server.person()).get(`/agreements/${body.id}`).expect(404)
})

it('keeps with each signature the text that its signer saw, and its hash', async () => {
  const [ana, ben] = await twoPeople()
  const { id } = await requestLoan(ana, ben)
  const french = (await ben.get(`/agreements/${id}`).set('Accept-Language', 'fr')).body.text
  await Promise.all([sign(ana, id).expect(200), sign(ana, id).expect(200), sign(ben, id).set('Accept-Language', 'fr').expect(200)])

  const agreement = await read(ben, id)
  expect(agreement).toMatchObject({ text: french, canSign: false })
  expect(agreement.signatures.map(({ text }) => text.split('\n')[0]).sort()).toEqual(['Accord de prêt', 'Loan agreement'])
  for (const { text, textHash } of agreement.signatures) {
    expect(textHash).toBe(createHash('sha256').update(text).digest('hex'))
  }
  expect((await ana.get(`/loans/${id}/events`)).body.items.filter(({ type }) => type === 'agreement_signed')).toHaveLength(2)
})

it('needs a name, the tick and a deal that is still open', async () => {
  const [ana, ben] = await twoPeople()
  const { id } = await requestLoan(ana, ben)
  expect(Object.keys((await sign(ana, id, { typedName: ' .. ', accepted: false }).expect(400)).body.fields)).toEqual([
    'typedName',
    'accepted',
  ])
  await ben.post(`/loans/${id}/decline`).expect(200)
  expect((await sign(ana, id).expect(409)).body.reason).toBe('wrong_state')
})

it('voids both signatures on a price edit, and keeps the signed version readable', async () => {
  const { owner, renter, rentalAt } = await rentalStory(server)
  const { id } = await rentalAt('agreement_signed')
  const signed = await read(renter, id)
  expect(signed.text).not.toContain('Hidden Lane')
  await owner.patch(`/rentals/${id}`, { priceMinor: 6000 }).expect(200)

  const current = await read(renter, id)
  expect(current).toMatchObject({ termsVersion: 2, signatures: [], canSign: true, voidedVersions: [1] })
  expect(agreementChanges(signed.text, current.text)).toEqual({
    removed: ['€50.00 (EUR) a day for 3 days: €150.00 (EUR) in all.'],
    added: ['€60.00 (EUR) a day for 3 days: €180.00 (EUR) in all.'],
  })
  expect((await sign(renter, id).expect(409)).body).toMatchObject({ reason: 'stale_terms', details: { termsVersion: 2 } })
  expect(await read(renter, id, { version: 1 })).toMatchObject({
    text: signed.text,
    signatures: signed.signatures,
    voided: true,
    canSign: false,
  })
  await renter.get(`/agreements/${id}`).query({ version: 3 }).expect(404)
})

it('holds a loan’s signatures through payments, and voids them on a rescheduling', async () => {
  const [ana, ben] = await twoPeople()
  const { id } = await repayingLoan(ana, ben)
  const { text } = (await sign(ana, id).expect(200)).body
  await ana.post(`/loans/${id}/installments/0/paid`).expect(200)
  await ben.post(`/loans/${id}/installments/0/confirm`).expect(200)
  expect(await read(ben, id)).toMatchObject({ text, signatures: [{ userId: ana.id }] })

  const { proposal } = (
    await ana.post(`/loans/${id}/propose`, { installmentCount: 4, interval: 'month', firstDueDate: dayFromNow(70) }).expect(200)
  ).body
  await ben.post(`/loans/${id}/accept-terms`, { proposalId: proposal.id }).expect(200)
  expect(await read(ben, id)).toMatchObject({ termsVersion: 2, signatures: [], text: expect.stringContaining('5. $50.00') })
})

it('gives either party a PDF in which titles and names stay text', async () => {
  const { owner, renter, rentalAt } = await rentalStory(server, { title: '=SUM(A1) <b>"Été"</b> %{location}' })
  const { id } = await rentalAt('approved')
  const { signatures } = (await sign(renter, id, { typedName: 'Мария Примерова' }).expect(200)).body
  const text = pdfText((await owner.get(`/agreements/${id}/pdf`).buffer().expect('Content-Type', 'application/pdf')).body).replace(
    /\s/g,
    '',
  )
  for (const words of [
    '=SUM(A1) <b>"Été"</b> %{location}',
    'Мария Примерова',
    signatures[0].textHash,
    `Signature of @${owner.username} Not signed`,
  ]) {
    expect(text).toContain(words.replace(/\s/g, ''))
  }
})

it('does not call the only day of a same-day rental free', async () => {
  const { renter, rentalAt } = await rentalStory(server)
  const { id } = await rentalAt('requested', { startDate: dayFromNow(5), endDate: dayFromNow(5) })
  const { text } = await read(renter, id)
  expect(text).toContain('starts and ends on')
  expect(text).not.toContain('not charged')
})
