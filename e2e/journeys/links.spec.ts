import { inviteApi, linkPageApi, loanApi, pathOf } from '@slr/contract'
import { expect, expectAccessible, shot, test } from '../support'
import { postListing } from '../support/listings'
import { dayFromNow } from '../support/loans'

test('a person with no account follows a loan link to an approved loan', async ({ stack, visitor }) => {
  const ana = await stack.signUp('ana')
  const terms = { amountMinor: 30_000, currency: 'USD', startDate: dayFromNow(0), dueDate: dayFromNow(60), lateFeeMinor: 0, graceDays: 0 }
  const { id, invite } = await ana.api(loanApi.create, { body: { role: 'borrower', shareLink: true, ...terms } })
  const link = invite?.url ?? ''

  const withoutScripts = await visitor({ javaScriptEnabled: false })
  await withoutScripts.goto(link)
  await expect(withoutScripts.getByRole('heading', { name: `@${ana.username} asks to borrow $300.00` })).toBeVisible()
  await expect(withoutScripts.getByRole('link', { name: 'Open in app' })).toHaveCSS('background-color', 'rgb(13, 99, 201)')

  const page = await visitor()
  await page.goto(link)
  await expectAccessible(page)
  await shot(page, 'loan-preview')
  await page.getByRole('link', { name: 'Continue in the browser' }).click()
  await page.getByLabel('Email address').fill('newcomer@example.com')
  await page.getByRole('button', { name: 'Email me a link' }).click()

  // The link was opened in a chat app's browser, and the mail opens in another.
  const mailTab = await visitor()
  const { link: signInLink } = await stack.mailbox.next('newcomer@example.com')
  await page.close()
  await mailTab.goto(signInLink)
  await mailTab.getByRole('button', { name: /^Continue/ }).click()
  await mailTab.getByRole('textbox', { name: 'Username' }).fill('newcomer')
  await expect(mailTab.getByText('@newcomer is available')).toBeVisible()
  await mailTab.getByRole('button', { name: 'Continue' }).click()
  await mailTab.getByRole('button', { name: 'Approve', exact: true }).click()

  await expect.poll(() => ana.api(loanApi.get, { params: { id } })).toMatchObject({ state: 'approved' })
  await withoutScripts.reload()
  await expect(withoutScripts.getByRole('heading', { name: 'This link no longer works' })).toBeVisible()
})

test('a sign-in mail opened in another browser ends at the link’s listing, whose long location shows whole', async ({ stack, visitor }) => {
  const [owner, guest] = await Promise.all([stack.signUp('olga'), stack.signUp('gil')])
  const locationText = 'Saint-Rémy-en-Bouzemont-Saint-Genest-et-Isson, by the lake of Der-Chantecoq, Marne, Grand Est'
  const { linkToken } = await postListing(owner, { title: 'Lakeside barn', visibility: 'private', locationText })

  const page = await visitor()
  await page.goto(pathOf(linkPageApi.listing, { linkToken }))
  await page.getByRole('link', { name: 'Continue in the browser' }).click()
  await page.getByLabel('Email address').fill(guest.email)
  await page.getByRole('button', { name: 'Email me a link' }).click()

  const mailTab = await visitor({ viewport: { width: 360, height: 740 } })
  const { link } = await stack.mailbox.next(guest.email)
  await page.close()
  await mailTab.goto(link)
  await mailTab.getByRole('button', { name: /^Continue/ }).click()
  await expect(mailTab.getByRole('heading', { name: 'Lakeside barn' })).toBeVisible()
  const isCut = (text) => text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight
    || text.getBoundingClientRect().right > innerWidth
  expect(await mailTab.getByText(locationText).evaluate(isCut)).toBe(false)
  await shot(mailTab, 'long-location')
})

test('the code on an invite’s page, pasted after an install, opens a private listing', async ({ stack, person, page: browser }) => {
  const owner = await stack.signUp('olga')
  const { id } = await postListing(owner, { title: 'Lighthouse cottage', visibility: 'private' })
  await browser.goto((await owner.api(inviteApi.createForListing, { params: { id } })).url)
  const code = await browser.locator('.code').innerText()

  const { page } = await person('gil')
  await page.getByRole('tab', { name: 'Rent' }).click()
  await page.getByRole('button', { name: 'Enter a code' }).click()
  await page.getByLabel('Code or link').fill(code.slice(0, 12))
  await page.getByRole('button', { name: 'Open' }).click()
  await expect(page.getByText(/Copy the whole of it/)).toBeVisible()
  await page.getByLabel('Code or link').fill(code)
  await page.getByRole('button', { name: 'Open' }).click()

  await expect(page.getByRole('heading', { name: 'Lighthouse cottage' })).toBeVisible()
  await page.goto('/app/rent')
  await page.getByRole('radio', { name: 'Saved' }).click()
  await page.getByRole('button', { name: /^Lighthouse cottage/ }).click()
  await page.getByRole('button', { name: 'Request', exact: true }).click()
  await expect(page.getByRole('button', { name: 'Send request' })).toBeVisible()
})

test('the owner’s links screen shows who opens an invite as they do', async ({ stack, person }) => {
  const [owner, guest] = await Promise.all([person('olga'), stack.signUp('gil')])
  const { id } = await postListing(owner, { visibility: 'private' })
  const { token } = await owner.api(inviteApi.createForListing, { params: { id } })
  await owner.page.goto(`/app/listings/${id}/links`)
  await expect(owner.page.getByText('Not opened yet')).toBeVisible()
  await guest.api(inviteApi.claim, { params: { token } })
  await expect(owner.page.getByText('Opened the invite')).toBeVisible()
})
