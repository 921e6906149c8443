import { notificationApi } from '@slr/contract'
import { expect, shot, test } from '../support'
import { lendMoney } from '../support/push'

test('Check 6: a second nudge within 24 hours says to try again later', async ({ person, stack }) => {
  const [ana, ben] = await Promise.all([stack.signUp('ana'), person('ben')])
  const loan = await lendMoney(ana, ben)
  await ben.page.goto(`/app/loans/${loan.id}`)
  const nudge = ben.page.getByRole('button', { name: 'Nudge', exact: true })

  await nudge.click()
  await expect(ben.page.getByText('Nudge sent')).toBeVisible()
  await nudge.click()
  await expect(ben.page.getByText(/^Try again later\. You can nudge again in 2[34] h/)).toBeVisible()
  await shot(ben.page, 'nudge-limit')

  const { items } = await ana.api(notificationApi.list, {})
  expect(items.filter(({ type }) => type === 'nudged')).toHaveLength(1)
})
