export const INVITE_DAYS = 30

/** 26 of these 32 characters carry 130 bits. There is no i, l, o or u, so a code can be read aloud. */
export const LINK_ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz'
export const LINK_TOKEN_LENGTH = 26

/** A shared link: a one-person invite, or a listing's reusable link. */
export interface SharedLink {
  kind: 'invite' | 'listing'
  token: string
}

const letters = { invite: 'i', listing: 'l' } as const
const codeLetters = { invite: 'N', listing: 'R' } as const

/** Where a link points, below the server's address or the app's scheme. */
export const linkPath = ({ kind, token }: SharedLink) => `${letters[kind]}/${token}`

/** The link as a code that a person can carry across an install, in groups that are easy to read. */
export const linkCode = ({ kind, token }: SharedLink) => `${codeLetters[kind]}${token.toUpperCase()}`.replace(/.{9}(?=.)/g, '$&-')

// A public listing's link can hold its id in place of a token.
const inUrl = new RegExp(`/([il])/([${LINK_ALPHABET}]{${LINK_TOKEN_LENGTH}}|[0-9a-f-]{36})(?![a-z0-9])`)
const asCode = new RegExp(`^([nr])([${LINK_ALPHABET}]{${LINK_TOKEN_LENGTH}})$`)

/** Finds the link in a pasted code, address or whole message. */
export const readLink = (pasted: string): SharedLink | null => {
  const text = pasted.toLowerCase()
  const code = text.replace(/[^a-z0-9]/g, '').replace(/o/g, '0').replace(/[il]/g, '1')
  const [, letter, token] = inUrl.exec(text) ?? asCode.exec(code) ?? []
  return token ? { kind: letter === 'i' || letter === 'n' ? 'invite' : 'listing', token } : null
}
