import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import type { Language } from '@slr/lang'

export const useLanguageStore = create<{ language: Language }>()(
  persist((): { language: Language } => ({ language: navigator.language.startsWith('fr') ? 'fr' : 'en' }), { name: 'staff-language' }),
)
