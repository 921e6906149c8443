import type { Locator, Page } from '@playwright/test'
import { auditApi, chatApi, documentApi, moderationApi, notificationApi, safetyApi } from '@slr/contract'
import { expect, expectAccessible, photo, shot, test } from '../support'
import { postListing } from '../support/listings'
import { desk, enterConsole } from '../support/staff'

test.use({ ownServer: {} })

const MOST_TABS = 60

/** Presses Tab until a control has the focus. */
const tabTo = async (page: Page, control: Locator) => {
  await expect(control).toBeVisible()
  for (let presses = 0; presses < MOST_TABS && !await control.evaluate((element) => element === document.activeElement); presses += 1) {
    await page.keyboard.press('Tab')
  }
  await expect(control).toBeFocused()
}

test('every page of the console works by keyboard alone and is accessible; a suspended person is told', async ({
  person,
  visitor,
  stack,
}) => {
  const [olga, sam, staff] = await Promise.all([
    person('olga', { profile: { displayName: 'Olga Example' } }),
    stack.signUp('sam'),
    visitor(desk),
  ])
  const listing = await postListing(olga)
  const file = (await photo()).buffer
  await olga.api(documentApi.upload, { body: { kind: 'ownership', refId: listing.id }, file })
  await sam.api(safetyApi.report, { body: { target: 'listing', targetId: listing.id, reason: 'scam', note: 'Asks for gift cards.' } })
  await stack.staff('grant-pro', sam.username)
  const image = await sam.api(documentApi.upload, { body: { kind: 'other' }, file })
  await sam.api(chatApi.send, {
    params: { id: `support-${sam.id}` },
    body: { clientId: 'first', text: 'Is this a scam?', imageKey: image.id },
  })
  // Her screen must follow all the same.
  await olga.api(notificationApi.changeSettings, { body: { kindsOff: ['badge'] } })
  await olga.page.goto(`/app/listings/${listing.id}`)
  await expect(olga.page.getByRole('button', { name: /^Proof of ownership/ })).toContainText('In review')

  const { keyboard } = staff
  const dialog = staff.getByRole('dialog')
  const press = async (control: Locator) => {
    await tabTo(staff, control)
    await keyboard.press('Enter')
  }
  const goTo = (name: string) => press(staff.getByRole('navigation').getByRole('link', { name }))
  const openFirstRow = async () => {
    await tabTo(staff, staff.getByRole('columnheader').first())
    await keyboard.press('ArrowDown')
    await expect(staff.getByRole('gridcell').first()).toBeFocused()
    await keyboard.press('Enter')
  }
  const check = async (name: string, sign: Locator) => {
    await expect(sign).toBeVisible()
    // Contrast cannot be judged in the middle of a fade.
    await staff.waitForFunction(() => !document.getAnimations().some((animation) => animation instanceof CSSTransition))
    await expectAccessible(staff)
    await shot(staff, `console-${name}`)
  }

  await staff.goto('/admin/')
  await check('sign-in', staff.getByLabel('Email address'))
  await enterConsole(stack, staff)

  await test.step('a case', async () => {
    await check('queue', staff.getByRole('gridcell', { name: 'Garden studio' }))
    await openFirstRow()
    const sheet = staff.getByRole('img', { name: 'The document' })
    await check('case', sheet)
    await keyboard.press('+')
    await expect(sheet.locator('..')).toBeFocused()
    const left = async () => (await sheet.boundingBox())?.x ?? NaN
    const centred = await left()
    await keyboard.press('ArrowRight')
    await expect.poll(left).toBeLessThan(centred)

    await keyboard.press('r')
    await expect(dialog.getByRole('radio').first()).toBeFocused()
    await keyboard.press('3')
    await check('grounds', dialog.getByRole('radio', { checked: true }))
    await keyboard.press('Enter')
    await expect(staff.getByText(/Rejected: Garden studio/)).toBeVisible()
    await expect(olga.page.getByText('The document has expired.')).toBeVisible()
    await shot(olga.page, 'ownership-rejected')
  })

  await test.step('a report, a suspension and its end', async () => {
    const bar = olga.page.getByRole('status').getByText('Our staff have suspended your account')
    await goTo('Reports')
    await check('reports', staff.getByRole('gridcell', { name: 'Asks for gift cards.' }))
    await openFirstRow()
    await tabTo(staff, dialog.getByRole('radio').first())
    await keyboard.press('ArrowUp')
    await tabTo(staff, dialog.getByLabel('Note for the audit log'))
    await keyboard.type('A known trick.')
    await check('report', dialog.getByRole('radio', { name: 'Suspend', checked: true }))
    await keyboard.press('Enter')
    await expect(bar).toBeVisible()
    await bar.click()
    await expect(olga.page.getByRole('dialog')).toContainText('Ask for a second look')
    await shot(olga.page, 'suspended')
    await olga.page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).last().click()

    await goTo('People')
    await expect(staff.getByLabel('Username or email')).toBeFocused()
    await keyboard.type(olga.username)
    await check('people', staff.getByRole('gridcell', { name: olga.email }))
    await openFirstRow()
    await check('person', staff.getByText('Badge cases'))
    await press(staff.getByRole('button', { name: 'Reinstate' }))
    await expect(dialog.getByRole('textbox')).toBeFocused()
    await keyboard.type('Explained.')
    await check('measure', dialog)
    await keyboard.press('Enter')
    await expect(bar).toBeHidden()
  })

  await test.step('support, Pro and the audit log', async () => {
    await goTo('Support')
    await check('threads', staff.getByRole('gridcell', { name: `@${sam.username}` }))
    await openFirstRow()
    await check('support', staff.getByRole('log').getByRole('img'))

    await goTo('Upgrade codes')
    await press(staff.getByRole('button', { name: 'Make a code' }))
    await expect(dialog.getByRole('textbox')).toBeFocused()
    await keyboard.press('Enter')
    await check('codes', staff.getByRole('button', { name: 'Withdraw' }))
    await press(staff.getByRole('button', { name: 'Withdraw' }))
    await expect(dialog).toBeVisible()
    await keyboard.press('Escape')

    await goTo('Pro members')
    await check('members', staff.getByRole('link', { name: `@${sam.username}` }))
    await goTo('Audit log')
    await check('audit', staff.getByRole('row', { name: new RegExp(`Document viewed.*@${sam.username}`) }))
  })
})

test('a dialog keeps its action when an answer is lost or a colleague acts first', async ({ visitor, stack, allowBrowserError }) => {
  allowBrowserError(/net::ERR_FAILED/)
  const [olga, rob, staff] = await Promise.all([stack.signUp('olga'), stack.signUp('rob'), visitor(desk)])
  await Promise.all([postListing(olga), stack.staff('grant-reviewer', rob.email), enterConsole(stack, staff)])
  await staff.goto(`/admin/people/${olga.id}`)
  const dialog = staff.getByRole('dialog')
  const behind = (name: string) => staff.locator('main').getByText(name, { exact: true })
  const actions = async () => (await rob.api(auditApi.list, { query: { userId: olga.id } })).items.map(({ action }) => action)

  await staff.route('**/take-down*', async (route) => {
    await route.fetch()
    await route.abort()
  }, { times: 1 })
  await staff.getByRole('button', { name: 'Take down' }).click()
  await dialog.getByRole('textbox').fill('A known trick.')
  await dialog.getByRole('textbox').press('Enter')
  await expect(dialog.getByRole('alert')).toBeVisible()
  await expect(behind('Restore')).toBeVisible()
  await dialog.getByRole('textbox').press('Enter')
  await expect(dialog).toBeHidden()
  expect(await actions()).toEqual(['listing_taken_down'])

  await staff.getByRole('button', { name: 'Suspend' }).click()
  await rob.api(moderationApi.suspend, { params: { id: olga.id }, body: { note: 'Seen first.' } })
  await staff.evaluate(() => window.dispatchEvent(new Event('visibilitychange')))
  await expect(behind('Reinstate')).toBeVisible()
  await dialog.getByRole('textbox').fill('The same trick.')
  await dialog.getByRole('button', { name: 'Suspend' }).click()
  await expect(dialog).toBeHidden()
  expect(await actions()).not.toContain('user_reinstated')
})

test('every tab of the French console is in sight on a small laptop', async ({ visitor, stack }) => {
  const staff = await visitor(desk)
  await enterConsole(stack, staff)
  await staff.getByRole('button', { name: 'Français' }).click()
  for (const width of [900, 1200, 1024]) {
    await staff.setViewportSize({ width, height: 768 })
    for (const tab of await staff.getByRole('navigation').getByRole('link').all()) {
      await expect(tab).toBeInViewport({ ratio: 0.99 })
    }
  }
  await shot(staff, 'console-french-1024')
})
