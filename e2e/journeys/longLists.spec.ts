import type { Page } from '@playwright/test'
import { chatApi } from '@slr/contract'
import { expect, test } from '../support'
import { postListing } from '../support/listings'
import { repayingLoan } from '../support/loans'
import { approvedRental } from '../support/rentals'

const LENGTH = 3000
const MOST_ROWS = 120

/** Makes a list's answer very long, from copies of its first real row. */
const lengthen = (page: Page, path: string, fieldsOf: (name: string) => object) =>
  page.route(
    ({ pathname }) => pathname === path,
    async (route) => {
      const answer = await (await route.fetch()).json()
      const items = Array.from({ length: LENGTH }, (_, number) => ({
        ...answer.items[0],
        id: `row-${number}`,
        ...fieldsOf(`${path} row ${number}.`),
      }))
      await route.fulfill({ json: { ...answer, items, nextCursor: null } })
    },
  )

/** Scrolls on until a row that was mounted has been left behind and taken away. The rows that a list starts with always stay. */
const expectBounded = async (page: Page, path: string, passedRow = 10) => {
  const rows = page.getByText(`${path} row `)
  await expect.poll(async () => {
    await rows.last().evaluate((row) => row.scrollIntoView())
    const mounted = (await rows.allTextContents()).map((text) => Number(/row (\d+)/.exec(text)?.[1]))
    return Math.max(...mounted) > passedRow && !mounted.includes(passedRow) && mounted.length <= MOST_ROWS
  }, { message: `${path} drops the rows that it has passed`, intervals: [50], timeout: 60_000 }).toBe(true)
}

test('lists of thousands mount only the rows near the screen', async ({ person, stack }) => {
  const [ana, ben] = await Promise.all([stack.signUp('ana'), stack.signUp('ben')])
  const [loan] = await Promise.all([repayingLoan(ana, ben, -5), approvedRental(ben, ana), postListing(ana)])
  await ben.api(chatApi.send, { params: { id: loan.id }, body: { clientId: 'first', text: 'Hello' } })
  const { page } = await person(ana, { viewport: { width: 390, height: 480 } })
  for (const path of ['/loans', '/listings', '/listings/mine', '/rentals', '/inbox', '/notifications']) {
    await lengthen(page, path, (title) => ({ title }))
  }
  const messages = `/threads/${loan.id}/messages`
  await lengthen(page, messages, (text) => ({ text }))
  await page.reload()

  const tap = (role: 'tab' | 'radio' | 'button', name: RegExp) => page.getByRole(role, { name }).first().click()
  await expectBounded(page, '/loans')
  await tap('tab', /^Rent/)
  await expectBounded(page, '/listings')
  await tap('radio', /^My rentals/)
  await expectBounded(page, '/rentals')
  await tap('radio', /^My listings/)
  await expectBounded(page, '/listings/mine')
  await tap('tab', /^Inbox/)
  await expectBounded(page, '/inbox')
  await tap('button', /^Notifications/)
  await expectBounded(page, '/notifications')
  await page.goto(`/app/chats/${loan.id}`)
  await expectBounded(page, messages, 20)
})
