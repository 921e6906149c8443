import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import http from 'node:http'
import { PassThrough, Readable } from 'node:stream'
import { strFromU8, unzipSync } from 'fflate'
import { rentalApi } from '@slr/contract'
import { hasReceipt } from '@slr/rules'
import { settings } from '@/config/env'
import { fillDemo } from '@/demo'
import { characterNames } from '@/demo/cast'
import { writeZip } from '@/gateways/zip'
import { Deal } from '@/models/Deal'
import { Document } from '@/models/Document'
import { Listing } from '@/models/Listing'
import { Message } from '@/models/Message'
import { Report } from '@/models/Report'
import { pdf, upload } from './support/documents'
import { repayingLoan } from './support/loans'
import { eventually, useServer } from './support/server'

const server = useServer()
const path = '/users/me/export'

const exportOf = async ({ accessToken }) => {
  const { body, headers } = await server.withToken(accessToken).get(path).responseType('blob').expect(200)
  expect(headers['content-type']).toBe('application/zip')
  return unzipSync(body)
}
const jsonIn = (zip, name) => JSON.parse(strFromU8(zip[name]))

test('holds each person’s records, statements, agreements, chats and files, and no door code or other person’s ID', async () => {
  settings.RATE_LIMIT_FACTOR = 1000
  const stage = await fillDemo(server.url).finally(() => settings.RATE_LIMIT_FACTOR = 1)
  const [deals, listings, documents, messages] = await Promise.all([Deal, Listing, Document, Message].map((model) => model.find().lean()))
  const doorCodes = listings.flatMap(({ protectedDetails }) => protectedDetails || [])
  expect(doorCodes).not.toEqual([])
  const [receipts, reports] = [[], []]

  for (const person of characterNames.map((name) => stage[name])) {
    const zip = await exportOf(person)
    const names = Object.keys(zip)
    const text = names.filter((name) => /json$|csv$/.test(name)).map((name) => strFromU8(zip[name])).join()
    const own = deals.filter(({ parties }) => parties.includes(person.id))
    expect(jsonIn(zip, 'account/profile.json').id).toBe(person.id)
    expect(names.filter((name) => /\/(loan|rental)\.json$/.test(name))).toHaveLength(own.length)
    expect(names).toEqual(expect.arrayContaining([
      ...own.flatMap(({ _id, kind, parties, termsVersion }) =>
        ['history.json', 'statement.pdf', 'statement.csv', ...parties.length > 1 ? [`agreement-v${termsVersion}.pdf`] : []]
          .map((name) => `${kind}s/${_id}/${name}`)),
      ...listings.filter(({ ownerId }) => ownerId === person.id).map(({ _id }) => `listings/${_id}/listing.json`),
    ]))
    const hasFile = ({ _id }) => names.some((name) => name.includes(_id))
    expect(documents.filter((file) => file.ownerId === person.id && !hasFile(file))).toEqual([])
    expect(
      documents.filter((file) => file.ownerId !== person.id && ['id', 'license', 'ownership'].includes(file.kind) && hasFile(file)),
    ).toEqual([])
    expect(messages.filter(({ _id, readers }) => readers.includes(person.id) && !text.includes(_id))).toEqual([])
    expect(doorCodes.filter((code) => text.includes(JSON.stringify(code).slice(1, -1)))).toEqual([])

    for (const { _id: id } of own.filter(({ kind }) => kind === 'rental')) {
      const rental = await person.api(rentalApi.get, { params: { id } })
      const paid = rental.installments.filter((rent) => hasReceipt(rental, rent))
      receipts.push(...paid.map(({ startDate }) => names.includes(`rentals/${id}/receipt-${startDate}.pdf`)))
    }
    reports.push(...zip['account/reports.json'] ? jsonIn(zip, 'account/reports.json').map(({ id }) => `${person.id} ${id}`) : [])
  }
  expect(new Set(receipts)).toEqual(new Set([true]))
  const made = await Report.find({ reporterId: { $exists: true } }).lean()
  expect(reports.sort()).toEqual(made.map(({ _id, reporterId }) => `${reporterId} ${_id}`).sort())
}, 300_000)

test('holds a chat of several pages whole, and files byte for byte', async () => {
  const [ana, ben] = await Promise.all([server.person('ana'), server.person('ben')])
  const { id } = await repayingLoan(ana, ben)
  const message = (n) => ({
    _id: `m${n}`,
    threadId: id,
    number: n + 1,
    senderId: ben.id,
    clientId: `${n}`,
    text: `é${n}`,
    sentAt: new Date(),
  })
  await Message.insertMany(Array.from({ length: 250 }, (_, n) => message(n)))
  const bytes = pdf()
  const passport = await upload(ana, 'id', { bytes })
  const zip = await exportOf(ana)
  expect(jsonIn(zip, `loans/${id}/chat.json`).map(({ text }) => text).reverse()).toEqual(Array.from({ length: 250 }, (_, n) => `é${n}`))
  expect(bytes.equals(zip[`files/id-${passport.id}.pdf`])).toBe(true)
})

test('runs once at a time for an account, and a reader who leaves gives the turn back', async () => {
  const [ana, ben] = await Promise.all([server.person('ana'), server.person('ben')])
  for (let n = 0; n < 4; n += 1) {
    await upload(ana, 'proof', { bytes: pdf(randomBytes(4_500_000).toString('hex')) })
  }
  const request = http.get(server.url + path, { headers: { authorization: `Bearer ${ana.accessToken}` } })
  await once(request, 'response')
  await ana.get(path).expect(429)
  await exportOf(ben)
  request.destroy()
  await eventually(() => ana.get(path).responseType('blob').expect(200))
})

test('a ZIP asks for no more than its reader takes, and a failed entry breaks it off', async () => {
  let made = 0
  async function* entries(failAt) {
    for (made = 0; made < 100; made += 1) {
      const content
        = made === failAt ? new Readable({ read: () => content.destroy(new Error('lost')) }) : Readable.from([randomBytes(1_000_000)])
      yield { name: `${made}.jpg`, content }
    }
  }
  const slow = new PassThrough()
  const writing = writeZip(entries(), slow)
  await once(slow, 'readable')
  await server.visitor.get('/health')
  expect(made).toBeLessThan(10)
  slow.destroy()
  await expect(writing).rejects.toThrow()

  await expect(writeZip(entries(2), new PassThrough().resume())).rejects.toThrow('lost')
})
