import { ledgerMoveSchemas, type Ledger, type LedgerAction, type LedgerStanding } from '@slr/contract'
import { correctionEffects } from './correctionEffects'
import type { Effects, LedgerMove } from './effect'
import { appendEntries, checkRoomFor, sumOf } from './entries'
import { paymentEffects } from './paymentEffects'
import { playLedger } from './replay'
import { ledgerStanding } from './standing'

const effects: Effects<LedgerAction> = { ...paymentEffects, ...correctionEffects }

export const isLedgerAction = (action: string): action is LedgerAction => action in ledgerMoveSchemas

/**
 * The ledger after one move, with its new standing and the details of the move's one history event.
 * It checks the input. Whether the move is this party's to make now is for the deal's table to say.
 */
export const makeLedgerMove = <Action extends LedgerAction>(before: Ledger, standing: LedgerStanding, move: LedgerMove<Action>) => {
  const { today, now, files } = move
  const { ledger: changed = before, facts = [], undoable, event, data, check } = effects[move.action](before, standing, move)
  // Declining a correction and forgiving all that is left must always be possible.
  if (move.action !== 'decline-correction' && (move.action !== 'forgive' || event)) {
    checkRoomFor(before, facts)
  }
  // A correction is about a payment as it stood.
  const subjectId = changed.correction?.paymentId ?? changed.correction?.reliefId
  const correction = facts.some((fact) => fact.type === 'answered' && fact.id === subjectId) ? undefined : changed.correction
  const ledger = appendEntries({ ...changed, correction }, facts, today, undoable ? now : undefined)
  const played = playLedger(ledger, today)
  const after = ledgerStanding(ledger, today, played)
  check?.(after)

  const { note }: { termsVersion?: number, note?: string } = move.body
  const details = typeof data === 'function' ? data(after) : data
  const proofIds = files?.length ? files.map(({ id }) => id) : undefined
  return { ledger, played, standing: after, event, data: { ...details, currency: ledger.currency, note: note || undefined, proofIds } }
}

type Tried<Action extends LedgerAction> = Pick<LedgerMove<Action>, 'action' | 'body' | 'index' | 'restate'>

/** What a move comes to once the other party has agreed to it. Throws the refusal that its input would get. */
export const previewLedgerMove = <Action extends LedgerAction>(ledger: Ledger, tried: Tried<Action>, today: string) => {
  const before = ledgerStanding(ledger, today)
  const move = { side: 'receiver', today, now: new Date(0).toISOString(), newId: 'preview', alone: true } as const
  const made = makeLedgerMove(ledger, before, { ...move, ...tried })
  const { standing: after } = tried.action === 'paid'
    ? makeLedgerMove(made.ledger, made.standing, { ...move, action: 'confirm', index: tried.index, body: { paymentId: move.newId } })
    : made
  const feesOf = ({ installments }: LedgerStanding) => sumOf(installments, ({ feeMinor }) => feeMinor)
  const completes = before.balanceMinor > 0 && after.balanceMinor === 0
  return { before, after, completes, feesRemovedMinor: Math.max(0, feesOf(before) - feesOf(after)) }
}
