import { expect, type Locator, type Page } from '@playwright/test'
import type { Client } from '@slr/client'
import { documentApi, listingApi, type BodyInput } from '@slr/contract'
import { photo } from './checks'

export const postListing = async ({ api }: { api: Client }, fields: Partial<BodyInput<typeof listingApi.create>> = {}) => {
  const { storageKey } = await api(documentApi.upload, { body: { kind: 'other' }, file: (await photo()).buffer })
  const usual = { type: 'place', title: 'Garden studio', priceMinor: 5000, currency: 'USD', period: 'day', locationText: 'Lyon' } as const
  return api(listingApi.create, { body: { ...usual, photoKeys: [storageKey], ...fields } })
}

/** Picks one photo of each colour in the listing editor, and waits until they are all in. */
export const addPhotos = async (page: Page, ...colours: string[]) => {
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Photos: Add photos' }).click()
  await (await chooser).setFiles(await Promise.all(colours.map((colour) => photo(colour))))
  await expect(page.getByRole('radio', { name: /^Photo \d+ of/ })).toHaveCount(colours.length)
}

/** Whether the browser has drawn the picture, and not only its frame. */
export const expectPictureLoaded = (picture: Locator) =>
  expect.poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0)
