import { execFile } from 'node:child_process'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { expect } from '@playwright/test'
import { authApi, loanApi } from '@slr/contract'
import { openMailbox, signUp, startServerProcess } from '@slr/testkit'
import { requestAndRepay } from '../support/loanLife'
import { test } from '../support/scratch'

const root = path.resolve(import.meta.dirname, '../..')

// Without this run's own npm variables, which would point the install back at the project.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|lifecycle|config_(local_prefix|prefix|global_prefix|loglevel))/.test(name),
  ),
)
const npm = async (cwd, ...args) => (await promisify(execFile)('npm', args, { cwd, env, maxBuffer: 64_000_000 })).stdout

test('the lockfile names no registry', async () => {
  expect(await readFile(path.join(root, 'package-lock.json'), 'utf8')).not.toContain('"resolved": "http')
})

// PACKAGE_SOURCE=git+file://$PWD tries the last commit as a git dependency, which builds from nothing and takes minutes.
test('installed in an empty folder, the command serves everything and a loan is repaid', async ({ folder, using, page }) => {
  const source = process.env.PACKAGE_SOURCE ?? path.join(folder, (await npm(root, 'pack', '--silent', '--pack-destination', folder)).trim())
  const home = path.join(folder, 'home')
  await mkdir(home)
  await writeFile(path.join(home, 'package.json'), '{}')
  await npm(home, 'install', '--prefer-offline', '--no-audit', '--no-fund', source)
  expect(await npm(home, 'exec', '--no', '--', 'shared-loan-rental', '--version')).toMatch(/^\d+\.\d+\.\d+/)

  const mailbox = await using(openMailbox())
  const server = await using(
    startServerProcess({ SMTP_URL: mailbox.url }, { command: path.join(home, 'node_modules/.bin/shared-loan-rental'), cwd: home }),
  )
  const [ana, ben] = await Promise.all(['ana', 'ben'].map((name) => signUp(server.url, mailbox, name)))
  const { id } = await requestAndRepay(ana, ben)
  expect((await ana.api(loanApi.statement, { params: { id } })).toString('latin1')).toMatch(/^%PDF/)
  expect((await (await fetch(`${server.url}/openapi.json`)).json()).paths).toHaveProperty(['/loans'])
  await server.staff('grant-reviewer', ben.email)

  const missing = []
  page.on('response', (response) => response.status() === 404 && missing.push(response.url()))
  await ana.api(authApi.sendLink, { body: { email: ana.email } })
  await page.goto((await mailbox.next(ana.email)).link)
  await page.getByRole('button', { name: /^Continue/ }).click()
  await page.getByRole('tab', { name: 'Loans' }).click()
  await expect(page.getByText('300.01').first()).toBeVisible()
  await ben.api(authApi.sendLink, { body: { email: ben.email, target: 'admin' } })
  await page.goto((await mailbox.next(ben.email)).link)
  await expect(page.getByRole('button').first()).toBeVisible()
  expect(missing).toEqual([])
})
