import sharp from 'sharp'
import { expect, photo, shot, test } from '../support'
import { repayingLoan } from '../support/loans'

const text = (width: number, height: number, lines: number) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${Array.from(
        { length: lines },
        (_, n) =>
          `<text x="60" y="${(n + 1) * 80}" font-size="38" font-family="sans-serif">Transfer ${n}: 1,386.09 EUR, ref. 6890 3358</text>`,
      ).join('')}</svg>`,
    ),
  )
    .png()
    .toBuffer()

test('dark text on a transparent page is shown on white, and a long screenshot at the screen’s width', async ({ person, stack }) => {
  const ana = await person('ana')
  const { page } = ana
  await stack.staff('grant-pro', ana.username)
  await page.goto(`/app/chats/support-${ana.id}`)

  for (const [name, buffer] of [['page', await text(2480, 3508, 40)], ['long', await text(1080, 16_000, 199)]] as const) {
    await page.getByRole('button', { name: 'Add a photo' }).click()
    const chooser = page.waitForEvent('filechooser')
    await page.getByRole('button', { name: /^Photos/ }).click()
    await (await chooser).setFiles({ name: `${name}.png`, mimeType: 'image/png', buffer })
    await expect(page.getByText('Uploaded')).toBeVisible()
    const served = page.waitForResponse(/\/documents\/.*\/file/)
    await page.getByRole('button', { name: 'Send', exact: true }).click()
    const stored = sharp(await (await served).body())
    expect((await stored.stats()).dominant.r).toBeGreaterThan(240)
    expect((await stored.metadata()).width).toBeGreaterThanOrEqual(540)
  }

  await page.getByRole('button', { name: /^Open/ }).first().click()
  const picture = page.getByRole('dialog').getByRole('img').first()
  await expect.poll(async () => (await picture.boundingBox())?.height).toBeGreaterThan(5000)
  await shot(page, 'long-screenshot')
})

test('a dialog asks before its button, Escape or the browser’s Back drops a proof', async ({ person, stack }) => {
  const [ana, ben] = await Promise.all([person('ana'), stack.signUp('ben')])
  const { page } = ana
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last().click()
  const { id } = await repayingLoan(ana, ben, 10)
  await press(/Repaying|Overdue/)
  await page.getByRole('button', { name: 'Mark as paid' }).first().click()
  const chooser = page.waitForEvent('filechooser')
  await press(/^Photos/)
  await (await chooser).setFiles(await photo())
  await expect(page.getByText('Uploaded')).toBeVisible()

  for (const leave of [() => press('Go back'), () => page.keyboard.press('Escape'), () => page.goBack()]) {
    await leave()
    await press('Keep editing')
    await expect(page.getByText('Keep editing')).toHaveCount(0)
    await expect(page.getByText('Uploaded')).toBeVisible()
    await expect(page).toHaveURL(new RegExp(id))
  }
  await page.goBack()
  await press('Discard')
  await expect(page).toHaveTitle(/^Loans · /)
  await expect(page.getByRole('dialog')).toHaveCount(0)
})
