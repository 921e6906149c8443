/** The body of a request to borrow 300.00 from today, in three monthly installments. */
export const loanRequest = (lender: { username: string }) => ({
  role: 'borrower',
  counterpartyUsername: lender.username,
  amountMinor: 30000,
  currency: 'USD',
  startDate: new Date().toISOString().slice(0, 10),
  installmentCount: 3,
  interval: 'month',
} as const)
