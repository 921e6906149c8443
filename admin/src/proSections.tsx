import { proTexts } from '@/lang/pro'
import { Codes } from '@/pages/Codes'
import { ProMembers } from '@/pages/ProMembers'
import { SupportChat } from '@/pages/SupportChat'
import { SupportThreads } from '@/pages/SupportThreads'
import type { Section } from './sections'

/** The pages for support chat, upgrade codes and Pro members. */
export const proSections: Section[] = [
  { path: '/support', element: <SupportThreads />, title: (language) => proTexts(language, 'support') },
  { path: '/support/:id', element: <SupportChat /> },
  { path: '/codes', element: <Codes />, title: (language) => proTexts(language, 'codes') },
  { path: '/pro', element: <ProMembers />, title: (language) => proTexts(language, 'members') },
]
