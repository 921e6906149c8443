import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { files } from 'expo-file-system'
import { centre } from 'expo-notifications'
import { shareAsync } from 'expo-sharing'
import { addDays, newItem, writeBackup } from '@slr/rules'
import { ItemList } from '@/components/tracker/ItemList'
import '@/startup/tracker'
import { signOut } from '@/stores/session'
import {
  addItem,
  deleteItem,
  eraseTracker,
  markDone,
  openTracker,
  restoreBackup,
  trackerReminders,
  undo,
  unreadableText,
  updateItem,
  useTracker,
} from '@/stores/tracker'
import { trackerPages } from '@/stores/tracker/pages'
import { currentRoute, renderApp, renderPart, requests, setOnline, signInAs, signUp } from './support'

const now = new Date().toISOString()
const today = now.slice(0, 10)
const bill = {
  title: 'Electricity',
  amountMinor: 4200,
  currency: 'USD',
  direction: 'owed_by_me',
  category: 'bill',
  schedule: 'monthly',
  nextDue: '2099-01-31',
}

const backupOf = (count, fields = {}) => writeBackup(Array.from({ length: count }, (_, n) =>
  newItem(String(n).padStart(21, 'x'), { ...bill, title: `Bill ${n}`, nextDue: addDays(today, 1 + n), ...fields }, now)), now)

const titles = () => useTracker.getState().active.map(({ title }) => title)
const storedRows = async () => (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).filter(([key]) => key.startsWith('tracker/'))
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }))
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)

const signedIn = async (who = 'ana') => {
  const person = await signInAs(who)
  await waitFor(() => expect(useTracker.getState().status).toBe('ready'))
  return person
}

const nextFile = (content) => {
  files.set('file:///cache/picked.json', content)
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'file:///cache/picked.json', name: 'picked.json' }] })
}

describe('the screens', () => {
  test('add, mark done, bring back, edit, delete and undo, all offline', async () => {
    await signedIn()
    await setOnline(false)
    renderApp('tracker')
    expect(await screen.findByText('Stored only on this device')).toBeVisible()

    await press('Add item')
    await press('Save')
    expect(await screen.findAllByText('This is required.')).toHaveLength(2)
    fireEvent.changeText(screen.getByLabelText('Title'), 'Lunch')
    fireEvent.changeText(screen.getByLabelText('Amount'), '12,5')
    fireEvent.press(screen.getByRole('radio', { name: 'One-time' }))
    await press('Save')
    expect(await screen.findByText('$12.50')).toBeVisible()

    await press('Mark Lunch done')
    expect(await screen.findByText('Nothing to track yet')).toBeVisible()
    await press('Archive')
    await press('Bring back Lunch')
    expect(await screen.findByText('The archive is empty')).toBeVisible()
    await press('Back')

    await waitFor(() => {
      fireEvent.press(screen.getByText('Lunch'))
      expect(currentRoute().name).toBe('TrackerItem')
    })
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Dinner')
    await press('Save')
    fireEvent.press(await screen.findByText('Dinner'))
    await press('Delete')
    expect(await screen.findByText('Dinner was deleted.')).toBeVisible()
    await press('Undo')
    expect(await screen.findByText('Dinner')).toBeVisible()
  })

  test('a double tap marks one occurrence', async () => {
    await signedIn()
    await addItem(bill, 'free')
    renderApp('tracker')
    const button = await screen.findByRole('button', { name: 'Mark Electricity done' })
    fireEvent.press(button)
    fireEvent.press(button)
    expect(await screen.findByText('Due Feb 28, 2099')).toBeVisible()
    expect(useTracker.getState().active[0].nextDue).toBe('2099-02-28')
  })

  test('the 21st item on Free opens the upgrade screen', async () => {
    await signedIn()
    await restoreBackup(backupOf(20))
    renderApp('tracker')
    await press('Add item')
    await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Upgrade', params: { kind: 'privateItems', limit: 20 } }))
  })

  test('a failed save says so and keeps what was typed', async () => {
    await signedIn()
    renderApp('tracker/item')
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Rent')
    fireEvent.changeText(screen.getByLabelText('Amount'), '700')
    const store = AsyncStorage.setItem.getMockImplementation()
    AsyncStorage.setItem.mockImplementation((key, value) =>
      key.startsWith('tracker/') ? Promise.reject(new Error('disk is full')) : store(key, value))
    await press('Save')
    expect(await screen.findByText(/This was not saved/)).toBeOnTheScreen()
    AsyncStorage.setItem.mockImplementation(store)
    expect(titles()).toEqual([])
    await press('Save')
    await waitFor(() => expect(titles()).toEqual(['Rent']))
  })

  test('a backup goes out through the share sheet and comes back, and a bad file changes nothing', async () => {
    await signedIn()
    await addItem({ ...bill, title: 'Électricité' }, 'free')
    renderApp('tracker/backup')
    await press('Save a backup')
    await waitFor(() => expect(shareAsync).toHaveBeenCalled())
    const saved = files.get(shareAsync.mock.lastCall[0])
    await act(() => deleteItem(useTracker.getState().active[0].id))

    nextFile(saved.slice(0, -20))
    await press('Restore from a file')
    expect(await screen.findByText(/incomplete or damaged/)).toBeVisible()
    expect(await storedRows()).toEqual([])

    await press('Close')
    nextFile(saved)
    await press('Restore from a file')
    expect(await screen.findByText('1 item restored')).toBeVisible()
    expect(titles()).toEqual(['Électricité'])
    expect(files.has('file:///cache/picked.json')).toBe(false)

    await press('Close')
    await act(() => updateItem(useTracker.getState().active[0], { ...bill, title: 'Gas' }, 'free'))
    nextFile(saved)
    await press('Restore from a file')
    expect(await screen.findByText(/1 item differs from the backup/)).toBeVisible()
    expect(screen.queryByText(/already here\.$/)).toBeNull()
  })

  test('a debt takes a person and part payments, and Share it starts a loan that holds them', async () => {
    const [ana, ben] = await Promise.all([signedIn(), signUp('ben')])
    renderApp('tracker/item')
    await type('Title', 'Car')
    await type('Amount', '100')
    await press('Owed to me', 'radio')
    await press('Debt', 'radio')
    await type('Person (optional)', 'Léa')
    expect(screen.getByRole('radio', { name: 'One-time' })).toBeChecked()
    await press('Monthly', 'radio')
    await type('Total debt (optional)', '1000')
    await press('Save')
    fireEvent.press(await screen.findByText('Car'))
    await screen.findByText('Léa owes you')

    await press('Record a payment')
    await type('Amount paid', '1000.01')
    await press('Save')
    await screen.findByText(/more than is left/)
    await type('Amount paid', '130')
    await press('Save')
    await screen.findByText('$870.00')
    expect(screen.getByText('$70.00')).toBeVisible()
    expect(requests.filter(({ method }) => method !== 'get').map(({ url }) => url)).not.toContain('/loans')

    await press('Share it')
    await press(/link/i, 'radio')
    await press(/link/i)
    await waitFor(() => expect(currentRoute().name).toBe('Loan'))
    const { id, invite } = await ana.call('GET', `/loans/${currentRoute().params.id}`)
    await ben.call('POST', `/invites/${invite.token}/claim`)
    expect(await ben.call('POST', `/loans/${id}/approve`)).toMatchObject({
      title: 'Car',
      balanceMinor: 87_000,
      next: { amountMinor: 7000 },
    })
    expect(useTracker.getState().archived).toMatchObject([{ title: 'Car' }])
  })

  test('shows totals by currency, and reminds to back up until that is done or put off', async () => {
    await signedIn()
    await addItem(bill, 'free')
    await addItem({ ...bill, currency: 'EUR', nextAmountMinor: 100 }, 'free')
    const { unmount } = renderApp('tracker')
    await screen.findByText('€1.00 + $42.00')
    await press('Later')
    await waitFor(() => expect(screen.queryByText(/You have no backup/)).toBeNull())
    unmount()

    await signedIn('ben')
    await addItem(bill, 'free')
    renderApp('tracker')
    await press('Save a backup')
    await waitFor(() => expect(screen.queryByText(/You have no backup/)).toBeNull())
  })

  test('says how many must go when there are more items than the plan allows', async () => {
    await signedIn()
    await restoreBackup(backupOf(24))
    renderApp('tracker')
    expect(await screen.findByText(/24 items.* 5 must go/)).toBeVisible()
  })

  test('"Due today" notices midnight', async () => {
    await signedIn()
    jest.useFakeTimers({ now: Date.parse('2099-01-31T23:59:00Z') })
    try {
      renderPart(<ItemList items={[newItem('a', bill, now)]} renderButton={() => null} empty={<></>} />)
      await screen.findByText('Due today')
      act(() => jest.advanceTimersByTime(61_000))
      expect(screen.getByText('Overdue since Jan 31, 2099')).toBeVisible()
    } finally {
      jest.useRealTimers()
    }
  })
})

describe('the store', () => {
  test('5,000 items fit a device, mount no more rows than 500, and marking one rewrites no more', async () => {
    const figures = []
    for (const count of [500, 5000]) {
      await signedIn()
      await restoreBackup(backupOf(count))
      const { unmount } = renderApp('tracker')
      const rows = (await screen.findAllByLabelText(/^Mark Bill/)).length
      unmount()
      AsyncStorage.setItem.mockClear()
      await markDone(useTracker.getState().active[0])
      figures.push({
        rows,
        written: AsyncStorage.setItem.mock.calls.filter(([key]) => key.startsWith('tracker/')).map(([, value]) => value.length),
      })
    }
    expect(figures[1]).toEqual(figures[0])
    expect(figures[0].written).toHaveLength(1)
    const sizes = (await storedRows()).map(([, value]) => Buffer.byteLength(value))
    expect(Math.max(...sizes)).toBeLessThan(20_000)
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(1_600_000)
  })

  test('belongs to one account, waits for its return and goes with it', async () => {
    const ana = await signedIn()
    await addItem(bill, 'free')
    await signedIn('ben')
    expect(titles()).toEqual([])
    await openTracker(ana.user.id)
    expect(titles()).toEqual(['Electricity'])
    await signOut()
    await eraseTracker(ana.user.id)
    expect(await storedRows()).toEqual([])
  })

  test('holds the Free limit under quick adds, and an undo is never refused', async () => {
    await signedIn()
    await restoreBackup(backupOf(19, { schedule: 'once' }))
    const outcomes = await Promise.allSettled([addItem(bill, 'free'), addItem(bill, 'free'), addItem(bill, 'pro')])
    expect(outcomes.map(({ reason }) => reason?.reason)).toEqual([undefined, 'plan_limit', undefined])
    await markDone(useTracker.getState().active[0])
    await undo()
    expect(titles()).toHaveLength(21)
  })

  test('sets unreadable data aside exactly as found, and keeps what it can read', async () => {
    const { user } = await signedIn()
    const mixed = JSON.stringify({ version: 1, items: [newItem('good', bill, now), { title: 'Half an item' }] })
    await AsyncStorage.multiSet([[`tracker/${user.id}/page/a`, '{"version":1,"ite'], [`tracker/${user.id}/page/b`, mixed]])
    await openTracker(user.id)
    expect(useTracker.getState().damaged).toBe(true)
    await addItem({ ...bill, title: 'Water' }, 'free')
    await openTracker(user.id)
    expect(titles()).toEqual(['Electricity', 'Water'])
    expect(await unreadableText()).toBe(`{"version":1,"ite\n${mixed}`)
  })

  test('brings a rescheduled item back from the archive, if the plan has room', async () => {
    await signedIn()
    const once = { ...bill, schedule: 'once' }
    await addItem(once, 'free')
    await markDone(useTracker.getState().active[0])
    await restoreBackup(backupOf(20))
    const reschedule = (plan) => updateItem(useTracker.getState().archived[0], { ...once, nextDue: '2099-03-01' }, plan)
    await expect(reschedule('free')).rejects.toMatchObject({ reason: 'plan_limit' })
    await reschedule('pro')
    expect(titles()).toContain('Electricity')
  })

  test('takes up a move from version 1 that stopped midway, and keeps the newer copy', async () => {
    const { user } = await signedIn()
    const page = (version, ...items) => JSON.stringify({ version, items: items.map(([id, title]) => newItem(id, { ...bill, title }, now)) })
    await AsyncStorage.multiSet([
      [`tracker/${user.id}/page/a`, page(1, ['a', 'Old'], ['b', 'Water'])],
      [`tracker/${user.id}/page2/a`, page(2, ['a', 'New'])],
    ])
    await openTracker(user.id)
    expect(titles()).toEqual(['New', 'Water'])
    expect((await storedRows()).map(([key]) => key)).toEqual([`tracker/${user.id}/page2/a`])
  })

  test('never takes back what another browser tab saved', async () => {
    const { user } = await signedIn()
    await addItem(bill, 'free')
    const [seen] = useTracker.getState().active
    const otherTab = trackerPages(user.id)
    const saveThere = async (changes, second) =>
      otherTab.put([{ ...(await otherTab.load()).items[0], ...changes, updatedAt: `2020-01-01T00:00:0${second}.000Z` }])
    const stored = async () => (await otherTab.load()).items

    await saveThere({ amountMinor: 5000 }, 1)
    await markDone(seen)
    await saveThere({ category: 'debt' }, 2)
    await undo()
    await updateItem(seen, { ...bill, title: 'Gas' })
    expect(await stored()).toMatchObject([{ title: 'Gas', amountMinor: 5000, category: 'debt', nextDue: '2099-02-28' }])

    await otherTab.remove(seen.id)
    await expect(markDone(useTracker.getState().active[0])).rejects.toMatchObject({ reason: 'not_found' })
    expect([await stored(), titles()]).toEqual([[], []])
  })

  test('reminds of each repeat, also of an item that was never marked done', () => {
    const dues = [['monthly', '2026-10-31'], ['once', '2026-12-01'], ['monthly', '2027-01-06'], ['yearly', '2027-09-01']]
    const items = dues.map(([schedule, nextDue], n) => newItem(`${n}`, { ...bill, schedule, nextDue }, now))
    const idsAt = (instant) => trackerReminders(items, new Date(instant), 'Europe/Paris', 'en').map(({ id }) => id)
    const later = ['0:2027-01-31', '2:2027-02-06', '0:2027-02-28', '2:2027-03-06', '0:2027-03-31', '2:2027-04-06', '3:2027-09-01']
    expect(idsAt('2027-01-06T07:59:00Z')).toEqual(['2:2027-01-06', ...later])
    expect(idsAt('2027-01-06T08:00:00Z')).toEqual(later)
  })

  test('stops reminding at an end date, and after a debt’s last payment', () => {
    const monthly = { ...bill, nextDue: '2027-01-10' }
    const items = [
      newItem('a', { ...monthly, endDate: '2027-02-10' }, now),
      newItem('b', { ...monthly, category: 'debt', totalMinor: 4200 }, now),
    ]
    const ids = trackerReminders(items, new Date('2027-01-06'), 'UTC', 'en').map(({ id }) => id)
    expect(ids).toEqual(['a:2027-01-10', 'b:2027-01-10', 'a:2027-02-10'])
  })

  test('gives the system the nearest 64 of 200 reminders, tops them up, and takes them back at sign-out', async () => {
    await signedIn()
    await restoreBackup(backupOf(200, { schedule: 'once' }))
    const scheduled = () => [...centre.scheduled.values()].sort((a, b) => a.trigger.date - b.trigger.date)
    const from = (first) => Array.from({ length: 64 }, (_, n) => `Bill ${first + n}`)
    await waitFor(() => expect(scheduled().map(({ content }) => content.title)).toEqual(from(0)))
    expect(scheduled()[0]).toMatchObject({
      content: { body: 'Due today' },
      trigger: { date: Date.parse(`${addDays(today, 1)}T09:00:00Z`) },
    })
    await markDone(useTracker.getState().active[0])
    await waitFor(() => expect(scheduled().map(({ content }) => content.title)).toEqual(from(1)))
    await signOut()
    expect(scheduled()).toEqual([])
  })
})
