import { once } from 'node:events'
import http, { type IncomingMessage } from 'node:http'
import https from 'node:https'
import type { FeedFailure } from '@slr/contract'
import { calendarSettings } from '@/config/calendars'
import { looksPublic, lookUpPublic, PrivateAddressError } from '../push/publicAddress'

export class FeedError extends Error {
  readonly failure: FeedFailure

  constructor(failure: FeedFailure) {
    super(failure)
    this.failure = failure
  }
}

export const feedLimits = { bytes: 2_000_000, milliseconds: 15_000, redirects: 3 }

const isOperatorHost = (url: URL) => calendarSettings.CALENDAR_PRIVATE_HOSTS.includes(url.host)

/** An address that the server may read. Owners paste them, so it must be public and HTTPS, or a host that the operator has named. */
export const feedAddress = (text: string, base?: URL) => {
  const address = text.replace(/^webcals?:/i, 'https:')
  const url = URL.canParse(address, base?.href) ? new URL(address, base) : undefined
  if (!url || !(isOperatorHost(url) ? /^https?:$/.test(url.protocol) : url.protocol === 'https:' && looksPublic(url))) {
    throw new FeedError('refused_address')
  }
  return url
}

const follow = async (url: URL, signal: AbortSignal, redirects: number): Promise<string> => {
  const request = (url.protocol === 'https:' ? https : http).get(url, {
    headers: { Accept: 'text/calendar, */*', 'User-Agent': 'shared-loan-rental' },
    lookup: isOperatorHost(url) ? undefined : lookUpPublic,
    // A pooled connection may have been opened without the check of its address.
    agent: false,
    signal,
  })
  try {
    const [response] = await once(request, 'response') as [IncomingMessage]
    request.on('error', () => undefined)
    const { statusCode = 0, headers: { location } } = response
    if (statusCode >= 300 && statusCode < 400 && location && redirects > 0) {
      return await follow(feedAddress(location, url), signal, redirects - 1)
    }
    if (statusCode !== 200) {
      throw new FeedError('unreachable')
    }
    const chunks: Buffer[] = []
    let size = 0
    for await (const chunk of response as AsyncIterable<Buffer>) {
      size += chunk.length
      if (size > feedLimits.bytes) {
        throw new FeedError('too_large')
      }
      chunks.push(chunk)
    }
    return new TextDecoder().decode(Buffer.concat(chunks))
  } finally {
    request.destroy()
  }
}

/** The whole text at an address, or a FeedError. */
export const fetchFeed = (address: string) =>
  follow(feedAddress(address), AbortSignal.timeout(feedLimits.milliseconds), feedLimits.redirects).catch((error: unknown) => {
    throw error instanceof FeedError ? error : new FeedError(error instanceof PrivateAddressError ? 'refused_address' : 'unreachable')
  })
