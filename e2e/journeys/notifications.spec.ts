import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'
import { createClient } from '@slr/client'
import { notificationApi, type PushMessage } from '@slr/contract'
import { startServerProcess, startStack } from '@slr/testkit'
import { expect, expectAccessible, goBack, shot, test } from '../support'
import { askForLoan, goLive, lendMoney, pushService } from '../support/push'

test('news from another server arrives live, opens its loan and is read on every device', async ({ person, stack }) => {
  const [ana, ben] = await Promise.all([stack.signUp('ana'), person('ben')])
  const tablet = await person(ben)
  await lendMoney(ana, ben)
  await tablet.page.goto('/app/notifications')
  await Promise.all([goLive(ben.page), goLive(tablet.page)])

  const second = await startServerProcess(stack.settings)
  const loan = await askForLoan({ ...ana, api: createClient(second.url, ana.accessToken) }, ben)
  const title = `@${ana.username} asked you for a loan`
  await ben.page.getByText(title).click()
  await expect(ben.page).toHaveURL(new RegExp(`/loans/${loan.id}`))
  await second.stop()

  await expect(tablet.page.getByRole('button', { name: `Mark as unread: ${title}` })).toBeVisible()
  await expectAccessible(tablet.page)
  await shot(tablet.page, 'notifications')
  await goBack(ben.page)
  await ben.page.getByRole('tab', { name: /^Inbox.*1/ }).click()
  await expect(ben.page.getByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible()
  await tablet.page.getByRole('button', { name: 'Mark all as read' }).click()
  await expect(ben.page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible()
})

test('a person sets quiet hours and gets a test, and on Pro chooses their reminder days', async ({ person, stack }) => {
  const [ana, ben] = await Promise.all([person('ana', { profile: { timeZone: 'Asia/Tokyo' } }), stack.signUp('ben')])
  const { page } = ana
  await lendMoney(ana, ben)
  await page.goto('/app/notifications/settings')
  await goLive(page)

  await page.getByText('Use UTC').click()
  await expect(page.getByText('Times are in UTC')).toBeVisible()
  await expect(page.getByText(/^Email: within 2 minutes/)).toBeVisible()
  await shot(page, 'how-soon')
  await page.getByRole('switch', { name: 'Chat messages' }).click()
  await page.getByRole('switch', { name: 'Payments' }).click()
  await page.getByRole('switch', { name: 'Hold notifications' }).click()
  await page.getByRole('button', { name: /^Until,/ }).click()
  await page.getByRole('radio', { name: /^8:30\sAM/ }).click()
  await expect
    .poll(() => ana.api(notificationApi.settings, {}))
    .toMatchObject({ kindsOff: ['chat', 'payment'], quietHours: { from: '22:00', to: '08:30' } })
  await expect(page.getByRole('dialog')).toBeHidden()
  await expectAccessible(page)
  await shot(page, 'notification-settings')
  await page.getByRole('button', { name: 'Send me a test' }).click()
  await expect(page.getByText('Notifications are working')).toBeVisible()

  await page.goto('/app/reminders')
  await goLive(page)
  await expect(page.getByRole('button', { name: 'See Pro' })).toBeVisible()
  await shot(page, 'reminders-free')
  await stack.staff('grant-pro', ana.username)
  const dated = page.getByText(`A payment to @${ben.username} is due on`)
  await expect(dated).toHaveCount(6)
  await expectAccessible(page)
  await shot(page, 'reminders')
  await page.getByRole('checkbox', { name: '3 days' }).click()
  await expect(dated).toHaveCount(3)
  await expect(page.getByText('Loan of $300.00')).toHaveCount(6)

  const time = (name: RegExp) => page.getByRole('dialog').getByRole('radio', { name })
  await page.getByRole('button', { name: /^Time of day/ }).click()
  await expect(time(/^9:00\sAM/)).toBeInViewport({ ratio: 1 })
  await shot(page, 'reminder-time')
  await time(/^9:00\sAM/).hover()
  await page.mouse.wheel(0, 5000)
  await expect(time(/^11:30\sPM/)).toBeInViewport()
  for (const [typed, found] of [['6 pm', 2], ['18:00', 1]] as const) {
    await page.getByRole('dialog').getByRole('textbox').fill(typed)
    await expect(time(/./)).toHaveCount(found)
  }
  await time(/^6:00\sPM/).click()
  await expect.poll(() => ana.api(notificationApi.settings, {})).toMatchObject({ reminderTiming: { time: '18:00' } })
})

test('the service worker shows a push once, and its link opens the loan through sign-in', async ({ person, visitor, stack }) => {
  const [ana, ben] = await Promise.all([stack.signUp('ana'), person('ben', { permissions: ['notifications'] })])
  const service = await pushService(ben.page)
  await ben.page.goto('about:blank')
  const loan = await askForLoan(ana, ben)
  const [message] = (await ben.api(notificationApi.pending, {})).items as [PushMessage]

  await service.push(message)
  await service.push(message)
  await expect.poll(service.onScreen).toEqual([`@${ana.username} asked you for a loan`])

  await ben.page.goto('/app/')
  await expect(ben.page.getByRole('tab').first()).toBeVisible()
  await service.tapFirst()
  await expect(ben.page).toHaveURL(new RegExp(`/loans/${loan.id}`))
  expect(await service.shownIds()).toEqual([message.data.notificationId])

  // The worker's link where no tab is open, and an email's.
  for (const link of [`/app/?${new URLSearchParams(message.data)}`, `/app/loans/${loan.id}`]) {
    const signedOut = await visitor()
    await signedOut.goto(link)
    await expect(signedOut.getByRole('textbox', { name: /^Email/ })).toBeVisible()
    await signedOut.goto(await stack.signInLink(ben.email))
    await signedOut.getByRole('button', { name: /^Continue/ }).click()
    await expect(signedOut).toHaveURL(new RegExp(`/loans/${loan.id}`))
  }
})

test('a server killed while delivering 1,000 notifications loses none, and a device shows none twice', async ({ person }) => {
  const relayed: (PushMessage & { token: string })[] = []
  let answers = 500
  const relay = createServer((req, res) => void json(req).then((message) => {
    relayed.push(message as (typeof relayed)[number])
    if (answers-- > 0) {
      res.end()
    }
  }, () => {}))
  await once(relay.listen(0, '127.0.0.1'), 'listening')
  const doomed = await startStack({
    PUSH_RELAY_URL: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    PUSH_RELAY_SECRET: 'relay secret',
  })
  const distinct = (messages: PushMessage[]) => [...new Set(messages.map(({ data }) => data.notificationId))]

  try {
    const people = await Promise.all(Array.from({ length: 20 }, () => doomed.signUp('someone')))
    await Promise.all(people.map(async ({ api, id }) => {
      await api(notificationApi.addPushToken, { body: { token: id, platform: 'ios' } })
      for (let n = 0; n < 50; n++) {
        await api(notificationApi.test, {})
      }
    }))
    await expect.poll(() => answers).toBeLessThan(-100)
    await doomed.server.stop('SIGKILL')
    const unanswered = distinct(relayed.slice(500))
    const killedAt = relayed.length
    answers = Infinity

    const heir = await startServerProcess(doomed.settings)
    const isDone = () => distinct(relayed).length === 1000
      && distinct(relayed.slice(killedAt)).filter((id) => unanswered.includes(id)).length === unanswered.length
    await expect.poll(isDone, { timeout: 90_000 }).toBe(true).finally(heir.stop)
  } finally {
    relay.close().closeAllConnections()
    await doomed.stop()
  }

  // Delivery is at least once. One device's whole stream, repeats included, now goes to a real one.
  const stream = relayed.filter(({ token }) => token === relayed[500]?.token)
  expect(stream.length).toBeGreaterThan(50)
  const device = await person('device', { permissions: ['notifications'] })
  const service = await pushService(device.page)
  await device.page.goto('about:blank')
  for (const message of stream) {
    await service.push(message)
  }
  await service.push({
    title: 'Last',
    body: '',
    collapseId: 'last',
    data: { notificationId: 'last', kind: 'test', refId: 'last', screen: 'notifications' },
  })
  await expect.poll(async () => (await service.shownIds()).sort()).toEqual([...distinct(stream), 'last'].sort())
})
