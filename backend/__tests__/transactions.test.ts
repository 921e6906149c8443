import fc from 'fast-check'
import { mongo } from 'mongoose'
import { Refusal } from '@slr/contract'
import { settings } from '@/config/env'
import { Meta } from '@/models/Meta'
import { readById, readIn, transact } from '@/models/transaction'
import { driverOptions } from '@/setup/database'
import { useServer } from './support/server'

useServer()

const valueOf = async (id, tx?) => (await readById(Meta, id, tx))?.value ?? 0

const addOne = async (tx, id) => {
  const value = await valueOf(id, tx) + 1
  tx.update(Meta, { _id: id }, { $set: { value } }, { upsert: true })
  return value
}

it('lets one of the rivals for a lock through at a time', async () => {
  const takeSeat = (number) => transact(async (tx) => {
    if (await readIn(tx, Meta.countDocuments({ value: 'seat' })) < 3) {
      tx.insert(Meta, { _id: `seat ${number}`, value: 'seat' })
      tx.lock('seats')
    }
  })
  await Promise.all(Array.from({ length: 20 }, (_, number) => takeSeat(number)))
  expect(await Meta.countDocuments({ value: 'seat' })).toBe(3)
})

it('ends a transaction that a dead server left open, and no other program\'s', async () => {
  const leaveOpen = async (id, options) => {
    const client = await mongo.MongoClient.connect(settings.MONGODB_URI, options)
    const session = client.startSession()
    session.startTransaction()
    await client.db().collection(Meta.collection.name).insertOne({ _id: id, value: 100 }, { session })
    return { commit: () => session.commitTransaction().finally(() => client.close()) }
  }
  const foreign = await leaveOpen('foreign', { appName: 'another program' })
  const dead = await leaveOpen('held', driverOptions)

  expect(await transact((tx) => addOne(tx, 'held'))).toBe(1)
  await expect(dead.commit()).rejects.toMatchObject({ errorLabels: ['TransientTransactionError'] })
  await foreign.commit()
  expect([await valueOf('held'), await valueOf('foreign')]).toEqual([1, 100])
}, 45_000)

it('saves unrelated work that arrives together in one transaction', async () => {
  const snapshots = new Set()
  await Promise.all(Array.from({ length: 20 }, (_, number) => transact((tx) => {
    snapshots.add(tx.snapshot)
    return addOne(tx, `apart ${number}`)
  })))
  expect(snapshots.size).toBe(1)
  expect(await Meta.countDocuments({ _id: /^apart/, value: 1 })).toBe(20)
})

it('gives each piece of work its own outcome, whatever it is committed with', async () => {
  await Meta.create({ _id: 'taken', value: 0 })
  const endings = {
    succeeds: () => {},
    readsItsOwnWrite: async (tx, id, value) => {
      await tx.flush()
      expect(await valueOf(id, tx)).toBe(value)
    },
    writesByFilter: (tx, id, value) => tx.update(Meta, { _id: { $in: [id] } }, { $set: { value } }),
    isRefused: () => Promise.reject(new Refusal('forbidden')),
    crashes: () => Promise.reject(new TypeError('A bug')),
    repeatsAnId: (tx) => tx.insert(Meta, { _id: 'taken', value: 1 }),
  }
  const failures = { isRefused: { reason: 'forbidden' }, crashes: { message: 'A bug' }, repeatsAnId: { code: 11000 } }
  const jobs = fc.array(fc.record({ counter: fc.nat(5), ending: fc.constantFrom(...Object.keys(endings)) }), { minLength: 2, maxLength: 40, size: 'max' })
  let round = 0

  await fc.assert(fc.asyncProperty(jobs, async (planned) => {
    const idOf = (counter) => `round ${round} counter ${counter}`
    let followUps = 0
    const outcomes = await Promise.allSettled(planned.map(({ counter, ending }) => transact(async (tx) => {
      const value = await addOne(tx, idOf(counter))
      tx.afterCommit(() => followUps++)
      await endings[ending](tx, idOf(counter), value)
      return value
    })))

    expect(outcomes).toMatchObject(planned.map(({ ending }) => (failures[ending] ? { reason: failures[ending] } : { status: 'fulfilled' })))
    expect(followUps).toBe(planned.filter(({ ending }) => !failures[ending]).length)
    for (let counter = 0; counter <= 5; counter++) {
      const seen = outcomes.flatMap((outcome, n) => (planned[n].counter === counter && outcome.status === 'fulfilled' ? outcome.value : []))
      expect(seen.toSorted((a, b) => a - b)).toEqual(seen.map((_, n) => n + 1))
      expect(await valueOf(idOf(counter))).toBe(seen.length)
    }
    round++
  }), { seed: 7, numRuns: 15, endOnFailure: true })
})

it('tells the rest of a commit that it was saved, though a follow-up fails', async () => {
  const followUps = [jest.fn(() => JSON.parse('{')), jest.fn(), jest.fn()]
  const outcomes = await Promise.allSettled(followUps.map((followUp, number) => transact((tx) => {
    tx.afterCommit(followUp)
    return addOne(tx, `followed ${number}`)
  })))
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled'])
  expect(followUps.map(({ mock }) => mock.calls.length)).toEqual([1, 1, 1])
})

it('does not wait for a lost database once for each read of a shared transaction', async () => {
  let sharedTries = 0
  const values = await Promise.all([0, 1, 2, 3].map((number) => transact(async (tx) => {
    const query = Meta.findById('none')
    if (tx.snapshot.shared) {
      query.pre(() => {
        sharedTries++
        throw new mongo.MongoNetworkError('No member answers')
      })
    }
    await readIn(tx, query)
    return addOne(tx, `cut off ${number}`)
  })))
  expect(sharedTries).toBe(1)
  expect(values).toEqual([1, 1, 1, 1])
})

it('never runs work again whose commit may have been saved', async () => {
  const { commitTransaction } = mongo.ClientSession.prototype
  const lost = jest.spyOn(mongo.ClientSession.prototype, 'commitTransaction').mockImplementationOnce(async function () {
    await commitTransaction.call(this)
    throw new mongo.MongoNetworkError('The answer was lost')
  })
  const outcomes = await Promise.allSettled(['lost 1', 'lost 2'].map((id) => transact((tx) => addOne(tx, id))))
  lost.mockRestore()
  expect(outcomes).toMatchObject(Array(2).fill({ reason: { message: 'The answer was lost' } }))
  expect([await valueOf('lost 1'), await valueOf('lost 2')]).toEqual([1, 1])
})

it('holds nobody up behind work that is stuck', async () => {
  let release
  const stuck = new Promise((resolve) => release = resolve)
  const waiting = []
  for (let count = 0; count < 4; count++) {
    await new Promise((started) => waiting.push(transact(() => {
      started(undefined)
      return stuck
    })))
  }
  expect(await transact((tx) => addOne(tx, 'passing'))).toBe(1)
  release()
  await Promise.all(waiting)
})
