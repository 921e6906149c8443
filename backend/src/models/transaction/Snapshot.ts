import mongoose, { type ClientSession } from 'mongoose'
import { requireDatabase } from '@/utils/databaseWatch'
import { ABANDONED_AFTER, endAbandonedTransactions } from './abandoned'

type Begin = () => Promise<ClientSession>

const ignore = () => {}

/** A MongoDB transaction, which begins with its first command and takes one at a time. */
export class Snapshot {
  private readonly begin: Begin
  /** The session, once the last command is done with it. */
  private free?: Promise<ClientSession>
  private closed = false

  constructor(begin: Begin) {
    this.begin = begin
  }

  get begun() {
    return this.free !== undefined
  }

  /** After one command fails, those behind it fail at once. Each would otherwise wait its own time for a database that is away. */
  run<Result>(command: (session: ClientSession) => Promise<Result>) {
    if (this.closed) {
      return Promise.reject(new Error('The transaction has ended'))
    }
    const session = this.free ?? this.begin()
    const result = session.then(command)
    this.free = result.then(() => session)
    this.free.catch(ignore)
    return result
  }

  /** Work that was refused can leave a read waiting, which must not meet the commit. */
  close() {
    this.closed = true
    return this.free?.catch(ignore)
  }
}

/** The driver calls `attempt` again after a collision, and repeats a commit whose answer was lost. */
const untilCommitted = <Result>(attempt: (session: ClientSession, isFirst: boolean) => Promise<Result>) => {
  const begun = performance.now()
  let attempts = 0
  return mongoose.connection.getClient().withSession((session) => session.withTransaction(async () => {
    // The driver would otherwise keep trying for two minutes.
    await requireDatabase()
    if (performance.now() - begun > ABANDONED_AFTER) {
      await endAbandonedTransactions()
    }
    return attempt(session, attempts++ === 0)
  }))
}

/** Runs `fill`, again after each collision. Most work never uses its snapshot, and is spared the cost of a session. */
export const inTransaction = <Result>(fill: (snapshot: Snapshot) => Promise<Result>) => {
  const attempt = (begin: Begin) => {
    const snapshot = new Snapshot(begin)
    return fill(snapshot).finally(() => snapshot.close())
  }
  let committed: Promise<Result> | undefined
  const first: Promise<Result> = attempt(() => new Promise((lend, fail) => {
    committed = untilCommitted((session, isFirst) => {
      lend(session)
      return isFirst ? first : attempt(async () => session)
    })
    committed.catch(fail)
  }))
  const outcome = () => committed ?? first
  return first.then(outcome, outcome)
}
