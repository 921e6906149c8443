import { errorFacts, logger } from '@/config/logger'
import { MINUTE } from '@/utils/clock'

/** The other side answered, but did not take the message. */
export class SendRefused extends Error {
  /** The HTTP status or the SMTP reply code. */
  readonly code: number
  /** Sending it again would get the same answer. */
  readonly lasting: boolean
  /** How long it asked us to wait, in milliseconds. */
  readonly retryAfter: number

  constructor(code: number, { lasting = false, retryAfter = 0 } = {}) {
    super(`Answered ${code}`)
    this.name = 'SendRefused'
    this.code = code
    this.lasting = lasting
    this.retryAfter = retryAfter
  }
}

export const isLastingRefusal = (error: unknown) => error instanceof SendRefused && error.lasting

const untried = () => ({ outcomes: { sent: 0, refused: 0, failed: 0 }, failuresInARow: 0, loggedAt: -Infinity })

/** How each route has fared since this server started. */
export const routeHealth = { relay: untried(), web: untried(), email: untried() }

/** Counts what came of a send. The log says when a route starts to fail, then once a minute, and when it works again. */
export const watchSend = async <Result>(route: keyof typeof routeHealth, sending: Promise<Result>) => {
  const health = routeHealth[route]
  try {
    const result = await sending
    if (health.failuresInARow > 0) {
      logger.info('A route works again', { route, failures: health.failuresInARow })
    }
    health.outcomes.sent += 1
    health.failuresInARow = 0
    return result
  } catch (error) {
    health.outcomes[isLastingRefusal(error) ? 'refused' : 'failed'] += 1
    health.failuresInARow += 1
    if (health.failuresInARow === 1 || performance.now() - health.loggedAt > MINUTE) {
      health.loggedAt = performance.now()
      logger.warn('A route is failing', { route, failures: health.failuresInARow, ...errorFacts(error) })
    }
    throw error
  }
}
