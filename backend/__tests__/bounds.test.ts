import { settings } from '@/config/env'
import { images, transfers } from '@/middlewares/shares'
import { Document } from '@/models/Document'
import { Notification } from '@/models/Notification'
import { measureDocuments } from '@/setup/migrations/measureDocuments'
import { after, DAY } from '@/utils/clock'
import { pdf, sendFile, upload } from './support/documents'
import { postListing } from './support/listings'
import { act, dayFromNow, loanTerms, repayingLoan, requestLoan } from './support/loans'
import { useServer } from './support/server'

const server = useServer()
const defaults = { ...settings }
afterEach(() => Object.assign(settings, { FILE_QUOTA_MB: defaults.FILE_QUOTA_MB, MIN_FREE_DISK_MB: defaults.MIN_FREE_DISK_MB }))

const pair = () => Promise.all([server.person(), server.person()])
const large = pdf('x'.repeat(1_500_000))

describe('files', () => {
  it('are refused past the quota, but for a small proof', async () => {
    settings.FILE_QUOTA_MB = 2
    const [ana, ben] = await pair()
    await upload(ana, 'other', { bytes: large })
    expect((await ana.get('/users/me/storage')).body).toEqual({ usedBytes: large.length, quotaBytes: 2 * 1024 * 1024 })
    const small = pdf('x'.repeat(900_000))
    expect((await sendFile(ana, large, { kind: 'proof' }).expect(413)).body.fields.file).toContain('2 MB')
    await sendFile(ana, small, { kind: 'other' }).expect(413)
    await upload(ana, 'proof', { bytes: small })
    await upload(ana, 'proof', { bytes: small })
    await upload(ben, 'other', { bytes: large })
  })

  it.each([['arriving', transfers], ['being checked', images]])('are refused past an account’s share of those %s', async (_, turns) => {
    const [ana, ben] = await pair()
    let release
    const held = new Promise((resolve) => release = resolve)
    const taken = Array.from({ length: 20 }, () => turns(ana.id, () => held))
    await sendFile(ana, pdf(), { kind: 'proof' }).expect(429)
    await upload(ben, 'proof')
    release()
    await Promise.all(taken)
    await upload(ana, 'proof')
  })

  it('that an earlier release stored count too', async () => {
    const ana = await server.person()
    await upload(ana, 'other', { bytes: large })
    await Document.updateMany({}, { $unset: { bytes: 1 } })
    await measureDocuments()
    expect((await ana.get('/users/me/storage')).body.usedBytes).toBe(large.length)
  })

  it('are refused while the disk is low, and records go on', async () => {
    const [ana, ben] = await pair()
    const [loan, proof] = [await repayingLoan(ana, ben), await upload(ana, 'proof')]
    settings.MIN_FREE_DISK_MB = 1e12
    expect((await sendFile(ana, pdf(), { kind: 'proof' }).expect(413)).body.message).toContain('no room')
    await act(ana, loan, 'installments/0/paid', { proofIds: [proof.id] })
    await ben.get(`/documents/${proof.id}/file`).expect(200)
  })
})

describe('requests to one person', () => {
  const ask = (from, to) => from.post('/loans', { role: 'borrower', counterpartyUsername: to.username, ...loanTerms() })
  const askAndCancel = async (from, to, times) => {
    for (let count = 0; count < times; count++) {
      await act(from, await requestLoan(from, to), 'cancel')
    }
  }

  it('stop at ten a week where none was ever accepted, edits and rentals included', async () => {
    const [ana, ben] = await pair()
    const listing = await postListing(ben)
    await askAndCancel(ana, ben, 8)
    const pending = await requestLoan(ana, ben)
    await ana.patch(`/loans/${pending.id}`, { graceDays: 1 }).expect(200)
    const told = await Notification.countDocuments({ userId: ben.id })

    expect((await ask(ana, ben).expect(403)).body.message).toContain('10 requests')
    await ana.patch(`/loans/${pending.id}`, { graceDays: 3 }).expect(403)
    await ana.post('/rentals', { listingId: listing.id, startDate: dayFromNow(5), endDate: dayFromNow(7) }).expect(403)
    expect(await Notification.countDocuments({ userId: ben.id })).toBe(told)
    await ask(ben, ana).expect(201)
    await ask(ana, await server.person()).expect(201)

    await server.travelTo(after(new Date(), 8 * DAY))
    await ask(ana, ben).expect(201)
  })

  it('count each new price on an owner’s offer, but not on a request that the owner was sent', async () => {
    const [ana, ben] = await pair()
    const stay = { listingId: (await postListing(ana)).id, startDate: dayFromNow(5), endDate: dayFromNow(7) }
    const { id } = (await ana.post('/rentals/offers', { ...stay, counterpartyUsername: ben.username }).expect(201)).body
    for (let count = 1; count < 10; count++) {
      await ana.patch(`/rentals/${id}`, { [count % 2 ? 'priceMinor' : 'depositMinor']: count }).expect(200)
    }
    await ana.patch(`/rentals/${id}`, { priceMinor: 10 }).expect(403)
    await ana.patch(`/rentals/${id}`, { depositMinor: 10 }).expect(403)
    expect(await Notification.countDocuments({ userId: ben.id })).toBe(10)

    await askAndCancel(ben, ana, 9)
    const { body: request } = await ben.post('/rentals', { ...stay, endDate: dayFromNow(8) }).expect(201)
    await ana.patch(`/rentals/${request.id}`, { priceMinor: 10 }).expect(200)
  })

  it('have no such limit once the two have agreed on anything', async () => {
    const [ana, ben] = await pair()
    await askAndCancel(ana, ben, 9)
    await act(ben, await requestLoan(ana, ben), 'approve')
    await ask(ana, ben).expect(201)
  })

  it('can be hidden once ended, from one’s own list alone, and brought back', async () => {
    const [ana, ben] = await pair()
    const loan = await requestLoan(ana, ben)
    const hidden = `/deals/${loan.id}/hidden`
    const listed = async (person) => (await person.get('/loans')).body.items.length
    await ben.put(hidden).expect(409)
    const asCancelled = await act(ana, loan, 'cancel')
    await (await server.person()).put(hidden).expect(404)

    await ben.put(hidden).expect(204)
    expect([await listed(ana), await listed(ben)]).toEqual([1, 0])
    expect((await ana.get(`/loans/${loan.id}`)).body).toEqual(asCancelled)
    await ben.get(`/loans/${loan.id}`).expect(200)
    await ben.delete(hidden).expect(204)
    expect(await listed(ben)).toBe(1)
  })

  it('can be hidden when they were for a rental', async () => {
    const [ana, ben] = await pair()
    const dates = { startDate: dayFromNow(5), endDate: dayFromNow(7) }
    const { id } = (await ana.post('/rentals', { listingId: (await postListing(ben)).id, ...dates }).expect(201)).body
    await ben.post(`/rentals/${id}/decline`).expect(200)
    await ben.put(`/deals/${id}/hidden`).expect(204)
    expect([(await ana.get('/rentals')).body.items.length, (await ben.get('/rentals')).body.items.length]).toEqual([1, 0])
  })
})
