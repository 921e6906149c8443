import { expect, type Page } from '@playwright/test'

/** Presses Back, and waits for the browser's history, which follows the screen in its own time. */
export const goBack = async (page: Page) => {
  const here = page.url()
  await page.getByRole('button', { name: 'Back', exact: true }).click()
  await page.waitForURL(({ href }) => href !== here)
}

/** The icon font is the last file of the first load. */
export const iconsLoaded = (page: Page) =>
  expect.poll(() => page.evaluate('[...document.fonts].some(({ status }) => status === "loaded")'), { timeout: 30_000 }).toBe(true)

/** Waits until the app has the copy of itself from which it starts with no network. */
export const offlineStartReady = (page: Page) =>
  expect
    .poll(() => page.evaluate('navigator.serviceWorker.getRegistration().then((found) => found?.active?.state)'), { timeout: 30_000 })
    .toBe('activated')

/** Cuts the network once the first load is whole. */
export const goOffline = async (page: Page) => {
  await iconsLoaded(page)
  await page.context().setOffline(true)
}
