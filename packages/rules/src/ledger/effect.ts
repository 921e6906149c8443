import {
  invalidField,
  type Attachment,
  type Charge,
  type EventData,
  type EventType,
  type Ledger,
  type LedgerAction,
  type LedgerFact,
  type LedgerMoveBody,
  type LedgerStanding,
  type Payment,
  type Side,
} from '@slr/contract'

/** One party's move, with all that the rules cannot find out for themselves. */
export interface LedgerMove<Action extends LedgerAction = LedgerAction> {
  action: Action
  side: Side
  body: LedgerMoveBody<Action>
  /** The installment that a payment move is made on. */
  index?: number
  /** The documents that `proofIds` names. */
  files?: Attachment[]
  /** The payment details that a mark keeps. */
  payTo?: Payment['payTo']
  today: string
  /** The instant, in ISO form. */
  now: string
  /** The id for a payment, relief or correction that the move makes. */
  newId: string
  /** The other party has left, so a correction needs no answer. */
  alone?: boolean
  /** The first charges for another sum lent. Without it, that sum cannot be corrected. */
  restate?: (principalMinor: number) => Charge[] | undefined
}

export interface Outcome {
  /** Where the move does more than add `facts`. */
  ledger?: Ledger
  facts?: LedgerFact[]
  /** The facts can be undone for a time. */
  undoable?: boolean
  /** Where it is not the table's. */
  event?: EventType
  /** The details of the move's one history event. */
  data?: EventData | ((after: LedgerStanding) => EventData)
  /** Refuses an outcome that only the new standing shows to be wrong. */
  check?: (after: LedgerStanding) => void
}

export type Effects<Actions extends LedgerAction> = {
  [Action in Actions]: (ledger: Ledger, standing: LedgerStanding, move: LedgerMove<Action>) => Outcome
}

export const attachedFacts = (files: Attachment[] = [], paymentId?: string): LedgerFact[] =>
  (files.length > 0 ? [{ type: 'attached', paymentId, files }] : [])

export const checkPaidOn = (field: string, paidOn: string, earliest: string, today: string) => {
  if (paidOn > today) {
    throw invalidField(field, 'loan_day_in_future')
  }
  if (paidOn < earliest) {
    throw invalidField(field, 'loan_day_before_start')
  }
}
