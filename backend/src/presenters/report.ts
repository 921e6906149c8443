import type { ReportRecord } from '@/models/Report'

/** A report as its maker sent it, without what staff made of it. */
export const presentOwnReport = ({ _id, target, targetId, reason, note, createdAt }: ReportRecord) =>
  ({ id: _id, target, targetId, reason, note, createdAt: createdAt.toISOString() })
