import { once } from 'node:events'
import { get } from 'node:http'
import { buffer } from 'node:stream/consumers'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { File, files } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { chatApi, userApi } from '@slr/contract'
import { App } from '@/App'
import { authService } from '@/services/authService'
import { call } from '@/services/call'
import { useMailedCode } from '@/stores/mailedCode'
import { signIn, signOut, useSession } from '@/stores/session'
import { answer, currentRoute, nextMail, renderApp, signInAs, signUp } from './support'

const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1))
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)
const mailedCode = async (email) => /\b\d{4} \d{4}\b/.exec((await nextMail(email)).text)[0]
const newAddress = () => `new${Math.random().toString(36).slice(2, 10)}@example.com`

const signInByMail = async (email) => {
  await authService.sendLink(email)
  await signIn(await authService.verifyCode(email, await mailedCode(email)))
}

test('a person sees their devices and signs another one out', async () => {
  const ana = await signUp('ana')
  await signInByMail(ana.user.email)
  renderApp('profile')
  await press('Signed-in devices')
  await screen.findByText('This device')
  expect((await ana.call('GET', '/users/me/sessions')).items.filter(({ device, browser }) => device && !browser)).toHaveLength(1)
  await press(/^Sign out ./)
  await screen.findByText(/It loses access at once/)
  await press('Sign out')
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Sign out ./ })).toBeNull())
  await expect(ana.call('GET', '/users/me')).rejects.toThrow()
})

test('a device that was signed out says why on Sign-in, and one that signs itself out says nothing', async () => {
  const ana = await signUp('ana')
  await signInByMail(ana.user.email)
  renderApp()
  const { items } = await ana.call('GET', '/users/me/sessions')
  await ana.call('DELETE', `/users/me/sessions/${items.find(({ current }) => !current).id}`)
  await call(userApi.me).catch(() => {})
  await screen.findByText(/signed out from another device/)

  await act(() => signInAs(ana))
  await act(signOut)
  await screen.findByLabelText('Email address')
  expect(screen.queryByText(/signed out from another device/)).toBeNull()
})

test('the mailed code can be entered after a restart', async () => {
  const email = newAddress()
  const { unmount } = render(<App />)
  await type('Email address', email)
  await press('Email me a link')
  await screen.findByText('Check your email')
  const code = await mailedCode(email)
  unmount()
  useMailedCode.setState({ email: '', awaited: false })

  render(<App />)
  await type('Code or link', code)
  await press('Sign in')
  await screen.findByLabelText('Username')
  await act(signOut)
  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('')
})

test('the address changes with a code, which can be entered later', async () => {
  await signInAs('ana')
  const email = newAddress()
  renderApp('profile')
  await press('Change email address')
  await type('New address', email)
  await press('Send a code')
  await screen.findByLabelText('Code')
  await press('Cancel')
  await press(/Enter the code sent to/)
  await type('Code', await mailedCode(email))
  await press('Confirm')
  await screen.findByText('Your address is changed')
  expect(useSession.getState().user.email).toBe(email)
})

test('the export goes to a file and then to the share sheet, and a failure says so', async () => {
  await signInAs({ ...await signUp('ana'), accessToken: 'expired' })
  File.downloadFileAsync = jest.fn(async (url, file, { headers }) => {
    const [response] = await once(get(url, { headers }), 'response')
    file.write(await buffer(response))
    return file
  }).mockRejectedValueOnce(new Error('UnableToDownload'))
  renderApp('profile')
  await press(/Download your data/)
  await screen.findByText(/The download did not finish/)
  fireEvent.press(await screen.findByText(/in one ZIP/))
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\.zip$/), expect.objectContaining({ mimeType: 'application/zip' })))
  expect(files.get(shareAsync.mock.lastCall[0]).toString('latin1')).toMatch(/^PK[^]*account\/profile\.json/)
})

test('support history opens from Profile after Pro has ended', async () => {
  const { user } = await signInAs('ana')
  const message = {
    id: 'a',
    threadId: `support-${user.id}`,
    number: 1,
    senderId: user.id,
    clientId: 'a',
    text: 'Help!',
    sentAt: user.createdAt,
  }
  answer(chatApi.messages, { items: [message], nextCursor: null, open: false, readNumber: 1 })
  renderApp('profile')
  await press(/Support chat/)
  await screen.findByText('Help!')
  expect(currentRoute().name).toBe('Chat')
})
