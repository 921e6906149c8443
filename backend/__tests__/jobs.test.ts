import { defineJob } from '@/jobs/job'
import { Deal } from '@/models/Deal'
import { Lease } from '@/models/Lease'
import { Notification } from '@/models/Notification'
import { wakeDeals } from '@/services/deal/wakeDeals'
import { sendDueReminders } from '@/services/reminder/sendDueReminders'
import { after, clock, DAY } from '@/utils/clock'
import { dayFromNow, repayingLoan } from './support/loans'
import { eventually, useServer } from './support/server'

const server = useServer()

const runUntil = async (name, run, check) => {
  const stop = new AbortController()
  const running = defineJob(name, 20, run)(stop.signal)
  await eventually(check).finally(() => stop.abort())
  await running
}

const pass = async () => {
  await wakeDeals()
  await sendDueReminders()
}

it('takes up jobs, wake times and reminders again after the clock has been a year ahead', async () => {
  const [ana, ben] = [await server.person(), await server.person()]
  const { id } = await repayingLoan(ana, ben, { dueDate: dayFromNow(10) })
  await pass()
  const stored = () => Deal.findById(id, 'wakeAt turns').lean()
  const before = await stored()

  await server.travelTo(after(new Date(), 365 * DAY))
  await pass()
  await Lease.create({ _id: 'jumped', freeAt: clock.now() })
  expect(await stored()).not.toEqual(before)
  await server.travelTo(new Date())

  await runUntil('jumped', pass, async () => expect(await stored()).toEqual(before))
  expect(await Notification.countDocuments({ createdAt: { $gt: clock.now() } })).toBe(0)

  await server.travelTo(`${dayFromNow(10)}T12:00Z`)
  await pass()
  expect(await Notification.distinct('type', { userId: ana.id, refId: id })).toContain('due_today')
})

it('shows a job that keeps failing as overdue, until a run ends well', async () => {
  const expectedAt = async () => (await Lease.findById('failing').lean()).expectedAt
  const fail = jest.fn().mockRejectedValue(new Error('A bug'))
  await runUntil('failing', fail, () => expect(fail).toHaveBeenCalled())
  const missed = await expectedAt()
  await runUntil('failing', fail, () => expect(fail.mock.calls.length).toBeGreaterThan(2))
  expect(await expectedAt()).toEqual(missed)
  await runUntil('failing', async () => {}, async () => expect(await expectedAt() > missed).toBe(true))
})
