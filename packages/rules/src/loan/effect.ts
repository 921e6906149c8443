import type { Attachment, EventData, LoanAction, LoanMoveBody, LoanRole, LoanStanding } from '@slr/contract'
import type { LedgerFact, LoanRecord } from './record'

/** One party's move, with all that the rules cannot find out for themselves. */
export interface LoanMoveRequest<Action extends LoanAction = LoanAction> {
  action: Action
  role: LoanRole
  body: LoanMoveBody<Action>
  /** The installment that a payment move is made on. */
  index?: number
  /** The documents that `proofIds` names. */
  files?: Attachment[]
  today: string
  /** The id for a payment or proposal that the move makes. */
  newId: string
}

export interface Outcome {
  changes?: Partial<LoanRecord>
  facts?: LedgerFact[]
  /** The details of the move's one history event. */
  data?: EventData
}

export type Effect<Action extends LoanAction> = (loan: LoanRecord, standing: LoanStanding, request: LoanMoveRequest<Action>) => Outcome

export type Effects<Actions extends LoanAction> = { [Action in Actions]: Effect<Action> }

export const attachedFacts = (files: Attachment[] = [], paymentId?: string): LedgerFact[] => (files.length > 0 ? [{ type: 'attached', paymentId, files }] : [])
