import type { ClientSession } from 'mongoose'
import pLimit from 'p-limit'

/** A MongoDB transaction's session, which takes one command at a time. */
export class Snapshot {
  /** Whether several pieces of work run in it. */
  readonly shared: boolean
  private session?: ClientSession
  private failure?: unknown
  private readonly inTurn = pLimit(1)

  constructor(session: ClientSession, shared = false) {
    this.session = session
    this.shared = shared
  }

  /** After one command fails, those behind it fail at once. Each would otherwise wait its own time for a database that is away. */
  run<Result>(command: (session: ClientSession) => Promise<Result>) {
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
