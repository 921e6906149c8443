import type { ReactNode } from 'react'
import type {
  DealKind,
  Installment,
  Ledger,
  LedgerAction,
  LedgerMoveBody,
  LedgerStanding,
  Payment,
  Profile,
  Relief,
  Side,
} from '@slr/contract'
import { canUndo, paymentActions } from '@slr/rules'

export type InstallmentStatus = Installment['status'] | 'forgiven' | 'not_owed'

/** A ledger as one party sees it: all that its rows and dialogs need to know of the loan or rental that it belongs to. */
export interface LedgerView {
  kind: DealKind
  dealId: string
  /** Changes whenever the ledger does. */
  updatedAt: string
  currency: string
  standing: LedgerStanding
  side: Side
  other?: Profile
  /** The deal's moves that are open to the viewer. */
  actions: readonly string[]
  /** Payments are being collected, so a mark waits for an answer. */
  isOpen: boolean
  /** The sum that was lent, where it can be corrected. */
  principalMinor?: number
  statusOf: (installment: Installment) => InstallmentStatus
  /** In place of "Installment 3". */
  nameOf?: (installment: Installment) => string
  readLedger: () => Promise<Ledger>
  /** Makes a move on the terms that this view shows, and shows its outcome. */
  send: <Action extends LedgerAction>(action: Action, body: LedgerMoveBody<Action>, index?: number) => Promise<unknown>
  /** Where the deal has its own way to foresee a correction. */
  previewCorrection?: (ledger: Ledger, body: LedgerMoveBody<'correct'>) => { before: LedgerStanding, after: LedgerStanding }
  /** The deal's own button on a payment's row. */
  paymentExtra?: (payment: Payment) => ReactNode
  /** Opens the place where a set-off is reversed. */
  openSetOffs?: () => void
}

/** A move that a dialog asks about first. */
export interface AskedMove {
  action: Exclude<LedgerAction, 'accept-correction' | 'withdraw-correction'>
  index?: number
  payment?: Payment
  relief?: Relief
  /** What a payment starts at, in place of what is owed on its installment. */
  amountMinor?: number
}

/** The one dialog that is open: a move, how an installment or the balance adds up, or the choice of what is wrong. */
export type LedgerDialog = AskedMove | { action: 'explain', index?: number } | { action: 'choose-mistake', index?: undefined }

export interface LedgerPartProps {
  view: LedgerView
  ask: (dialog: LedgerDialog) => void
}

/** What the viewer can do to a payment now. */
export const actionsOn = ({ actions }: LedgerView, payment: Payment) =>
  paymentActions(payment, new Date().toISOString()).filter((action) => actions.includes(action))

export const canUndoRelief = ({ actions }: LedgerView, relief: Relief) =>
  actions.includes('undo-relief') && canUndo(relief, new Date().toISOString())
