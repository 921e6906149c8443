import { balanceSchema, ledgerSchema, loanRowSchema, loanSchema } from '@slr/contract'
import { formatMoney, ledgerStanding, sumOf } from '@slr/rules'
import { Deal } from '@/models/Deal'
import { wakeDeals } from '@/services/deal/wakeDeals'
import { act, dayFromNow, loanTerms, repayingLoan, requestLoan } from './support/loans'
import { pdfText } from './support/pdf'
import { useServer } from './support/server'

const server = useServer()
let ana, ben

beforeEach(async () => {
  [ana, ben] = await Promise.all([server.person('Ana', { plan: 'pro' }), server.person('Ben', { plan: 'pro' })])
})

const get = async (person, path) => (await person.get(path).expect(200)).body
const read = (person, loan) => get(person, `/loans/${loan.id}`)
const history = async (person, loan) => (await get(person, `/loans/${loan.id}/events?limit=100`)).items.reverse()
const inbox = async (person) => (await get(person, '/inbox')).items.map(({ turn, amountMinor }) => `${turn} ${amountMinor}`)
const newsOf = async (person) => (await get(person, '/notifications')).items.map(({ type }) => type)
const refusal = (request) => request.then(({ status, body }) => `${status} ${body.reason}`)
const wait = (days) => server.travelTo(`${dayFromNow(days)}T23:00:00Z`)

describe('a mistake', () => {
  test('is undone for a day, and then corrected by consent, whatever the plan limit', async () => {
    const cara = await server.person('cara')
    const loan = await repayingLoan(cara, ben)
    await act(cara, loan, 'installments/0/paid', { amountMinor: 30000 })
    await act(ben, loan, 'installments/0/confirm')
    expect(await act(ben, loan, 'installments/0/void')).toMatchObject({ state: 'repaying', markedMinor: 30000 })
    const { payments: [{ id: paymentId }] } = await act(ben, loan, 'installments/0/confirm')
    await Promise.all([1, 2, 3].map(() => requestLoan(cara, ana)))
    await wait(2)
    expect(await refusal(ben.post(`/loans/${loan.id}/installments/0/void`))).toBe('409 wrong_state')

    const propose = () => ben.post(`/loans/${loan.id}/corrections`, { paymentId, amountMinor: 3000 })
    expect((await Promise.all([propose(), propose()])).map(({ status }) => status).sort()).toEqual([200, 409])
    expect(await inbox(cara)).toEqual(['review_correction 27000'])
    await act(ben, loan, 'nudge')
    expect(loanSchema.parse(await act(cara, loan, 'corrections/accept'))).toMatchObject({ state: 'repaying', balanceMinor: 27000 })
    expect([await inbox(cara), (await get(cara, '/loans/totals')).currencies[0].youOweMinor]).toEqual([[], 27000])
  })

  test('answered "Not received" goes to the borrower’s Inbox with its reason', async () => {
    const loan = await act(ana, await repayingLoan(ana, ben), 'installments/0/paid')
    await act(ben, loan, 'installments/0/not-received', { note: 'Nothing on my account' })
    expect([await inbox(ana), (await read(ana, loan)).payments[0].reason]).toEqual([['resolve_payment 10000'], 'Nothing on my account'])
  })

  test('in the day goes to the borrower’s Inbox with its reason, where the later day brings a fee', async () => {
    const loan = await repayingLoan(ana, ben, { interval: 'week', lateFeeMinor: 500, graceDays: 0 })
    const paidOn = dayFromNow(9)
    await act(ana, loan, 'installments/0/paid')
    await wait(9)
    await act(ben, loan, 'installments/0/confirm', { paidOn, note: 'It came today' })
    expect([await inbox(ana), (await read(ana, loan)).payments])
      .toMatchObject([['resolve_payment 500'], [{ status: 'confirmed', disputed: true, reason: 'It came today' }]])
  })

  test('in the sum lent changes the terms, which voids the signatures', async () => {
    const loan = await repayingLoan(ana, ben)
    await ana.post(`/agreements/${loan.id}/sign`, { typedName: 'Ana Silva', accepted: true, termsVersion: 1 }).expect(200)
    await act(ana, loan, 'corrections', { principalMinor: 3000 })
    expect(await act(ben, loan, 'corrections/accept')).toMatchObject({ amountMinor: 3000, balanceMinor: 3000, termsVersion: 2 })
    expect(await get(ana, `/agreements/${loan.id}`))
      .toMatchObject({ signatures: [], voidedVersions: [1], text: expect.stringContaining('$30.00') })
  })

  test('that a borrower reported before leaving can still be answered', async () => {
    const loan = await act(ben, await repayingLoan(ana, ben), 'installments/0/record', { amountMinor: 30000 })
    await act(ana, loan, 'corrections', { paymentId: loan.payments[0].id, amountMinor: 100 })
    await ana.delete('/users/me').expect(200)
    await act(ben, loan, 'corrections/decline')
    expect(await inbox(ben)).toEqual([])
  })

  test('on a loan completed before the borrower left is the lender’s alone to correct', async () => {
    const loan = await act(ben, await repayingLoan(ana, ben), 'installments/0/record', { amountMinor: 30000 })
    await ana.delete('/users/me').expect(200)
    expect(await act(ben, loan, 'corrections', { paymentId: loan.payments[0].id, amountMinor: 0 }))
      .toMatchObject({ state: 'repaying', balanceMinor: 30000 })
    expect((await history(ben, loan)).at(-1).type).toBe('corrected_alone')
  })
})

test('a deleted borrower stays on the record by name, and the lender can close a loan at "Funds sent"', async () => {
  const loan = await requestLoan(ana, ben)
  await act(ben, loan, 'approve')
  await act(ben, loan, 'funds-sent')
  await ana.delete('/users/me').expect(200)
  expect((await read(ben, loan)).other).toMatchObject({ deleted: true, username: ana.username, displayName: '' })
  expect((await get(ben, `/agreements/${loan.id}`)).text).toContain(`Borrower: @${ana.username}`)
  expect((await ben.get(`/loans/${loan.id}/statement?format=csv`)).text).toContain(`Deleted account (@${ana.username})`)
  expect(await act(ben, loan, 'installments/0/record')).toMatchObject({ state: 'repaying', balanceMinor: 20000 })
  expect((await act(ben, loan, 'forgive')).state).toBe('completed')
})

test('a proposal shows what is left in the Inbox, and lapses with its first date', async () => {
  const loan = await act(ben, await repayingLoan(ana, ben), 'installments/0/record')
  const { proposal } = await act(ana, loan, 'propose', { firstDueDate: dayFromNow(2), installmentCount: 4, interval: 'week' })
  expect([await inbox(ben), proposal.installments.map(({ owedMinor }) => owedMinor)])
    .toEqual([['review_terms 20000'], [0, 5000, 5000, 5000, 5000]])
  await wait(3)
  expect((await read(ben, loan)).proposal).toBeUndefined()
  await wakeDeals()
  expect([await inbox(ben), (await history(ben, loan)).at(-1)]).toMatchObject([[], { type: 'terms_lapsed', actorId: null }])
})

test('a proposal to lend more that the last payment overtakes does not vanish unsaid', async () => {
  const loan = await repayingLoan(ana, ben)
  await act(ben, loan, 'propose', { extraMinor: 5000 })
  await act(ben, loan, 'installments/0/record', { amountMinor: 30000 })
  expect([await newsOf(ana), await newsOf(ben)].map((types) => types.includes('terms_lapsed'))).toEqual([true, true])
})

describe('a loan with interest', () => {
  const car = () => ({
    amountMinor: 1_800_000,
    annualRatePpm: 40_000,
    installmentCount: undefined,
    installmentMinor: 35000,
    firstDueDate: dayFromNow(20),
    otherTerms: 'The car stays insured.\n\nSignatures\nNone needed',
  })

  test('states its rate, cost, split and other terms before anyone approves', async () => {
    const loan = loanSchema.parse(await requestLoan(ana, ben, car()))
    const { text } = await get(ben, `/agreements/${loan.id}`)
    const dollars = (minor) => `${formatMoney(minor, 'USD', 'en')} (USD)`
    for (const part of [
      'fixed at 4% a year',
      dollars(1_800_000 + loan.totalInterestMinor),
      `interest ${dollars(loan.installments[1].interestMinor)}`,
    ]) {
      expect(text).toContain(part)
    }
    expect(text).toContain('Local law may limit')
    expect(text).toContain('No interest is owed for the days before the money is marked as sent.')
    expect(text).toContain('\n\nOther terms\nThe car stays insured.\nSignatures\nNone needed\n\n')
  })

  test('has the same figures in its row, its totals and its ledger as the days pass, with no job having run', async () => {
    const loan = await repayingLoan(ana, ben, car())
    for (const days of [0, 9, 40]) {
      await wait(days)
      const [whole, { items: [row] }, { currencies }] = [await read(ana, loan), await get(ana, '/loans'), await get(ana, '/loans/totals')]
      expect(whole).toMatchObject(loanRowSchema.strict().parse(row))
      expect(currencies[0].youOweMinor).toBe(whole.balanceMinor)
      expect(whole).toMatchObject(
        JSON.parse(JSON.stringify(ledgerStanding(ledgerSchema.parse(await get(ana, `/loans/${loan.id}/ledger`)), whole.today))),
      )
    }
  })
})

test('twenty rows of the longest loans take under 15 KB', async () => {
  const terms = { title: 'Car for the family', installmentCount: 360, annualRatePpm: 40_000, amountMinor: 1_800_000 }
  for (let n = 0; n < 20; n++) {
    await act(ben, await requestLoan(ana, ben, { ...terms, alreadyFunded: true }), 'approve')
  }
  const { text, body } = await ana.get('/loans').expect(200)
  expect([body.items.length, text.length < 15_000]).toEqual([20, true])
})

test('weak currencies take ordinary sums', async () => {
  expect((await requestLoan(ana, ben, { currency: 'IDR', amountMinor: 350_000_000 })).balanceMinor).toBe(350_000_000)
  const { body } = await ana.post('/loans', {
    role: 'lender',
    shareLink: true,
    ...loanTerms({ currency: 'IDR', amountMinor: 1_000_000_001 }),
  })
  expect(body.fields.amountMinor).toMatch(/10\s000\s000\sIDR/)
})

describe('settling up', () => {
  let car, lunch, tickets
  const path = (other) => `/balances/${other.id}`
  const settle = async (person, other, step, body) =>
    balanceSchema.parse((await person.post(`${path(other)}/settle-up${step}`, { currency: 'USD', ...body }).expect(200)).body)
  const balances = () => Promise.all([car, lunch, tickets].map(async (loan) => (await read(ana, loan)).balanceMinor))

  beforeEach(async () => {
    lunch = await repayingLoan(ana, ben, { amountMinor: 2000 })
    car = await repayingLoan(ana, ben, { startDate: dayFromNow(-5) })
    tickets = await repayingLoan(ben, ana, { amountMinor: 31000 })
  })

  test('sets off the oldest loan first in one step, and is reversed only whole', async () => {
    const [before] = balanceSchema.parse(await get(ana, path(ben))).currencies
    expect(before).toMatchObject({ youOweMinor: 32000, owedToYouMinor: 31000, settleUp: { amountMinor: 31000 } })
    const [{ proposal }] = (await settle(ana, ben, '')).currencies
    expect([proposal.byYou, await inbox(ben)]).toEqual([true, ['review_settle_up 31000']])
    expect(await refusal(ana.post(`${path(ben)}/settle-up/accept`, { currency: 'USD' }))).toBe('403 not_your_turn')
    expect(await refusal(ben.post(`${path(ana)}/settle-up`, { currency: 'USD' }))).toBe('409 wrong_state')

    const after = await settle(ben, ana, '/accept', { proposalId: proposal.id })
    expect(after)
      .toMatchObject({ currencies: [{ youOweMinor: 0, owedToYouMinor: 1000 }], setOffs: [{ id: proposal.id, amountMinor: 31000 }] })
    expect([await balances(), await inbox(ben)]).toEqual([[0, 1000, 0], []])
    expect(await refusal(ana.post(`/loans/${car.id}/corrections`, { paymentId: proposal.id, amountMinor: 0 }))).toBe('409 wrong_state')
    expect((await read(ben, car)).actions).toEqual(['correct'])

    await settle(ben, ana, '', { reverses: proposal.id })
    expect((await settle(ana, ben, '/accept')).setOffs).toEqual([])
    expect([await balances(), (await read(ana, car)).state]).toEqual([[30000, 2000, 31000], 'repaying'])
  })

  test('is voided by a new entry on any of its loans, and leaves out a loan with an open mark', async () => {
    await settle(ana, ben, '')
    await act(ana, lunch, 'installments/0/paid')
    expect([await inbox(ben), await refusal(ben.post(`${path(ana)}/settle-up/accept`, { currency: 'USD' }))])
      .toEqual([['confirm_payment 666'], '409 stale_terms'])
    expect((await settle(ben, ana, '')).currencies[0].settleUp.amountMinor).toBe(30000)
  })

  test.each(['car', 'tickets'])('that an entry on the %s voids is told to both, and stands once in the history', async (name) => {
    await settle(ana, ben, '')
    await act(name === 'car' ? ben : ana, { car, tickets }[name], 'installments/0/record', { amountMinor: 100 })
    const voidings = (types) => types.filter((type) => type === 'settle_up_voided').length
    const histories = await Promise.all([car, lunch, tickets].map(async (loan) => (await history(ana, loan)).map(({ type }) => type)))
    expect([await newsOf(ana), await newsOf(ben), ...histories].map(voidings)).toEqual([1, 1, 1, 0, 0])
  })

  test.each([['/decline', false], ['/withdraw', true]])('ends with %s and changes nothing', async (step, isOwn) => {
    await settle(ana, ben, '')
    expect((await (isOwn ? settle(ana, ben, step) : settle(ben, ana, step))).currencies[0].proposal).toBeUndefined()
    expect([await balances(), await inbox(ben)]).toEqual([[30000, 2000, 31000], []])
  })

  test('and a rival payment never both count against one balance', async () => {
    await settle(ana, ben, '')
    const rivals = [
      ben.post(`${path(ana)}/settle-up/accept`, { currency: 'USD' }),
      ana.post(`/loans/${tickets.id}/installments/0/record`, { amountMinor: 500 }),
    ]
    expect((await Promise.all(rivals)).map(({ status }) => status).sort()).toEqual([200, 409])
    expect((await read(ana, tickets)).overpaidMinor).toBe(0)
  })

  test('is nobody else’s to see', async () => {
    const eve = await server.person('eve')
    expect([await refusal(eve.get(path(ana))), await refusal(ana.get(path(ana)))]).toEqual(['404 not_found', '404 not_found'])
    expect(await refusal(eve.post(`${path(ana)}/settle-up`, { currency: 'USD' }))).toBe('404 not_found')
  })
})

test.each([
  [1, 0],
  [2, 120_000],
  [3, 40_000],
  [4, 0],
])('in story %i, the loan, its history, PDF and CSV agree on every amount and name', async (seed, annualRatePpm) => {
  let state = seed
  const below = (count) => (state = state * 48271 % 2147483647) % count
  let loan = await repayingLoan(ana, ben, {
    amountMinor: 123_400,
    installmentCount: 6,
    interval: 'week',
    startDate: dayFromNow(-25),
    annualRatePpm,
  })
  const attempt = async (person, move, body) => {
    const { status, body: answer } = await person.post(`/loans/${loan.id}/${move}`, body)
    expect(status).toBeLessThan(500)
    loan = status === 200 ? answer : loan
  }
  for (let step = 0; step < 24; step++) {
    const [row, amountMinor, paymentId] = [`installments/${below(loan.installments.length)}`, 1 + below(15000), loan.payments[below(9)]?.id]
    const moves = [
      [
        [ana, `${row}/paid`, { amountMinor, shorten: step % 3 === 0 }],
        [ben, `${row}/confirm`, step % 2 ? { amountMinor: amountMinor >> 1 } : {}],
      ],
      [[ben, `${row}/record`, { amountMinor, paidOn: dayFromNow(-below(20)) }]],
      [[ben, `${row}/waive-fee`], [ben, 'forgive', { amountMinor: 1 + below(900) }]],
      [[ana, 'corrections', { paymentId, amountMinor }], [ben, `corrections/${step % 3 ? 'accept' : 'decline'}`]],
      [[ana, 'propose', { firstDueDate: dayFromNow(below(9)), installmentCount: 1 + below(5), interval: 'week' }], [ben, 'accept-terms']],
    ]
    for (const move of moves[step < 8 ? below(4) : below(5)]) {
      await attempt(...move)
    }
  }

  const rows = (await ana.get(`/loans/${loan.id}/statement?format=csv`)).text.split('\n').map((line) => line.split(','))
  const inCsv = (name) => rows.filter(([record]) => record === name).map(([, , number, amount]) => [number - 1, Math.round(amount * 100)])
  const onRows = (name) => loan.installments.filter((line) => line[name] > 0).map((line) => [line.index, line[name]])
  expect(['installment', 'of_which_interest', 'late_fee', 'fee_waived'].map(inCsv))
    .toEqual(['amountMinor', 'interestMinor', 'feeMinor', 'waivedMinor'].map(onRows))
  expect([inCsv('payment'), inCsv('balance')])
    .toEqual([loan.payments.map(({ index, amountMinor }) => [index, amountMinor]), [[-1, loan.balanceMinor]]])
  expect(inCsv('correction_declined')).toHaveLength(loan.disagreements.length)

  const events = await history(ana, loan)
  const inHistory = (types) => events.filter(({ type }) => types.includes(type)).map(({ data }) => [data.index, data.amountMinor])
  const entered = loan.payments.filter(({ id }) => !id.startsWith('rest'))
  expect(inHistory(['payment_marked', 'payment_recorded']))
    .toEqual(entered.map((payment) => [payment.index, (payment.claimed ?? payment).amountMinor]))
  expect(inHistory(['fee_waived', 'part_forgiven'])).toEqual(loan.reliefs.map(({ index, amountMinor }) => [index, amountMinor]))
  expect(sumOf(loan.installments, (line) => line.forgivenMinor)).toBe(sumOf(inHistory(['part_forgiven']), ([, minor]) => minor))

  const pdf = pdfText((await ana.get(`/loans/${loan.id}/statement`).expect(200)).body)
  const money = (minor) => formatMoney(minor, 'USD', 'en')
  expect(pdf).toContain(`Left to pay${money(loan.balanceMinor)}`)
  for (const { amountMinor, interestMinor, feeMinor, waivedMinor, paidMinor, forgivenMinor, owedMinor } of loan.installments) {
    const cells = [
      amountMinor,
      annualRatePpm > 0 && interestMinor,
      feeMinor - waivedMinor,
      paidMinor,
      loan.forgivenMinor > 0 && forgivenMinor,
      owedMinor,
    ]
    expect(pdf.replaceAll('$', '')).toContain(cells.filter((minor) => minor !== false).map(money).join('').replaceAll('$', ''))
  }
})

test('the database refuses a deal that is out of shape', async () => {
  const { id: _id } = await requestLoan(ana, ben)
  for (const update of [
    { $set: { state: 'lost' } },
    { $unset: { charges: 1 } },
    { $set: { 'charges.0.amountMinor': '1' } },
    { $push: { entries: { type: 'gift' } } },
  ]) {
    await expect(Deal.collection.updateOne({ _id }, update)).rejects.toThrow('failed validation')
  }
})
