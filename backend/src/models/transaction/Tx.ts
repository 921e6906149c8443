import mongoose, { type Model, type mongo, type QueryFilter, type UpdateQuery } from 'mongoose'
import { clock } from '@/utils/clock'
import { Lock, newLockRevision } from '../Lock'
import { sealFields, sealUpdate } from '../sealedFields'
import type { Snapshot } from './Snapshot'
import { sendWrites, type Write } from './writes'

export interface Revised {
  _id: string
  /** Rises with each change after the first save. */
  revision?: number
}

interface Stored {
  collection: { name: string }
}

const namespaceOf = ({ collection }: Stored) => `${mongoose.connection.name}.${collection.name}`

// Undefined fields are left out of what is sent, which would widen a filter.
const toFilter = ({ collection }: Stored, filter: object): mongo.Document => {
  if (Object.values(filter).includes(undefined)) {
    throw new TypeError('A filter holds an undefined value')
  }
  return sealFields(collection.name, filter)
}

const toUpdate = (model: Stored, filter: object, update: object) =>
  ({ namespace: namespaceOf(model), filter: toFilter(model, filter), update: sealUpdate(model.collection.name, update) })

/**
 * One piece of work that is saved whole and durably, or not at all. Its writes are queued and sent
 * at the end, so its reads do not see them before a `flush`, and no schema default is applied.
 */
export class Tx {
  readonly now = clock.now()
  readonly snapshot: Snapshot
  readonly writes: Write[] = []
  readonly followUps: (() => void)[] = []
  /** The revision of each record that was read before the transaction began, by id. */
  readonly revisionsRead = new Map<string, number | null>()

  constructor(snapshot: Snapshot) {
    this.snapshot = snapshot
  }

  insert<Row extends object>(model: Model<Row>, document: NoInfer<Row>) {
    this.writes.push({ name: 'insertOne', namespace: namespaceOf(model), document: sealFields(model.collection.name, document) })
  }

  update<Row>(
    model: Model<Row>,
    filter: QueryFilter<NoInfer<Row>>,
    update: UpdateQuery<NoInfer<Row>>,
    { upsert = false, many = false } = {},
  ) {
    this.writes.push({ name: many ? 'updateMany' : 'updateOne', ...toUpdate(model, filter, update), upsert })
  }

  /** Updates a record that has a `revision`. If another has changed it since this work read it, the work starts over. */
  revise<Row extends Revised>(model: Model<Row>, _id: string, update: UpdateQuery<NoInfer<Row>>) {
    const revision = this.revisionsRead.get(_id)
    const mustMatch = this.revisionsRead.delete(_id)
    const filter = mustMatch ? { _id, revision } : { _id }
    this.writes.push({ name: 'updateOne', ...toUpdate(model, filter, { ...update, $inc: { revision: 1 } }), mustMatch })
  }

  /** Deletes every match. Deleting by id is small enough to share a commit. */
  remove<Row>(model: Model<Row>, filter: QueryFilter<NoInfer<Row>>) {
    const name = typeof filter._id === 'string' ? 'deleteOne' : 'deleteMany'
    this.writes.push({ name, namespace: namespaceOf(model), filter: toFilter(model, filter) })
  }

  /** Makes a check followed by a write safe: of the transactions that lock one name at once, one commits and the rest start over. */
  lock(name: string) {
    this.update(Lock, { _id: name }, { $set: { revision: newLockRevision(), at: new Date() } }, { upsert: true })
  }

  afterCommit(followUp: () => void) {
    this.followUps.push(followUp)
  }

  /** Lets the work read its own writes. */
  async flush() {
    await sendWrites(this.snapshot, this.writes.splice(0))
  }
}
