import { I18n } from 'i18n-js'

export const languages = ['en', 'fr'] as const
export type Language = (typeof languages)[number]

type Phrase = string | { zero?: string, one: string, other: string }
export type TextValues = Record<string, string | number>

/** Gives the phrase for a key in a language. `%{name}` takes a value and `count` picks the plural form. */
export interface Texts<Key extends string> {
  (language: Language, key: Key, values?: TextValues): string
  has: (key: string) => key is Key
}

/** One group's phrases. French must have every key that English has. */
export interface Phrases<Key extends string> {
  en: Record<Key, Phrase>
  fr: Record<NoInfer<Key>, Phrase>
}

export const definePhrases = <Key extends string>(phrases: Phrases<Key>) => phrases

// One pass, so that a placeholder inside a person's own text stays text.
const fillIn = (phrase: string, values: TextValues = {}) =>
  phrase.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name] ?? ''))

/** Makes a translator, with checked keys, for one group of phrases. */
export const defineTexts = <Key extends string>(phrases: Phrases<Key>): Texts<Key> => {
  const i18n = new I18n({ ...phrases })
  i18n.interpolate = (_, phrase, values) => fillIn(phrase, values)
  i18n.pluralization.register('fr', (_, count) => [...(count === 0 ? ['zero'] : []), count < 2 ? 'one' : 'other'])

  const translate = (language: Language, key: Key, values?: TextValues) => {
    const phrase = phrases[language]?.[key]
    // The library's search through locales and scopes is slow, and only a plural needs it.
    return typeof phrase === 'string' ? fillIn(phrase, values) : i18n.t(key, { ...values, locale: language })
  }
  return Object.assign(translate, { has: (key: string): key is Key => Object.hasOwn(phrases.en, key) })
}
