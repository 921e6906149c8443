import { useCallback } from 'react'
import type { Texts, TextValues } from '@slr/lang'
import { useLanguage } from '@/stores/language'

/** A group of texts in the app's language. */
export const useTexts = <Key extends string>(texts: Texts<Key>) => {
  const language = useLanguage((state) => state.language)
  return useCallback((key: Key, values?: TextValues) => texts(language, key, values), [texts, language])
}
