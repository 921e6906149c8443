import { Refusal, type Charge, type LedgerEntry, type LedgerFact, type StoredLedger } from '@slr/contract'
import { addDays } from '../calendar'

// Room for five entries on each of 360 installments. They keep a deal far below the size of one database record.
const MAX_ENTRIES = 2000
// Room for one on each installment. Every read plays each of them over all the installments that follow it.
const MAX_SHORTENINGS = 400

/** Sorts after every real day. */
export const NEVER = '9999-12-31'

export const sumOf = <Item>(items: readonly Item[], amount: (item: Item) => number) =>
  items.reduce((total, item) => total + amount(item), 0)

export const compareDays = (a: string, b: string) => Number(a > b) - Number(a < b)

export const byDueDate = (a: { dueDate?: string }, b: { dueDate?: string }) => compareDays(a.dueDate ?? NEVER, b.dueDate ?? NEVER)

export const entriesOf = <Type extends LedgerEntry['type']>({ entries }: Pick<StoredLedger, 'entries'>, type: Type) =>
  entries.filter((entry): entry is Extract<LedgerEntry, { type: Type }> => entry.type === type)

export const isNewTerms = ({ type }: LedgerEntry) => type === 'rescheduled' || type === 'fee_terms'

/** A copy without the fields that hold nothing, which the database would keep as nulls. */
export const defined = <Fields extends object>(fields: Fields) => {
  const kept = {} as Fields
  for (const name in fields) {
    if (fields[name] !== undefined) {
      kept[name] = fields[name]
    }
  }
  return kept
}

// A full ledger still takes what settles the payments in it, so that the deal can always end.
const settles = (fact: LedgerFact) =>
  fact.type === 'sealed' || (fact.type === 'answered' && fact.status !== 'marked') || (fact.type === 'relieved' && fact.kind === 'waiver')

/** The ledger with more entries. `at` is for those that can be undone. */
export const appendEntries = <Kept extends StoredLedger>(ledger: Kept, facts: LedgerFact[], on: string, at?: string): Kept =>
  (facts.length > 0 ? { ...ledger, entries: [...ledger.entries, ...facts.map((fact) => defined({ ...fact, on, at }))] } : ledger)

const reprices = (fact: LedgerFact) => (fact.type === 'paid' && fact.shorten) || (fact.type === 'relieved' && fact.kind === 'forgiveness')

export const checkRoomFor = ({ entries }: StoredLedger, facts: LedgerFact[]) => {
  const isFull = entries.length >= MAX_ENTRIES && !facts.every(settles)
  if (isFull || (facts.some(reprices) && entries.filter(reprices).length >= MAX_SHORTENINGS)) {
    throw new Refusal('wrong_state', 'loan_ledger_full')
  }
}

export interface FeeTerms {
  lateFeeMinor: number
  graceDays: number
}

/** The dates and fee of a charge on these terms. With no due date there is no fee. */
export const dueOn = (dueDate: string | undefined, { lateFeeMinor, graceDays }: FeeTerms) =>
  (dueDate ? { dueDate, graceEndsOn: graceDays === 0 ? dueDate : addDays(dueDate, graceDays), lateFeeMinor } : { lateFeeMinor: 0 })

export const firstCharges = (ledger: StoredLedger) => entriesOf(ledger, 'restated').pop()?.charges ?? ledger.charges

/** The charges that both have agreed to most recently. */
export const agreedCharges = (ledger: StoredLedger) => ledger.entries.reduce((charges: Charge[], entry) => {
  if (entry.type === 'fee_terms') {
    const changed = new Set(entry.indexes)
    return charges.map((charge) => (changed.has(charge.id) ? { ...charge, ...dueOn(charge.dueDate, entry) } : charge))
  }
  return entry.type === 'rescheduled' ? entry.charges : charges
}, firstCharges(ledger))
