import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import type { Page } from '@playwright/test'
import { rentalApi } from '@slr/contract'
import { startStack } from '@slr/testkit'
import { projectFile } from '../../backend/src/config/paths'
import { test as base, expect, expectAccessible, photo, shot } from '../support'
import { doorCode, postBike, signAgreement } from '../support/rentals'

let shiftFile = ''

const travelTo = (day: string) => {
  writeFileSync(`${shiftFile}.next`, String(Date.parse(`${day}T12:00:00Z`) - Date.now()))
  renameSync(`${shiftFile}.next`, shiftFile)
}

/** Its server lives on whichever day the test has travelled to. */
const test = base.extend({
  stack: async ({ browser: _ }, use) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'slr-clock-'))
    shiftFile = path.join(folder, 'shift')
    travelTo('2035-01-10')
    const preload = JSON.stringify(projectFile('e2e/support/shiftedClock.cjs'))
    const stack = await startStack({ NODE_OPTIONS: `--require ${preload}`, CLOCK_SHIFT_FILE: shiftFile })
    await use(stack)
    await stack.stop()
    rmSync(folder, { recursive: true })
  },
})

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).first().click()
const dialog = (page: Page) => page.getByRole('dialog')
const answer = async (page: Page, name: string) => {
  await dialog(page).getByRole('button', { name, exact: true }).click()
  await expect(dialog(page)).toHaveCount(0)
}
const reached = (page: Page, step: string) => expect(page.getByRole('heading', { name: `${step}, done` })).toBeVisible()
const shows = (page: Page, text: string | RegExp) => expect(page.getByText(text).last()).toBeVisible()

const addPhoto = async (page: Page, colour: string) => {
  const chooser = page.waitForEvent('filechooser')
  await press(page, 'Photos: Photos (optional)')
  await (await chooser).setFiles(await photo(colour))
  await shows(page, 'Uploaded')
}

const room = {
  type: 'place',
  title: 'Room with a balcony',
  priceMinor: 65_000,
  depositMinor: 65_000,
  period: 'month',
  billing: 'each_period',
  rentDay: 1,
  lateFeeMinor: 2000,
  graceDays: 3,
} as const

test('a year’s tenancy, with a mid-month start, a late month, an extension and a disputed deposit', async ({ person }) => {
  test.slow()
  const [olga, remy] = await Promise.all([person('olga'), person('remy')])
  let [owner, renter] = [olga.page, remy.page]
  const listing = await postBike(olga, room)
  let id = ''

  // Months pass, and sessions with them.
  const returnOn = async (day: string) => {
    await Promise.all([owner.close(), renter.close()])
    travelTo(day)
    ;[{ page: owner }, { page: renter }] = await Promise.all([person(olga), person(remy)])
    await Promise.all([owner, renter].map((page) => page.goto(`/app/rentals/${id}`)))
  }

  await test.step('only the first part month and the deposit come before the keys', async () => {
    await renter.goto(`/app/listings/${listing.id}/request?startDate=2035-01-15&endDate=2036-02-01`)
    await shows(renter, '$356.45')
    await shot(renter, 'tenancy-request')
    await press(renter, 'Send request')
    await shows(renter, /to answer\.$/)
    const [rental] = (await olga.api(rentalApi.list, {})).items
    id = rental?.id ?? ''

    await owner.goto(`/app/rentals/${id}`)
    await press(owner, 'Approve')
    await reached(owner, 'Approved')
    await signAgreement(remy, { id, termsVersion: 1 })
    await signAgreement(olga, { id, termsVersion: 1 })
    await press(renter, 'Mark as paid')
    await shot(renter, 'tenancy-pay')
    await answer(renter, 'Send')
    await press(owner, 'Confirm payment')
    await shows(owner, 'Did $1,006.45 arrive?')
    await answer(owner, 'Confirm payment')
    await shows(renter, doorCode)
  })

  await test.step('an early handover is asked about, and the room’s condition is noted', async () => {
    await press(owner, 'Record handover')
    await shows(owner, /The rental starts in 5 days/)
    await answer(owner, 'Record handover')
    await press(renter, 'Yes, I have it')
    await press(owner, 'Add photos or a note')
    await owner.getByLabel('Note (optional)').fill('Walls freshly painted.')
    await addPhoto(owner, '#d9b38c')
    await answer(owner, 'Add photos or a note')

    await expect(renter.getByRole('heading', { name: 'Next rent' })).toBeVisible()
    await renter.reload()
    await shows(renter, 'Walls freshly painted.')
    await shot(renter, 'tenancy-running')
    await expectAccessible(renter)
  })

  await test.step('February is paid late, with its fee, and gets a receipt', async () => {
    await returnOn('2035-02-06')
    await shows(renter, 'Rent overdue')
    await shows(renter, doorCode)
    await shot(renter, 'tenancy-late')
    await press(renter, 'Mark as paid')
    await expect(renter.getByLabel('Amount paid')).toHaveValue('670.00')
    await answer(renter, 'Mark as paid')
    await expect(owner.getByRole('button', { name: 'Confirm', exact: true })).toBeVisible()
    await shot(owner, 'tenancy-confirm')
    await press(owner, 'Confirm')
    await answer(owner, 'Confirm')

    await press(renter, /^Rent, Feb 1 – Feb 28, 2035, \$670\.00/)
    await shot(renter, 'tenancy-period')
    const download = renter.waitForEvent('download')
    await press(renter, 'Rent receipt')
    expect((await download).suggestedFilename()).toBe('receipt-2035-02-01.pdf')
    await answer(renter, 'Close')
  })

  await test.step('the tenant asks for two more weeks, and pays the rest ahead', async () => {
    await press(renter, 'Change the end')
    await dialog(renter).getByLabel('Day of return').fill('2036-02-15')
    await answer(renter, 'Propose')
    await shows(owner, '$8,156.45 → $8,470.24')
    await shot(owner, 'tenancy-proposal')
    await press(owner, 'Accept')
    // A form that opens before the new terms have arrived is refused as out of date.
    await shows(owner, /\$7,463\.79 left in all/)
    await press(owner, 'Record a payment')
    await press(owner, 'All of the $7,463.79')
    await answer(owner, 'Record a payment')
    await expect(renter.getByRole('heading', { name: 'Next rent' })).toHaveCount(0)
  })

  await test.step('they disagree about the deposit, and it closes with both positions', async () => {
    await returnOn('2036-02-15')
    await press(renter, 'Mark returned')
    await renter.getByLabel('Note (optional)').fill('One mark by the door.')
    await addPhoto(renter, '#8cb3d9')
    await answer(renter, 'Mark returned')

    await press(owner, 'Close rental')
    await owner.getByLabel('Amount kept').fill('120')
    await owner.getByLabel('Reason').fill('Repainting one wall.')
    await shot(owner, 'tenancy-close')
    await answer(owner, 'Send')

    await shows(renter, '$530.00')
    await shot(renter, 'tenancy-deposit')
    await expectAccessible(renter)
    await press(renter, 'Disagree')
    await renter.getByLabel('Note (optional)').fill('That is ordinary wear.')
    await answer(renter, 'Disagree')
    await reached(owner, 'Closed')
    await shows(owner, 'The renter disagreed')
    await shot(owner, 'tenancy-closed')
  })
})
