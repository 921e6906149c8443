import type { mongo, QueryOptions } from 'mongoose'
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

// These serve the Inbox, the plan limit and the wake-up job, and no list shows them.
const projection = { activeFor: 0, turns: 0, waitingFor: 0, waitingSince: 0, wakeAt: 0, headline: 0, revision: 0 }

/** A deal with all that its parties are shown. */
export type Shown<Row extends DealRecord> = Omit<Row, keyof typeof projection>

export const readShown = <Row extends DealRecord>(filter: { parties: string, kind: DealKind } & mongo.Document, options: QueryOptions = {}) =>
  Deal.find(filter, projection, options).lean<Shown<Row>[]>()

/** A hidden deal that opens again is listed again. */
export const notHiddenBy = (userId: string) => ({ $or: [{ open: true }, { hiddenFor: { $ne: userId } }] })

/** A person's loans or rentals: the open ones, then the closed ones, each newest first. */
export const listDeals = async <Row extends Pick<DealRecord, '_id' | 'open'>>(
  filter: { parties: string, kind: DealKind },
  { cursor, limit }: PageQuery,
  fields: Record<string, number> = projection,
) => {
  const listed = { ...filter, ...afterCursor(cursor), ...notHiddenBy(filter.parties) }
  const deals = await Deal.find(listed, fields, { sort: { open: -1, _id: -1 }, limit: limit + 1 }).lean<Row[]>()
  return toPage(deals, limit, (deal) => [deal.open, deal._id])
}
