import type { AuditSubject } from '@slr/contract'
import { AuditEntry, type AuditRecord } from '@/models/AuditEntry'
import type { CaseRecord } from '@/models/Case'
import type { Tx } from '@/models/transaction'
import { newId } from '@/utils/tokens'

/** Adds to the audit log, in the transaction of what it records. */
export const recordAudit = (tx: Tx, entry: Omit<AuditRecord, '_id' | 'at' | 'people'>) =>
  tx.insert(AuditEntry, { ...entry, _id: newId(), at: tx.now, people: [entry.actorId, entry.personId] })

export const badgeSubject = ({ kind, label }: Pick<CaseRecord, 'kind' | 'label'>): AuditSubject =>
  (kind === 'id' ? { kind: 'identityVerified' } : { kind: 'ownerVerified', title: label })

export const eraseAuditTitles = (tx: Tx, userId: string) =>
  tx.update(AuditEntry, { people: userId, personId: userId }, { $unset: { 'subject.title': 1 } }, { many: true })
