import { errorFacts, logger } from '@/config/logger'
import { deriveKey } from '@/config/secretKey'
import { providers } from '@/gateways/identity'
import { Revocation, type RevocationRecord } from '@/models/Revocation'
import type { Tx } from '@/models/transaction'
import { newId, seal, unseal } from '@/utils/tokens'

const grantKey = () => deriveKey('apple-grants')

/** Gets the token that a deletion must revoke, encrypted. A sign-in goes ahead without it. */
export const fetchGrant = async (authorizationCode: string) => {
  try {
    const token = await providers.apple?.exchange(authorizationCode)
    return token && seal(grantKey(), Buffer.from(token)).toString('base64')
  } catch (error) {
    logger.warn('Apple gave no token for an authorization code', errorFacts(error))
    return undefined
  }
}

const revoke = async ({ _id, sealedGrant }: RevocationRecord) => {
  if (!providers.apple) {
    return
  }
  try {
    await providers.apple.revoke(unseal(grantKey(), Buffer.from(sealedGrant, 'base64')).toString())
    await Revocation.deleteOne({ _id })
  } catch (error) {
    logger.warn('A token was not revoked with Apple, and will be tried again', errorFacts(error))
  }
}

/** Revokes a grant once the transaction commits, so that no deletion waits for Apple. */
export const revokeGrant = (tx: Tx, sealedGrant: string) => {
  const revocation = { _id: newId(), sealedGrant, createdAt: tx.now }
  tx.insert(Revocation, revocation)
  tx.afterCommit(() => void revoke(revocation))
}

export const retryRevocations = async () => {
  await Promise.all((await Revocation.find().sort({ createdAt: -1 }).limit(100).lean()).map(revoke))
}
