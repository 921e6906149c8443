import type { Response } from 'express'
import { Refusal } from '@slr/contract'
import { isDuplicateKey, transact, type Tx } from '@/models/transaction'
import { jsonOf } from '@/utils/json'
import { Queues } from '@/utils/turns'
import type { answerSlot } from './idempotency'

// Side by side, writes to one record would undo each other's work and start over.
const records = new Queues()

/** Runs a write once in a transaction and returns its answer as JSON. A repeat with the same key gets the first answer. */
export const runWrite = async <Prepared>(
  res: Response,
  slot: ReturnType<typeof answerSlot>,
  prepare: (() => Promise<Prepared>) | undefined,
  write: (tx: Tx, prepared?: Prepared) => unknown,
) => {
  const recall = async () => {
    const json = await slot?.recall()
    if (json !== undefined) {
      res.setHeader('Idempotent-Replay', 'true')
    }
    return json
  }

  // Without outside effects to guard, a repeat is looked for only once the write has failed.
  const known = prepare && await recall()
  if (known !== undefined) {
    return known
  }
  try {
    const prepared = await prepare?.()
    const save = () => transact(async (tx) => {
      const json: string = jsonOf(await write(tx, prepared)) ?? ''
      slot?.keep(tx, json)
      return json
    })
    const { id } = res.req.params
    return await (typeof id === 'string' ? records.run(id, 1, save) : save())
  } catch (error) {
    const first = error instanceof Refusal || isDuplicateKey(error) ? await recall() : undefined
    if (first === undefined) {
      throw error
    }
    return first
  }
}
