import { once } from 'node:events'
import { createServer } from 'node:net'
import { networkInterfaces } from 'node:os'
import { settings } from '@/config/env'
import { startServer } from '@/server'
import { withDatabase } from './withDatabase'

// `disconnect` comes when a parent that started the server with an IPC channel has gone.
const stopEvents = ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']

const phoneAdvice = (port: number) => {
  if (!['localhost', '127.0.0.1'].includes(new URL(settings.PUBLIC_URL).hostname)) {
    return 'open the app\'s address in its browser'
  }
  const ownAddress
    = Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'THIS_MACHINE'
  return `start with HOST=0.0.0.0 PUBLIC_URL=http://${ownAddress}:${port} and open that address on the same Wi-Fi`
}

const banner = (port: number) => `
Shared Loan Rental is running. Ctrl-C stops it.

  App            ${settings.PUBLIC_URL}/app/
  Staff console  ${settings.PUBLIC_URL}/admin/
  On a phone     ${phoneAdvice(port)}
  Mail           ${settings.SMTP_URL ? 'sent through SMTP_URL' : 'printed here, sign-in links included, until SMTP_URL is set'}
`

/** Asked before the database opens, which can take a while and would then have to be closed again. */
const requireFreePort = async (setting: string, port: number, host: string) => {
  const probe = createServer().listen(port, host)
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Stop what is using it, or choose another with ${setting}.`)
      : error
  })
  await once(probe.close(), 'close')
}

/** Serves until it is told to stop. `onStarted` may add to the greeting. */
export const serve = async (onStarted?: (port: number) => Promise<string>) => {
  // The listeners stay, because npm passes on a Ctrl-C that has already arrived.
  const stopAsked = new Promise((resolve) => stopEvents.forEach((event) => process.on(event, resolve)))
  // A closed terminal must not cut the shutdown short.
  process.stdout.on('error', () => undefined)

  await requireFreePort('PORT', settings.PORT, settings.HOST)
  await (settings.METRICS_PORT && requireFreePort('METRICS_PORT', settings.METRICS_PORT, settings.METRICS_HOST))
  console.log('Opening the database…')
  await withDatabase(async () => {
    const { port, close } = await startServer()
    try {
      console.log(banner(port) + (await onStarted?.(port) ?? ''))
      await stopAsked
      console.log('Stopping…')
    } finally {
      await close()
    }
  })
}
