import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { entries } from 'react-native-keychain'
import { z } from 'zod'
import { authApi, inboxApi, loanApi, userApi } from '@slr/contract'
import { defineStored } from '@/platform/storage'
import { authService } from '@/services/authService'
import { call } from '@/services/call'
import { currentSession } from '@/services/credentials'
import { replayCount } from '@/services/idempotency'
import { chooseLanguage } from '@/stores/language'
import { appPathOf } from '@/stores/links'
import { openOfflineCache } from '@/stores/offlineCache'
import { queryClient } from '@/stores/queries'
import { onSignOut, restoreSession, signOut, useSession } from '@/stores/session'
import { darkColors, lightColors } from '@/theme/colors'
import { answer, networkFault, refusal, requests, setOnline, signInAs, signUp } from './support'

const sent = (endpoint) => requests.filter(({ method, url }) => method === endpoint.method && url === endpoint.path)
const keysOf = (endpoint) => new Set(sent(endpoint).map(({ headers }) => headers['Idempotency-Key']))
const signInExpired = async () => signInAs({ ...await signUp('ana'), accessToken: 'expired' })
const rename = (displayName) => call(userApi.update, { body: { displayName } })

describe('an expired access token', () => {
  test('met by five requests is refreshed once, and nobody is signed out', async () => {
    const ana = await signInExpired()
    const answers = await Promise.all(Array.from({ length: 5 }, () => call(userApi.me)))
    expect(answers.map(({ id }) => id)).toEqual(Array(5).fill(ana.user.id))
    expect(sent(authApi.refresh)).toHaveLength(1)
    expect(JSON.parse(entries.get('sharedloanrental.session').password).refreshToken).not.toBe(ana.refreshToken)
  })

  test('keeps the session when the answer to its refresh is lost, even through a restart', async () => {
    const ana = await signInExpired()
    let losing = true
    answer(authApi.refresh, async (_, pass) => {
      const reply = await pass()
      return losing ? Promise.reject(networkFault()) : reply
    })
    await expect(call(userApi.me)).rejects.toMatchObject({ reason: 'network' })
    expect(useSession.getState().user.id).toBe(ana.user.id)

    losing = false
    await restoreSession()
    await expect(call(userApi.me)).resolves.toMatchObject({ id: ana.user.id })
  })

  test('keeps the session while the server is unavailable', async () => {
    await signInExpired()
    answer(authApi.refresh, refusal(503, { reason: 'unavailable' }))
    await expect(call(userApi.me)).rejects.toMatchObject({ reason: 'unavailable' })
    expect(currentSession()).not.toBeNull()
  })

  test('signs out when the server refuses the refresh', async () => {
    await signInAs({ ...await signUp('ana'), accessToken: 'expired', refreshToken: 'revoked' })
    await expect(call(userApi.me)).rejects.toMatchObject({ reason: 'unauthenticated' })
    await waitFor(() => expect(useSession.getState().user).toBeNull())
    expect(sent(authApi.refresh)).toHaveLength(1)
  })
})

describe('a write', () => {
  test('tapped twice is sent once, and made again later has a new key', async () => {
    await signInAs('ana')
    await Promise.all([rename('Ana'), rename('Ana')])
    expect(sent(userApi.update)).toHaveLength(1)
    await rename('Ana')
    expect(keysOf(userApi.update).size).toBe(2)
  })

  test('keeps its key through automatic retries and the person’s own', async () => {
    await signInAs('ana')
    await setOnline(false)
    await expect(rename('Ana')).rejects.toMatchObject({ reason: 'network' })
    await setOnline(true)
    await rename('Ana')
    expect(sent(userApi.update)).toHaveLength(4)
    expect(keysOf(userApi.update).size).toBe(1)
  })

  const loseAnswers = (endpoint) => {
    const line = { losing: true }
    answer(endpoint, async (_, pass) => {
      const reply = await pass()
      return line.losing ? Promise.reject(networkFault()) : reply
    })
    return line
  }

  test('whose answer was lost is made anew once the person has changed that record', async () => {
    await signInAs('ana')
    const line = loseAnswers(userApi.update)
    await expect(rename('Ana')).rejects.toMatchObject({ reason: 'network' })
    line.losing = false
    await rename('Anna')
    await rename('Ana')
    expect((await call(userApi.me)).displayName).toBe('Ana')
  })

  test('whose answer was lost has one effect after a restart, hours later, and says so', async () => {
    const ana = await signInAs('ana')
    const body = { role: 'lender', shareLink: true, amountMinor: 4711, currency: 'USD', startDate: '2099-01-01', dueDate: '2099-02-01' }
    const line = loseAnswers(loanApi.create)
    await expect(call(loanApi.create, { body })).rejects.toMatchObject({ reason: 'network' })
    line.losing = false
    await rename('Ana')
    const stored = await AsyncStorage.getItem('slr:unansweredWrites')
    expect(stored).toContain([...keysOf(loanApi.create)][0])
    expect(stored).not.toContain('amountMinor')

    const replays = replayCount()
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3 * 3_600_000)
    await call(loanApi.create, { body }).finally(() => now.mockRestore())
    expect((await ana.call('GET', '/loans')).items).toHaveLength(1)
    expect(replayCount()).toBe(replays + 1)
    expect(await AsyncStorage.getItem('slr:unansweredWrites')).toBeNull()
  })

  test('is not tried again once its time is up, though Android calls that a network fault', async () => {
    await signInAs('ana')
    const now = jest.spyOn(Date, 'now')
    answer(userApi.update, () => {
      now.mockReturnValue(Date.now() + 15_000)
      throw networkFault()
    })
    await expect(rename('Late').finally(() => now.mockRestore())).rejects.toMatchObject({ reason: 'network' })
    expect(sent(userApi.update)).toHaveLength(1)
  })

  test('is refused in the app’s language, and not retried', async () => {
    await signInAs('ana')
    await chooseLanguage('fr')
    await expect(rename('a'.repeat(61))).rejects.toMatchObject({ refusal: { fields: { displayName: 'Utilisez 60 caractères au plus.' } } })
    expect(sent(userApi.update)).toHaveLength(1)
  })
})

describe('changing accounts', () => {
  test('a new install does not take over the keychain of a deleted one', async () => {
    await signInAs('ana')
    await AsyncStorage.clear()
    await restoreSession()
    expect(useSession.getState().user).toBeNull()
    expect(entries.has('sharedloanrental.session')).toBe(false)
  })

  test('nothing of the first account stays or arrives', async () => {
    const left = jest.fn()
    onSignOut(left)
    const ana = await signInAs('ana')
    queryClient.setQueryData(['mine'], 'Ana’s')
    await waitFor(async () => expect(await AsyncStorage.getItem(`slr:cache:${ana.user.id}`)).toContain('Ana’s'))
    let release
    answer(inboxApi.list, () => new Promise((resolve) => release = resolve))
    const late = call(inboxApi.list)

    await signInAs('ben')
    release({ items: [], nextCursor: null, count: 0 })
    await expect(late).rejects.toMatchObject({ reason: 'unauthenticated' })
    expect(queryClient.getQueryData(['mine'])).toBeUndefined()
    expect(await AsyncStorage.getItem(`slr:cache:${ana.user.id}`)).toBeNull()
    expect(left).toHaveBeenCalledWith(expect.objectContaining({ id: ana.user.id }))
  })

  test('a sign-out made offline is at once, and reaches the server later', async () => {
    const { refreshToken } = await signInAs('ana')
    await setOnline(false)
    await signOut()
    expect(useSession.getState().user).toBeNull()
    await authService.endLeftSessions()

    await setOnline(true)
    await authService.endLeftSessions()
    await expect(call(authApi.refresh, { body: { refreshToken } })).rejects.toMatchObject({ reason: 'unauthenticated' })
    expect(entries.size).toBe(0)
  })
})

describe('the offline cache', () => {
  const storedCopy = () => waitFor(async () => {
    const text = await AsyncStorage.getItem('slr:cache:ana')
    expect(text).not.toBeNull()
    return text
  })

  test('comes back without protected details, temporary reads or later pages', async () => {
    const erase = await openOfflineCache('ana')
    queryClient.setQueryData(['rental'], { listing: { title: 'Flat', protectedDetails: 'Door code 4711' } })
    queryClient.setQueryData(['list'], { pages: ['first', 'second'], pageParams: ['', 'next'] })
    await queryClient.fetchQuery({ queryKey: ['search'], queryFn: () => 'found', meta: { temporary: true } })
    const text = await storedCopy()
    await erase()

    await AsyncStorage.setItem('slr:cache:ana', text)
    const eraseAgain = await openOfflineCache('ana')
    expect(Object.fromEntries(queryClient.getQueriesData({}))).toEqual({
      rental: { listing: { title: 'Flat' } },
      list: { pages: ['first'], pageParams: [''] },
    })
    await eraseAgain()
  })

  test('that another release left is not opened', async () => {
    const entry = { key: ['deal', 'loan'], data: { installments: 'as they were' }, updatedAt: Date.now() }
    for (const release of ['1.0.0', Constants.expoConfig?.version ?? '']) {
      await AsyncStorage.setItem('slr:cache:ana', JSON.stringify({ release, entries: [entry] }))
      const erase = await openOfflineCache('ana')
      expect(queryClient.getQueryData(entry.key)).toBeUndefined()
      await erase()
    }
  })

  test('keeps the newest answers that fit', async () => {
    const erase = await openOfflineCache('ana')
    for (let age = 0; age < 100; age += 1) {
      queryClient.setQueryData(['deal', age], 'x'.repeat(20_000), { updatedAt: 1000 - age })
    }
    const text = await storedCopy()
    expect(text.length).toBeLessThan(501_000)
    expect(JSON.parse(text).entries.map(({ key }) => key[1])).toEqual([...Array(24).keys()])
    await erase()
  })
})

describe('device storage', () => {
  const onSetAside = jest.fn()
  const stored = defineStored({
    name: 'names',
    schema: z.array(z.object({ name: z.string() })),
    empty: [],
    migrations: [(text) => text.split(','), (names) => names.map((name) => ({ name }))],
    onSetAside,
  })

  test.each([[1, 'a,b'], [2, ['a', 'b']], [3, [{ name: 'a' }, { name: 'b' }]]])('reads version %d', async (version, data) => {
    await AsyncStorage.setItem('slr:names:ana', JSON.stringify({ version, data }))
    expect(await stored.read('ana')).toEqual([{ name: 'a' }, { name: 'b' }])
    expect(await stored.read('ben')).toEqual([])
  })

  test.each(['{"version":3,"da', '{"version":3,"data":[7]}', '{"version":4,"data":[]}'])(
    'sets %s aside before anything overwrites it',
    async (text) => {
      onSetAside.mockClear()
      await AsyncStorage.setItem('slr:names', text)
      expect(await stored.read()).toEqual([])
      await stored.write([{ name: 'new' }])
      const aside = (await AsyncStorage.getAllKeys()).find((key) => key.startsWith('slr:names:unreadable:'))
      expect(await AsyncStorage.getItem(aside)).toBe(text)
      expect(onSetAside).toHaveBeenCalledTimes(1)
    },
  )
})

test.each([
  ['https://loans.example.com/i/abc', '/app/i/abc'],
  ['http://192.168.1.5:4000/app/loans/1?tab=2#x', '/app/loans/1?tab=2'],
  ['sharedloanrental://l/abc', '/app/l/abc'],
  ['sharedloanrental:///app/inbox', '/app/inbox'],
  ['https://loans.example.com/app', '/app/'],
  ['apples/1', '/app/apples/1'],
])('the link %s leads to %s', (link, path) => {
  expect(appPathOf(link)).toBe(path)
})

test.each([['light', lightColors], ['dark', darkColors]])('%s text keeps a contrast of 4.5', (_, colors) => {
  const luminance = (hex) => hex.match(/\w\w/g)
    .map((part) => parseInt(part, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * [0.2126, 0.7152, 0.0722][index], 0.05)
  const contrast = (pair) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance))
  const tones = Object.values(colors.tones)
  const inks = [colors.text, colors.muted, colors.primary, colors.error, colors.success, ...tones.map(({ text }) => text)]
  const pairs = [
    ...inks.flatMap((ink) => [[ink, colors.page], [ink, colors.card]]),
    ...tones.flatMap(({ text, fill }) => [[text, fill], [colors.text, fill], [colors.muted, fill]]),
    [colors.onPrimary, colors.primary],
    [colors.onHeader, colors.header],
    [colors.onError, colors.error],
  ]
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([])
})
