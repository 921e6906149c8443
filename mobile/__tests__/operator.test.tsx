import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { userApi } from '@slr/contract'
import { setUser } from '@/stores/session'
import { answer, renderApp, signInAs } from './support'

const published = { termsUrl: 'https://example.com/terms', privacyUrl: 'https://example.com/privacy', contactEmail: 'help@example.com' }
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }))

let opened
beforeEach(() => {
  answer(userApi.operator, published)
  opened = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true)
})
afterEach(() => delete process.env.EXPO_PUBLIC_UPGRADE_CODES)

test('Sign-in links to the terms, the privacy policy and the contact address', async () => {
  renderApp()
  for (const name of ['Terms of use', 'Privacy policy', 'Contact us']) {
    await press(name, 'link')
  }
  expect(opened.mock.calls.flat()).toEqual([published.termsUrl, published.privacyUrl, 'mailto:help@example.com'])
})

test.each([[undefined, 1], ['off', 0]])('with upgrade codes %s, Profile and Upgrade name whom to ask', async (setting, fields) => {
  Object.assign(process.env, setting && { EXPO_PUBLIC_UPGRADE_CODES: setting })
  await signInAs('ana')
  renderApp('profile')
  await press('Privacy policy')
  await press('Upgrade to Pro')
  await press(/^Ask us about Pro/)
  expect(opened.mock.calls.flat()).toEqual([published.privacyUrl, 'mailto:help@example.com'])
  expect(screen.queryAllByLabelText('Upgrade code')).toHaveLength(fields)
})

test('an account from before the terms is asked to accept them, once', async () => {
  const ana = await signInAs('ana')
  renderApp()
  await press('Terms of use', 'link')
  await screen.findByText('No loans yet')
  await press('Accept')
  await waitFor(() => expect(screen.queryByText('Please read and accept')).toBeNull())
  expect(await ana.call('GET', '/users/me')).toHaveProperty('termsAcceptedAt')
})

test('username setup asks for the terms, refuses a staff name as it is typed, and tells a suspended person why it cannot go on', async () => {
  const { user } = await signInAs('nina')
  await setUser({ ...user, username: null })
  renderApp()
  fireEvent.changeText(await screen.findByLabelText('Username'), 'Support')
  expect(await screen.findByText(/take this name for our staff/)).toBeVisible()
  expect(await screen.findByRole('checkbox', { name: 'I accept the terms of use and the privacy policy' })).not.toBeChecked()

  await act(() => setUser({ ...user, username: null, suspendedAt: user.createdAt }))
  expect(screen.getByText(/does not end its suspension/)).toBeVisible()
  expect(screen.getByRole('link', { name: 'Contact us' })).toBeVisible()
})
