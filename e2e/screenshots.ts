import { mkdir, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { chromium, expect, type Locator } from '@playwright/test'
import sharp from 'sharp'
import { startServerProcess } from '@slr/testkit'
import { chromiumOnPath } from './support/chromium'

// Takes the README's pictures from a fresh demo.

const SETTLE_MS = 1000
const target = path.join(import.meta.dirname, '../docs/images')
const folder = await mkdtemp(path.join(tmpdir(), 'demo-'))
const demo = await startServerProcess({ DATA_DIR: folder, TZ: 'UTC' }, { args: ['demo'] })
const browser = await chromium.launch({ executablePath: chromiumOnPath() })

try {
  await mkdir(target, { recursive: true })
  await expect.poll(demo.output, { timeout: 60_000 }).toContain('/admin/sign-in')
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, locale: 'en-US', timezoneId: 'UTC' })
  const take = async (name: string, shown: Locator) => {
    await shown.first().waitFor()
    await page.mouse.move(0, 0)
    await sleep(SETTLE_MS)
    await sharp(await page.screenshot()).png({ palette: true }).toFile(path.join(target, `${name}.png`))
  }

  await page.goto(/http\S+token=\S+/.exec(demo.output())?.[0] ?? '')
  await page.getByRole('button', { name: /^Continue/ }).click()
  const loan = page.getByRole('button', { name: /@ben.*Repaying|@ben.*Overdue/s })
  await take('loans', loan)
  await loan.first().click()
  await take('loan', page.getByText('Installments'))
  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('tab', { name: 'Rent' }).click()
  await take('rent', page.locator('img:visible'))
  await page.getByRole('tab', { name: /^Inbox/ }).click()
  await take('inbox', page.getByRole('heading', { name: 'Inbox' }))
} finally {
  await browser.close()
  await demo.stop()
  await rm(folder, { recursive: true })
}
