import pLimit from 'p-limit'
import { MAX_FILE_BYTES, type DocumentKind, type FileType } from '@slr/contract'
import { isGuardedKind } from '@slr/rules'
import { files } from '@/gateways/files'
import { Document, type DocumentRecord } from '@/models/Document'
import { after, clock, DAY } from '@/utils/clock'
import { newToken } from '@/utils/tokens'
import { checkFile } from './checkFile'
import { encryptDocument, fingerprintOf } from './encryption'
import { requireQuota } from './room'

/** A file that has arrived whole, with a type that is accepted. */
export interface ReceivedFile {
  type: FileType
  size: number
  read: (room: Buffer) => Promise<Buffer>
}

const UNATTACHED_LIFETIME = 2 * DAY
const LARGE_BYTES = 2 * 1024 * 1024

// Only files whose turn it is are in memory, and a burst of large ones does not hold up the rest.
const turns = { large: pLimit(1), small: pLimit(2) }

/** Large files take turns in one buffer, for as long as the collector leaves it. */
let largeRoom: WeakRef<Buffer> | undefined

const store = async (ownerId: string, kind: DocumentKind, file: ReceivedFile, room: Buffer) => {
  const original = await file.read(room)
  const bytes = await checkFile(original, file.type)
  await requireQuota(ownerId, kind, bytes.length)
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
    bytes: bytes.length,
    fingerprint: guarded ? fingerprintOf(original) : undefined,
    eraseAt: after(uploadedAt, UNATTACHED_LIFETIME),
    uploadedAt,
  }
  // The record comes first, so that the clean-up finds the file whatever happens next.
  await Document.create(document)
  await files.put(_id, guarded ? encryptDocument(_id, bytes) : bytes)
  return document
}

/** Checks and stores an upload. It is private to its owner, and is erased unless it is attached to something. */
export const storeDocument = (ownerId: string, kind: DocumentKind, file: ReceivedFile) => {
  if (file.size <= LARGE_BYTES) {
    return turns.small(() => store(ownerId, kind, file, Buffer.alloc(file.size)))
  }
  return turns.large(() => {
    const room = largeRoom?.deref() ?? Buffer.alloc(MAX_FILE_BYTES)
    largeRoom = new WeakRef(room)
    return store(ownerId, kind, file, room)
  })
}
