import { expect, type Page } from '@playwright/test'
import type { Stack } from '@slr/testkit'

export const desk = { viewport: { width: 1360, height: 820 }, isMobile: false, hasTouch: false }

/** Makes a new reviewer with the staff command, and signs them in to the console by its mailed link. */
export const enterConsole = async (stack: Stack, page: Page, name = 'rita') => {
  const reviewer = await stack.signUp(name)
  await stack.staff('grant-reviewer', reviewer.email)
  await page.goto('/admin/')
  await page.getByLabel('Email address').fill(reviewer.email)
  await page.getByRole('button', { name: 'Send link' }).click()
  await page.goto((await stack.mailbox.next(reviewer.email)).link)
  await page.getByRole('button', { name: 'Sign in' }).click()
  await expect(page.getByRole('heading', { name: 'Review queue' })).toBeVisible()
  return reviewer
}
