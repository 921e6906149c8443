import { documentApi, loanApi, loanMoveApi } from '@slr/contract'
import { loanRequest } from '@slr/testkit/loans'
import { expect, photo, shot, test } from '../support'
import { button, repayingLoan, shown } from '../support/loans'

test.use({ ownServer: { FILE_QUOTA_MB: '10' } })

const pdf = (megabytes: number) => Buffer.from(`%PDF-1.4\n1 0 obj\n${'x'.repeat(megabytes * 1024 * 1024 - 100)}\nendobj\n%%EOF\n`)

test('the room for files shows on Profile, and beside an upload before it runs out', async ({ person, stack }) => {
  const [ana, ben] = await Promise.all([person('ana'), stack.signUp('ben')])
  const { page } = ana
  const { id } = await repayingLoan(ana, ben, 10)
  await ana.api(documentApi.upload, { body: { kind: 'other' }, file: pdf(9) })
  await page.goto('/app/profile')
  await shown(page, '9 of 10 MB used').scrollIntoViewIfNeeded()
  await shot(page, 'files-profile')

  await page.goto(`/app/loans/${id}`)
  await button(page, 'Mark as paid').click()
  const add = async (source: RegExp, file: Awaited<ReturnType<typeof photo>>) => {
    const chooser = page.waitForEvent('filechooser')
    await button(page, source).click()
    await (await chooser).setFiles(file)
  }
  await add(/^Photos:/, await photo())
  await expect(page.getByText(/^(9|10) of 10 MB used$/)).toBeVisible()
  await add(/^PDF:/, { name: 'statement.pdf', mimeType: 'application/pdf', buffer: pdf(2) })
  await page.getByText(/^Your files fill your 10 MB/).scrollIntoViewIfNeeded()
  await shot(page, 'files-full')
})

test('an ended request is hidden, and a tap brings it back', async ({ person, stack }) => {
  const [ana, ben] = await Promise.all([stack.signUp('ana'), person('ben')])
  const { page } = ben
  const params = { id: (await ana.api(loanApi.create, { body: { ...loanRequest(ben), title: 'Unwanted' } })).id }
  await ana.api(loanMoveApi.cancel, { params, body: {} })
  await page.goto('/app/loans')
  const row = page.getByText(/Unwanted/).filter({ visible: true })
  await row.click()
  await button(page, 'Hide from my list').scrollIntoViewIfNeeded()
  await shot(page, 'hide-request')
  await button(page, 'Hide from my list').click()
  await expect(row).toHaveCount(0)
  await shown(page, 'Tap to undo').click()
  await expect(row).toHaveCount(1)
})
