import { RateCount } from '@/models/RateCount'
import { defineLimit } from '@/utils/rateLimit'
import { useServer } from './support/server'

useServer()

/** Limits of one name share nothing but the database, as on two servers. */
const onTwoServers = (name) => [0, 1].map(() => defineLimit({ name, points: 5, seconds: 3600 }))

const outcomesOf = (uses) => Promise.all(uses.map((use) => use.then(() => 'counted', ({ reason }) => reason)))

const countedOf = async (uses) => (await outcomesOf(uses)).filter((outcome) => outcome === 'counted').length

it('lets exactly the limit through for each client, whichever servers they reach at once', async () => {
  const servers = onTwoServers('rush')
  // A turn of the event loop apart, so that several commands race.
  const rush = (client, uses) => countedOf(Array.from({ length: uses }, async (_, n) => {
    for (let turn = 0; turn < n % 4; turn++) {
      await new Promise(setImmediate)
    }
    return servers[n % 2](client)
  }))
  expect(await Promise.all([rush('ana', 20), rush('ben', 4), rush('cleo', 6)])).toEqual([5, 4, 5])
  expect(await outcomesOf([servers[0]('ben'), servers[1]('ben'), servers[1]('ana')])).toEqual(['counted', 'rate_limited', 'rate_limited'])
})

it('begins a new count when the last has ended and is still stored', async () => {
  const [one, other] = onTwoServers('again')
  const use = (limit, times) => countedOf(Array.from({ length: times }, () => limit('ana')))
  expect(await use(one, 5)).toBe(5)
  await RateCount.updateOne({ key: /^again:/ }, { expire: new Date(0) })
  expect(await use(other, 8)).toBe(5)
})
