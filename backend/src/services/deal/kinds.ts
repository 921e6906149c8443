import type { DealKind } from '@slr/contract'
import type { DealRecord } from '@/models/Deal'
import type { Tx } from '@/models/transaction'
import { loanKind } from '@/services/loan/loanKind'
import { rentalKind } from '@/services/rental/rentalKind'

export type DealStage = 'request' | 'unpaid' | 'paid' | 'running' | 'closed'

/** What the features that loans and rentals share need from each kind. Each call saves the deal itself. */
export interface DealBehaviour<Row extends DealRecord = DealRecord> {
  /** `wakeAt` has passed. It must move `wakeAt` on or clear it. */
  wake(tx: Tx, deal: Row): Promise<unknown>
  /** A party is deleting their account while the deal is open. */
  leave(tx: Tx, deal: Row, userId: string): Promise<unknown>
  /** Whether it is open at this moment, even if `wake` has yet to save that time has closed it. */
  isOpen(deal: Row, now: Date): boolean
  /** Whether it can still lead to a stay or a repayment, so that the documents sent for it are open to the other party. */
  isLive(deal: Row, now: Date): boolean
  /** How it ended early, if it has. */
  outcome(deal: Row, now: Date): 'declined' | 'cancelled' | 'expired' | undefined
  /** `request` is unanswered, `unpaid` is agreed with no money ever marked, and `paid` has some but is not yet under way. */
  stage(deal: Row, now: Date): DealStage
  /** Saves it as ended, with no event. Only for a `request` or an `unpaid` deal. */
  end(tx: Tx, deal: Row, outcome: 'declined' | 'cancelled'): Promise<Row>
  /** Whether the agreement can be signed now. */
  canSign(deal: Row, now: Date): boolean
  /** A party who had not signed this terms version has signed it: add them to `signedBy` and record `agreement_signed`. */
  sign(tx: Tx, deal: Row, userId: string): Promise<unknown>
}

export const behaviourOf = (kind: DealKind): DealBehaviour => (kind === 'loan' ? loanKind : rentalKind)
