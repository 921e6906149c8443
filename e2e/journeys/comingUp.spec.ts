import { readFile } from 'node:fs/promises'
import { expect, expectAccessible, goOffline, shot, test } from '../support'
import { dayFromNow, repayingLoan } from '../support/loans'

test('Coming up adds what is owed and awaited, opens offline and saves a calendar', async ({ person, stack }) => {
  const [ana, ben] = await Promise.all([stack.signUp('ana'), stack.signUp('ben')])
  await repayingLoan(ana, ben, -4, { title: 'Boiler repair' })
  await repayingLoan(ana, ben, 12)
  await repayingLoan(ben, ana, 3, { currency: 'EUR', amountMinor: 45_000, title: 'Concert tickets', startDate: dayFromNow(-1) })
  const { page } = await person(ana)
  await expect(page.getByText(/^\$205.00 to pay by/)).toBeVisible()
  await shot(page, 'loans-coming-up')

  await goOffline(page)
  await page.getByRole('button', { name: /Coming up/ }).click()
  await expect(page.getByRole('button', { name: /Was due on|Due on/ }))
    .toHaveText([/Boiler repair\$105.00/, /Concert tickets€450.00/, /\$100.00/])
  await expectAccessible(page)
  await shot(page, 'coming-up')
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: 'Save to calendar' }).click()])
  expect(download.suggestedFilename()).toBe('coming-up.ics')
  expect(await readFile(await download.path(), 'utf8')).toContain(`DTSTART;VALUE=DATE:${dayFromNow(12).replaceAll('-', '')}\r\n`)

  const french = await person(ana, { locale: 'fr-FR', colorScheme: 'dark', viewport: { width: 360, height: 640 } })
  await french.page.getByRole('button', { name: /À venir/ }).click()
  await expect(french.page.getByRole('heading', { name: 'En retard', exact: true })).toBeVisible()
  await shot(french.page, 'coming-up-french')
})
