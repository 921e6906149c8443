import { hash } from 'node:crypto'
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib'
import type { Request } from 'express'
import { mongo } from 'mongoose'
import { invalidField, Refusal } from '@slr/contract'
import { Answer } from '@/models/Answer'
import { readById, type Tx } from '@/models/transaction'
import { requireDatabase } from '@/utils/databaseWatch'
import { digest, seal, unseal } from '@/utils/tokens'
import { quickly } from './compress'

const MAX_KEY_LENGTH = 255
/** An ordinary loan's answer is smaller, and is not worth the time. */
const PACK_FROM = 12_000

/**
 * The stored answer to a request with an Idempotency-Key. It is encrypted with a key that only
 * the same request can derive, because answers hold tokens and protected details.
 */
export const answerSlot = (req: Request, userId?: string) => {
  const key = req.get('Idempotency-Key')
  if (!key) {
    return undefined
  }
  if (key.length > MAX_KEY_LENGTH) {
    throw invalidField('Idempotency-Key', 'too_long', { max: MAX_KEY_LENGTH })
  }
  const sealKey = hash('sha256', JSON.stringify([userId, key, req.method, req.originalUrl, req.body, req.file?.filename]), 'buffer')
  const fingerprint = hash('sha256', sealKey, 'base64url')
  const _id = userId ? digest(`${userId} ${key}`) : fingerprint

  return {
    /** Stores the answer with the write's effects. A twin request then fails on the duplicate id. */
    keep: (tx: Tx, json: string) => {
      const packed = json.length >= PACK_FROM
      const bytes = packed ? brotliCompressSync(json, { params: quickly }) : Buffer.from(json)
      tx.insert(Answer, { _id, fingerprint, sealed: new mongo.Binary(seal(sealKey, bytes)), packed, at: new Date() })
    },

    recall: async () => {
      await requireDatabase()
      const answer = await readById(Answer, _id)
      if (answer && answer.fingerprint !== fingerprint) {
        throw new Refusal('key_reused')
      }
      const bytes = answer && unseal(sealKey, answer.sealed.value())
      return (bytes && answer.packed ? brotliDecompressSync(bytes) : bytes)?.toString()
    },
  }
}
