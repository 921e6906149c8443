import path from 'node:path'
import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'
import sharp from 'sharp'

/** Fails on any serious or critical accessibility fault of what the page now shows. */
export const expectAccessible = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode().analyze()
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
  expect(serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`))).toEqual([])
}

/** Saves a screenshot in the folder that `SHOTS` names, and does nothing without one. */
export const shot = async (page: Page, name: string) => {
  if (process.env.SHOTS) {
    await page.screenshot({ path: path.resolve(process.env.SHOTS, `${name}.png`), animations: 'disabled' })
  }
}

/** A plain JPEG, in the form that `setFiles` takes. Its `buffer` suits an upload through the API. */
export const photo = async (background = '#5b8def', size = { width: 900, height: 600 }) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp({ create: { ...size, channels: 3, background } }).jpeg().toBuffer(),
})
