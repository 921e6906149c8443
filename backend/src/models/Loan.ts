import { Schema } from 'mongoose'
import type { LoanRecord, LoanSummary } from '@slr/rules'
import { Deal, type DealRecord } from './Deal'

/** A loan as it is stored. Its installments and balances are worked out from its charges and entries on every read. */
export interface LoanDeal extends DealRecord, LoanRecord {
  kind: 'loan'
  summary: LoanSummary
  recurringOverdue: boolean
  invite?: { id: string, token: string, expiresAt: Date }
}

const { Mixed } = Schema.Types

const schema = new Schema<LoanDeal>({
  creatorRole: String,
  state: String,
  terms: Mixed,
  earlierTerms: Mixed,
  rhythm: Mixed,
  additions: Mixed,
  charges: Mixed,
  rate: Mixed,
  entries: Mixed,
  correction: Mixed,
  summary: Mixed,
  offeredOn: String,
  fundsSentOn: String,
  fundsDisputed: Boolean,
  proposal: Mixed,
  settleUp: Mixed,
  departed: String,
  departedOn: String,
  closedAlone: Boolean,
  recurringOverdue: Boolean,
  invite: { id: String, token: String, expiresAt: Date },
}, { autoIndex: false, autoCreate: false })

export const Loan = Deal.discriminator<LoanDeal>('loan', schema)
