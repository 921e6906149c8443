import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { expect } from '@playwright/test'
import { Builder, By } from 'selenium-webdriver'
import { freePort } from '../../../backend/src/setup/managedDatabase/mongod'
import { environmentIn, viewport, type Driver, type Launch } from './driver'

/** WebKitGTK, which shares Safari's engine, on a display of its own. */
export const launchWebKit = async ({ home, deadEndPort }: Launch): Promise<Driver> => {
  const port = await freePort()
  const url = `http://127.0.0.1:${port}`
  const display = ['--auto-servernum', '--server-args=-screen 0 1024x1024x24 -nolisten tcp']
  const child = spawn('xvfb-run', [...display, 'WebKitWebDriver', '--host=127.0.0.1', `--port=${port}`], {
    env: { ...environmentIn(home), NO_AT_BRIDGE: '1' },
    // A group of its own, so that the display, the driver and the browser end together.
    detached: true,
    stdio: 'ignore',
  })
  await once(child, 'spawn')
  const endAll = () => process.kill(-Number(child.pid), 'SIGTERM')

  const connect = async () => {
    await expect(() => fetch(`${url}/status`)).toPass({ timeout: 120_000 })
    const deadEnd = `127.0.0.1:${deadEndPort}`
    const proxy = { proxyType: 'manual', httpProxy: deadEnd, sslProxy: deadEnd, noProxy: ['127.0.0.1'] }
    const session = await new Builder().disableEnvironmentOverrides().usingServer(url)
      .withCapabilities({ browserName: 'MiniBrowser', proxy }).build()
    await session.manage().window().setRect(viewport)
    return session
  }
  const session = await connect().catch((error: unknown) => {
    endAll()
    throw error
  })
  const find = (selector: string) => session.findElement(By.css(selector))
  return {
    open: (address) => session.get(address),
    evaluate: (expression) => session.executeScript(`return ${expression}`),
    click: (selector) => find(selector).click(),
    type: (selector, text) => find(selector).sendKeys(text),
    chooseFile: (selector, file) => find(selector).sendKeys(file),
    screenshot: async () => Buffer.from(await session.takeScreenshot(), 'base64'),
    stop: () => session.quit().finally(endAll),
  }
}
