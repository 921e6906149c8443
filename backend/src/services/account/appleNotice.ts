import { Refusal } from '@slr/contract'
import { providers } from '@/gateways/identity'
import { Identity } from '@/models/Identity'
import { readById, type Tx } from '@/models/transaction'
import { endProviderSessions } from '@/services/auth/sessions'
import { clock } from '@/utils/clock'

export const proveAppleNotice = (payload: string) => {
  if (!providers.apple) {
    throw new Refusal('unauthenticated', 'provider_off', { values: { provider: 'Apple' } })
  }
  return providers.apple.readNotice(payload, clock.now())
}

export type AppleNotice = Awaited<ReturnType<typeof proveAppleNotice>>

/** The account stays, and so do its other sessions. A notice that comes late or twice spares any sign-in made since. */
export const applyAppleNotice = async (tx: Tx, { revoked, subject, sentAt }: AppleNotice) => {
  const identity = revoked && await readById(Identity, `apple:${subject}`, tx)
  if (identity) {
    await endProviderSessions(tx, identity.userId, 'apple', sentAt)
  }
}
