import Clipboard from '@react-native-clipboard/clipboard'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import * as Apple from 'expo-apple-authentication'
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { getDocumentAsync } from 'expo-document-picker'
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker'
import * as Linking from 'expo-linking'
import * as Notifications from 'expo-notifications'
import { shareAsync } from 'expo-sharing'
import { tasks } from 'expo-task-manager'
import { AppState, Platform, Share } from 'react-native'
import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain'
import { NitroModules } from 'react-native-nitro-modules'
import { accountApi, reminderApi } from '@slr/contract'
import { loanRequest } from '@slr/testkit/loans'
import { App } from '@/App'
import { ProviderButtons } from '@/components/account/ProviderButtons'
import { AttachmentPicker } from '@/components/attachments'
import { Button, Text } from '@/components/ui'
import { useSaveFile, useSharing } from '@/hooks/useSharing'
import { useUploads } from '@/hooks/useUploads'
import { newsScreens } from '@/navigation/newsScreens'
import { setDeviceReminders } from '@/platform/deviceReminders'
import { createPushGateway } from '@/platform/push/gateway'
import { renewCredentials } from '@/services/credentials'
import { userService } from '@/services/userService'
import { turnOnNotifications } from '@/stores/notifications/permission'
import { syncReminders } from '@/stores/notifications/reminders'
import '@/startup/liveData'
import { startNotifications } from '@/stores/notifications/start'
import { signOut, useSession } from '@/stores/session'
import { answer, currentRoute, nextPhoto, renderApp, renderPart, requests, signInAs, signUp } from './support'
import { useLocalSocket } from './support/localSocket'
import { holdOnce, refuseOnce } from './support/native'

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: { googleIosClientId: 'ios-client' } } } }))

const { centre } = Notifications
const DAY = 86_400_000
const TRY_AGAIN = 'Something went wrong. Please try again.'

useLocalSocket()
startNotifications(createPushGateway({ channelName: () => 'News', webPushKey: async () => null, onNewToken: () => {} }), newsScreens)

const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1))
const signedIn = () => useSession.getState().user
const setAppState = (state) => act(() => {
  AppState.currentState = state
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state))
})
const askForLoan = (borrower, lender, terms = {}) => borrower.call('POST', '/loans', { ...loanRequest(lender), ...terms })

/** Signs in, and waits until the app has done all that it does by itself with the system. */
const settleIn = async (who) => {
  const person = await signInAs(who)
  await waitFor(() => expect(requests.map(({ url }) => url)).toContain('/reminders/scheduled'))
  await syncReminders()
  return person
}

beforeEach(() => {
  AppState.currentState = 'active'
  centre.permission = { granted: true, canAskAgain: true }
  centre.scheduled.clear()
  centre.presented.clear()
})

describe('the keychain', () => {
  /** What a restart does to the app's memory. */
  const restart = () => {
    useSession.setState({ user: null })
    render(<App />)
  }

  it.each([
    ['refuses', () => refuseOnce(getGenericPassword, 'E_STORAGE_ACCESS_ERROR')],
    ['hangs', () => holdOnce(getGenericPassword)],
  ])('that %s at launch loses no session, which opens when the app next comes to the front', async (_fault, arrange) => {
    const ana = await settleIn('ana')
    arrange()
    restart()
    await screen.findByLabelText('Email address')
    await setAppState('active')
    await waitFor(() => expect(signedIn()?.id).toBe(ana.user.id))
  })

  it('that answers late at launch never shows the sign-in screen', async () => {
    await settleIn('ana')
    const read = holdOnce(getGenericPassword)
    restart()
    await act(() => read.reached)
    expect(screen.queryByLabelText('Email address')).toBeNull()
    await read.answer()
    expect(await screen.findByText('No loans yet')).toBeVisible()
  })

  it.each([
    ['refuses', () => refuseOnce(setGenericPassword, 'E_INTERNAL_ERROR')],
    ['hangs on', () => holdOnce(setGenericPassword)],
  ])('that %s new tokens signs nobody out, and holds up no sign-out', async (_fault, arrange) => {
    const ana = await settleIn('ana')
    arrange()
    await expect(renewCredentials(ana.accessToken)).rejects.toThrow()
    expect((await userService.me()).id).toBe(ana.user.id)
    await signOut()
    expect(signedIn()).toBeNull()
  })

  it('that refuses to erase them makes sign-out say so, and a second try works', async () => {
    await settleIn('ana')
    renderApp('profile')
    const leave = async () => {
      await press('Sign out')
      await screen.findByRole('button', { name: 'Cancel' })
      await press('Sign out')
    }
    refuseOnce(resetGenericPassword, 'E_STORAGE_ACCESS_ERROR')
    await leave()
    await screen.findByText(TRY_AGAIN)
    await leave()
    await waitFor(() => expect(signedIn()).toBeNull())
  })
})

describe('a picker', () => {
  const Form = () => {
    const uploads = useUploads({ kind: 'other' })
    return (
      <>
        <AttachmentPicker uploads={uploads} label="Proof" />
        <Text>{uploads.pending ? 'Not ready' : `Ready with ${uploads.ids.length}`}</Text>
      </>
    )
  }
  beforeEach(async () => {
    await signInAs('ana')
    renderPart(<Form />)
  })

  it.each([
    ['Photos', launchImageLibraryAsync, Platform.select({ ios: 'ERR_FAILED_TO_READ_IMAGE', android: 'ERR_FAILED_TO_READ_FILE' })],
    ['Camera', launchCameraAsync, Platform.select({ ios: 'ERR_FAILED_TO_WRITE_IMAGE', android: 'ERR_FAILED_TO_CREATE_FILE' })],
    ['PDF', getDocumentAsync, Platform.select({ ios: 'ERR_INVALID_FILE', android: 'ERR_FAILED_TO_READ_DOCUMENT' })],
  ])('for %s that fails says so, and leaves the form usable', async (source, standIn, code) => {
    refuseOnce(standIn, code)
    await press(`${source}: Proof`)
    await screen.findByText(/could not be read/)
    await screen.findByText('Ready with 0')
  })

  it.each([
    ['Photos', launchImageLibraryAsync],
    ['Camera', requestCameraPermissionsAsync],
    ['PDF', getDocumentAsync],
  ])('for %s holds the form while it is open, and is cancelled without a word', async (source, standIn) => {
    const picker = holdOnce(standIn)
    await press(`${source}: Proof`)
    await screen.findByText('Not ready')
    await picker.answer()
    await screen.findByText('Ready with 0')
    expect(screen.queryByText(/could not be read|may not use/)).toBeNull()
  })

  it('that never answers is got past by picking again', async () => {
    const lost = holdOnce(launchImageLibraryAsync)
    await press('Photos: Proof')
    await lost.reached
    nextPhoto({ camera: true })
    await press('Camera: Proof')
    expect(await screen.findByText('Ready with 1')).toBeVisible()
  })
})

describe('the share sheet', () => {
  const LINK = 'https://loans.example.com/i/token'
  const sheet = jest.spyOn(Share, 'share').mockImplementation(async () => ({ action: 'dismissedAction' }))
  const Buttons = () => {
    const { share } = useSharing()
    const save = useSaveFile(async () => ({ name: 'statement.csv', type: 'text/csv', content: 'a,b' }))
    return (
      <>
        <Button label="Share" onPress={() => share(LINK)} />
        <Button label="Save" onPress={() => save.run()} />
        <Text>{save.busy ? 'Saving' : 'Idle'}</Text>
      </>
    )
  }
  beforeEach(() => {
    Clipboard.setString.mockClear()
    renderPart(<Buttons />)
  })

  it('that cannot open leaves the link on the clipboard', async () => {
    refuseOnce(sheet, 'E_UNABLE_TO_OPEN_DIALOG')
    await press('Share')
    await screen.findByText('Link copied')
    expect(Clipboard.setString).toHaveBeenCalledWith(LINK)
  })

  it('that hangs or is dismissed copies nothing, and opens again', async () => {
    sheet.mockClear()
    holdOnce(sheet)
    await press('Share')
    await press('Share')
    await waitFor(() => expect(sheet).toHaveBeenCalledTimes(2))
    expect(Clipboard.setString).not.toHaveBeenCalled()
  })

  it('for a file says when it fails, and is waited for when it stays open', async () => {
    refuseOnce(shareAsync, Platform.select({ ios: 'ERR_FILE_PERMISSION', android: 'ERR_SHARING_IN_PROGRESS' }))
    await press('Save')
    await screen.findByText(TRY_AGAIN)
    const open = holdOnce(shareAsync)
    await press('Save')
    await screen.findByText('Saving')
    await open.answer()
    await screen.findByText('Idle')
  })
})

describe('the notification scheduler', () => {
  const inDays = (day) => ({ id: `day-${day}`, at: new Date(Date.now() + day * DAY), title: 'Due', body: '' })
  const withLoan = async () => {
    const [ana, ben] = await Promise.all([signUp('ana'), signUp('ben')])
    await ben.call('POST', `/loans/${(await askForLoan(ana, ben, { alreadyFunded: true })).id}/approve`, {})
    return ana
  }

  it('that refuses one reminder still gets the rest, and the server sends that one itself', async () => {
    const ana = await settleIn(await withLoan())
    const ids = (await ana.call('GET', '/reminders')).items.map(({ id }) => id)
    const reported = () => requests.findLast(({ url }) => url === '/reminders/scheduled').body.ids
    centre.scheduled.clear()
    refuseOnce(Notifications.scheduleNotificationAsync, 'ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE')
    await syncReminders()
    expect([reported(), [...centre.scheduled.keys()]]).toEqual([ids.slice(1), ids.slice(1)])
    await syncReminders()
    expect(reported()).toEqual(ids)
  })

  it('that hangs holds up neither later reminders nor the next account', async () => {
    await settleIn('ana')
    holdOnce(Notifications.scheduleNotificationAsync)
    await expect(setDeviceReminders('tracker', [inDays(1)])).rejects.toThrow()
    expect(await setDeviceReminders('tracker', [inDays(2)])).toEqual(['day-2'])

    holdOnce(Notifications.dismissAllNotificationsAsync)
    holdOnce(unregisterTaskAsync)
    const ben = await signInAs('ben')
    expect([signedIn().id, centre.scheduled.size]).toEqual([ben.user.id, 0])
  })

  it('gets nothing from an answer that comes after sign-out', async () => {
    await settleIn(await withLoan())
    let arrive
    answer(reminderApi.upcoming, async (_, pass) => {
      const reply = await pass()
      return new Promise((resolve) => {
        arrive = () => resolve(reply)
      })
    })
    const syncing = syncReminders().catch(() => {})
    await waitFor(() => expect(arrive).toBeDefined())
    await signOut()
    arrive()
    await syncing
    expect(centre.scheduled.size).toBe(0)
  })
})

describe('the permission prompt', () => {
  const openSettings = async () => {
    centre.permission = { granted: false, canAskAgain: true }
    const ana = await signInAs('ana')
    renderApp('notifications/settings')
    await screen.findByText('App closed: not at all, as notifications are off here.')
    return ana
  }

  it('answered late turns notifications on then, and the settings say how soon news comes', async () => {
    const ana = await openSettings()
    const prompt = holdOnce(Notifications.requestPermissionsAsync)
    await press('Turn on notifications')
    await prompt.reached
    centre.permission = { granted: true, canAskAgain: true }
    await prompt.answer()
    await screen.findByText(Platform.select({ ios: /when iOS lets the app check/, android: /15 minutes at best/ }))
    expect(screen.getByText(/^Email: within 2 minutes/)).toBeVisible()
    await waitFor(async () => expect((await ana.call('GET', '/users/me')).pushTokens).toEqual([centre.token]))
  })

  it('that fails, or is closed unanswered, can be tried again', async () => {
    await openSettings()
    Notifications.requestPermissionsAsync.mockClear()
    refuseOnce(Notifications.requestPermissionsAsync, 'ERR_UNEXPECTED')
    await press('Turn on notifications')
    await screen.findByText(TRY_AGAIN)
    await press('Turn on notifications')
    await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(2))
    expect(await screen.findByRole('button', { name: 'Turn on notifications' })).toBeVisible()
  })

  it('answered after sign-out ties the device to nobody', async () => {
    await openSettings()
    const prompt = holdOnce(Notifications.requestPermissionsAsync)
    const turning = turnOnNotifications()
    await prompt.reached
    await act(signOut)
    requests.length = 0
    centre.permission = { granted: true, canAskAgain: true }
    await prompt.answer()
    await act(() => turning)
    expect(requests.filter(({ url }) => /push-tokens|reminders/.test(url))).toEqual([])
  })
})

describe('the background task', () => {
  const run = () => tasks.get('fetch-news')()
  const withNewsWaiting = async () => {
    const [ana, ben] = await Promise.all([signUp('ana'), settleIn('ben')])
    await setAppState('background')
    await syncReminders()
    await askForLoan(ana, ben)
    return { pending: async () => (await ben.call('GET', '/notifications/pending')).items.length }
  }

  it('that the system will not register leaves the app working', async () => {
    refuseOnce(registerTaskAsync, 'ERR_BACKGROUND_TASKS_RESTRICTED')
    await signInAs('ana')
    renderApp()
    expect(await screen.findByText('No loans yet')).toBeVisible()
  })

  it('brings the news even when reminders cannot be read', async () => {
    await withNewsWaiting()
    refuseOnce(Notifications.getAllScheduledNotificationsAsync, 'ERR_NOTIFICATIONS_FAILED_TO_FETCH')
    await run()
    expect(centre.presented.size).toBe(1)
  })

  it.each([
    ['the keychain is locked', () => refuseOnce(getGenericPassword, 'E_STORAGE_ACCESS_ERROR')],
    ['the system refuses to show it', () => refuseOnce(Notifications.scheduleNotificationAsync, 'ERR_NOTIFICATION_PRESENTATION_FAILED')],
    ['the system never answers', () => holdOnce(Notifications.scheduleNotificationAsync)],
  ])('fails when %s, and its next run shows the news', async (_cause, arrange) => {
    const { pending } = await withNewsWaiting()
    arrange()
    expect([await run(), await pending(), await run(), centre.presented.size, await pending()]).toEqual([2, 1, 1, 1, 0])
  })

  it('does not count news as shown once permission has been taken away', async () => {
    const { pending } = await withNewsWaiting()
    centre.permission = { granted: false, canAskAgain: false }
    expect([await run(), await pending()]).toEqual([1, 1])
  })
})

describe('an incoming link', () => {
  const arrive = (url) => act(() => Linking.addEventListener.mock.calls[0][1]({ url }))

  it('that comes while the app is still starting opens once it has', async () => {
    const [ana, ben] = await Promise.all([signUp('ana'), settleIn('ben')])
    const { id } = await askForLoan(ana, ben)
    const starting = holdOnce(getGenericPassword)
    render(<App />)
    await starting.reached
    await arrive(`https://loans.example.com/app/loans/${id}`)
    await starting.answer()
    await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Loan', params: { id } }))
  })

  it('that is not for a screen changes nothing', async () => {
    await signInAs('ana')
    render(<App />)
    await screen.findByText('No loans yet')
    const googleReturn = 'com.googleusercontent.apps.123-abc:/oauth2callback?code=1'
    for (const url of ['', 'sharedloanrental://', googleReturn, 'https://loans.example.com/app/%']) {
      await arrive(url)
    }
    expect(currentRoute().name).toBe('Loans')
  })
})

describe.each([
  {
    name: 'Google',
    sheet: NitroModules.createHybridObject('NitroGoogleSignin').presentExplicitSignIn,
    failure: 'ONE_TAP_START_FAILED',
    close: (sheet) => sheet.mockResolvedValueOnce({ type: 'cancelled', data: null }),
    proof: { type: 'success', data: { idToken: 'token' } },
  },
  ...Platform.OS === 'ios'
    ? [{
        name: 'Apple',
        sheet: Apple.signInAsync,
        failure: 'ERR_REQUEST_UNKNOWN',
        close: (sheet) => refuseOnce(sheet, 'ERR_REQUEST_CANCELED'),
        proof: { identityToken: 'token' },
      }]
    : [],
])('$name’s sign-in sheet', ({ name, sheet, failure, close, proof }) => {
  let holder
  const open = () => press(new RegExp(name))
  const idle = () => waitFor(() => expect(screen.queryByLabelText(/Signing in/)).toBeNull())

  beforeEach(async () => {
    holder = await signUp('holder')
    const { user, accessToken, refreshToken } = holder
    answer(accountApi.providers, { apple: true, google: { webClientId: 'web-client', iosClientId: 'ios-client' } })
    answer(accountApi[`signInWith${name}`], { user, accessToken, refreshToken })
    renderPart(<ProviderButtons />)
  })

  it('is closed without a word, says when it fails, and signs in when it answers late', async () => {
    close(sheet)
    await open()
    await idle()
    expect(screen.queryByText(TRY_AGAIN)).toBeNull()
    refuseOnce(sheet, failure)
    await open()
    await screen.findByText(TRY_AGAIN)
    const late = holdOnce(sheet)
    await open()
    await screen.findByLabelText(/Signing in/)
    await late.answer(proof)
    await waitFor(() => expect(signedIn()?.id).toBe(holder.user.id))
  })

  it('that hangs can be opened again', async () => {
    holdOnce(sheet)
    await open()
    await screen.findByLabelText(/Signing in/)
    await idle()
    sheet.mockResolvedValueOnce(proof)
    await open()
    await waitFor(() => expect(signedIn()?.id).toBe(holder.user.id))
  })

  it('that hung does not replace the account that was opened by email meanwhile', async () => {
    const hung = holdOnce(sheet)
    await open()
    await hung.reached
    const ana = await signInAs('ana')
    await hung.answer(proof)
    await idle()
    expect(signedIn().id).toBe(ana.user.id)
  })
})
