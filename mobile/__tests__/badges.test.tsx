import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Badges, ReportAndBlock } from '@/components/badges'
import { nextPhoto, renderApp, renderPart, signInAs, signUp, staff } from './support'

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }))
const pressLast = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1))

const reviewer = async () => {
  const rita = await signUp('rita')
  await staff('grant-reviewer', rita.user.email)
  return rita
}

test('an ID is photographed, looked over, sent and withdrawn, and needs a name to match', async () => {
  const ana = await signInAs('ana')
  renderApp('identity')
  nextPhoto({ camera: true })
  await press('Camera: Your ID')
  await screen.findByText('Uploaded')
  expect(screen.getByRole('button', { name: 'Check before sending' })).toBeDisabled()

  await press('Add')
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Ana Example')
  await press('Save')
  await screen.findByText('Name to match')
  await press('Check before sending')
  expect(await screen.findByLabelText('Page 1')).toBeVisible()
  await press('Back')
  await press('Check before sending')
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull()
  await press('Send for review')
  expect(await screen.findByText('In review')).toBeVisible()
  expect(await ana.call('GET', '/users/me/verification')).toMatchObject({ status: 'pending', pages: [{ kind: 'id' }] })

  await press('Withdraw')
  await screen.findByText('Withdraw your documents?')
  pressLast('Withdraw')
  expect(await screen.findByText('Show that it is really you')).toBeVisible()
})

test('a tap on the badges says what was checked, when, and what is not promised', async () => {
  await signInAs('sam')
  const owner = { displayName: 'Ana Example', identityVerified: true, identityVerifiedAt: '2026-03-04T12:00:00Z' }
  renderPart(<Badges owner={owner} listing={{ ownerVerified: true, ownerVerifiedAt: '2026-05-06T12:00:00Z' }} />)
  await press(/^Owner-verified, Identity-verified/)
  for (const words of [/carries the name “Ana Example”/, /Checked on .*Mar/, /Checked on .*May/, 'What a badge does not promise']) {
    expect(await screen.findByText(words)).toBeVisible()
  }
})

test('a person is reported and blocked, then unblocked from the list', async () => {
  const [bob, rita] = [await signUp('bob'), await reviewer()]
  const sam = await signInAs('sam')
  const { unmount } = renderPart(<ReportAndBlock person={bob.user} />)
  await press('Report or block')
  await press(`Report @${bob.username}`)
  await press('Send report')
  expect(await screen.findByText('Choose a reason.')).toBeVisible()
  await press(/^Reason/)
  await press('Harassment or abuse', 'radio')
  await press('Send report')
  await waitFor(async () => expect(await rita.call('GET', `/staff/users/${bob.user.id}`)).toMatchObject({ openReports: 1 }))

  await press('Report or block')
  await press(`Block @${bob.username}`)
  await press('Block')
  await waitFor(async () => expect(await sam.call('GET', `/blocks/${bob.user.id}`)).toEqual({ blocked: true }))
  unmount()

  renderApp('blocked')
  await press(`Unblock @${bob.username}`)
  expect(await screen.findByText('You have not blocked anyone')).toBeVisible()
})
