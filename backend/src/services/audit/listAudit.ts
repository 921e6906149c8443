import type { AuditQuery } from '@slr/contract'
import { AuditEntry } from '@/models/AuditEntry'
import { beforeId, toPage } from '@/utils/paging'

export const listAudit = async ({ action, userId, cursor, limit }: AuditQuery) => {
  const filter = { ...(action && { action }), ...(userId && { people: userId }), ...beforeId(cursor) }
  const entries = await AuditEntry.find(filter).sort({ _id: -1 }).limit(limit + 1).lean()
  return toPage(entries, limit, ({ _id }) => _id)
}
