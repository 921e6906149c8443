import mongoose from 'mongoose'
import { Refusal } from '@slr/contract'
import { requireDatabase } from '@/utils/databaseWatch'
import { ABANDONED_AFTER, endAbandonedTransactions } from './abandoned'
import { Snapshot } from './Snapshot'
import { Tx } from './Tx'
import { mayCollide, sendWrites, type Write } from './writes'

/** A piece of work, and the caller who waits for it. */
export interface Job {
  work: (tx: Tx) => unknown
  resolve: (result: unknown) => void
  reject: (error: unknown) => void
}

interface Attempt {
  job: Job
  tx: Tx
  result: unknown
}

/** The driver calls `fill` again after a collision, and repeats a commit whose answer was lost. */
const inTransaction = <Result>(shared: boolean, fill: (snapshot: Snapshot) => Promise<Result>) => {
  const begun = Date.now()
  return mongoose.connection.getClient().withSession((session) => session.withTransaction(async () => {
    // The driver would otherwise keep trying for two minutes.
    await requireDatabase()
    if (Date.now() - begun > ABANDONED_AFTER) {
      await endAbandonedTransactions()
    }
    const snapshot = new Snapshot(session, shared)
    return fill(snapshot).finally(() => snapshot.close())
  }))
}

const attempt = async (job: Job, snapshot: Snapshot): Promise<Attempt> => {
  const tx = new Tx(snapshot)
  return { job, tx, result: await job.work(tx) }
}

/** Never throws, since the others of a commit are still to be told that they were saved. */
const finish = ({ job, tx, result }: Attempt) => {
  try {
    tx.followUps.forEach((followUp) => followUp())
    job.resolve(result)
  } catch (error) {
    job.reject(error)
  }
}

export const commitAlone = (job: Job) => inTransaction(false, async (snapshot) => {
  const done = await attempt(job, snapshot)
  await done.tx.flush()
  return done
}).then(finish).catch(job.reject)

/**
 * Runs jobs in one transaction, with the outcome that they would have had side by side in their own: all read the same
 * snapshot, and of those that write one record only the first stays. The others, and all of them if the database objects, start over alone.
 */
export const commitTogether = async (jobs: Job[]) => {
  const staying = new Set(jobs)
  const sendAlone = (job: Job) => staying.delete(job) && void commitAlone(job)

  const attemptAll = async (snapshot: Snapshot) => {
    const kept: Attempt[] = []
    const writes: Write[] = []
    await Promise.all([...staying].map((job) => attempt(job, snapshot).then((done) => {
      if (done.tx.writes.some((write) => writes.some((earlier) => mayCollide(write, earlier)))) {
        return sendAlone(job)
      }
      kept.push(done)
      writes.push(...done.tx.writes)
    }, (error: unknown) => (error instanceof Refusal ? staying.delete(job) && job.reject(error) : sendAlone(job)))))

    await sendWrites(snapshot, writes).catch((error: unknown) => {
      staying.forEach(sendAlone)
      throw error
    })
    return kept
  }

  // A commit that fails may still have been saved, so those who stayed for it are told and never run again.
  await inTransaction(true, attemptAll).then((kept) => kept.forEach(finish)).catch((error: unknown) => staying.forEach(({ reject }) => reject(error)))
}
