import { createCipheriv, createHmac, randomBytes } from 'node:crypto'
import { Readable } from 'node:stream'
import { deriveKey } from '@/config/secretKey'
import { slicesOf } from '@/utils/slices'
import { unseal } from '@/utils/tokens'

// Each document has its own key, so one file's bytes cannot be passed off as another's.
export const documentPurpose = (id: string) => `document ${id}`

const keyOf = (id: string) => deriveKey(documentPurpose(id))

function* sealSlices(key: Buffer, plain: Buffer) {
  const iv = randomBytes(12)
  const cipher = createCipheriv('aes-256-gcm', key, iv)
  yield iv
  for (const slice of slicesOf(plain)) {
    yield cipher.update(slice)
  }
  yield Buffer.concat([cipher.final(), cipher.getAuthTag()])
}

/** Encrypts a file a slice at a time, in the layout that `unseal` reads. */
export const encryptDocument = (id: string, plain: Buffer) => Readable.from(sealSlices(keyOf(id), plain))

/** Throws if a byte has been altered. */
export const decryptDocument = (id: string, sealed: Buffer) => unseal(keyOf(id), sealed)

/** Tells equal files apart from others, and is useless without the key. */
export const fingerprintOf = (bytes: Buffer) => createHmac('sha256', deriveKey('document fingerprint')).update(bytes).digest('base64url')
