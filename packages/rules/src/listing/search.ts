import { otherSpellings, plainText, spellOutUmlauts, wordKey } from './spelling'

// Thai, Lao, Burmese, Khmer, kana and Han are written without spaces, so a word can begin at any character.
const UNSPACED = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005\\u3040-\\u30ff\\u3400-\\u9fff'
const unspacedRuns = new RegExp(`[${UNSPACED}]+`, 'g')
const startsUnspaced = new RegExp(`^[${UNSPACED}]`)
const separators = /[^\p{L}\p{N}\p{M}]+/u

/** The lengths of the beginnings that are indexed. The long ones tell Villeneuve-d’Ascq from Villeneuve-sur-Lot. */
const BEGINNINGS = [1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 16]
const UNSPACED_BEGINNINGS = [1, 2, 3]
const MOST_TYPED_WORDS = 12

// The two halves of a postcode count as one hyphenated word: SW1A 1AA, 1012 AB, 114 55.
const splitPostcode = /\b([a-z]{1,2}\d[a-z\d]?|\d{3,4})\s+(?=(?:\d[a-z\d]{1,3}|[a-z]{2})\b)/g

/** Each run of text between spaces, as the words that punctuation divides it into, without case or accents. */
const clustersOf = (text: string) => plainText(text)
  .replace(splitPostcode, '$1-')
  .replace(unspacedRuns, ' $& ')
  .split(/\s+/)
  .map((cluster) => cluster.split(separators).filter(Boolean))
  .filter((words) => words.length > 0)

/** The same for any two spellings that differ only in case, accents, spacing or punctuation. */
export const foldText = (text: string) => clustersOf(text).flat().join('')

/** A stored text's words in every spelling, so that typed ones can be taken as they are. "Wi-Fi" gives "wi", "fi" and "wifi". */
const wordsOf = (text: string) => {
  const written = [...new Set([text.toLowerCase(), spellOutUmlauts(text)])]
    .flatMap(clustersOf)
    .flatMap((words) => [...words, words.join('')])
  return [...new Set([...written, ...written.flatMap(otherSpellings)])]
}

/** A stored text in the form that a search pattern is matched against: each word after a space. */
export const searchText = (text: string) => wordsOf(text).map((word) => ` ${word}`).join('')

const beginningsOf = (letters: string[], lengths: number[]) =>
  lengths.filter((length) => length <= letters.length).map((length) => letters.slice(0, length).join(''))

/** Every beginning of a word in a stored text. An index of these finds the text by equality, so it stays in sort order. */
export const searchBeginnings = (text: string) => [...new Set(wordsOf(text).flatMap((word) => {
  const letters = [...word]
  return startsUnspaced.test(word)
    ? letters.flatMap((_, start) => beginningsOf(letters.slice(start), UNSPACED_BEGINNINGS))
    : beginningsOf(letters, BEGINNINGS)
}))]

/** The short start of a beginning, under which it is indexed in pairs with others. A number or a shorter beginning has none. */
export const headOf = (beginning: string) => {
  const letters = [...beginning]
  const length = startsUnspaced.test(beginning) ? 2 : 3
  return letters.length < length || /^\d/.test(beginning) ? undefined : letters.slice(0, length).join('')
}

/** What a person typed, ready to look up. */
export interface Search {
  /** A text that matches has all of these among its `searchBeginnings`. */
  beginnings: string[]
  /** Where words are hyphenated, it also has one of them `joined`, or else all their `laterParts`. */
  joined: string[]
  laterParts: string[]
  /** Decides a match against a `searchText`. */
  pattern: RegExp
}

const indexedBeginning = (word: string) =>
  beginningsOf([...word], startsUnspaced.test(word) ? UNSPACED_BEGINNINGS : BEGINNINGS).at(-1) ?? ''

// Words hold only letters, digits and marks, so nothing in them needs escaping.
const holds = (word: string) => `(?=.*${startsUnspaced.test(word) ? '' : ' '}${word})`

/** Reads typed words, all of which must begin a word of the text. Null when there is no letter or digit to look for. */
export const readSearch = (typed: string): Search | null => {
  const clusters = clustersOf(typed).slice(0, MOST_TYPED_WORDS)
  if (clusters.length === 0) {
    return null
  }
  const tests = clusters.map((words) => {
    const joined = holds(words.join(''))
    return words.length === 1 ? joined : `(?:${joined}|${words.map(holds).join('')})`
  })
  return {
    beginnings: clusters.map(([first = '']) => indexedBeginning(first)),
    joined: clusters.filter((words) => words.length > 1).map((words) => indexedBeginning(words.join(''))),
    laterParts: clusters.flatMap((words) => words.slice(1).map(indexedBeginning)),
    pattern: new RegExp(`^${tests.join('')}`),
  }
}

/** The same search with one part or word left out, the last first, for when it finds nothing. */
export const widerSearches = (typed: string) => {
  const divider = /[,،]/.test(typed) ? /[,،]/ : /\s/
  const parts = typed.split(divider).map((part) => part.trim()).filter(Boolean)
  const without = (index: number) => parts.filter((_, other) => other !== index).join(divider.test(' ') ? ' ' : ', ')
  return parts.length < 2 ? [] : parts.map((leftOut, index) => ({ text: without(index), leftOut })).reverse()
}

/** The same for two spellings of one tag. A tag of symbols alone, such as an emoji, is its own key. */
export const featureKey = (tag: string) => clustersOf(tag).map((words) => wordKey(words.join(''))).join('') || plainText(tag).trim()

/** What divides a typed or pasted list of tags. */
export const featureSeparator = /[,，、،;；•\t\r\n]/

/** Splits tags as the browse filter does, and drops those that repeat an earlier one. */
export const tidyFeatures = (typed: string[]) => {
  const tags = typed.flatMap((text) => text.split(featureSeparator)).map((tag) => tag.trim().replace(/^[-–*]\s+/, '')).filter(Boolean)
  const folded = tags.map(featureKey)
  return tags.filter((tag, index) => folded.indexOf(folded[index] ?? tag) === index)
}
