import { newLoanSchema, privateItemInputSchema, type LoanAction, type LoanRole } from '@slr/contract'
import { languages, problemTexts } from '@slr/lang'
import * as rules from '@slr/rules'

const attempt = (work: () => unknown) => {
  try {
    return work()
  } catch (error) {
    return `refused: ${(error as Error).message}`
  }
}

const loanLife = (amountMinor: number, installmentCount: number, interval: 'week' | 'two_weeks' | 'month') => {
  const start = '2027-01-31'
  const terms = newLoanSchema.parse({ role: 'lender', amountMinor, currency: 'EUR', startDate: start, installmentCount, interval, lateFeeMinor: 500, graceDays: 2 })
  const moves: [LoanRole, LoanAction, number, object?][] = [
    ['borrower', 'approve', 0],
    ['lender', 'funds-sent', 0],
    ['borrower', 'funds-received', 1],
    ['borrower', 'paid', 20, { amountMinor: 40 }],
    ['lender', 'confirm', 45],
    ['borrower', 'paid', 50],
    ['lender', 'not-received', 51],
    ['lender', 'waive-fee', 52],
    ['lender', 'forgive', 90],
  ]
  let loan = rules.offerLoan('lender', terms, 'UTC', start)
  return moves.map(([role, action, days, body = {}], step) => {
    const today = rules.addDays(start, days)
    const moved = rules.makeLoanMove(loan, { role, action, body, index: 0, today, now: `${today}T12:00:00.000Z`, newId: `payment-${step}` })
    loan = moved.loan
    return [moved.standing, moved.event, rules.explainBalance(moved.standing), rules.loanMoves.actions(moved, role)]
  })
}

const trackedBill = (schedule: string) => {
  const now = '2027-01-31T12:00:00.000Z'
  const input = privateItemInputSchema.parse({ title: ' Loyer ', amountMinor: 1, currency: 'EUR', direction: 'owed_by_me', category: 'debt', schedule, nextDue: '2027-01-31' })
  const done = rules.markItemDone(rules.newItem('item', input, now), now, { id: 'payment', paidOn: '2027-01-31' })
  return rules.readBackup(rules.writeBackup([done], now))
}

/** What the rules say of a spread of inputs. This engine has no `Intl`, so what formats by locale or zone is left out. */
const samples = {
  loans: [loanLife(30_000, 3, 'month'), loanLife(100_001, 7, 'two_weeks'), loanLife(10_000_000, 60, 'week')],
  badLoan: attempt(() => loanLife(2, 3, 'month')),
  repeats: (['week', 'two_weeks', 'month', 'year'] as const).map((interval) => [0, 1, 2, 13].map((n) => rules.nthRepeat('2028-02-29', interval, n))),
  decimals: rules.currencyCodes.map(rules.currencyDecimals),
  quotes: (['day', 'week', 'month'] as const).map((period) => rules.quoteRental({ priceMinor: 4500, period }, { startDate: '2027-10-30', endDate: '2027-12-01' })),
  tracker: ['once', 'weekly', 'monthly', 'yearly'].map(trackedBill),
  search: ['Schwanthalerhöhe', 'FÜRSTENRIED', 'Berg am (Laim)', 'Москва'].map(rules.searchText),
  texts: languages.map((language) => problemTexts(language, 'too_long', { max: 80 })),
}

// Both runs supply `print`. ASCII keeps the comparison clear of terminal encodings.
declare const print: (text: string) => void
print(JSON.stringify(samples).replace(/[^ -~]/g, (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`))
