import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { expect, type Locator, type Page } from '@playwright/test'
import { startServerProcess, waitUntil } from '@slr/testkit'
import { goBack } from './browser'

/** The demo on a folder of its own, with the link that signs Ana in. */
export const startDemo = async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'slr-tour-'))
  const server = await startServerProcess({ DATA_DIR: folder, RATE_LIMIT_FACTOR: '1000' }, { args: ['demo'] })
  const findLink = () => /\S+\/app\/sign-in\?token=\S+/.exec(server.output())?.[0]
  await waitUntil('the demo’s links', () => findLink() !== undefined)
  return {
    link: findLink() ?? '',
    stop: async () => {
      await server.stop()
      await rm(folder, { recursive: true, force: true })
    },
  }
}

interface Stop {
  screen: string
  role: 'tab' | 'radio' | 'button'
  name: RegExp
  onward: Stop[]
}

const by = (role: Stop['role']) => (screen: string, name: RegExp, ...onward: Stop[]): Stop => ({ screen, role, name, onward })
const [tab, segment, button] = [by('tab'), by('radio'), by('button')]

/** Every screen that the demo's Ana can reach, by what she taps. */
const stops = [
  tab(
    'Rent',
    /^Rent/,
    button('Listing', /^Camper van/, button('Rental request', /^Request$/), button('Person', /^@chloe/)),
    button('Listing editor', /^Rent out/),
    button('Enter a code', /^Enter a code/),
    segment('My rentals', /^My rentals/, button('Rental', /Electric cargo bike/)),
    segment('Saved', /^Saved/, button('Questions', /^Questions/)),
    segment(
      'My listings',
      /^My listings/,
      button('Calendar', /^Calendar/),
      button(
        'Own listing',
        /Family cabin/,
        button('Listing links', /^Link and invites/),
        button('Calendar sync', /^Sync with other sites/),
      ),
    ),
    segment('Browse', /^Browse/),
  ),
  tab(
    'Tracker',
    /^Tracker/,
    button('Tracker item', /^Add item/),
    button('Tracker archive', /^Archive/),
    button('Tracker backup', /^Backup/),
  ),
  tab('Inbox', /^Inbox/, button('Notifications', /^Notifications/)),
  tab(
    'Profile',
    /^Profile/,
    button('Identity verification', /^Identity verification/),
    button('How to pay me', /^How to pay me/),
    button('Plan', /^Your plan/),
    button('Support chat', /^Support chat/),
    button('Notification settings', /^Notification settings/),
    button('Reminders', /^Reminders/),
    button('Blocked people', /^Blocked people/),
    button('Devices', /^Signed-in devices/),
    button('Delete account', /^Delete account/),
  ),
  tab(
    'Loans',
    /^Loans/,
    button('Coming up', /Coming up/),
    button('New loan', /^Request money/),
    button(
      'Loan',
      /Laptop/,
      button('Agreement', /^Agreement/),
      button('Chat', /^Chat/),
      button('New terms', /^Propose new terms/),
      button('Between two people', /^@ben/),
    ),
  ),
]

/** Waits until no placeholder is showing. */
export const settled = async (page: Page) => {
  await expect(page.getByRole('heading', { level: 1, name: /./ })).toBeVisible({ timeout: 30_000 })
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0, { timeout: 30_000 })
}

/** Walks through every screen, from Home back to Home. `visit` taps the control that opens each. */
export const tour = async (page: Page, visit: (screen: string, control: Locator) => Promise<void>, route = stops) => {
  for (const { screen, role, name, onward } of route) {
    await visit(screen, page.getByRole(role, { name }).first())
    await tour(page, visit, onward)
    if (role === 'button') {
      await goBack(page)
    }
  }
}
