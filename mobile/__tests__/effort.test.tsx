import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { eventApi, MAX_INSTALLMENTS } from '@slr/contract'
import { addDays, dayIn } from '@slr/rules'
import * as later from '@/components/Later'
import { Providers } from '@/components/shell/Providers'
import { RowWindow } from '@/components/ui'
import { Gate } from '@/navigation/Gate'
import { pickFiles } from '@/platform/pickers'
import { documentService } from '@/services/documentService'
import { listingService } from '@/services/listingService'
import { queryClient } from '@/stores/queries'
import { setUser, signOut } from '@/stores/session'
import { openTracker } from '@/stores/tracker'
import { answer, nextPhoto, renderApp, requests, signInAs, signUp } from './support'

const day = (offset) => addDays(dayIn(new Date(), 'UTC'), offset)
const press = async (name) => fireEvent.press(await waitFor(() => screen.queryAllByLabelText(name).at(-1) ?? screen.getByText(name)))
const quiet = () => waitFor(() => expect(queryClient.isFetching()).toBe(0))

const offerLoan = (lender, borrower, terms) => lender.call('POST', '/loans', {
  role: 'lender',
  counterpartyUsername: borrower.username,
  amountMinor: 360_000,
  currency: 'USD',
  startDate: day(0),
  installmentCount: 6,
  interval: 'week',
  timeZone: 'UTC',
  alreadyFunded: true,
  ...terms,
})

/** Signs in as someone who owes a loan and has a listing with a request on it. */
const busyPerson = async (terms) => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const loan = await offerLoan(ben, ana, terms)
  await ana.call('POST', `/loans/${loan.id}/approve`, {})
  nextPhoto()
  const { storageKey } = await documentService.upload((await pickFiles('library', 1))[0], { kind: 'other' })
  const features = ['Dry', 'Light', 'Roomy', 'Green', 'New']
  const listing = await listingService.create({
    type: 'item',
    title: 'Tent',
    priceMinor: 1000,
    currency: 'USD',
    period: 'day',
    locationText: 'Lyon',
    features,
    photoKeys: [storageKey],
  })
  const rental = await ben.call('POST', '/rentals', { listingId: listing.id, startDate: day(5), endDate: day(7) })
  return { ana, ben, loan, listing, rental }
}

test('each screen asks for all its data before any answer, and before its lower part is drawn', async () => {
  const { ben, loan, listing, rental } = await busyPerson()
  let holding = false
  answer({ method: 'get', path: '.*' }, (_, pass) => (holding ? new Promise(() => {}) : pass()))
  const asked = () => requests.filter(({ method, url }) => method === 'get' && !/\/(photos|file)\b/.test(url)).map(({ url }) => url)

  const openWhole = async (link, kept) => {
    requests.length = 0
    const whole = renderApp(link)
    await waitFor(() => expect([queryClient.isFetching(), screen.queryAllByLabelText('Loading').length]).toEqual([0, 0]))
    const needed = asked()
    whole.unmount()
    queryClient.removeQueries({ predicate: (query) => !kept?.(query) })
    return needed
  }

  const expectOneRoundTrip = async (link, kept) => {
    const fromNothing = await openWhole(link, kept)
    // A screen that knows whose record it shows can need less.
    const needed = kept ? await openWhole(link, kept) : fromNothing
    requests.length = 0
    holding = true
    const lowerPart = jest.spyOn(later, 'Later').mockReturnValue(null)
    const top = renderApp(link)
    await waitFor(() => expect([link, ...needed.filter((url) => !asked().includes(url))]).toEqual([link]))
    top.unmount()
    lowerPart.mockRestore()
    holding = false
    queryClient.clear()
  }

  const deals = [`loans/${loan.id}`, `rentals/${rental.id}`]
  for (const link of [
    ...deals,
    `agreements/loan/${loan.id}`,
    `chats/${loan.id}`,
    `listings/${listing.id}/links`,
    'rent',
    'inbox',
    'notifications',
    'profile',
  ]) {
    await expectOneRoundTrip(link)
  }
  // From its list, a record is painted at once.
  for (const link of [...deals, `listings/${listing.id}`]) {
    await expectOneRoundTrip(link, ({ queryKey, state }) => link.endsWith(state.data?.id) && !queryKey.includes('agreement'))
  }
  await signInAs(ben)
  await expectOneRoundTrip(`listings/${listing.id}`)
  await expectOneRoundTrip(`listings/${listing.id}/request`)
})

describe('typing', () => {
  /** A box with its label, note, icon and button. */
  const ONE_FIELD = 16
  /** A field and the total or schedule that follows from it. */
  const WITH_ITS_RESULT = 36

  const views = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')

  /** Types the first key and a later one in each field. Gives, for those over their bound, how many views one key drew. */
  const overdrawn = async (bounds) => {
    const over = {}
    for (const [label, bound] of Object.entries(bounds)) {
      for (const text of ['2', '23']) {
        const field = await screen.findByLabelText(label)
        // Draws whatever an answer or a timer has left waiting, which is not the key's doing.
        screen.rerender(<Providers><Gate /></Providers>)
        const before = new Map(views().map((view) => [view, view.props]))
        fireEvent.changeText(field, text)
        const drawn = views().filter((view) => before.has(view) && before.get(view) !== view.props).length
        expect(field).toHaveDisplayValue(text)
        Object.assign(over, drawn > bound && { [label]: drawn })
      }
    }
    return over
  }
  const alone = (...labels) => Object.fromEntries(labels.map((label) => [label, ONE_FIELD]))

  test('draws only its field and what follows from it, in every form', async () => {
    const { ana, ben, loan, listing, rental } = await busyPerson()
    const lent = await ben.call('POST', `/loans/${(await offerLoan(ana, ben)).id}/approve`, {})
    const forms = [
      ['rent', alone('City or region', 'Words in the title', 'Lowest price', 'Add a feature'), ['Filters']],
      [`rent-out/${listing.id}`, alone('Title', 'Description', 'Price', 'Deposit', 'City or region', 'Add a feature')],
      [`listings/${listing.id}/request`, alone('Message (optional)')],
      [`rentals/${rental.id}`, { 'Price per day': WITH_ITS_RESULT }, ['Change price']],
      [
        'loans/new',
        {
          ...alone('Username', 'What it is for (optional)'),
          Amount: WITH_ITS_RESULT,
          'Number of installments': WITH_ITS_RESULT,
          'Late fee': WITH_ITS_RESULT,
        },
        ['Installments', 'Late fee'],
      ],
      [`loans/${loan.id}/terms`, { ...alone('Note (optional)'), 'Number of installments': WITH_ITS_RESULT, 'Grace days': WITH_ITS_RESULT }],
      [`loans/${loan.id}`, alone('Amount paid', 'Note (optional)'), ['Mark as paid']],
      [`loans/${lent.id}`, alone('Amount to forgive'), ['Forgive part or all']],
      [`agreements/loan/${loan.id}`, alone('Full legal name')],
      [`chats/${loan.id}`, alone('Message')],
      ['tracker/item', alone('Title', 'Amount')],
      ['profile', alone('Display name'), ['Edit your name']],
      ['upgrade', alone('Upgrade code')],
      ['code', alone('Code or link')],
    ]
    await openTracker(ana.user.id)
    const found = {}
    for (const [link, bounds, taps = []] of forms) {
      const { unmount } = renderApp(link)
      for (const name of taps) {
        await press(name)
      }
      Object.entries(await overdrawn(bounds)).forEach(([label, drawn]) => found[`${link}: ${label}`] = drawn)
      unmount()
    }
    await setUser({ ...ana.user, username: null })
    renderApp()
    Object.assign(found, await overdrawn(alone('Username')))
    await act(signOut)
    expect({ ...found, ...await overdrawn(alone('Email address')) }).toEqual({})
  })
})

test('the longest loan mounts a bounded stretch of its installments, payments and history, and all can be reached', async () => {
  const priorPayments = Array.from({ length: 100 }, () => ({ amountMinor: 1, paidOn: day(-1) }))
  const { loan, ana } = await busyPerson({ installmentCount: MAX_INSTALLMENTS, startDate: day(-2), priorPayments })
  const event = (number) => ({
    id: `event-${number}`,
    refId: loan.id,
    actorId: ana.user.id,
    type: 'nudged',
    at: loan.createdAt,
    data: { note: `Event ${number}` },
  })
  answer(eventApi.loan, ({ params }) => {
    const from = Number(params?.cursor ?? 0)
    return { items: Array.from({ length: 20 }, (_, index) => event(from + index + 1)), nextCursor: from < 80 ? String(from + 20) : null }
  })
  renderApp(`loans/${loan.id}`)
  await screen.findByText('Event 1')
  await quiet()

  /** Presses a list's button until it is gone, and gives the most rows that were mounted on the way. */
  const mostRows = async (list, button, rows) => {
    let most = 0
    while (list.queryByLabelText(button)) {
      fireEvent.press(list.getByLabelText(button))
      await waitFor(() => expect(list.queryByLabelText(button)?.props.accessibilityState.busy).toBeFalsy())
      most = Math.max(most, list.getAllByText(rows).length)
    }
    return most
  }
  const [installments, payments, history] = screen.UNSAFE_getAllByType(RowWindow).map(within)

  expect(await mostRows(installments, 'Show later', /^Due /)).toBeLessThanOrEqual(60)
  expect(installments.getByLabelText(/^Installment 360,/)).toBeVisible()
  fireEvent.press(installments.getByLabelText('Show earlier'))
  expect(installments.getAllByText(/^Due /).length).toBeLessThanOrEqual(60)
  expect(await mostRows(payments, 'Show more', '$0.01')).toBeLessThanOrEqual(60)
  expect(await mostRows(history, 'Show more', /^Event/)).toBeLessThanOrEqual(60)
  expect(history.getByText('Event 100')).toBeVisible()
  expect(await mostRows(history, 'Show newer', /^Event/)).toBeLessThanOrEqual(60)
  expect(history.getByText('Event 1')).toBeVisible()
})
