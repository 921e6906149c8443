import { expect, test as base, type BrowserContextOptions, type Page } from '@playwright/test'
import type { UserChanges } from '@slr/contract'
import { startStack, type Account, type Settings, type Stack } from '@slr/testkit'

export type Person = Account & { page: Page }

interface PersonOptions extends BrowserContextOptions {
  profile?: UserChanges
}

interface Fixtures {
  /** Set it, even to `{}`, to give each test a server and an empty database of its own, with these settings. */
  ownServer: Settings | undefined
  /** The real server, its mailbox and its staff commands. A worker's tests share one. */
  stack: Stack
  /** Opens a browser with nothing stored. */
  visitor: (options?: BrowserContextOptions) => Promise<Page>
  /** Opens a browser that is signed in, as an account or as a new person of that name. */
  person: (who: string | Account, options?: PersonOptions) => Promise<Person>
  /** Lets a test expect a line in the browser's error log. Any other fails the test. */
  allowBrowserError: (pattern: RegExp) => void
}

// Chromium logs every refusal and every request made offline, although the app handles them.
const handledByTheApp = [
  /Failed to load resource: the server responded with a status of 4\d\d(?!.*\/(app|admin)\/)/,
  /net::ERR_INTERNET_DISCONNECTED/,
  // Its own look for a newer service worker, which it makes at a moment of its choosing.
  /^An unknown error occurred when fetching the script/,
]

export const test = base.extend<Fixtures & { allowedErrors: RegExp[] }, { sharedStack: () => Promise<Stack> }>({
  ownServer: [undefined, { option: true }],

  sharedStack: [async ({ browser: _ }, use) => {
    let started: Promise<Stack> | undefined
    await use(() => started ??= startStack())
    await (await started)?.stop()
  }, { scope: 'worker' }],

  stack: async ({ ownServer, sharedStack }, use, testInfo) => {
    const stack = await (ownServer ? startStack(ownServer) : sharedStack())
    await use(stack)
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server errors', {
        body: stack.server
          .output()
          .split('\n')
          .filter((line) => line.includes('"error"'))
          .join('\n'),
      })
    }
    if (ownServer) {
      await stack.stop()
    }
  },

  baseURL: ({ stack }, use) => use(stack.url),

  allowedErrors: ({ stack: _ }, use) => use([...handledByTheApp]),

  allowBrowserError: ({ allowedErrors }, use) => use((pattern) => allowedErrors.push(pattern)),

  visitor: async ({ browser, stack, allowedErrors }, use) => {
    const pages: Page[] = []
    const errors: string[] = []
    await use(async (options) => {
      const context = await browser.newContext({ baseURL: stack.url, ...options })
      context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message))
      context.on('console', (message) => message.type() === 'error' && errors.push(`${message.text()} ${message.location().url}`))
      const page = await context.newPage()
      pages.push(page)
      return page
    })
    const unexpected = errors.filter((error) => !allowedErrors.some((pattern) => pattern.test(error)))
    await Promise.all(pages.map((page) => page.context().close()))
    expect(unexpected, 'errors in the browser’s log').toEqual([])
  },

  page: async ({ visitor }, use) => use(await visitor()),

  person: ({ stack, visitor }, use) => use(async (who, { profile, ...options } = {}) => {
    const account = typeof who === 'string' ? await stack.signUp(who, profile) : who
    const [page, link] = await Promise.all([visitor(options), stack.signInLink(account.email)])
    await page.goto(link)
    await page.getByRole('button', { name: /^Continue/ }).click()
    await expect(page.getByRole('tab').first()).toBeVisible()
    return { ...account, page }
  }),
})
