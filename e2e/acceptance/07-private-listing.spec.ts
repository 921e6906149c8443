import { expect, expectAccessible, shot, test } from '../support'
import { addPhotos, expectPictureLoaded, postListing } from '../support/listings'

test('Check 7: a private listing is absent from browse, and its link opens the preview and the detail', async ({ person, stack }) => {
  const [{ page }, renter] = await Promise.all([person('olga'), person('remy')])
  await postListing(await stack.signUp('pia'), { title: 'Harbour room', locationText: 'Saint-Malo' })

  await page.getByRole('tab', { name: 'Rent' }).click()
  await page.getByRole('button', { name: 'Rent out' }).first().click()
  await expect(page.getByText(/moves no money/)).toBeVisible()
  await page.getByRole('textbox', { name: 'Title' }).fill('Lighthouse cottage')
  await addPhotos(page, '#2a9d8f')
  await page.getByRole('textbox', { name: 'Price' }).fill('80')
  await page.getByRole('textbox', { name: 'City or region' }).fill('Saint-Malo')
  await page.getByRole('textbox', { name: 'Exact address, access codes' }).fill('1 Hidden Quay, code 4821')
  await page.getByRole('radio', { name: 'Private link' }).click()
  await page.getByRole('button', { name: 'Publish' }).click()
  await page.getByRole('button', { name: /^Link and invites/ }).click()
  const link = await page.getByText(/\/l\/\w+$/).innerText()

  await renter.page.getByRole('tab', { name: 'Rent' }).click()
  await renter.page.getByRole('textbox', { name: 'City or region' }).fill('saint malo')
  await expect(renter.page.getByText('Harbour room')).toBeVisible()
  await expect(renter.page.getByText('Lighthouse cottage')).toBeHidden()

  await renter.page.goto(link)
  await expect(renter.page.getByRole('heading', { name: 'Lighthouse cottage' })).toBeVisible()
  await expectPictureLoaded(renter.page.getByRole('img', { name: 'Photo 1 of 1' }))
  await expectAccessible(renter.page)
  await shot(renter.page, 'listing-preview')

  await renter.page.getByRole('link', { name: 'Continue in the browser' }).click()
  await expect(renter.page.getByRole('button', { name: 'Request', exact: true })).toBeVisible()
  await expectPictureLoaded(renter.page.getByRole('button', { name: /^Show photo 1/ }).locator('img'))
  await expect(renter.page.getByText('Hidden Quay')).toBeHidden()
  await renter.page.reload()
  await expect(renter.page.getByRole('heading', { name: 'Lighthouse cottage' })).toBeVisible()
})
