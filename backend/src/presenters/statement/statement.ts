import type { Installment, LedgerStanding, Loan, Profile } from '@slr/contract'
import { loanTexts, productTexts, type Language } from '@slr/lang'
import { formatDay, formatMoney } from '@slr/rules'
import { statementTexts } from '@/lang/statement'

/** What every statement shows of a deal. A rental gives the loan's state that is nearest to its own. */
export type StatedDeal = LedgerStanding & Pick<Loan, 'id' | 'currency' | 'timeZone' | 'state'>

export interface Statement<Deal extends StatedDeal = StatedDeal> {
  deal: Deal
  people: (Profile | undefined)[]
  language: Language
  /** In place of a charge's number. */
  nameOf?: (line: Installment) => string
}

export const wordsFor = ({ deal, language }: Statement) => ({
  t: statementTexts.bind(null, language),
  term: loanTexts.bind(null, language),
  money: (minor: number, currency = deal.currency) => formatMoney(minor, currency, language),
  day: (date?: string) => (date ? formatDay(date, language) : ''),
})

/** How a statement names the party with this id: `@ana`, or in full, `Ana Silva (@ana)`. */
export const partyName = ({ people, language }: Statement, id: string | null | undefined, full = false) => {
  const party = people.find((person) => person && person.id === id)
  if (!party) {
    return statementTexts(language, 'nobodyYet')
  }
  const name = party.deleted ? productTexts(language, 'deletedUser') : party.displayName
  if (!party.username) {
    return name
  }
  if (full) {
    return name ? `${name} (@${party.username})` : party.username
  }
  return `@${party.username}`
}
