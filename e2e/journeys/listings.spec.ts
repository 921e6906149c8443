import { listingApi } from '@slr/contract'
import { addDays, dayIn, formatDay } from '@slr/rules'
import { expect, expectAccessible, shot, test } from '../support'
import { addPhotos, postListing } from '../support/listings'

test('an owner’s draft outlives a restart and a refusal, and is published with the cover they chose', async ({ person }) => {
  const { page, api } = await person('olga')
  const field = (name: string) => page.getByRole('textbox', { name, exact: true })
  await page.goto('/app/rent-out')
  await page.getByRole('radio', { name: 'Vehicle' }).click()
  await field('Title').fill('x'.repeat(81))
  await addPhotos(page, '#ff0000', '#00ff00', '#0000ff')
  await page.getByRole('radio', { name: 'Photo 3 of 3' }).click()
  await page.getByRole('button', { name: 'Make cover' }).click()
  await field('Price').fill('12,50')
  await field('City or region').fill('Orléans')
  await field('Add a feature').fill('Electric,')
  await field('Add a feature').fill('Child seat')
  await field('Exact address, access codes').fill('Lock 3058')
  await page.getByRole('button', { name: 'Publish' }).click()
  await expect(page.getByText('Use at most 80 characters.')).toBeVisible()
  await expectAccessible(page)

  await page.reload()
  await expect(page.getByText('We kept your draft.')).toBeVisible()
  await field('Title').fill('Cargo bike')
  await shot(page, 'listing-editor')
  await page.getByRole('button', { name: 'Preview' }).click()
  const preview = page.getByRole('dialog')
  await expect(preview.getByText('$12.50 per day')).toBeVisible()
  await expect(preview.getByText('Lock 3058')).toBeHidden()
  await preview.getByRole('button', { name: 'Close' }).click()
  await page.getByRole('button', { name: 'Publish' }).click()
  await expect(page.getByRole('heading', { name: 'Your listing' })).toBeVisible()
  await expectAccessible(page)

  const [listing] = (await api(listingApi.mine)).items
  expect(listing).toMatchObject({
    type: 'vehicle',
    title: 'Cargo bike',
    priceMinor: 1250,
    features: ['Electric', 'Child seat'],
    protectedDetails: 'Lock 3058',
  })
  const cover = page.getByRole('button', { name: /^Show photo 1/ }).locator('img')
  await expect.poll(() => cover.evaluate((image: HTMLImageElement) => {
    const canvas = new OffscreenCanvas(1, 1).getContext('2d')
    canvas?.drawImage(image, 0, 0)
    return canvas?.getImageData(0, 0, 1, 1).data[2]
  })).toBeGreaterThan(200)
})

test('a renter narrows the list, looks through the photos and gets a quote for free dates', async ({ person, stack }) => {
  const [owner, other] = await Promise.all([stack.signUp('olga'), stack.signUp('pia')])
  const { photoKeys } = await postListing(owner, { status: 'paused' })
  const place = { locationText: 'München, Schwanthalerhöhe', features: ['Wi-Fi', 'Balcony'] }
  const loft = await postListing(owner, { ...place, title: 'Roof loft', priceMinor: 9000 })
  await owner.api(listingApi.update, { params: { id: loft.id }, body: { photoKeys: [...loft.photoKeys, ...photoKeys] } })
  await postListing(other, { ...place, title: 'Cellar room', priceMinor: 3000, features: ['Wi-Fi'] })
  const nextMonth = `${addDays(`${dayIn(new Date(), 'UTC').slice(0, 8)}01`, 40).slice(0, 8)}01`
  await owner.api(listingApi.blockDates, {
    params: { id: loft.id },
    body: { startDate: addDays(nextMonth, 9), endDate: addDays(nextMonth, 12) },
  })

  const { page } = await person('remy')
  const cards = page.getByRole('button', { name: /Schwanthalerhöhe.*per day/ })
  await page.getByRole('tab', { name: 'Rent' }).click()
  await page.getByRole('textbox', { name: 'City or region' }).fill('schwanthalerho')
  await page.getByRole('button', { name: place.locationText, exact: true }).click()
  await expect(cards).toHaveText([/Cellar room/, /Roof loft/])

  const filter = async (set: () => Promise<unknown>) => {
    await page.getByRole('button', { name: /^Filters/ }).click()
    await set()
    await page.getByRole('button', { name: 'Show listings' }).click()
  }
  await filter(() => page.getByRole('radio', { name: 'Priciest' }).click())
  await expect(cards).toHaveText([/Roof loft/, /Cellar room/])
  await filter(async () => {
    await page.getByRole('textbox', { name: 'Add a feature' }).fill('balc')
    await page.getByRole('button', { name: 'Balcony', exact: true }).click()
    await expectAccessible(page)
    await shot(page, 'browse-filters')
  })
  await expect(cards).toHaveText([/Roof loft/])
  await filter(() => page.getByRole('textbox', { name: 'Highest price' }).fill('50'))
  await expect(page.getByRole('button', { name: 'Filters · 3' })).toBeVisible()
  await expect(page.getByText('No listings match')).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Remove Balcony' }).click()
  await expect(cards).toHaveText([/Cellar room/])
  await page.getByRole('checkbox', { name: 'Vehicle' }).click()
  await page.getByRole('button', { name: 'Clear filters' }).click()
  await filter(() => expect(page.getByRole('textbox', { name: 'Highest price' })).toHaveValue(''))
  await page.getByRole('textbox', { name: 'City or region' }).fill('schwanthalerho')

  await cards.filter({ hasText: 'Roof loft' }).click()
  // The carousel takes the place of the first photo once its code has arrived.
  await expect(page.getByLabel('Show photo 2 of 2 in full')).toBeAttached()
  await page.getByRole('button', { name: 'Next photo' }).click()
  await expect(page.getByText('2 / 2')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Show photo 2 of 2 in full' })).toBeInViewport({ ratio: 0.9 })
  await page.getByRole('button', { name: 'Show photo 2 of 2 in full' }).click()
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 2 of 2' })).toBeInViewport({ ratio: 0.9 })
  await page.getByRole('button', { name: 'Close' }).click()

  const day = (offset: number) => page.getByRole('checkbox', { name: formatDay(addDays(nextMonth, offset), 'en-US', 'long') })
  await page.getByRole('button', { name: 'Next month' }).click()
  await expect(day(10)).toBeDisabled()
  await day(6).click()
  await day(9).click()
  await expect(page.getByText('$270.00 for 3 days')).toBeVisible()
  await expectAccessible(page)

  await page.getByRole('button', { name: `@${owner.username}` }).click()
  await expect(page.getByText(/^Member since/)).toBeVisible()
})
