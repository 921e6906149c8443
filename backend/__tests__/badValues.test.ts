import { once } from 'node:events'
import { request } from 'node:http'
import { Writable } from 'node:stream'
import { mongo } from 'mongoose'
import winston from 'winston'
import { WebSocket } from 'ws'
import { z } from 'zod'
import { clientFrameSchema, documentApi } from '@slr/contract'
import { settings } from '@/config/env'
import { logger } from '@/config/logger'
import { fillDemo } from '@/demo'
import { characterNames } from '@/demo/cast'
import { Case } from '@/models/Case'
import { Deal } from '@/models/Deal'
import { Invite } from '@/models/Invite'
import { Listing } from '@/models/Listing'
import { Report } from '@/models/Report'
import { createSignInLink } from '@/services/auth/emailLinks'
import { badSegments, badValues, goodValue, toFields, toJson } from './support/badValues'
import { useServer } from './support/server'

settings.RATE_LIMIT_FACTOR = 1_000_000
const server = useServer()
const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="300"/>'

const logLines = []
const secrets = ['@example.com']
let people, listings, idsByResource

const readFile = ({ api }, id) => api(documentApi.file, { params: { id } })

const errorsLogged = () => logLines.filter((line) => line.includes('"level":"error"') && !line.includes('mail was not sent'))

/** A person of the demo, with values that pass the rules when they send them. */
const equip = async (stage, name) => {
  const person = stage[name]
  const kinds = ['proof', 'receipt', 'id', 'other']
  const [proof, receipt, passport, picture] = await Promise.all(kinds.map(async (kind) => (await stage.upload(person, drawing, kind)).id))
  const other = name === 'ana' ? stage.ben : stage.ana
  const deal = await Deal.findOne({ parties: { $all: [person.id, other.id] }, kind: 'loan', open: true }).lean()
  const listing = listings.find(
    ({ ownerId, visibility, requiredDocs }) => ownerId !== person.id && visibility === 'public' && requiredDocs.length === 0,
  )
  const { token, code } = await createSignInLink(`${name}@example.com`)
  secrets.push(person.accessToken, token)
  const known = {
    ...{ proofIds: [proof], receiptIds: [receipt], docIds: [passport], photoKeys: [picture], imageKey: picture },
    ...{
      amountMinor: 1000,
      priceMinor: 1000,
      currency: 'EUR',
      startDate: stage.day(300),
      endDate: stage.day(303),
      dueDate: stage.day(400),
      paidOn: stage.day(0),
    },
    ...{ firstDueDate: stage.day(30), file: (await readFile(person, picture)).toString('latin1') },
    ...{ username: other.username, counterpartyUsername: other.username, userId: other.id, refId: deal?._id, threadId: deal?._id },
    ...{
      listingId: listing?._id,
      targetId: listing?._id,
      email: `${name}@example.com`,
      token,
      code,
      typedName: 'Ana Example',
      from: '22:00',
      to: '07:00',
    },
  }
  return { ...person, known }
}

beforeAll(async () => {
  const stream = new Writable({ write: (line, _, done) => done(void logLines.push(String(line))) })
  logger.clear().add(new winston.transports.Stream({ stream })).level = 'debug'
  const stage = await fillDemo(server.url)
  listings = await Listing.find().lean()
  people = await Promise.all(characterNames.map((name) => equip(stage, name)))

  const [deals, invites, cases, reports] = await Promise.all([Deal, Invite, Case, Report].map((model) => model.find().lean()))
  const ids = (rows) => rows.map(({ _id, photoKeys, linkToken, token }) => ({ id: _id, key: photoKeys?.[0], linkToken, token }))
  const ofKind = (wanted) => ids(deals.filter(({ kind }) => kind === wanted))
  idsByResource = [
    [/\/loans\//, ofKind('loan')],
    [/\/rentals\//, ofKind('rental')],
    [/\/(agreements|threads)\//, ids(deals)],
    [/\/(listings|l)\//, ids(listings)],
    [/\/(invites|i)\//, ids(invites)],
    [/\/documents\//, ids(cases)],
    [/\/reports\//, ids(reports)],
    [/\/users\//, people.map(({ id }) => ({ id }))],
  ]
  secrets.push(
    ...[...listings, ...invites].flatMap(({ protectedDetails, linkToken, token }) => [protectedDetails, linkToken, token]).filter(Boolean),
  )

  // Every write is undone, so that each value meets the record in the state where its route applies.
  jest.spyOn(mongo.ClientSession.prototype, 'commitTransaction').mockImplementation(mongo.ClientSession.prototype.abortTransaction)
}, 300_000)

const encode = (operation, body) => {
  if (operation.requestBody?.content['multipart/form-data']) {
    const part = ([name, value]) =>
      `--part\r\nContent-Disposition: form-data; name="${name}"${name === 'file' ? '; filename="a"' : ''}\r\n\r\n${value}\r\n`
    return [
      'multipart/form-data; boundary=part',
      `${Object.entries(body ?? {})
        .map(part)
        .join('')}--part--\r\n`,
    ]
  }
  const isPage = Object.values(operation.responses).some(({ content }) => content?.['text/html'])
  return isPage ? ['application/x-www-form-urlencoded', toFields(body)] : ['application/json', toJson(body)]
}

const send = async ({ method, path, operation, person, params, query, body }) => {
  const [type, payload] = encode(operation, body)
  const target = `${path.replace(/\{(\w+)\}/g, (_, name) => params[name] ?? person.known[name] ?? 'unknown')}?${toFields(query)}`
  const headers = { authorization: `Bearer ${person.accessToken}`, 'content-type': type, 'idempotency-key': String(Math.random()) }
  const [response] = await once(
    request(server.url, { method, path: target, headers }).end(
      operation.requestBody && payload && Buffer.from(payload, type.startsWith('multipart') ? 'latin1' : 'utf8'),
    ),
    'response',
  )
  await once(response.resume(), 'end')
  return { status: response.statusCode, sent: `${method} ${target.slice(0, 200)} ${operation.requestBody ? payload?.slice(0, 300) : ''}` }
}

// Some bodies need one of several fields, which a schema's list of required ones cannot say.
const neededWith = {
  role: ['dueDate', 'counterpartyUsername'],
  priceMinor: ['priceMinor'],
  firstDueDate: ['firstDueDate'],
  clientId: ['text'],
}

const schemasOf = ({ parameters = [], requestBody }) => {
  const inQuery = parameters.filter((parameter) => parameter.in === 'query')
  const properties = Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema]))
  const required = inQuery.filter((parameter) => parameter.required).map(({ name }) => name)
  const body = Object.values(requestBody?.content ?? {})[0]?.schema
  const alsoNeeded = Object.entries(neededWith).flatMap(([sign, fields]) => body?.properties?.[sign] ? fields : [])
  return { query: { type: 'object', properties, required }, body: body && { ...body, required: [...body.required ?? [], ...alsoNeeded] } }
}

/** Looks for a person and a record with which the route succeeds, so that bad values get past its first checks. */
const bestCall = async (route, schemas) => {
  const records = idsByResource.find(([resource]) => resource.test(route.path) && route.path.includes('{'))?.[1] ?? []
  let best
  for (const record of records.length > 0 ? records : [{}]) {
    for (const index of route.path.includes('{index}') ? [0, 1, 2] : [0]) {
      for (const person of route.operation['x-access'] === 'staff' ? people.slice(-1) : people.slice(0, -1)) {
        const [query, body] = [schemas.query, schemas.body].map((schema) => schema && goodValue(schema, person.known))
        const call = { ...route, person, params: { ...record, index, size: 'card' }, query, body }
        const { status } = await send(call)
        if (status < 300) {
          return { ...call, succeeds: true }
        }
        best = !best || status === 409 ? call : best
      }
    }
  }
  return best
}

it('answers bad values in every field of every route without a 500', async () => {
  const document = (await server.visitor.get('/openapi.json')).body
  const resolved = JSON.parse(JSON.stringify(document.paths), (_, value) =>
    value?.$ref ? document.components.schemas[value.$ref.split('/').pop()] : value)
  const routes = Object.entries(resolved).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ method, path, operation })))
  const waiting = [...routes]
  const failures = []
  let succeeded = 0

  await Promise.all(Array.from({ length: 4 }, async () => {
    for (let route = waiting.pop(); route; route = waiting.pop()) {
      const schemas = schemasOf(route.operation)
      const call = await bestCall(route, schemas)
      succeeded += Number(Boolean(call.succeeds))
      const variants = [
        ...[...route.path.matchAll(/\{(\w+)\}/g)].flatMap(([, name]) => badSegments.map((segment) => ({ params: { ...call.params, [name]: segment } }))),
        ...badValues(schemas.query, call.person.known).filter((query) => query?.constructor === Object).map((query) => ({ query })),
        ...schemas.body ? badValues(schemas.body, call.person.known).map((body) => ({ body })) : [],
      ]
      for (const variant of variants) {
        const { status, sent } = await send({ ...call, ...variant })
        if (status >= 500) {
          failures.push(`${status} ${sent}`)
        }
      }
    }
  }))
  const errors = [...new Set(errorsLogged().map((line) => JSON.parse(line).stack?.join()))]
  expect({ failures, errors }).toEqual({ failures: [], errors: [] })
  expect({}.polluted).toBeUndefined()
  // The rest need a state or an outside token that the demo lacks.
  expect(succeeded / routes.length).toBeGreaterThan(0.6)
}, 900_000)

it('answers bad values in every field of every frame without a server error', async () => {
  const [{ known, accessToken }] = people
  const frames = z
    .toJSONSchema(clientFrameSchema, { io: 'input' })
    .oneOf.flatMap((schema) => badValues(schema, known, '', { ...goodValue(schema, known), text: 'Hello' }))
  const closeCodes = new Set()
  for (const frame of frames) {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`)
    await once(socket, 'open')
    socket.on('message', (data) => JSON.parse(String(data)).type === 'pong' && socket.close(1000))
    for (const text of [toJson({ type: 'auth', token: accessToken }), toJson(frame) ?? '', toJson({ type: 'ping' })]) {
      socket.send(text)
    }
    closeCodes.add((await once(socket, 'close'))[0])
  }
  expect([...closeCodes].sort()).toEqual([1000, 4400, 4401])
}, 300_000)

it('has logged all of that with no token, email address or protected detail', () => {
  const log = logLines.join('')
  expect(log).toContain('"route":"/i/:token"')
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([])
})
