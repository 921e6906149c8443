import { createHmac } from 'node:crypto'
import pLimit from 'p-limit'
import type { DocumentKind, FileType } from '@slr/contract'
import { isGuardedKind } from '@slr/rules'
import { deriveKey } from '@/config/secretKey'
import { files } from '@/gateways/files'
import { Document, type DocumentRecord } from '@/models/Document'
import { after, clock, DAY } from '@/utils/clock'
import { newToken, seal } from '@/utils/tokens'
import { checkFile } from './checkFile'

/** A file that has arrived whole, with a type that is accepted. */
export interface ReceivedFile {
  type: FileType
  size: number
  read: () => Promise<Buffer>
}

const UNATTACHED_LIFETIME = 2 * DAY
const LARGE_BYTES = 2 * 1024 * 1024

// Only files whose turn it is are in memory, and a burst of large ones does not hold up the rest.
const turns = { large: pLimit(1), small: pLimit(2) }

/** Each document has its own key, so one file's bytes cannot be passed off as another's. */
export const documentKey = (id: string) => deriveKey(`document ${id}`)

const store = async (ownerId: string, kind: DocumentKind, file: ReceivedFile) => {
  const original = await file.read()
  const bytes = await checkFile(original, file.type)
  const guarded = isGuardedKind(kind)
  const _id = newToken()
  const uploadedAt = clock.now()
  const document: DocumentRecord = {
    _id,
    ownerId,
    kind,
    storageKey: _id,
    links: [],
    reviewStatus: 'pending',
    contentType: file.type,
    fingerprint: guarded ? createHmac('sha256', deriveKey('document fingerprint')).update(original).digest('base64url') : undefined,
    eraseAt: after(uploadedAt, UNATTACHED_LIFETIME),
    uploadedAt,
  }
  // The record comes first, so that the clean-up finds the file whatever happens next.
  await Document.create(document)
  await files.put(_id, guarded ? seal(documentKey(_id), bytes) : bytes)
  return document
}

/** Checks and stores an upload. It is private to its owner, and is erased unless it is attached to something. */
export const storeDocument = (ownerId: string, kind: DocumentKind, file: ReceivedFile) =>
  turns[file.size > LARGE_BYTES ? 'large' : 'small'](store, ownerId, kind, file)
