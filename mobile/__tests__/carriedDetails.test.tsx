import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { entries } from 'react-native-keychain'
import { writeSecret } from '@/platform/secrets'
import { useCarriedDetails } from '@/stores/carriedDetails'
import { openOfflineCache } from '@/stores/offlineCache'
import { renderApp, setOnline, signInAs } from './support'

const keychain = () => JSON.stringify([...entries.values()])
const id = '019a0000-0000-7000-8000-000000000001'

/** Opens, with no network, what release 1 left of a stay under way and of one that is over. */
const openUpdatedApp = async () => {
  const remy = await signInAs('remy')
  await setOnline(false)
  const rentals = [{ id, title: 'Cabin', endDate: '2999-01-01' }, { id: 'over', title: 'Van', endDate: '2020-01-01' }]
  const cached = rentals.map((rental) => ({ key: ['deal', rental.id], data: { ...rental, timeZone: 'UTC' }, updatedAt: 1 }))
  await AsyncStorage.setItem(`slr:cache:${remy.id}`, JSON.stringify({ release: '1.0.0', entries: cached }))
  await writeSecret('rentalDetails', JSON.stringify({ [id]: 'Door 4821', over: 'Lock 3058' }))
  return { remy, erase: await openOfflineCache(remy.id) }
}

test('a door code outlives an update and a restart with no network, until the server answers for its rental', async () => {
  const { remy, erase: eraseFirst } = await openUpdatedApp()
  await AsyncStorage.removeItem(`slr:cache:${remy.id}`)
  useCarriedDetails.setState({ rentals: [] })
  const erase = await openOfflineCache(remy.id)
  expect(keychain()).not.toContain('Lock 3058')

  renderApp(`rentals/${id}`)
  expect(await screen.findByText('Door 4821')).toBeVisible()
  await setOnline(true)
  await waitFor(() => expect(keychain()).not.toContain('Door 4821'))
  await act(() => Promise.all([eraseFirst(), erase()]))
})

test('a sign-out erases a door code that an update carried over', async () => {
  const { erase } = await openUpdatedApp()
  expect(keychain()).toContain('Door 4821')
  await erase()
  expect(keychain()).not.toContain('Door 4821')
})
