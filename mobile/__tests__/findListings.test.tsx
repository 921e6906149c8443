import { act, screen, waitFor } from '@testing-library/react-native'
import { listingApi } from '@slr/contract'
import { addDays, formatDay } from '@slr/rules'
import { listingService } from '@/services/listingService'
import { answer, currentRoute, renderApp, setOnline, signInAs, signUp } from './support'
import { post, press, type } from './support/listings'

const today = new Date().toISOString().slice(0, 10)
const newTown = () => `Town${Math.random().toString(36).slice(2, 9)}`

test('results never stand under filters that they do not answer, and a period filters without an amount', async () => {
  await signInAs('olga')
  const town = newTown()
  await post({ title: 'Kayak for two', locationText: town })
  renderApp('rent')
  await type('City or region', town)
  await screen.findByText('Kayak for two')
  await press('Filters')
  await press('per week', 'radio')
  await press('Show listings')
  expect(await screen.findByText('No listings match')).toBeVisible()
  expect(screen.getByRole('button', { name: 'Filters · 1' })).toBeVisible()
  await press('Remove per week')
  await screen.findByText('Kayak for two')

  answer(listingApi.browse, () => new Promise(() => {}))
  await press('Vehicle', 'checkbox')
  await waitFor(() => expect(screen.queryByText('Kayak for two')).toBeNull())
})

test('offline, a new filter shows no old results, clearing it brings them back, and it is answered on reconnecting', async () => {
  await signInAs('olga')
  const town = newTown()
  await post({ title: 'Kayak for one', type: 'item', locationText: town })
  renderApp('rent')
  await type('City or region', town)
  await press('Place', 'checkbox')
  await screen.findByText('No listings match')
  await press('Place', 'checkbox')
  await screen.findByText('Kayak for one')

  await setOnline(false)
  await press('Vehicle', 'checkbox')
  await screen.findByText(/It will appear when you reconnect/)
  expect(screen.queryByText('Kayak for one')).toBeNull()
  await press('Vehicle', 'checkbox')
  await screen.findByText('Kayak for one')
  await press('Item', 'checkbox')
  await screen.findByText(/It will appear when you reconnect/)
  await setOnline(true)
  expect(await screen.findByText('Kayak for one')).toBeVisible()
})

test.each(['active', 'paused'])('by its id, its link or an invite, an owner’s %s listing opens as their own', async (status) => {
  const owner = await signInAs('olga')
  const { id, linkToken } = await post({ visibility: 'private', status })
  const { token } = await owner.call('POST', `/listings/${id}/invites`)
  for (const path of [`listings/${id}`, `l/${linkToken}`, `i/${token}`]) {
    const app = renderApp(path)
    await screen.findByRole('button', { name: 'Edit listing' })
    expect(screen.queryByText(/ask the owner/i)).toBeNull()
    app.unmount()
  }
})

test('dates give each card its total, and carry to the listing and the request', async () => {
  await signInAs('olga')
  const town = newTown()
  await post({ locationText: town })
  await signInAs('remy')
  const month = `${addDays(`${today.slice(0, 8)}01`, 40).slice(0, 8)}01`
  const dates = { startDate: addDays(month, 11), endDate: addDays(month, 18) }
  renderApp('rent')
  await type('City or region', town)
  await press('Any dates')
  await press('Next month')
  for (const day of Object.values(dates)) {
    await press(formatDay(day, 'en-US', 'long'), 'checkbox')
  }
  await press(/70.00 for.7.days/)
  await press('Request')
  expect(currentRoute()).toMatchObject({ name: 'RentalRequest', params: dates })
})

test('a listing opened by its link is found again under Saved, and its owner can be asked', async () => {
  await signInAs('olga')
  const { linkToken } = await post({ title: 'Secret tent', visibility: 'private' })
  await signInAs('gil')
  const first = renderApp(`l/${linkToken}`)
  await screen.findByRole('button', { name: 'Remove from Saved' })
  first.unmount()

  renderApp('rent')
  await press('Saved', 'radio')
  await press(/^Secret tent/)
  await press('Ask the owner')
  expect(await screen.findByText(/No documents are needed/)).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull()
  await press('Report or block')
  for (const name of ['Report this listing', /^Report @olga/, /^Block @olga/]) {
    expect(await screen.findByRole('button', { name })).toBeVisible()
  }
})

test('the links screen is the owner’s alone, and says that a public listing stays reachable', async () => {
  await signInAs('olga')
  const { id } = await post()
  const own = renderApp(`listings/${id}/links`)
  await press('Replace link')
  expect(await screen.findByText(/the listing is public: anyone can still find it/)).toBeVisible()
  await press('Cancel')
  own.unmount()

  await act(() => signInAs('gil'))
  renderApp(`listings/${id}/links`)
  await listingService.read(id)
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull())
  expect(screen.queryByRole('button', { name: 'Replace link' })).toBeNull()
})

test.each([
  [{ cause: 'taken_down', reason: 'scam' }, 'Taken down', /Reason: Scam or fraud/],
  [{ cause: 'held' }, 'In review', /need a check by our staff/],
  [{ cause: 'suspended' }, 'Hidden', /while your account is suspended/],
])('the owner of a withheld listing is told why, and offered no link: %j', async (withheld, status, why) => {
  await signInAs('olga')
  const listing = await post()
  const { id } = listing
  answer({ method: 'get', path: `/listings/${id}` }, { ...listing, withheld, takesRequests: false })
  renderApp(`listings/${id}`)
  expect(await screen.findByText(why)).toBeVisible()
  expect(screen.getByText(status)).toBeVisible()
  expect(screen.queryByText('Public')).toBeNull()
  expect(screen.queryByRole('button', { name: /^(Share this listing|Link and invites)$/ })).toBeNull()
})

test('the calendar turns to the week of a request, which leads to its rental', async () => {
  await signInAs('olga')
  const { id } = await post()
  const rental = await (
    await signUp('remy')
  ).call('POST', '/rentals', { listingId: id, startDate: addDays(today, 37), endDate: addDays(today, 39) })
  renderApp('calendar')
  await screen.findByText('Free all week')
  for (let week = 0; week < 5; week++) {
    await press('Next week')
  }
  await press(/^Requested, @remy/)
  expect(currentRoute()).toMatchObject({ name: 'Rental', params: { id: rental.id } })
})
