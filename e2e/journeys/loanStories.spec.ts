import type { Locator, Page } from '@playwright/test'
import { loanApi } from '@slr/contract'
import { expect, expectAccessible, goBack, shot, test } from '../support'
import { button, dayFromNow, installmentRows, makeMove, repayingLoan, shown } from '../support/loans'

/** Counts what a task costs a person. A field costs a tap too, unless it already has the cursor. */
const effortOn = (page: Page) => {
  const cost = { taps: 0, fields: 0 }
  const tap = (control: Locator) => control.click().then(() => cost.taps++)
  return {
    cost,
    tap: (name: string | RegExp, role: 'button' | 'radio' | 'checkbox' | 'tab' = 'button') =>
      tap(page.getByRole(role, { name, exact: true })),
    fill: async (label: string, text: string) => {
      const field = page.getByLabel(label, { exact: true })
      if (!await field.evaluate((element) => element === element.ownerDocument.activeElement)) {
        await tap(field)
      }
      await field.fill(text)
      cost.fields++
    },
  }
}

const inEuros = { currency: 'EUR', title: 'Tickets' }

test('"20 for lunch, pay me whenever" takes four taps and one field, and the plain loan five and two', async ({ person, stack }) => {
  const [account, ben] = await Promise.all([stack.signUp('ana'), person('ben')])
  await repayingLoan(ben, account, 10, inEuros)
  const { page } = await person(account)
  await expect(button(page, /Tickets/)).toBeVisible()

  const lunch = effortOn(page)
  await lunch.tap('Lend money')
  await lunch.tap('Already lent', 'radio')
  await lunch.tap(`@${ben.username}`, 'checkbox')
  await lunch.fill('Amount', '20')
  await expect(page.getByRole('group', { name: 'Schedule' })).toContainText('No due date€20.00')
  await expectAccessible(page)
  await shot(page, 'story-lunch')
  await lunch.tap('Send offer')
  await expect(page.getByText(`Waiting for @${ben.username}`)).toBeVisible()
  expect(lunch.cost).toEqual({ taps: 4, fields: 1 })

  await button(ben.page, /Pending/).click()
  await button(ben.page, 'Approve').click()
  await expect(installmentRows(ben.page)).toHaveAccessibleName(/€20\.00, Owed, No due date/)
  await shot(ben.page, 'story-lunch-owed')

  await goBack(page)
  const plain = effortOn(page)
  await plain.tap('Request money')
  await plain.tap(`@${ben.username}`, 'checkbox')
  await plain.fill('Amount', '300')
  await plain.tap('Installments', 'radio')
  await plain.fill('Number of installments', '3')
  await plain.tap('Send request')
  await expect(installmentRows(page)).toHaveCount(3)
  expect(plain.cost).toEqual({ taps: 5, fields: 2 })

  await goBack(page)
  await shot(page, 'loans-tab')
  await button(page, 'Lend money').click()
  await expect(page.getByText(/Your plan allows 3 active loans and rentals/)).toBeVisible()
})

test('"18,000 for the car at 4%, 350 a month from 1 March" is entered with two years of history, and paid off sooner', async ({
  person,
}) => {
  const [ana, ben] = await Promise.all([person('ana'), person('ben')])
  const year = Number(dayFromNow(0).slice(0, 4)) - 2
  const car = effortOn(ana.page)
  await car.tap('Lend money')
  await car.tap('Already lent', 'radio')
  await car.fill('Day it was lent', `${year}-02-01`)
  await car.fill('Username', ben.username)
  await car.fill('Amount', '18,000')
  await car.tap('Installments', 'radio')
  await car.fill('Or an amount per payment', '350')
  await car.fill('First due date (optional)', `${year}-03-01`)
  await car.tap('Interest')
  await car.fill('Yearly interest rate', '4')
  await shot(ana.page, 'story-car-terms')
  await car.tap('As scheduled', 'radio')
  const schedule = ana.page.getByRole('group', { name: 'Schedule' })
  await expect(schedule).toContainText(
    /57 installments.*\$290\.00 principal \+ \$60\.00 interest.*Interest at 4% a year.*Already paid, in \d\d payments/,
  )
  await expect(ana.page.getByText('Local law may limit')).toBeVisible()
  await schedule.scrollIntoViewIfNeeded()
  await expectAccessible(ana.page)
  await shot(ana.page, 'story-car-preview')
  await car.tap('Send offer')
  expect(car.cost).toEqual({ taps: 11, fields: 6 })

  await button(ben.page, /Pending/).click()
  await expect(ben.page.getByText('4% a year')).toBeVisible()
  await shot(ben.page, 'story-car-review')
  await button(ben.page, 'Approve').click()
  await expect(shown(ben.page, 'Repaying')).toBeVisible()

  await makeMove(ben.page, 'Mark as paid', async () => {
    await ben.page.getByLabel('Amount paid').fill('3000')
    await expect(ben.page.getByRole('radio', { name: /^Cover the next installments.*Last payment on Nov 1/ })).toBeChecked()
    await ben.page.getByRole('radio', { name: /^Finish sooner/ }).click()
    await shot(ben.page, 'story-car-extra')
  })
  await makeMove(ana.page, 'Confirm')
  await expect(ben.page.getByText('It shortens the loan.')).toBeVisible()
  const [{ id }] = (await ben.api(loanApi.list, {})).items
  const { installments } = await ben.api(loanApi.get, { params: { id } })
  expect(installments.filter(({ amountMinor }) => amountMinor > 0).length).toBeLessThan(52)
  await shot(ben.page, 'story-car-loan')
})

test('a borrower finds where to send the money, and hears when that changes', async ({ person }) => {
  const [ana, ben] = await Promise.all([person('ana'), person('ben', { permissions: ['clipboard-read', 'clipboard-write'] })])
  const setUp = effortOn(ana.page)
  await setUp.tap('Profile', 'tab')
  await setUp.tap('How to pay me')
  await setUp.tap('IBAN')
  await setUp.fill('Details', 'gb82west12345698765432')
  await expectAccessible(ana.page)
  await shot(ana.page, 'pay-to-edit')
  await setUp.tap('Save')
  await expect(ana.page.getByText('Saved', { exact: true })).toBeVisible()
  expect(setUp.cost).toEqual({ taps: 4, fields: 1 })

  await repayingLoan(ben, ana, 10, inEuros)
  const copying = effortOn(ben.page)
  await copying.tap(/Tickets/)
  await copying.tap('Copy IBAN')
  await expect.poll(() => ben.page.evaluate('navigator.clipboard.readText()')).toBe('GB82WEST12345698765432')
  expect(copying.cost).toEqual({ taps: 2, fields: 0 })

  await button(ana.page, 'How to pay me').click()
  await ana.page.getByLabel('Details').fill('DE89 3704 0044 0532 0130 00')
  await button(ana.page, 'Save').click()
  await expect(ben.page.getByText(/^These details changed on/)).toBeVisible()
  await shot(ben.page, 'pay-to-changed')
  await makeMove(ben.page, 'Mark as paid', () => shot(ben.page, 'pay-to-dialog'))
  await expect(ben.page.getByText('Details shown: IBAN DE89 3704 0044 0532 0130 00')).toBeVisible()
})

test('past payments come from a spreadsheet, whole or not at all', async ({ person, stack }) => {
  const [{ page }, ben] = await Promise.all([person('ana'), stack.signUp('ben')])
  await button(page, 'Lend money').click()
  await page.getByRole('radio', { name: 'Already lent' }).click()
  await page.getByLabel('Day it was lent').fill('2025-01-01')
  await page.getByLabel('Username', { exact: true }).fill(ben.username)
  await page.getByLabel('Amount', { exact: true }).fill('2000')
  await page.getByRole('radio', { name: 'List payments' }).click()
  await button(page, 'From a spreadsheet').click()

  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Pick a CSV file').click()
  const sheet = 'Car\n\nDate;Montant\n01/03/2025;350,00\n01/04/2025;soon\n'
  await (await chooser).setFiles({ name: 'car.csv', mimeType: 'text/csv', buffer: Buffer.from(sheet) })
  await expect(page.getByText('Which day is 01/03/2025?')).toBeVisible()
  await shot(page, 'import-question')
  await button(page, 'March 1, 2025').click()
  await expect(page.getByRole('alert')).toContainText('Row 5: 01/04/2025 · soon')
  await expect(button(page, 'Use these')).toBeDisabled()

  await page.getByLabel('Rows').fill(sheet.replace('soon', '1 200,50'))
  await button(page, 'March 1, 2025').click()
  await shot(page, 'import-preview')
  await button(page, 'Use these').click()
  await expect(page.getByRole('group', { name: 'Schedule' })).toContainText('Already paid, in 2 payments$1,550.50')
  await shot(page, 'import-listed')
  await button(page, 'Send offer').click()
  await expect(page.getByText('Apr 1, 2025 · Paid before the loan was entered')).toBeVisible()
})

test('two people skip an installment, lend more, settle up and take that back', async ({ person }) => {
  const [ana, ben] = await Promise.all([person('ana'), person('ben')])
  const monthly = {
    title: 'Laptop',
    amountMinor: 30000,
    startDate: dayFromNow(0),
    dueDate: undefined,
    installmentCount: 3,
    interval: 'month',
  } as const
  const [laptop] = await Promise.all([repayingLoan(ben, ana, 0, monthly), repayingLoan(ana, ben, 10, { title: 'Tickets' })])
  await Promise.all([ana, ben].map(({ page }) => button(page, /Laptop/).click()))

  await installmentRows(ben.page).first().click()
  await button(ben.page, 'Skip').click()
  await expect(ben.page.getByRole('group', { name: 'Schedule' })).toBeVisible()
  await shot(ben.page, 'skip')
  await button(ben.page, 'Send proposal').click()
  await expect(ana.page.getByText(/^Skip installment 1/)).toBeVisible()
  await button(ana.page, 'Accept').click()
  const firstDue = async () => (await ana.api(loanApi.get, { params: { id: laptop.id } })).next?.dueDate
  await expect.poll(firstDue).toBe(laptop.installments[1].dueDate)

  await button(ana.page, 'Lend more').click()
  await ana.page.getByLabel('Amount to add').fill('50')
  await expect(ana.page.getByRole('group', { name: 'Schedule' })).toContainText('Total$350.00')
  await button(ana.page, 'Send proposal').click()
  await expect(ben.page.getByText(/lent you \$50\.00 more\. Did it arrive\?/)).toBeVisible()
  await shot(ben.page, 'lend-more')
  await button(ben.page, 'Yes, it arrived').click()
  await expect(installmentRows(ana.page)).toHaveCount(4)

  await button(ana.page, `@${ben.username} Repaying`).click()
  const net = ana.page.getByText(`On balance, @${ben.username} owes you$250.00`)
  await expect(net).toBeVisible()
  await expectAccessible(ana.page)
  await shot(ana.page, 'between')
  await button(ana.page, 'Settle up').click()
  await shot(ana.page, 'settle-up')
  await button(ana.page, 'Propose').click()
  await goBack(ben.page)
  await button(ben.page, new RegExp(`^@${ana.username} You owe`)).click()
  await expect(ben.page.getByRole('group', { name: 'Laptop: from $350.00 to $250.00' })).toBeVisible()
  await shot(ben.page, 'settle-up-answer')
  await button(ben.page, 'Accept').click()
  await expect(button(ana.page, /Completed.*Tickets/)).toBeVisible()
  await expect(net).toBeVisible()

  await button(ana.page, 'Something is wrong').click()
  await button(ana.page, 'Propose').click()
  await button(ben.page, 'Accept').click()
  await expect(button(ana.page, /Repaying.*Tickets.*\$100\.00/)).toBeVisible()
})
