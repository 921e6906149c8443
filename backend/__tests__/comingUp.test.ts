import { act, repayingLoan, requestLoan } from './support/loans'
import { rentalStory } from './support/rentals'
import { useServer } from './support/server'

const server = useServer()
const comingUp = async (person) => (await person.get('/coming-up').expect(200)).body.items

it('lists for each side what is overdue or due within 60 days on loans under way, less what is marked', async () => {
  await server.travelTo('2031-01-30T12:00Z')
  const [ana, ben, cleo] = await Promise.all(['ana', 'ben', 'cleo'].map((name) => server.person(name)))
  const loan = await repayingLoan(ana, ben, { amountMinor: 120000, installmentCount: 12, title: 'Boiler' })
  await act(ben, await requestLoan(ana, ben), 'approve')
  await server.travelTo('2031-03-05T12:00Z')
  await act(ana, loan, 'installments/1/paid', { amountMinor: 4000 })

  const dues = [
    { index: 0, dueDate: '2031-02-28', graceEndsOn: '2031-03-02', amountMinor: 10500, comingFeeMinor: 0 },
    { index: 1, dueDate: '2031-03-30', graceEndsOn: '2031-04-01', amountMinor: 6000, comingFeeMinor: 500 },
    { index: 2, dueDate: '2031-04-30', graceEndsOn: '2031-05-02', amountMinor: 10000, comingFeeMinor: 500 },
  ]
  const deal = { refId: loan.id, kind: 'loan', title: 'Boiler', currency: 'USD', timeZone: 'UTC', dues }
  expect(await Promise.all([ana, ben, cleo].map(comingUp))).toEqual([
    [{ ...deal, username: ben.username, youPay: true }],
    [{ ...deal, username: ana.username, youPay: false }],
    [],
  ])
})

it('lists the first rent and the deposit once both have signed, and then the rent to come', async () => {
  await server.travelTo('2031-03-01T12:00Z')
  const monthly = { period: 'month', billing: 'each_period', priceMinor: 65000, depositMinor: 90000 }
  const { owner, renter, rentalAt, advance } = await rentalStory(server, monthly)
  const { id } = await rentalAt('approved', { startDate: '2031-03-10', endDate: '2031-09-10' })
  const dues = async (person) => (await comingUp(person))
    .flatMap(({ kind, youPay, dues: all }) => all.map(({ dueDate, amountMinor }) => `${kind} ${youPay} ${dueDate} ${amountMinor}`)).sort()
  expect(await dues(renter)).toEqual([])
  await advance(id, 'agreement_signed')
  expect(await dues(renter)).toEqual(['rental true 2031-03-10 65000', 'rental true 2031-03-10 90000', 'rental true 2031-04-10 65000'])
  await advance(id, 'payment_confirmed')
  expect([await dues(renter), await dues(owner)]).toEqual([['rental true 2031-04-10 65000'], ['rental false 2031-04-10 65000']])
})
