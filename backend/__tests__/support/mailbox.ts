import { once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

/** A real SMTP server on loopback that keeps what it receives. */
export const openMailbox = async () => {
  const mails = []
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, done) => simpleParser(stream).then((mail) => {
      mails.push(mail)
      done()
    }, done),
  })
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    to: (address) => mails.filter((mail) => mail.to.text === address),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  }
}
