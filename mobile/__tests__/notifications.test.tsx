import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { registerTaskAsync } from 'expo-background-task'
import * as Notifications from 'expo-notifications'
import { tasks } from 'expo-task-manager'
import { AppState, Linking, Platform } from 'react-native'
import Toast from 'react-native-toast-message'
import { notificationApi } from '@slr/contract'
import { loanRequest } from '@slr/testkit/loans'
import { setDeviceReminders, topUpDeviceReminders } from '@/platform/deviceReminders'
import { openDeal } from '@/navigation/navigate'
import { newsScreens } from '@/navigation/newsScreens'
import { createPushGateway } from '@/platform/push/gateway'
import { realtime } from '@/services/realtime'
import '@/startup/seenNews'
import { notificationKeys } from '@/stores/notifications/keys'
import { markSeen, refreshSettings } from '@/stores/notifications/news'
import '@/startup/liveData'
import { startNotifications } from '@/stores/notifications/start'
import { queryClient } from '@/stores/queries'
import { signOut } from '@/stores/session'
import { toast } from '@/stores/toasts'
import { answer, currentRoute, renderApp, requests, signInAs, signUp } from './support'
import { createLocalPushGateway } from './support/localPushGateway'
import { useLocalSocket } from './support/localSocket'

const { centre } = Notifications
const DAY = 86_400_000
const socket = useLocalSocket()
const gateway = createLocalPushGateway()
const toasts = jest.spyOn(toast, 'info')
startNotifications(gateway, newsScreens)

const message = (notificationId, refId = 'some-loan') => ({
  title: `News ${notificationId}`,
  body: 'Open the app.',
  collapseId: notificationId,
  data: { notificationId, kind: 'payment', refId, screen: 'loan' },
})
const asked = (path) => requests.filter(({ url }) => url === path)
const setAppState = (state) => {
  AppState.currentState = state
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state))
}

const askForLoan = (borrower, lender, terms = {}) => borrower.call('POST', '/loans', { ...loanRequest(lender), ...terms })

/** Signs in and waits until the app has caught up. */
const openApp = async (who, link = 'inbox') => {
  const person = await signInAs(who)
  renderApp(link)
  await waitFor(() => expect(asked(centre.permission.granted ? '/reminders/scheduled' : '/notifications/pending')).not.toEqual([]))
  return person
}

beforeEach(() => {
  toasts.mockClear()
  Notifications.requestPermissionsAsync.mockClear()
  AppState.currentState = 'active'
  centre.permission = { granted: true, canAskAgain: true }
  centre.scheduled.clear()
  centre.presented.clear()
})

describe('news', () => {
  it('takes its toast away when its loan is opened by another way', async () => {
    const [ana, ben] = await Promise.all([signUp('ana'), openApp('ben')])
    const [told, other] = [await askForLoan(ana, ben), await askForLoan(ana, ben)]
    gateway.emit(message('offer', told.id))
    await waitFor(() => expect(toasts).toHaveBeenCalled())
    const hide = jest.spyOn(Toast, 'hide')
    await act(async () => openDeal('loan', other.id))
    expect(hide).not.toHaveBeenCalled()
    await act(async () => openDeal('loan', told.id))
    expect(hide).toHaveBeenCalledTimes(1)
  })

  it('updates the Inbox and the icon live, shows once whichever routes bring it, and opens on a tap', async () => {
    const [ana, ben] = await Promise.all([signUp('ana'), openApp('ben')])
    expect((await ben.call('GET', '/users/me')).pushTokens).toEqual([gateway.token])
    const { id } = await askForLoan(ana, ben)

    await socket.push({ type: 'inbox', refId: id })
    await waitFor(() => expect(centre.badge).toBe(1))
    gateway.emit(message('one', id))
    await socket.push({ type: 'notification', message: message('one', id) })
    gateway.emit(message('two', id))
    await waitFor(() => expect(toasts.mock.calls.map(([title]) => title)).toEqual(['News one', 'News two']))

    fireEvent.press(await screen.findByText('News two'))
    await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Loan', params: { id } }))
  })

  it('is caught up on after the line drops', async () => {
    const [ana, ben] = await Promise.all([signUp('ana'), openApp('ben')])
    await askForLoan(ana, ben)
    socket.drop()
    expect(await screen.findByText(`@${ana.username} asked you for a loan`)).toBeOnTheScreen()
  })

  it('tapped while signed out opens after sign-in', async () => {
    gateway.tap(message('one', 'the-loan'))
    await openApp('ben', '')
    await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Loan', params: { id: 'the-loan' } }))
  })

  it('is fetched and shown once by the background task, and cleared at sign-out', async () => {
    const [ana, ben] = await Promise.all([signUp('ana'), openApp('ben')])
    expect(registerTaskAsync).toHaveBeenCalledWith('fetch-news', { minimumInterval: 15 })
    act(() => setAppState('background'))
    expect(socket.openCount()).toBe(0)
    const { id } = await askForLoan(ana, ben)

    expect(await tasks.get('fetch-news')()).toBe(1)
    expect([...centre.presented.values()]).toMatchObject([
      { content: { title: `@${ana.username} asked you for a loan`, data: { refId: id } } },
    ])
    expect(centre.badge).toBe(1)
    Notifications.scheduleNotificationAsync.mockClear()
    await tasks.get('fetch-news')()
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()

    await ana.call('POST', `/loans/${id}/cancel`, {})
    await tasks.get('fetch-news')()
    await tasks.get('fetch-news')()
    expect(centre.presented.size).toBe(2)

    centre.presented.set('relayed', { identifier: 'relayed', content: { data: {} } })
    await act(signOut)
    expect([centre.presented.size, centre.badge]).toEqual([0, 0])
  })

  it('is read by looking at its screen, also when it came while the line was down or was muted', async () => {
    const [ana, ben] = await Promise.all([signUp('ana'), signUp('ben')])
    const { id } = await askForLoan(ana, ben)
    const allRead = () => waitFor(async () => expect(await ben.call('GET', '/notifications/unread')).toEqual({ count: 0, targets: [] }))
    await ben.call('PUT', `/notifications/mutes/${id}`, { muted: true })
    await openApp(ben, `loans/${id}`)
    await allRead()

    await ana.call('POST', `/loans/${id}/nudge`, {})
    socket.drop()
    await allRead()

    await ana.call('POST', `/loans/${id}/cancel`, {})
    await socket.push({ type: 'inbox', refId: id })
    await socket.push({ type: 'notification' })
    await allRead()
  })

  it('tells the server nothing about a screen that no unread news leads to', async () => {
    const [ana, ben] = await Promise.all([signUp('ana'), signUp('ben')])
    const { id } = await askForLoan(ana, ben)
    await signInAs(ben)
    await markSeen({ screen: 'chat', refId: id })
    await markSeen({ screen: 'loan', refId: 'another' })
    await markSeen({ screen: 'loan', refId: id })
    expect(asked('/notifications/read').map(({ body }) => body)).toEqual([{ screen: 'loan', refId: id }])
  })

  it('keeps a switch that is still being saved when the settings are read again', async () => {
    let save
    answer(notificationApi.changeSettings, (_, pass) => new Promise((resolve) => {
      save = () => resolve(pass())
    }))
    const ana = await openApp('ana', 'notifications/settings')
    fireEvent.press(await screen.findByRole('switch', { name: 'Chat messages' }))
    await waitFor(() => expect(save).toBeDefined())
    await act(refreshSettings)
    expect(queryClient.getQueryData(notificationKeys.settings).kindsOff).toEqual(['chat'])
    save()
    await waitFor(async () => expect((await ana.call('GET', notificationApi.settings.path)).kindsOff).toEqual(['chat']))
  })
})

describe('reminders on the device', () => {
  it('follow the loan, are withdrawn by paying, and go at sign-out', async () => {
    const [ana, ben] = await Promise.all([openApp('ana'), signUp('ben')])
    const { id } = await askForLoan(ana, ben, { alreadyFunded: true })
    await ben.call('POST', `/loans/${id}/approve`, {})
    await socket.push({ type: 'inbox', refId: id })
    await waitFor(() => expect(asked('/reminders/scheduled').at(-1).body.ids).toHaveLength(6))
    const {
      items: [first],
    } = await ana.call('GET', '/reminders')
    expect(centre.scheduled.get(first.id)).toMatchObject({
      content: { title: first.message.title },
      trigger: { type: 'date', date: Date.parse(first.at) },
    })

    await ana.call('POST', `/loans/${id}/installments/0/paid`, {})
    await socket.push({ type: 'inbox', refId: id })
    await waitFor(() => expect(centre.scheduled.size).toBe(4))
    expect(centre.scheduled.has(first.id)).toBe(false)

    await act(signOut)
    await topUpDeviceReminders()
    expect(centre.scheduled.size).toBe(0)
  })

  it('are left to fire while the system is late with them', async () => {
    const now = Date.now()
    await setDeviceReminders('loans', [{ id: 'late', at: new Date(now + DAY), title: 'Due', body: '' }])
    const later = jest.spyOn(Date, 'now').mockReturnValue(now + 1.01 * DAY)
    await setDeviceReminders('loans', []).finally(() => later.mockRestore())
    expect([...centre.scheduled.keys()]).toEqual(['late'])
  })

  it('are set anew at each launch, as a force-stop cancels them unseen', async () => {
    const reminder = { id: 'bill', at: new Date(Date.now() + DAY), title: 'Rent', body: 'Due today' }
    await setDeviceReminders('tracker', [reminder])
    Notifications.scheduleNotificationAsync.mockClear()
    await topUpDeviceReminders()
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()

    let relaunched
    jest.isolateModules(() => {
      jest.doMock('expo-notifications', () => Notifications)
      relaunched = jest.requireActual('@/platform/deviceReminders')
    })
    await relaunched.setDeviceReminders('tracker', [reminder])
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1)
  })

  it('are the nearest 64 of both sources, topped up as they fire', async () => {
    const now = Date.now()
    const inDays = (source, day) => ({ id: `${source}-${day}`, at: new Date(now + day * DAY), title: 'Due', body: '' })
    await setDeviceReminders('tracker', Array.from({ length: 200 }, (_, n) => inDays('tracker', 200 - n)))
    await setDeviceReminders('loans', [inDays('loans', 0.5), inDays('loans', 100)])
    expect([
      centre.scheduled.size,
      ...['loans-0.5', 'tracker-63', 'tracker-64', 'loans-100'].map((id) => centre.scheduled.has(id)),
    ]).toEqual([64, true, true, false, false])

    const later = jest.spyOn(Date, 'now').mockReturnValue(now + 10.5 * DAY)
    centre.scheduled.forEach(({ trigger }, id) => trigger.date <= Date.now() && centre.scheduled.delete(id))
    await topUpDeviceReminders().finally(() => later.mockRestore())
    expect([centre.scheduled.size, centre.scheduled.has('tracker-74')]).toEqual([64, true])
  })
})

describe('permission', () => {
  it('is asked for once, with a reason, when the person has just acted', async () => {
    centre.permission = { granted: false, canAskAgain: true }
    const ben = await openApp('ben')
    await socket.push({
      type: 'event',
      event: { id: 'e', refId: 'r', actorId: ben.user.id, type: 'loan_offered', at: new Date().toISOString(), data: {} },
    })
    expect(await screen.findByText(/Hear when someone answers or pays/)).toBeVisible()
    fireEvent.press(screen.getByRole('button', { name: 'Turn on notifications' }))
    await waitFor(() => expect(asked('/users/me/push-tokens')).toMatchObject([{ body: { token: gateway.token, platform: Platform.OS } }]))
  })

  it('once denied leaves the history whole, and settings lead to the system’s', async () => {
    centre.permission = { granted: false, canAskAgain: false }
    const [ana, ben] = await Promise.all([signUp('ana'), signUp('ben')])
    await askForLoan(ana, ben)
    await openApp(ben, 'notifications')
    fireEvent.press(await screen.findByRole('button', { name: `Mark as read: @${ana.username} asked you for a loan` }))
    await screen.findByRole('button', { name: /^Mark as unread/ })

    fireEvent.press(screen.getByRole('button', { name: 'Notification settings' }))
    fireEvent.press(await screen.findByText('Open settings'))
    expect(Linking.openSettings).toHaveBeenCalled()
    expect(asked('/users/me/push-tokens')).toEqual([])
  })
})

describe('the socket', () => {
  afterEach(() => jest.useRealTimers())

  it('gives up a line that has gone silent, and tries again ever more slowly', async () => {
    await signInAs('ben')
    realtime.keepOpen(false)
    jest.useFakeTimers()
    socket.silent = true
    socket.received.length = 0
    realtime.keepOpen(true)
    const triesAfter = async (seconds) => {
      await jest.advanceTimersByTimeAsync(seconds * 1000)
      return socket.received.splice(0).filter(({ type }) => type === 'auth').length
    }
    expect(await triesAfter(50)).toBe(5)
    await triesAfter(100)
    expect(await triesAfter(50)).toBeLessThanOrEqual(2)
    expect(realtime.send({ type: 'ping' })).toBe(false)
  })

  it('leaves no line open when the app hangs up while it connects', async () => {
    await signInAs('ben')
    realtime.keepOpen(false)
    socket.received.length = 0
    realtime.keepOpen(true)
    realtime.keepOpen(false)
    await Promise.resolve()
    expect([socket.openCount(), socket.received]).toEqual([0, []])
  })

  it('renews its token when the server says that it has expired', async () => {
    await openApp('ben')
    socket.drop(4401)
    await waitFor(() => expect(new Set(socket.received.map(({ token }) => token)).size).toBe(2))
  })
})

describe('the phone’s gateway', () => {
  const onNewToken = jest.fn()
  const native = () => createPushGateway({ channelName: () => 'News', webPushKey: async () => null, onNewToken })
  const notification = (data) => ({ request: { identifier: 'one', content: { title: 'News one', body: 'Open the app.', data } } })

  it('gives the system’s token, an install’s id where the build has none, and null when denied', async () => {
    expect(await native().register()).toBe(centre.token)
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0)
    centre.listeners.token({ data: 'rotated' })
    expect(onNewToken).toHaveBeenCalledWith('rotated')

    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No push service in this build'))
    const token = await native().register()
    expect([token.startsWith('install:'), await native().register()]).toEqual([true, token])
    centre.permission = { granted: false, canAskAgain: false }
    expect(await native().register()).toBeNull()
  })

  it('does not wait for ever for a system that cannot reach its service', async () => {
    Notifications.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => {}))
    jest.useFakeTimers()
    const token = native().register()
    await jest.advanceTimersByTimeAsync(5000).finally(() => jest.useRealTimers())
    expect(await token).toMatch(/^install:/)
  })

  it('hands over news in front without a banner, and taps from a cold or running app', async () => {
    const [received, opened] = [jest.fn(), jest.fn()]
    const { data } = message('one')
    centre.lastResponse = { notification: notification(data) }
    const phone = native()
    phone.onReceive(received)
    phone.onOpen(opened)
    centre.listeners.received(notification(data))
    centre.listeners.response({ notification: notification({ screen: 'tracker', refId: 'tracker' }) })
    centre.listeners.response({ notification: notification({ screen: 'elsewhere' }) })

    expect(received.mock.calls).toEqual([[message('one')]])
    expect([opened.mock.calls.map(([target]) => target.screen), centre.lastResponse]).toEqual([['loan', 'tracker'], null])
    expect((await centre.handler.handleNotification(notification(data))).shouldShowBanner).toBe(false)
    expect((await centre.handler.handleNotification(notification({ screen: 'tracker' }))).shouldShowBanner).toBe(true)
  })
})
