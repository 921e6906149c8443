import { setTimeout as sleep } from 'node:timers/promises'
import mongoose, { mongo, type Model } from 'mongoose'
import { errorFacts, logger } from '@/config/logger'

type Operation = 'insert' | 'update' | 'replace' | 'delete'
type Change =
  | mongo.ChangeStreamInsertDocument
  | mongo.ChangeStreamUpdateDocument
  | mongo.ChangeStreamReplaceDocument
  | mongo.ChangeStreamDeleteDocument

const inserts: Operation[] = ['insert']
const changes: Operation[] = ['update', 'replace', 'delete']

const listeners: { collection: string, operations: Operation[], hear: (change: Change) => unknown }[] = []
const gapListeners: (() => void)[] = []

/** Hears of each record that any server inserts. Call it while modules load. */
export const onInsert = <Row>(model: Model<Row>, hear: (row: Row) => unknown) => {
  listeners.push({
    collection: model.collection.name,
    operations: inserts,
    hear: (change) => 'fullDocument' in change && hear(change.fullDocument as Row),
  })
}

/** Hears the id of each record that any server changes or deletes. Call it while modules load. */
export const onChange = <Row>(model: Model<Row>, hear: (id: string) => unknown) => {
  listeners.push({
    collection: model.collection.name,
    operations: changes,
    hear: (change) => hear(String(change.documentKey._id)),
  })
}

/** Hears that changes may have been missed while the database was away. */
export const onGap = (hear: () => void) => {
  gapListeners.push(hear)
}

const dispatch = (change: Change) => {
  for (const { collection, operations, hear } of listeners) {
    if (collection === change.ns.coll && operations.includes(change.operationType)) {
      Promise.resolve(change).then(hear).catch((error: unknown) => logger.error('A change listener failed', errorFacts(error)))
    }
  }
}

/** A pause after each batch, in milliseconds, so that a busy server does not ask once for every commit. */
const GATHER_FOR = 10

const heardFields = { operationType: 1, 'ns.coll': 1, documentKey: 1, fullDocument: 1 }

const openStream = async () => {
  const database = mongoose.connection.getClient().db(mongoose.connection.name)
  const { operationTime } = await database.command({ ping: 1 })
  // Two clauses and not one for each listener, since the database tries them all on every write.
  const wanted = [inserts, changes].map((kinds) => ({
    operationType: { $in: kinds },
    'ns.coll': { $in: [...new Set(listeners.filter(({ operations }) => operations === kinds).map(({ collection }) => collection))] },
  }))
  return database.watch<mongo.Document, Change>([{ $match: { $or: wanted } }, { $project: heardFields }], {
    startAtOperationTime: operationTime,
  })
}

/** Follows the database's one change stream until the returned function is called. */
export const followChanges = async () => {
  let stream: Awaited<ReturnType<typeof openStream>> | undefined = await openStream()
  let stopped = false

  const follow = async () => {
    while (!stopped) {
      try {
        if (!stream) {
          stream = await openStream()
          gapListeners.forEach((hear) => hear())
        }
        for await (const change of stream) {
          dispatch(change)
          if (stream.bufferedCount() === 0) {
            await sleep(GATHER_FOR)
          }
        }
      } catch (error) {
        if (!stopped) {
          logger.warn('The change stream broke', errorFacts(error))
          await sleep(500)
        }
      }
      stream = undefined
    }
  }
  void follow()

  return async () => {
    stopped = true
    await stream?.close()
  }
}
