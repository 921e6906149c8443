import { z } from 'zod'
import type { PageQuery } from '@slr/contract'
import { isBeingCollected } from '@slr/rules'
import { Loan } from '@/models/Loan'
import { readCursor, toPage } from '@/utils/paging'

const position = z.tuple([z.boolean(), z.string()])

const afterCursor = (cursor?: string) => {
  const [open, id] = readCursor(cursor, position) ?? []
  if (!id) {
    return {}
  }
  return open ? { $nor: [{ open, _id: { $gte: id } }] } : { open, _id: { $lt: id } }
}

/** A person's loans: the open ones, then the closed ones, each newest first. */
export const listLoans = async (userId: string, { cursor, limit }: PageQuery) => {
  const loans = await Loan.find({ parties: userId, ...afterCursor(cursor) }).sort({ open: -1, _id: -1 }).limit(limit + 1).lean()
  return toPage(loans, limit, (loan) => [loan.open, loan._id])
}

/** The loans that count toward a person's totals. */
export const listRepayingLoans = async (userId: string) => (await Loan.find({ parties: userId, open: true, state: 'repaying' }).lean()).filter(isBeingCollected)
