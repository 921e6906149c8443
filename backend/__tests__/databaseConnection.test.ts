import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { MongoClient } from 'mongodb'
import { settings } from '@/config/env'
import { driverOptions } from '@/setup/database'

it.each([0, 1, 2, 3, 4])(
  'answers a read sent %i turns after the database hung up',
  async (turns) => {
    const database = new URL(settings.MONGODB_URI)
    const sockets = []
    const relay = createServer((inward) => {
      const outward = connect(Number(database.port), database.hostname)
      sockets.push(inward, outward)
      inward
        .on('error', () => undefined)
        .pipe(outward)
        .on('error', () => undefined)
        .pipe(inward)
    }).listen(0, '127.0.0.1')
    await once(relay, 'listening')
    const hangUp = () => sockets.splice(0).forEach((socket) => socket.destroy())
    const client = await MongoClient.connect(
      `mongodb://127.0.0.1:${relay.address().port}${database.pathname}?directConnection=true`,
      driverOptions,
    )
    const read = () => client.db().collection('nothing').findOne()

    try {
      await read()
      hangUp()
      for (let turn = 0; turn < turns; turn += 1) {
        await nextTurn()
      }
      expect(await read()).toBeNull()
    } finally {
      await client.close()
      hangUp()
      relay.close()
    }
  },
  20_000,
)
