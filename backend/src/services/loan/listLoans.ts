import type { PageQuery } from '@slr/contract'
import { isBeingCollected } from '@slr/rules'
import { Loan, type LoanDeal } from '@/models/Loan'
import { listDeals } from '@/services/deal/listDeals'

export const listLoans = (userId: string, query: PageQuery) => listDeals<LoanDeal>({ parties: userId, kind: 'loan' }, query)

/** The loans that count toward a person's totals. */
export const listRepayingLoans = async (userId: string) => (await Loan.find({ parties: userId, open: true, state: 'repaying' }).lean()).filter(isBeingCollected)
