import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import * as Apple from 'expo-apple-authentication'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { NitroModules } from 'react-native-nitro-modules'
import { accountApi } from '@slr/contract'
import { ProviderButtons } from '@/components/account/ProviderButtons'
import { commonTexts } from '@/lang/common'
import { usableProviders } from '@/platform/identity'
import { accountService } from '@/services/accountService'
import { deleteAccount, settleDeletion } from '@/stores/accountDeletion'
import { signOut, useSession } from '@/stores/session'
import { addItem, openTracker } from '@/stores/tracker'
import { answer, currentRoute, networkFault, renderApp, renderPart, setOnline, signInAs, signUp, staff } from './support'
import { setReachable } from './support/network'

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: { googleIosClientId: 'ios-client' } } } }))

const press = async (name, role = 'button') => fireEvent.press((await screen.findAllByRole(role, { name })).at(-1))
const signedIn = () => useSession.getState().user
const Google = NitroModules.createHybridObject('NitroGoogleSignin')

describe('Profile', () => {
  it('changes the name and the language, then signs out', async () => {
    const ana = await signInAs('ana')
    renderApp('profile')
    expect(await screen.findByText(`@${ana.username}`)).toBeVisible()

    await press('Edit your name')
    fireEvent.changeText(await screen.findByLabelText('Display name'), '  Ana   Example ')
    await press('Save')
    expect(await screen.findByText('Ana Example')).toBeVisible()

    await press(/Language/)
    await press('Français', 'radio')
    expect(await screen.findByText('Offre gratuite')).toBeVisible()
    expect((await ana.call('GET', '/users/me')).displayName).toBe('Ana Example')

    await press('Se déconnecter')
    await screen.findByText(/Votre Suivi reste/)
    await press('Se déconnecter')
    await waitFor(() => expect(signedIn()).toBeNull())
  })
})

describe('Upgrade', () => {
  it('takes a code, after refusing a wrong one, and goes on to what was asked for', async () => {
    const rita = await signUp('rita')
    await staff('grant-reviewer', rita.user.email)
    const { code } = await rita.call('POST', '/staff/codes', {})
    await signInAs('ana')
    renderApp('profile')

    await press(/Support chat/)
    expect(await screen.findByText('This comes with Pro')).toBeVisible()
    expect(screen.getByLabelText('Tracker items. Free: 20. Pro: Unlimited.')).toBeVisible()
    fireEvent.changeText(screen.getByLabelText('Upgrade code'), 'aaaa bbbb cccc dddd')
    await press('Activate Pro')
    expect(await screen.findByText('This code is wrong or was already used.')).toBeVisible()

    fireEvent.changeText(screen.getByLabelText('Upgrade code'), code.toLowerCase())
    await press('Activate Pro')
    await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Chat', params: { threadId: `support-${signedIn().id}` } }))
    expect(signedIn().plan).toBe('pro')
  })

  it('names the limit that was hit, and asks for no code from someone on Pro', async () => {
    const ana = await signInAs('ana')
    await staff('grant-pro', ana.username)
    renderApp('upgrade?kind=listings&limit=20')
    expect(await screen.findByText(/Your plan allows 20 active listings/)).toBeVisible()
    expect(screen.queryByLabelText('Upgrade code')).toBeNull()
  })
})

describe('Delete account', () => {
  it('says what stays, waits for the tick and a connection, then signs out', async () => {
    const ana = await signInAs('ana')
    renderApp('delete-account')
    const button = () => screen.getByRole('button', { name: 'Delete my account' })
    expect(await screen.findByText('What the other person keeps')).toBeVisible()
    expect(button()).toBeDisabled()
    await press(/I understand/, 'checkbox')
    await setOnline(false)
    expect(button()).toBeDisabled()
    await setOnline(true)

    fireEvent.press(button())
    await waitFor(() => expect(signedIn()).toBeNull())
    await expect(ana.call('GET', '/users/me')).rejects.toThrow(/401/)
  })

  it('succeeds when the session ends before the answer arrives', async () => {
    const ana = await signInAs('ana')
    answer(accountApi.remove, async () => {
      await signOut()
      return ana.user
    })
    expect(await accountService.remove()).toMatchObject({ id: ana.user.id })
  })

  describe('with no answer', () => {
    const bill = {
      title: 'Electricity',
      amountMinor: 4200,
      currency: 'USD',
      direction: 'owed_by_me',
      category: 'bill',
      schedule: 'once',
      nextDue: '2099-01-31',
    }
    const holdsTracker = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).includes(bill.title)

    const withTracker = async (reply) => {
      const { user } = await signInAs('ana')
      await openTracker(user.id)
      await addItem(bill, 'free')
      answer(accountApi.remove, async (_, pass) => {
        await reply(pass)
        throw networkFault()
      })
      return user
    }

    it('erases the Tracker at once if the server shows that the account is gone', async () => {
      await deleteAccount(await withTracker((pass) => pass()))
      expect([signedIn(), await holdsTracker()]).toEqual([null, false])
    })

    it.each([
      ['erases it once the network is back', true],
      ['keeps it if the request never arrived, through a sign-out too', false],
    ])('%s', async (_, arrives) => {
      const user = await withTracker(async (pass) => {
        await (arrives && pass())
        setReachable(false)
      })
      await expect(deleteAccount(user)).rejects.toThrow('network')
      await signOut()
      expect(await holdsTracker()).toBe(true)
      setReachable(true)
      expect([await settleDeletion(), await holdsTracker()]).toEqual([arrives, !arrives])
    })
  })
})

describe('provider sign-in', () => {
  const clients = { webClientId: 'web-client', iosClientId: 'ios-client' }
  const offered = async (providers) => Object.entries(await usableProviders(providers)).filter(([, ask]) => ask).map(([name]) => name)

  /** The server's side needs real tokens, and has its own tests. */
  const accept = async (endpoint) => {
    const { user, accessToken, refreshToken } = await signUp('ana')
    const posted = []
    answer(endpoint, ({ body }) => {
      posted.push(body)
      return { user, accessToken, refreshToken }
    })
    return { user, posted }
  }

  const show = () => {
    answer(accountApi.providers, { apple: true, google: clients })
    renderPart(<ProviderButtons />)
  }

  it('offers only what the server accepts and the phone can open', async () => {
    expect(await offered({ apple: false, google: null })).toEqual([])
    expect(await offered({ apple: true, google: clients })).toEqual(Platform.select({ ios: ['apple', 'google'], android: ['google'] }))
    const otherClient = { ...clients, iosClientId: `not ${Constants.expoConfig.extra.googleIosClientId}` }
    expect(await offered({ apple: false, google: otherClient })).toEqual(Platform.select({ ios: [], android: ['google'] }))
  })

  it('posts Google’s token with a new nonce each time, and takes a closed sheet quietly', async () => {
    const { user, posted } = await accept(accountApi.signInWithGoogle)
    Google.configure.mockClear()
    Google.presentExplicitSignIn
      .mockResolvedValueOnce({ type: 'cancelled', data: null })
      .mockResolvedValueOnce({ type: 'success', data: { idToken: 'from-google' } })
    show()
    await press('Sign in with Google')
    await waitFor(() => expect(screen.queryByLabelText('Signing in')).toBeNull())
    expect(screen.queryByText(/went wrong/)).toBeNull()
    await press('Sign in with Google')

    await waitFor(() => expect(signedIn()?.id).toBe(user.id))
    const [[first], [second]] = Google.configure.mock.calls
    expect(second).toMatchObject(clients)
    expect(second.nonce).not.toBe(first.nonce)
    expect(posted).toEqual([{ token: 'from-google', nonce: second.nonce }])
  })

  it('signs in even if Google’s own session cannot be ended', async () => {
    const { user } = await accept(accountApi.signInWithGoogle)
    Google.presentExplicitSignIn.mockResolvedValueOnce({ type: 'success', data: { idToken: 'from-google' } })
    Google.signOut.mockRejectedValueOnce(new Error('Failed to clear credential state'))
    show()
    await press('Sign in with Google')
    await waitFor(() => expect(signedIn()?.id).toBe(user.id))
  })

  it('shows the server’s refusal, and offers a retry when it cannot be reached', async () => {
    Google.presentExplicitSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'from-google' } })
    show()
    await press('Sign in with Google')
    expect(await screen.findByText(/Sign-in with Google is not set up/)).toBeVisible()
    answer(accountApi.signInWithGoogle, () => Promise.reject(networkFault()))
    await press('Sign in with Google')
    expect(await screen.findByText(/could not reach the server/)).toBeVisible()

    const { user } = await accept(accountApi.signInWithGoogle)
    await press(commonTexts('en', 'retry'))
    await waitFor(() => expect(signedIn()?.id).toBe(user.id))
  })

  if (Platform.OS === 'ios') {
    it('posts Apple’s token, code and name, and takes a closed sheet quietly', async () => {
      const { user, posted } = await accept(accountApi.signInWithApple)
      Apple.signInAsync
        .mockRejectedValueOnce(Object.assign(new Error('The user canceled'), { code: 'ERR_REQUEST_CANCELED' }))
        .mockResolvedValueOnce({ identityToken: 'from-apple', authorizationCode: 'code', fullName: { givenName: 'Ana', familyName: null } })
      show()
      await press('Sign in with Apple')
      await waitFor(() => expect(screen.queryByLabelText('Signing in')).toBeNull())
      expect(screen.queryByText(/went wrong/)).toBeNull()
      await press('Sign in with Apple')

      await waitFor(() => expect(signedIn()?.id).toBe(user.id))
      expect(posted).toEqual([
        { token: 'from-apple', nonce: Apple.signInAsync.mock.lastCall[0].nonce, authorizationCode: 'code', displayName: 'Ana' },
      ])
    })
  }
})
