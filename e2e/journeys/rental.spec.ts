import type { Page } from '@playwright/test'
import { listingApi } from '@slr/contract'
import { expect, expectAccessible, goBack, photo, shot, test } from '../support'
import { doorCode, inDays, postBike } from '../support/rentals'

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click()
const answer = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click()
const reached = (page: Page, step: string) => expect(page.getByRole('heading', { name: `${step}, done` })).toBeVisible()

const addPhoto = async (page: Page, label: string) => {
  const chooser = page.waitForEvent('filechooser')
  await press(page, `Photos: ${label}`)
  await (await chooser).setFiles(await photo('#d9b38c'))
}

const sign = async (page: Page, name: string) => {
  await press(page, 'Review and sign')
  await page.getByLabel('Full legal name').fill(name)
  await page.getByRole('checkbox').click()
  await press(page, 'Sign')
  await expect(page.getByLabel('Full legal name')).toHaveCount(0)
  await goBack(page)
}

test('a renter and an owner go through all nine steps', async ({ person }) => {
  const [olga, remy] = await Promise.all([person('olga'), person('remy')])
  const [owner, renter] = [olga.page, remy.page]
  // Reckoned once, as midnight may pass during the test.
  const [blocked, taken, free, last] = [5, 7, 8, 11].map(inDays)
  const listing = await postBike(olga, { requiredDocs: ['id', 'license'] })
  await olga.api(listingApi.blockDates, { params: { id: listing.id }, body: { startDate: blocked, endDate: free } })

  await test.step('the request waits for its documents and free dates', async () => {
    await renter.goto(`/app/listings/${listing.id}`)
    await press(renter, 'Request')
    await renter.getByLabel('First day').fill(taken)
    await renter.getByLabel('Day of return').fill(last)
    await expect(renter.getByText('$80.00')).toBeVisible()
    await shot(renter, 'rental-request')
    await renter.getByLabel('Message (optional)').fill('I am moving a few streets away.')
    await addPhoto(renter, 'Identity document')
    await expect(renter.getByText('Uploaded', { exact: true })).toBeVisible()
    await expect(renter.getByRole('button', { name: 'Send request' })).toBeDisabled()
    await shot(renter, 'rental-request-documents')
    await expectAccessible(renter)
    await addPhoto(renter, 'Driving licence')
    await press(renter, 'Send request')
    await expect(renter.getByText('These dates are taken.').last()).toBeInViewport()
    await renter.getByLabel('First day').fill(free)
    await press(renter, 'Send request')
    await expect(renter.getByText(`Waiting for @${olga.username} to answer.`)).toBeVisible()
    await shot(renter, 'rental-waiting')
  })

  await test.step('the owner approves from the Inbox, and both sign', async () => {
    await owner.getByRole('tab', { name: /^Inbox/ }).click()
    await shot(owner, 'rental-inbox')
    await owner.getByRole('button', { name: /Electric cargo bike/ }).click()
    await expect(owner.getByRole('button', { name: 'Open Driving licence' })).toBeVisible()
    await shot(owner, 'rental-review')
    await expectAccessible(owner)
    await press(owner, 'Approve')
    await sign(renter, 'Remy Example')
    await sign(owner, 'Olga Example')
    await reached(renter, 'Agreement signed')
  })

  await test.step('the payment is proven and confirmed', async () => {
    await press(renter, 'Mark as paid')
    await addPhoto(renter, 'Proof of payment')
    await shot(renter, 'rental-proof')
    await answer(renter, 'Send')
    await reached(owner, 'Payment proof')
    await shot(owner, 'rental-confirm')
    await expect(renter.getByText(doorCode)).toHaveCount(0)
    await press(owner, 'Confirm payment')
    await answer(owner, 'Confirm payment')
    await expect(renter.getByText(doorCode).last()).toBeVisible()
  })

  await test.step('the bike goes out and comes back', async () => {
    await press(owner, 'Record handover')
    await answer(owner, 'Record handover')
    await press(renter, 'Yes, I have it')
    await press(renter, 'Mark returned')
    await answer(renter, 'Mark returned')
    await reached(renter, 'Returned')
    await expect(renter.getByText(doorCode)).toHaveCount(0)
  })

  await test.step('the owner accounts for the deposit, and the renter agrees', async () => {
    await press(owner, 'Close rental')
    await owner.getByLabel('Amount kept').fill('20')
    await owner.getByLabel('Reason').fill('A new bell.')
    await shot(owner, 'rental-close')
    await answer(owner, 'Send')
    await press(renter, 'Agree')
    await answer(renter, 'Agree')
    await reached(renter, 'Closed')
    await expect(renter.getByText('$130.00')).toBeVisible()
    await expect(renter.getByRole('list', { name: 'History' }).getByRole('listitem')).toHaveCount(11)
  })

  await renter.goto('/app/rent')
  await renter.getByText('My rentals').click()
  await expect(renter.getByRole('button', { name: /Electric cargo bike.*Closed/ })).toBeVisible()
  await shot(renter, 'my-rentals')
})
