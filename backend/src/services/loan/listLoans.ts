import { z } from 'zod'
import type { PageQuery } from '@slr/contract'
import { figuresOn, isBeingCollected, summarizeLoan } from '@slr/rules'
import { Deal, type DealRecord } from '@/models/Deal'
import { Loan, type LoanDeal } from '@/models/Loan'
import { lookupFirst } from '@/models/transaction'
import { notHiddenBy } from '@/services/deal/hideDeal'
import { readCursor, toPage } from '@/utils/paging'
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
const briefFields = [...ownFields, 'terms.startDate' as const, 'invite.expiresAt' as const]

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

/** The open ones, then the closed ones, each newest first. */
const openFirst = lookupFirst<DealRecord, Brief>(Deal, { open: -1, _id: -1 }, briefFields)

const position = z.tuple([z.boolean(), z.string()])

const afterCursor = (cursor?: string) => {
  const [open, id] = readCursor(cursor, position) ?? []
  if (!id) {
    return {}
  }
  return open ? { $nor: [{ open, _id: { $gte: id } }] } : { open, _id: { $lt: id } }
}

export const listLoans = async (userId: string, { cursor, limit }: PageQuery) => {
  const loans = await openFirst({ parties: userId, kind: 'loan', ...afterCursor(cursor), ...notHiddenBy(userId) }, limit + 1)
  const page = toPage(loans, limit, (loan) => [loan.open, loan._id])
  return { ...page, items: await withFigures(page.items) }
}

/** The loans that count toward a person's totals. */
export const listRepayingLoans = async (userId: string) => {
  const loans = await Loan.find({ parties: userId, open: true, state: 'repaying' }, briefFields.join(' ')).lean<Brief[]>()
  return (await withFigures(loans)).filter(isBeingCollected)
}

const MOST_BETWEEN_TWO = 200

export const betweenTwo = (userId: string, otherId: string) => ({ parties: userId, $and: [{ parties: otherId }] })

export const listLoansBetween = async (userId: string, otherId: string) =>
  withFigures(await openFirst({ ...betweenTwo(userId, otherId), kind: 'loan' }, MOST_BETWEEN_TWO))
