import NetInfo from '@react-native-community/netinfo'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import * as Linking from 'expo-linking'
import { AppState } from 'react-native'
import { inboxApi, userApi } from '@slr/contract'
import { App } from '@/App'
import { call } from '@/services/call'
import { chooseOwnLanguage, shareLanguage } from '@/stores/accountLanguage'
import { useLanguage } from '@/stores/language'
import { useLinks } from '@/stores/links'
import { signOut, useSession } from '@/stores/session'
import { answer, currentRoute, refusal, renderApp, signInAs, signUp } from './support'

const openWhileRunning = (url) => act(() => Linking.addEventListener.mock.calls[0][1](Object.assign(Linking.received, { url })))
const reportNetwork = (state) => act(() => NetInfo.addEventListener.mock.calls[0][0](state))
const reportHealth = (status) => act(() => NetInfo.configure.mock.calls[0][0].reachabilityTest({ status }))

const requestLoan = (from, to, amountMinor) => from.call('POST', '/loans', {
  role: 'borrower',
  counterpartyUsername: to.username,
  amountMinor,
  currency: 'USD',
  startDate: '2099-01-01',
  dueDate: '2099-02-01',
  lateFeeMinor: 0,
  graceDays: 0,
})

test('a link that started the app survives a restart and sign-in, and later links open over it', async () => {
  const [ana, ben] = await Promise.all([signUp('ana'), signUp('ben')])
  const [first, second] = [await requestLoan(ben, ana, 100), await requestLoan(ben, ana, 200)]
  Linking.received.url = `https://loans.example.com/app/loans/${first.id}`
  const { unmount } = render(<App />)
  await screen.findByText(/straight to your link/)
  expect(Linking.getLinkingURL()).toBeNull()
  unmount()
  useLinks.setState({ path: null })

  render(<App />)
  await screen.findByText(/straight to your link/)
  await signInAs(ana)
  await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Loan', params: { id: first.id } }))

  await openWhileRunning(`sharedloanrental://loans/${second.id}`)
  await openWhileRunning(`sharedloanrental://loans/${second.id}`)
  await openWhileRunning('sharedloanrental://no/such/%E0screen')
  expect(currentRoute().params).toEqual({ id: second.id })
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }))
  await waitFor(() => expect(currentRoute().params).toEqual({ id: first.id }))
  await openWhileRunning('sharedloanrental://inbox')
  expect(currentRoute().name).toBe('Inbox')
  expect(Linking.getLinkingURL()).toBeNull()
})

test('the Offline bar follows our own server', async () => {
  await signInAs('ana')
  render(<App />)
  await screen.findByLabelText('Inbox')
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${process.env.TEST_SERVER_URL}/health`, useNativeReachability: false }),
  )

  await reportNetwork({ isConnected: true, isInternetReachable: false })
  await reportNetwork({ isConnected: true, isInternetReachable: null })
  expect(await screen.findByText('Offline')).toBeVisible()
  // Android says this of the internet at large, while our server is still away.
  await reportNetwork({ isConnected: true, isInternetReachable: true })
  expect(screen.getByText('Offline')).toBeVisible()
  await reportHealth(503)
  await reportNetwork({ isConnected: true, isInternetReachable: false })
  expect(screen.getAllByText('Service unavailable')[0]).toBeVisible()
  await reportHealth(200)
  expect(screen.queryByText(/^(Offline|Service unavailable)$/)).toBeNull()
})

test('the app comes back online by itself when NetInfo misses the return, and any answer counts', async () => {
  await signInAs('ana')
  render(<App />)
  await screen.findByLabelText('Inbox')
  AppState.currentState = 'active'
  await reportNetwork({ isConnected: false })
  expect(screen.getByText('Offline')).toBeVisible()
  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull())

  await reportNetwork({ isConnected: false })
  await act(() => call(userApi.update, { body: { username: '!' } }).catch(() => {}))
  expect(screen.queryByText('Offline')).toBeNull()
})

test('an account follows its own person’s language, and nobody else’s', async () => {
  const [ana, ben, chloe] = await Promise.all([signInAs('ana'), signUp('ben'), signUp('chloe')])
  await chloe.call('PATCH', '/users/me', { language: 'fr' })
  render(<App />)
  await screen.findByLabelText('Inbox')
  await act(() => chooseOwnLanguage(ana.user.id, 'fr'))
  await screen.findByLabelText('À traiter')
  expect(useSession.getState().user.language).toBe('fr')

  await act(signOut)
  expect(useLanguage.getState().language).toBe('en')
  for (const [person, language] of [[ben, 'en'], [chloe, 'fr']]) {
    await signInAs({ ...person, user: await person.call('GET', '/users/me') })
    await shareLanguage()
    expect((await person.call('GET', '/users/me')).language).toBe(language)
  }
})

describe('the Inbox', () => {
  test('counts and lists what waits, newest first, and opens it', async () => {
    const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
    await requestLoan(ben, ana, 10_000)
    const newest = await requestLoan(ben, ana, 25_050)
    renderApp('inbox')
    await screen.findByLabelText('Inbox, 2 waiting')
    const cards = await screen.findAllByRole('button', { name: /Review a loan request/ })
    expect(cards).toHaveLength(2)
    expect(cards[0]).toHaveTextContent(/\$250\.50/)
    fireEvent.press(cards[0])
    await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Loan', params: { id: newest.id } }))
  })

  test('says that the server is away, retries, and mounts only the rows near the screen', async () => {
    const { user } = await signInAs('ana')
    answer(inboxApi.list, refusal(503, { reason: 'unavailable', message: 'The service is unavailable.' }))
    renderApp('inbox')
    await screen.findByText('The service is unavailable.')

    const item = { kind: 'loan', refId: 'a', turn: 'send_funds', other: user, amountMinor: 1, currency: 'USD', since: user.createdAt }
    answer(inboxApi.list, { items: Array.from({ length: 500 }, (_, id) => ({ ...item, id: String(id) })), nextCursor: null, count: 500 })
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }))
    expect((await screen.findAllByText('Send the money')).length).toBeLessThan(50)
  })
})
