import { expect, test } from '../support'
import { installmentRows, repayingLoan } from '../support/loans'

test('Check 4: an installment due 4 days ago, with 2 grace days, is overdue at 105.00', async ({ person, stack }) => {
  const [ana, ben] = await Promise.all([stack.signUp('ana'), stack.signUp('ben')])
  await repayingLoan(ana, ben, -4)
  for (const { page } of await Promise.all([person(ana), person(ben)])) {
    await page.getByRole('button', { name: /Overdue/ }).click()
    await expect(installmentRows(page)).toContainText('Overdue')
    await expect(installmentRows(page)).toContainText('$105.00')
  }
})
