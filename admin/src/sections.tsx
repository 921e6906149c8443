import type { ReactElement } from 'react'
import type { Language } from '@slr/lang'
import { shellTexts } from '@/lang/shell'
import { Audit } from '@/pages/Audit'
import { People } from '@/pages/People'
import { Person } from '@/pages/Person'
import { Queue } from '@/pages/Queue'
import { Reports } from '@/pages/Reports'
import { ReviewCase } from '@/pages/ReviewCase'
import { proSections } from './proSections'

/** A page of the console. One with a title has a link in the bar. */
export interface Section {
  path: string
  element: ReactElement
  title?: (language: Language) => string
}

export const sections: Section[] = [
  { path: '/queue', element: <Queue />, title: (language) => shellTexts(language, 'queue') },
  { path: '/queue/:id', element: <ReviewCase /> },
  { path: '/reports', element: <Reports />, title: (language) => shellTexts(language, 'reports') },
  { path: '/people', element: <People />, title: (language) => shellTexts(language, 'people') },
  { path: '/people/:id', element: <Person /> },
  ...proSections,
  { path: '/audit', element: <Audit />, title: (language) => shellTexts(language, 'audit') },
]
