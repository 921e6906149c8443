import { AuditEntry, type AuditRecord } from '@/models/AuditEntry'
import type { Tx } from '@/models/transaction'
import { newId } from '@/utils/tokens'

/** Adds to the audit log, in the transaction of what it records. */
export const recordAudit = (tx: Tx, entry: Omit<AuditRecord, '_id' | 'at' | 'people'>) =>
  tx.insert(AuditEntry, { ...entry, _id: newId(), at: tx.now, people: [entry.actorId, entry.personId] })
