import DataLoader from 'dataloader'
import type { ClientSession, Model, mongo, QueryFilter } from 'mongoose'
import { Lock, newLockRevision } from '../Lock'
import { openFields, sealFields } from '../sealedFields'
import { readAll } from './readAll'
import type { Revised, Tx } from './Tx'

interface Read<Result> {
  session(session: ClientSession): unknown
  exec(): Promise<Result>
}

/** Runs a query in a transaction, or outside any where there is none. */
export const readIn = <Result>(tx: Tx | undefined, query: Read<Result>) => {
  if (!tx) {
    return query.exec()
  }
  return tx.snapshot.run((session) => {
    query.session(session)
    return query.exec()
  })
}

interface Lookup<Key, Row, Field extends keyof Row> {
  /** Matches the rows of all these keys. */
  filter: (keys: Key[]) => QueryFilter<Row>
  belongs: (row: Pick<Row, Field>, key: Key) => boolean
  /** Defaults to all that the schema selects. */
  fields?: Field[]
}

/** Keys are gathered for one turn of the event loop. */
export const gathering = { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate }
// Few, so that the database works on one command while the server reads another's answer.
const LISTS_TOGETHER = 8
const outside = {}

const hiddenFields = ({ schema }: { schema: { paths: Record<string, { options: { select?: unknown } }> } }) =>
  Object.entries(schema.paths).flatMap(([path, { options }]) => (options.select === false ? [path] : []))

/**
 * A read that the requests in flight make together, since a round trip costs far more than a row.
 * They may share a row, so none may change it.
 */
export const defineLookup = <Key, Row extends object, Field extends keyof Row = keyof Row>(
  model: Model<Row>,
  lookup: Lookup<Key, Row, Field>,
) => {
  type Found = Pick<Row, Field>
  const { name } = model.collection
  const projection = Object.fromEntries(lookup.fields?.map((field) => [field, 1]) ?? hiddenFields(model).map((field) => [field, 0]))
  const loaders = new WeakMap<object, DataLoader<Key, Found[]>>()

  return (key: Key, tx?: Tx) => {
    const snapshot = tx?.snapshot
    const loader = loaders.get(snapshot ?? outside) ?? new DataLoader(async (keys: readonly Key[]) => {
      const read = (session?: ClientSession) =>
        readAll<Found>(name, { filter: sealFields(name, lookup.filter([...keys]) as mongo.Document), projection }, session)
      const rows = (await (snapshot ? snapshot.run(read) : read())).map((row) => openFields(name, row))
      return keys.map((asked) => rows.filter((row) => lookup.belongs(row, asked)))
    }, gathering)
    loaders.set(snapshot ?? outside, loader)
    return loader.load(key)
  }
}

/** A lookup of the rows whose field has one value, and which also match `others`. */
export const lookupBy = <Row extends object>(model: Model<Row>, field: keyof Row & string, others: QueryFilter<NoInfer<Row>> = {}) =>
  defineLookup(model, {
    filter: (values: string[]) => ({ [field]: { $in: values }, ...others }) as QueryFilter<Row>,
    belongs: (row, value) => row[field] === value,
  })

/** A lookup of the first rows that match a filter, in an order that an index gives. Those in flight go as one command. */
export const lookupFirst = <Row extends object, Found = Row>(
  model: Model<Row>,
  sort: Record<string, 1 | -1>,
  fields: NoInfer<keyof Found | `${keyof Found & string}.${string}`>[],
) => {
  const { name } = model.collection
  const projection = Object.fromEntries(fields.map((field) => [field, 1]))
  const loader = new DataLoader(async (lists: readonly { filter: QueryFilter<Row>, limit: number }[]) => {
    const [first = [], ...others] = lists.map(({ filter, limit }, list) => [
      { $match: sealFields(name, filter as mongo.Document) },
      { $sort: sort },
      { $limit: limit },
      { $project: { ...projection, list: { $literal: list } } },
    ])
    const stages = [...first, ...others.map((pipeline) => ({ $unionWith: { coll: name, pipeline } }))]
    const rows = await readAll<Found & { list: number }>(name, { pipeline: stages })
    return lists.map((_, list): Found[] => rows.filter((row) => row.list === list).map((row) => openFields(name, row)))
  }, { ...gathering, maxBatchSize: LISTS_TOGETHER })
  return (filter: QueryFilter<Row>, limit: number) => loader.load({ filter, limit })
}

const idLookups = new Map<object, (id: string, tx?: Tx) => Promise<unknown[]>>()

export const readById = async <Row extends { _id: string }>(model: Model<Row>, id: string, tx?: Tx) => {
  const lookUp = idLookups.get(model) ?? lookupBy(model, '_id')
  idLookups.set(model, lookUp)
  return (await lookUp(id, tx))[0] as Row | undefined
}

/** Reads a record that is only ever changed by `tx.revise`. That checks its revision, so this read need not begin the transaction. */
export const readRevised = async <Row extends Revised>(model: Model<Row>, id: string, tx?: Tx) => {
  if (!tx || tx.snapshot.begun) {
    return readById(model, id, tx)
  }
  const row = await readById(model, id)
  if (row && !tx.revisionsRead.has(id)) {
    tx.revisionsRead.set(id, row.revision ?? null)
  }
  return row
}

/**
 * As `tx.lock`, but taken once and before the reads that it guards, which then need no transaction:
 * the work starts over if another takes this lock between now and the commit.
 */
export const lockAhead = async (tx: Tx, name: string) => {
  const lock = await readById(Lock, name)
  const { revision } = lock ?? { revision: newLockRevision() }
  if (!lock) {
    tx.update(Lock, { _id: name }, { $setOnInsert: { revision } }, { upsert: true })
  }
  tx.revisionsRead.set(name, revision ?? null)
  tx.revise(Lock, name, { $set: { at: new Date() } })
}
