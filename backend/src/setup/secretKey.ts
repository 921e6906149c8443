import { randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { settings } from '@/config/env'
import { logger } from '@/config/logger'
import { adoptSecret, deriveFrom } from '@/config/secretKey'
import { Meta } from '@/models/Meta'

const readOrCreate = () => {
  const file = path.join(settings.DATA_DIR, 'secret.key')
  if (!existsSync(file)) {
    mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 })
    writeFileSync(file, randomBytes(32).toString('base64url'), { mode: 0o600, flag: 'wx', flush: true })
  }
  return readFileSync(file, 'utf8').trim()
}

/** Loads the key that stays outside the database, unless this database was sealed with another. */
export const loadSecretKey = async () => {
  const candidate = settings.SECRET_KEY ?? readOrCreate()
  const fingerprint = deriveFrom(candidate, 'fingerprint').toString('hex')
  const known = await Meta.findByIdAndUpdate('keyFingerprint', { $setOnInsert: { value: fingerprint } }, { upsert: true, returnDocument: 'after' }).lean()
  adoptSecret(known?.value === fingerprint ? candidate : undefined)
  if (known?.value !== fingerprint) {
    logger.error('This database was set up with another key. Set SECRET_KEY to it. Until then this server refuses to store or open encrypted documents.')
  }
}
