import mongoose, { mongo, type ClientSession, type Model, type QueryFilter, type UpdateQuery } from 'mongoose'
import { clock } from '@/utils/clock'
import { requireDatabase } from '@/utils/databaseWatch'
import { Lock } from './Lock'

/**
 * One durable transaction. Reads pass `tx.session`. Writes are queued and sent together in one
 * command at the end, so reads do not see them before a `flush`, and no schema default is applied.
 */
export class Tx {
  readonly now = clock.now()
  readonly session: ClientSession
  readonly followUps: (() => void)[] = []
  private writes: mongo.AnyClientBulkWriteModel<mongo.Document>[] = []

  constructor(session: ClientSession) {
    this.session = session
  }

  insert<Row extends object>(model: Model<Row>, document: NoInfer<Row>) {
    this.writes.push({ name: 'insertOne', namespace: namespaceOf(model), document })
  }

  update<Row>(model: Model<Row>, filter: QueryFilter<NoInfer<Row>>, update: UpdateQuery<NoInfer<Row>>, { upsert = false, many = false } = {}) {
    this.writes.push({ name: many ? 'updateMany' : 'updateOne', namespace: namespaceOf(model), filter: complete(filter), update: update as mongo.Document, upsert })
  }

  /** Deletes every match. */
  remove<Row>(model: Model<Row>, filter: QueryFilter<NoInfer<Row>>) {
    this.writes.push({ name: 'deleteMany', namespace: namespaceOf(model), filter: complete(filter) })
  }

  /** Makes a check followed by a write safe: of the transactions that lock one name at once, one commits and the rest start over. */
  lock(name: string) {
    this.update(Lock, { _id: name }, { $inc: { turn: 1 }, $set: { at: new Date() } }, { upsert: true })
  }

  afterCommit(followUp: () => void) {
    this.followUps.push(followUp)
  }

  async flush() {
    const writes = this.writes.splice(0)
    if (writes.length > 0) {
      await mongoose.connection.getClient().bulkWrite(writes, { session: this.session, ignoreUndefined: true }).catch((error: unknown) => {
        throw unwrap(error)
      })
    }
  }
}

const namespaceOf = ({ collection }: { collection: { name: string } }) => `${mongoose.connection.name}.${collection.name}`

// Undefined fields are left out of what is sent, which would widen a filter.
const complete = (filter: object): mongo.Document => {
  if (Object.values(filter).includes(undefined)) {
    throw new TypeError('A filter holds an undefined value')
  }
  return filter
}

// The driver wraps a bulk command's error, which hides its code and the label that asks for a retry.
const unwrap = (error: unknown) => {
  if (!(error instanceof mongo.MongoClientBulkWriteError)) {
    return error
  }
  const [writeError] = error.writeErrors.values()
  return error.cause ?? (writeError ? new mongo.MongoServerError(writeError) : error)
}

export const isDuplicateKey = (error: unknown) => error instanceof mongo.MongoServerError && error.code === 11000

/** Runs `work` in a transaction, and again from the start if it collides with another. It must have no effect outside `tx`. */
export const transact = async <Result>(work: (tx: Tx) => Promise<Result> | Result): Promise<Result> => {
  const { tx, result } = await mongoose.connection.getClient().withSession((session) => session.withTransaction(async () => {
    // The driver would otherwise keep trying for two minutes.
    await requireDatabase()
    const attempt = new Tx(session)
    const outcome = await work(attempt)
    await attempt.flush()
    return { tx: attempt, result: outcome }
  }))
  tx.followUps.forEach((followUp) => followUp())
  return result
}
