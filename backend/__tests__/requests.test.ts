import { mongo } from 'mongoose'
import { refusalSchema } from '@slr/contract'
import { Meta } from '@/models/Meta'
import { routes } from '@/routes'
import { migrate } from '@/setup/migrate'
import { requestLoan } from './support/loans'
import { withDeadline } from '@/utils/deadline'
import { useServer } from './support/server'

const server = useServer()

it('gives a repeated write one effect and the first answer', async () => {
  const ana = await server.person()
  const rename = (displayName, key) => ana.patch('/users/me', { displayName }).set('Idempotency-Key', key)
  const taps = await Promise.all(Array.from({ length: 4 }, () => rename('First', 'a').expect(200)))
  expect(taps.filter(({ headers }) => headers['idempotent-replay'])).toHaveLength(3)
  await rename('Second', 'b').expect(200)
  expect((await rename('First', 'a').expect(200)).body).toEqual(taps[0].body)
  expect((await rename('Third', 'a').expect(409)).body.reason).toBe('key_reused')
  expect((await ana.get('/users/me')).body.displayName).toBe('Second')
})

it('keeps one person’s keys apart from another’s', async () => {
  for (const person of [await server.person(), await server.person()]) {
    expect((await person.patch('/users/me', {}).set('Idempotency-Key', 'same').expect(200)).body.id).toBe(person.id)
  }
})

it('answers a form that is repeated with a key', async () => {
  const submit = () => server.visitor.post('/delete-account', 'email=ana@example.com').set('Idempotency-Key', 'form').expect(200)
  const first = await submit()
  expect((await submit()).text).toBe(first.text)
})

it('refuses work that never ends, and passes on the outcome of work that does', async () => {
  await expect(withDeadline(new Promise(() => {}), 1)).rejects.toMatchObject({ reason: 'unavailable' })
  await expect(withDeadline(Promise.resolve('saved'), 60_000)).resolves.toBe('saved')
  await expect(withDeadline(Promise.reject(new Error('A bug')), 60_000)).rejects.toThrow('A bug')
})

it('says when to try again to a request that loses the database midway', async () => {
  const ana = await server.person()
  const commands = jest.spyOn(mongo.Db.prototype, 'command').mockRejectedValue(new mongo.MongoNetworkError('Connection closed'))
  await ana.get('/loans').expect(503).expect('Retry-After', '2')
  commands.mockRestore()
  await ana.get('/loans').expect(200)
})

it('answers bad requests with a refusal', async () => {
  const ana = await server.person()
  const cases = [
    [ana.patch('/users/me', '{"a":').type('json'), 'invalid_input'],
    [ana.patch('/users/me', []), 'invalid_input'],
    [ana.patch('/users/me', { displayName: 'x'.repeat(200_000) }), 'too_large'],
    [ana.get('/loans/%E0/events'), 'invalid_input'],
    [ana.get('/loans/unknown/events'), 'not_found'],
    [ana.get('/inbox?limit=101'), 'invalid_input'],
    [ana.get('/nowhere'), 'not_found'],
    [server.visitor.get('/inbox'), 'unauthenticated'],
  ]
  for (const [request, reason] of cases) {
    expect(refusalSchema.parse((await request).body).reason).toBe(reason)
  }
})

it('describes every route in the OpenAPI document', async () => {
  const { body } = await server.visitor.get('/openapi.json').expect(200)
  expect(Object.values(body.paths).flatMap(Object.keys)).toHaveLength(routes.length)
  expect(body.paths['/users/me'].get.responses[200].content['application/json'].schema).toEqual({ $ref: '#/components/schemas/User' })
})

it('compresses a large answer and leaves a small one', async () => {
  const ana = await server.person('ana', { plan: 'pro' })
  const { id } = await requestLoan(ana, await server.person(), { installmentCount: 100 })
  const read = (path) => ana.get(path).set('Accept-Encoding', 'gzip').expect(200)
  expect((await read('/loans')).headers['content-encoding']).toBeUndefined()
  const { headers, body } = await read(`/loans/${id}`)
  expect([headers['content-encoding'], body.installments.length]).toEqual(['gzip', 100])
})

it('runs each migration once, resumes after a failure and refuses a later format', async () => {
  const [first, second] = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('killed'))]
  await Meta.updateOne({ _id: 'formatVersion' }, { value: 1 })
  await expect(migrate([first, second])).rejects.toThrow('killed')
  await migrate([first, second])
  await migrate([first, second])
  expect([first.mock.calls.length, second.mock.calls.length]).toEqual([1, 2])
  await expect(migrate([])).rejects.toThrow(/format 3/)
})
