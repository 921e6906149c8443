import path from 'node:path'
import puppeteer, { type ElementHandle } from 'puppeteer-core'
import { environmentIn, viewport, type Driver, type Launch } from './driver'
import { enginePrograms } from './programs'

export const launchFirefox = async ({ home, deadEndPort }: Launch): Promise<Driver> => {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: enginePrograms().firefox ?? 'firefox',
    userDataDir: path.join(home, 'profile'),
    env: environmentIn(home),
    defaultViewport: viewport,
    timeout: 120_000,
    // Puppeteer's own preferences turn off updates, telemetry and the like. These leave no way out for the rest.
    extraPrefsFirefox: {
      'network.proxy.type': 1,
      'network.proxy.http': '127.0.0.1',
      'network.proxy.http_port': deadEndPort,
      'network.proxy.ssl': '127.0.0.1',
      'network.proxy.ssl_port': deadEndPort,
      'network.proxy.failover_direct': false,
      'network.proxy.allow_bypass': false,
      'network.dns.disabled': true,
      'network.trr.mode': 5,
      'network.connectivity-service.enabled': false,
      'network.captive-portal-service.enabled': false,
      'dom.push.connection.enabled': false,
    },
  })
  const page = await browser.newPage()
  return {
    open: (url) => page.goto(url, { timeout: 120_000 }),
    evaluate: (expression) => page.evaluate(expression),
    click: (selector) => page.click(selector),
    type: (selector, text) => page.type(selector, text),
    chooseFile: async (selector, file) => (await page.$(selector) as ElementHandle<HTMLInputElement>).uploadFile(file),
    screenshot: () => page.screenshot(),
    stop: () => browser.close(),
  }
}
