import type { Texts, TextValues } from '@slr/lang'
import { useLanguageStore } from '@/stores/language'

export const useLanguage = () => useLanguageStore((state) => state.language)

/** A group of texts in the reviewer's language. */
export const useTexts = <Key extends string>(texts: Texts<Key>) => {
  const language = useLanguage()
  return (key: Key, values?: TextValues) => texts(language, key, values)
}

const units = [['day', 24 * 60], ['hour', 60], ['minute', 1]] as const

/** Formats a day, an instant, and the time that has passed since one. */
export const useTimes = () => {
  const language = useLanguage()
  return {
    at: (instant: string) => new Date(instant).toLocaleString(language, { dateStyle: 'medium', timeStyle: 'short' }),
    day: (day: string) => new Date(day).toLocaleDateString(language, { dateStyle: 'medium', timeZone: 'UTC' }),
    since: (instant: string) => {
      const minutes = Math.max(1, (Date.now() - Date.parse(instant)) / 60_000)
      const [unit, size] = units.find(([, length]) => minutes >= length) ?? units[2]
      return Math.floor(minutes / size).toLocaleString(language, { style: 'unit', unit, unitDisplay: 'long' })
    },
  }
}
