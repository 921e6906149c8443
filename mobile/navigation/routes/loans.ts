import type { LoanRole } from '@slr/contract'
import { lazyScreen } from '../lazyScreen'
import type { Routes } from '../types'

export type LoanParams = {
  Loans: undefined
  Loan: { id: string }
  NewLoan: { role?: LoanRole, username?: string } | undefined
  EditLoan: { id: string }
  ReviseLoan: { id: string }
}

export const loanRoutes: Routes<LoanParams> = {
  Loans: { path: 'loans', screen: lazyScreen(() => import('@/screens/loans/LoansScreen')) },
  NewLoan: { path: 'loans/new', screen: lazyScreen(() => import('@/screens/loans/NewLoanScreen')) },
  Loan: { path: 'loans/:id', screen: lazyScreen(() => import('@/screens/loans/LoanScreen')) },
  EditLoan: { path: 'loans/:id/edit', screen: lazyScreen(() => import('@/screens/loans/EditLoanScreen')) },
  ReviseLoan: { path: 'loans/:id/terms', screen: lazyScreen(() => import('@/screens/loans/ReviseLoanScreen')) },
}
