import { createHmac } from 'node:crypto'
import { pushSettings } from '@/config/push'
import { clock } from '@/utils/clock'
import { SendRefused } from '../outcomes'
import { PUSH_TIMEOUT, waitAskedBy, type PushSender } from './envelope'

/** Posts one signed message to the operator's own relay. */
export const sendToRelay: PushSender = async ({ token, platform, message, badge, expiresAt }) => {
  const { PUSH_RELAY_URL = '', PUSH_RELAY_SECRET = '' } = pushSettings
  const body = JSON.stringify({ token, platform, ...message, badge, sentAt: clock.now(), expiresAt })
  const response = await fetch(PUSH_RELAY_URL, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Signature': `sha256=${createHmac('sha256', PUSH_RELAY_SECRET).update(body).digest('hex')}`,
    },
    body,
    redirect: 'manual',
    signal: AbortSignal.timeout(PUSH_TIMEOUT),
  })
  await response.body?.cancel()
  // Not 404: a mistyped relay address would then drop every token.
  if (response.status === 410) {
    return 'gone'
  }
  if (!response.ok) {
    throw new SendRefused(response.status, { retryAfter: waitAskedBy(response.headers.get('retry-after')) })
  }
  return 'sent'
}
