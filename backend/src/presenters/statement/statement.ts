import type { Loan, Profile } from '@slr/contract'
import { productTexts, type Language } from '@slr/lang'
import { statementTexts } from '@/lang/statement'
import type { EventRecord } from '@/models/Event'

export interface Statement {
  loan: Loan
  viewer: Profile
  events: EventRecord[]
  language: Language
}

/** How a statement names the party with this id: `@ana`, or in full, `Ana Silva (@ana)`. */
export const partyName = ({ loan, viewer, language }: Statement, id: string | null | undefined, full = false) => {
  const party = id === viewer.id ? viewer : loan.other
  if (!party) {
    return statementTexts(language, 'nobodyYet')
  }
  if (party.deleted) {
    return productTexts(language, 'deletedUser')
  }
  if (full) {
    return party.displayName ? `${party.displayName} (@${party.username})` : party.username
  }
  return `@${party.username}`
}
