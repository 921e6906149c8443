import AsyncStorage from '@react-native-async-storage/async-storage'
import Clipboard from '@react-native-clipboard/clipboard'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker'
import { Platform, Share } from 'react-native'
import { Carousel } from 'react-native-reanimated-carousel'
import { documentApi } from '@slr/contract'
import { addDays, formatDay } from '@slr/rules'
import { listingService } from '@/services/listingService'
import { Gallery } from '@/components/listing/detail/Gallery'
import { openLink } from '@/stores/links'
import { editorValuesOf, keepListingDraft } from '@/stores/listingDrafts'
import { signOut } from '@/stores/session'
import '@/startup/listings'
import { answer, currentRoute, nextPhoto, refusal, renderApp, renderPart, signInAs, signUp } from './support'
import { post, press, type } from './support/listings'

const today = new Date().toISOString().slice(0, 10)

test('a photo that fails is retried, and a draft outlives the screen and a full plan, but not a sign-out', async () => {
  const owner = await signInAs('olga')
  await post()
  const first = renderApp('rent-out')
  await type('Title', 'Canoe')
  await type('Price', '25')
  await type('City or region', 'Annecy')
  await type('Exact address, access codes', 'Shed 4821')

  let failing = true
  answer(documentApi.upload, (_request, pass) => (failing ? refusal(500, { reason: 'internal' }) : pass()))
  nextPhoto()
  await press('Photos: Add photos')
  const retry = await screen.findByRole('button', { name: 'Retry photo.png' })
  failing = false
  fireEvent.press(retry)
  await screen.findByRole('radio', { name: 'Photo 1 of 1' })
  await press('Publish')
  await waitFor(() => expect(currentRoute().name).toBe('Upgrade'))

  first.unmount()
  renderApp('rent-out')
  expect(await screen.findByDisplayValue('Canoe')).toBeVisible()
  expect(screen.getByRole('radio', { name: 'Photo 1 of 1' })).toBeVisible()

  await act(signOut)
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('Draft') && key.includes(owner.user.id))).toEqual([])
})

test('a draft says which photos have expired, and keeps the rest', async () => {
  const owner = await signInAs('olga')
  const values = editorValuesOf(await post({ title: 'Canoe', status: 'paused' }))
  await keepListingDraft(owner.user.id, undefined, { ...values, photoKeys: ['erased-1', ...values.photoKeys, 'erased-2'] })

  renderApp('rent-out')
  expect(await screen.findByText(/^2 photos have expired/)).toBeVisible()
  expect(screen.getByRole('radio', { name: 'Photo 1 of 1' })).toBeVisible()
  await press('Publish')
  await waitFor(() => expect(currentRoute().name).toBe('Listing'))
  expect(await listingService.read(currentRoute().params.id)).toMatchObject(values)
})

test.each([
  ['Leave it as it is', 2000],
  ['Reprice this rental', 3000],
])('a new price asks first about an unpaid rental: %s', async (choice, totalMinor) => {
  await signInAs('olga')
  const { id } = await post({ protectedDetails: 'Shed 4821' })
  const renter = await signUp('remy')
  const rental = await renter.call('POST', '/rentals', { listingId: id, startDate: addDays(today, 5), endDate: addDays(today, 7) })

  renderApp(`rent-out/${id}`)
  await type('Price', '15')
  await press('Save')
  expect(await screen.findByText(/^One rental has no payment proof yet/)).toBeVisible()
  await press(choice)

  await waitFor(() => expect(currentRoute().name).not.toBe('ListingEditor'))
  expect(await listingService.read(id)).toMatchObject({ priceMinor: 1500, protectedDetails: 'Shed 4821' })
  expect((await renter.call('GET', `/rentals/${rental.id}`)).totalMinor).toBe(totalMinor)
})

test('an owner blocks a day, then copies, shares and replaces the link, and makes and withdraws an invite', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })
  await signInAs('olga')
  const { id, url } = await post({ visibility: 'private' })
  renderApp(`listings/${id}`)

  await press(formatDay(today, 'en-US', 'long'), 'checkbox')
  await press(/^Block /)
  await screen.findByText('Blocked by you')
  expect((await listingService.calendar(id)).taken).toMatchObject([{ startDate: today, endDate: addDays(today, 1) }])

  await press(/^Link and invites/)
  await press('Copy link')
  await press('Share link')
  await press('Show QR code')
  expect(Clipboard.setString).toHaveBeenCalledWith(url)
  expect(JSON.stringify(share.mock.calls[0])).toContain(url)
  await waitFor(() => expect(screen.getByLabelText('QR code of the link')).not.toBeEmptyElement())

  await press('Replace link')
  await screen.findByText('Replace this link?')
  fireEvent.press(screen.getAllByRole('button', { name: 'Replace link' }).at(-1))
  await waitFor(() => expect(screen.queryByText(url)).toBeNull())

  await press('New invite')
  await screen.findByText(/\/i\/\w+$/)
  await press('Close')
  await press('Withdraw this invite')
  await press('Withdraw')
  await waitFor(() => expect(screen.queryByText('Not opened yet')).toBeNull())
})

test('an invite opened while signed out is claimed after sign-in, leads there again, and is closed to the next person', async () => {
  const owner = await signInAs('olga')
  const { id } = await post({ visibility: 'private', title: 'Secret tent' })
  const { token } = await owner.call('POST', `/listings/${id}/invites`)
  await signOut()

  renderApp(`sharedloanrental://i/${token}`)
  await screen.findByLabelText('Email address')
  await act(() => signInAs('gil'))
  expect(await screen.findByText('Secret tent')).toBeVisible()

  await press('Back')
  act(() => openLink(`https://example.com/i/${token}`))
  await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Listing', params: { id } }))

  await act(() => signInAs('late'))
  await screen.findByLabelText('Rent')
  act(() => openLink(`https://example.com/i/${token}`))
  expect(await screen.findByText('This link has already been used.')).toBeVisible()
})

test('browse narrows by location and clears its filters', async () => {
  await signInAs('olga')
  const town = `Town${Date.now()}`
  await post({ title: 'Kayak for two', locationText: town })
  renderApp('rent')
  await type('City or region', town.toUpperCase())
  await press('Vehicle', 'checkbox')
  await press('Clear filters')
  expect(screen.getByLabelText('City or region')).toHaveDisplayValue('')
  await type('City or region', town)
  fireEvent.press(await screen.findByText('Kayak for two'))
  expect(await screen.findByText('Your listing')).toBeVisible()
})

test('a photo taken while Android ended the app comes back to its form, once', async () => {
  await signInAs('olga')
  const first = renderApp('rent-out')
  await type('Title', 'Tent')
  launchCameraAsync.mockClear().mockReturnValueOnce(new Promise(() => {}))
  await press('Camera: Add photos')
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled())
  const isNoted = async () => (await AsyncStorage.getAllKeys()).some((key) => key.includes('openPicker'))
  expect(await isNoted()).toBe(Platform.OS === 'android')
  first.unmount()

  if (Platform.OS === 'android') {
    nextPhoto({ camera: true })
    getPendingResultAsync.mockResolvedValueOnce(await launchCameraAsync())
    renderApp()
    expect(await screen.findByRole('radio', { name: 'Photo 1 of 1' })).toBeVisible()
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tent')
    expect(await isNoted()).toBe(false)
  }
})

test('the photo arrows slide the carousel, and no tap is lost before it is measured or while it moves', async () => {
  await signInAs('olga')
  renderPart(<Gallery title="Tent" photos={['a', 'b', 'c'].map((photoKey) => ({ listingId: 'tent', photoKey, listed: true }))} />)
  await press('Next photo')
  fireEvent(await screen.findByTestId('slides'), 'layout', { nativeEvent: { layout: { width: 300, height: 200 } } })
  const carousel = screen.UNSAFE_getByType(Carousel)
  const offset = carousel.props.scrollOffsetValue
  expect(offset.get()).toBe(-300)

  for (const name of ['Next photo', 'Previous photo', 'Previous photo']) {
    fireEvent.press(screen.getByRole('button', { name }))
  }
  expect(screen.getByText('1 / 3')).toBeVisible()
  // No frame has been drawn since the taps, so a jump would be there already.
  expect(offset.get()).toBeLessThan(0)
  await waitFor(() => expect(Math.abs(offset.get())).toBe(0))
  expect(screen.UNSAFE_getByType(Carousel) === carousel).toBe(true)
})
