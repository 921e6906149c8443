import type { Page } from '@playwright/test'
import sharp from 'sharp'
import { accountApi, badgeApi, documentApi, listingApi, moderationApi, payToApi, rentalApi, rentalMoveApi, reviewApi } from '@slr/contract'
import type { Account, Stack } from '@slr/testkit'
import { identityCard } from '../../backend/src/demo/papers'
import { expect, expectAccessible, shot, test } from '../support'
import { inDays, postBike, signAgreement, uploadPhoto } from '../support/rentals'
import { desk, enterConsole } from '../support/staff'

test.use({ ownServer: { CONTACT_EMAIL: 'help@example.com', HELD_WORDS: 'western union' } })

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name })

const uploadCard = async (person: Account, name: string) =>
  person.api(documentApi.upload, { body: { kind: 'id' }, file: await sharp(Buffer.from(identityCard(name))).jpeg().toBuffer() })

const newReviewer = async (stack: Stack) => {
  const reviewer = await stack.signUp('rob')
  await stack.staff('grant-reviewer', reviewer.email)
  return reviewer
}

const verify = async (person: Account, reviewer: Account) => {
  const { id } = await uploadCard(person, person.username)
  await person.api(badgeApi.sendIdentity, { body: { docIds: [id] } })
  await reviewer.api(reviewApi.approve, { params: { id }, body: {} })
}

test('a scam is reported and stopped, as the renter, the owner and the reviewer see it', async ({ person, visitor, stack }) => {
  const [olga, remy, staff] = await Promise.all([person('olga'), person('remy'), visitor(desk)])
  await verify(olga, await enterConsole(stack, staff))
  const listing = await postBike(olga, { requiredDocs: ['id'], description: 'Pay the deposit today in gift cards.' })
  await olga.api(payToApi.change, { body: { lines: [{ label: 'Gift cards', value: 'Send the codes in chat' }] } })
  const request = {
    listingId: listing.id,
    startDate: inDays(10),
    endDate: inDays(13),
    docIds: [(await uploadCard(remy, 'Remy Example')).id],
  }
  const rental = await remy.api(rentalApi.create, { body: request })
  const dialog = staff.getByRole('dialog')
  const card = button(olga.page, /Identity document/)
  const badge = button(remy.page, /^Identity-verified/)
  const payment = [button(remy.page, 'Mark as paid'), remy.page.getByText('Send the codes in chat')]

  await test.step('the owner can look at the ID, and not save it', async () => {
    await olga.page.goto(`/app/rentals/${rental.id}`)
    await expect(olga.page.getByText('No completed rentals yet.')).toBeVisible()
    await shot(olga.page, 'scam-request')
    await card.click()
    await expect(olga.page.getByRole('dialog').getByRole('img', { name: 'Identity document' })).toBeAttached()
    await expect(button(olga.page, 'Save or share')).toHaveCount(0)
    await shot(olga.page, 'scam-stamped-id')
    await button(olga.page, 'Close').click()
  })

  await test.step('the renter, asked to pay, reports the listing, which its owner then cleans up', async () => {
    await olga.api(rentalMoveApi.approve, { params: { id: rental.id }, body: {} })
    await signAgreement(remy, rental)
    await signAgreement(olga, rental)
    await remy.page.goto(`/app/rentals/${rental.id}`)
    for (const part of [badge, ...payment]) {
      await expect(part).toBeVisible()
    }
    await button(remy.page, 'Report or block').click()
    await button(remy.page, 'Report this listing').click()
    await button(remy.page, /^Reason/).click()
    await remy.page.getByRole('radio', { name: 'Scam or fraud' }).click()
    await button(remy.page, 'Send report').click()
    await expect(remy.page.getByText(/Our staff will look into it/)).toBeVisible()
    await olga.api(listingApi.update, { params: { id: listing.id }, body: { description: 'A fine bike.' } })
  })

  await test.step('the reviewer sees what was reported, takes it down and suspends its owner', async () => {
    await staff.getByRole('link', { name: 'Reports' }).click()
    await staff.getByRole('gridcell', { name: listing.title }).click()
    await expect(dialog).toContainText(/in gift cards.*has since edited.*A fine bike/)
    await shot(staff, 'scam-report')
    await dialog.getByRole('radio', { name: 'Take down' }).check()
    await dialog.getByLabel('Note for the audit log').fill('Asks for gift cards.')
    await shot(staff, 'scam-take-down')
    await dialog.getByRole('button', { name: 'Confirm' }).click()
    await expect(dialog).toBeHidden()
    await staff.goto(`/admin/people/${olga.id}`)
    await button(staff, 'Suspend').click()
    await dialog.getByRole('textbox').fill('The same.')
    await dialog.getByRole('button', { name: 'Suspend' }).click()
    await expect(dialog).toBeHidden()
    await staff.getByRole('link', { name: 'See in the audit log' }).click()
    await expect(staff.getByRole('row')).toContainText([
      /Account suspended/,
      new RegExp(`Listing taken down.*@${olga.username}.*${listing.title}.*Asks for gift cards`),
      new RegExp(`Document viewed.*@${olga.username}.*@${remy.username}.*Identity document`),
    ])
    await shot(staff, 'scam-audit')
  })

  await test.step('the renter is told not to pay, and the owner has lost the ID', async () => {
    await expect(remy.page.getByRole('alert').filter({ hasText: 'Our staff have taken this listing down' })).toContainText(
      'Do not send any money',
    )
    for (const part of payment) {
      await expect(part).toBeHidden()
    }
    await remy.page.reload()
    await expect(button(remy.page, 'Contact our staff')).toBeVisible()
    await expect(badge).toBeHidden()
    await expectAccessible(remy.page)
    await shot(remy.page, 'scam-renter')

    await expect(olga.page.getByText('Our staff have taken your listing down')).toBeVisible()
    await expect(card).toBeHidden()
    await shot(olga.page, 'scam-owner')
    await olga.page.goto(`/app/listings/${listing.id}`)
    await expect(olga.page.getByText(/Scam or fraud/)).toBeVisible()
    await shot(olga.page, 'scam-owner-listing')
  })

  await test.step('deleting the account gives no fresh start', async () => {
    await olga.api(accountApi.remove)
    const page = await visitor()
    await page.goto(await stack.signInLink(olga.email))
    await button(page, /^Continue/).click()
    await expect(page.getByText(/does not end its suspension/)).toBeVisible()
    await expect(page.getByRole('link', { name: 'Contact us' })).toBeVisible()
    await shot(page, 'scam-return')
  })
})

test('a paid rental is finished with a suspended owner, and the renter is warned in their language', async ({ person, stack }) => {
  const small = { viewport: { width: 360, height: 740 }, colorScheme: 'dark', locale: 'fr-FR', profile: { language: 'fr' } } as const
  const [olga, remy, rob] = await Promise.all([person('olga'), person('remy', small), newReviewer(stack)])
  const listing = await postBike(olga)
  const rental = await remy.api(rentalApi.create, { body: { listingId: listing.id, startDate: inDays(1), endDate: inDays(3) } })
  const params = { id: rental.id }
  await olga.api(rentalMoveApi.approve, { params, body: {} })
  await signAgreement(remy, rental)
  await signAgreement(olga, rental)
  await remy.api(rentalMoveApi.payment_proof, { params, body: { proofIds: [(await uploadPhoto(remy, 'proof')).id] } })
  await rob.api(moderationApi.suspend, { params: { id: olga.id }, body: { note: 'Checked.' } })

  await remy.page.goto(`/app/rentals/${rental.id}`)
  await expect(remy.page.getByText(/N’envoyez plus d’argent/)).toBeVisible()
  await shot(remy.page, 'suspended-other-fr')
  await olga.page.goto(`/app/rentals/${rental.id}`)
  await expect(olga.page.getByText(/Nobody is asked to pay for now/)).toBeVisible()
  await shot(olga.page, 'suspended-own')
  await button(olga.page, 'Confirm payment').click()
  await olga.page.getByRole('dialog').getByRole('button', { name: /^Confirm/ }).click()
  await expect.poll(async () => (await remy.api(rentalApi.get, { params })).step).toBe('payment_confirmed')
})

test('a verified renter sends no ID to an owner who accepts the badge', async ({ person, stack }) => {
  const [olga, remy, rob] = await Promise.all([stack.signUp('olga'), person('remy'), newReviewer(stack)])
  const { id } = await postBike(olga, { requiredDocs: ['id'], acceptsVerifiedIdentity: true })
  const { page } = remy
  const openForm = async () => {
    await page.goto(`/app/listings/${id}`)
    await expect(page.getByText('No completed rentals yet.')).toBeVisible()
    await button(page, /^Request/).click()
  }

  await openForm()
  await page.getByText(/could take a screenshot. A PDF is not stamped/).scrollIntoViewIfNeeded()
  await expect(button(page, 'Get verified')).toBeVisible()
  await expect(button(page, 'Send request')).toBeDisabled()
  await shot(page, 'request-documents')
  await verify(remy, rob)
  await openForm()
  await expect(page.getByText(/so you send no ID/)).toBeVisible()
  await expect(button(page, 'Send request')).toBeEnabled()
})

test('the word list holds a listing until a reviewer lets it through', async ({ person, visitor, stack }) => {
  const [olga, staff] = await Promise.all([person('olga'), visitor(desk)])
  const { id } = await postBike(olga, { description: 'Next door to the Western Union.' })
  const rita = await enterConsole(stack, staff)
  await olga.page.goto(`/app/listings/${id}`)
  await staff.getByRole('link', { name: 'Reports' }).click()
  await staff.getByRole('gridcell', { name: 'western union' }).click()
  await staff.getByRole('radio', { name: 'Let it be published' }).check()
  await staff.getByLabel('Note for the audit log').fill('Only directions.')
  await shot(staff, 'console-held')
  await shot(olga.page, 'listing-held')
  expect((await rita.api(listingApi.browse)).items).toEqual([])
  await button(staff, 'Confirm').click()
  await expect.poll(async () => (await rita.api(listingApi.browse)).items.length).toBe(1)
})

test.describe('where the operator has terms', () => {
  test.use({
    ownServer: { TERMS_URL: 'https://example.com/terms', PRIVACY_URL: 'https://example.com/privacy', CONTACT_EMAIL: 'help@example.com' },
  })

  test('a newcomer sees them at sign-in and accepts them with their username', async ({ page, stack }) => {
    await page.goto('/app/')
    await expect(page.getByRole('link', { name: 'Terms of use' })).toBeVisible()
    await expectAccessible(page)
    await shot(page, 'terms-sign-in')
    await page.goto(await stack.signInLink('nina@example.com'))
    await button(page, /^Continue/).click()
    await page.getByRole('textbox', { name: 'Username' }).fill('nina')
    await button(page, 'Continue').click()
    await expect(page.getByText('Tick the box to go on.')).toBeVisible()
    await shot(page, 'terms-username')
    await page.getByRole('checkbox', { name: /I accept/ }).click()
    await button(page, 'Continue').click()
    await page.getByRole('tab', { name: 'Profile' }).click()
    await button(page, /^Contact us/).scrollIntoViewIfNeeded()
    await shot(page, 'terms-profile')
    await button(page, 'Upgrade to Pro').click()
    await expect(button(page, /^Ask us about Pro/)).toContainText('help@example.com')
    await shot(page, 'terms-upgrade')
  })
})
