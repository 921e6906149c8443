import { Schema } from 'mongoose'
import type { LoanRecord } from '@slr/rules'
import { Deal, type DealRecord } from './Deal'

/** A loan as it is stored: facts only. Its installments and balances are worked out on every read. */
export interface LoanDeal extends DealRecord, LoanRecord {
  kind: 'loan'
  recurringOverdue: boolean
  invite?: { id: string, token: string, expiresAt: Date }
}

const schema = new Schema<LoanDeal>({
  creatorRole: String,
  state: String,
  terms: Schema.Types.Mixed,
  ledger: Schema.Types.Mixed,
  approvedOn: String,
  fundsSentOn: String,
  fundsDisputed: Boolean,
  proposal: Schema.Types.Mixed,
  departed: String,
  departedOn: String,
  recurringOverdue: Boolean,
  invite: { id: String, token: String, expiresAt: Date },
}, { autoIndex: false, autoCreate: false })

export const Loan = Deal.discriminator<LoanDeal>('loan', schema)
