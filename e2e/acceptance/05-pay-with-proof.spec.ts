import { expect, photo, test } from '../support'
import { addPhoto, makeMove, repayingLoan } from '../support/loans'
import { goLive } from '../support/push'

test('Check 5: a payment marked with a photo notifies the lender, who confirms it, in two events', async ({ person, stack }) => {
  const accounts = await Promise.all([stack.signUp('ana'), stack.signUp('ben')])
  await repayingLoan(...accounts, 10)
  const [ana, ben] = await Promise.all([person(accounts[0]), person(accounts[1])])
  const history = ana.page.getByRole('list', { name: 'History' }).getByRole('listitem')
  await ana.page.getByRole('button', { name: /Repaying/ }).click()
  await expect(history).toHaveCount(4)
  await goLive(ben.page)

  // The notice stays for a few seconds only, so Ben is already watching for it.
  let tapped
  await makeMove(ana.page, 'Mark as paid', async () => {
    await addPhoto(ana.page, 'Proof', await photo())
    tapped = ben.page.getByText(`@${ana.username} marked a payment as paid`).click()
  })
  await tapped
  await expect(ben.page.getByRole('button', { name: 'Open Proof 1' }).locator('img')).toBeVisible()
  await makeMove(ben.page, 'Confirm')

  await expect(history).toHaveCount(6)
  await expect(history.nth(0)).toContainText('confirmed a payment of $100.00')
  await expect(history.nth(1)).toContainText('marked $100.00 as paid')
})
