import { expect, test } from '../support'
import { installmentRows, repayingLoan } from '../support/loans'

test('Check 3: an installment due yesterday, with 2 grace days, is due and has no fee', async ({ person, stack }) => {
  const [ana, ben] = await Promise.all([stack.signUp('ana'), stack.signUp('ben')])
  await repayingLoan(ana, ben, -1)
  const { page } = await person(ana)
  await page.getByRole('button', { name: /Repaying/ }).click()
  await expect(installmentRows(page)).toHaveAccessibleName(/^Installment 1, \$100\.00, Due,/)
  await expect(installmentRows(page)).not.toContainText('late fee')
})
