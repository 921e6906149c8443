import { RateCount } from '@/models/RateCount'
import { defineLimit } from '@/utils/rateLimit'
import { useServer } from './support/server'

useServer()

const fiveAnHour = (name) => defineLimit({ name, points: 5, seconds: 3600 })

const outcomesOf = (uses) => Promise.all(uses.map((use) => use.then(() => 'counted', ({ reason }) => reason)))

const countedOf = async (uses) => (await outcomesOf(uses)).filter((outcome) => outcome === 'counted').length

it('lets exactly the limit through for each client in a rush', async () => {
  const limit = fiveAnHour('rush')
  // A turn of the event loop apart, so that several commands race, as those of several servers do.
  const rush = (client, uses) => countedOf(Array.from({ length: uses }, async (_, n) => {
    for (let turn = 0; turn < n % 4; turn++) {
      await new Promise(setImmediate)
    }
    return limit(client)
  }))
  expect(await Promise.all([rush('ana', 20), rush('ben', 4), rush('cleo', 6)])).toEqual([5, 4, 5])
  expect([await countedOf([limit('ben'), limit('ben')]), await outcomesOf([limit('ana')])]).toEqual([1, ['rate_limited']])
})

it('begins a new count when the last has ended and is still stored', async () => {
  const limit = fiveAnHour('again')
  const use = (times) => countedOf(Array.from({ length: times }, () => limit('ana')))
  expect(await use(5)).toBe(5)
  await RateCount.updateOne({ key: /^again:/ }, { expire: new Date(0) })
  expect(await use(8)).toBe(5)
})
