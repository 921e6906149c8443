import { expect, expectAccessible, shot, test } from '../support'
import { installmentRows } from '../support/loans'

test('Check 2: a request for 300.00 in 3 monthly installments is approved from the Inbox', async ({ person }) => {
  const [ana, ben] = await Promise.all([person('ana'), person('ben')])
  await ana.page.getByRole('button', { name: 'Request money' }).click()
  await ana.page.getByLabel('Username', { exact: true }).fill(ben.username)
  await ana.page.getByLabel('Amount', { exact: true }).fill('300.00')
  await ana.page.getByRole('radio', { name: 'Installments' }).click()
  await ana.page.getByLabel('Number of installments').fill('3')
  await expect(ana.page.getByRole('radio', { name: 'Monthly' })).toBeChecked()
  await expect(ana.page.getByRole('group', { name: 'Schedule' }).getByText('$100.00')).toHaveCount(3)
  await expect(ana.page.getByText('It moves no money')).toBeVisible()
  await expectAccessible(ana.page)
  await shot(ana.page, 'loan-new')
  await ana.page.getByRole('button', { name: 'Send request' }).click()
  await expect(ana.page.getByText(`Waiting for @${ben.username}`)).toBeVisible()

  await ben.page.getByRole('tab', { name: /^Inbox/ }).click()
  await ben.page.getByRole('button', { name: /Review a loan request/ }).click()
  await expect(installmentRows(ben.page)).toHaveCount(3)
  await shot(ben.page, 'loan-review')
  await ben.page.getByRole('button', { name: 'Approve' }).click()

  for (const { page } of [ana, ben]) {
    await expect(page.getByText('Approved', { exact: true }).filter({ visible: true })).toBeVisible()
    await expect(installmentRows(page)).toHaveText([/\$100\.00/, /\$100\.00/, /\$100\.00/])
  }
})
