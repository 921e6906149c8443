import { readFile } from 'node:fs/promises'
import { expect, expectAccessible, photo, shot, test } from '../support'
import { addPhoto, dayFromNow, installmentRows, makeMove } from '../support/loans'

test('two people take a loan from request to completed, with a late fee, photo proof and new terms', async ({ person }) => {
  const [{ page: ana }, { page: ben, username }] = await Promise.all([person('ana'), person('ben')])

  await test.step('Ana asks, and a mistake loses nothing', async () => {
    await ana.getByRole('button', { name: 'Request money' }).click()
    await ana.getByLabel('Username', { exact: true }).fill('nobody_at_all')
    await ana.getByLabel('Amount', { exact: true }).fill('300,00')
    await ana.getByLabel('What it is for').fill('Bike repair')
    await ana.getByRole('radio', { name: 'Installments' }).click()
    await ana.getByRole('button', { name: 'Start date' }).click()
    await ana.getByLabel('Start date').fill(dayFromNow(-11))
    await ana.getByLabel('Number of installments').fill('3')
    await ana.getByRole('radio', { name: 'Weekly' }).click()
    await ana.getByRole('button', { name: 'Late fee' }).click()
    await ana.getByLabel('Late fee').fill('5')
    await ana.getByLabel('Grace days').fill('2')
    await expect(ana.getByText('$105.00 would be overdue at once')).toBeVisible()
    await ana.getByRole('button', { name: 'Send request' }).click()
    await expect(ana.getByLabel('Username', { exact: true })).toHaveAttribute('aria-invalid', 'true')
    await ana.getByLabel('Username', { exact: true }).fill(username)
    await ana.getByRole('button', { name: 'Send request' }).click()
  })

  await test.step('the money changes hands', async () => {
    await ben.getByRole('button', { name: /Pending/ }).click()
    await ben.getByRole('button', { name: 'Approve' }).click()
    await makeMove(ben, 'Mark as sent', () => expect(ben.getByText('Move the schedule', { exact: true })).toBeVisible())
    await makeMove(ana, 'Mark as received')
    await expect(installmentRows(ana).first()).toHaveAccessibleName(/\$105\.00, Overdue/)
    await expectAccessible(ana)
    await shot(ana, 'loan-overdue')
  })

  await test.step('a part payment, with proof, explains what is left', async () => {
    await makeMove(ana, 'Mark as paid', async () => {
      await ana.getByLabel('Amount paid').fill('40')
      await addPhoto(ana, 'Proof', await photo())
      await shot(ana, 'loan-pay')
    })
    await expect(ben.getByRole('button', { name: 'Open Proof 1' })).toBeVisible()
    await shot(ben, 'loan-confirm')
    await makeMove(ben, 'Confirm')
    await installmentRows(ana).filter({ hasText: '$65.00' }).click()
    await expect(ana.getByRole('dialog')).toContainText(/\$100\.00due .+\+ \$5\.00late fee, added .+− \$40\.00paid .+Left to pay\$65\.00/)
    await shot(ana, 'loan-explained')
    await ana.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).last().click()
  })

  await test.step('both agree on new dates, and the fee stays', async () => {
    await ana.getByRole('button', { name: 'Propose new terms' }).click()
    await ana.getByLabel('Number of installments').fill('4')
    await shot(ana, 'loan-revise')
    await ana.getByRole('button', { name: 'Send proposal' }).click()
    await expect(ben.getByRole('group', { name: 'Schedule' }).getByText(/^\$(70|65)\.00$/)).toHaveText([
      '$70.00',
      '$65.00',
      '$65.00',
      '$65.00',
    ])
    await shot(ben, 'loan-proposal')
    await ben.getByRole('button', { name: 'Accept', exact: true }).click()
    await expect(installmentRows(ana)).toHaveText([/\$70\.00/, /\$65\.00/, /\$65\.00/, /\$65\.00/])
  })

  await test.step('the rest completes it, and the statement agrees', async () => {
    await makeMove(ana, 'Mark as paid', () => ana.getByRole('button', { name: 'Pay all $265.00' }).click())
    await makeMove(ben, 'Confirm')
    await expect(ana.getByText('$305.00 of $305.00 repaid').filter({ visible: true })).toBeVisible()
    await expect(ana.getByText('Completed', { exact: true }).filter({ visible: true })).toBeVisible()

    const saved = async (name: RegExp) => {
      const download = ana.waitForEvent('download')
      await ana.getByRole('button', { name }).click()
      return readFile(await (await download).path(), 'utf8')
    }
    expect(await saved(/Spreadsheet/)).toContain(`balance,${dayFromNow(0)},,0.00,USD`)
    expect(await saved(/Statement/)).toMatch(/^%PDF-/)
  })
})
