import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { chmod, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { expect } from '@playwright/test'
import { WebSocket } from 'ws'
import { freePort, startStack } from '@slr/testkit'
import { photo } from '../support/checks'
import { test } from '../support/scratch'

/** Runs deploy/nginx.conf as it is, but for its ports, paths and certificate. */
const startNginx = async (folder, upstream) => {
  const [plainPort, port] = [await freePort(), await freePort()]
  const certificate = [
    '-newkey',
    'rsa:2048',
    '-nodes',
    '-keyout',
    'privkey.pem',
    '-out',
    'fullchain.pem',
    '-subj',
    '/CN=test',
    '-addext',
    'subjectAltName=IP:127.0.0.1',
  ]
  execFileSync('openssl', ['req', '-x509', ...certificate], { cwd: folder, stdio: 'ignore' })
  const site = (await readFile(new URL('../../deploy/nginx.conf', import.meta.url), 'utf8'))
    .replace('127.0.0.1:4000', new URL(upstream).host)
    .replace('listen 80', `listen 127.0.0.1:${plainPort}`)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll(/\/etc\/letsencrypt\/live\/loans.example.com|\/var\/log\/nginx/g, folder)
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((kind) => `${kind}_temp_path ${folder}/${kind};`).join('\n')
  await writeFile(path.join(folder, 'nginx.conf'), `daemon off; pid ${folder}/pid; events {} http { ${temporary}\n${site} }`)
  // Started by root, nginx's workers run as nobody.
  await chmod(folder, 0o755)
  const child = spawn('nginx', ['-e', 'stderr', '-c', path.join(folder, 'nginx.conf')], { stdio: 'inherit' })
  await once(child, 'spawn')
  return { url: `https://127.0.0.1:${port}`, stop: () => child.kill() && once(child, 'exit') }
}

test.use({ ignoreHTTPSErrors: true })

test('nginx passes pages, sockets and the largest upload, and logs no token', async ({ folder, using, request }) => {
  const stack = await using(startStack({ TRUSTED_PROXIES: '1' }))
  const { url } = await using(startNginx(folder, stack.url))
  const ana = await stack.signUp('ana')
  await expect(async () => expect(await request.get(`${url}/ready?token=secret-token`)).toBeOK()).toPass({ timeout: 30_000 })

  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`, { ca: await readFile(path.join(folder, 'fullchain.pem')) })
  await once(socket, 'open')
  socket.send(JSON.stringify({ type: 'auth', token: ana.accessToken }))
  expect(JSON.parse(String((await once(socket, 'message'))[0]))).toEqual({ type: 'ready' })
  socket.close()

  const small = await photo()
  const upload = (megabytes) => request.post(`${url}/documents`, {
    headers: { authorization: `Bearer ${ana.accessToken}` },
    multipart: { kind: 'proof', file: { ...small, buffer: Buffer.concat([small.buffer], megabytes * 1024 * 1024) } },
  })
  expect((await upload(10)).status()).toBe(201)
  for (const megabytes of [10.5, 12]) {
    const refused = await upload(megabytes)
    expect([refused.status(), (await refused.json()).reason]).toEqual([413, 'too_large'])
  }

  await stack.server.stop()
  const away = await request.get(`${url}/i/secret-token`)
  expect([away.status(), (await away.json()).reason]).toEqual([503, 'unavailable'])
  const logs = await Promise.all(['log', 'error.log'].map((name) => readFile(path.join(folder, `shared-loan-rental.${name}`), 'utf8')))
  expect(logs.join()).toContain('POST 201')
  expect(logs.join()).not.toContain('secret-token')
})
