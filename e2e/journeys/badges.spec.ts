import { buffer } from 'node:stream/consumers'
import type { Page } from '@playwright/test'
import PDFDocument from 'pdfkit'
import sharp from 'sharp'
import { badgeApi, documentApi, listingApi, userApi } from '@slr/contract'
import { identityCard } from '../../backend/src/demo/papers'
import { expect, expectAccessible, shot, test } from '../support'
import { postListing } from '../support/listings'
import { inDays } from '../support/rentals'
import { desk, enterConsole } from '../support/staff'

// The queue and browse must hold only what each test puts there.
test.use({ ownServer: {} })

const card = async (name: string) => ({
  name: 'card.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp(Buffer.from(identityCard(name)))
    .jpeg()
    .toBuffer(),
})

const deed = async () => {
  const pdf = new PDFDocument().fontSize(28).text('Title deed: Garden studio, Lyon').addPage().rect(0, 0, 700, 900).fill('#0000ff')
  pdf.end()
  return { name: 'deed.pdf', mimeType: 'application/pdf', buffer: await buffer(pdf) }
}

const pick = async (page: Page, button: string, file: Awaited<ReturnType<typeof card>>) => {
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: button }).click()
  await (await chooser).setFiles(file)
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible()
}

const sheetOf = (staff: Page) => staff.getByRole('img', { name: 'The document' })

test('an identity is rejected, sent again, approved, seen by a stranger and revoked', async ({ person, visitor, stack }) => {
  const [ana, sam, staff] = await Promise.all([person('ana', { profile: { displayName: 'Ana Example' } }), person('sam'), visitor(desk)])
  const { page } = ana
  await enterConsole(stack, staff)

  const sendCard = async () => {
    await pick(page, 'Photos: Your ID', await card('Ana Example'))
    await page.getByRole('button', { name: 'Check before sending' }).click()
    await expect(page.getByText(/is the name “Ana Example”/)).toBeVisible()
    await shot(page, 'identity-look')
    await page.getByRole('button', { name: 'Send for review' }).click()
    await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible()
  }

  await page.getByRole('tab', { name: 'Profile' }).click()
  await page.getByRole('button', { name: /Identity verification/ }).click()
  await expect(page.getByText('Who sees it')).toBeVisible()
  await expectAccessible(page)
  await shot(page, 'identity-start')
  await sendCard()
  await shot(page, 'identity-pending')

  // Someone else sends a card too, so that there is a next case.
  const bo = await stack.signUp('bob', { displayName: 'Bo Sample' })
  const other = await bo.api(documentApi.upload, { body: { kind: 'id' }, file: (await card('Bo Sample')).buffer })
  await bo.api(badgeApi.sendIdentity, { body: { docIds: [other.id] } })

  await staff.reload()
  await expect(staff.getByRole('row')).toContainText([/Waiting/, /Ana Example/, /Bo Sample/])
  await expectAccessible(staff)
  await shot(staff, 'console-queue')
  await staff.getByRole('button', { name: 'Review the oldest' }).click()
  await expect(sheetOf(staff)).toHaveAttribute('width', '1500')
  await expectAccessible(staff)
  await staff.keyboard.press('t')
  await expect(sheetOf(staff)).toHaveAttribute('width', '1000')
  await staff.keyboard.press('r')
  await expect(staff.getByRole('radio').first()).toBeFocused()
  await staff.keyboard.press('2')
  await staff.getByLabel('Note for the person').fill('Please add the back as well.')
  await shot(staff, 'console-reject')
  await staff.getByRole('dialog').getByRole('button', { name: 'Reject' }).click()
  await expect(staff.getByText('Bo Sample', { exact: true })).toBeVisible()

  await expect(page.getByText(/A page or a part of the document is missing.\s+Reviewer’s note: Please add the back/)).toBeVisible()
  await shot(page, 'identity-rejected')
  await sendCard()

  await staff.keyboard.press('s')
  await expect(staff.getByRole('link', { name: /Please add the back/ })).toBeVisible()
  await expect(sheetOf(staff)).toBeVisible()
  await shot(staff, 'console-identity')
  await staff.keyboard.press('a')
  await expect(staff.getByLabel('Expiry date of the ID')).toBeFocused()
  await staff.getByLabel('Expiry date of the ID').fill(inDays(12))
  await shot(staff, 'console-approve')
  await staff.keyboard.press('Enter')
  await expect(page.getByText(/Everyone can see the badge/)).toBeVisible()
  await expect(page.getByText(/Send a new ID below to keep it/)).toBeVisible()
  await shot(page, 'identity-verified')

  await sam.page.goto(`/app/people/${ana.username}`)
  const badge = sam.page.getByRole('button', { name: /^Identity-verified/ })
  await badge.click()
  await expect(sam.page.getByRole('dialog')).toContainText(/carries the name “Ana Example”.*Checked on.*does not promise/)

  await staff.getByRole('link', { name: 'People' }).click()
  await staff.getByLabel('Username or email').fill(ana.email)
  await staff.getByRole('link', { name: `@${ana.username}` }).click()
  await expect(staff.getByText('Badge cases')).toBeVisible()
  await shot(staff, 'console-person')
  await staff.getByRole('link', { name: /Verified$/ }).click()
  await staff.getByRole('button', { name: 'Revoke' }).click()
  await staff.getByRole('radio', { name: /by mistake/ }).check()
  await staff.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click()
  await expect(page.getByText('The badge was granted by mistake.')).toBeVisible()
  await sam.page.reload()
  await expect(sam.page.getByText('Ana Example')).toBeVisible()
  await expect(badge).toBeHidden()

  await staff.getByRole('link', { name: 'Audit log' }).click()
  await expect(staff.getByRole('row')).toContainText([
    /Badge revoked.*Identity-verified/,
    /Badge approved/,
    /Document viewed.*Identity document/,
    /Badge rejected/,
    /Document viewed/,
  ])
  await shot(staff, 'console-audit')
})

test('ownership is proved with a PDF and lost by an edit; a report takes the listing down', async ({ person, visitor, stack }) => {
  const [olga, sam, staff] = await Promise.all([person('olga', { profile: { displayName: 'Olga Example' } }), person('sam'), visitor(desk)])
  const { page } = olga
  const listing = await postListing(olga, { type: 'place', title: 'Garden studio', locationText: 'Lyon' })
  const reviewer = await enterConsole(stack, staff)

  await page.goto(`/app/rent-out/${listing.id}`)
  await expect(page.getByText(/Add a title deed/)).toBeVisible()
  await pick(page, 'PDF: Ownership documents', await deed())
  await shot(page, 'ownership-section')
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await expect(page.getByText('Listing saved')).toBeVisible()

  await staff.getByRole('button', { name: 'Review the oldest' }).click()
  await expect(staff.getByText('Page 1 of 2')).toBeVisible()
  await expect(staff.getByText('Place · Lyon')).toBeVisible()
  await shot(staff, 'console-ownership')
  await staff.keyboard.press('ArrowRight')
  const middlePixel = () =>
    sheetOf(staff).evaluate((canvas: HTMLCanvasElement) => [...(canvas.getContext('2d')?.getImageData(900, 900, 1, 1).data ?? [])])
  await expect.poll(middlePixel).toEqual([0, 0, 255, 255])
  const fitted = (await sheetOf(staff).boundingBox())?.width ?? NaN
  await staff.keyboard.press('+')
  await expect.poll(async () => (await sheetOf(staff).boundingBox())?.width).toBeGreaterThan(fitted * 1.4)

  // The owner moves the listing while the reviewer is looking at it.
  await olga.api(listingApi.update, { params: { id: listing.id }, body: { locationText: 'Villeurbanne' } })
  const dialog = staff.getByRole('dialog')
  await staff.getByRole('button', { name: 'Approve' }).click()
  await dialog.getByRole('button', { name: 'Approve' }).click()
  await expect(dialog.getByText(/have changed since/)).toBeVisible()
  await dialog.getByRole('button', { name: 'Cancel' }).click()
  await expect(staff.getByText('Place · Villeurbanne')).toBeVisible()
  await staff.getByRole('button', { name: 'Approve' }).click()
  await dialog.getByRole('button', { name: 'Approve' }).click()
  await expect(staff.getByText(/Approved: Garden studio/)).toBeVisible()

  const badge = sam.page.getByRole('button', { name: /^Owner-verified/ })
  await sam.page.getByRole('tab', { name: 'Rent' }).click()
  await badge.click()
  await expect(sam.page.getByRole('dialog')).toContainText('links the owner to this listing')
  await expectAccessible(sam.page)
  await shot(sam.page, 'badge-meaning')

  await page.goto(`/app/rent-out/${listing.id}`)
  await page.getByRole('radio', { name: 'Item' }).click()
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await expect(page.getByText('This edit removes Owner-verified')).toBeVisible()
  await shot(page, 'ownership-warning')
  await page.getByRole('button', { name: 'Save anyway' }).click()
  await expect.poll(async () => (await olga.api(badgeApi.ownership, { params: { id: listing.id } })).status).toBe('cleared')

  await sam.page.goto(`/app/listings/${listing.id}`)
  await sam.page.getByRole('button', { name: 'Report or block' }).click()
  await expect(badge).toHaveCount(0)
  await shot(sam.page, 'report-menu')
  await sam.page.getByRole('button', { name: 'Report this listing' }).click()
  await sam.page.getByRole('button', { name: /^Reason/ }).click()
  await sam.page.getByRole('radio', { name: 'False or misleading' }).click()
  await sam.page.getByLabel('What happened?').fill('A studio is <b>not</b> an item.')
  await shot(sam.page, 'report-form')
  await sam.page.getByRole('button', { name: 'Send report' }).click()
  await expect(sam.page.getByText(/Our staff will look into it/)).toBeVisible()

  await staff.getByRole('link', { name: 'Reports' }).click()
  await staff.getByRole('gridcell', { name: 'A studio is <b>not</b> an item.' }).click()
  await dialog.getByRole('radio', { name: 'Take down' }).check()
  await dialog.getByLabel('Note for the audit log').fill('Wrong type.')
  await shot(staff, 'console-report')
  await dialog.getByRole('button', { name: 'Confirm' }).click()
  await expect(staff.getByText('No reports match these filters.')).toBeVisible()
  expect((await sam.api(listingApi.browse)).items).toEqual([])

  await stack.staff('remove-reviewer', reviewer.email)
  await staff.getByRole('link', { name: 'Queue' }).click()
  await expect(staff.getByText('This account is not a reviewer')).toBeVisible()
  expect((await reviewer.api(userApi.me)).reviewer).toBe(false)
})
