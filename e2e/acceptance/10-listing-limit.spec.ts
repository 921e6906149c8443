import { expect, goBack, test } from '../support'
import { postListing } from '../support/listings'

test('Check 10: a free user with one active listing who tries to create a second sees the upgrade screen', async ({ person }) => {
  const owner = await person('olga')
  const { page } = owner
  await postListing(owner)

  await page.getByRole('tab', { name: 'Rent' }).click()
  await page.getByRole('button', { name: 'Rent out' }).first().click()
  await expect(page.getByRole('heading', { name: 'Upgrade to Pro' })).toBeVisible()

  await goBack(page)
  await page.getByRole('radio', { name: 'My listings' }).click()
  await page.getByRole('button', { name: 'Pause: Garden studio' }).click()
  await expect(page.getByText('Paused', { exact: true })).toBeVisible()
  await page.getByRole('button', { name: 'Rent out' }).last().click()
  await expect(page.getByRole('button', { name: 'Publish' })).toBeVisible()
})
