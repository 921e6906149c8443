import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { files } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import ICAL from 'ical.js'
import { addDays } from '@slr/rules'
import { loanRequest } from '@slr/testkit/loans'
import { refreshDealLists } from '@/stores/queries'
import { addItem, openTracker } from '@/stores/tracker'
import { currentRoute, renderApp, requests, setOnline, signInAs, signUp } from './support'

const inDays = (days) => addDays(new Date().toISOString().slice(0, 10), days)
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }))
const bill = { title: 'Gym; pool, sauna', amountMinor: 2500, currency: 'EUR', direction: 'owed_by_me', category: 'bill', schedule: 'once' }

/** Ana owes Ben 300.00 in ten days, and has a private bill that is overdue. */
const start = async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const terms = { ...loanRequest(ben), installmentCount: undefined, interval: undefined, dueDate: inDays(10), alreadyFunded: true }
  const { id } = await ana.call('POST', '/loans', terms)
  await ben.call('POST', `/loans/${id}/approve`, {})
  await openTracker(ana.user.id)
  await addItem({ ...bill, nextDue: inDays(-2) }, 'free')
  return { ana, ben, id }
}

const saveCalendar = async () => {
  shareAsync.mockClear()
  await press('Save to calendar')
  await waitFor(() => expect(shareAsync).toHaveBeenCalled())
  const events = new ICAL.Component(ICAL.parse(files.get(shareAsync.mock.lastCall[0]))).getAllSubcomponents('vevent')
  return events.map((event) => Object.fromEntries(event.getAllProperties().map((field) => [field.name, String(field.getFirstValue())])))
}

it('is one tap from Loans, offline too, and tells the server nothing of the Tracker', async () => {
  const { ben, id } = await start()
  renderApp('loans')
  await screen.findByText(/€25.00 \+ \$300.00 to pay by/)
  expect(screen.getByText('1 overdue')).toBeVisible()

  await setOnline(false)
  await press(/Coming up/)
  await screen.findByText(/^Overdue, and due by/)
  expect(screen.getAllByText(/^(Overdue|Next 30 days|Gym.*|Pay @.*)$/).map(({ props }) => props.children))
    .toEqual(['Overdue', bill.title, 'Next 30 days', `Pay @${ben.username}`])
  expect(JSON.stringify(requests)).not.toContain('Gym')
  await press(/Pay @/)
  expect(currentRoute()).toMatchObject({ name: 'Loan', params: { id } })
})

it('says so when it has only the Tracker to show', async () => {
  await start()
  await setOnline(false)
  renderApp('coming-up')
  expect(await screen.findByText(/Loans and rentals are missing/)).toBeVisible()
  expect(screen.getByText(bill.title)).toBeVisible()
})

it('saves a calendar whose events replace their earlier copies, and withdraw what was paid', async () => {
  const { ana, ben, id } = await start()
  const pay = async (body) => {
    await ana.call('POST', `/loans/${id}/installments/0/paid`, body)
    await act(refreshDealLists)
  }
  renderApp('coming-up')
  const [gym, loan] = await saveCalendar()
  expect(gym.summary).toBe(`Pay €25.00: ${bill.title}`)
  expect(loan).toMatchObject({ summary: `Pay $300.00: Loan, @${ben.username}`, dtstart: inDays(10), dtend: inDays(11) })

  await pay({ amountMinor: 10000 })
  await screen.findAllByText('$200.00')
  await waitFor(() => expect(Date.now() - Date.parse(loan.dtstamp)).toBeGreaterThan(1000))
  const [, lowered] = await saveCalendar()
  expect(lowered).toMatchObject({ uid: loan.uid, summary: expect.stringContaining('$200.00') })
  expect(Number(lowered.sequence)).toBeGreaterThan(Number(loan.sequence))

  await pay({})
  await waitFor(() => expect(screen.queryAllByText('$200.00').length).toBe(0))
  expect(await saveCalendar()).toMatchObject([{ uid: gym.uid, status: 'CONFIRMED' }, { uid: loan.uid, status: 'CANCELLED' }])
})
