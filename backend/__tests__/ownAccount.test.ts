import { Session } from '@/models/Session'
import { User } from '@/models/User'
import { respellAddresses } from '@/setup/migrations/respellAddresses'
import { eventually, useServer } from './support/server'

const server = useServer()
const CHROME = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36'

const codesIn = ({ text }) => text.match(/\b\d{4} \d{4}\b/g)
const lastMail = (address) => server.mailbox.to(address).at(-1)
const askForMail = async (email, address = email) => {
  await server.visitor.post('/auth/email', { email }).expect(202)
  return lastMail(address)
}
const signIn = async (email, { address, userAgent = '' } = {}) => {
  const [code] = codesIn(await askForMail(email, address))
  return (await server.visitor.post('/auth/email/code', { email, code }).set('User-Agent', userAgent).expect(200)).body
}
const refresh = ({ refreshToken }) => server.visitor.post('/auth/refresh', { refreshToken })

describe('one mailbox', () => {
  test.each([
    ['ana@example.com', ['ana@example.com\u200b', '\u202aAna@exam\u00adple.com\u202c']],
    ['ana@müller.example', ['ana@xn--mller-kva.example', 'ana@MÜLLER.example', 'ana@mu\u0308ller.example']],
  ])('%s has one account however it is spelled', async (address, spellings) => {
    const { user } = await signIn(address)
    expect(user.email).toBe(address)
    for (const spelling of spellings) {
      expect((await signIn(spelling, { address })).user.id).toBe(user.id)
    }
  })

  test('that two stored accounts share opens either, and nothing is lost', async () => {
    const lone = await server.person('lone', { email: 'lone@bücher.example' })
    const first = await server.person('first', { email: 'twin@example.com' })
    const second = await server.person('second', { email: 'twin@example.com\u200b' })
    await respellAddresses()
    await respellAddresses()
    expect((await signIn('lone@xn--bcher-kva.example', { address: lone.email })).user.id).toBe(lone.id)

    const mail = await askForMail('twin@example.com')
    expect(mail.text).toMatch(new RegExp(`@${first.username}:[^]*@${second.username}:`))
    const [, code] = codesIn(mail)
    const [, token] = /token=(\S+)/.exec(mail.text)
    expect((await server.visitor.post('/auth/email/verify', { token }).expect(200)).body.user.id).toBe(first.id)
    expect((await server.visitor.post('/auth/email/code', { email: 'twin@example.com', code }).expect(200)).body.user.id).toBe(second.id)

    await first.delete('/users/me').expect(200)
    expect((await signIn('twin@example.com')).user.id).toBe(second.id)
  })
})

describe('signed-in devices', () => {
  test('are listed by name, and one that is signed out stops at once and learns why', async () => {
    const phone = await signIn('devices@example.com', { userAgent: 'SharedLoanRental (Google Pixel 9)' })
    const laptop = server.withToken((await signIn('devices@example.com', { userAgent: CHROME })).accessToken)
    const onPhone = server.withToken(phone.accessToken)
    await onPhone.patch('/users/me', { username: 'devices' }).expect(200)
    await onPhone.post('/users/me/push-tokens', { token: 'lost-phone', platform: 'android' }).expect(200)

    const { body: page } = await laptop.get('/users/me/sessions?limit=1').expect(200)
    expect(page.items).toMatchObject([{ current: true, device: 'Windows', browser: 'Chrome' }])
    const { body: { items: [lost] } } = await laptop.get('/users/me/sessions').query({ cursor: page.nextCursor }).expect(200)
    expect(lost).toMatchObject({ current: false, device: 'Google Pixel 9' })

    await (await server.person('stranger')).delete(`/users/me/sessions/${lost.id}`).expect(404)
    await laptop.delete(`/users/me/sessions/${lost.id}`).expect(204)
    await onPhone.get('/users/me').expect(401)
    expect((await refresh(phone).expect(401)).body).toMatchObject({
      details: { cause: 'revoked' },
      message: expect.stringMatching(/another device/),
    })
    expect((await laptop.get('/users/me')).body.pushTokens).toEqual([])
  })

  test('tell a deletion, a copied token and an expiry apart', async () => {
    const causeFor = async (session) => (await refresh(session).expect(401)).body.details.cause
    const [deleted, copied, idle] = [await signIn('gone@example.com'), await signIn('copied@example.com'), await signIn('idle@example.com')]
    await server.withToken(deleted.accessToken).delete('/users/me').expect(200)
    const { body: renewed } = await refresh(copied).expect(200)
    await server.travelTo(Date.now() + 181 * 86_400_000)
    const causes = [await causeFor(deleted), await causeFor(copied), await causeFor(renewed), await causeFor(idle)]
    expect(causes).toEqual(['deleted', 'copied', 'copied', 'expired'])
  })
})

describe('a change of address', () => {
  const ask = async (person, email) => {
    expect((await person.post('/users/me/email', { email }).expect(200)).body).toMatchObject({ email: person.email, pendingEmail: email })
    return codesIn(lastMail(email))[0]
  }
  const confirm = (person, code) => person.post('/users/me/email/confirm', { code })

  test('is confirmed at the new one and told to the old, which then opens nothing', async () => {
    const ana = await server.person('ana')
    const [, token] = /token=(\S+)/.exec((await askForMail(ana.email)).text)
    const code = await ask(ana, 'new@example.com')
    await confirm(ana, '00000000').expect(400)
    const { body } = await confirm(ana, code).expect(200)
    expect([body.email, body.pendingEmail]).toEqual(['new@example.com', undefined])
    await confirm(ana, code).expect(400)

    await eventually(() => expect(lastMail(ana.email).text).toContain('now uses new@example.com'))
    expect(lastMail(ana.email).text).not.toContain('token=')
    await server.visitor.post('/auth/email/verify', { token }).expect(401)
    expect((await signIn('new@example.com')).user.id).toBe(ana.id)
    expect((await signIn(ana.email)).user.id).not.toBe(ana.id)
  })

  describe('on a device that signed in long ago', () => {
    const changedOnOldPhone = async (email) => {
      const ana = await server.person('ana')
      await Session.updateMany({ userId: ana.id }, { startedAt: new Date(Date.now() - 2 * 3_600_000) })
      await confirm(ana, await ask(ana, email)).expect(200)
      await eventually(() => expect(lastMail(ana.email).text).toContain('within 7 days'))
      const [, token] = /token=(\S+)/.exec(lastMail(ana.email).text)
      return { ana, undo: () => server.visitor.post('/auth/email/verify', { token }) }
    }

    test('is undone from the old address, even after a second change and a try at signing in', async () => {
      const { ana, undo } = await changedOnOldPhone('finder@example.com')
      const finder = { ...server.withToken((await signIn('finder@example.com')).accessToken), email: 'finder@example.com' }
      await confirm(finder, await ask(finder, 'further@example.com')).expect(200)
      await signIn(ana.email)

      const { body } = await undo().expect(200)
      expect((await server.withToken(body.accessToken).get('/users/me')).body).toMatchObject({ id: ana.id, email: ana.email })
      await Promise.all([ana.get('/users/me').expect(401), finder.get('/users/me').expect(401), undo().expect(401)])
      expect((await signIn(ana.email)).user.id).toBe(ana.id)
      expect((await signIn('further@example.com')).user.id).not.toBe(ana.id)
    })

    test('is undone without taking the address from an account that uses it by then', async () => {
      const { ana, undo } = await changedOnOldPhone('elsewhere@example.com')
      const next = await server.person('next', { email: ana.email })
      const { user } = (await undo().expect(200)).body
      expect([user.id, user.email ?? null]).toEqual([ana.id, null])
      expect((await signIn(ana.email)).user.id).toBe(next.id)
    })

    test('is final after seven days, or once the account is deleted', async () => {
      const [kept, deleted] = [await changedOnOldPhone('kept@example.com'), await changedOnOldPhone('deleted@example.com')]
      await deleted.ana.delete('/users/me').expect(200)
      await deleted.undo().expect(401)
      await server.travelTo(Date.now() + 8 * 86_400_000)
      await kept.undo().expect(401)
    })
  })

  test('to a taken address is refused only to someone who reads its mail', async () => {
    const [ana, ben] = [await server.person('ana'), await server.person('ben')]
    await ana.post('/users/me/email', { email: ana.email.toUpperCase() }).expect(400)
    expect((await confirm(ana, await ask(ana, ben.email)).expect(400)).body.fields.code).toMatch(/Another account/)
  })

  test('has one winner between two accounts', async () => {
    const people = [await server.person('ana'), await server.person('ben')]
    const codes = [await ask(people[0], 'wanted@example.com'), await ask(people[1], 'wanted@example.com')]
    const answers = await Promise.all(people.map((person, n) => confirm(person, codes[n])))
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400])
  })

  test('lapses after 30 minutes, stops guessing, and is erased with the account', async () => {
    const ana = await server.person('ana')
    const code = await ask(ana, 'lapsed@example.com')
    await server.travelTo(Date.now() + 31 * 60_000)
    expect((await ana.get('/users/me')).body.pendingEmail).toBeUndefined()
    for (let guess = 0; guess < 10; guess += 1) {
      await confirm(ana, code).expect(400)
    }
    await confirm(ana, code).expect(429)
    await ana.delete('/users/me').expect(200)
    expect(JSON.stringify(await User.findById(ana.id).lean())).not.toContain('lapsed')
  })
})
