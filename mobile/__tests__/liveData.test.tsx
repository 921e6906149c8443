import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { loanMoveApi } from '@slr/contract'
import { loanRequest } from '@slr/testkit/loans'
import { newsScreens } from '@/navigation/newsScreens'
import '@/startup/liveData'
import { followPushes } from '@/stores/liveData'
import { startNotifications } from '@/stores/notifications/start'
import { queryClient } from '@/stores/queries'
import { answer, renderApp, requests, signInAs, signUp } from './support'
import { createLocalPushGateway } from './support/localPushGateway'
import { useLocalSocket } from './support/localSocket'

const socket = useLocalSocket()
const gateway = createLocalPushGateway()
followPushes(gateway)
startNotifications(gateway, newsScreens)

const press = async (name) => fireEvent.press((await screen.findAllByLabelText(name)).at(-1))
const reads = () => requests.filter(({ method }) => method === 'get').map(({ url }) => url).sort()

const settled = (expected) => waitFor(() => {
  expect(requests.map(({ url }) => url)).toEqual(expect.arrayContaining(expected))
  expect(queryClient.isFetching()).toBe(0)
})

/** Opens a loan from its list, which stays mounted under it. */
const openLoan = async () => {
  Notifications.centre.permission = { granted: true, canAskAgain: true }
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const { id } = await ana.call('POST', '/loans', { ...loanRequest(ben), title: 'Bicycle', alreadyFunded: true })
  await ben.call('POST', `/loans/${id}/approve`, {})
  renderApp('loans')
  fireEvent.press(await screen.findByText(/Bicycle/))
  await settled([`/loans/${id}/events`, '/reminders/scheduled'])
  const announce = async () => {
    const [event] = (await ana.call('GET', `/loans/${id}/events`)).items
    await socket.push({ type: 'event', event })
    await socket.push({ type: 'inbox', refId: id })
  }
  return { ana, id, announce }
}

it.each(['before', 'after'])('reads three times for a payment whose frames come %s its answer', async (order) => {
  const { id, announce } = await openLoan()
  answer(loanMoveApi.paid, async (_, pass) => {
    const reply = await pass()
    await (order === 'before' && announce())
    return reply
  })
  await press('Mark as paid')
  await screen.findByLabelText('Amount paid')
  await settled([])
  requests.length = 0
  await press('Mark as paid')
  await settled([`/loans/${id}/events`])
  await (order === 'after' && announce())
  await settled(['/reminders/scheduled'])
  expect(reads()).toEqual(['/inbox', `/loans/${id}/events`, '/reminders'])

  await press('Back')
  await settled(['/loans', '/loans/totals'])
})

it('reads the loan again after the person’s own move on another device', async () => {
  const { ana, id, announce } = await openLoan()
  await act(() => ana.call('POST', `/loans/${id}/installments/0/paid`, {}))
  requests.length = 0
  await announce()
  await settled([`/loans/${id}`])
  expect(reads()).not.toContain('/loans')
})

it('reads the loan again after a push that no frame came with', async () => {
  const { id } = await openLoan()
  requests.length = 0
  const data = { notificationId: 'news', type: 'payment_confirmed', screen: 'loan', refId: id }
  await act(async () => gateway.emit({ title: 'Payment confirmed', body: '', collapseId: 'news', data }))
  await settled([`/loans/${id}`])
})
