import { createCipheriv, createDecipheriv, hash } from 'node:crypto'
import { nanoid, random } from 'nanoid'
import { v7 } from 'uuid'

/** A record's id. Ids sort by the time they were made. */
export const newId = (): string => v7()

/** 192 random bits that are safe in a URL. */
export const newToken = () => nanoid(32)

export const digest = (text: string) => hash('sha256', text, 'base64url')

const IV_BYTES = 12
const TAG_BYTES = 16

/** Encrypts with AES-256-GCM, as IV, ciphertext, tag. */
export const seal = (key: Buffer, plain: Buffer) => {
  const iv = random(IV_BYTES)
  const cipher = createCipheriv('aes-256-gcm', key, iv)
  return Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()])
}

export const unseal = (key: Buffer, sealed: Uint8Array) => {
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, IV_BYTES)).setAuthTag(sealed.subarray(-TAG_BYTES))
  const plain = decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES))
  // It checks the tag, and in this mode gives no more bytes.
  decipher.final()
  return plain
}
