import { readFile } from 'node:fs/promises'
import { expect, expectAccessible, goBack, shot, test } from '../support'

test('a person changes their address, signs a lost device out and downloads their data', async ({ person, stack }) => {
  const ana = await person('ana')
  const { page } = ana
  const { page: lost } = await person(ana, { userAgent: 'Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0.0.0 Mobile Safari/537.36' })
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last().click()
  await page.getByRole('tab', { name: 'Profile' }).click()

  const email = `moved-${ana.email}`
  await press('Change email address')
  await page.getByLabel('New address').fill(email)
  await shot(page, 'email-address')
  await press('Send a code')
  const [code = ''] = /\b\d{4} \d{4}\b/.exec((await stack.mailbox.next(email)).text) ?? []
  await page.reload()
  await press(/Enter the code sent to/)
  await page.getByLabel('Code', { exact: true }).fill(code)
  await shot(page, 'email-code')
  await press('Confirm')
  await expect(page.getByText(email, { exact: true })).toBeVisible()

  await press('Signed-in devices')
  await expect(page.getByText('This device')).toBeVisible()
  await shot(page, 'devices')
  await expectAccessible(page)
  await press('Sign out Chrome on Android')
  await press('Sign out')
  await expect(lost.getByText(/This device was signed out from another device/)).toBeVisible()
  await shot(lost, 'session-ended')

  await goBack(page)
  const download = page.waitForEvent('download')
  await press(/^Download your data/)
  expect((await readFile(await (await download).path())).toString('latin1')).toMatch(/^PK[^]*account\/profile\.json/)
  await shot(page, 'profile-data')
})
