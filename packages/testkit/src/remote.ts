import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'
import { startStack } from './stack'

// Jest's React Native environment cannot load Node's database and mail libraries, so they run here and it asks over loopback.
const stack = await startStack()
const actions = { signUp: stack.signUp, nextMail: stack.mailbox.next, staff: stack.staff }

const control = createServer(async (request, response) => {
  try {
    const [action, ...args] = await json(request) as [keyof typeof actions, ...unknown[]]
    response.end(JSON.stringify(await Reflect.apply(actions[action], undefined, args)))
  } catch (error) {
    response.writeHead(500).end(JSON.stringify(String(error)))
  }
}).listen(0, '127.0.0.1')
await once(control, 'listening')

process.once('disconnect', () => stack.stop().finally(() => process.exit()))
process.send?.({ TEST_SERVER_URL: stack.url, TEST_CONTROL_URL: `http://127.0.0.1:${(control.address() as AddressInfo).port}` })
