import { LRUCache } from 'lru-cache'
import mongoose from 'mongoose'
import { Refusal, type DocumentKind } from '@slr/contract'
import { settings } from '@/config/env'
import { logger } from '@/config/logger'
import { Document } from '@/models/Document'
import { defineLimit } from '@/utils/rateLimit'

const MEGABYTE = 1024 * 1024

// They are let in past the quota, so they need a bound of their own.
const smallProofs = defineLimit({ name: 'proofs-past-quota', points: 30, seconds: 86_400 })

export const storageOf = async (ownerId: string) => {
  const [sum] = await Document.aggregate<{ bytes: number }>([{ $match: { ownerId } }, { $group: { _id: null, bytes: { $sum: '$bytes' } } }])
  return { usedBytes: sum?.bytes ?? 0, quotaBytes: settings.FILE_QUOTA_MB * MEGABYTE }
}

/** A full account can still prove a payment. */
export const requireQuota = async (ownerId: string, kind: DocumentKind, bytes: number) => {
  const { usedBytes, quotaBytes } = await storageOf(ownerId)
  if (usedBytes + bytes <= quotaBytes) {
    return
  }
  if (bytes > MEGABYTE || (kind !== 'proof' && kind !== 'receipt')) {
    throw new Refusal('too_large', 'file_quota', { field: 'file', values: { megabytes: settings.FILE_QUOTA_MB } })
  }
  await smallProofs(ownerId)
}

const readings = new LRUCache<'free', number>({
  max: 1,
  ttl: 2000,
  fetchMethod: async () => {
    const { fsTotalSize, fsUsedSize } = await mongoose.connection.getClient().db(mongoose.connection.name).stats()
    // A hosted database may not say.
    return fsTotalSize > 0 ? fsTotalSize - fsUsedSize : Infinity
  },
})

/** What is left on the database's disk. */
export const freeDiskBytes = () => readings.forceFetch('free')

/** MongoDB stops, for reads too, when its disk is full, so the last of it is kept for records. */
export const requireDisk = async () => {
  if (await freeDiskBytes() < settings.MIN_FREE_DISK_MB * MEGABYTE) {
    logger.warn('An upload was refused, because the database\'s disk is nearly full')
    throw new Refusal('too_large', 'storage_low', { field: 'file' })
  }
}
