import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { expect, expectAccessible, goBack, goOffline, iconsLoaded, offlineStartReady, shot, test } from '../support'
import { addTrackerItem } from '../support/tracker'

/** Everything that a page sends from now on: addresses, headers, bodies and socket frames. */
const listen = async (page: Page) => {
  const sent: string[] = []
  page.on('request', (request) =>
    sent.push(`${request.method()} ${decodeURIComponent(request.url())} ${JSON.stringify(request.headers())} ${request.postData()}`))
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(`FRAME ${payload}`)))
  await page.reload()
  await page.getByRole('tab', { name: 'Tracker' }).click()
  return sent
}

const restore = async (page: Page, buffer: Buffer) => {
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Restore from a file' }).click()
  await (await chooser).setFiles({ name: 'tracker.json', mimeType: 'application/json', buffer })
}

test('the whole Tracker works online and offline, moves by backup file, and no request carries its data', async ({ person }) => {
  const ana = await person('ana')
  const { page } = ana
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click()
  const sent = await listen(page)
  await expect(page.getByText('Stored only on this device')).toBeVisible()
  await shot(page, 'tracker-empty')

  await addTrackerItem(page, { title: 'Electricity', amount: '42,37', due: '2098-01-31' })
  await addTrackerItem(page, {
    title: 'Concert tickets, Léa',
    amount: '86.53',
    due: '2020-05-17',
    choose: ['Owed to me', 'Debt', 'One-time'],
  })
  await addTrackerItem(page, { title: 'Climbing gym', amount: '319.71', due: '2096-02-29', choose: ['Subscription', 'Yearly'] })
  await press('Mark Climbing gym done')
  await expect(page.getByRole('status')).toContainText('next due Feb 28, 2097')
  await shot(page, 'tracker')
  await expectAccessible(page)
  await press('Undo')
  await expect(page.getByText('Due Feb 29, 2096')).toBeVisible()

  await goOffline(page)
  await press(/^Electricity/)
  await page.getByLabel('Title').fill('Electricity and gas')
  await shot(page, 'tracker-item')
  await expectAccessible(page)
  await press('Save')
  await press(/^Climbing gym/)
  await press('Delete')
  await expect(page.getByRole('status')).toContainText('Climbing gym was deleted')
  await press('Mark Concert tickets, Léa done')
  await press('Archive')
  await expect(page.getByText('Was due May 17, 2020')).toBeVisible()
  await shot(page, 'tracker-archive')
  await goBack(page)
  await press('Backup')
  const download = page.waitForEvent('download')
  await press('Save a backup')
  const backup = await readFile(await (await download).path())

  await page.context().setOffline(false)
  await page.goto('/app/tracker')
  await expect(page.getByText('Electricity and gas')).toBeVisible()

  const secondTab = await page.context().newPage()
  await secondTab.goto('/app/tracker')
  await secondTab.getByRole('button', { name: 'Mark Electricity and gas done' }).click()
  await expect(page.getByText('Due Feb 28, 2098')).toBeVisible()
  await secondTab.close()

  const { page: other } = await person(ana)
  const sentByOther = await listen(other)
  await expect(other.getByText('Nothing to track yet')).toBeVisible()
  await other.getByRole('button', { name: 'Backup' }).click()
  await restore(other, Buffer.from('title,amount\nRent,700\n'))
  await expect(other.getByText('This is not a Tracker backup')).toBeInViewport()
  await shot(other, 'tracker-backup')
  await other.getByRole('button', { name: 'Close', exact: true }).click()
  await restore(other, backup)
  await expect(other.getByText('2 items restored')).toBeInViewport()
  await other.getByRole('button', { name: 'Close', exact: true }).click()
  await goBack(other)
  await expect(other.getByText('Electricity and gas')).toBeVisible()

  const traffic = [...sent, ...sentByOther]
  expect(traffic.some((line) => line.startsWith('FRAME'))).toBe(true)
  expect(traffic.filter((line) => /Electricity|Concert|Climbing|\b(4237|8653|31971|2098-01|2096-02|2020-05)\b/.test(line))).toEqual([])
  expect(traffic.filter((line) => /^(POST|PUT|PATCH|DELETE) /.test(line))).toEqual([])
})

test('every Tracker screen opens if the network goes right after launch, and the app readies its offline start once it is back', async ({
  page,
  stack,
}) => {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click()
  await page.goto(await stack.signInLink((await stack.signUp('ana')).email))
  await page.getByRole('button', { name: /^Continue/ }).waitFor()
  await iconsLoaded(page)
  // From here on, no file of the app arrives.
  await page.route('**/app/**', (route) => route.abort('internetdisconnected'))
  await press('Continue')
  await page.getByRole('tab', { name: 'Loans' }).waitFor()
  await goOffline(page)
  await expect(page.getByText('Offline', { exact: true })).toBeVisible()

  await page.getByRole('tab', { name: 'Tracker' }).click()
  await addTrackerItem(page, { title: 'Electricity', amount: '42', due: '2098-01-31' })
  await press('Archive')
  await expect(page.getByRole('heading', { name: 'Archive', exact: true })).toBeVisible()
  await goBack(page)
  await press('Backup')
  await expect(page.getByRole('button', { name: 'Save a backup' })).toBeEnabled()
  await goBack(page)

  await page.unrouteAll()
  await page.context().setOffline(false)
  await offlineStartReady(page)
  await goOffline(page)
  await page.reload()
  await expect(page.getByText('Electricity', { exact: true })).toBeVisible()
})

test('a debt is repaid in parts, then shared as a loan that carries its payments on', async ({ person }) => {
  const [{ page }, ben] = await Promise.all([person('ana'), person('ben')])
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last().click()
  await page.getByRole('tab', { name: 'Tracker' }).click()
  await addTrackerItem(page, { title: 'Water', amount: '18', due: '2098-01-15' })
  await press('Add item')
  await page.getByLabel('Title').fill('Car')
  await page.getByRole('radio', { name: 'Owed to me' }).click()
  await page.getByRole('radio', { name: 'Debt' }).click()
  await page.getByRole('radio', { name: 'Monthly' }).click()
  await page.getByLabel('Each payment').fill('100')
  await page.getByLabel('Person').fill('Ben')
  await page.getByLabel('Total debt').fill('1000')
  await page.getByLabel('First due date').fill('2098-01-31')
  await press('More options')
  await page.getByLabel('End date').scrollIntoViewIfNeeded()
  await shot(page, 'tracker-debt-form')
  await expectAccessible(page)
  await press('Save')

  await press('Mark Car done')
  await shot(page, 'tracker-totals')
  await press(/^Car/)
  await press('Record a payment')
  await page.getByLabel('Amount paid').fill('30')
  await shot(page, 'tracker-debt-payment')
  await press('Save')
  await expect(page.getByText('$870.00', { exact: true }).last()).toBeVisible()
  await shot(page, 'tracker-debt')
  await expectAccessible(page)

  await press('Share it')
  await page.getByRole('textbox', { name: /username/i }).fill(ben.username)
  await shot(page, 'tracker-debt-shared')
  await press(/^Send/)
  await expect(page).toHaveURL(/loans\/[\da-f-]{36}/)
  await ben.page.goto(page.url())
  await ben.page.getByRole('button', { name: 'Approve', exact: true }).click()
  await expect(ben.page.getByText('$870.00').first()).toBeVisible()
})

test('where the browser erases unused storage, the first item leads to the Home Screen', async ({ person }) => {
  const { page } = await person('ana')
  await page.addInitScript(() => Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' }))
  await page.goto('/app/tracker')
  await page.getByRole('button', { name: 'Add item' }).click()
  await expect(page.getByText('Add the app to your Home Screen first')).toBeVisible()
  await shot(page, 'tracker-safari')
  await page.getByRole('button', { name: 'Add it here anyway' }).click()
  await expect(page.getByLabel('Title')).toBeVisible()
})
