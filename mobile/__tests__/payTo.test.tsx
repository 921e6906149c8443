import Clipboard from '@react-native-clipboard/clipboard'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { currentRoute, renderApp, signInAs, signUp } from './support'

const press = async (name) => fireEvent.press((await screen.findAllByLabelText(name)).at(-1))
const type = async (label, text) => fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text)
const PIX = { label: 'Pix', value: 'ben@example.com' }

test('a mistyped IBAN is refused by its field, and a save over newer details shows them first', async () => {
  const ben = await signInAs('ben')
  renderApp('profile')
  fireEvent.press(await screen.findByText('How to pay me'))
  await press('IBAN')
  await type('Details', 'gb82 west 1234 5698 7654 23')
  await press('Save')
  expect(await screen.findByText(/not a valid IBAN/)).toBeVisible()

  await ben.call('PUT', '/users/me/pay-to', { lines: [PIX] })
  await type('Details', 'gb82west12345698765432')
  await press('Save')
  expect(await screen.findByText('Pix ben@example.com')).toBeVisible()
  await press('Save')
  await waitFor(() => expect(currentRoute().name).toBe('Profile'))
  expect((await ben.call('GET', '/users/me/pay-to')).lines).toEqual([{ label: 'IBAN', value: 'GB82 WEST 1234 5698 7654 32' }])
})

test('a borrower is warned of changed details, copies them, and their mark keeps them', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const terms = { amountMinor: 2000, currency: 'EUR', startDate: '2026-01-01', dueDate: '2099-01-01', alreadyFunded: true }
  const { id } = await ben.call('POST', '/loans', { role: 'lender', counterpartyUsername: ana.username, ...terms })
  await ana.call('POST', `/loans/${id}/approve`, {})
  await ben.call('PUT', '/users/me/pay-to', { lines: [{ label: 'IBAN', value: 'GB82 WEST 1234 5698 7654 32' }] })
  renderApp(`loans/${id}`)
  expect(await screen.findByText(/^These details changed on/)).toBeVisible()
  await press('Mark as paid')
  await screen.findByLabelText('Amount paid')
  await press('Copy IBAN')
  expect(Clipboard.setString).toHaveBeenCalledWith('GB82WEST12345698765432')

  await ben.call('PUT', '/users/me/pay-to', { lines: [PIX] })
  await press('Mark as paid')
  expect(await screen.findByText('Details shown: IBAN GB82 WEST 1234 5698 7654 32')).toBeVisible()
})
