import { lookup } from 'node:dns'
import type { LookupFunction } from 'node:net'
import ipaddr from 'ipaddr.js'
import { pushSettings } from '@/config/push'

/** A name that leads into a network which is not public. */
export class PrivateAddressError extends Error {}

const isPublicAddress = (address: string) => ipaddr.process(address).range() === 'unicast'

/** Whether the operator has named this host as a push service of their own. */
export const isOperatorHost = (url: URL) => pushSettings.WEB_PUSH_PRIVATE_HOSTS.includes(url.host)

/** What can be told from the address alone. A name is checked again by `lookUpPublic` on every connection. */
export const looksPublic = (url: URL) => {
  const host = url.hostname.replace(/^\[|\]$|\.$/g, '')
  return ipaddr.isValid(host) ? isPublicAddress(host) : host.includes('.') && !/\.(localhost|local|internal)$/.test(host)
}

/** Resolves a name for a connection and refuses it unless every address is public, so the checked address is the one used. */
export const lookUpPublic: LookupFunction = (hostname, options, done) => lookup(hostname, options, (error, found, family) => {
  if (error) {
    return done(error, found, family)
  }
  const addresses = typeof found === 'string' ? [found] : found.map(({ address }) => address)
  done(addresses.every(isPublicAddress) ? null : new PrivateAddressError(), found, family)
})
