import { isUrgent, isWanted, settingsInForce } from '@slr/rules'
import { PayTo } from '@/models/PayTo'
import { act, repayingLoan, requestLoan } from './support/loans'
import { rentalStory } from './support/rentals'
import { useServer } from './support/server'

const server = useServer()

const IBAN = { label: 'IBAN', value: 'GB82 WEST 1234 5698 7654 32' }
const PIX = { label: 'Pix', value: 'ben@example.com' }

const people = (...names) => Promise.all(names.map((name) => server.person(name)))
const setLines = async (person, ...lines) => (await person.put('/users/me/pay-to', { lines }).expect(200)).body
const shownTo = async (person, { id }) => (await person.get(`/deals/${id}/pay-to`).expect(200)).body
const timesTold = async (person) => (await person.get('/notifications')).body.items.filter(({ type }) => type === 'pay_to_changed').length

it('checks an IBAN under any label, and keeps other text as typed', async () => {
  const [ben] = await people('ben')
  const { lines } = await setLines(ben, { label: 'IBAN', value: 'iban: gb82west 12345698765432' }, { label: 'UPI', value: ' ben@bank ' })
  expect(lines).toEqual([IBAN, { label: 'UPI', value: 'ben@bank' }])
  for (const line of [{ label: 'Bank', value: 'GB82 WEST 1234 5698 7654 23' }, { label: 'iban', value: '1234 5698' }]) {
    const { body } = await ben.put('/users/me/pay-to', { lines: [PIX, line] }).expect(400)
    expect(body.fields).toEqual({ 'lines.1.value': expect.stringContaining('not a valid IBAN') })
  }
  expect((await ben.get('/users/me/pay-to')).body.lines).toEqual(lines)
})

it('shows the details on a loan only while the reader has agreed to pay', async () => {
  const [ana, ben, eve] = await people('ana', 'ben', 'eve')
  await Promise.all([setLines(ana, PIX), setLines(ben, IBAN)])
  const loan = await requestLoan(ana, ben)
  const seen = async () => [(await shownTo(ana, loan)).lines, (await shownTo(ben, loan)).lines]
  expect(await seen()).toEqual([[], []])
  await act(ben, loan, 'approve')
  expect(await seen()).toEqual([[IBAN], [PIX]])
  await eve.get(`/deals/${loan.id}/pay-to`).expect(404)
  await act(ben, loan, 'funds-sent')
  await act(ana, loan, 'funds-received')
  expect(await seen()).toEqual([[IBAN], []])
  await act(ben, loan, 'forgive')
  expect(await seen()).toEqual([[], []])
})

it('shows an owner’s details once a rental is approved, and a renter’s once there is a deposit to give back', async () => {
  const { owner, renter, rentalAt, advance } = await rentalStory(server, { depositMinor: 5000 })
  await Promise.all([setLines(owner, IBAN), setLines(renter, PIX)])
  const rental = await rentalAt('requested')
  const seen = async () => [(await shownTo(renter, rental)).lines, (await shownTo(owner, rental)).lines]
  expect(await seen()).toEqual([[], []])
  await advance(rental.id, 'approved')
  expect(await seen()).toEqual([[IBAN], []])
  await advance(rental.id, 'returned')
  expect((await shownTo(owner, rental)).lines).toEqual([PIX])
})

it('tells a change to everyone who owes, to nobody else, and not when nothing changed', async () => {
  const [ana, ben, eve] = await people('ana', 'ben', 'eve')
  await setLines(ben, IBAN)
  const [loan] = await Promise.all([repayingLoan(ana, ben), requestLoan(eve, ben)])
  await setLines(ben, IBAN)
  expect((await shownTo(ana, loan)).changedAt).toBeUndefined()
  await setLines(ben, PIX)
  expect(await shownTo(ana, loan)).toMatchObject({ lines: [PIX], changedAt: expect.any(String) })
  expect([await timesTold(ana), await timesTold(eve)]).toEqual([1, 0])
  expect((await ana.get(`/loans/${loan.id}/events`)).body.items[0]).toMatchObject({ type: 'pay_to_changed', actorId: ben.id })
})

it('warns of a change at once, between due dates and through a mute', () => {
  const news = { type: 'pay_to_changed', refId: 'loan', details: { nothingToDo: true } }
  expect([isUrgent(news), isWanted(settingsInForce({ mutedRefIds: ['loan'], kindsOff: ['payment'] }, 'free'), news)]).toEqual([true, true])
})

it('refuses a save from a screen that shows older details', async () => {
  const [ben] = await people('ben')
  const { id } = await setLines(ben, IBAN)
  await ben.put('/users/me/pay-to', { lines: [PIX], replaces: id }).expect(200)
  expect((await ben.put('/users/me/pay-to', { lines: [IBAN, PIX], replaces: id }).expect(409)).body.reason).toBe('stale_terms')
})

it('erases the details with the account', async () => {
  const [ana, ben] = await people('ana', 'ben')
  await setLines(ben, IBAN)
  const loan = await repayingLoan(ana, ben)
  await ben.delete('/users/me').expect(200)
  expect((await shownTo(ana, loan)).lines).toEqual([])
  expect(await PayTo.exists({ _id: ben.id })).toBeNull()
})

it('counts the deals that take a place in the plan', async () => {
  const [ana, ben] = await people('ana', 'ben')
  await requestLoan(ana, ben)
  expect((await ana.get('/users/me/allowance')).body).toEqual({ activeDeals: 1, dealLimit: 3 })
  expect((await ben.get('/users/me/allowance')).body.activeDeals).toBe(0)
})
