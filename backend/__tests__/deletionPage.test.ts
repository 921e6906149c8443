import { useServer } from './support/server'

const server = useServer()

const submit = (path, fields) => server.visitor.post(path).type('form').send(fields)

const mailedLink = async (email) => {
  await submit('/delete-account', { email: ` ${email.toUpperCase()} ` }).expect(200, /Check your email/)
  return new URL(/http\S+/.exec(server.mailbox.to(email).at(-1).text)[0])
}

it('deletes an account only at the button behind the mailed link', async () => {
  const ana = await server.person('ana')
  await server.visitor.get('/delete-account').expect(200, /What the other person keeps/)
  const link = await mailedLink(ana.email)
  await server.visitor.get(link.pathname + link.search).expect(200, /What the other person keeps[^]*Delete my account/)
  await ana.get('/users/me').expect(200)

  const token = link.searchParams.get('token')
  await submit('/delete-account/confirm', { token }).expect(200, /Your account is deleted/)
  await ana.get('/users/me').expect(401)
  await submit('/delete-account/confirm', { token }).expect(401, /expired or was already used/)
})

it('tells only the owner of an address that it has no account', async () => {
  const link = await mailedLink('stranger@example.com')
  await submit('/delete-account/confirm', { token: link.searchParams.get('token') }).expect(200, /No account has this address/)
})

it('gives the form back with the typed text, as text, and the cause', async () => {
  const { text } = await submit('/delete-account', { email: '"><b>ana' }).set('Accept-Language', 'fr').expect(400)
  expect(text).toContain('value="&#34;&#62;&#60;b&#62;ana"')
  expect(text).toContain('Saisissez une adresse')
})
