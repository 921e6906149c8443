import { buffer } from 'node:stream/consumers'
import { documentKindSchema } from '@slr/contract'
import { isGuardedKind } from '@slr/rules'
import { adoptSecret, deriveFrom, deriveKey } from '@/config/secretKey'
import { files } from '@/gateways/files'
import { Document, type DocumentRecord } from '@/models/Document'
import { Lease } from '@/models/Lease'
import { Meta } from '@/models/Meta'
import { isSealed, sealText, unsealText } from '@/models/sealedFields'
import { UpgradeCode } from '@/models/UpgradeCode'
import { decryptDocument, documentPurpose, encryptDocument } from '@/services/document/encryption'
import { newLinkToken } from '@/services/invite/linkToken'
import { clock } from '@/utils/clock'
import { newToken, seal, unseal } from '@/utils/tokens'
import { database } from './backup/collections'
import { attempt, rewriteSealedFields, rewriteTexts } from './rewriteSealedFields'
import { givenOrNewKey, isDatabaseKey, recordKey } from './secretKey'

/** Gives the old key for a purpose. Where that is lost, it gives one that opens nothing. */
type OldKeys = (purpose: string) => Buffer

/** The values that are sealed as base64, each with a key of its own. */
const sealedValues = [
  { collection: 'identities', path: 'sealedGrant', purpose: 'apple-grants' },
  { collection: 'revocations', path: 'sealedGrant', purpose: 'apple-grants' },
  { collection: 'meta', path: 'value', purpose: 'suspension key', filter: { _id: 'suspensionKey' } },
]

const successors = new Map<string, string>()

/** A loan and its invite hold the same token, and must go on doing so. */
const successorOf = (sealed: string) => successors.get(sealed) ?? successors.set(sealed, newLinkToken()).get(sealed) as string

// A lost token gets a successor, so that its listing or invite has a link that works.
const resealFields = (old: OldKeys) => rewriteSealedFields((stored, path) => {
  if (!isSealed(stored) || attempt(() => unsealText(stored)) !== undefined) {
    return stored
  }
  const text = attempt(() => unsealText(stored, old('field')))
  return text === undefined && path === 'protectedDetails' ? '' : sealText(text ?? successorOf(stored))
})

const resealValues = async (old: OldKeys) => {
  for (const { collection, path, purpose, filter } of sealedValues) {
    await rewriteTexts(collection, path, (stored) => {
      const sealed = Buffer.from(stored, 'base64')
      const plain = attempt(() => unseal(deriveKey(purpose), sealed)) ?? attempt(() => unseal(old(purpose), sealed))
      return plain ? seal(deriveKey(purpose), plain).toString('base64') : ''
    }, filter)
  }
  await database().collection('identities').updateMany({ sealedGrant: '' }, { $unset: { sealedGrant: 1 } })
  await database().collection('revocations').deleteMany({ sealedGrant: '' })
  await Meta.deleteOne({ _id: 'suspensionKey', value: '' })
}

const resealFile = async ({ _id, storageKey }: DocumentRecord, old: OldKeys) => {
  const file = await files.open(storageKey)
  const sealed = file && await buffer(file.stream)
  if (!sealed || attempt(() => decryptDocument(_id, sealed))) {
    return
  }
  const plain = attempt(() => unseal(old(documentPurpose(_id)), sealed))
  if (!plain) {
    await Document.updateOne({ _id }, { eraseAt: clock.now() })
    return
  }
  const renewed = newToken()
  await files.put(renewed, encryptDocument(_id, plain))
  await Document.updateOne({ _id }, { storageKey: renewed })
  await files.remove(storageKey)
}

/**
 * Moves all that is sealed from the old key to the one that the settings give, or to a new one. With no old key, what it sealed is
 * dropped. The database names its new key last, so a run that is cut short is finished by the next.
 */
export const replaceKey = async (oldKey?: string) => {
  if (oldKey && !await isDatabaseKey(oldKey)) {
    throw new Error('This database was not sealed with that key. Nothing was changed.')
  }
  // A running server takes the reminders' lease every few seconds.
  if (await Lease.exists({ _id: 'reminders', freeAt: { $gt: new Date(Date.now() - 10_000) } })) {
    throw new Error('A server is running, or stopped moments ago. Stop every server, wait 15 seconds and try again. Nothing was changed.')
  }
  const key = givenOrNewKey()
  if (await isDatabaseKey(key)) {
    throw new Error('The key in use is still this database\'s own. Move secret.key away, or change SECRET_KEY, first. Nothing was changed.')
  }
  adoptSecret(key)
  const old: OldKeys = (purpose) => deriveFrom(oldKey ?? '', purpose)

  if (!oldKey) {
    await UpgradeCode.updateMany({ status: 'unused' }, { status: 'withdrawn' })
  }
  await resealFields(old)
  await resealValues(old)
  for await (const document of Document.find({ kind: { $in: documentKindSchema.options.filter(isGuardedKind) } }).lean().cursor()) {
    await resealFile(document, old)
  }
  await recordKey(key)
}
