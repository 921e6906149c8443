import { loanApi, loanMoveApi } from '@slr/contract'
import { expect, goBack, goOffline, offlineStartReady, shot, test } from '../support'
import { dayFromNow, repayingLoan } from '../support/loans'

const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }))

test('the app starts offline from its cache, and the next person on the device sees none of it', async ({ person, stack }) => {
  const [ana, ben, zoe] = await Promise.all([stack.signUp('ana'), stack.signUp('ben'), stack.signUp('zoe')])
  const loan = await repayingLoan(ana, ben, 10, { amountMinor: 43_210 })
  const { page } = await person(ana)
  const pay = page.getByRole('button', { name: 'Mark as paid' })
  const card = page.getByRole('button', { name: /\$432\.10/ }).filter({ hasText: ben.username }).last()
  await card.click()
  await expect(pay).toBeEnabled()
  await expect.poll(() => stored(page)).toContain(`\\"deal\\",\\"${loan.id}\\"]`)
  await offlineStartReady(page)

  await test.step('a cold start with no network', async () => {
    await goOffline(page)
    await page.reload()
    await expect(page.getByText('Offline', { exact: true }).filter({ visible: true })).toBeVisible()
    await expect(pay).toBeDisabled()
    await shot(page, 'offline-loan')
    await goBack(page)
    await expect(card).toBeVisible()
    await page.getByRole('tab', { name: 'Rent' }).click()
    await page.getByRole('radio', { name: 'My rentals' }).click()
    await expect(page.getByText('You are offline')).toBeVisible()
    await shot(page, 'offline-unseen')
  })

  await test.step('back online, still signed in', async () => {
    await page.context().setOffline(false)
    await page.getByRole('radio', { name: 'My rentals' }).click()
    await expect(page.getByText('You are offline')).toBeHidden()
    await expect(page.getByText('Offline', { exact: true })).toHaveCount(0)
  })

  await test.step('another person signs in', async () => {
    await page.getByRole('tab', { name: 'Profile' }).click()
    await page.getByRole('button', { name: 'Sign out' }).click()
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
    await page.getByLabel('Email address').fill(zoe.email)
    await page.getByRole('button', { name: 'Email me a link' }).click()
    await page.getByLabel('Code or link').fill((await stack.mailbox.next(zoe.email)).link)
    await page.getByRole('button', { name: 'Sign in' }).click()
    await expect(page.getByText('No loans yet')).toBeVisible()
    expect(await stored(page)).not.toMatch(new RegExp([loan.id, ana.email, ben.id].join('|')))
  })
})

test('an invite opened in one tab is reached from the mail’s link in another, and the tabs share one session', async ({ page, stack }) => {
  const ben = await stack.signUp('ben')
  const terms = { amountMinor: 7500, currency: 'USD', startDate: dayFromNow(0), dueDate: dayFromNow(30), lateFeeMinor: 0, graceDays: 0 }
  const loan = await ben.api(loanApi.create, { body: { role: 'borrower', shareLink: true, ...terms } })
  await page.goto(`/app/i/${loan.invite.token}`)
  await page.getByLabel('Email address').fill('two.tabs@example.com')
  await page.getByRole('button', { name: 'Email me a link' }).click()

  const second = await page.context().newPage()
  await second.goto((await stack.mailbox.next('two.tabs@example.com')).link)
  await second.getByRole('button', { name: 'Continue' }).click()
  await second.getByLabel('Username').fill('two_tabs')
  await second.getByRole('button', { name: 'Continue' }).click()
  const tabs = [page, second]
  for (const tab of tabs) {
    await expect(tab.getByRole('button', { name: 'Approve' })).toBeVisible()
  }

  await test.step('both tabs meet an expired access token at once', async () => {
    await page.evaluate(() => {
      const key = 'slr:secret:session'
      localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), accessToken: 'expired' }))
    })
    await Promise.all(tabs.map((tab) => tab.reload()))
    await expect.poll(() => stored(page)).not.toContain('expired\\"')
    await ben.api(loanMoveApi.cancel, { params: { id: loan.id } })
    for (const tab of tabs) {
      await expect(tab.getByText('Cancelled', { exact: true }).filter({ visible: true }).first()).toBeVisible()
    }
    await goBack(second)
  })

  await second.getByRole('tab', { name: 'Profile' }).click()
  await second.getByRole('button', { name: 'Sign out' }).click()
  await second.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByLabel('Email address')).toBeVisible()
})

test.describe('with a server of its own', () => {
  test.use({ ownServer: {} })

  test('the app says that the service is down while the database is away, and recovers by itself', async ({
    person,
    stack,
    allowBrowserError,
  }) => {
    allowBrowserError(/status of 503|WebSocket/)
    const { page } = await person('ana')
    await expect(page.getByText('No loans yet')).toBeVisible()
    const bar = page.getByRole('status').getByText('Service unavailable').filter({ visible: true })
    const [member] = stack.database.members
    await member.kill()
    await expect.poll(async () => (await fetch(`${stack.url}/health`)).status).toBe(503)

    await page.getByRole('tab', { name: 'Rent' }).click()
    await expect(bar).toBeVisible()
    await page.getByRole('radio', { name: 'My rentals' }).click()
    await expect(page.getByText(/^The fault is not on your side/)).toBeVisible()
    await expect(page.getByRole('button', { name: 'Rent out' })).toBeDisabled()
    await shot(page, 'service-down')

    await member.start()
    await expect(bar).toBeHidden({ timeout: 60_000 })
    await expect(page.getByText('No rentals yet')).toBeVisible()
  })
})
