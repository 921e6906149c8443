import type { Page } from '@playwright/test'
import { expect, goBack, shot, test } from '../support'
import { postListing } from '../support/listings'
import { approvedRental } from '../support/rentals'

/** Keeps back the answers to these reads until the returned function is called. */
const holdReads = async (page: Page, path: RegExp) => {
  let release
  const released = new Promise((resolve) => release = resolve)
  await page.route(({ pathname }) => path.test(pathname), async (route) => {
    await released
    await route.continue()
  })
  return release
}

test('a listing, one’s own listing and a rental paint from their lists before the server answers', async ({ person, stack }) => {
  const [olga, remy] = await Promise.all([stack.signUp('olga'), stack.signUp('remy')])
  await approvedRental(olga, remy)
  await postListing(remy, { title: 'Spare ladder' })
  await postListing(await stack.signUp('pia'), { title: 'Boathouse', locationText: 'Quimperlé', description: 'Right on the river.' })
  const { page } = await person(remy)
  const release = await holdReads(page, /^\/(listings|rentals)\/(?!mine|suggestions)[^/]+$/)
  await page.getByRole('tab', { name: 'Rent' }).click()

  await page.getByRole('radio', { name: 'My rentals' }).click()
  await page.getByRole('button', { name: /Electric cargo bike/ }).click()
  await expect(page.getByRole('heading', { name: 'Rental', exact: true })).toBeVisible()
  await expect(page.getByRole('button', { name: /Electric cargo bike.*\$60\.00.*Approved/ })).toBeVisible()
  await expect(page.getByRole('button', { name: /olga.* Owner$/ })).toBeVisible()
  await goBack(page)

  await page.getByRole('radio', { name: 'My listings' }).click()
  await page.getByRole('button', { name: /^Spare ladder/ }).click()
  await expect(page.getByRole('heading', { name: 'Your listing' })).toBeVisible()
  await goBack(page)

  await page.getByRole('radio', { name: 'Browse' }).click()
  await page.getByRole('textbox', { name: 'City or region' }).fill('Quimperlé')
  await expect(page.getByRole('button', { name: /per day/ })).toHaveText([/Boathouse/])
  await page.getByRole('button', { name: /Boathouse/ }).click()
  await expect(page.getByRole('heading', { name: 'Boathouse' })).toBeVisible()
  await shot(page, 'listing-from-card')
  release()
  await expect(page.getByText('Right on the river.')).toBeVisible()
})

test('a listing’s link brings its calendar in the same answer', async ({ person, stack }) => {
  const { linkToken } = await postListing(await stack.signUp('olga'), { visibility: 'private' })
  const { page } = await person('remy')
  await holdReads(page, /\/calendar$/)
  await page.goto(`/app/l/${linkToken}`)
  await expect(page.getByRole('button', { name: 'Next month' })).toBeVisible()
})
