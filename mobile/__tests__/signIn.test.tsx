import { fireEvent, screen } from '@testing-library/react-native'
import { authApi, userApi } from '@slr/contract'
import '@/stores/launch'
import { answer, currentRoute, networkFault, nextMail, renderApp, requests, signInAs, signUp } from './support'

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }))
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)
const unique = (name) => `${name}${Math.random().toString(36).slice(2, 10)}`

const askForMail = async () => {
  const email = `${unique('new')}@example.com`
  await type('Email address', ` ${email.toUpperCase()} `)
  await press('Email me a link')
  await screen.findByText('Check your email')
  return nextMail(email)
}

test('a newcomer signs in by code, picks a free username and arrives where the link led', async () => {
  const taken = await signUp('taken')
  renderApp('sharedloanrental://inbox')
  const { text } = await askForMail()

  await type('Code or link', '0000 0000')
  await press('Sign in')
  await screen.findByText(/This code is wrong/)
  await type('Code or link', /\b\d{4} ?\d{4}\b/.exec(text)[0])
  await press('Sign in')

  await type('Username', 'no way')
  await screen.findByText('Use 3 to 20 letters, digits or underscores.')
  await type('Username', taken.username.toUpperCase())
  await screen.findByText('This username is taken.')
  const username = unique('ana')
  await type('Username', username)
  await screen.findByText(`@${username} is available`)
  await press('Continue')

  await screen.findByText('Nothing needs your attention')
  expect(currentRoute().name).toBe('Inbox')
  expect(requests.find(({ method, url }) => method === 'patch' && url === userApi.update.path).body).toMatchObject({
    username,
    timeZone: 'UTC',
    language: 'en',
  })
})

test('a pasted link signs in', async () => {
  renderApp()
  await type('Code or link', (await askForMail()).link)
  await press('Sign in')
  expect(await screen.findByText('Pick a username')).toBeVisible()
})

test('an opened link is spent only by a tap, and a spent one leads to a new one', async () => {
  const first = renderApp()
  const { link } = await askForMail()
  first.unmount()

  const second = renderApp(link)
  await screen.findByText('Finish signing in')
  expect(requests.map(({ url }) => url)).not.toContain(authApi.verifyLink.path)
  await press('Continue')
  await press('Sign out')
  await screen.findByLabelText('Email address')
  second.unmount()

  renderApp(link)
  await press('Continue')
  await screen.findByText(/expired or was already used/)
  await press('Get a new link')
  expect(await screen.findByLabelText('Email address')).toBeVisible()
})

test('a link opened while signed in says whose session it would replace, and can be cancelled', async () => {
  const ana = await signInAs('ana')
  renderApp('https://loans.example.com/app/sign-in?token=abc')
  await screen.findByText(new RegExp(`signed in as @${ana.username}`))
  await press('Cancel')
  expect(await screen.findByLabelText('Inbox')).toBeVisible()
})

test('an unreachable server gives a retry notice and keeps the address', async () => {
  let reachable = false
  answer(authApi.sendLink, (_, pass) => (reachable ? pass() : Promise.reject(networkFault())))
  renderApp()
  await type('Email address', 'not an address')
  await press('Email me a link')
  await screen.findByText('Enter an email address such as name@example.com.')

  await type('Email address', 'retry@example.com')
  await press('Email me a link')
  await screen.findByText(/could not reach the server/)
  reachable = true
  await press('Try again')
  expect(await screen.findByText(/a code to retry@example.com/)).toBeVisible()
})
