import { fork } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { pushSettings } from '@/config/push'
import { Notification } from '@/models/Notification'
import { Reminder } from '@/models/Reminder'
import { transact } from '@/models/transaction'
import { sendDueReminders } from '@/services/reminder/sendDueReminders'
import { readUser, saveUser } from '@/services/user/directory'
import { clock } from '@/utils/clock'
import { repayingLoan, requestLoan } from './support/loans'
import { otherDevice } from './support/push'
import { rentalStory } from './support/rentals'
import { eventually, useServer } from './support/server'

const HOUR = 3_600_000
const server = useServer()
const paris = { timeZone: 'Europe/Paris' }
const terms = { ...paris, startDate: '2031-01-30', amountMinor: 120000, installmentCount: 12, lateFeeMinor: 500, graceDays: 2 }
const onParisClock = (instant) => instant.toLocaleString('sv', { ...paris, dateStyle: 'short', timeStyle: 'short' })
const upcoming = async (person) => (await person.get('/reminders').expect(200)).body.items

const startLoan = async (borrowerFields = {}) => {
  await server.travelTo('2031-01-30T12:00Z')
  const [ana, ben] = await Promise.all([server.person('ana', { ...paris, ...borrowerFields }), server.person('ben', paris)])
  return { ana, ben, id: (await repayingLoan(ana, ben, terms)).id }
}

const received = async (person) => (await Notification.find({ userId: person.id, _id: /_/ }).sort({ createdAt: 1 }).lean())
  .map(({ type, createdAt }) => `${onParisClock(createdAt)} ${type}`)

let otherServer
beforeAll(async () => {
  const env = { ...process.env, TSX_TSCONFIG_PATH: path.join(__dirname, 'fixtures/tsconfig.json') }
  otherServer = fork(path.join(__dirname, 'support/reminderProcess.ts'), { execArgv: ['--import', 'tsx'], env })
  await once(otherServer, 'message')
}, 180_000)
afterAll(() => otherServer.kill())

const passOnOtherServer = () => {
  otherServer.send(clock.now())
  return once(otherServer, 'message')
}

/** Lets time pass, with a pass on one server, or on two at once, at each moment that one has work to do. */
const runUntil = async (instant, servers = 1) => {
  const end = new Date(instant)
  for (;;) {
    await Promise.all([passOnOtherServer, sendDueReminders].slice(-servers).map((pass) => pass()))
    const next = await Reminder.findOne({ nextAt: { $lte: end } }).sort({ nextAt: 1 }).lean()
    if (!next) {
      return server.travelTo(end)
    }
    clock.now = () => next.nextAt
  }
}

afterEach(() => Reminder.deleteMany({}))

describe('reminders of a loan', () => {
  // The due dates of 30 March and 30 October stand on or just after the clock changes of 2031.
  const months = [
    ['2031-02-25', '2031-02-28', '2031-03-02'],
    ['2031-03-27', '2031-03-30', '2031-04-01'],
    ['2031-04-27', '2031-04-30', '2031-05-02'],
    ['2031-05-27', '2031-05-30', '2031-06-01'],
    ['2031-06-27', '2031-06-30', '2031-07-02'],
    ['2031-07-27', '2031-07-30', '2031-08-01'],
    ['2031-08-27', '2031-08-30', '2031-09-01'],
    ['2031-09-27', '2031-09-30', '2031-10-02'],
    ['2031-10-27', '2031-10-30', '2031-11-01'],
    ['2031-11-27', '2031-11-30', '2031-12-02'],
    ['2031-12-27', '2031-12-30', '2032-01-01'],
    ['2032-01-27', '2032-01-30', '2032-02-01'],
  ]

  it.each([1, 2])('are exactly the expected ones over twelve months, with %i server(s)', async (servers) => {
    const { ana, ben, id } = await startLoan()
    const announced = await upcoming(ana)
    for (const [index, [, , lastDay]] of months.entries()) {
      await runUntil(`${lastDay}T15:00Z`, servers)
      await ana.post(`/loans/${id}/installments/${index}/paid`).expect(200)
      await ben.post(`/loans/${id}/installments/${index}/confirm`).expect(200)
    }
    await runUntil('2032-06-01', servers)

    const expected = months.flatMap(([soon, due, last]) => [
      `${soon} 09:00 due_soon`,
      `${due} 09:00 due_today`,
      `${last} 09:00 fee_tomorrow`,
    ])
    expect(await received(ana)).toEqual(expected)
    expect(announced.map(({ at, type }) => `${onParisClock(new Date(at))} ${type}`)).toEqual(expected)
    expect(await Notification.countDocuments({ _id: announced.map((reminder) => reminder.id) })).toBe(36)
    expect(await received(ben)).toEqual([])
    expect(await Reminder.countDocuments({ nextAt: { $exists: true } })).toBe(0)
  })

  it('come as one, in the morning, after three days down', async () => {
    const { ana, id } = await startLoan()
    await runUntil('2031-02-28T02:00Z')
    await server.travelTo('2031-03-03T02:00Z')
    await runUntil('2031-03-20', 2)
    expect(await received(ana)).toEqual(['2031-02-25 09:00 due_soon', '2031-03-03 09:00 due_missed'])
    expect((await ana.get(`/loans/${id}`)).body.installments[0].owedMinor).toBe(10500)
  })

  it('are withdrawn by paying and moved by rescheduling, and a mark left unconfirmed reminds the lender', async () => {
    const { ana, ben, id } = await startLoan()
    await runUntil('2031-02-20T12:00Z')
    await ana.post(`/loans/${id}/installments/0/paid`).expect(200)
    expect(await Reminder.countDocuments({ refId: id, nextAt: { $lte: clock.now() } })).toBe(0)
    expect((await upcoming(ana))[0]).toMatchObject({ type: 'due_soon', dueDate: '2031-03-30' })
    await runUntil('2031-03-05T12:00Z')
    expect([await received(ana), await received(ben)]).toEqual([[], ['2031-02-22 09:00 mark_unconfirmed']])

    await ben.post(`/loans/${id}/installments/0/confirm`).expect(200)
    await ben.post(`/loans/${id}/propose`, { firstDueDate: '2031-03-15' }).expect(200)
    await ana.post(`/loans/${id}/accept-terms`).expect(200)
    await runUntil('2031-03-31')
    expect(await received(ana)).toEqual(['2031-03-12 09:00 due_soon', '2031-03-15 09:00 due_today', '2031-03-17 09:00 fee_tomorrow'])
  })

  it('repeat once a day while overdue, pass to the lender after a mark and stop on confirmation', async () => {
    const { ana, ben, id } = await startLoan()
    await runUntil('2031-03-04T13:00Z')
    await ana.put(`/loans/${id}/overdue-reminder`, { enabled: true }).expect(403)
    for (const enabled of [true, false, true]) {
      expect((await ben.put(`/loans/${id}/overdue-reminder`, { enabled }).expect(200)).body.recurringOverdue).toBe(enabled)
      await sendDueReminders()
    }
    await runUntil('2031-03-06T12:00Z')
    await ana.post(`/loans/${id}/installments/0/paid`).expect(200)
    await runUntil('2031-03-08T12:00Z')
    await ben.post(`/loans/${id}/installments/0/confirm`).expect(200)
    await runUntil('2031-03-20')

    expect((await received(ana)).slice(3)).toEqual(['2031-03-04 14:00 overdue', '2031-03-05 09:00 overdue', '2031-03-06 09:00 overdue'])
    expect(await received(ben)).toEqual(['2031-03-07 09:00 mark_unconfirmed', '2031-03-08 09:00 mark_unconfirmed'])
  })

  it('reach a lender the same day who turns the daily one on after a mark', async () => {
    const { ana, ben, id } = await startLoan()
    await runUntil('2031-03-04T13:00Z')
    await ana.post(`/loans/${id}/installments/0/paid`).expect(200)
    await runUntil('2031-03-05T13:00Z')
    await ben.put(`/loans/${id}/overdue-reminder`, { enabled: true }).expect(200)
    await runUntil('2031-03-06T13:00Z')
    expect(await received(ben)).toEqual(['2031-03-05 14:00 mark_unconfirmed', '2031-03-06 09:00 mark_unconfirmed'])
  })

  it('wait for the funds to be received', async () => {
    const { ana, ben } = await startLoan()
    const carl = await server.person()
    await ben.post(`/loans/${(await requestLoan(carl, ben, terms)).id}/approve`).expect(200)
    await runUntil('2031-03-05')
    expect([(await received(ana)).length, await received(carl), await upcoming(carl)]).toEqual([3, [], []])
  })

  it('take a Pro’s own days and time, which Free is refused', async () => {
    const { ana, ben } = await startLoan({ plan: 'pro' })
    await sendDueReminders()
    const reminderTiming = { leadDays: [7, 1], time: '18:30' }
    expect((await ben.patch('/notifications/settings', { reminderTiming }).expect(403)).body).toMatchObject({
      reason: 'plan_limit',
      details: { kind: 'reminderManagement' },
    })
    await ana.patch('/notifications/settings', { reminderTiming }).expect(200)
    await runUntil('2031-03-01')
    expect(await received(ana)).toEqual(['2031-02-21 18:30 due_soon', '2031-02-27 18:30 due_soon', '2031-02-28 18:30 due_today'])
  })

  it('are not brought again to a device that scheduled them itself', async () => {
    const { ana } = await startLoan()
    await runUntil('2031-02-25T07:55Z')
    await ana.post('/users/me/push-tokens', { token: 'install:phone', platform: 'ios' })
    const [first] = await upcoming(ana)
    await ana.put('/reminders/scheduled', { ids: [first.id] }).expect(204)
    clock.now = () => new Date(first.at)
    await sendDueReminders()

    expect((await ana.get('/notifications/pending')).body.items).toEqual([])
    expect((await (await otherDevice(server, ana)).get('/notifications/pending')).body.items).toEqual([first.message])
  })

  it('stay on the device’s list while quiet hours hold them', async () => {
    const { ana } = await startLoan()
    await ana.patch('/notifications/settings', { quietHours: { from: '23:00', to: '11:00' } }).expect(200)
    const [first] = await upcoming(ana)
    expect(onParisClock(new Date(first.at))).toBe('2031-02-25 11:00')
    await runUntil('2031-02-25T09:55Z')
    expect((await upcoming(ana))[0]).toEqual(first)
    await ana.put('/reminders/scheduled', { ids: [first.id] }).expect(204)

    clock.now = () => new Date(first.at)
    expect([(await upcoming(ana))[0].type, (await ana.get('/notifications/pending')).body.items]).toEqual(['due_today', []])
  })

  it('follow the person to another time zone', async () => {
    const { ana } = await startLoan()
    await runUntil('2031-02-20')
    await ana.patch('/users/me', { timeZone: 'Asia/Tokyo' }).expect(200)
    await runUntil('2031-02-26')
    expect(await received(ana)).toEqual(['2031-02-25 01:00 due_soon'])
  })

  it('end when the lender deletes their account', async () => {
    const { ana, ben, id } = await startLoan()
    await ben.put(`/loans/${id}/overdue-reminder`, { enabled: true }).expect(200)
    await runUntil('2031-02-26')
    await ben.delete('/users/me').expect(200)
    await eventually(async () => expect(await upcoming(ana)).toEqual([]))
    await runUntil('2031-04-15')
    expect(await received(ana)).toEqual(['2031-02-25 09:00 due_soon'])
  })

  it('go out to others while one person’s cannot be drafted, and to that person once it can', async () => {
    const [damaged, sound] = [await startLoan(), await startLoan()]
    const setTokens = (pushTokens) => transact(async (tx) => saveUser(tx, await readUser(damaged.ana.id), { pushTokens }))
    await setTokens(undefined)
    const webPush = jest.replaceProperty(pushSettings, 'WEB_PUSH', 'on')
    await runUntil('2031-02-25T08:30Z').finally(() => webPush.restore())
    expect([await received(damaged.ana), await received(sound.ana)]).toEqual([[], ['2031-02-25 09:00 due_soon']])
    await setTokens([])
    await runUntil('2031-02-25T12:00Z')
    expect(await received(damaged.ana)).toEqual(['2031-02-25 10:00 due_soon'])
  })

  it('cost a pass nothing for loans that are not due', async () => {
    await startLoan()
    await sendDueReminders()
    const { executionStats } = await Reminder.find({ nextAt: { $lte: clock.now() } }).sort({ nextAt: 1 }).explain('executionStats')
    expect([await Reminder.countDocuments(), executionStats.totalDocsExamined]).toEqual([2, 0])
  })
})

describe('a nudge', () => {
  it('names what is still owed, and not the sum first lent', async () => {
    const [ana, ben] = await Promise.all([server.person('ana'), server.person('ben')])
    const { id } = await repayingLoan(ana, ben)
    await ben.post(`/loans/${id}/installments/0/record`, {}).expect(200)
    await ben.post(`/loans/${id}/nudge`).expect(200)
    expect((await ana.get('/notifications')).body.items[0]).toMatchObject({ type: 'nudged', body: '$200.00' })
    expect((await upcoming(ana))[0]).toMatchObject({ kind: 'loan', dealName: 'Loan of $300.00' })
  })

  it('works once in a rolling 24 hours for the whole loan, and says how long is left', async () => {
    const { ana, ben, id } = await startLoan()
    const answers = await Promise.all([1, 2, 3].map(() => ben.post(`/loans/${id}/nudge`)))
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409])
    expect(answers.find(({ ok }) => ok).body).toMatchObject({ id, state: 'repaying' })
    expect((await ana.get('/notifications')).body.items.filter(({ type }) => type === 'nudged')).toHaveLength(1)

    const { lastSentAt } = await Reminder.findOne({ refId: id, kind: 'nudge' }).lean()
    await server.travelTo(lastSentAt.getTime() + 22.5 * HOUR)
    await ana.post(`/loans/${id}/installments/0/paid`).expect(200)
    expect((await ana.post(`/loans/${id}/nudge`).expect(409)).body).toMatchObject({
      reason: 'nudge_limit',
      message: 'Try again later. The other person sent the last nudge, so you can send one in 1 h 30 min.',
    })
    await server.travelTo(lastSentAt.getTime() + 24 * HOUR + 1000)
    await ana.post(`/loans/${id}/nudge`).expect(200)
  })

  it('follows the turns of a rental', async () => {
    const { owner, renter, rentalAt } = await rentalStory(server)
    const { id } = await rentalAt('requested')
    await owner.post(`/rentals/${id}/nudge`).expect(403)
    expect((await renter.post(`/rentals/${id}/nudge`).expect(200)).body).toMatchObject({ id, step: 'requested' })
    expect((await owner.get('/notifications')).body.items[0]).toMatchObject({ type: 'nudged', screen: 'rental', refId: id })
    await renter.post(`/rentals/${id}/nudge`).expect(409)
  })

  it('cannot go to a borrower who has deleted their account', async () => {
    const { ana, ben, id } = await startLoan()
    await ana.delete('/users/me').expect(200)
    await eventually(async () => expect((await ben.get('/notifications')).body.items[0].type).toBe('party_left'))
    await ben.post(`/loans/${id}/nudge`).expect(403)
  })

  it('is only for the party who is waiting', async () => {
    const [ana, ben, eve] = await Promise.all([server.person(), server.person(), server.person()])
    const { id } = await requestLoan(ana, ben)
    await eve.post(`/loans/${id}/nudge`).expect(404)
    expect((await ben.post(`/loans/${id}/nudge`).expect(403)).body.reason).toBe('not_your_turn')
    await ben.post(`/loans/${id}/decline`).expect(200)
    expect((await ana.post(`/loans/${id}/nudge`).expect(409)).body.reason).toBe('wrong_state')
  })
})
