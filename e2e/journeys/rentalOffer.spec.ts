import { userApi } from '@slr/contract'
import { expect, expectAccessible, shot, test } from '../support'
import { inDays, postBike, signAgreement } from '../support/rentals'

test('an owner brings in a running tenancy by link, and the tenant accepts it', async ({ person }) => {
  const [olga, remy] = await Promise.all([person('olga'), person('remy')])
  const room = {
    type: 'place',
    title: 'Room with a balcony',
    priceMinor: 16_000,
    period: 'week',
    billing: 'each_period',
    visibility: 'private',
  } as const
  const listing = await postBike(olga, room)
  const [start, paid, end] = [-30, -1, 180].map(inDays) as [string, string, string]
  const { page } = olga

  await page.goto(`/app/listings/${listing.id}`)
  await page.getByRole('button', { name: /^Offer dates/ }).click()
  await page.getByRole('radio', { name: 'Share a link' }).click()
  await page.getByLabel('First day').fill(start)
  await page.getByLabel('Day of return').fill(end)
  await shot(page, 'offer-form')
  await page.getByLabel('Rent paid up to (optional)').fill(paid)
  await page.getByRole('checkbox', { name: 'I already hold the deposit' }).click()
  await shot(page, 'offer-running')
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Send offer' }).click()
  const link = await page.getByText(/\/i\//).innerText()
  await shot(page, 'offer-link')

  await remy.page.goto(`/app/i/${link.split('/').pop()}`)
  await expect(remy.page.getByText('Paid before the offer')).toBeVisible()
  await expect(remy.page.locator('img[src^="blob:"]')).toBeAttached()
  await shot(remy.page, 'offer-received')
  await remy.page.getByRole('button', { name: 'Accept offer' }).click()
  await remy.page.getByRole('dialog').getByRole('button', { name: 'Accept offer' }).click()
  await expect(page.getByRole('button', { name: 'Review and sign' })).toBeVisible()

  const rental = { id: page.url().split('/').pop() ?? '', termsVersion: 1 }
  await signAgreement(olga, rental)
  await signAgreement(remy, rental)
  await remy.api(userApi.update, { body: { language: 'fr' } })
  const french = await person(remy, { locale: 'fr-FR', colorScheme: 'dark', viewport: { width: 360, height: 640 } })
  await french.page.goto(`/app/rentals/${rental.id}`)
  await expect(french.page.getByRole('heading', { name: 'Prochain loyer' })).toBeVisible()
  await shot(french.page, 'tenancy-french')
})
