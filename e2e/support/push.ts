import { expect, type Page } from '@playwright/test'
import { loanApi, loanMoveApi, type PushMessage } from '@slr/contract'
import type { Account } from '@slr/testkit'
import { loanRequest } from '@slr/testkit/loans'

/** Loads the page again, and resolves once its socket is up and it has caught up, so that later news arrives live. */
export const goLive = async (page: Page) => {
  // The page that is being left may still get an answer of its own.
  let reloaded = false
  page.once('domcontentloaded', () => {
    reloaded = true
  })
  await Promise.all([page.waitForResponse((response) => reloaded && response.url().endsWith('/notifications/pending')), page.reload()])
  await expect(page.getByRole('heading').first()).toBeVisible()
}

export const askForLoan = (borrower: Account, lender: Account) =>
  borrower.api(loanApi.create, { body: { ...loanRequest(lender), lateFeeMinor: 500, graceDays: 2 } })

export const lendMoney = async (borrower: Account, lender: Account) => {
  const params = { id: (await askForLoan(borrower, lender)).id }
  await lender.api(loanMoveApi.approve, { params, body: {} })
  await lender.api(loanMoveApi['funds-sent'], { params, body: {} })
  return borrower.api(loanMoveApi['funds-received'], { params, body: {} })
}

/**
 * Takes over the part of the browser's push service: it hands messages to the app's
 * service worker, whose shown notifications it counts.
 */
export const pushService = async (page: Page) => {
  const context = page.context()
  const findWorker = () => context.serviceWorkers().find((worker) => worker.url().endsWith('/push/sw.js'))
  await expect.poll(findWorker).toBeDefined()
  const worker = findWorker()!
  await worker.evaluate(`{
    self.shown = []
    const show = registration.showNotification.bind(registration)
    registration.showNotification = (title, options) => show(title, options).then(() => shown.push(options.data.notificationId))
  }`)

  const { origin } = new URL(page.url())
  const devtools = await context.newCDPSession(await context.newPage())
  let registrationId: string | undefined
  devtools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations }) => {
    registrationId ??= registrations.find(({ scopeURL }) => scopeURL.endsWith('/push/'))?.registrationId
  })
  await devtools.send('ServiceWorker.enable')
  await expect.poll(() => registrationId).toBeDefined()

  return {
    push: (message: PushMessage) =>
      devtools.send('ServiceWorker.deliverPushMessage', {
        origin,
        registrationId: registrationId!,
        data: JSON.stringify({ ...message, badge: 1 }),
      }),
    shownIds: () => worker.evaluate<string[]>('shown'),
    onScreen: () => worker.evaluate<string[]>('registration.getNotifications().then((all) => all.map(({ title }) => title))'),
    tapFirst: () => worker.evaluate('registration.getNotifications().then(([notification]) => { dispatchEvent(new NotificationEvent("notificationclick", { notification })) })'),
  }
}
