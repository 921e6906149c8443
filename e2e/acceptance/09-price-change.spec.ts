import { expect, shot, test } from '../support'
import { approvedRental, signAgreement } from '../support/rentals'

test('Check 9: a new price clears both signatures and raises the terms version by one', async ({ person, stack }) => {
  const [olga, remy] = await Promise.all([person('olga'), stack.signUp('remy')])
  const rental = await approvedRental(olga, remy)
  const { page } = olga
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click()

  const signBoth = async (termsVersion: number) => {
    await signAgreement(remy, { ...rental, termsVersion })
    await signAgreement(olga, { ...rental, termsVersion })
  }
  const expectAgreement = async (version: number, signatures: 'Signed' | 'Not signed', total: string) => {
    await page.goto(`/app/agreements/rental/${rental.id}`)
    await expect(page.getByText(`Terms version ${version}`, { exact: true })).toBeVisible()
    await expect(page.getByText(signatures, { exact: true })).toHaveCount(2)
    await expect(page.getByText(new RegExp(`^[^:]* a day for 3 days: .${total}`))).toBeVisible()
  }

  await signBoth(1)
  await expectAgreement(1, 'Signed', '60.00')

  await page.goto(`/app/rentals/${rental.id}`)
  await press('Change price')
  await page.getByLabel('Price per day').fill('25')
  await shot(page, 'rental-price')
  await press('Save')
  await expect(page.getByRole('button', { name: 'Review and sign' })).toBeVisible()
  await expectAgreement(2, 'Not signed', '75.00')

  await signBoth(2)
  await page.goto(`/app/rent-out/${rental.listingId}`)
  await page.getByRole('textbox', { name: /^Price/ }).fill('30')
  await press(/^Save/)
  await press('Reprice this rental')
  await expect(page.getByRole('textbox', { name: /^Price/ })).toHaveCount(0)
  await expectAgreement(3, 'Not signed', '90.00')
})
