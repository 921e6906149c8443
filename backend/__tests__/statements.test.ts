import { act, dayFromNow, repayingLoan, requestLoan } from './support/loans'
import { pdfText } from './support/pdf'
import { useServer } from './support/server'

const server = useServer()
const title = '=SUM(A1), "vélo" <b>'
let ana, ben, loan

beforeAll(async () => {
  [ana, ben] = await Promise.all([server.person('ana', { displayName: 'Анна Примерова' }), server.person('ben', { displayName: '王小明' })])
  loan = await repayingLoan(ana, ben, { title, startDate: dayFromNow(-11), interval: 'week' })
  await act(ana, loan, 'installments/0/paid', { amountMinor: 4000, note: '+cash' })
  await act(ben, loan, 'installments/0/confirm')
})

test('the PDF has the parties, terms, schedule, payments and history', async () => {
  const { body } = await ben.get(`/loans/${loan.id}/statement`).expect(200).expect('Content-Type', 'application/pdf')
  const text = pdfText(body)
  const parts = [
    'Анна Примерова',
    '王小明',
    title,
    'Left to pay$265.00',
    '$100.00$5.00$40.00$65.00Overdue',
    '+cash$40.00Confirmed',
    'late fee of $5.00 was added',
  ]
  parts.forEach((part) => expect(text).toContain(part))
})

test('the PDF is in the reader’s language', async () => {
  const { body } = await ana.get(`/loans/${loan.id}/statement`).set('Accept-Language', 'fr').expect(200)
  expect(pdfText(body)).toContain('Reste à payer265,00')
})

test('the CSV has one row for each amount, and keeps people’s text as text', async () => {
  const { text } = await ana.get(`/loans/${loan.id}/statement?format=csv`).expect(200).expect('Content-Disposition', /attachment.*\.csv/)
  expect(text.replaceAll(`,王小明 (@${ben.username}),Анна Примерова (@${ana.username})`, '').trim().split('\n')).toEqual([
    'record,date,installment,amount,currency,status,note,lender,borrower',
    `loan,${dayFromNow(-11)},,300.00,USD,repaying,"'=SUM(A1), ""vélo"" <b>"`,
    `installment,${dayFromNow(-4)},1,100.00,USD,overdue,`,
    `installment,${dayFromNow(3)},2,100.00,USD,due,`,
    `installment,${dayFromNow(10)},3,100.00,USD,due,`,
    `late_fee,${dayFromNow(-1)},1,5.00,USD,,`,
    `payment,${dayFromNow(0)},1,40.00,USD,confirmed,'+cash`,
    `balance,${dayFromNow(0)},,265.00,USD,,`,
  ])
})

test('both give the interest paid in the year', async () => {
  const [borrower, lender] = await Promise.all([server.person(), server.person()])
  const car = await repayingLoan(borrower, lender, { startDate: dayFromNow(-7), interval: 'week', annualRatePpm: 260_000 })
  await act(lender, car, 'installments/0/record', { amountMinor: 5000 })
  const year = dayFromNow(0).slice(0, 4)
  expect(pdfText((await lender.get(`/loans/${car.id}/statement`)).body)).toContain(`Interest paid in ${year}$1.50`)
  expect((await lender.get(`/loans/${car.id}/statement?format=csv`)).text).toContain(`interest_paid,,,1.50,USD,,${year}`)
})

test('a closed loan has nothing due and nothing waiting', async () => {
  const csv = async ({ id }) => (await ana.get(`/loans/${id}/statement?format=csv`).expect(200)).text
  const declined = await csv(await act(ben, await requestLoan(ana, ben), 'decline'))
  expect(declined).toContain(',1,100.00,USD,not_owed,')
  expect(declined).toContain(`balance,${dayFromNow(0)},,0.00,USD`)

  const marked = await act(ana, await repayingLoan(ana, ben), 'installments/0/paid')
  expect(await csv(await act(ben, marked, 'installments/0/record', { amountMinor: 30000 })))
    .toContain(`payment,${dayFromNow(0)},1,100.00,USD,unanswered,`)
})

describe('a note that holds formulas', () => {
  const csvFor = async (query) => {
    const noted = await act(ana, await repayingLoan(ana, await server.person('cara')), 'installments/0/paid', {
      amountMinor: 4050,
      note: 'x;=1+1;y,@A1',
    })
    const { text } = await ana.get(`/loans/${noted.id}/statement?format=csv${query}`).expect(200)
    return text.split('\n').find((line) => line.startsWith('payment'))
  }

  beforeAll(async () => {
    ana = await server.person('ana', { plan: 'pro' })
  })

  test('starts none in a spreadsheet that splits at semicolons', async () => {
    expect(await csvFor('')).toContain(',40.50,USD,marked,"x;\'=1+1;y,@A1",')
  })

  test('nor in the French form, which has columns and numbers in a French spreadsheet', async () => {
    expect(await csvFor('&locale=fr-FR')).toContain(';40,50;USD;marked;"x;=1+1;y,\'@A1";')
  })
})
