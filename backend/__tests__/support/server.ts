import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import supertest from 'supertest'
import { settings } from '@/config/env'
import { transact } from '@/models/transaction'
import { startServer } from '@/server'
import { startSession } from '@/services/auth/sessions'
import { createUser } from '@/services/user/createUser'
import { connectDatabase } from '@/setup/database'
import { clock } from '@/utils/clock'
import { openMailbox } from './mailbox'

const realNow = clock.now

/** Starts the real server, with its own database and mailbox, for one test file. */
export const useServer = ({ jobs = false } = {}) => {
  const people = []
  let stop

  const client = (token = () => undefined) =>
    Object.fromEntries(
      ['get', 'post', 'put', 'patch', 'delete'].map((method) => [
        method,
        (path, body) => {
          const request = supertest(server.url)[method](path)
          return (token() ? request.auth(token(), { type: 'bearer' }) : request).send(body)
        },
      ]),
    )

  const signIn = async (person) => Object.assign(person, await transact((tx) => startSession(tx, person.user)))

  const server = {
    url: '',
    mailbox: undefined,
    /** Someone who is not signed in. */
    visitor: client(),
    withToken: (token) => client(() => token),

    /** A new signed-in account. The name gets a suffix, so tests can reuse it. */
    person: async (name = 'someone', fields = {}) => {
      const username = `${name}_${randomUUID().slice(0, 6)}`
      const email = `${username.toLowerCase()}@example.com`
      const user = await transact((tx) =>
        createUser(tx, { email, username, usernameKey: username.toLowerCase(), language: 'en', ...fields }))
      const person = { id: user._id, username: user.username, email: user.email, user, ...client(() => person.accessToken) }
      people.push(person)
      return signIn(person)
    },

    /** Moves the server's clock, which then keeps running, and signs this test's people in again. It is put back after each test. */
    travelTo: async (instant) => {
      const offset = new Date(instant).getTime() - Date.now()
      clock.now = () => new Date(Date.now() + offset)
      await Promise.all(people.slice(-40).map(signIn))
    },
  }

  beforeAll(async () => {
    server.mailbox = await openMailbox()
    settings.SMTP_URL = server.mailbox.url
    const disconnect = await connectDatabase()
    const { port, close } = await startServer({ jobs })
    server.url = `http://127.0.0.1:${port}`
    stop = async () => {
      await close()
      await Promise.all([disconnect(), server.mailbox.close()])
    }
  }, 180_000)

  afterEach(async () => {
    if (clock.now !== realNow) {
      await server.travelTo(new Date())
      clock.now = realNow
    }
  })
  afterAll(() => stop?.())
  return server
}

/** Repeats a check until it stops throwing. */
export const eventually = async (check, timeout = 20_000) => {
  const deadline = Date.now() + timeout
  for (;;) {
    try {
      return await check()
    } catch (error) {
      if (Date.now() > deadline) {
        throw error
      }
      await sleep(25)
    }
  }
}
