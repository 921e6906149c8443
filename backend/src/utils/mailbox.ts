import { domainToASCII, domainToUnicode } from 'node:url'
import { withoutInvisibles } from '@slr/contract'

const withDomain = (email: string, spell: (domain: string) => string) => email.replace(/[^@]*$/, (domain) => spell(domain) || domain)

/** The one spelling of an address under which its account is stored: lower case, with its domain as mail servers write it. */
export const mailboxOf = (email: string) => withDomain(withoutInvisibles(email).trim().toLowerCase(), domainToASCII)

/** An address as its owner writes it. */
export const readableAddress = (email: string) => (email.includes('xn--') ? withDomain(email, domainToUnicode) : email)
