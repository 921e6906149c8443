import { once } from 'node:events'
import { expect } from '@playwright/test'
import { WebSocket } from 'ws'
import { createClient } from '@slr/client'
import { authApi, documentApi, loanApi, loanMoveApi, userApi } from '@slr/contract'
import { addDays } from '@slr/rules'
import { startServerProcess, startStack } from '@slr/testkit'
import { test } from '../support/scratch'

const listen = async (url, token) => {
  const frames = []
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`).on('message', (data) => frames.push(JSON.parse(String(data))))
  const closed = once(socket, 'close').then(([code]) => code)
  const send = (frame) => socket.send(JSON.stringify(frame))
  const sees = (frame) => expect.poll(() => frames, { intervals: [20] }).toContainEqual(expect.objectContaining(frame))
  await once(socket, 'open')
  send({ type: 'auth', token })
  await sees({ type: 'ready' })
  return { send, sees, closed }
}

test('two servers that share only a database act as one', async ({ folder, using }) => {
  const one = await using(startStack({ SECRET_KEY: 'a key that only this test ever uses', RATE_LIMIT_FACTOR: '1' }))
  const other = await using(startServerProcess({ ...one.settings, DATA_DIR: folder, PUBLIC_URL: one.url }))
  const [ana, ben] = await Promise.all([one.signUp('ana'), one.signUp('ben')])
  const anaElsewhere = createClient(other.url, ana.accessToken)
  const [anasLine, bensLine] = await Promise.all([listen(one.url, ana.accessToken), listen(other.url, ben.accessToken)])

  const threadId = await test.step('a write sent to both with one key has one effect', async () => {
    const startDate = new Date().toISOString().slice(0, 10)
    const body = {
      role: 'lender',
      counterpartyUsername: 'ben',
      amountMinor: 100,
      currency: 'EUR',
      startDate,
      dueDate: addDays(startDate, 90),
    } as const
    const [first, twin] = await Promise.all(
      [ana.api, anaElsewhere].map((api) => api(loanApi.create, { body, headers: { 'idempotency-key': 'offer' } })),
    )
    expect(twin).toEqual(first)
    expect((await ben.api(loanApi.list)).items).toHaveLength(1)
    return first.id
  })

  await test.step('a socket on one hears what happens on the other', async () => {
    await bensLine.sees({ type: 'inbox', refId: threadId })
    await ben.api(loanMoveApi.approve, { params: { id: threadId } })
    bensLine.send({ type: 'send', threadId, clientId: 'a', text: 'Thank you' })
    await anasLine.sees({ type: 'message', message: expect.objectContaining({ text: 'Thank you' }) })
  })

  await test.step('an encrypted file that one stored opens on the other', async () => {
    const file = Buffer.from('%PDF-1.4\n1 0 obj\n<< /Title (Passport) >>\nendobj\n%%EOF\n')
    const { id } = await ana.api(documentApi.upload, { body: { kind: 'id' }, file })
    expect(await anaElsewhere(documentApi.file, { params: { id } })).toEqual(file)
  })

  await test.step('both count toward one rate limit', async () => {
    const statuses = []
    for (let guess = 0; guess < 12; guess++) {
      const api = createClient([one, other][guess % 2].url)
      statuses.push(await api(authApi.verifyCode, { body: { email: ana.email, code: '00000000' } }).catch(({ status }) => status))
    }
    expect(statuses).toEqual([...Array(10).fill(401), 429, 429])
  })

  await test.step('a new name and a sign-out on one reach what the other has cached', async () => {
    await ana.api(userApi.update, { body: { displayName: 'Ana Example' } })
    await expect.poll(async () => (await anaElsewhere(userApi.me)).displayName).toBe('Ana Example')
    await one.api(authApi.signOut, { body: { refreshToken: ben.refreshToken } })
    expect(await bensLine.closed).toBe(4401)
    await expect(createClient(other.url, ben.accessToken)(userApi.me)).rejects.toMatchObject({ status: 401 })
  })
})
