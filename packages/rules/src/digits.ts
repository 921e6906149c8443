import { withoutInvisibles } from '@slr/contract'

// The zero of each script that phone keyboards type digits in. The other nine follow it.
const zeros = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0, 0xff10]

/** The same text with ASCII digits and without the invisible marks that pasting brings along. */
export const withPlainDigits = (text: string) =>
  withoutInvisibles(text).replace(/[\u0660-\uff19]/g, (character) => {
    const code = character.charCodeAt(0)
    const zero = zeros.find((candidate) => code >= candidate && code <= candidate + 9)
    return zero === undefined ? character : String(code - zero)
  })
