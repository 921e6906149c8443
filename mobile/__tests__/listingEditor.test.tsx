import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { listingService } from '@/services/listingService'
import { currentRoute, nextPhoto, renderApp, signInAs } from './support'
import { post, press, type } from './support/listings'

const saveAndLeave = async () => {
  await press('Save')
  await waitFor(() => expect(currentRoute().name).not.toBe('ListingEditor'))
}

test('a save from an out-of-date editor shows the newer version first, and then changes only what was edited', async () => {
  const owner = await signInAs('olga')
  const { id } = await post({ protectedDetails: 'Code 1111' })
  renderApp(`rent-out/${id}`)
  await type('Title', 'Big tent')
  await owner.call('PATCH', `/listings/${id}`, { visibility: 'private', protectedDetails: 'Code 2222' })

  await press('Save')
  expect(await screen.findByText(/changed on another device/)).toBeVisible()
  expect(await screen.findByDisplayValue('Code 2222')).toBeVisible()
  await saveAndLeave()
  expect(await listingService.read(id)).toMatchObject({ title: 'Big tent', visibility: 'private', protectedDetails: 'Code 2222' })
})

test('each listing keeps its own draft through a pause, and discarding one asks first', async () => {
  const owner = await signInAs('olga')
  const [tent, canoe] = [await post(), await post({ title: 'Canoe', status: 'paused' })]
  for (const { id, title } of [tent, canoe]) {
    const editor = renderApp(`rent-out/${id}`)
    await type('Title', `${title} for two`)
    editor.unmount()
  }
  await owner.call('PATCH', `/listings/${tent.id}`, { status: 'paused', priceMinor: 1200 })

  const editor = renderApp(`rent-out/${tent.id}`)
  await screen.findByDisplayValue('Tent for two')
  await saveAndLeave()
  expect(await listingService.read(tent.id)).toMatchObject({ title: 'Tent for two', priceMinor: 1200, status: 'paused' })
  editor.unmount()

  renderApp(`rent-out/${canoe.id}`)
  await press('Discard the draft')
  await press('Keep editing')
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Canoe for two')
  await press('Discard the draft')
  await press('Discard')
  expect(await screen.findByDisplayValue('Canoe')).toBeVisible()
})

test('a pasted list becomes whole features, and one that is too long is named', async () => {
  await signInAs('olga')
  const { id } = await post()
  renderApp(`rent-out/${id}`)
  const box = await screen.findByLabelText('Add a feature')
  expect(box.props.maxLength).toBeUndefined()
  fireEvent.changeText(box, 'x'.repeat(41))
  expect(await screen.findByText(/is over 40 characters/)).toBeVisible()

  fireEvent.changeText(box, 'Wi-Fi, Balcony; Washing machine\n- Dishwasher\n• Garden')
  await saveAndLeave()
  expect((await listingService.read(id)).features).toEqual(['Wi-Fi', 'Balcony', 'Washing machine', 'Dishwasher', 'Garden'])
})

test('a monthly price proposes rent each month, and the optional terms are saved', async () => {
  await signInAs('olga')
  const { id } = await post()
  renderApp(`rent-out/${id}`)
  await press('per month', 'radio')
  expect(screen.getByRole('radio', { name: 'Each month' })).toBeChecked()
  await press('Lower price for long stays', 'switch')
  await type('Lower price per month', '8')
  await press('Add conditions')
  await type('Shortest stay, in days', '30')
  await type('Rules', 'No fires inside.')
  await saveAndLeave()
  expect(await listingService.read(id)).toMatchObject({
    billing: 'each_period',
    longStay: { fromDays: 180, priceMinor: 800 },
    minDays: 30,
    houseRules: 'No fires inside.',
  })
})

test('terms that are switched off are dropped, however they were filled in', async () => {
  await signInAs('olga')
  const { id } = await post({ period: 'month', billing: 'each_period', rentDay: 5, longStay: { fromDays: 90, priceMinor: 800 } })
  renderApp(`rent-out/${id}`)
  await type('Late fee', 'lots')
  await press('per day', 'radio')
  await press('Lower price for long stays', 'switch')
  await saveAndLeave()
  expect(await listingService.read(id)).toMatchObject({ period: 'day', billing: 'upfront', rentDay: null, lateFeeMinor: 0, longStay: null })
})

test('of more than 10 photos, the editor takes 10 and says how many it left out', async () => {
  await signInAs('olga')
  renderApp('rent-out')
  nextPhoto({ copies: 12 })
  await press('Photos: Add photos')
  expect(await screen.findByText(/2 were left out/)).toBeOnTheScreen()
  await screen.findByRole('radio', { name: 'Photo 10 of 10' })
  expect(screen.queryByRole('button', { name: 'Photos: Add photos' })).toBeNull()
})
