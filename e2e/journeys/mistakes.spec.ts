import type { Page } from '@playwright/test'
import { loanApi, loanMoveApi } from '@slr/contract'
import { expect, expectAccessible, shot, test } from '../support'
import { button, dayFromNow, installmentRows, makeMove, repayingLoan, shown } from '../support/loans'

const dialog = (page: Page) => page.getByRole('dialog')
const balance = (page: Page) => button(page, /See how it adds up/)
const change = (page: Page, from: string, to: string) => page.getByRole('group', { name: `from ${from} to ${to}` })

const submit = async (page: Page, name: string) => {
  await button(dialog(page), name).click()
  await dialog(page).waitFor({ state: 'hidden' })
}

test('two people make each mistake with a payment, and put it right', async ({ person }) => {
  const [borrower, lender] = await Promise.all([person('ana'), person('ben')])
  const { id } = await repayingLoan(borrower, lender, -4, { amountMinor: 20000 })
  const [ana, ben] = [borrower.page, lender.page]
  await Promise.all([ana, ben].map((page) => button(page, /Overdue/).click()))

  await test.step('paid on time and marked late costs no fee, and the lender is told so', async () => {
    await makeMove(ana, 'Mark as paid', async () => {
      await ana.getByLabel('Day it was paid').fill(dayFromNow(-4))
      await button(ana, 'Enter $200.00').click()
      await expect(dialog(ana)).toContainText('This removes $5.00 of late fees. This completes the loan.')
      await shot(ana, 'mistake-mark')
    })
    await shot(ben, 'mistake-to-confirm')
    await makeMove(ben, 'Confirm', async () => {
      await expect(dialog(ben)).toContainText('This removes $5.00 of late fees.')
      await expectAccessible(ben)
      await shot(ben, 'mistake-confirm')
    })
    await expect(balance(ana)).toHaveText(/Nothing left/)
    await expect(shown(ana, 'Repaid')).toBeVisible()
  })

  await test.step('the lender undoes the confirmation, and confirms the 20.00 that arrived', async () => {
    await shot(ben, 'mistake-completed')
    await button(ben, 'Undo this').click()
    await expect(change(ben, '$0.00', '$205.00')).toBeVisible()
    await submit(ben, 'Undo')
    await makeMove(ben, 'Confirm', async () => {
      await ben.getByLabel('Amount that arrived').fill('20')
      await expect(dialog(ben)).toContainText('the other $180.00 did not arrive')
      await ben.getByLabel('Note (optional)').fill('Only 20 came')
    })
    await expect(balance(ana)).toHaveText(/\$185\.00/)
    await expect(ana.getByRole('heading', { name: 'Not received as marked' })).toBeInViewport()
    await expect(ana.getByText(/said: Only 20 came/)).toBeVisible()
    await shot(ana, 'mistake-not-received')
    await makeMove(ana, 'Retract')
  })

  await test.step('a correction that changes nothing is refused by its field, and a declined one stays on record', async () => {
    await button(ana, 'Something is wrong').last().click()
    await shot(ana, 'mistake-choose')
    await button(ana, /^Payment of \$20\.00/).click()
    await ana.getByLabel('Note (optional)').fill('See my bank')
    await button(ana, 'Send correction').click()
    await expect(ana.getByLabel('The right amount')).toHaveAttribute('aria-invalid', 'true')
    await ana.getByLabel('The right amount').fill('30')
    await expect(change(ana, '$185.00', '$175.00')).toBeVisible()
    await shot(ana, 'mistake-correct')
    await submit(ana, 'Send correction')

    await expect(change(ben, '$185.00', '$175.00')).toBeVisible()
    await expect(ben.getByText('See my bank').first()).toBeVisible()
    await expectAccessible(ben)
    await shot(ben, 'mistake-review')
    await makeMove(ben, 'Decline', () => ben.getByLabel('Reason (optional)').fill('It says 20'))
    await expect(ana.getByText(/declined on .* It says 20/)).toBeVisible()
  })

  await test.step('forgiving waits for a mark, takes a part, and can be undone', async () => {
    await borrower.api(loanMoveApi.paid, { params: { id, index: 0 }, body: { amountMinor: 500 } })
    await expect(button(ben, 'Not received')).toBeVisible()
    await button(ben, 'Forgive part or all').click()
    await expect(button(ben, 'Forgive')).toBeDisabled()
    await button(ben, 'Answer it').click()
    await submit(ben, 'Confirm')

    await button(ben, 'Forgive part or all').click()
    await ben.getByLabel('Amount to forgive').fill('80')
    await expect(change(ben, '$180.00', '$100.00')).toBeVisible()
    await shot(ben, 'mistake-forgive')
    await submit(ben, 'Forgive')
    await expect(installmentRows(ana)).toContainText('$80.00 forgiven')
    await button(ben, 'Undo this').click()
    await submit(ben, 'Undo')
    await expect(balance(ana)).toHaveText(/\$180\.00/)
  })

  await test.step('a payment that never happened is taken off a completed loan, and the sum lent is put right', async () => {
    await makeMove(ben, 'Record a payment')
    await expect(balance(ana)).toHaveText(/Nothing left/)
    await button(ana, 'Something is wrong').first().click()
    await ana.getByRole('checkbox', { name: 'It never happened' }).click()
    await expect(dialog(ana)).toContainText('This reopens the loan.')
    await submit(ana, 'Send correction')
    await button(ben, 'Accept').click()
    await expect(balance(ana)).toHaveText(/\$180\.00/)

    await button(ben, 'Something is wrong').last().click()
    await button(ben, /^The sum lent/).click()
    await ben.getByLabel('The right amount').fill('150')
    await expect(change(ben, '$180.00', '$130.00')).toBeVisible()
    await submit(ben, 'Send correction')
    await button(ana, 'Accept').click()
    await expect(balance(ben)).toHaveText(/\$130\.00/)
    await ben.getByRole('heading', { name: 'Payments', exact: true }).evaluate((heading) => heading.scrollIntoView())
    await shot(ben, 'mistake-payments')
  })
})

test('an offer that was edited is approved only past what changed', async ({ person, stack }) => {
  const [ana, ben] = await Promise.all([stack.signUp('ana'), person('ben', { viewport: { width: 360, height: 640 }, colorScheme: 'dark' })])
  const terms = { amountMinor: 10000, currency: 'USD', startDate: dayFromNow(0), dueDate: dayFromNow(30), lateFeeMinor: 500 }
  const { id } = await ana.api(loanApi.create, { body: { ...terms, role: 'lender', counterpartyUsername: ben.username } })
  await button(ben.page, /Pending/).click()
  await ana.api(loanMoveApi.edit, { params: { id }, body: { lateFeeMinor: 50000 } })
  await expect(ben.page.getByRole('group', { name: /^Late fee: from \$5\.00 .* to \$500\.00/ })).toBeVisible()
  await shot(ben.page, 'offer-changed')
  await makeMove(ben.page, 'Approve', () => expect(dialog(ben.page)).toContainText('$500.00'))
  await expect(shown(ben.page, 'Approved')).toBeVisible()
})

test('cash recorded for a day before the fee warns that less than the balance completes the loan', async ({ person, stack }) => {
  const [ana, ben] = await Promise.all([stack.signUp('ana'), person('ben')])
  await repayingLoan(ana, ben, -4)
  await button(ben.page, /Overdue/).click()
  await makeMove(ben.page, 'Record a payment', async () => {
    await ben.page.getByLabel('Amount paid').fill('100')
    await expect(change(ben.page, '$105.00', '$5.00')).toBeVisible()
    await ben.page.getByLabel('Day it was paid').fill(dayFromNow(-3))
    await expect(dialog(ben.page)).toContainText('This completes the loan.')
  })
  await expect(balance(ben.page)).toHaveText(/Nothing left/)
})

test('a payment confirmed for a later day reaches the borrower, who has the day corrected', async ({ person }) => {
  const [borrower, lender] = await Promise.all([person('ana'), person('ben')])
  const params = { id: (await repayingLoan(borrower, lender, -4)).id, index: 0 }
  await borrower.api(loanMoveApi.paid, { params, body: { paidOn: dayFromNow(-4) } })
  await lender.api(loanMoveApi.confirm, { params, body: { paidOn: dayFromNow(-1), note: 'It came yesterday' } })
  const ana = borrower.page
  await button(ana, /Overdue/).click()
  await expect(ana.getByRole('heading', { name: 'Not received as marked' })).toBeInViewport()
  await expect(ana.getByText(/said: It came yesterday/)).toBeVisible()
  await shot(ana, 'mistake-later-day')

  await button(ana, 'Something is wrong').first().click()
  await ana.getByLabel('The right day').fill(dayFromNow(-4))
  await expect(change(ana, '$5.00', '$0.00')).toBeVisible()
  await submit(ana, 'Send correction')
  await lender.api(loanMoveApi['accept-correction'], { params })
  await expect(balance(ana)).toHaveText(/Nothing left/)
})
