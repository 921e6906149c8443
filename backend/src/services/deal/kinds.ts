import type { DealKind, Restraint } from '@slr/contract'
import type { DealStage } from '@slr/rules'
import type { DealRecord } from '@/models/Deal'
import type { Tx } from '@/models/transaction'
import { loanKind } from '@/services/loan/loanKind'
import { rentalKind } from '@/services/rental/rentalKind'

/** What the features that loans and rentals share need from each kind. Each call saves the deal itself. */
export interface DealBehaviour<Row extends DealRecord = DealRecord> {
  /** `wakeAt` has passed. It must move `wakeAt` on or clear it. */
  wake(tx: Tx, deal: Row): Promise<unknown>
  /** A party is deleting their account while the deal is open. */
  leave(tx: Tx, deal: Row, userId: string): Promise<unknown>
  /** Whether it is open at this moment, even if `wake` has yet to save that time has closed it. */
  isOpen(deal: Row, now: Date): boolean
  /** Whether the documents sent for it are still open to the other party. */
  lendsDocuments(deal: Row, now: Date): boolean
  /** How it ended early, if it has. */
  outcome(deal: Row, now: Date): 'declined' | 'cancelled' | 'expired' | undefined
  stage(deal: Row, now: Date): DealStage
  /** Saves it as ended, with no event. Only for a `request` or an `unpaid` deal. */
  end(tx: Tx, deal: Row, outcome: 'declined' | 'cancelled'): Promise<Row>
  /** Saves the measures that bear on it as it goes on, and ends any unanswered proposal. */
  restrain(tx: Tx, deal: Row, restraints: Restraint[] | undefined): Promise<Row>
  /** Whether the agreement can be signed now. */
  canSign(deal: Row, now: Date): boolean
  /** A party who had not signed this terms version has signed it: add them to `signedBy` and record `agreement_signed`. */
  sign(tx: Tx, deal: Row, userId: string): Promise<unknown>
}

export const behaviourOf = (kind: DealKind): DealBehaviour => (kind === 'loan' ? loanKind : rentalKind)
