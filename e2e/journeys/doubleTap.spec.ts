import type { Locator } from '@playwright/test'
import { loanApi } from '@slr/contract'
import { expect, test } from '../support'
import { repayingLoan } from '../support/loans'
import { addTrackerItem } from '../support/tracker'

/**
 * Taps twice at one spot.
 * The page makes the second tap itself, as soon as the first has had its effect, so a busy machine cannot delay it.
 */
const doubleTap = async (target: Locator, { across = 0.5 } = {}) => {
  await target.click({ trial: true })
  const reachedTheApp = await target.evaluate(async (element, share) => {
    const { left, top, width, height } = element.getBoundingClientRect()
    const page = element.ownerDocument
    const view = page.defaultView!
    const at = { clientX: left + width * share, clientY: top + height / 2, bubbles: true }
    const tap = () => {
      const hit = page.elementFromPoint(at.clientX, at.clientY)
      const isInApp = Boolean(hit?.closest('#root, [aria-modal]'))
      hit?.dispatchEvent(new view.MouseEvent('click', at))
      return isInApp
    }
    tap()
    await new Promise((resolve) => view.setTimeout(resolve, 150))
    return tap()
  }, across)
  // Which control lies under the finger depends on the layout, so none may be reached.
  expect(reachedTheApp).toBe(false)
}

for (const viewport of [{ width: 375, height: 667 }, { width: 360, height: 640 }]) {
  test(`a double tap on "Record a payment" only opens its dialog, at ${viewport.width}×${viewport.height}`, async ({ person, stack }) => {
    const [ana, ben] = await Promise.all([stack.signUp('ana'), person('ben', { viewport })])
    const { id } = await repayingLoan(ana, ben, 10)
    await ben.page.goto(`/app/loans/${id}`)
    await doubleTap(ben.page.getByRole('button', { name: 'Record a payment' }), { across: 0.7 })
    await ben.page.getByRole('dialog').getByRole('button', { name: 'Go back' }).click()
    expect(await ben.api(loanApi.get, { params: { id } })).toMatchObject({ state: 'repaying', payments: [] })
  })
}

test('a double tap brings back one item, and deletes one without opening a new one', async ({ person }) => {
  const { page } = await person('ana', { viewport: { width: 360, height: 640 } })
  await page.getByRole('tab', { name: 'Tracker' }).click()
  for (const title of ['Dinner', 'Tickets']) {
    await addTrackerItem(page, { title, amount: '20', due: '2099-01-31', choose: ['One-time'] })
    await page.getByRole('button', { name: `Mark ${title} done` }).click()
  }
  await page.getByRole('button', { name: 'Archive' }).click()
  const archived = page.getByRole('button', { name: /^Bring back/ })
  await expect(archived).toHaveCount(2)
  await doubleTap(archived.first())
  await page.getByRole('button', { name: 'Back', exact: true }).click()
  await expect(page.getByRole('button', { name: /^Mark .* done/ })).toHaveCount(1)

  await page.getByRole('button', { name: /\$20\.00/ }).click()
  await doubleTap(page.getByRole('button', { name: 'Delete' }))
  await page.getByRole('button', { name: 'Undo' }).click()
  await expect(page.getByRole('button', { name: /^Mark .* done/ })).toHaveCount(1)
})
