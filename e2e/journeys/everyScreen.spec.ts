import { gzipSync } from 'node:zlib'
import { expect, expectAccessible, iconsLoaded, shot, test } from '../support'
import { settled, startDemo, tour } from '../support/tour'

test('every screen passes axe and fits a small phone, with a clean log', async ({ visitor }) => {
  test.slow()
  const demo = await startDemo()
  const page = await visitor({ viewport: { width: 360, height: 740 } })
  try {
    await page.goto(demo.link)
    await page.getByRole('button', { name: 'Continue' }).click()
    await tour(page, (screen, control) => test.step(screen, async () => {
      await control.click()
      await settled(page)
      await expectAccessible(page)
      const clipped = await page.getByRole('button').evaluateAll((buttons) => buttons
        .filter((button) => !button.closest('[aria-roledescription=carousel]'))
        .filter((button) => button.getBoundingClientRect().right > innerWidth + 1)
        .map((button) => button.ariaLabel ?? button.textContent))
      expect(clipped).toEqual([])
      await shot(page, `tour-${screen}`)
    }))
  } finally {
    await page.goto('about:blank')
    await demo.stop()
  }
})

test('the first load is under 900 KB even with gzip alone', async ({ page }) => {
  const bodies = []
  page.on('response', (response) => response.url().includes('/app/') && bodies.push(response.body()))
  await page.goto('/app/')
  await expect(page.getByLabel('Email address')).toBeVisible()
  await iconsLoaded(page)
  const sizes = (await Promise.all(bodies)).map((body) => gzipSync(body, { level: 9 }).length)
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(900_000)
})

test('a form brings a missing field into sight, and asks before it is left', async ({ person }) => {
  const { page } = await person('ana', { viewport: { width: 360, height: 500 } })
  await page.getByRole('button', { name: 'Request money' }).click()
  await page.getByRole('radio', { name: 'Share link' }).click()
  await page.getByLabel('Amount', { exact: true }).fill('25')
  await page.getByRole('radio', { name: 'Installments' }).click()
  await page.getByRole('radio', { name: 'Not yet' }).click()
  await page.getByRole('button', { name: /^(Send|Create)/ }).click()
  await expect(page.getByLabel('Number of installments')).toBeInViewport()
  await expect(page.getByRole('alert')).toBeInViewport()

  await page.goBack()
  await page.getByRole('button', { name: 'Keep editing' }).click()
  await expect(page.getByLabel('Amount', { exact: true })).toHaveValue('25')
  await expect(page).toHaveTitle(/^Request money · /)
  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: 'Discard' }).click()
  await expect(page.getByText('No loans yet')).toBeVisible()
  await expect(page).toHaveTitle(/^Loans · /)
})
