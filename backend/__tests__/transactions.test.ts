import fc from 'fast-check'
import { mongo } from 'mongoose'
import { Refusal } from '@slr/contract'
import { settings } from '@/config/env'
import { Deal } from '@/models/Deal'
import { Meta } from '@/models/Meta'
import { lockAhead, readAll, readById, readIn, transact } from '@/models/transaction'
import { findDeal } from '@/services/deal/findDeal'
import { saveDeal } from '@/services/deal/saveDeal'
import { driverOptions } from '@/setup/database'
import { newId } from '@/utils/tokens'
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

it('does so for a lock taken ahead, also against rivals in transactions', async () => {
  const takeBed = (number) => transact(async (tx) => {
    const isAhead = number % 3 > 0
    await (isAhead ? lockAhead(tx, 'beds') : tx.lock('beds'))
    if (await readIn(isAhead ? undefined : tx, Meta.countDocuments({ value: 'bed' })) < 5) {
      tx.insert(Meta, { _id: `bed ${number}`, value: 'bed' })
    }
  })
  await Promise.all(Array.from({ length: 20 }, (_, number) => takeBed(number)))
  expect(await Meta.countDocuments({ value: 'bed' })).toBe(5)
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

it('reads all of an answer that is too large for one batch, in a transaction and outside one', async () => {
  const ids = Array.from({ length: 5 }, (_, n) => `large ${n}`)
  await Meta.insertMany(ids.map((_id) => ({ _id, value: 'x'.repeat(5_000_000) })))
  const lengths = (tx?) => Promise.all(ids.map(async (id) => (await valueOf(id, tx)).length))

  expect(await lengths()).toEqual(Array(5).fill(5_000_000))
  expect(await transact(lengths)).toEqual(Array(5).fill(5_000_000))
  expect(await readAll(Meta.collection.name, { pipeline: [{ $match: { _id: { $in: ids } } }] })).toHaveLength(5)
  await Meta.deleteMany({ _id: { $in: ids } })
})

it('tries a read once more after a lost connection, and then gives up', async () => {
  await Meta.create({ _id: 'far', value: 7 })
  const send = mongo.Db.prototype.command
  let losses = 1
  const commands = jest.spyOn(mongo.Db.prototype, 'command').mockImplementation(function (command, options) {
    const isLost = command.find === Meta.collection.name && losses-- > 0
    return isLost ? Promise.reject(new mongo.MongoNetworkError('Connection closed')) : send.call(this, command, options)
  })
  expect(await valueOf('far')).toBe(7)
  losses = 2
  await expect(valueOf('far')).rejects.toThrow('Connection closed')
  commands.mockRestore()
})

const newDeals = async (count) => {
  const ids = Array.from({ length: count }, newId)
  await Deal.collection.insertMany(
    ids.map((_id) => ({ _id, parties: ['ana'], turns: [], termsVersion: 0 })),
    { bypassDocumentValidation: true },
  )
  return ids
}

const move = (id, meanwhile = () => undefined) => transact(async (tx) => {
  const deal = await findDeal(id, 'ana', { tx })
  await meanwhile(tx)
  tx.insert(Meta, { _id: `${id} ${deal.termsVersion}`, value: id })
  return saveDeal(tx, deal, { termsVersion: deal.termsVersion + 1 }).termsVersion
})

it('saves moves that are ready together in one commit', async () => {
  const ids = await newDeals(20)
  const commands = jest.spyOn(mongo.MongoClient.prototype, 'bulkWrite')
  expect(await Promise.all(ids.map((id) => move(id)))).toEqual(Array(20).fill(1))
  expect(commands).toHaveBeenCalledTimes(1)
  commands.mockRestore()
})

it('stores a list as it was saved, whether it grew, shrank or changed, and however often in one move', async () => {
  const change = fc.record({ keep: fc.nat(8), add: fc.array(fc.record({ n: fc.nat(3) }, { noNullPrototype: true }), { maxLength: 12 }) })
  await fc.assert(fc.asyncProperty(fc.array(fc.array(change, { minLength: 1, maxLength: 3 }), { maxLength: 4 }), async (moves) => {
    const [id] = await newDeals(1)
    for (const changes of moves) {
      const saved = await transact(async (tx) => changes.reduce(
        (deal, { keep, add }) => saveDeal(tx, deal, { entries: [...deal.entries?.slice(0, keep * 3) ?? [], ...add] }),
        await findDeal(id, 'ana', { tx }),
      ))
      expect((await readById(Deal, id)).entries).toEqual(saved.entries)
    }
  }), { seed: 15, numRuns: 30 })
})

it('loses no move among rivals, whether or not they open a transaction', async () => {
  const [id] = await newDeals(1)
  const bump = (alsoReads) => transact(async (tx) => {
    const deal = await findDeal(id, 'ana', { tx })
    await (alsoReads && valueOf('anything', tx))
    return saveDeal(tx, deal, { termsVersion: deal.termsVersion + 1 }).termsVersion
  })
  const seen = await Promise.all(Array.from({ length: 12 }, (_, n) => bump(n % 2 === 0)))
  expect(seen.toSorted((a, b) => a - b)).toEqual(seen.map((_, n) => n + 1))
})

it('runs again only the move that collided, and saves nothing of its first run', async () => {
  const [contested, ...others] = await newDeals(6)
  const runs = jest.fn()
  const rival = jest.fn().mockImplementationOnce(() => Deal.updateOne({ _id: contested }, { $inc: { revision: 1, termsVersion: 10 } }))
  const outcomes = await Promise.all([move(contested, rival), ...others.map((id) => move(id, runs))])
  expect(outcomes).toEqual([11, 1, 1, 1, 1, 1])
  expect([rival.mock.calls.length, runs.mock.calls.length]).toEqual([2, 5])
  expect(await Meta.distinct('_id', { value: contested })).toEqual([`${contested} 10`])
})

it('saves the rest of a commit when the database objects to one move', async () => {
  const [repeated, other] = await newDeals(2)
  await Meta.create({ _id: `${repeated} 0` })
  expect(await Promise.allSettled([move(repeated), move(other)])).toMatchObject([{ reason: { code: 11000 } }, { value: 1 }])
  expect((await readById(Deal, repeated)).termsVersion).toBe(0)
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
  const jobs = fc.array(fc.record({ counter: fc.nat(5), ending: fc.constantFrom(...Object.keys(endings)) }), {
    minLength: 2,
    maxLength: 40,
    size: 'max',
  })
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

it('never runs work again whose commit may have been saved', async () => {
  const ids = await newDeals(2)
  const { commitTransaction } = mongo.ClientSession.prototype
  const lost = jest.spyOn(mongo.ClientSession.prototype, 'commitTransaction').mockImplementationOnce(async function () {
    await commitTransaction.call(this)
    throw new mongo.MongoNetworkError('The answer was lost')
  })
  const outcomes = await Promise.allSettled(ids.map((id) => move(id)))
  lost.mockRestore()
  expect(outcomes).toMatchObject(Array(2).fill({ reason: { message: 'The answer was lost' } }))
  expect(await Deal.distinct('termsVersion', { _id: { $in: ids } })).toEqual([1])
})

it('holds nobody up behind work that is stuck, though they began together', async () => {
  const [passing, ...others] = await newDeals(5)
  let release
  const stuck = new Promise((resolve) => release = resolve)
  const waiting = others.map((id) => move(id, () => stuck))
  expect(await move(passing)).toBe(1)
  release()
  await Promise.all(waiting)
})
