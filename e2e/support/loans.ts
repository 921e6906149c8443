import type { Locator, Page } from '@playwright/test'
import type { Client } from '@slr/client'
import { loanApi, loanMoveApi, type BodyInput } from '@slr/contract'
import { addDays, dayIn } from '@slr/rules'

interface Party {
  username: string
  api: Client
}

export const dayFromNow = (days: number) => addDays(dayIn(new Date(), 'UTC'), days)

/** A loan of 100.00, due on the given day with 2 days of grace and a fee of 5.00, whose funds have been received. */
export const repayingLoan = async (
  borrower: Party,
  lender: Party,
  dueInDays: number,
  terms: Partial<BodyInput<typeof loanApi.create>> = {},
) => {
  const body = {
    amountMinor: 10000,
    currency: 'USD',
    startDate: dayFromNow(-30),
    dueDate: dayFromNow(dueInDays),
    lateFeeMinor: 500,
    graceDays: 2,
    timeZone: 'UTC',
  }
  const params = {
    id: (await borrower.api(loanApi.create, { body: { role: 'borrower', counterpartyUsername: lender.username, ...body, ...terms } })).id,
  }
  await lender.api(loanMoveApi.approve, { params })
  await lender.api(loanMoveApi['funds-sent'], { params })
  return borrower.api(loanMoveApi['funds-received'], { params })
}

export const button = (within: Page | Locator, name: string | RegExp) => within.getByRole('button', { name, exact: true })

/** A text on the screen in front. Those beneath it stay mounted. */
export const shown = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true })

export const installmentRows = (page: Page) => page.getByRole('button', { name: /^Installment \d+,/ })

/** Presses a move's button, fills its dialog if asked to, and confirms. */
export const makeMove = async (page: Page, name: string, fill?: () => Promise<unknown>) => {
  await page.getByRole('button', { name, exact: true }).click()
  await fill?.()
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click()
  await page.getByRole('dialog').waitFor({ state: 'hidden' })
}

export const addPhoto = async (page: Page, label: string, file: { name: string, mimeType: string, buffer: Buffer }) => {
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: `Photos: ${label}` }).click()
  await (await chooser).setFiles(file)
  await page.getByText('Uploaded').waitFor()
}
