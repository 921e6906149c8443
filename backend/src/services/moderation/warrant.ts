import type { ReportReason } from '@slr/contract'

/** Who takes a measure, and why. */
export interface Warrant {
  reviewerId: string
  /** For the audit log only. */
  note: string
  /** What the owner of a listing is told. */
  reason?: ReportReason
}
