import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { expect } from '@playwright/test'
import { chatApi, loanApi } from '@slr/contract'
import { startStack } from '@slr/testkit'
import { photo } from '../support/checks'
import { launchFirefox } from '../support/engines/firefox'
import { openLine } from '../support/engines/line'
import { PATIENCE, personAt } from '../support/engines/person'
import { launchWebKit } from '../support/engines/webKit'
import { dayFromNow } from '../support/loans'
import { test } from '../support/scratch'

for (const [engine, launch] of Object.entries({ WebKit: launchWebKit, Firefox: launchFirefox })) {
  test(`${engine}: a newcomer follows a link, signs in, approves, pays with a photo and goes on offline`, async ({ folder, using }) => {
    const [line, deadEnd] = await Promise.all([using(openLine()), using(openLine())])
    const app = `http://127.0.0.1:${line.port}`
    const stack = await using(startStack({ PUBLIC_URL: app }))
    line.leadTo(stack.url)
    const ana = await stack.signUp('ana')
    const terms = { amountMinor: 30_000, currency: 'USD', startDate: dayFromNow(0), dueDate: dayFromNow(20), alreadyFunded: true }
    const { id, invite } = await ana.api(loanApi.create, { body: { role: 'lender', shareLink: true, ...terms } })
    const loan = () => ana.api(loanApi.get, { params: { id } })
    const ben = personAt(await using(launch({ home: folder, deadEndPort: deadEnd.port })))

    await test.step('the link', async () => {
      await ben.open(invite.url)
      await ben.sees('$300.00')
      await ben.shot(`${engine}-preview`)
      await ben.press('Continue in the browser')
    })

    await test.step('sign-in', async () => {
      await ben.type('Email address', 'ben@example.com')
      await ben.shot(`${engine}-sign-in`)
      await ben.press('Email me a link')
      await ben.sees('Check your email')
      await ben.open((await stack.mailbox.next('ben@example.com')).link)
      await ben.press('Continue')
      await ben.type('Username', 'ben')
      await ben.sees('@ben is available')
      await ben.press('Continue')
    })

    await test.step('approval', async () => {
      await ben.sees('@ana')
      await ben.shot(`${engine}-offer`)
      await ben.press('Approve')
      await expect.poll(loan, PATIENCE).toMatchObject({ state: 'repaying' })
    })

    await test.step('a payment with a photo large enough to be shrunk first', async () => {
      const file = path.join(folder, 'proof.jpg')
      await writeFile(file, (await photo('#5b8def', { width: 4800, height: 3600 })).buffer)
      await ben.press('Mark as paid')
      await ben.press('Photos: Proof')
      await ben.chooseFile(file)
      await ben.sees('Uploaded')
      await ben.shot(`${engine}-pay`)
      await ben.press('Mark as paid')
      await expect.poll(async () => (await loan()).payments, PATIENCE).toMatchObject([{ status: 'marked', files: [expect.anything()] }])
      await ben.holds('document.querySelector("[aria-label=\'Open Proof 1\'] img")?.naturalWidth > 0')
    })

    await test.step('a start with no network, and a message that waits for it', async () => {
      await ben.holds('navigator.serviceWorker.getRegistration().then((found) => found?.active?.state === "activated")')
      await ben.holds('Object.values(localStorage).some((kept) => kept.includes("paid_marked"))')
      line.cut()
      await ben.open(`${app}/app/loans/${id}`)
      await ben.sees('Offline')
      await ben.sees('$300.00')
      await ben.shot(`${engine}-offline`)
      await ben.press('Go to the conversation')
      await ben.type('Message', 'Sent it this morning.')
      await ben.press('Send')
      await ben.sees('Queued')
      line.leadTo(stack.url)
      await expect.poll(() => ana.api(chatApi.messages, { params: { id }, query: {} }), PATIENCE)
        .toMatchObject({ items: [{ text: 'Sent it this morning.' }] })
    })

    expect(await ben.errors()).toBeNull()
  })
}
