import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { loanMoveApi } from '@slr/contract'
import { addDays, dayIn } from '@slr/rules'
import { answer, currentRoute, networkFault, nextPhoto, renderApp, setOnline, signInAs, signUp } from './support'

const day = (offset) => addDays(dayIn(new Date(), 'UTC'), offset)
const terms = { amountMinor: 30000, currency: 'USD', startDate: day(-11), installmentCount: 3, interval: 'week', lateFeeMinor: 500, graceDays: 2, timeZone: 'UTC' }

const request = (borrower, lender, changes) => borrower.call('POST', '/loans', { role: 'borrower', counterpartyUsername: lender.username, ...terms, ...changes })

/** 100.00 and a fee of 5.00 are overdue, and two more installments follow. */
const overdueLoan = async (borrower, lender, changes) => {
  const { id } = await request(borrower, lender, { alreadyFunded: true, ...changes })
  return lender.call('POST', `/loans/${id}/approve`, {})
}

/** A dialog's button is drawn after the screen's button of the same name. */
const press = async (name) => fireEvent.press((await screen.findAllByLabelText(name)).at(-1))
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)
const makeMove = async (name) => {
  fireEvent.press((await screen.findAllByText(name)).at(-1))
  await screen.findByText('Go back')
  await press(name)
  await waitFor(() => expect(screen.queryAllByText('Go back').length).toBe(0))
}

test('the list groups loans by state under what is owed in each currency, and its loans open offline', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  await Promise.all([overdueLoan(ana, ben), overdueLoan(ben, ana, { currency: 'JPY', lateFeeMinor: 0 }), request(ana, ben, { title: 'Rent gap' })])
  renderApp('loans')
  expect(await screen.findByText('You owe $305.00')).toBeVisible()
  expect(screen.getByText('Owes you ¥30,000')).toBeVisible()
  await screen.findByText('Rent gap')
  expect(screen.getAllByText(/^(Waiting for approval|Being repaid)$/).map(({ props }) => props.children)).toEqual(['Waiting for approval', 'Being repaid'])

  await setOnline(false)
  fireEvent.press(screen.getByText('Rent gap'))
  expect(await screen.findByRole('button', { name: 'Edit the offer' })).toBeDisabled()
})

test('a new loan says what is wrong by the field, previews its schedule, and survives the upgrade screen', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const [first] = await Promise.all([request(ana, ben), request(ana, ben), request(ana, ben)])
  renderApp('loans/new?role=lender')
  await press('Send offer')
  expect(await screen.findAllByText('This is required.')).toHaveLength(3)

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
  await makeMove('Forgive the rest')
  expect(await screen.findByText('$200.00 forgiven')).toBeVisible()

  fireEvent.press(screen.getByText('Spreadsheet (CSV)'))
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/loan-.*\.csv$/), expect.objectContaining({ mimeType: 'text/csv' })))
})

test('an approval of terms that have since changed is refused, and the new ones are shown', async () => {
  const [ana, ben] = await Promise.all([signUp('ana'), signInAs('ben')])
  const loan = await request(ana, ben, { startDate: day(0) })
  renderApp(`loans/${loan.id}`)
  await screen.findByRole('button', { name: 'Approve' })
  await ana.call('PATCH', `/loans/${loan.id}`, { amountMinor: 90000 })
  await press('Approve')
  expect(await screen.findByText(/The terms have changed/)).toBeOnTheScreen()
  await screen.findAllByText('$900.00')
  await press('Approve')
  expect(await screen.findByRole('button', { name: 'Mark as sent' })).toBeVisible()
})

test('a borrower whose lender has left is told why nothing is asked of them', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const loan = await overdueLoan(ana, ben)
  await ben.call('DELETE', '/users/me')
  renderApp(`loans/${loan.id}`)
  expect(await screen.findByText(/^The lender has deleted their account/)).toBeVisible()
  expect(screen.queryByText('Your turn')).toBeNull()
  await press('Back')
  expect(await screen.findByText('No longer collected')).toBeVisible()
  expect(screen.queryByText('Being repaid')).toBeNull()
})

test('a loan of 360 installments opens at the first that is owed', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const loan = await overdueLoan(ana, ben, { amountMinor: 360_000, installmentCount: 360, priorPayments: [{ amountMinor: 200_000, paidOn: day(0) }] })
  renderApp(`loans/${loan.id}`)
  expect(await screen.findByLabelText(/^Installment 201, \$10\.00, Due/)).toBeVisible()
  expect(screen.getAllByLabelText(/^Installment \d+,/)).toHaveLength(12)
})
