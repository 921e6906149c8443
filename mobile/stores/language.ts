import { z } from 'zod'
import { create } from 'zustand'
import { languages, type Language } from '@slr/lang'
import { deviceLanguage, deviceLocale } from '@/platform/locale'
import { defineStored } from '@/platform/storage'
import { setRequestLanguage } from '@/services/http'

const storedChoice = defineStored({ name: 'language', schema: z.enum(languages).nullable(), empty: null })

const settle = (choice: Language | null) => {
  const language = choice ?? deviceLanguage()
  setRequestLanguage(language)
  return { choice, language, locale: language === deviceLanguage() ? deviceLocale() : language }
}

/** The language of the app's words, and the locale of its dates and amounts. Both follow the device unless a language is chosen. */
export const useLanguage = create(() => settle(null))

export const loadLanguage = async () => useLanguage.setState(settle(await storedChoice.read()))

/** Chooses a language on this device; null follows the device again. */
export const chooseLanguage = (choice: Language | null) => {
  useLanguage.setState(settle(choice))
  return storedChoice.write(choice)
}
