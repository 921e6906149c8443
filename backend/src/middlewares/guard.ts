import type { Request } from 'express'
import ipaddr from 'ipaddr.js'
import { Refusal, type Endpoint } from '@slr/contract'
import { languages, type Language } from '@slr/lang'
import { allowedWhileSuspended } from '@slr/rules'
import { authenticate } from '@/services/auth/sessions'
import { readUser } from '@/services/user/directory'
import { defineLimit } from '@/utils/rateLimit'

const requestLimit = defineLimit({ name: 'requests', points: 1200, seconds: 60, batch: 50 })

/** The client's network address. One IPv6 customer holds a whole /64. */
export const addressOf = ({ ip = '' }: Request) => {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) {
    return ip
  }
  const address = ipaddr.process(ip)
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString()
}

export const languageOf = (req: Request): Language =>
  (req.headers['accept-language'] && req.acceptsLanguages(...languages) === 'fr' ? 'fr' : 'en')

/** Identifies the caller, counts the request and applies the endpoint's access rule. */
export const guard = async (req: Request, endpoint: Endpoint) => {
  const { access } = endpoint
  const token = access === 'public' ? undefined : /^Bearer +(\S{1,200})$/i.exec(req.headers.authorization ?? '')?.[1]
  if (!token) {
    await requestLimit(addressOf(req))
    if (access === 'public' || access === 'optional') {
      return {}
    }
    throw new Refusal('unauthenticated')
  }

  const { user, sessionId } = await authenticate(token).catch(async (error: unknown) => {
    await requestLimit(addressOf(req))
    throw error
  })
  await requestLimit(user._id)
  if (user.suspendedAt && !allowedWhileSuspended(endpoint)) {
    throw new Refusal('forbidden', 'suspended')
  }
  if (access === 'member' && !user.username) {
    throw new Refusal('forbidden', 'username_needed')
  }
  if (access === 'staff' && !(await readUser(user._id)).reviewer) {
    throw new Refusal('forbidden')
  }
  return { user, sessionId }
}
