import { customAlphabet } from 'nanoid'
import { LINK_ALPHABET, LINK_TOKEN_LENGTH } from '@slr/rules'

export const newLinkToken = customAlphabet(LINK_ALPHABET, LINK_TOKEN_LENGTH)
