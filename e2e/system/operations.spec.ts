import { once } from 'node:events'
import { gzipSync } from 'node:zlib'
import { expect } from '@playwright/test'
import sharp from 'sharp'
import { WebSocket } from 'ws'
import { authApi, badgeApi, documentApi, inboxApi, userApi } from '@slr/contract'
import { freePort, startStack } from '@slr/testkit'
import { photo } from '../support/checks'
import { test } from '../support/scratch'

// Generous, for a loaded machine. A server that waits for more of a refused request never answers.
const LONGEST_ANSWER = 20_000

const statusOf = async (url, init?) => {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(LONGEST_ANSWER) })
  await response.arrayBuffer()
  return response.status
}

test('reports metrics on its own port only, and rides out the loss of its database', async ({ using }) => {
  const METRICS_PORT = String(await freePort())
  const stack = await using(startStack({ METRICS_PORT }))
  const metrics = async () => (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text()
  const ana = await stack.signUp('ana', { displayName: 'Ana Example' })
  const passport = await ana.api(documentApi.upload, { body: { kind: 'id' }, file: (await photo()).buffer })
  await ana.api(badgeApi.sendIdentity, { body: { docIds: [passport.id] } })

  const lines = (await metrics()).split('\n')
  expect(lines).toEqual(expect.arrayContaining([
    'slr_request_duration_seconds_count{method="PATCH",route="/users/me",status="200"} 1',
    'slr_outbox_age_seconds{route="relay"} 0',
    'slr_review_queue 1',
    'slr_database_up 1',
  ]))
  expect(await statusOf(`${stack.url}/metrics`)).toBe(404)

  const [member] = stack.database.members
  await member.kill()
  await expect.poll(() => statusOf(`${stack.url}/ready`)).toBe(503)
  await expect(ana.api(inboxApi.list)).rejects.toMatchObject({ status: 503, reason: 'unavailable' })
  await expect(ana.api(userApi.update, { body: { displayName: 'Lost' } })).rejects.toMatchObject({ status: 503 })
  expect(await statusOf(`${stack.url}/app/`)).toBe(200)
  expect(await metrics()).toContain('slr_database_up 0')

  await member.start()
  await expect.poll(() => statusOf(`${stack.url}/health`)).toBe(200)
  expect((await ana.api(userApi.update)).displayName).toBe('Ana Example')
})

test('turns unready, finishes what is in flight and then stops', async ({ using }) => {
  const stack = await using(startStack({ SHUTDOWN_DELAY_SECONDS: '3' }))
  let release
  const mailHeld = stack.mailbox.stallUntil(new Promise((resolve) => release = resolve))
  const inFlight = stack.api(authApi.sendLink, { body: { email: 'ana@example.com' } })
  await mailHeld

  const exit = stack.server.stop()
  await expect.poll(() => statusOf(`${stack.url}/ready`), { intervals: [20] }).toBe(503)
  await expect.poll(() => statusOf(`${stack.url}/ready`).catch(() => 'closed'), { intervals: [50] }).toBe('closed')
  release()
  expect(await inFlight).toEqual({})
  expect(await exit).toBe(0)
})

for (const [proxies, expected] of [['0', 429], ['1', 202]]) {
  test(`counts the right client behind ${proxies} proxies`, async ({ using }) => {
    const { url } = await using(startStack({ TRUSTED_PROXIES: proxies, RATE_LIMIT_FACTOR: '0.01' }))
    let sent = 0
    const askFrom = (forwardedFor) => statusOf(`${url}/auth/email`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ email: `person${sent++}@example.com` }),
    })
    // The client writes what it likes first. Only the last address is the proxy's word.
    await expect.poll(() => askFrom(`198.51.100.${sent}, 203.0.113.1`), { intervals: [0] }).toBe(429)
    expect(await askFrom('203.0.113.2')).toBe(expected)
  })
}

test('refuses what is past each limit of size and nesting, within a small heap', async ({ using }) => {
  const stack = await using(startStack({ NODE_OPTIONS: '--max-old-space-size=96' }))
  const { url } = stack
  const ana = await stack.signUp('ana')
  const patch = (body, headers = {}) =>
    statusOf(`${url}/users/me`, {
      method: 'PATCH',
      body,
      headers: { authorization: `Bearer ${ana.accessToken}`, 'content-type': 'application/json', ...headers },
    })

  expect(await patch(JSON.stringify({ displayName: 'x'.repeat(5_000_000) }))).toBe(413)
  expect(await patch(gzipSync(Buffer.alloc(200_000_000, ' ')), { 'content-encoding': 'gzip' })).toBe(413)
  const nested = '['.repeat(45_000) + ']'.repeat(45_000)
  expect(await patch(`{"displayName":${nested}}`)).toBe(400)
  expect(await patch(`{"unknown":${nested}}`, { 'idempotency-key': 'nested' })).toBe(400)
  expect(await patch('{}', { 'idempotency-key': 'k'.repeat(256) })).toBe(400)
  expect(await statusOf(`${url}/users?q=${'x'.repeat(20_000)}`)).toBe(431)
  expect(await statusOf(`${url}/delete-account`, { method: 'POST', body: new URLSearchParams({ email: 'x'.repeat(3000) }) })).toBe(413)

  // Each is a small file that opens into more pixels than its limit.
  const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } })
  for (const picture of [
    blank(8001, 8000).jpeg({ optimiseCoding: false }),
    blank(5001, 5000).jpeg({ progressive: true }),
    blank(20_001, 1).png(),
  ]) {
    await expect(ana.api(documentApi.upload, { body: { kind: 'proof' }, file: await picture.toBuffer() })).rejects.toThrow(
      /answered 400.* × /,
    )
  }

  const hugePhoto = Buffer.concat([(await photo()).buffer, Buffer.alloc(11 * 1024 * 1024)])
  await Promise.all(Array.from({ length: 10 }, () =>
    expect(ana.api(documentApi.upload, { body: { kind: 'proof' }, file: hugePhoto })).rejects.toMatchObject({ reason: 'too_large' })))

  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`)
  await once(socket, 'open')
  socket.send('x'.repeat(65 * 1024))
  expect((await once(socket, 'close'))[0]).toBe(1009)

  expect((await ana.api(userApi.me)).username).toBe('ana')
})

test('serves the app and the console compressed, under a content security policy', async ({ using }) => {
  const { url } = await using(startStack())
  for (const path of ['/', '/app/loans/some-id', '/admin/sign-in']) {
    const page = await fetch(url + path, { headers: { 'accept-encoding': 'br, gzip' } })
    expect(page.headers.get('content-security-policy')).toMatch(/^default-src 'self';script-src 'self'( 'wasm-unsafe-eval')?;/)
    expect(page.headers.get('cache-control')).toBe('no-cache')
    const [, source] = /<script[^>]+src="(\/(?:app\/_expo|admin\/assets)[^"]+)"/.exec(await page.text())
    const script = await fetch(url + source, { method: 'HEAD', headers: { 'accept-encoding': 'br, gzip' } })
    expect(Object.fromEntries(script.headers)).toMatchObject({
      'content-encoding': 'br',
      'cache-control': expect.stringContaining('immutable'),
    })
  }
  expect(await statusOf(`${url}/app/missing.js`)).toBe(404)
  expect(await (await fetch(`${url}/app/`, { method: 'POST' })).json()).toMatchObject({ reason: 'not_found' })
})
