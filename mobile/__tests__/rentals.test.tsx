import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { listingApi, rentalApi } from '@slr/contract'
import { addDays } from '@slr/rules'
import { call } from '@/services/call'
import { documentService } from '@/services/documentService'
import { MyRentals } from '@/components/rental/MyRentals'
import { pickFiles } from '@/platform/pickers'
import { chooseLanguage } from '@/stores/language'
import { listingKeys } from '@/stores/listings'
import { queryClient, refreshDeal } from '@/stores/queries'
import { answer, currentRoute, nextPhoto, refusal, renderApp, renderPart, setOnline, signInAs, signUp } from './support'

const doorCode = 'Door code 4821'
const inDays = (count) => addDays(new Date().toISOString().slice(0, 10), count)
const dates = { startDate: inDays(10), endDate: inDays(13) }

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
  const terms = { type: 'vehicle', title: 'Cargo bike', locationText: 'Lyon', priceMinor: 2000, depositMinor: 5000, currency: 'USD', period: 'day' }
  const listing = await call(listingApi.create, { body: { ...terms, protectedDetails: doorCode, photoKeys: [await uploadPhoto('other')], ...fields } })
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

  await press('Add payment proof')
  expect(await button('Send')).toBeDisabled()
  nextPhoto()
  await press('Photos: Proof of payment')
  await screen.findByText('Uploaded')
  await press('Send')
  await screen.findByText(/to confirm your payment/)
  expect(screen.queryByText(doorCode)).toBeNull()

  await ownerElsewhere('confirm-payment')
  expect(await screen.findByText(doorCode)).toBeVisible()
  const cachedListing = listingKeys.record(listing.id)
  queryClient.setQueryData(cachedListing, await renter.call('GET', `/listings/${listing.id}`))
  expect(queryClient.getQueryData(cachedListing).protectedDetails).toBe(doorCode)

  await ownerElsewhere('handover')
  await press('Confirm receipt')
  await press('Mark returned')
  await agree('Mark returned')
  await screen.findByText(/to close the rental/)
  expect(screen.queryByText(doorCode)).toBeNull()
  await waitFor(() => expect(queryClient.getQueryData(cachedListing)).not.toHaveProperty('protectedDetails'))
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
