import { z } from 'zod'
import type { DealKind, PageQuery } from '@slr/contract'
import { Deal, type DealRecord } from '@/models/Deal'
import { readCursor, toPage } from '@/utils/paging'

const position = z.tuple([z.boolean(), z.string()])

const afterCursor = (cursor?: string) => {
  const [open, id] = readCursor(cursor, position) ?? []
  if (!id) {
    return {}
  }
  return open ? { $nor: [{ open, _id: { $gte: id } }] } : { open, _id: { $lt: id } }
}

/** A hidden deal that opens again is listed again. */
export const notHiddenBy = (userId: string) => ({ $or: [{ open: true }, { hiddenFor: { $ne: userId } }] })

/** A person's loans or rentals: the open ones, then the closed ones, each newest first. */
export const listDeals = async <Row extends Pick<DealRecord, '_id' | 'open'>>(
  filter: { parties: string, kind: DealKind },
  { cursor, limit }: PageQuery,
  fields: Record<string, number>,
) => {
  const listed = { ...filter, ...afterCursor(cursor), ...notHiddenBy(filter.parties) }
  const deals = await Deal.find(listed, fields, { sort: { open: -1, _id: -1 }, limit: limit + 1 }).lean<Row[]>()
  return toPage(deals, limit, (deal) => [deal.open, deal._id])
}
