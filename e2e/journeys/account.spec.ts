import type { Page } from '@playwright/test'
import { proApi, userApi } from '@slr/contract'
import type { Stack } from '@slr/testkit'
import { expect, expectAccessible, goBack, shot, test } from '../support'
import { dayFromNow, repayingLoan } from '../support/loans'
import { addTrackerItem } from '../support/tracker'

const desktop = { viewport: { width: 1280, height: 800 } }

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last()

const newReviewer = async (stack: Stack) => {
  const rita = await stack.signUp('rita')
  await stack.staff('grant-reviewer', rita.email)
  return rita
}

test('a fourth loan opens the upgrade, and a code returns to the filled form', async ({ person, stack }) => {
  const [ana, ben, rita] = await Promise.all([person('ana'), stack.signUp('ben'), newReviewer(stack)])
  for (const days of [10, 20, 30]) {
    await repayingLoan(ana, ben, days)
  }
  const { page } = ana
  await page.goto('/app/loans/new?role=borrower')
  await page.getByLabel('Username', { exact: true }).fill(ben.username)
  await page.getByLabel('Amount', { exact: true }).fill('75')
  await page.getByLabel('Due date').fill(dayFromNow(40))
  await button(page, 'Send request').click()
  await expect(page.getByText(/Your plan allows 3 active loans and rentals/)).toBeVisible()
  await shot(page, 'upgrade-at-limit')

  await page.getByLabel('Upgrade code').fill((await rita.api(proApi.createCode)).code)
  await button(page, 'Activate Pro').click()
  await button(page, 'Send request').click()
  await expect(page.getByText(`Waiting for @${ben.username}`)).toBeVisible()
  await expect(page.getByText('$75.00').filter({ visible: true }).first()).toBeVisible()
})

test('a code from the console gives Pro and support chat, until staff end it', async ({ person, visitor, stack }) => {
  const [ana, desk] = await Promise.all([person('ana', { profile: { displayName: 'Ana Example' } }), visitor(desktop)])
  const { page } = ana
  await desk.goto(await stack.signInLink((await newReviewer(stack)).email, 'admin'))
  await button(desk, 'Sign in').click()
  await desk.getByRole('link', { name: 'Upgrade codes' }).click()
  await button(desk, 'Make a code').click()
  await desk.getByLabel('Note').fill(`For ${ana.username}`)
  await desk.keyboard.press('Enter')
  const code = await desk.getByRole('row').filter({ hasText: `For ${ana.username}` }).locator('code').innerText()
  await expect(desk.getByRole('dialog')).toBeHidden()
  await expectAccessible(desk)
  await shot(desk, 'console-codes')

  await page.getByRole('tab', { name: 'Profile' }).click()
  await expect(page.getByText('Free plan')).toBeVisible()
  await expectAccessible(page)
  await shot(page, 'profile')
  await button(page, /Support chat/).click()
  await expect(page.getByText('This comes with Pro')).toBeVisible()
  await expectAccessible(page)
  await shot(page, 'upgrade')
  await page.getByLabel('Upgrade code').fill(code)
  await button(page, 'Activate Pro').click()

  await page.getByRole('textbox', { name: 'Message' }).fill('Where is my <b>statement</b>?')
  await page.getByRole('textbox', { name: 'Message' }).press('Enter')
  await desk.getByRole('link', { name: 'Support' }).click()
  await desk.getByRole('row').filter({ hasText: `@${ana.username}` }).filter({ hasText: '1 unread' }).click()
  await expect(desk.getByRole('log')).toContainText('Where is my <b>statement</b>?')
  await desk.getByLabel('Reply').fill('At the foot of the loan’s page.')
  await desk.getByLabel('Reply').press('Enter')
  await expect(page.getByText('At the foot of the loan’s page.').first()).toBeVisible()
  await expect(desk.getByRole('log')).toContainText('At the foot')
  await expectAccessible(desk)
  await shot(desk, 'console-support')
  await shot(page, 'support-chat')

  await desk.getByRole('link', { name: 'Pro members' }).click()
  await desk.getByLabel('Username').fill(ana.username)
  await desk
    .getByRole('row')
    .filter({ has: desk.getByText(`@${ana.username}`, { exact: true }) })
    .getByRole('button', { name: 'End Pro' })
    .click()
  await shot(desk, 'console-pro')
  await desk.getByRole('dialog').getByRole('button', { name: 'End Pro' }).click()
  await expect(desk.getByText(`@${ana.username} is on Free.`)).toBeVisible()
  await goBack(page)
  await expect(page.getByText('Free plan')).toBeVisible()

  await button(page, /Language/).click()
  await page.getByRole('radio', { name: 'Français' }).click()
  await expect.poll(async () => (await ana.api(userApi.me)).language).toBe('fr')
})

test('deleting an account in the app leaves the other party the whole loan', async ({ person }) => {
  const [ana, ben] = await Promise.all([person('ana'), person('ben')])
  const loan = await repayingLoan(ana, ben, 10)

  const { page } = ana
  const stored = () => page.evaluate('JSON.stringify(localStorage)')
  await page.getByRole('tab', { name: 'Tracker' }).click()
  await addTrackerItem(page, { title: 'Electricity', amount: '42', due: '2098-01-31' })
  await expect.poll(stored).toContain('Electricity')
  await page.getByRole('tab', { name: 'Profile' }).click()
  await button(page, 'Delete account').click()
  await expect(page.getByText('What the other person keeps')).toBeVisible()
  await page.getByRole('checkbox', { name: /I understand/ }).click()
  await expectAccessible(page)
  await shot(page, 'delete-account')
  await button(page, 'Delete my account').click()
  await expect(page.getByText('Your account is deleted')).toBeVisible()
  await expect(page.getByLabel('Email address')).toBeVisible()
  await expect.poll(stored).not.toMatch(new RegExp(`Electricity|${ana.email}|${ana.id}`))

  await ben.page.goto(`/app/loans/${loan.id}`)
  await expect(ben.page.getByText('The other person deleted their account')).toBeVisible()
  await expect(ben.page.getByText('$0.00 of $100.00 repaid').filter({ visible: true })).toBeVisible()
  await expect(ben.page.getByText(`@${ana.username}`).filter({ visible: true }).first()).toBeVisible()
  await shot(ben.page, 'loan-after-deletion')
})

test('an account is deleted from the web page, without the app', async ({ page, stack }) => {
  const ana = await stack.signUp('ana')
  await page.goto('/delete-account')
  await expectAccessible(page)
  await shot(page, 'delete-page')
  await page.getByLabel('Email address').fill(ana.email)
  await button(page, 'Email me the link').click()
  await page.goto((await stack.mailbox.next(ana.email)).link)
  await shot(page, 'delete-page-confirm')
  await button(page, 'Delete my account').click()
  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible()
  await expect(ana.api(userApi.me)).rejects.toMatchObject({ status: 401 })
})
