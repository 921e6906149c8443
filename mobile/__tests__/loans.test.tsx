import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { files } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { amountLimitApi, loanMoveApi } from '@slr/contract'
import { problemTexts } from '@slr/lang'
import { addDays, dayIn, maxAmountMinor, raiseAmountLimits } from '@slr/rules'
import { RevisedSchedule } from '@/components/loans/form/RevisedSchedule'
import { navigationRef } from '@/navigation/navigate'
import { realtime } from '@/services/realtime'
import '@/startup/amountLimits'
import { queryClient } from '@/stores/queries'
import { answer, currentRoute, networkFault, nextPhoto, renderApp, setOnline, signInAs, signUp } from './support'
import { useLocalSocket } from './support/localSocket'

const day = (offset) => addDays(dayIn(new Date(), 'UTC'), offset)
const terms = {
  amountMinor: 30000,
  currency: 'USD',
  startDate: day(-11),
  installmentCount: 3,
  interval: 'week',
  lateFeeMinor: 500,
  graceDays: 2,
  timeZone: 'UTC',
}

const request = (borrower, lender, changes) =>
  borrower.call('POST', '/loans', { role: 'borrower', counterpartyUsername: lender.username, ...terms, ...changes })

/** 100.00 and a fee of 5.00 are overdue, and two more installments follow. */
const overdueLoan = async (borrower, lender, changes) => {
  const { id } = await request(borrower, lender, { alreadyFunded: true, ...changes })
  return lender.call('POST', `/loans/${id}/approve`, {})
}

/** A dialog's button is drawn after the screen's button of the same name. */
const press = async (name) => fireEvent.press((await screen.findAllByLabelText(name)).at(-1))
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)
const pressText = async (text) => fireEvent.press((await screen.findAllByText(text)).at(-1))
const makeMove = async (name) => {
  await pressText(name)
  await screen.findByText('Go back')
  await press(name)
  await waitFor(() => expect(screen.queryAllByText('Go back').length).toBe(0))
}

const propose = (person, id, changes) => person.call('POST', `/loans/${id}/propose`, changes)
const accept = async () => {
  await press('Accept')
  await waitFor(() => expect(screen.queryAllByLabelText('Accept').length).toBe(0))
}
const rowsShown = () => screen.getAllByLabelText(/^Installment \d+,/).map(({ props }) => props.accessibilityLabel)

test('the list puts what is due first, under what is owed in each currency, and its loans open offline', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  await Promise.all([
    overdueLoan(ana, ben),
    overdueLoan(ben, ana, { currency: 'JPY', lateFeeMinor: 0 }),
    request(ana, ben, { title: 'Rent gap' }),
  ])
  renderApp('loans')
  expect(await screen.findByText('You owe $305.00')).toBeVisible()
  expect(screen.getByText('Owes you ¥30,000')).toBeVisible()
  await screen.findByText('Rent gap')
  expect(screen.getAllByText(/^(Waiting for approval|Due or waiting for you)$/).map(({ props }) => props.children)).toEqual([
    'Due or waiting for you',
    'Waiting for approval',
  ])
  await waitFor(() => expect(queryClient.isFetching()).toBe(0))

  await setOnline(false)
  fireEvent.press(screen.getByText('Rent gap'))
  expect(await screen.findByRole('button', { name: 'Edit the offer' })).toBeDisabled()
})

test('a new loan says what is wrong by the field, previews its schedule, and survives the upgrade screen', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const [first] = await Promise.all([request(ana, ben), request(ana, ben), request(ana, ben)])
  renderApp('loans/new?role=lender')
  await press('Send offer')
  expect(await screen.findAllByText('This is required.')).toHaveLength(2)

  await type('Username', ben.username)
  await press('Installments')
  await type('Number of installments', '3')
  await type('Amount', '0.02')
  expect(await screen.findByText(/too small for so many installments/)).toBeVisible()
  await type('Amount', '100')
  expect(await screen.findByText('$33.34')).toBeVisible()

  await press('Send offer')
  await waitFor(() => expect(currentRoute().name).toBe('Upgrade'))
  await ana.call('POST', `/loans/${first.id}/cancel`, {})
  await press('Back')
  await press('Send offer')
  expect(await screen.findByText(`Waiting for @${ben.username}`)).toBeVisible()
  expect(screen.getByRole('button', { name: /^Installment 3, \$33\.34, Due/ })).toBeVisible()
})

test('a loan by link opens the share sheet, and its offer can be edited', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await signInAs('ana')
  renderApp('loans/new')
  await press('Share link')
  await type('Amount', '12,50')
  await press('Installments')
  await type('Number of installments', '2')
  await press('Create and share link')
  await waitFor(() => expect(JSON.stringify(share.mock.calls)).toMatch(/\$12\.50.*\/i\/\w+|\/i\/\w+.*\$12\.50/))

  await press('Edit the offer')
  await type('Amount', '20')
  await press('Save')
  expect(await screen.findByRole('button', { name: /^Installment 2, \$10\.00/ })).toBeVisible()
})

test('a borrower pays in part with a photo, keeps it through a network fault, and can retract it', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const loan = await overdueLoan(ana, ben)
  renderApp(`loans/${loan.id}`)
  await press('Mark as paid')
  expect(await screen.findByLabelText('Amount paid')).toHaveDisplayValue('105.00')
  await type('Amount paid', '400')
  nextPhoto()
  await press('Photos: Proof')
  await screen.findByText('Uploaded')
  await press('Mark as paid')
  expect(await screen.findByText(/Only 305\.00\sUSD is left/)).toBeVisible()

  let reachable = false
  answer(loanMoveApi.paid, (_request, pass) => (reachable ? pass() : Promise.reject(networkFault())))
  await type('Amount paid', '40')
  await press('Mark as paid')
  await screen.findByText(/could not reach the server/)
  reachable = true
  await press('Mark as paid')
  expect(await screen.findAllByText('$40.00 to be confirmed')).toHaveLength(2)
  expect((await ben.call('GET', `/loans/${loan.id}`)).payments).toMatchObject([{ amountMinor: 4000, files: [{ kind: 'proof' }] }])

  await makeMove('Retract')
  expect(await screen.findByText('Retracted')).toBeVisible()
})

test('a payment’s dialog asks before it drops a proof or typed text, and closes at once without either', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  renderApp(`loans/${(await overdueLoan(ana, ben)).id}`)
  await press('Mark as paid')
  await type('Note (optional)', 'Cash')
  await press('Go back')
  await press('Keep editing')
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Cash')
  await type('Note (optional)', '')
  await press('Go back')
  await waitFor(() => expect(screen.queryAllByLabelText('Amount paid').length).toBe(0))

  await press('Mark as paid')
  nextPhoto()
  await press('Photos: Proof')
  await screen.findByText('Uploaded')
  act(() => navigationRef.goBack())
  await press('Keep editing')
  expect(screen.getByText('Uploaded')).toBeOnTheScreen()
  await press('Go back')
  await press('Discard')
  await waitFor(() => expect(screen.queryAllByText('Uploaded').length).toBe(0))
  expect(currentRoute().name).toBe('Loan')
})

test('a lender disputes and then confirms a payment, waives the fee, records cash, forgives the rest and keeps a statement', async () => {
  const [ana, ben] = await Promise.all([signUp('ana'), signInAs('ben')])
  const loan = await overdueLoan(ana, ben)
  await ana.call('POST', `/loans/${loan.id}/installments/0/paid`, { amountMinor: 4000 })
  renderApp(`loans/${loan.id}`)
  expect(await screen.findByText('A late fee of $5.00 was added to installment 1')).toBeVisible()
  await makeMove('Not received')
  await makeMove('Confirm')

  await press(/^Installment 1, \$65\.00, Overdue/)
  expect(await screen.findByText('+ $5.00')).toBeVisible()
  expect(screen.getByText('− $40.00')).toBeVisible()
  await makeMove('Waive the fee')
  await makeMove('Record a payment')
  expect(await screen.findByLabelText(/^Installment 1, \$100\.00, Confirmed/)).toBeVisible()
  await pressText('Forgive part or all')
  await press('Forgive')
  expect(await screen.findByText('$200.00 forgiven')).toBeVisible()
  expect(screen.getByLabelText(/^Nothing left/)).toBeVisible()

  fireEvent.press(screen.getByText('Spreadsheet (CSV)'))
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/loan-.*\.csv$/), expect.objectContaining({ mimeType: 'text/csv' })))
})

test('an approval of terms that have since changed is refused, and the new ones are shown', async () => {
  const [ana, ben] = await Promise.all([signUp('ana'), signInAs('ben')])
  const loan = await request(ana, ben, { startDate: day(0) })
  renderApp(`loans/${loan.id}`)
  await screen.findByRole('button', { name: 'Approve' })
  await ana.call('PATCH', `/loans/${loan.id}`, { amountMinor: 90000 })
  await press('Approve')
  expect(await screen.findByText(/The terms have changed/)).toBeOnTheScreen()
  expect(await screen.findByLabelText('Amount: from $300.00 to $900.00')).toBeVisible()
  await makeMove('Approve')
  expect(await screen.findByRole('button', { name: 'Mark as sent' })).toBeVisible()
})

test('a borrower whose lender has left is told why nothing is asked of them', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const loan = await overdueLoan(ana, ben)
  await ben.call('DELETE', '/users/me')
  renderApp(`loans/${loan.id}`)
  expect(await screen.findByText(/^The lender has deleted their account/)).toBeVisible()
  expect(screen.queryByText('Your turn')).toBeNull()
  await makeMove('Close the loan')
  await press('Reopen the loan')
  await screen.findByText('Close the loan')
  await press('Back')
  expect(await screen.findByText('No longer collected')).toBeVisible()
  expect(screen.queryByText('Being repaid')).toBeNull()
})

test('a loan of 360 installments opens at the first that is owed', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const loan = await overdueLoan(ana, ben, {
    amountMinor: 360_000,
    installmentCount: 360,
    priorPayments: [{ amountMinor: 200_000, paidOn: day(0) }],
  })
  renderApp(`loans/${loan.id}`)
  expect(await screen.findByLabelText(/^Installment 201, \$10\.00, Due/)).toBeVisible()
  expect(screen.getAllByLabelText(/^Installment \d+,/)).toHaveLength(12)
})

test('offers that wait do not push a live debt down, and a full plan shows before the form', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  await overdueLoan(ana, ben, { title: 'Debt', startDate: day(0) })
  await Promise.all([request(ana, ben, { title: 'Offer' }), request(ana, ben, { title: 'Offer' })])
  renderApp('loans')
  expect((await screen.findAllByText(/^(Debt|Offer)$/)).map(({ props }) => props.children)).toEqual(['Debt', 'Offer', 'Offer'])
  await press('Lend money')
  await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Upgrade', params: { kind: 'deals', limit: 3 } }))
})

test('the form offers recent people and the last currency, but not a stranger’s, and needs no due date', async () => {
  const [ana, ben, eve] = await Promise.all([signInAs('ana'), signUp('ben'), signUp('eve')])
  await overdueLoan(ana, ben, { currency: 'IDR' })
  await request(eve, ana, { currency: 'JPY', title: 'From a stranger' })
  renderApp('loans')
  await screen.findByText('From a stranger')
  await press('Lend money')
  await press(`@${ben.username}`)
  expect(screen.queryByLabelText(`@${eve.username}`)).toBeNull()
  await type('Amount', '3.500.000')
  await press('Send offer')
  await waitFor(() => expect(currentRoute().name).toBe('Loan'))
  expect(await ben.call('GET', `/loans/${currentRoute().params.id}`)).toMatchObject({
    amountMinor: 350_000_000,
    currency: 'IDR',
    onDemand: true,
  })
})

test('a loan of 360 installments previews its interest, and an amount per payment replaces the count', async () => {
  await signInAs('ana')
  renderApp('loans/new')
  await press('Share link')
  await type('Amount', '100000')
  await press('Installments')
  await type('Number of installments', '360')
  await press('Interest')
  await type('Yearly interest rate', '40')
  await press('Create and share link')
  expect(await screen.findByText(/yearly rate of at most 36/)).toBeVisible()
  await type('Yearly interest rate', '6,0')
  expect(await screen.findByText('$99.55 principal + $500.00 interest')).toBeVisible()
  expect(screen.getAllByText(/ principal \+ /)).toHaveLength(3)

  await type('Or an amount per payment', '400')
  expect(screen.getByLabelText('Number of installments')).toHaveDisplayValue('')
  expect(await screen.findByText(/The least that would do is 599\.5\d/)).toBeVisible()
})

test('an edit made elsewhere joins the open form, and saving does not undo it', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const { id } = await request(ana, ben, { startDate: day(0) })
  renderApp(`loans/${id}/edit`)
  await type('What it is for (optional)', 'Bike')
  await ana.call('PATCH', `/loans/${id}`, { amountMinor: 90000 })
  await press('Save')
  await waitFor(() => expect(screen.getByLabelText('Amount')).toHaveDisplayValue('900.00'))
  await press('Save')
  await waitFor(async () =>
    expect(await ben.call('GET', `/loans/${id}`)).toMatchObject({ title: 'Bike', amountMinor: 90000, installmentCount: 3 }))
})

test('a first due date can be taken off an offer again', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const { id } = await request(ana, ben, { firstDueDate: day(30) })
  renderApp(`loans/${id}`)
  await press('Edit the offer')
  await press('Clear this date')
  await press('Save')
  await waitFor(async () => expect((await ana.call('GET', `/loans/${id}`)).installments[0].dueDate).toBe(day(-4)))
})

test('past payments are read from a picked file, once the order of its dates is known', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const { id } = await request(ana, ben, { startDate: '2025-01-01', alreadyFunded: true })
  files.set('file:///cache/paid.csv', Buffer.from('Date;Amount\n01/03/2025;12,50\n02/03/2025;30\n'))
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/paid.csv' }] })
  renderApp(`loans/${id}/edit`)
  await press('List payments')
  await press('From a spreadsheet')
  await press('Pick a CSV file')
  await pressText('March 1, 2025')
  await screen.findByText('2 payments')
  await press('Use these')
  await press('Remove $30.00, Mar 2, 2025')
  await press('Save')
  await waitFor(async () =>
    expect((await ben.call('GET', `/loans/${id}`)).priorPayments).toEqual([{ amountMinor: 1250, paidOn: '2025-03-01' }]))
})

test('new terms send only what changed, and none when nothing did', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const { id } = await overdueLoan(ana, ben, { startDate: day(0), amountMinor: 10000 })
  renderApp(`loans/${id}/terms`)
  await press('Send proposal')
  expect(await screen.findByText(problemTexts('en', 'loan_terms_unchanged'))).toBeVisible()
  await type('Grace days', '7')
  await press('Send proposal')
  expect(await screen.findByText('The dates and amounts stay as they are.')).toBeVisible()
  expect(Object.keys((await ben.call('GET', `/loans/${id}`)).proposal).sort()).toEqual([
    'balanceMinor',
    'by',
    'graceDays',
    'id',
    'installments',
  ])
})

test('a correction shows the balance before and after, and keeps what was typed when another comes first', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const { id } = await overdueLoan(ana, ben, { startDate: day(0) })
  const { payments: [payment] } = await ben.call('POST', `/loans/${id}/installments/0/record`, { amountMinor: 20000 })
  renderApp(`loans/${id}`)
  fireEvent.press(await screen.findByLabelText('Something is wrong'))
  await type('The right amount', '20')
  expect(await screen.findByLabelText('Left to pay, once accepted: from $100.00 to $280.00')).toBeVisible()

  await ben.call('POST', `/loans/${id}/corrections`, { paymentId: payment.id, amountMinor: 0 })
  await press('Send correction')
  expect(await screen.findByText(/^Another correction is waiting/)).toBeOnTheScreen()
  expect(screen.getByLabelText('The right amount')).toHaveDisplayValue('20')
  await press('Go back')
  await press('Discard')
  expect(await screen.findByText('It never happened.')).toBeVisible()
  await press('Accept')
  expect(await screen.findByLabelText(/^\$300\.00\. See how/)).toBeVisible()
})

test('forgiven rows add up to what was forgiven and keep what was paid, and it can be undone', async () => {
  const [ana, ben] = await Promise.all([signUp('ana'), signInAs('ben')])
  const { id } = await overdueLoan(ana, ben, { startDate: day(0) })
  await ben.call('POST', `/loans/${id}/installments/0/record`, { amountMinor: 8000 })
  await ben.call('POST', `/loans/${id}/forgive`, {})
  renderApp(`loans/${id}`)
  const rows = await screen.findAllByLabelText(/^Installment \d, .*, Forgiven/)
  expect(rows.map(({ props }) => /\$[\d.]+/.exec(props.accessibilityLabel)[0])).toEqual(['$20.00', '$100.00', '$100.00'])
  expect(screen.getByText('$80.00 of $100.00 paid')).toBeVisible()
  await pressText('Undo this')
  await screen.findByText('This reopens the loan.')
  await press('Undo')
  expect(await screen.findByLabelText(/^\$220\.00\. See how/)).toBeVisible()
})

test('an installment that was settled out of turn keeps its number through new terms, in the rows and the history', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const { id } = await overdueLoan(ana, ben, { startDate: day(-30) })
  await ben.call('POST', `/loans/${id}/installments/2/waive-fee`, {})
  await ben.call('POST', `/loans/${id}/installments/2/record`, { amountMinor: 10000 })
  await propose(ben, id, { installmentCount: 3, interval: 'week', firstDueDate: day(7) })
  renderApp(`loans/${id}`)
  await accept()
  expect(rowsShown().filter((row) => row.includes('Confirmed'))).toEqual([expect.stringMatching(/^Installment 3, \$100\.00/)])
  expect(await screen.findByText(/waived .*installment 3/)).toBeVisible()
})

test('a proposal made while a fee is owed shows the schedule that accepting it gives', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const { id } = await overdueLoan(ana, ben, { amountMinor: 21000 })
  await propose(ben, id, { installmentCount: 3, interval: 'week', firstDueDate: day(7) })
  renderApp(`loans/${id}`)
  await screen.findByLabelText('Accept')
  const proposed = within(screen.UNSAFE_getByType(RevisedSchedule)).getAllByText(/^\$\d\d\.\d\d$/).map(({ props }) => props.children)
  expect(proposed).toEqual(['$75.00', '$70.00', '$70.00'])
  await accept()
  expect(rowsShown().map((row) => row.split(', ')[1])).toEqual(proposed)
})

test('new grace days leave the dates of a loan from 31 January as they were', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const { id } = await overdueLoan(ana, ben, { startDate: '2025-01-31', interval: 'month' })
  renderApp(`loans/${id}/terms`)
  await pressText('Keep the dates')
  await type('Grace days', '7')
  await press('Send proposal')
  await screen.findByText('The dates and amounts stay as they are.')
  const { installments } = await ben.call('POST', `/loans/${id}/accept-terms`, {})
  expect(installments.map(({ dueDate }) => dueDate)).toEqual(['2025-02-28', '2025-03-31', '2025-04-30'])
})

test('a payment recorded by mistake before new terms offers no undo, and is corrected', async () => {
  const [ana, ben] = await Promise.all([signUp('ana'), signInAs('ben')])
  const { id } = await overdueLoan(ana, ben, { startDate: day(0) })
  await ben.call('POST', `/loans/${id}/installments/0/record`, { amountMinor: 15000 })
  await propose(ana, id, { graceDays: 7 })
  renderApp(`loans/${id}`)
  await screen.findAllByText(/^Undo/)
  await accept()
  expect(screen.queryAllByText(/^Undo/).length).toBe(0)
  fireEvent.press(await screen.findByLabelText('Something is wrong'))
  await pressText('It never happened')
  await screen.findByLabelText('Left to pay, once accepted: from $150.00 to $300.00')
  await press('Send correction')
  await screen.findByText('It never happened.')
  expect(await ana.call('POST', `/loans/${id}/corrections/accept`, {})).toMatchObject({ balanceMinor: 30000, graceDays: 7 })
})

test('the Inbox gives what is left beside new terms, and leads a borrower to the reason for “Not received”', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const [revised, disputed] = [await overdueLoan(ana, ben, { startDate: day(0) }), await overdueLoan(ana, ben, { startDate: day(0) })]
  await ben.call('POST', `/loans/${revised.id}/installments/0/record`, { amountMinor: 12000 })
  await propose(ben, revised.id, { graceDays: 7 })
  await ana.call('POST', `/loans/${disputed.id}/installments/0/paid`, { amountMinor: 4000 })
  await ben.call('POST', `/loans/${disputed.id}/installments/0/not-received`, { note: 'Nothing came' })
  renderApp('inbox')
  expect(await screen.findByRole('button', { name: /Review new terms/ })).toHaveTextContent(/\$180\.00/)
  await pressText('$40.00')
  expect(await screen.findByText(/said: Nothing came/)).toBeVisible()
})

test('tapping a person shows the net, and settling up leaves it as it was', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  await Promise.all([overdueLoan(ana, ben, { startDate: day(0) }), overdueLoan(ben, ana, { startDate: day(0), amountMinor: 9000 })])
  await ben.call('POST', `/balances/${ana.user.id}/settle-up`, { currency: 'USD' })
  renderApp('loans')
  await pressText('You owe $300.00')
  expect(await screen.findByLabelText('Loan: from $300.00 to $210.00')).toBeVisible()
  await press('Accept')
  expect(await screen.findByText('Settled up')).toBeVisible()
  expect(screen.getByText(`On balance, you owe @${ben.username}`)).toBeVisible()
  expect(screen.getAllByText('$210.00')).toHaveLength(2)
})

test('past payments that leave nothing to repay are refused in words', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const { id } = await request(ana, ben, { startDate: day(-40), alreadyFunded: true })
  renderApp(`loans/${id}/edit`)
  await press('As scheduled')
  await press('Save')
  await waitFor(() => expect(screen.getAllByText(problemTexts('en', 'loan_prior_too_much'))).toHaveLength(2))
})

describe('where the server has raised a currency’s limit', () => {
  useLocalSocket()
  afterEach(() => raiseAmountLimits({}))

  test('the form takes more once the app has connected', async () => {
    await signInAs('ana')
    answer(amountLimitApi.get, () => ({ limits: { USD: 50_000_000 } }))
    renderApp('loans/new')
    await type('Amount', '200000')
    await screen.findByText(/^The most you can enter/)
    realtime.keepOpen(true)
    await waitFor(() => expect(maxAmountMinor('USD')).toBe(50_000_000))
    await type('Amount', '300000')
    expect(await screen.findByText('Read as $300,000.00')).toBeVisible()
  })
})
