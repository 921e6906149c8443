import type { Ledger, LedgerEntry, Payment, Relief } from '@slr/contract'
import { isNewTerms } from './entries'

const UNDO_MS = 24 * 3_600_000

/** A payment, a waiver or forgiveness, with what the later entries have made of it. */
export interface Credit extends Omit<Payment, 'parts'> {
  kind: 'payment' | Relief['kind']
  /** Its place in the ledger, which orders the entries of one day. */
  position: number
  /** The place of the entry that gave it its status, and the time if that can be undone. */
  answered: { position: number, at?: string }
  /** Where it was corrected after new terms: what those terms were built on, and each difference since. */
  relied?: { amountMinor: number, paidOn: string, differences: { day: string, position: number, amountMinor: number }[] }
}

type Entry<Type> = Extract<LedgerEntry, { type: Type }>

export const confirmedPart = ({ status, amountMinor }: Pick<Payment, 'status' | 'amountMinor'>) =>
  (status === 'confirmed' ? amountMinor : 0)

const amend = (credit: Credit, amountMinor: number, paidOn: string) => {
  const first = credit.claimed ?? { amountMinor: credit.amountMinor, paidOn: credit.paidOn }
  const claimed = first.amountMinor === amountMinor && first.paidOn === paidOn ? undefined : first
  Object.assign(credit, { amountMinor, paidOn, claimed })
}

const answer = (credits: Map<string, Credit>, credit: Credit, entry: Entry<'answered'>, position: number) => {
  const { status, amountMinor = credit.amountMinor, paidOn = credit.paidOn, note, at } = entry
  const reason = status === 'not_received' || paidOn > credit.paidOn ? note : undefined
  if (status === 'marked') {
    // An undone confirmation takes back the difference that it had split off, unless that has been answered since.
    const restId = `rest-${credit.answered.position}`
    const rest = credits.get(restId)
    const isRestKept = rest !== undefined && rest.status !== 'not_received'
    const first = credit.claimed ?? credit
    amend(credit, isRestKept ? credit.amountMinor : first.amountMinor, first.paidOn)
    if (!isRestKept) {
      credits.delete(restId)
    }
  } else {
    if (amountMinor < credit.amountMinor) {
      const id = `rest-${position}`
      const rest = { amountMinor: credit.amountMinor - amountMinor, claimed: undefined, files: [], note: undefined, reason: note }
      credits.set(id, { ...credit, ...rest, id, status: 'not_received', answered: { position } })
    }
    amend(credit, amountMinor, paidOn)
  }
  Object.assign(credit, { status, reason, answered: { position, at } })
}

/** What a correction adds to a payment is no longer missing from it, and so cannot be confirmed a second time. */
const takeFromRest = (credits: Map<string, Credit>, credit: Credit, { amountMinor }: Entry<'corrected'>) => {
  const rest = credits.get(`rest-${credit.answered.position}`)
  const foundMinor = amountMinor - credit.amountMinor
  if (rest?.status === 'not_received' && foundMinor > 0) {
    Object.assign(rest, foundMinor < rest.amountMinor ? { amountMinor: rest.amountMinor - foundMinor } : { status: 'withdrawn' })
  }
}

const correct = (credit: Credit, { amountMinor, paidOn, on }: Entry<'corrected'>, position: number, lastTerms: number) => {
  if (credit.status === 'confirmed' && credit.kind !== 'waiver' && credit.answered.position < lastTerms) {
    credit.relied ??= { amountMinor: credit.amountMinor, paidOn: credit.paidOn, differences: [] }
  }
  if (credit.relied) {
    credit.relied.differences.push({ day: on, position, amountMinor: amountMinor - confirmedPart(credit) })
    // A later day could add a past fee.
    credit.relied.paidOn = paidOn < credit.relied.paidOn ? paidOn : credit.relied.paidOn
  }
  amend(credit, amountMinor || credit.amountMinor, paidOn)
  Object.assign(credit, { status: amountMinor > 0 ? 'confirmed' : 'withdrawn', reason: undefined, answered: { position } })
}

const paymentOf = (entry: Entry<'paid'>, position: number, { stage }: Ledger): Credit => {
  const { id, source, index, amountMinor, paidOn, shorten, note, payTo, files = [], on, at } = entry
  const isMark = source === 'marked'
  const status = isMark || (source === 'prior' && stage !== 'running') ? 'marked' : 'confirmed'
  const markedOn = isMark ? on : undefined
  const answered = { position, at }
  return { kind: 'payment', id, index, amountMinor, paidOn, markedOn, source, status, shorten, note, payTo, files, position, answered }
}

const reliefOf = ({ kind, id, index, amountMinor, on, at }: Entry<'relieved'>, position: number): Credit =>
  ({ kind, id, index, amountMinor, paidOn: on, source: 'recorded', status: 'confirmed', files: [], position, answered: { position, at } })

/** Everything that was ever set against the charges, in the order of entry. */
export const creditsOf = (ledger: Ledger) => {
  const credits = new Map<string, Credit>()
  let [lastTerms, lastSeal, lastPayment] = [-1, -1, -1]

  ledger.entries.forEach((entry, position) => {
    if (entry.type === 'paid') {
      credits.set(entry.id, paymentOf(entry, position, ledger))
      lastPayment = position
      lastSeal = entry.source === 'set_off' ? position : lastSeal
    } else if (entry.type === 'relieved') {
      credits.set(entry.id, reliefOf(entry, position))
    } else if (entry.type === 'answered' || entry.type === 'corrected' || entry.type === 'attached') {
      const credit = credits.get((entry.type === 'attached' ? entry.paymentId : entry.id) ?? '')
      if (credit && entry.type === 'answered') {
        answer(credits, credit, entry, position)
      } else if (credit && entry.type === 'corrected') {
        takeFromRest(credits, credit, entry)
        correct(credit, entry, position, lastTerms)
      } else if (credit && entry.type === 'attached') {
        credit.files = [...credit.files, ...entry.files]
      }
    } else if (isNewTerms(entry)) {
      lastTerms = lastSeal = position
    } else if (entry.type === 'sealed') {
      lastSeal = position
    }
  })

  for (const credit of credits.values()) {
    const { position, at } = credit.answered
    if (credit.status === 'confirmed' && at && position > lastSeal) {
      credit.undoUntil = new Date(Date.parse(at) + UNDO_MS).toISOString()
    } else if (credit.status === 'not_received' && position > lastPayment) {
      credit.disputed = true
    }
  }
  return [...credits.values()]
}
