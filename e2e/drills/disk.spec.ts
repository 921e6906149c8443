import { execFileSync } from 'node:child_process'
import { randomBytes, randomUUID } from 'node:crypto'
import { createReadStream, createWriteStream } from 'node:fs'
import { rm, statfs } from 'node:fs/promises'
import path from 'node:path'
import { pipeline } from 'node:stream/promises'
import { expect } from '@playwright/test'
import { documentApi, loanApi, loanMoveApi, MAX_FILE_BYTES, pathOf } from '@slr/contract'
import { openMailbox, signUp, startServerProcess } from '@slr/testkit'
import { loanRequest } from '@slr/testkit/loans'
import { test } from '../support/scratch'

const MEGABYTE = 1024 * 1024
const SLOWLY = { timeout: 300_000, intervals: [500] }

test('uploads stop before the disk is full, and a disk that fills anyway loses nothing', async ({ folder, using }) => {
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=1500m', 'none', folder])
  await using({ stop: () => execFileSync('umount', ['--lazy', folder]) })
  const mailbox = await using(openMailbox())
  const server = await using(startServerProcess({ DATA_DIR: folder, SMTP_URL: mailbox.url }))
  const [ana, ben] = [await signUp(server.url, mailbox, 'ana'), await signUp(server.url, mailbox, 'ben')]
  const { id } = await ana.api(loanApi.create, { body: { ...loanRequest(ben), alreadyFunded: true } })
  await ben.api(loanMoveApi.approve, { params: { id }, body: {} })

  let paid = 0
  let key = randomUUID()
  /** As the app does, it keeps its key until a payment is acknowledged. */
  const pay = async () => {
    const { status } = await fetch(server.url + pathOf(loanMoveApi.paid, { id, index: '0' }), {
      method: 'POST',
      headers: { authorization: `Bearer ${ana.accessToken}`, 'content-type': 'application/json', 'idempotency-key': key },
      body: JSON.stringify({ amountMinor: 1 }),
    })
    expect([200, 503]).toContain(status)
    if (status === 200) {
      paid += 1
      key = randomUUID()
    }
    return status
  }

  const file = Buffer.concat([Buffer.from('%PDF-1.4\n1 0 obj\n'), randomBytes(MAX_FILE_BYTES - 64), Buffer.from('\nendobj\n%%EOF\n')])
  const uploaded = []
  const upload = () => ana.api(documentApi.upload, { body: { kind: 'proof' }, file })
    .then((document) => uploaded.push(document) && 200, ({ status }) => status)

  await test.step('one account uploads until it is refused, and records go on', async () => {
    await expect.poll(upload, { ...SLOWLY, intervals: [0] }).toBe(413)
    expect(server.output()).toContain('nearly full')
    const { bavail, bsize } = await statfs(folder)
    expect(bavail * bsize).toBeGreaterThan(300 * MEGABYTE)
    expect(await pay()).toBe(200)
  })

  await test.step('another program takes the rest, and the server is back by itself once there is room', async () => {
    const filler = path.join(folder, 'filler')
    const fill = () => expect(pipeline(createReadStream('/dev/zero'), createWriteStream(filler, { flags: 'a' }))).rejects.toThrow('ENOSPC')
    await expect.poll(() => fill().then(pay), SLOWLY).toBe(503)
    await rm(filler)
    await expect.poll(pay, SLOWLY).toBe(200)
  })

  expect((await ben.api(loanApi.get, { params: { id } })).payments).toHaveLength(paid)
  expect(uploaded.length).toBeGreaterThan(0)
  for (const params of uploaded) {
    expect(file.equals(await ana.api(documentApi.file, { params }))).toBe(true)
  }
  console.log(`${uploaded.length} uploads, ${paid} payments`)
})
