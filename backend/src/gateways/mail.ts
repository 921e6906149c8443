import { settings } from '@/config/env'

interface Mail {
  to: string
  subject: string
  /** Mail is plain text, so nothing that a person typed can become markup. */
  text: string
  headers?: Record<string, string>
}

const TIMEOUT = 10_000

/** Sends one mail. With no SMTP server set, it goes to the operator's terminal instead. */
export const postMail = async ({ to, subject, text, headers }: Mail) => {
  if (!settings.SMTP_URL) {
    process.stdout.write(`\nMail for ${to}: ${subject}\n\n${text}\n\n`)
    return
  }
  const { createTransport } = await import('nodemailer')
  const transport = createTransport({ url: settings.SMTP_URL, connectionTimeout: TIMEOUT, greetingTimeout: TIMEOUT, socketTimeout: TIMEOUT })
  const from = settings.MAIL_FROM ?? `Shared Loan Rental <no-reply@${new URL(settings.PUBLIC_URL).hostname}>`
  await transport.sendMail({ from, to: { name: '', address: to }, subject, text, headers })
}
