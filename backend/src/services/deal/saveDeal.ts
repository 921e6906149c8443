import { isDeepStrictEqual } from 'node:util'
import { Deal, type DealRecord } from '@/models/Deal'
import { setOrUnset, type Tx } from '@/models/transaction'

type Stamp = 'waitingFor' | 'waitingSince' | 'createdAt' | 'updatedAt'
export type UnsavedDeal<Row extends DealRecord> = Omit<Row, Stamp>

const waitingFor = (deal: Pick<DealRecord, 'turns'>) => deal.turns.map(({ userId }) => userId)

export const insertDeal = <Row extends DealRecord>(tx: Tx, fields: UnsavedDeal<Row>) => {
  const deal = { ...fields, waitingFor: waitingFor(fields), waitingSince: tx.now, createdAt: tx.now, updatedAt: tx.now } as Row
  tx.insert(Deal, deal)
  return deal
}

/** Of a list that has only grown, as a ledger does, only the new items are sent. */
const changesTo = (field: string, before: unknown, value: unknown): [path: string, value: unknown][] => {
  if (Array.isArray(before) && Array.isArray(value) && before.length > 0 && before.every((item, position) => item === value[position])) {
    return value.slice(before.length).map((item, offset) => [`${field}.${before.length + offset}`, item])
  }
  return isDeepStrictEqual(value, before) ? [] : [[field, value]]
}

/**
 * Writes the fields that differ; `undefined` removes one.
 * If another transaction changed the deal since `before` was read, this one starts over.
 */
export const saveDeal = <Row extends DealRecord>(tx: Tx, before: Row, changes: Partial<Row>): Row => {
  const deal: Row = { ...before, ...changes, updatedAt: tx.now }
  if (!isDeepStrictEqual(deal.turns, before.turns)) {
    deal.waitingFor = waitingFor(deal)
    deal.waitingSince = tx.now
  }
  const touched = (Object.keys(deal) as (keyof Row & string)[]).filter((field) => deal[field] !== before[field])
  const changed = touched.flatMap((field) => changesTo(field, before[field], deal[field]))
  tx.revise(Deal, deal._id, setOrUnset([...changed, ['updatedAt', tx.now]]))
  return deal
}
