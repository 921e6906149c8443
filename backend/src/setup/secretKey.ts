import { randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { settings, SettingsError } from '@/config/env'
import { adoptSecret, deriveFrom } from '@/config/secretKey'
import { Meta } from '@/models/Meta'

const FINGERPRINT = 'keyFingerprint'

const keyFile = () => path.join(settings.DATA_DIR, 'secret.key')

export const keyPlace = () => (settings.SECRET_KEY ? 'the value of SECRET_KEY' : keyFile())

export const readKeyFile = (file: string) => readFileSync(file, 'utf8').trim()

const givenKey = () => settings.SECRET_KEY ?? (existsSync(keyFile()) ? readKeyFile(keyFile()) : undefined)

export const givenOrNewKey = () => {
  if (!givenKey()) {
    mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 })
    writeFileSync(keyFile(), randomBytes(32).toString('base64url'), { mode: 0o600, flag: 'wx', flush: true })
  }
  return givenKey() as string
}

const fingerprintOf = (key: string) => deriveFrom(key, 'fingerprint').toString('hex')

export const isDatabaseKey = async (key: string) => (await Meta.findById(FINGERPRINT).lean())?.value === fingerprintOf(key)

export const recordKey = (key: string) => Meta.updateOne({ _id: FINGERPRINT }, { value: fingerprintOf(key) })

/** Loads the key, or makes one for a new database. Gives false if the database was sealed with a key that is not here. */
export const loadSecretKey = async () => {
  if (!await Meta.exists({ _id: FINGERPRINT })) {
    await Meta.updateOne({ _id: FINGERPRINT }, { $setOnInsert: { value: fingerprintOf(givenOrNewKey()) } }, { upsert: true })
  }
  const key = givenKey()
  if (!key || !await isDatabaseKey(key)) {
    return false
  }
  adoptSecret(key)
  return true
}

export const keyMissing = () => new SettingsError([
  givenKey() ? `This database was sealed with another key than ${keyPlace()}.` : `This database's key, ${keyFile()}, is missing.`,
  'Put the right key there, or set SECRET_KEY to it, and start again.',
  'If it is lost for good, "staff replace-key --lost" keeps every record but ID documents, door codes, links and upgrade codes.',
].join('\n'))
