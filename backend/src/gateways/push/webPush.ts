import { ECDH } from 'node:crypto'
import { once } from 'node:events'
import type { IncomingMessage } from 'node:http'
import { request } from 'node:https'
import { LRUCache } from 'lru-cache'
import { z } from 'zod'
import { settings } from '@/config/env'
import { sharedSecret } from '@/models/sharedSecret'
import { clock, HOUR } from '@/utils/clock'
import { digest } from '@/utils/tokens'
import { SendRefused } from '../outcomes'
import { PUSH_TIMEOUT, waitAskedBy, type PushSender } from './envelope'
import { isOperatorHost, looksPublic, lookUpPublic, PrivateAddressError } from './publicAddress'

const subscriptionSchema = z.object({
  endpoint: z.url(),
  keys: z.object({ p256dh: z.string().regex(/^[\w-]{87}=?$/), auth: z.string().regex(/^[\w-]{22}(==)?$/) }),
})

/** The subscription that a token holds, if it is one. */
export const readSubscription = (token: string) => {
  try {
    const subscription = subscriptionSchema.parse(JSON.parse(token))
    // It throws on a point that is not on the curve, which no retry could encrypt for.
    ECDH.convertKey(subscription.keys.p256dh, 'prime256v1', 'base64url')
    return subscription
  } catch {
    return undefined
  }
}

/** Endpoints come from users, so the server posts only to public HTTPS addresses. */
export const isAllowedEndpoint = (endpoint: string) => {
  const url = new URL(endpoint)
  return url.protocol === 'https:' && (isOperatorHost(url) || looksPublic(url))
}

export const vapidKeys = sharedSecret('vapidKeys', async () => (await import('web-push')).generateVAPIDKeys())

// A push service takes an https: or mailto: contact.
const contact = () =>
  settings.PUBLIC_URL.startsWith('https:') ? settings.PUBLIC_URL : `mailto:no-reply@${new URL(settings.PUBLIC_URL).hostname}`

// Apple asks that a token be kept for an hour at least. The library makes each one good for twelve.
const authorizations = new LRUCache<string, string>({
  max: 100,
  ttl: 6 * HOUR,
  ignoreFetchAbort: true,
  fetchMethod: async (origin) => {
    const [{ getVapidHeaders }, { publicKey, privateKey }] = await Promise.all([import('web-push'), vapidKeys()])
    return getVapidHeaders(origin, contact(), publicKey, privateKey, 'aes128gcm').Authorization
  },
})

const mayPass = (status: number) => status === 408 || status === 429 || status >= 500

/** Sends one encrypted message to a browser's push service. */
export const sendWebPush: PushSender = async ({ token, message, urgent, badge, expiresAt }) => {
  const subscription = readSubscription(token)
  if (!subscription || !isAllowedEndpoint(subscription.endpoint)) {
    return 'gone'
  }
  const { generateRequestDetails } = await import('web-push')
  const { method, headers, body } = generateRequestDetails(subscription, JSON.stringify({ ...message, badge }), {
    urgency: urgent ? 'high' : 'normal',
    TTL: Math.max(0, Math.floor((expiresAt.getTime() - clock.now().getTime()) / 1000)),
    topic: digest(message.collapseId).slice(0, 32),
  })

  // The library's own sender has no overall time limit and reads an answer of any size.
  const url = new URL(subscription.endpoint)
  const post = request(url, {
    method,
    headers: { ...headers, Authorization: await authorizations.forceFetch(url.origin) },
    lookup: isOperatorHost(url) ? undefined : lookUpPublic,
    signal: AbortSignal.timeout(PUSH_TIMEOUT),
  })
  try {
    const [response] = await once(post.end(body), 'response') as [IncomingMessage]
    post.on('error', () => undefined)
    const { statusCode = 0, headers: answer } = response.resume()
    if (statusCode === 404 || statusCode === 410) {
      return 'gone'
    }
    if (statusCode >= 300) {
      throw new SendRefused(statusCode, { lasting: !mayPass(statusCode), retryAfter: waitAskedBy(answer['retry-after']) })
    }
    return 'sent'
  } catch (error) {
    if (error instanceof PrivateAddressError) {
      return 'gone'
    }
    throw error
  }
}
