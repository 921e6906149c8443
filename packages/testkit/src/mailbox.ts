import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { waitUntil } from '../../../backend/src/setup/managedDatabase/mongod'

export interface Mail {
  to: string
  subject: string
  text: string
  /** The first address in the text that carries a token. */
  link: string
  token: string
}

/** A real SMTP server on loopback that keeps what it is sent. */
export const openMailbox = async () => {
  const unread: Mail[] = []
  let stall: Promise<unknown> = Promise.resolve()
  let onHeld = () => {}

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: async (stream, { envelope }, accept) => {
      const { subject = '', text = '' } = await simpleParser(stream)
      const [link = '', token = ''] = /https?:\/\/\S+token=([\w-]+)\S*/.exec(text) ?? []
      onHeld()
      await stall
      unread.push(...envelope.rcptTo.map(({ address }) => ({ to: address.toLowerCase(), subject, text, link, token })))
      accept()
    },
  })
  // A killed sender resets its connection, which is no fault of the mailbox.
  server.on('error', () => undefined)
  const listener = server.listen(0, '127.0.0.1')
  await once(listener, 'listening')

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    /** Waits for the oldest unread mail to an address. */
    next: async (to: string) => {
      const position = () => unread.findIndex((mail) => mail.to === to.trim().toLowerCase())
      await waitUntil(`mail to ${to}`, () => position() >= 0)
      return unread.splice(position(), 1)[0] as Mail
    },
    /** Leaves senders without an answer until a promise settles. Resolves once it holds the first. */
    stallUntil: (released: Promise<unknown>) => new Promise<void>((resolve) => {
      stall = released
      onHeld = resolve
    }),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  }
}
export type Mailbox = Awaited<ReturnType<typeof openMailbox>>
