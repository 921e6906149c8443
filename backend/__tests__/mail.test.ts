import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { settings } from '@/config/env'
import { logger } from '@/config/logger'
import { closeMail } from '@/gateways/mail'
import { Notification } from '@/models/Notification'
import { SignInLink } from '@/models/SignInLink'
import { deliverEmail } from '@/services/notification/deliverEmail'
import { serveMetrics } from '@/setup/metrics'
import { clock } from '@/utils/clock'
import { act, repayingLoan, requestLoan } from './support/loans'
import { openMailbox, smtpReply } from './support/mailbox'
import { certificate } from './support/push'
import { eventually, useServer } from './support/server'

const MINUTE = 60_000
const server = useServer({ jobs: true })

afterEach(() => {
  server.mailbox.onRecipient = server.mailbox.onMail = () => {}
  jest.restoreAllMocks()
})

const pair = () => Promise.all([server.person('ana', { plan: 'pro' }), server.person('ben', { timeZone: 'Europe/Paris' })])
const newAddress = () => `${randomUUID()}@example.com`
const askForLink = (email) => server.visitor.post('/auth/email', { email })
const mailsTo = (person) => server.mailbox.to(person.email)
const moveOn = (minutes) => server.travelTo(clock.now().getTime() + minutes * MINUTE)
const waiting = (person) => Notification.find({ userId: person.id, email: { $exists: true } }).lean()
const settled = (person) => eventually(async () => expect(await waiting(person)).toEqual([]))
/** Waits until the worker has looked at all that is due, and has put it off. */
const putOff = (person) => eventually(async () =>
  expect((await waiting(person)).map(({ email }) => !email.holder && email.dueAt > clock.now())).not.toContain(false))

/** Has the mail server treat one address in its own way, and lists its tries. */
const treat = (step, address, respond) => {
  const tries = []
  server.mailbox[step] = (given) => (given.to?.text ?? given) === address && respond(tries.push(given))
  return tries
}
const refuseWith = (code) => () => Promise.reject(smtpReply(code))
const stall = () => {
  let release
  const released = new Promise((resolve) => {
    release = resolve
  })
  return { release, wait: () => released }
}

describe('the mail about a turn', () => {
  it('is due within two minutes of the commit, and links to the deal', async () => {
    const [ana, ben] = await pair()
    const { id } = await requestLoan(ana, ben)
    const [{ createdAt, email }] = await waiting(ben)
    expect(email.dueAt - createdAt).toBeGreaterThan(MINUTE)
    expect(email.dueAt - createdAt).toBeLessThan(2 * MINUTE)

    await server.travelTo(email.dueAt)
    await settled(ben)
    expect(mailsTo(ben)).toMatchObject([{ subject: `@${ana.username} asked you for a loan` }])
    expect(mailsTo(ben)[0].text).toContain(`\nhttp://localhost:4000/app/loans/${id}\n`)
    expect(mailsTo(ben)[0].text).not.toContain('300.00')
  })

  it('waits 30 minutes once a device has shown the news', async () => {
    const [ana, ben] = await pair()
    await requestLoan(ana, ben)
    await ben.post('/notifications/shown', { ids: (await waiting(ben)).map(({ _id }) => _id) }).expect(204)
    await moveOn(3)
    await putOff(ben)
    const [{ createdAt, email }] = await waiting(ben)
    expect([email.dueAt - createdAt, mailsTo(ben)]).toEqual([30 * MINUTE, []])
    await moveOn(28)
    await settled(ben)
    expect(mailsTo(ben)).toHaveLength(1)
  })

  it('is one for a run of news, with the latest of each deal', async () => {
    const [ana, ben] = await pair()
    const loans = await Promise.all(Array.from({ length: 7 }, () => requestLoan(ana, ben)))
    await ana.post(`/loans/${loans[0].id}/nudge`).expect(200)
    await ben.post(`/loans/${loans[1].id}/decline`).expect(200)
    await moveOn(2)
    await settled(ben)
    expect(mailsTo(ben)).toMatchObject([{ subject: `@${ana.username} sent you a nudge, and 5 more` }])
    expect(loans.map(({ id }) => mailsTo(ben)[0].text.split(id).length - 1)).toEqual([1, 0, 1, 1, 1, 1, 1])
  })

  it('does not wait as a repeat of the mail that took it in while it was being looked at', async () => {
    const [ana, ben] = await pair()
    await Promise.all([requestLoan(ana, ben), requestLoan(ana, ben)])
    const asClaimed = await waiting(ben)
    await moveOn(2)
    await settled(ben)
    const { mailId } = await Notification.findById(asClaimed[0]._id).lean()
    expect(await deliverEmail(asClaimed.find(({ _id }) => _id !== mailId))).toBeUndefined()
    expect(mailsTo(ben)).toHaveLength(1)
  })

  it('is not sent for what was seen, or answered though the turn is the same person’s again', async () => {
    const [[ana, seen], acted] = await Promise.all([pair(), server.person()])
    await requestLoan(ana, seen)
    await seen.post('/notifications/read', {})
    await acted.post(`/loans/${(await requestLoan(ana, acted)).id}/approve`).expect(200)
    await moveOn(2)
    await Promise.all([ana, seen, acted].map(settled))
    expect([(await acted.get('/inbox')).body.items.length, [ana, seen, acted].flatMap(mailsTo)]).toEqual([1, []])
  })

  it('is held through quiet hours, until they end or are turned off', async () => {
    const [[ana, ben], cleo] = await Promise.all([pair(), server.person('cleo', { timeZone: 'Europe/Paris' })])
    await server.travelTo('2031-03-10T22:30Z')
    for (const person of [ben, ben, cleo]) {
      await person.patch('/notifications/settings', { quietHours: { from: '22:00', to: '07:00' } }).expect(200)
      await requestLoan(ana, person)
      await moveOn(60)
    }
    await Promise.all([ben, cleo].map(putOff))
    expect([ben, cleo].flatMap(mailsTo)).toEqual([])

    await cleo.patch('/notifications/settings', { quietHours: null }).expect(200)
    await settled(cleo)
    await server.travelTo('2031-03-11T06:02Z')
    await settled(ben)
    expect([mailsTo(ben).length, mailsTo(cleo).length]).toEqual([1, 1])
  })

  it('has a one-line, one-click unsubscribe link that works for its reader only', async () => {
    const [ana, ben] = await pair()
    await requestLoan(ana, ben)
    await moveOn(2)
    await settled(ben)
    const [{ headers, headerLines }] = mailsTo(ben)
    expect(headerLines.find(({ key }) => key === 'list-unsubscribe').line).toMatch(/^List-Unsubscribe: <\S{70,}>$/)

    const { pathname } = new URL(headers.get('list').unsubscribe.url)
    await server.visitor.get(pathname).expect(200, /Stop these emails/)
    await server.visitor.post(pathname.replace(ben.id, ana.id)).expect(404)
    expect((await ben.get('/notifications/settings')).body.email).toBe(true)
    await server.visitor.post(pathname, 'List-Unsubscribe=One-Click').expect(200, /These emails are off/)
    await requestLoan(ana, ben)
    await moveOn(2)
    await settled(ben)
    expect(mailsTo(ben)).toHaveLength(1)
  })

  it.each(['onRecipient', 'onMail'])('is tried once when the server answers 550 (%s)', async (step) => {
    const [ana, ben] = await pair()
    const tries = treat(step, ben.email, refuseWith(550))
    await requestLoan(ana, ben)
    await moveOn(2)
    await settled(ben)
    expect([tries.length, mailsTo(ben)]).toEqual([1, []])
  })

  it('is tried again after a 451 and after a dropped line, under one id', async () => {
    const [ana, ben] = await pair()
    const tries = treat('onMail', ben.email, (count) => {
      if (count === 2) {
        server.mailbox.hangUp()
      }
      return count < 3 && Promise.reject(smtpReply(451))
    })
    await Promise.all([requestLoan(ana, ben), requestLoan(ana, ben)])
    await moveOn(2)
    await settled(ben)
    expect([tries.length, new Set(tries.map(({ messageId }) => messageId)).size]).toEqual([3, 1])
    expect(mailsTo(ben)).toMatchObject([{ subject: expect.stringContaining('and 1 more') }])
  })
})

describe('the mail with a warning', () => {
  const measure = async (name, { id }) =>
    (await server.person('rita', { reviewer: true })).post(`/staff/users/${id}/${name}`, { note: 'Checked.' }).expect(200)
  const mailedSoon = async (person) => {
    await moveOn(2)
    await settled(person)
    return mailsTo(person)
  }

  it('goes out although the deal has ended, and asks for nothing', async () => {
    const [ana, ben] = await pair()
    await requestLoan(ana, ben)
    await measure('suspend', ana)
    expect(await mailedSoon(ben)).toMatchObject([{ subject: `Do not send money to @${ana.username}: our staff have suspended them` }])
  })

  it('leads, and is not lost behind later news of the same deal', async () => {
    const [ana, ben] = await pair()
    const loan = await requestLoan(ana, ben)
    await act(ben, loan, 'approve')
    await ana.put('/users/me/pay-to', { lines: [{ label: 'Cash', value: 'At the new address' }] }).expect(200)
    await act(ana, loan, 'nudge')
    expect(await mailedSoon(ben)).toMatchObject([{ subject: `@${ana.username} changed how to pay them, and 1 more` }])
  })

  it('is not sent once the measure is lifted', async () => {
    const [ana, ben] = await pair()
    await repayingLoan(ana, ben)
    await measure('suspend', ana)
    await measure('reinstate', ana)
    expect(await mailedSoon(ben)).toEqual([])
  })
})

describe('a mail server that stalls after the data', () => {
  it('gets each mail once, and fails no sign-in', async () => {
    const [ana, ben] = await pair()
    const { wait, release } = stall()
    const received = []
    server.mailbox.onMail = (mail) => received.push(mail.to.text) && wait()
    await requestLoan(ana, ben)
    await moveOn(2)
    await eventually(() => expect(received).toContain(ben.email))
    // Each is answered when our patience ends, so the first mail has by then been held for longer than a lease.
    const late = [newAddress(), newAddress()]
    for (const email of late) {
      await askForLink(email).expect(202)
    }
    release()
    await settled(ben)

    expect([ben.email, ...late].map((email) => received.filter((other) => other === email).length)).toEqual([1, 1, 1])
    const [{ text }] = server.mailbox.to(late[0])
    await server.visitor.post('/auth/email/verify', { token: /token=(\S+)/.exec(text)[1] }).expect(200)
  })
})

describe('the sign-in mail', () => {
  it('puts a refused address on the email field', async () => {
    const email = newAddress()
    treat('onRecipient', email, refuseWith(550))
    expect((await askForLink(email).expect(400)).body.fields.email).toMatch(/refuses this address/)
  })

  it('does not count failed sends or keep their codes, and names the real wait', async () => {
    const email = newAddress()
    treat('onRecipient', email, (count) => count <= 11 && Promise.reject(smtpReply(451)))
    for (const status of [...Array(11).fill(503), ...Array(10).fill(202)]) {
      await askForLink(email).expect(status)
    }
    const { body, headers } = await askForLink(email).expect(429)
    expect(body.message).toBe(`Too many attempts. Try again in ${Math.ceil(headers['retry-after'] / 60)} min.`)
    expect(await SignInLink.countDocuments({ email })).toBe(10)
  })

  it('reuses its connection, and opens another when that was dropped', async () => {
    await closeMail()
    const email = newAddress()
    await askForLink(email).expect(202)
    await askForLink(email).expect(202)
    server.mailbox.hangUp()
    await askForLink(email).expect(202)
    const [first, second, third] = server.mailbox.to(email).map(({ connection }) => connection)
    expect([second === first, third === first]).toEqual([true, false])
  })
})

describe('the mail server’s password', () => {
  it.each([
    ['is not sent where no STARTTLS is offered', { disabledCommands: ['STARTTLS'] }, '', 503, []],
    ['is not sent to a server whose certificate is not trusted', { disabledCommands: [] }, '', 503, []],
    ['is sent after STARTTLS', { disabledCommands: [] }, '?tls.rejectUnauthorized=false', 202, ['encrypted']],
    ['is sent in clear when the operator asks for that', { disabledCommands: ['STARTTLS'] }, '?requireTLS=false', 202, ['clear']],
  ])('%s', async (_name, options, query, status, expected) => {
    const logins = []
    const { private: key, cert } = await certificate()
    const guarded = await openMailbox({
      key,
      cert,
      ...options,
      allowInsecureAuth: true,
      onAuth: ({ username }, { secure }, done) => done(null, { user: logins.push(secure ? 'encrypted' : 'clear') && username }),
    })
    settings.SMTP_URL = guarded.url.replace('//', '//sender:secret@') + query
    try {
      await closeMail()
      expect([(await askForLink(newAddress())).status, logins]).toEqual([status, expected])
    } finally {
      settings.SMTP_URL = server.mailbox.url
      await closeMail()
      await guarded.close()
    }
  })
})

it('shows a failing route in the metrics and the log, without the address', async () => {
  const spare = createServer().listen(0, '127.0.0.1')
  await once(spare, 'listening')
  const { port } = spare.address()
  await once(spare.close(), 'close')
  const stop = await serveMetrics(createServer(), port)
  const metrics = async () => (await fetch(`http://127.0.0.1:${port}`)).text()
  const [warn, info] = [jest.spyOn(logger, 'warn'), jest.spyOn(logger, 'info')]
  const email = newAddress()
  try {
    await askForLink(email).expect(202)
    treat('onRecipient', email, (count) => count <= 3 && Promise.reject(smtpReply(451)))
    for (let n = 0; n < 3; n++) {
      await askForLink(email).expect(503)
    }
    expect(await metrics()).toContain('slr_send_failures_in_a_row{route="email"} 3')
    expect(warn).toHaveBeenCalledWith('A route is failing', expect.objectContaining({ route: 'email', code: 451 }))
    expect(JSON.stringify(warn.mock.calls)).not.toContain(email)

    await askForLink(email).expect(202)
    expect(await metrics()).toMatch(/slr_sends_total{route="email",outcome="failed"} [1-9][^]*slr_send_failures_in_a_row{route="email"} 0/)
    expect(info).toHaveBeenCalledWith('A route works again', { route: 'email', failures: 3 })
  } finally {
    stop()
  }
})
