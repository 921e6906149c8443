import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { createServer } from 'node:net'
import path from 'node:path'
import { promisify } from 'node:util'
import { expect } from '@playwright/test'
import { MongoClient } from 'mongodb'
import { createClient } from '@slr/client'
import { authApi, userApi } from '@slr/contract'
import { builtCommand, freePort, openMailbox, signUp, startServerProcess, waitUntil } from '@slr/testkit'
import { test } from '../support/scratch'

const command = (args, env = {}) =>
  promisify(execFile)(process.execPath, [builtCommand, ...args], { env: { PATH: process.env.PATH, HOME: process.env.HOME, ...env } })
const databasePid = async (dataDir) => Number(await readFile(path.join(dataDir, 'database/mongod.lock'), 'utf8'))
const databasePort = async (dataDir) => JSON.parse(await readFile(path.join(dataDir, 'database.json'), 'utf8')).port
const me = (server, { accessToken }) => createClient(server.url, accessToken)(userApi.me)

test('explains itself, and says in a line what is wrong', async ({ folder }) => {
  expect((await command(['--version'])).stdout).toMatch(/^\d+\.\d+\.\d+\n$/)
  expect((await command(['--help'], { PORT: 'nonsense' })).stdout).toContain('staff COMMAND')
  expect((await command(['staff'])).stdout).toContain('backup [FILE]')
  const refusals = [
    [['dance'], {}, 'Unknown command'],
    [['staff', 'restore'], {}, 'Usage: staff restore FILE'],
    [[], { PORT: 'nonsense' }, 'PORT:'],
    [[], { PUBLIC_URL: 'https://loans.example.com' }, 'SMTP_URL:'],
  ]
  for (const [args, env, words] of refusals) {
    const { code, stderr } = await command(args, { DATA_DIR: folder, ...env }).catch((error) => error)
    expect([code, stderr]).toEqual([1, expect.stringContaining(words)])
    expect(stderr).not.toContain('    at ')
  }
})

test('keeps its data through a stop, hard kills and a database port that is now taken', async ({ folder, using }) => {
  const mailbox = await using(openMailbox())
  const start = () => using(startServerProcess({ DATA_DIR: folder, SMTP_URL: mailbox.url }))
  let server = await start()
  const ana = await signUp(server.url, mailbox, 'ana')

  await test.step('the database wants its password', async () => {
    const stranger = await MongoClient.connect(`mongodb://127.0.0.1:${await databasePort(folder)}`, { directConnection: true })
    await expect(stranger.db('shared-loan-rental').collection('users').findOne()).rejects.toThrow(/requires authentication/)
    await stranger.close()
  })

  await test.step('staff commands work with and without the server', async () => {
    await server.staff('grant-pro', 'ana')
    await expect.poll(async () => (await me(server, ana)).plan).toBe('pro')
    expect(await server.stop('SIGINT')).toBe(0)
    expect(await databasePid(folder)).toBe(0)
    await server.staff('grant-reviewer', ana.email)
    expect(await databasePid(folder)).toBe(0)
    server = await start()
    expect((await me(server, ana)).reviewer).toBe(true)
  })

  await test.step('a killed database is started again, and a killed server finds it', async () => {
    const killed = await databasePid(folder)
    process.kill(killed, 'SIGKILL')
    await expect.poll(() => databasePid(folder)).not.toBe(killed)
    await expect(() => createClient(server.url, ana.accessToken)(userApi.update, { body: { displayName: 'Still here' } })).toPass()
    await server.stop('SIGKILL')
    server = await start()
    await createClient(server.url, ana.accessToken)(userApi.update, { body: { displayName: 'Last words' } })
  })

  await test.step('both are killed and the port is taken', async () => {
    const port = await databasePort(folder)
    await server.stop('SIGKILL')
    process.kill(await databasePid(folder), 'SIGKILL')
    await waitUntil('the port', async () => await freePort(port) === port)
    const squatter = createServer().listen(port, '127.0.0.1')
    await Promise.all([once(squatter, 'listening'), using({ stop: () => squatter.close() })])
    server = await start()
    expect(await databasePort(folder)).not.toBe(port)
    expect((await me(server, ana)).displayName).toBe('Last words')
  })
})

test('runs the demo beside an ordinary server, which has none of its data', async ({ folder, using }) => {
  const [server, demo] = await Promise.all([[], ['demo']].map((args) => using(startServerProcess({ DATA_DIR: folder }, { args }))))
  await expect.poll(demo.output).toContain('/admin/sign-in')
  const [, token] = /token=([\w-]+)/.exec(demo.output())
  expect((await createClient(demo.url)(authApi.verifyLink, { body: { token } })).user.username).toBe('ana')
  expect(await createClient(server.url)(userApi.usernameAvailable, { query: { u: 'ana' } })).toEqual({ available: true })

  const { stdout, stderr } = await command([], { DATA_DIR: folder, PORT: new URL(server.url).port }).catch((error) => error)
  expect(stdout + stderr).toMatch(/^Port \d+ is in use.*\n$/)
  expect((await fetch(`${server.url}/health`)).status).toBe(200)
})
