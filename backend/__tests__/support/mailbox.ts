import { once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

/** An SMTP refusal, for a mailbox's `onRecipient` or `onMail` to throw. */
export const smtpReply = (responseCode) => Object.assign(new Error('Refused'), { responseCode })

/** A real SMTP server on loopback that keeps what it receives. `onRecipient` and `onMail` can make it wait or refuse. */
export const openMailbox = async (options = {}) => {
  const mails = []
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) => Promise.resolve(address).then(mailbox.onRecipient).then(() => done(), done),
    onData: (stream, session, done) => simpleParser(stream).then(async (mail) => {
      await mailbox.onMail(mail)
      mails.push(Object.assign(mail, { connection: session.id }))
    }).then(() => done(), done),
    ...options,
  })
  // A sender that stops resets its connection, which is no fault of the mailbox.
  smtp.on('error', () => undefined)
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  const mailbox = {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    onRecipient: (_address) => {},
    onMail: (_mail) => {},
    to: (address) => mails.filter((mail) => mail.to.text === address),
    hangUp: () => smtp.connections.forEach((connection) => connection.close()),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  }
  return mailbox
}
