import type { LoanRole } from '@slr/contract'
import type { Routes } from '../types'

export type LoanParams = {
  Loans: undefined
  Loan: { id: string }
  /** `debtId` names a Tracker debt to start from. */
  NewLoan: { role?: LoanRole, username?: string, debtId?: string } | undefined
  EditLoan: { id: string }
  ReviseLoan: { id: string }
  PayTo: undefined
  Balance: { userId: string }
}

export const loanRoutes: Routes<LoanParams> = {
  Loans: { path: 'loans' },
  NewLoan: { path: 'loans/new' },
  Loan: { path: 'loans/:id' },
  EditLoan: { path: 'loans/:id/edit' },
  ReviseLoan: { path: 'loans/:id/terms' },
  PayTo: { path: 'how-to-pay-me' },
  Balance: { path: 'balances/:userId' },
}
