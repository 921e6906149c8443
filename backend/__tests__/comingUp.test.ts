import { act, repayingLoan, requestLoan } from './support/loans'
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
