import { rentalMoveApi } from '@slr/contract'
import { expect, test } from '../support'
import { approvedRental, doorCode, signAgreement, uploadPhoto } from '../support/rentals'

test('Check 8: protected details are hidden until the owner confirms payment', async ({ person }) => {
  const [olga, remy] = await Promise.all([person('olga'), person('remy')])
  const rental = await approvedRental(olga, remy)
  const params = { id: rental.id }
  const details = remy.page.getByText(doorCode)
  const hiddenNote = remy.page.getByText('appear here once the owner confirms your payment')

  await remy.page.goto(`/app/listings/${rental.listingId}`)
  await expect(hiddenNote).toBeVisible()
  await expect(details).toHaveCount(0)

  await signAgreement(remy, rental)
  await signAgreement(olga, rental)
  await remy.api(rentalMoveApi.payment_proof, { params, body: { proofIds: [(await uploadPhoto(remy, 'proof')).id] } })
  await olga.page.goto(`/app/rentals/${rental.id}`)
  await olga.page.getByRole('button', { name: 'Confirm payment' }).click()
  await expect(details).toHaveCount(0)
  await olga.page.getByRole('dialog').getByRole('button', { name: 'Confirm payment' }).click()
  await expect(details).toBeVisible()

  const stored = () => remy.page.evaluate(() => JSON.stringify({ ...localStorage }))
  await expect.poll(stored).toContain(rental.listingId)
  expect(await stored()).not.toContain(doorCode)

  await olga.api(rentalMoveApi.cancel, { params, body: {} })
  await expect(hiddenNote).toBeVisible()
  await expect(details).toHaveCount(0)
})
