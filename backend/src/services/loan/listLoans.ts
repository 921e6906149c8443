import type { PageQuery } from '@slr/contract'
import { isBeingCollected } from '@slr/rules'
import type { LoanDeal } from '@/models/Loan'
import { listDeals, readShown } from '@/services/deal/listDeals'

export const listLoans = (userId: string, query: PageQuery) => listDeals<LoanDeal>({ parties: userId, kind: 'loan' }, query)

/** The loans that count toward a person's totals. */
export const listRepayingLoans = async (userId: string) =>
  (await readShown<LoanDeal>({ parties: userId, kind: 'loan', open: true, state: 'repaying' })).filter(isBeingCollected)
