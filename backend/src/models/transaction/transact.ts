import { requireDatabase } from '@/utils/databaseWatch'
import { saveWithOthers } from './saveWithOthers'
import { inTransaction } from './Snapshot'
import { Tx } from './Tx'

const isSmall = ({ writes }: Tx) => writes.length > 0 && writes.length <= 20 && writes.every(({ name }) => name.endsWith('One'))

/**
 * Runs `work`, saves its writes whole or not at all, and runs it again from the start if it collides with another, so it must
 * have no effect outside `tx`. An ordinary move reads only its deal, and so needs no transaction of its own.
 */
export const transact = async <Result>(work: (tx: Tx) => Promise<Result> | Result) => {
  await requireDatabase()
  const done = await inTransaction(async (snapshot) => {
    const tx = new Tx(snapshot)
    const result = await work(tx)
    if (snapshot.begun || !isSmall(tx) || !await saveWithOthers(tx.writes)) {
      await tx.flush()
    }
    return { tx, result }
  })
  done.tx.followUps.forEach((followUp) => followUp())
  return done.result
}
