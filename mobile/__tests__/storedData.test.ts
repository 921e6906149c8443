import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { centre } from 'expo-notifications'
import { entries } from 'react-native-keychain'
import { notificationApi } from '@slr/contract'
import { setDeviceReminders, topUpDeviceReminders } from '@/platform/deviceReminders'
import { installToken } from '@/platform/push/installToken'
import { currentSession } from '@/services/credentials'
import { shareLanguage } from '@/stores/accountLanguage'
import { openOutbox, queueMessage, useOutbox } from '@/stores/chat/outbox'
import { useQuestion } from '@/stores/confirm'
import { chooseLanguage, loadLanguage, useLanguage } from '@/stores/language'
import { keepWaitingLink, loadWaitingLink, useLinks } from '@/stores/links'
import { keepListingDraft, readListingDraft } from '@/stores/listingDrafts'
import { receiveNews } from '@/stores/notifications/news'
import { askForNotifications } from '@/stores/notifications/permission'
import { restoreSession, signIn, useSession } from '@/stores/session'
import { addItem, markDone, noteBackup, openTracker, restoreBackup, useTracker } from '@/stores/tracker'
import { answer } from './support/network'

const folder = path.join(__dirname, 'fixtures/storage')
const savedAt = '2027-01-15T12:00:00.000Z'

const user = {
  id: 'ana',
  username: 'ana',
  displayName: 'Ana Example',
  email: 'ana@example.com',
  identityVerified: false,
  plan: 'pro',
  reviewer: false,
  pushTokens: [],
  language: 'fr',
  timeZone: 'Europe/Paris',
  createdAt: savedAt,
}
const bill = {
  title: 'Électricité',
  amountMinor: 4200,
  currency: 'EUR',
  direction: 'owed_by_me',
  category: 'bill',
  schedule: 'monthly',
  nextDue: '2027-01-31',
}
const debt = {
  title: '家賃',
  amountMinor: 5000,
  currency: 'JPY',
  direction: 'owed_to_me',
  category: 'debt',
  schedule: 'once',
  nextDue: '2027-02-01',
}
const draft = {
  type: 'item',
  title: 'Tent',
  description: '',
  photoKeys: ['photo'],
  priceMinor: 4500,
  currency: 'EUR',
  period: 'week',
  depositMinor: 0,
  locationText: 'Lyon',
  features: ['Waterproof'],
  requiredDocs: ['id'],
  protectedDetails: 'Shed',
  protectOnlyAfterPayment: true,
  visibility: 'private',
}
const queued = { threadId: 'loan', text: 'Paid this morning' }
const news = {
  title: 'News',
  body: 'Body',
  collapseId: 'loan',
  data: { notificationId: 'shown', kind: 'test', refId: 'loan', screen: 'inbox' },
}

const neverAsked = () => Object.assign(centre.permission, { granted: false, canAskAgain: true })

/** Uses every part of the app that stores something. The offline cache is left out, as each release starts its own. */
const fillDevice = async () => {
  await restoreSession()
  await signIn({ user, accessToken: 'example-access', refreshToken: 'example-refresh' })
  await chooseLanguage('fr')
  await keepWaitingLink('/app/i/example')
  await openTracker(user.id)
  for (const input of [bill, debt]) {
    await addItem(input, 'pro')
    await markDone(useTracker.getState().active.find(({ title }) => title === input.title))
  }
  await noteBackup(user.id, 'savedAt')
  await shareLanguage()
  await openOutbox(user.id)
  queueMessage(queued)
  await keepListingDraft(user.id, undefined, draft)
  await keepListingDraft(user.id, { id: 'tent', updatedAt: savedAt }, draft)
  await installToken()
  await setDeviceReminders('tracker', [{ id: 'bill', at: new Date('2027-02-28T08:00:00Z'), title: bill.title, body: 'Pour aujourd’hui' }])
  await receiveNews([news])
  neverAsked()
  const stopAnswering = useQuestion.subscribe(({ open }) => open?.answer(false))
  await askForNotifications()
  stopAnswering()

  const keys = (await AsyncStorage.getAllKeys()).filter((key) => !key.startsWith('slr:cache:')).sort()
  return { storage: Object.fromEntries(await AsyncStorage.multiGet(keys)), keychain: Object.fromEntries(entries) }
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(savedAt))
  Object.assign(centre.permission, { granted: true })
  centre.scheduled.clear()
  answer(notificationApi.markShown, {})
})

test('the newest snapshot has every kind of row that the app stores', async () => {
  const { SAVE_STORAGE: release } = process.env
  const file = path.join(
    folder,
    release
      ? `${release}.json`
      : readdirSync(folder)
          .sort(new Intl.Collator('en', { numeric: true }).compare)
          .pop(),
  )
  const device = await fillDevice()
  if (!existsSync(file)) {
    writeFileSync(file, `${JSON.stringify(device, null, 2)}\n`)
  }
  const kinds = ({ storage }) => Object.keys(storage).map((key) => key.replace(/(page\d*)\/.*/, '$1'))
  expect(kinds(JSON.parse(readFileSync(file, 'utf8')))).toEqual(kinds(device))
})

test.each(readdirSync(folder))('what a device held in %s opens whole', async (file) => {
  const { storage, keychain } = JSON.parse(readFileSync(path.join(folder, file), 'utf8'))
  await AsyncStorage.multiSet(Object.entries(storage))
  Object.entries(keychain).forEach(([service, entry]) => entries.set(service, entry))

  await Promise.all([
    restoreSession(),
    loadLanguage(),
    loadWaitingLink(),
    openTracker(user.id),
    openOutbox(user.id),
    topUpDeviceReminders(),
  ])
  expect(useSession.getState().user).toMatchObject(user)
  expect(currentSession().refreshToken).toBe('example-refresh')
  expect(useLanguage.getState().choice).toBe('fr')
  expect(useLinks.getState().path).toBe('/app/i/example')
  expect(useOutbox.getState().messages).toMatchObject([queued])
  expect(await readListingDraft(user.id)).toEqual(draft)
  expect(await readListingDraft(user.id, { id: 'tent', updatedAt: savedAt })).toEqual(draft)
  expect(await installToken()).toContain(JSON.parse(storage['slr:installId']).data)
  expect([...centre.scheduled.keys()]).toEqual(['bill'])

  expect(useTracker.getState()).toMatchObject({
    active: [{ ...bill, nextDue: '2027-02-28' }],
    archived: [{ ...debt, done: true }],
    damaged: false,
  })
  await markDone(useTracker.getState().active[0])
  expect(useTracker.getState().active[0].nextDue).toBe('2027-03-31')

  const screens = { isInFront: jest.fn(), open: jest.fn() }
  await receiveNews([{ ...news, data: { ...news.data, kind: 'nudge' } }], screens)
  expect(screens.isInFront).not.toHaveBeenCalled()
  neverAsked()
  await askForNotifications()
  expect(useQuestion.getState().open).toBeNull()

  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('unreadable'))).toEqual([])
})

const backups = path.join(__dirname, 'fixtures/trackerBackups')

test.each(readdirSync(backups))('a Tracker backup of version %s restores whole, and its debts go on', async (file) => {
  const text = readFileSync(path.join(backups, file), 'utf8')
  await openTracker(user.id)
  await restoreBackup(text)
  await openTracker(user.id)
  const { active, archived } = useTracker.getState()
  expect(new Set([...active, ...archived])).toEqual(new Set(JSON.parse(text).items))

  await markDone(active.find(({ id }) => id === 'debt'))
  expect(useTracker.getState().active.find(({ id }) => id === 'debt').nextDue).toBe('2027-03-31')
})
