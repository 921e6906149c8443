import mongoose, { type ClientSession } from 'mongoose'
import pLimit from 'p-limit'
import { requireDatabase } from '@/utils/databaseWatch'
import { ABANDONED_AFTER, endAbandonedTransactions } from './abandoned'

/** A MongoDB transaction's session, which takes one command at a time. */
export class Snapshot {
  /** The database hears of a transaction only with its first command. */
  begun = false
  private session?: ClientSession
  private failure?: unknown
  private readonly inTurn = pLimit(1)

  constructor(session: ClientSession) {
    this.session = session
  }

  /** After one command fails, those behind it fail at once. Each would otherwise wait its own time for a database that is away. */
  run<Result>(command: (session: ClientSession) => Promise<Result>) {
    this.begun = true
    return this.inTurn(() => {
      if (!this.session || this.failure) {
        throw this.failure ?? new Error('The transaction has ended')
      }
      return command(this.session).catch((error: unknown) => {
        this.failure = error
        throw error
      })
    })
  }

  /** Work that was refused can leave a read waiting, which must not meet the commit. */
  close() {
    return this.inTurn(() => {
      this.session = undefined
    })
  }
}

/** The driver calls `fill` again after a collision, and repeats a commit whose answer was lost. */
export const inTransaction = <Result>(fill: (snapshot: Snapshot) => Promise<Result>) => {
  const begun = performance.now()
  return mongoose.connection.getClient().withSession((session) => session.withTransaction(async () => {
    // The driver would otherwise keep trying for two minutes.
    await requireDatabase()
    if (performance.now() - begun > ABANDONED_AFTER) {
      await endAbandonedTransactions()
    }
    const snapshot = new Snapshot(session)
    return fill(snapshot).finally(() => snapshot.close())
  }))
}
