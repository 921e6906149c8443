import type { mongo } from 'mongoose'
import type { PageQuery } from '@slr/contract'
import { figuresOn, isBeingCollected, summarizeLoan } from '@slr/rules'
import { Deal } from '@/models/Deal'
import type { LoanDeal } from '@/models/Loan'
import { listDeals } from '@/services/deal/listDeals'
import { loanFactsAt, momentIn } from './findLoan'

const ownFields = [
  'open',
  'creatorId',
  'creatorRole',
  'parties',
  'state',
  'timeZone',
  'headline',
  'summary',
  'fundsDisputed',
  'departed',
  'closedAlone',
  'settleUp',
  'createdAt',
  'updatedAt',
] as const
const projection = Object.fromEntries([...ownFields, 'terms.startDate', 'invite.expiresAt'].map((field) => [field, 1]))

type Brief = Pick<LoanDeal, '_id' | (typeof ownFields)[number]> & { terms: { startDate: string }, invite?: { expiresAt: Date } }

/** A loan with today's figures, and without its charges and entries. */
export type BriefLoan = Brief & Pick<LoanDeal['summary'], 'figures'>

/** Only a loan whose summary time has overtaken, and which has not woken yet, is read whole. */
const withFigures = async (loans: Brief[]) => {
  const figures = new Map(loans.map((loan) => [loan._id, figuresOn(loan.summary, momentIn(loan).today)]))
  const stale = loans.flatMap(({ _id }) => (figures.get(_id) ? [] : [_id]))
  for await (const loan of stale.length > 0 ? Deal.find({ _id: { $in: stale } }).lean<LoanDeal[]>().cursor({ batchSize: 10 }) : []) {
    figures.set(loan._id, summarizeLoan(loanFactsAt(loan)).figures)
  }
  return loans.map((loan): BriefLoan => ({ ...loan, figures: figures.get(loan._id) ?? loan.summary.figures }))
}

export const listLoans = async (userId: string, query: PageQuery) => {
  const page = await listDeals<Brief>({ parties: userId, kind: 'loan' }, query, projection)
  return { ...page, items: await withFigures(page.items) }
}

const readBriefly = async (filter: mongo.Document, options = {}) =>
  withFigures(await Deal.find({ ...filter, kind: 'loan' }, projection, options).lean<Brief[]>())

/** The loans that count toward a person's totals. */
export const listRepayingLoans = async (userId: string) =>
  (await readBriefly({ parties: userId, open: true, state: 'repaying' })).filter(isBeingCollected)

const MOST_BETWEEN_TWO = 200

export const betweenTwo = (userId: string, otherId: string) => ({ parties: userId, $and: [{ parties: otherId }] })

/** Two people's loans: the open ones, then the closed ones, each newest first. */
export const listLoansBetween = (userId: string, otherId: string) =>
  readBriefly(betweenTwo(userId, otherId), { sort: { open: -1, _id: -1 }, limit: MOST_BETWEEN_TWO })
