import type { Routes } from '../types'

export type LoanParams = {
  Loans: undefined
  Loan: { id: string }
}

export const loanRoutes: Routes<LoanParams> = {}
