import { settings } from '@/config/env'
import { SendRefused, watchSend } from './outcomes'

export interface Mail {
  to: string
  subject: string
  /** Mail is plain text, so nothing that a person typed can become markup. */
  text: string
  messageId?: string
  /** An address that stops such mail with one POST (RFC 8058). */
  unsubscribeUrl?: string
}

export const MAIL_CONNECTIONS = 10

/** The mail server will never take mail for this address. */
export class RecipientRefused extends SendRefused {}

const openPool = async (url: string) => {
  const { password, searchParams } = new URL(url)
  // The library's long wait for a reply stays: giving up after the data would send the mail twice (RFC 5321, 4.5.3.2.6).
  return (await import('nodemailer')).createTransport({
    url,
    pool: true,
    maxConnections: MAIL_CONNECTIONS,
    connectionTimeout: 60_000,
    requireTLS: (searchParams.get('requireTLS') ?? String(password !== '')) === 'true',
  })
}

let pool: ReturnType<typeof openPool> | undefined

/** Hangs up on the mail server. The next mail calls it again. */
export const closeMail = async () => {
  const closing = pool
  pool = undefined
  ;(await closing)?.close({ force: true })
}

const AUTHENTICATION_REQUIRED = 530

/** A 5xx for the recipient or the message is final. One for our login or sender is the operator's to mend, so it is worth another try. */
const asRefusal = (error: Error & { command?: string, responseCode?: number }) => {
  const { command, responseCode } = error
  if (!responseCode) {
    return error
  }
  const isPermanent = responseCode >= 500 && responseCode !== AUTHENTICATION_REQUIRED
  return isPermanent && command === 'RCPT TO'
    ? new RecipientRefused(responseCode, { lasting: true })
    : new SendRefused(responseCode, { lasting: isPermanent && command === 'DATA' })
}

/** Sends one mail. With no SMTP server set, it goes to the operator's terminal instead. */
export const postMail = async ({ to, subject, text, messageId, unsubscribeUrl }: Mail) => {
  if (!settings.SMTP_URL) {
    process.stdout.write(`\nMail for ${to}: ${subject}\n\n${text}\n\n`)
    return
  }
  const host = new URL(settings.PUBLIC_URL).hostname
  const sending = (await (pool ??= openPool(settings.SMTP_URL))).sendMail({
    from: settings.MAIL_FROM ?? `Shared Loan Rental <no-reply@${host}>`,
    to: { name: '', address: to },
    subject,
    text,
    messageId: messageId && `<${messageId}@${host}>`,
    headers: {
      'Auto-Submitted': 'auto-generated',
      ...unsubscribeUrl && {
        // Kept on one line, since folding it breaks some DKIM signers.
        'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    },
  })
  await watchSend('email', sending.catch((error) => Promise.reject(asRefusal(error))))
}
