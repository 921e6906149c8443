import { loanIntervalSchema, newLoanSchema, privateItemInputSchema, type LoanAction, type LoanRole, type LoanTerms } from '@slr/contract'
import { languages, problemTexts } from '@slr/lang'
import * as rules from '@slr/rules'

const attempt = (work: () => unknown) => {
  try {
    return work()
  } catch (error) {
    return `refused: ${(error as Error).message}`
  }
}

const live = (terms: LoanTerms, moves: [LoanRole, LoanAction, number, object?][]) => {
  const start = terms.startDate
  let loan = rules.offerLoan('lender', terms, 'UTC', start)
  return moves.map(([role, action, days, body = {}], step) => {
    const today = rules.addDays(start, days)
    const moved = rules.makeLoanMove(loan, { role, action, body, index: 0, today, now: `${today}T12:00:00.000Z`, newId: `payment-${step}` })
    loan = moved.loan
    return [moved.standing, moved.event, rules.explainBalance(moved.standing), rules.loanMoves.actions(moved, role)]
  })
}

const loanLife = (amountMinor: number, installmentCount: number, interval: 'week' | 'two_weeks' | 'month') => {
  const start = '2027-01-31'
  const terms = newLoanSchema.parse({
    role: 'lender',
    amountMinor,
    currency: 'EUR',
    startDate: start,
    installmentCount,
    interval,
    lateFeeMinor: 500,
    graceDays: 2,
  })
  return live(terms, [
    ['borrower', 'approve', 0],
    ['lender', 'funds-sent', 0],
    ['borrower', 'funds-received', 1],
    ['borrower', 'paid', 20, { amountMinor: 40 }],
    ['lender', 'confirm', 45],
    ['borrower', 'paid', 50],
    ['lender', 'not-received', 51],
    ['lender', 'waive-fee', 52],
    ['lender', 'forgive', 90],
  ])
}

const withInterest = (amountMinor: number, annualRatePpm: number, installmentCount: number) =>
  newLoanSchema.parse({
    role: 'lender',
    amountMinor,
    currency: 'EUR',
    startDate: '2027-01-31',
    installmentCount,
    interval: 'month',
    annualRatePpm,
  })

/** The engines must agree with the published figures, and not only with each other. */
const published = (terms: LoanTerms, paymentMinor: number, interests: number[]) => {
  const { installments } = rules.previewOffer(terms, terms.startDate)
  if (installments[0]?.amountMinor !== paymentMinor || interests.some((minor, n) => installments[n]?.interestMinor !== minor)) {
    throw new Error(`The schedule at ${terms.annualRatePpm} ppm is not the published one`)
  }
  return installments
}

const interestLife = (terms: LoanTerms) => live(terms, [
  ['borrower', 'approve', 0],
  ['lender', 'funds-sent', 0],
  ['borrower', 'funds-received', 1],
  ['lender', 'record', 12, { amountMinor: Math.floor(terms.amountMinor / 3), shorten: true }],
  ['borrower', 'propose', 20, { skipIndex: 0 }],
  ['lender', 'accept-terms', 21],
  ['lender', 'correct', 40, { paymentId: 'payment-3', amountMinor: 100 }],
  ['borrower', 'accept-correction', 41],
  ['lender', 'forgive', 90],
])

const trackedBill = (schedule: string) => {
  const now = '2027-01-31T12:00:00.000Z'
  const input = privateItemInputSchema.parse({
    title: ' Loyer ',
    amountMinor: 1,
    currency: 'EUR',
    direction: 'owed_by_me',
    category: 'debt',
    schedule,
    nextDue: '2027-01-31',
  })
  const done = rules.markItemDone(rules.newItem('item', input, now), now, { id: 'payment', paidOn: '2027-01-31' })
  return rules.readBackup(rules.writeBackup([done], now))
}

/** What the rules say of a spread of inputs. This engine has no `Intl`, so what formats by locale or zone is left out. */
const samples = {
  loans: [loanLife(30_000, 3, 'month'), loanLife(100_001, 7, 'two_weeks'), loanLife(10_000_000, 60, 'week')],
  published: [
    published(withInterest(10_000, 94_822, 6), 1713, [79, 66, 53, 40, 27, 13]),
    published(withInterest(80_000, 120_000, 12), 7108, [800]),
  ],
  interest: [interestLife(withInterest(1_800_000, 40_000, 57)), interestLife(withInterest(10_000_000, 360_000, 360))],
  badLoan: attempt(() => loanLife(2, 3, 'month')),
  repeats: loanIntervalSchema.options.map((interval) => [0, 1, 2, 13].map((n) => rules.nthRepeat('2028-02-29', interval, n))),
  decimals: rules.currencyCodes.map(rules.currencyDecimals),
  quotes: (['day', 'week', 'month'] as const)
    .map((period) => rules.quoteRental({ priceMinor: 4500, period }, { startDate: '2027-10-30', endDate: '2027-12-01' })),
  tracker: ['once', 'weekly', 'monthly', 'yearly'].map(trackedBill),
  search: ['Schwanthalerhöhe', 'FÜRSTENRIED', 'Berg am (Laim)', 'Москва'].map(rules.searchText),
  texts: languages.map((language) => problemTexts(language, 'too_long', { max: 80 })),
}

// Both runs supply `print`. ASCII keeps the comparison clear of terminal encodings.
declare const print: (text: string) => void
print(JSON.stringify(samples).replace(/[^ -~]/g, (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`))
