import { createHmac, timingSafeEqual } from 'node:crypto'
import { pathOf, unsubscribeApi } from '@slr/contract'
import { settings } from '@/config/env'
import { sharedSecret } from '@/models/sharedSecret'
import { recallUser } from '@/services/user/directory'
import { digest, newToken } from '@/utils/tokens'

const key = sharedSecret('unsubscribeKey', newToken)

const tokenFor = async (userId: string) => `${userId}.${createHmac('sha256', await key()).update(userId).digest('base64url')}`

export const unsubscribeUrl = async (userId: string) => settings.PUBLIC_URL + pathOf(unsubscribeApi.ask, { token: await tokenFor(userId) })

/** Whose unsubscribe link this is. The link can do nothing but stop emails. */
export const findUnsubscriber = async (token: string) => {
  const [userId = ''] = token.split('.')
  const isGenuine = timingSafeEqual(Buffer.from(digest(token)), Buffer.from(digest(await tokenFor(userId))))
  const user = isGenuine ? await recallUser(userId) : undefined
  return user?.deletedAt ? undefined : user
}
