import { createCipheriv, createHmac } from 'node:crypto'
import type { mongo, Schema } from 'mongoose'
import { deriveKey } from '@/config/secretKey'
import { unseal } from '@/utils/tokens'

/**
 * By collection, the texts that are stored encrypted.
 * They are sealed on their way in and opened on their way out, so services see plain text.
 */
export const sealedFields: Record<string, string[]> = {
  calendarAddresses: ['token'],
  calendarFeeds: ['url'],
  deals: ['invite.token'],
  invites: ['token'],
  listings: ['protectedDetails', 'linkToken'],
  upgradeCodes: ['code'],
}

const PREFIX = 'sealed:'

/** The IV is a keyed hash of the text, so equal texts are stored alike and an index can find one. */
export const sealText = (text: string) => {
  const iv = createHmac('sha256', deriveKey('field iv')).update(text).digest().subarray(0, 12)
  const cipher = createCipheriv('aes-256-gcm', deriveKey('field'), iv)
  return PREFIX + Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64url')
}

/** Throws unless this key sealed it. */
export const unsealText = (sealed: string, key = deriveKey('field')) =>
  unseal(key, Buffer.from(sealed.slice(PREFIX.length), 'base64url')).toString()

export const isSealed = (stored: string) => stored.startsWith(PREFIX)

// A migration meets texts that are not sealed yet.
const openText = (stored: string) => (isSealed(stored) ? unsealText(stored) : stored)

/** A copy with the text at `path` changed, or each text of an `$in` there. An empty text stays empty. */
const changeAt = (value: unknown, path: string, change: (text: string) => string): unknown => {
  if (!value || typeof value !== 'object') {
    return path === '' && value && typeof value === 'string' ? change(value) : value
  }
  const fields = value as Record<string, unknown>
  if (path === '') {
    return Array.isArray(fields.$in) ? { $in: fields.$in.map((text) => changeAt(text, '', change)) } : value
  }
  const [head = '', ...rest] = path in fields ? [path] : path.split('.')
  return fields[head] === undefined ? value : { ...fields, [head]: changeAt(fields[head], rest.join('.'), change) }
}

const changeAll = (change: (text: string) => string) => <Fields>(collection: string, fields: Fields) =>
  (sealedFields[collection] ?? []).reduce((changed, path) => changeAt(changed, path, change) as Fields, fields)

/** For a record, a filter or the fields that an update sets. */
export const sealFields = changeAll(sealText)
export const openFields = changeAll(openText)

export const sealUpdate = (collection: string, update: mongo.Document): mongo.Document =>
  collection in sealedFields
    ? Object.fromEntries(
        Object.entries(update).map(([operator, fields]) => [
          operator,
          operator.startsWith('$set') ? sealFields(collection, fields) : fields,
        ]),
      )
    : update

/** Makes a model's own queries find by, and give back, plain text. */
export const openInQueries = (collection: string, schema: Schema) => {
  schema.pre(['find', 'findOne', 'countDocuments', 'updateOne'], function () {
    this.setQuery(sealFields(collection, this.getFilter()))
  })
  schema.post(['find', 'findOne'], (found: object[] | object | null) => {
    for (const row of [found ?? []].flat()) {
      Object.assign(row, openFields(collection, row))
    }
  })
}
