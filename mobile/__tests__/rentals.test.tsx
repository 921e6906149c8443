import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { entries } from 'react-native-keychain'
import { listingApi, rentalApi } from '@slr/contract'
import { addDays } from '@slr/rules'
import { call } from '@/services/call'
import { documentService } from '@/services/documentService'
import { MyRentals } from '@/components/rental/MyRentals'
import { navigationRef, openDeal } from '@/navigation/navigate'
import { pickFiles } from '@/platform/pickers'
import { chooseLanguage } from '@/stores/language'
import { listingKeys } from '@/stores/listings'
import { openOfflineCache } from '@/stores/offlineCache'
import { queryClient, queryKeys, refreshDeal } from '@/stores/queries'
import { setUser } from '@/stores/session'
import { answer, currentRoute, nextPhoto, refusal, renderApp, renderPart, setOnline, signInAs, signUp } from './support'

const doorCode = 'Door code 4821'
const inDays = (count) => addDays(new Date().toISOString().slice(0, 10), count)
const dates = { startDate: inDays(10), endDate: inDays(13) }

const keychain = () => JSON.stringify([...entries.values()])

const button = (name) => screen.findByRole('button', { name })
const press = async (name) => fireEvent.press(await button(name))
/** Presses a dialog's button that has the same name as the one that opened it. */
const agree = async (name) => {
  await waitFor(() => expect(screen.getAllByRole('button', { name, includeHiddenElements: true })).toHaveLength(2))
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1))
}

const uploadPhoto = async (kind) => {
  nextPhoto()
  const [file] = await pickFiles('library', 1)
  return (await documentService.upload(file, { kind })).id
}

/** Signs in as an owner with a listing. */
const ownerWithBike = async (fields = {}) => {
  const owner = await signInAs('olga')
  const terms = {
    type: 'vehicle',
    title: 'Cargo bike',
    locationText: 'Lyon',
    priceMinor: 2000,
    depositMinor: 5000,
    currency: 'USD',
    period: 'day',
  }
  const listing = await call(listingApi.create, {
    body: { ...terms, protectedDetails: doorCode, photoKeys: [await uploadPhoto('other')], ...fields },
  })
  return { owner, listing }
}

const requested = async () => {
  const [{ owner, listing }, renter] = await Promise.all([ownerWithBike(), signUp('remy')])
  const { id } = await renter.call('POST', '/rentals', { listingId: listing.id, ...dates, message: 'For a move' })
  return { owner, renter, listing, id }
}

const signBoth = async (id, people) => {
  for (const person of people) {
    await person.call('POST', `/agreements/${id}/sign`, { typedName: 'Sam Example', accepted: true, termsVersion: 1 })
  }
}

test('a request shows its quote, waits for its document and keeps its input when refused', async () => {
  const { listing } = await ownerWithBike({ requiredDocs: ['license'], visibility: 'private' })
  await signInAs('remy')
  renderApp(`listings/${listing.id}/request?linkToken=${listing.linkToken}&startDate=${dates.startDate}&endDate=${dates.endDate}`)
  expect(await screen.findByText('$20.00 × 3 days')).toBeVisible()
  expect(await button('Send request')).toBeDisabled()

  fireEvent.changeText(screen.getByLabelText('Message (optional)'), 'For a move')
  nextPhoto()
  await press('Photos: Driving licence')
  await screen.findByText('Uploaded')

  answer(rentalApi.create, refusal(409, { reason: 'dates_taken', fields: { startDate: 'These dates are taken.' } }))
  await press('Send request')
  await screen.findAllByText('These dates are taken.')
  answer(rentalApi.create, (_, pass) => pass())
  await press('Send request')

  expect(await screen.findByText(/Waiting for @olga\w* to answer/)).toBeVisible()
  expect(currentRoute().name).toBe('Rental')
  expect(screen.getByText('For a move')).toBeVisible()
  expect(screen.getByRole('button', { name: 'Nudge' })).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull()
})

test('an owner reprices, cannot act offline, and declines with a note', async () => {
  const { id } = await requested()
  renderApp(`rentals/${id}`)
  await press('Change price')
  fireEvent.changeText(await screen.findByLabelText('Price per day'), '25,50')
  await press('Save')
  await screen.findByText(/changed the price. The total is now \$76.50/)

  await setOnline(false)
  expect(await button('Approve')).toBeDisabled()
  expect(screen.getByText('For a move')).toBeVisible()
  await setOnline(true)

  await press('Decline')
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'It is being repaired')
  await agree('Decline')
  expect(await screen.findByText('The owner declined this request.')).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull()
})

test('a renter proves payment, sees the protected details once it is confirmed, and loses them from the cache on the return', async () => {
  const { owner, renter, listing, id } = await requested()
  await owner.call('POST', `/rentals/${id}/approve`)
  await signBoth(id, [renter, owner])
  const ownerElsewhere = (move) => owner.call('POST', `/rentals/${id}/${move}`).then(() => refreshDeal(id))
  // Signing in over the owner would end the session that plays their part.
  answer({ method: 'post', path: '/auth/sign-out' }, {})
  await signInAs(renter)
  renderApp(`rentals/${id}`)

  await press('Mark as paid')
  nextPhoto()
  await press('Photos: Proof of payment')
  await screen.findByText('Uploaded')
  await press('Send')
  await screen.findByText(/to confirm your payment/)
  expect(screen.queryByText(doorCode)).toBeNull()

  await ownerElsewhere('confirm-payment')
  expect(await screen.findByText(doorCode)).toBeVisible()
  await waitFor(() => expect(keychain()).toContain(doorCode))
  const cachedListing = listingKeys.record(listing.id)
  queryClient.setQueryData(cachedListing, await renter.call('GET', `/listings/${listing.id}`))
  expect(queryClient.getQueryData(cachedListing).protectedDetails).toBe(doorCode)

  await ownerElsewhere('handover')
  await press('Yes, I have it')
  await press('Mark returned')
  await agree('Mark returned')
  await screen.findByText(/to close the rental/)
  expect(screen.queryByText(doorCode)).toBeNull()
  await waitFor(() => expect(queryClient.getQueryData(cachedListing).protectedDetails).toBeUndefined())
  await waitFor(() => expect(keychain()).not.toContain(doorCode))
})

test('a look at a closed rental leaves another’s door code on the phone, and the listing shows it offline', async () => {
  const { owner, renter, listing, id } = await requested()
  await owner.call('POST', `/rentals/${id}/approve`)
  await signBoth(id, [renter, owner])
  const old = await renter.call('POST', '/rentals', { listingId: listing.id, startDate: inDays(20), endDate: inDays(21) })
  await renter.call('POST', `/rentals/${old.id}/cancel`)
  answer({ method: 'post', path: '/auth/sign-out' }, {})
  await signInAs(renter)
  await renter.call('POST', `/rentals/${id}/payment-proof`, { proofIds: [await uploadPhoto('proof')] })
  await owner.call('POST', `/rentals/${id}/confirm-payment`)

  renderApp(`rentals/${id}`)
  expect(await screen.findByText(/keeps them in its keychain/)).toBeVisible()
  act(() => navigationRef.goBack())
  act(() => openDeal('rental', old.id))
  await screen.findByText('This rental was cancelled.')
  await setOnline(false)
  expect(queryClient.getQueryData(queryKeys.deal(id)).protectedDetails).toBe(doorCode)
  await waitFor(() => expect(keychain()).toContain(doorCode))

  const { protectedDetails, ...stored } = await renter.call('GET', `/listings/${listing.id}`)
  queryClient.setQueryData(listingKeys.record(listing.id), stored)
  act(() => navigationRef.navigate('Listing', { id: listing.id }))
  expect(await screen.findByText(protectedDetails)).toBeVisible()
  expect(screen.queryByText(/once the owner confirms your payment/)).toBeNull()
})

test('a door code outlives a restart in the keychain alone, until the day of return or a sign-out', async () => {
  const rentalEnding = (id, endDate) => ({ id, renterId: 'remy', endDate, timeZone: 'UTC' })
  const [live, ending] = [rentalEnding('live', inDays(5)), rentalEnding('ending', inDays(2))]
  const eraseFirst = await openOfflineCache('remy')
  queryClient.setQueryData(queryKeys.deal('live'), { ...live, protectedDetails: doorCode })
  queryClient.setQueryData(queryKeys.deal('ending'), { ...ending, protectedDetails: 'Lock 3058' })
  await waitFor(() => expect(keychain()).toContain('Lock 3058'))
  const [copy, secrets] = [await AsyncStorage.getItem('slr:cache:remy'), [...entries]]
  expect(copy).not.toMatch(/Door code|Lock 3058/)
  await eraseFirst()
  expect(entries.size).toBe(0)

  await AsyncStorage.setItem('slr:cache:remy', copy)
  secrets.forEach(([service, entry]) => entries.set(service, entry))
  jest.useFakeTimers({ now: new Date(inDays(4)), advanceTimers: true })
  const erase = await openOfflineCache('remy').finally(jest.useRealTimers)
  expect(queryClient.getQueryData(queryKeys.deal('live'))).toEqual({ ...live, protectedDetails: doorCode })
  expect(queryClient.getQueryData(queryKeys.deal('ending'))).toEqual(ending)
  expect(keychain()).not.toContain('Lock 3058')
  await erase()
})

test('a suspended owner can read and mute a rental, and its other buttons are disabled up front', async () => {
  const { owner, id } = await requested()
  renderApp(`rentals/${id}`)
  expect(await button('Approve')).toBeEnabled()

  await act(() => setUser({ ...owner.user, suspendedAt: owner.user.createdAt }))
  expect(screen.getByText('Our staff have suspended your account')).toBeVisible()
  for (const name of ['Approve', 'Change price']) {
    expect(await button(name)).toBeDisabled()
  }
  await waitFor(() => expect(screen.getByRole('switch', { name: /^Mute/ })).toBeEnabled())
  await press(/^Agreement/)
  expect(await button(/PDF/)).toBeEnabled()
})

test('an owner is warned of a rival and of an early handover, which can be taken back, and accounts for the deposit', async () => {
  const { owner, renter, listing, id } = await requested()
  await (await signUp('rival')).call('POST', '/rentals', { listingId: listing.id, ...dates })
  const renterElsewhere = (move) => renter.call('POST', `/rentals/${id}/${move}`).then(() => refreshDeal(id))
  renderApp(`rentals/${id}`)
  expect(await screen.findByText(/1 other request overlaps/)).toBeVisible()
  await press('Approve')
  await agree('Approve')
  await button('Review and sign')
  await signBoth(id, [renter, owner])
  await renterElsewhere('payment-proof')
  await press('Confirm payment')
  expect(await screen.findByText('Did $110.00 arrive?')).toBeVisible()
  await agree('Confirm payment')

  await press('Record handover')
  expect(await screen.findByText(/The rental starts in \d+ days/)).toBeVisible()
  await agree('Record handover')
  await press('Undo handover')
  await agree('Undo handover')
  await button('Cancel rental')

  await owner.call('POST', `/rentals/${id}/handover`)
  await renterElsewhere('confirm-receipt')
  await renterElsewhere('returned')
  await press('Close rental')
  fireEvent.changeText(await screen.findByLabelText('Amount kept'), '20')
  await press('Send')
  expect(await screen.findByText('Give the reason.')).toBeVisible()
  fireEvent.changeText(screen.getByLabelText('Reason'), 'A new bell')
  await press('Send')
  expect(await screen.findByText('Waiting for the renter’s answer')).toBeVisible()
  expect(screen.getByText('$30.00')).toBeVisible()
})

test('the owner’s cards show that two requests overlap', async () => {
  const { listing } = await requested()
  await (await signUp('rival')).call('POST', '/rentals', { listingId: listing.id, ...dates })
  renderPart(<MyRentals />)
  expect(await screen.findAllByText('Overlaps 1 other request')).toHaveLength(2)
})

test('the notes of the handover and the return stand side by side when the deposit is settled', async () => {
  const { owner, renter, id } = await requested()
  const move = (person, path, body) => person.call('POST', `/rentals/${id}/${path}`, body)
  await move(owner, 'approve')
  await signBoth(id, [renter, owner])
  await move(renter, 'payment-proof')
  await move(owner, 'confirm-payment')
  await move(owner, 'handover', { note: '1,200 km' })
  await move(renter, 'confirm-receipt')
  await move(renter, 'returned', { note: '1,350 km' })
  renderApp(`rentals/${id}`)
  await press('Close rental')
  await screen.findByLabelText('Amount kept')
  for (const [moment, note] of [['At the handover', '1,200 km'], ['At the return', '1,350 km']]) {
    const [, inDialog] = screen.getAllByLabelText(moment)
    expect(within(inDialog).getByText(note)).toBeVisible()
  }
})

test('a signed agreement says that its rental was cancelled', async () => {
  const { owner, renter, id } = await requested()
  await owner.call('POST', `/rentals/${id}/approve`)
  await signBoth(id, [renter, owner])
  await renter.call('POST', `/rentals/${id}/cancel`)
  renderApp(`rentals/${id}`)
  await press(/^Agreement/)
  await button(/PDF/)
  expect(await screen.findByText('This was cancelled, so the agreement is no longer in force.')).toBeVisible()
  expect(screen.queryByText('Signed by both', { includeHiddenElements: true })).toBeNull()
})

test('a rental that a correction reopens shows what was given back, and holds only the difference', async () => {
  const { owner, renter, id } = await requested()
  const move = (person, path, body) => person.call('POST', `/rentals/${id}/${path}`, body)
  await move(owner, 'approve')
  await signBoth(id, [renter, owner])
  const { payments } = await move(renter, 'payment-proof')
  for (const [person, path] of [[owner, 'confirm-payment'], [owner, 'handover'], [renter, 'confirm-receipt'], [renter, 'returned']]) {
    await move(person, path)
  }
  await move(owner, 'close', { depositKeptMinor: 2000, note: 'A new bell' })
  await move(renter, 'deposit-disagree')
  await move(renter, 'corrections', { paymentId: payments[0].id, amountMinor: 11_700 })
  await move(owner, 'corrections/accept')
  renderApp(`rentals/${id}`)
  for (const text of ['The renter disagreed', '$30.00', 'Held by the owner', '$7.00']) {
    expect(await screen.findByText(text)).toBeVisible()
  }
})

test('what an earlier end leaves overpaid shows apart from the deposit, and is given back with it', async () => {
  const { owner, renter, id } = await requested()
  const move = (person, path, body) => person.call('POST', `/rentals/${id}/${path}`, body)
  await move(owner, 'approve')
  await signBoth(id, [renter, owner])
  for (const [person, path] of [[renter, 'payment-proof'], [owner, 'confirm-payment'], [owner, 'handover'], [renter, 'confirm-receipt']]) {
    await move(person, path)
  }
  await move(renter, 'propose', { endDate: inDays(11) })
  await move(owner, 'accept-terms')
  await move(renter, 'returned')
  renderApp(`rentals/${id}`)
  for (const text of ['Paid ahead, to be given back', '$40.00', 'Held by the owner', '$90.00']) {
    expect(await screen.findByText(text)).toBeVisible()
  }
  await press('Close rental')
  await agree('Close rental')
  await waitFor(() => expect(screen.queryByText('Paid ahead, to be given back', { includeHiddenElements: true })).toBeNull())
  expect(await renter.call('GET', `/rentals/${id}`)).toMatchObject({ open: false, settlement: { returnedMinor: 9000 } })
})

test('a price form follows what another device changed, and saves only what was typed', async () => {
  const { owner, id } = await requested()
  renderApp(`rentals/${id}`)
  await press('Change price')
  fireEvent.changeText(await screen.findByLabelText('Price per day'), '25')
  await owner.call('PATCH', `/rentals/${id}`, { depositMinor: 9000 }).then(() => refreshDeal(id))
  await screen.findByDisplayValue('90.00')
  await press('Save')
  await waitFor(async () => expect(await owner.call('GET', `/rentals/${id}`)).toMatchObject({ priceMinor: 2500, depositMinor: 9000 }))
})

test('a listing shows the request already sent, and an opened rental is in My rentals offline', async () => {
  const { renter, listing } = await requested()
  await signInAs(renter)
  renderApp(`listings/${listing.id}`)
  await press('Open your request')
  await screen.findByText('For a move')

  screen.unmount()
  queryClient.removeQueries({ queryKey: queryKeys.dealList() })
  await setOnline(false)
  renderPart(<MyRentals />)
  expect(await screen.findByText('Cargo bike')).toBeVisible()
})

test('the list says whose turn it is and filters by role, in French too', async () => {
  await requested()
  await chooseLanguage('fr')
  renderPart(<MyRentals />)
  expect(await screen.findByText('Cargo bike')).toBeVisible()
  expect(screen.getByText('À vous')).toBeVisible()
  fireEvent.press(screen.getByRole('checkbox', { name: 'Locataire' }))
  expect(await screen.findByText('Aucune location pour le moment')).toBeVisible()
})
