import { Schema } from 'mongoose'
import { loanIntervalSchema, loanRoleSchema, loanStateSchema } from '@slr/contract'
import type { LoanRecord, LoanSummary } from '@slr/rules'
import { Deal, type DealRecord } from './Deal'
import { flag, instant, ledgerFields, oneOf, part, required, text, whole } from './shapes'

/** A loan as it is stored. Its installments and balances are worked out from its charges and entries on every read. */
export interface LoanDeal extends DealRecord, LoanRecord {
  kind: 'loan'
  summary: LoanSummary
  recurringOverdue: boolean
  invite?: { id: string, token: string, expiresAt: Date }
}

const role = (isRequired = false) => oneOf(loanRoleSchema.options, isRequired)
const terms = part({
  amountMinor: whole,
  currency: text,
  startDate: text,
  interval: oneOf(loanIntervalSchema.options),
  lateFeeMinor: whole,
  graceDays: whole,
})

const schema = new Schema<LoanDeal>({
  creatorRole: role(true),
  state: oneOf(loanStateSchema.options, true),
  terms: required(terms),
  earlierTerms: terms,
  rhythm: part({ countsFrom: text, paymentMinor: Number }),
  additions: [part({ on: text, amountMinor: whole })],
  ...ledgerFields,
  summary: required(part({ figures: required(part({ today: text, balanceMinor: whole })), setOffs: [part({ id: text })] })),
  offeredOn: text,
  fundsSentOn: String,
  fundsDisputed: flag,
  proposal: part({ id: text, by: role(true) }),
  settleUp: part({ id: text, by: role(true), loanIds: required([String]) }),
  departed: role(),
  departedOn: String,
  closedAlone: Boolean,
  recurringOverdue: flag,
  invite: part({ id: text, token: text, expiresAt: instant }),
}, { autoIndex: false, autoCreate: false })

export const Loan = Deal.discriminator<LoanDeal>('loan', schema)
