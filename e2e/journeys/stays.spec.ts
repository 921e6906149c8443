import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { chatApi, listingApi, questionApi, rentalApi, rentalMoveApi } from '@slr/contract'
import { addDays, addMonths, formatDay } from '@slr/rules'
import { expect, expectAccessible, shot, test } from '../support'
import { goBack } from '../support/browser'
import { postListing } from '../support/listings'
import { inDays } from '../support/rentals'

test('a traveller finds what is free from the 12th to the 19th, asks the owner, and requests it', async ({ person, stack }) => {
  const [olga, pia, quim] = await Promise.all([stack.signUp('olga'), stack.signUp('pia'), stack.signUp('quim')])
  const month = addMonths(`${inDays(0).slice(0, 8)}01`, 1)
  const [from, to] = [addDays(month, 11), addDays(month, 18)]
  const place = { locationText: 'Saint-Étienne', features: ['Wi-Fi', 'Kitchen'] }
  const conditions = { minDays: 3, pickUpTime: '15:00', returnTime: '11:00', houseRules: 'Quiet after ten.' }
  const flat = await postListing(olga, { ...place, ...conditions, title: 'Flat by the market', priceMinor: 49_000, period: 'week' })
  await postListing(pia, { ...place, title: 'Attic room', priceMinor: 9000, longStay: { fromDays: 7, priceMinor: 6500 } })
  const booked = await postListing(quim, { ...place, title: 'Booked loft' })
  await quim.api(listingApi.blockDates, { params: { id: booked.id }, body: { startDate: addDays(from, 2), endDate: addDays(from, 3) } })

  const { page } = await person('tess')
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true })
  await page.getByRole('tab', { name: 'Rent' }).click()
  await page.getByRole('textbox', { name: 'City or region' }).fill('St-Etienne, France')
  await expect(page.getByText('There are some if “France” is left out.')).toBeVisible()
  await button('Search for “St-Etienne”').click()
  await button('Saint-Étienne').click()
  await button('Any dates').click()
  await button('Next month').click()
  await page.getByRole('checkbox', { name: formatDay(from, 'en-US', 'long') }).click()
  await shot(page, 'browse-dates')
  await page.getByRole('checkbox', { name: formatDay(to, 'en-US', 'long') }).click()
  await button('Filters').click()
  await page.getByRole('radio', { name: 'Priciest' }).click()
  await button('Show listings').click()
  const cards = button(/Saint-Étienne.*per/)
  await expect(cards).toHaveText([/Flat by the market.*\$490\.00 for.7.days/, /Attic room.*\$455\.00 for.7.days/])
  await expectAccessible(page)
  await shot(page, 'browse-with-dates')

  await cards.first().click()
  await expect(page.getByText('Quiet after ten.')).toBeVisible()
  await button('Save this listing').click()
  await expect(button('Remove from Saved')).toBeVisible()
  await shot(page, 'listing-with-dates')
  await button('Ask the owner').click()
  await page.getByRole('textbox', { name: 'Message' }).fill('Is there a lift?')
  await button('Send').click()
  await expect.poll(async () => (await olga.api(questionApi.list)).items).toHaveLength(1)
  const [{ id = '' } = {}] = (await olga.api(questionApi.list)).items
  await olga.api(chatApi.send, { params: { id }, body: { clientId: 'reply', text: 'Yes, to the door.' } })
  await expect(page.getByText('Yes, to the door.').first()).toBeVisible()
  await expectAccessible(page)
  await shot(page, 'listing-question')

  await goBack(page)
  await button('Request').click()
  await button('Send request').click()
  await expect.poll(async () => (await olga.api(rentalApi.list, { query: {} })).items)
    .toMatchObject([{ listingId: flat.id, startDate: from, endDate: to, totalMinor: 49_000 }])
  await page.goto(`/app/chats/${id}`)
  await expect(page.getByText('Is there a lift?')).toBeVisible()
  await expect(page).not.toHaveURL(/ask-/)

  await page.goto('/app/rent')
  await page.getByRole('radio', { name: 'Saved' }).click()
  await expect(button(/^Flat by the market/)).toBeVisible()
  await shot(page, 'saved-listings')
})

const withOtherSite = test.extend<{ otherSite: { url: string, text: string } }>({
  otherSite: async ({ browser: _ }, use) => {
    const site = { url: '', text: '' }
    const server = createServer((_req, res) => res.end(site.text))
    await once(server.listen(0, '127.0.0.1'), 'listening')
    site.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/van.ics`
    await use(site)
    server.close()
  },
  ownServer: ({ otherSite }, use) => use({ CALENDAR_PRIVATE_HOSTS: new URL(otherSite.url).host }),
})

withOtherSite(
  'a van owner sees the week across listings, and learns of a clash with another site',
  async ({ person, stack, otherSite }) => {
    const [olga, remy, sam] = await Promise.all([stack.signUp('olga'), stack.signUp('remy'), stack.signUp('sam')])
    await stack.staff('grant-pro', olga.username)
    const { page } = await person(olga)
    const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true })
    await postListing(olga, { type: 'item', title: 'Roof box' })
    const trailer = await postListing(olga, { type: 'vehicle', title: 'Trailer' })
    const van = await postListing(olga, { type: 'vehicle', title: 'Blue van' })
    const rental = await remy.api(rentalApi.create, { body: { listingId: van.id, startDate: inDays(1), endDate: inDays(4) } })
    await olga.api(rentalMoveApi.approve, { params: { id: rental.id }, body: {} })
    await sam.api(rentalApi.create, { body: { listingId: trailer.id, startDate: inDays(2), endDate: inDays(5) } })
    await olga.api(listingApi.blockDates, { params: { id: trailer.id }, body: { startDate: inDays(6), endDate: inDays(9) } })

    await page.goto(`/app/listings/${van.id}`)
    await button(/^Sync with other sites/).click()
    await page.getByRole('textbox', { name: 'Calendar address' }).fill(otherSite.url)
    await button('Import').click()
    await expect(page.getByText(/does not give a whole iCalendar file/)).toBeVisible()
    const dates = [`DTSTART:${inDays(3)}`, `DTEND:${inDays(6)}`].map((line) => line.replaceAll('-', ''))
    otherSite.text = ['BEGIN:VCALENDAR', 'BEGIN:VEVENT', ...dates, 'END:VEVENT', 'END:VCALENDAR'].join('\r\n')
    await button('Import').click()
    await expect(page.getByText('Booked twice')).toBeVisible()
    otherSite.text = otherSite.text.slice(0, 60)
    await button('Read 127.0.0.1 now').click()
    await expect(page.getByText('The last try failed, so its dates stay as they were')).toBeVisible()
    await button('Make an address').click()
    const exported = await fetch(await page.getByText(/taken\.ics$/).innerText())
    expect(await exported.text()).toContain(`DTSTART;VALUE=DATE:${inDays(1).replaceAll('-', '')}`)
    await expectAccessible(page)
    await shot(page, 'calendar-sync')

    await page.goto('/app/rent')
    await page.getByRole('radio', { name: 'My listings' }).click()
    await expect(button('Calendar')).toBeVisible()
    await shot(page, 'my-listings')
    await button('Calendar').click()
    for (const name of [/^Requested, @sam/, /^Blocked/, /^Other site, 127.*Booked twice/, 'Roof box Free all week']) {
      await expect(button(name)).toBeVisible()
    }
    await expectAccessible(page)
    await shot(page, 'owner-calendar')
    await button(/^Rented, @remy/).click()
    await expect(page).toHaveURL(new RegExp(`/rentals/${rental.id}`))
  },
)
