import { chatApi } from '@slr/contract'
import { expect, expectAccessible, goOffline, photo, shot, test } from '../support'
import { askForLoan } from '../support/push'

test('Check 12: a message written offline is queued, then delivered on reconnect', async ({ person }) => {
  const [ana, ben] = await Promise.all([person('ana'), person('ben')])
  const { id } = await askForLoan(ana, ben)
  for (const { page } of [ana, ben]) {
    await page.goto(`/app/loans/${id}`)
    await expect(page.getByRole('button', { name: /^Chat/ })).toBeVisible()
  }
  const write = async ({ page }, text) => {
    await page.getByRole('textbox', { name: 'Message' }).fill(text)
    await page.getByRole('button', { name: 'Send', exact: true }).click()
  }

  await goOffline(ana.page)
  await expect(ana.page.getByText('Offline', { exact: true }).filter({ visible: true })).toBeVisible()
  await ana.page.getByRole('button', { name: /^Chat/ }).click()
  const texts = ['Could you take a look?', 'It is for the boiler.', 'Thank you!']
  for (const text of texts) {
    await write(ana, text)
  }
  await expect(ana.page.getByText('Queued')).toHaveCount(3)
  expect((await ben.api(chatApi.messages, { params: { id }, query: {} })).items).toEqual([])
  await shot(ana.page, 'chat-queued')

  // The app is closed with the three still waiting. Chromium may give a page its network back as it leaves, so some can go then.
  await ana.page.goto('about:blank')
  await ana.page.context().setOffline(false)
  await ana.page.goto(`/app/chats/${id}`)

  await expect(ben.page.getByRole('button', { name: 'Chat 3 unread messages' })).toBeVisible()
  await expect(ana.page.getByText('Queued')).toHaveCount(0)
  expect((await ben.api(chatApi.messages, { params: { id }, query: {} })).items.map(({ text }) => text).reverse()).toEqual(texts)

  await ben.page.getByRole('button', { name: /^Chat/ }).click()
  await expect(ben.page.getByText('New messages')).toBeVisible()
  await ben.page.getByRole('button', { name: 'Add a photo' }).click()
  const chooser = ben.page.waitForEvent('filechooser')
  await ben.page.getByRole('button', { name: 'Photos: Photo' }).click()
  await (await chooser).setFiles(await photo())
  await write(ben, 'This one?')
  await expect(ana.page.getByText('This one?')).toBeVisible()

  // Without a restart, the reconnection alone delivers.
  await goOffline(ana.page)
  await expect(ana.page.getByRole('status').getByText('Offline')).toBeVisible()
  await write(ana, 'Yes, that one.')
  await expect(ana.page.getByText('Queued')).toBeVisible()
  await ana.page.context().setOffline(false)
  await expect(ben.page.getByText('Yes, that one.')).toBeVisible()
  await expectAccessible(ben.page)
  await shot(ben.page, 'chat')
})
