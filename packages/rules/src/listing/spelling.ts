import { withPlainDigits } from '../digits'

const plainLetters: Record<string, string> = {
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ς: 'σ' },
  // Arabic, Persian and Urdu keyboards have their own yeh, kaf, heh and alef. The tatweel only stretches a word.
  ...{ ی: '\u064a', ى: '\u064a', ے: '\u064a', ک: '\u0643', ٱ: '\u0627', ـ: '' },
  ...{ ة: '\u0647', ە: '\u0647', ہ: '\u0647', ھ: '\u0647' },
}
const specialLetters = new RegExp(`[${Object.keys(plainLetters).join('')}]`, 'g')

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and emoji selectors. Marks that spell a word, as in
// Hindi or Thai, stay.
const accents = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u0670|[\ufe00-\ufe0f]/g

/** A text without case or accents, and with one form of each letter and digit. */
export const plainText = (text: string) => withPlainDigits(text)
  .normalize('NFKD').toLowerCase().replace(accents, '').normalize('NFC')
  .replace(specialLetters, (letter) => plainLetters[letter] ?? letter)

const twoLetters: Record<string, string> = { ä: 'ae', ö: 'oe', ø: 'oe', ü: 'ue', å: 'aa' }

/** Köln as Koeln. */
export const spellOutUmlauts = (text: string) =>
  text.normalize('NFC').toLowerCase().replace(/[äöøüå]/g, (letter) => twoLetters[letter] ?? letter)

const withoutSecondLetters = (word: string) => word.replace(/([aou])e|(a)a/g, '$1$2')

type Ending = [ending: RegExp, replacement: string]

// English and French. A form that is no word does no harm, since nobody types it.
const toSingular: Ending[] = [
  [/(..[^aeiou])ies$/, '$1y'],
  [/(.(?:s|x|z|ch|sh))es$/, '$1'],
  [/(..a)ux$/, '$1l'],
  [/(..[^s])s$/, '$1'],
  [/([aeo]u)x$/, '$1'],
]
const toPlural: Ending[] = [
  [/(.[^aeiou])y$/, '$1ies'],
  [/(.(?:s|x|z|ch|sh))$/, '$1es'],
  [/(..a)l$/, '$1ux'],
  [/([a-z]{2}[a-rt-wy])$/, '$1s'],
  [/([aeo]u)$/, '$1x'],
]

const inflect = (word: string, endings: Ending[]) =>
  endings.flatMap(([ending, other]) => (ending.test(word) ? word.replace(ending, other) : []))

const shortForms = Object.entries({ saint: 'st', sankt: 'st', sint: 'st', sainte: 'ste', mount: 'mt', mont: 'mt', fort: 'ft' })

const abbreviate = (word: string) => shortForms.flatMap((pair) => (pair.includes(word) ? pair : []))

const ARABIC_ARTICLE = /^\u0627\u0644(?=...)/

/** The other ways in which people type a word of plain text. */
export const otherSpellings = (word: string) =>
  [
    withoutSecondLetters(word),
    word.replace(ARABIC_ARTICLE, ''),
    ...abbreviate(word),
    ...inflect(word, toSingular),
    ...inflect(word, toPlural),
  ]

/** One form for a word's singular and plural, however its umlauts are written. */
export const wordKey = (word: string) => withoutSecondLetters(word)
  .replace(/(..[^s])s$|(.[aeo]u)x$/, '$1$2')
  .replace(/(..[^aeiou])ie$/, '$1y')
  .replace(/(.(?:s|x|z|ch|sh))e$/, '$1')
