import DataLoader from 'dataloader'
import type { ClientSession, Model } from 'mongoose'
import type { Snapshot } from './Snapshot'
import type { Tx } from './Tx'

interface Read<Result> {
  session(session: ClientSession): unknown
  exec(): Promise<Result>
}

const runOn = <Result>(snapshot: Snapshot | undefined, query: Read<Result>) => (snapshot
  ? snapshot.run((session) => {
      query.session(session)
      return query.exec()
    })
  : query.exec())

/** Runs a query in a transaction, or outside any where there is none. */
export const readIn = <Result>(tx: Tx | undefined, query: Read<Result>) => runOn(tx?.snapshot, query)

// Keys are gathered for one turn of the event loop, which costs a lone request nothing.
const gathering = { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate }
const outside = {}

/**
 * A read that requests in flight make together, since a round trip costs far more than a row.
 * `find` gets the rows for all their keys, and `belongs` says whose each is. Callers may share a row, so none may change it.
 */
export const defineLookup = <Key, Row>(find: (keys: Key[]) => Read<Row[]>, belongs: (row: Row, key: Key) => boolean) => {
  const loaders = new WeakMap<object, DataLoader<Key, Row[]>>()

  return (key: Key, tx?: Tx) => {
    const snapshot = tx?.snapshot
    const loader = loaders.get(snapshot ?? outside) ?? new DataLoader(async (keys: readonly Key[]) => {
      const rows = await runOn(snapshot, find([...keys]))
      return keys.map((asked) => rows.filter((row) => belongs(row, asked)))
    }, gathering)
    loaders.set(snapshot ?? outside, loader)
    return loader.load(key)
  }
}

const idLookups = new Map<object, (id: string, tx?: Tx) => Promise<unknown[]>>()

export const readById = async <Row extends { _id: string }>(model: Model<Row>, id: string, tx?: Tx) => {
  const lookUp = idLookups.get(model) ?? defineLookup((ids: string[]) => model.find().where('_id').in(ids).lean<Row[]>(), ({ _id }, asked) => _id === asked)
  idLookups.set(model, lookUp)
  return (await lookUp(id, tx))[0] as Row | undefined
}
