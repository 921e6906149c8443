import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { navigationRef } from '@/navigation/navigate'
import { realtime } from '@/services/realtime'
import '@/startup/conversation'
import { openOutbox, useOutbox } from '@/stores/chat/outbox'
import { refreshDeal } from '@/stores/queries'
import { signOut } from '@/stores/session'
import { currentRoute, renderApp, requests, signInAs, signUp } from './support'
import { useLocalSocket } from './support/localSocket'

const socket = useLocalSocket()
const terms = {
  amountMinor: 30000,
  currency: 'USD',
  startDate: new Date().toISOString().slice(0, 10),
  installmentCount: 3,
  interval: 'month',
}

const askForLoan = async () => {
  const ana = await signUp('ana')
  const ben = await signInAs('ben')
  const { id } = await ana.call('POST', '/loans', { role: 'borrower', counterpartyUsername: ben.username, ...terms })
  return { ana, ben, id }
}

const write = async (text) => {
  fireEvent.changeText(await screen.findByLabelText('Message'), text)
  fireEvent.press(screen.getByRole('button', { name: 'Send' }))
}

test('queued messages outlive a restart and go one at a time, in order', async () => {
  const { ben, id } = await askForLoan()
  renderApp(`chats/${id}`)
  await write('one')
  await write('two')
  await act(() => openOutbox(ben.user.id))
  expect(screen.getAllByText('Queued')).toHaveLength(2)

  const sent = () => socket.received.filter(({ type }) => type === 'send')
  const acknowledge = async ({ clientId, text }) =>
    socket.push({ type: 'ack', clientId, message: await ben.call('POST', `/threads/${id}/messages`, { clientId, text }) })
  realtime.keepOpen(true)
  await waitFor(() => expect(sent()).toMatchObject([{ threadId: id, text: 'one' }]))
  await acknowledge(sent()[0])
  await waitFor(() => expect(sent().at(-1).text).toBe('two'))
  await acknowledge(sent().at(-1))

  await waitFor(() => expect(screen.getAllByText(/^(one|two|Queued)$/).map(({ props }) => props.children)).toEqual(['two', 'one']))
})

test('a message that is too long, or too late, keeps its text until sign-out', async () => {
  const { ana, ben, id } = await askForLoan()
  renderApp(`chats/${id}`)
  await write('x'.repeat(2005))
  expect(screen.getByText(/5 characters over the limit/)).toBeVisible()
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('x'.repeat(2005))

  await write('Still there?')
  await ana.call('POST', `/loans/${id}/cancel`)
  realtime.keepOpen(true)
  await waitFor(() => expect(socket.received.at(-1)).toMatchObject({ type: 'send' }))
  await socket.push({ type: 'refused', clientId: socket.received.at(-1).clientId, reason: 'wrong_state', message: 'This chat is closed.' })
  expect(await screen.findByText('Not delivered')).toBeVisible()
  expect(await screen.findByText('This chat is read-only.')).toBeVisible()
  expect(screen.getByText('Still there?')).toBeVisible()

  await act(signOut)
  await act(() => openOutbox(ben.user.id))
  expect(useOutbox.getState().messages).toEqual([])
})

test('a chat out of view leaves messages unread, keeps its draft and leads to its loan', async () => {
  const { ana, ben, id } = await askForLoan()
  const setAppState = (state) => act(() => {
    AppState.currentState = state
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state))
  })
  const unread = async () => (await ben.call('GET', '/threads/unread')).items
  await ana.call('POST', `/threads/${id}/messages`, { clientId: 'a', text: 'Any news?' })
  setAppState('background')
  renderApp(`chats/${id}`)
  expect(await screen.findByText('New messages', { exact: false })).toBeVisible()
  expect(requests.filter(({ url }) => url.endsWith(`${id}/read`))).toEqual([])
  expect(await unread()).toMatchObject([{ id, unread: 1 }])
  setAppState('active')
  await waitFor(async () => expect(await unread()).toEqual([]))

  fireEvent.changeText(screen.getByLabelText('Message'), 'Not yet')
  fireEvent.press(screen.getByRole('button', { name: 'Open the loan' }))
  await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Loan', params: { id } }))
  fireEvent.press(await screen.findByRole('button', { name: /^Chat/ }))
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Not yet')
})

test('messages wait in the Inbox until they are read, and stand in the history as one line', async () => {
  const { ana, ben, id } = await askForLoan()
  const hear = async (text) =>
    socket.push({ type: 'message', message: await ana.call('POST', `/threads/${id}/messages`, { clientId: text, text }) })
  renderApp('inbox')
  await screen.findByLabelText('Inbox, 1 waiting')
  realtime.keepOpen(true)
  await waitFor(() => expect(socket.received).toMatchObject([{ type: 'auth' }]))
  await hear('Hello')
  await hear('Any news?')
  await screen.findByText('Read 2 new messages')
  expect(screen.getByLabelText('Inbox, 2 waiting')).toBeVisible()
  const [chat, request] = screen.getAllByRole('button', { name: /^(Read|Review)/ })
  expect(chat).toHaveTextContent(new RegExp(`@${ana.username} · Loan of \\$300\\.00Any news\\?`))

  fireEvent.press(request)
  await screen.findByText(`2 messages, the last from @${ana.username}`)
  await hear('Take your time')
  fireEvent.press(await screen.findByRole('button', { name: /^3 messages, the last from/ }))
  await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Chat', params: { threadId: id } }))

  await waitFor(async () => expect((await ben.call('GET', '/threads/unread')).items).toEqual([]))
  act(() => navigationRef.navigate('Home', { screen: 'Inbox' }, { pop: true }))
  await screen.findByLabelText('Inbox, 1 waiting')
  expect(screen.queryByText(/new messages/)).toBeNull()
})

test('someone who comes back to sign again sees what changed, or why they cannot sign', async () => {
  const { ana, ben, id } = await askForLoan()
  await ben.call('POST', `/agreements/${id}/sign`, { typedName: 'Ben Sample', accepted: true, termsVersion: 1 })
  await ana.call('PATCH', `/loans/${id}`, { ...terms, lateFeeMinor: 700 })
  renderApp(`agreements/loan/${id}`)
  expect(await screen.findByText(/Before: No late fee.*Now: A late fee of \$7\.00/s)).toBeVisible()

  await ana.call('POST', `/loans/${id}/cancel`)
  await act(() => refreshDeal(id))
  expect(await screen.findByText(/can no longer be signed/)).toBeVisible()
})

test('a signature on terms that have changed is refused, and the screen says what changed', async () => {
  const { ana, ben, id } = await askForLoan()
  renderApp(`agreements/loan/${id}`)
  const sign = () => {
    fireEvent.press(screen.getByRole('checkbox'))
    fireEvent.press(screen.getByRole('button', { name: 'Sign' }))
  }
  fireEvent.changeText(await screen.findByLabelText('Full legal name'), 'Ben Sample')
  await ana.call('PATCH', `/loans/${id}`, { ...terms, lateFeeMinor: 700 })
  sign()

  expect(await screen.findByText(/Before: No late fee.*Now: A late fee of \$7\.00/s)).toBeVisible()
  expect(screen.getByRole('checkbox')).not.toBeChecked()
  sign()
  expect(await screen.findByText(/Signed as “Ben Sample”/)).toBeVisible()
  expect((await ben.call('GET', `/agreements/${id}`)).signatures).toMatchObject([{ text: expect.stringContaining('$7.00') }])
})
