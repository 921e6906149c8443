import { expect, expectAccessible, shot, test } from '../support'

test.use({ ownServer: {} })

test('Check 1: a new install signs in by email link, picks a username and reaches an empty Home', async ({ page, stack, visitor }) => {
  await page.goto('/app/')
  await page.getByLabel('Email address').fill(' Ana@Example.com ')
  await expectAccessible(page)
  await shot(page, 'sign-in')
  await page.getByRole('button', { name: 'Email me a link' }).click()
  await expect(page.getByText('Check your email')).toBeVisible()
  await shot(page, 'sign-in-code')
  const { link } = await stack.mailbox.next('ana@example.com')

  await test.step('a mail scanner opens the link first, scripts and all', async () => {
    const scanner = await visitor()
    await scanner.goto(link)
    await expect(scanner.getByRole('button', { name: 'Continue' })).toBeVisible()
    await scanner.close()
  })

  await page.goto(link)
  await page.getByRole('button', { name: 'Continue' }).click()
  await page.getByLabel('Username').fill('ana_lopez')
  await expect(page.getByText('@ana_lopez is available')).toBeVisible()
  await expectAccessible(page)
  await shot(page, 'username')
  await page.getByRole('button', { name: 'Continue' }).click()

  await expect(page.getByRole('tab')).toHaveText([/Loans/, /Rent/, /Tracker/, /Inbox/, /Profile/])
  await expect(page.getByText('No loans yet')).toBeVisible()
  expect(page.url()).not.toContain('token')
  for (const [tab, line] of [
    ['Rent', /No listings/],
    ['Tracker', /Stored only on this device/],
    ['Inbox', /Nothing needs your attention/],
  ] as const) {
    await page.getByRole('tab', { name: tab }).click()
    await expect(page.getByText(line)).toBeVisible()
    await shot(page, `empty-${tab}`)
  }
})
