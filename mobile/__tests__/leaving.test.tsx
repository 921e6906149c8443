import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { documentApi } from '@slr/contract'
import { navigationRef } from '@/navigation/navigate'
import { pickFiles } from '@/platform/pickers'
import { documentService } from '@/services/documentService'
import '@/startup/conversation'
import { useOutbox } from '@/stores/chat/outbox'
import { answer, currentRoute, nextPhoto, renderApp, signInAs, signUp } from './support'

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }))

const holdUploads = () => {
  let release
  const released = new Promise((resolve) => release = resolve)
  answer(documentApi.upload, (_, pass) => released.then(pass))
  return release
}

test('a chat’s photo goes on uploading after Back, and is still attached on return', async () => {
  const [ana, ben] = await Promise.all([signInAs('ana'), signUp('ben')])
  const terms = { amountMinor: 100, currency: 'USD', startDate: '2099-01-01', dueDate: '2099-02-01' }
  const { id } = await ben.call('POST', '/loans', { role: 'borrower', counterpartyUsername: ana.username, ...terms })
  const release = holdUploads()
  renderApp(`chats/${id}`)
  await press('Add a photo')
  nextPhoto()
  await press(/^Photos/)
  await screen.findByLabelText('Uploading photo.png')
  await press('Back')
  await waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull())
  release()

  act(() => navigationRef.navigate('Chat', { threadId: id }))
  await screen.findByText('Uploaded')
  await press('Send')
  expect(useOutbox.getState().messages).toMatchObject([{ imageKey: expect.any(String) }])
})

test('the listing editor asks before it drops a photo that is still uploading', async () => {
  await signInAs('ana')
  const release = holdUploads()
  renderApp('rent')
  await waitFor(() => expect(currentRoute()).toBeDefined())
  act(() => navigationRef.navigate('ListingEditor'))
  nextPhoto()
  fireEvent.press((await screen.findAllByRole('button', { name: /^Photos:/ }))[0])
  await screen.findByLabelText('Uploading photo.png')
  await press('Back')
  await screen.findByText('Discard these files?')
  await press('Keep editing')
  expect(currentRoute().name).toBe('ListingEditor')
  release()
})

test('the request form asks before it drops an ID', async () => {
  const owner = await signInAs('olga')
  nextPhoto()
  const photo = await documentService.upload((await pickFiles('library', 1))[0], { kind: 'other' })
  const van = { type: 'vehicle', title: 'Van', locationText: 'Lyon', priceMinor: 100, currency: 'USD', period: 'day', requiredDocs: ['id'] }
  const { id } = await owner.call('POST', '/listings', { ...van, photoKeys: [photo.id], visibility: 'public' })
  await signInAs('ana')
  renderApp('rent')
  await waitFor(() => expect(currentRoute()).toBeDefined())
  act(() => navigationRef.navigate('RentalRequest', { listingId: id }))
  nextPhoto()
  await press(/^Photos:/)
  await screen.findByText('Uploaded')
  await press('Back')
  await screen.findByText('Discard your changes?')
  await press('Keep editing')
  expect(screen.getByText('Uploaded')).toBeVisible()
})
