import { addDays } from '@slr/rules'
import { Notification } from '@/models/Notification'
import { Reminder } from '@/models/Reminder'
import { sendDueReminders } from '@/services/reminder/sendDueReminders'
import { planRentalReminders } from '@/setup/migrations/planRentalReminders'
import { rentalStory } from './support/rentals'
import { useServer } from './support/server'

const server = useServer()
const dates = { startDate: '2031-03-10', endDate: '2031-03-13' }

const start = async (step, listing, stay = dates) => {
  await server.travelTo('2031-03-01T12:00Z')
  const story = await rentalStory(server, listing)
  return { ...story, id: (await story.rentalAt(step, stay)).id }
}

/** Runs a pass at ten on each day. */
const liveThrough = async (first, last) => {
  for (let day = first; day <= last; day = addDays(day, 1)) {
    await server.travelTo(`${day}T10:00Z`)
    await sendDueReminders()
  }
}

const reminded = (person) => Notification.find({ userId: person.id, _id: /_/ }).sort({ createdAt: 1 }).lean()
const received = async (person) => (await reminded(person)).map(({ type, createdAt }) => `${createdAt.toISOString().slice(5, 10)} ${type}`)

it('reminds both of the handover, the return and its lateness, and mails only the renter', async () => {
  const { owner, renter, listing, id, advance } = await start('payment_confirmed')
  expect((await renter.get('/reminders')).body.items).toMatchObject([{
    kind: 'rental',
    dealName: listing.title,
    at: '2031-03-09T09:00:00.000Z',
    amountMinor: 0,
    title: `Your rental with @${owner.username} starts on Mar 10, 2031`,
    message: { title: `Your rental with @${owner.username} starts tomorrow`, data: { screen: 'rental', refId: id } },
  }])
  await liveThrough('2031-03-08', '2031-03-10')
  await advance(id, 'receipt_confirmed')
  await liveThrough('2031-03-12', '2031-03-22')

  const all = ['03-09 handover_tomorrow', '03-13 return_today', '03-14 return_late', '03-20 return_late']
  expect(await Promise.all([renter, owner].map(received))).toEqual([all, all])
  const mailed = async (person) => (await reminded(person)).filter(({ email }) => email).length
  expect(await Promise.all([renter, owner].map(mailed))).toEqual([3, 0])
})

it('says nothing of a request, a cancelled rental or one that is back', async () => {
  const [asked, cancelled, returned] = [await start('requested'), await start('approved'), await start('returned')]
  await cancelled.renter.post(`/rentals/${cancelled.id}/cancel`).expect(200)
  await liveThrough('2031-03-08', '2031-03-15')
  const people = [asked, cancelled, returned].flatMap(({ owner, renter }) => [owner, renter])
  expect(await Promise.all(people.map(received))).toEqual(Array(6).fill([]))
})

it('after an outage, drops a handover that has passed and calls a missed return late', async () => {
  const [ahead, out] = [await start('payment_confirmed'), await start('receipt_confirmed')]
  await liveThrough('2031-03-16', '2031-03-16')
  expect([await received(ahead.renter), await received(out.renter)]).toEqual([[], ['03-16 return_late']])
})

it('reminds of rent as of an installment, and names it in the owner’s nudge', async () => {
  const monthly = { period: 'month', billing: 'each_period', priceMinor: 65000, lateFeeMinor: 1000, graceDays: 2 }
  const { owner, renter, id } = await start('receipt_confirmed', monthly, { ...dates, endDate: '2031-09-10' })
  await liveThrough('2031-04-06', '2031-04-12')
  expect([await received(renter), await received(owner)]).toEqual([['04-07 due_soon', '04-10 due_today', '04-12 fee_tomorrow'], []])
  await owner.post(`/rentals/${id}/nudge`).expect(200)
  expect((await renter.get('/notifications')).body.items[0])
    .toMatchObject({ type: 'nudged', body: expect.stringMatching(/ · \D+650\.00$/) })
})

it('begins for a rental that was stored before rentals had reminders', async () => {
  const { renter, id } = await start('payment_confirmed')
  await Reminder.deleteMany({ refId: id })
  await planRentalReminders()
  await planRentalReminders()
  await liveThrough('2031-03-09', '2031-03-09')
  expect(await received(renter)).toEqual(['03-09 handover_tomorrow'])
})
