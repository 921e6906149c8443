import type { Operator, Profile, Session, User } from '@slr/contract'
import { settings } from '@/config/env'
import { operatorSettings } from '@/config/operator'
import { usernameOnRecord, type UserRecord } from '@/models/User'
import type { SignedIn } from '@/services/auth/sessions'
import { clock } from '@/utils/clock'
import { readableAddress } from '@/utils/mailbox'

export const presentBadge = (at: Date | undefined) => ({ identityVerified: Boolean(at), identityVerifiedAt: at?.toISOString() })

export const presentProfile = (user: UserRecord): Profile => user.deletedAt
  ? { id: user._id, username: '', displayName: '', identityVerified: false, deleted: true }
  : {
      id: user._id,
      username: user.username ?? '',
      displayName: user.displayName,
      ...presentBadge(user.suspendedAt ? undefined : user.identityVerifiedAt),
      suspended: user.suspendedAt && true,
    }

/** The profile of one of the people that `recallUsers` returned. */
export const profileIn = (users: Map<string, UserRecord>, id: string): Profile => {
  const user = users.get(id)
  return user ? presentProfile(user) : { id, username: '', displayName: '', identityVerified: false, deleted: true }
}

/** The same for a party to a deal, whose username stays on its record after their account is deleted. */
export const partyProfileIn = (users: Map<string, UserRecord>, id: string): Profile =>
  ({ ...profileIn(users, id), username: usernameOnRecord(users.get(id)) ?? '' })

/** For the account's owner only. */
export const presentUser = (user: UserRecord): User => ({
  ...presentProfile(user),
  ...presentBadge(user.identityVerifiedAt),
  username: user.username ?? null,
  email: user.email && readableAddress(user.email),
  pendingEmail: user.emailChange && user.emailChange.expiresAt > clock.now() ? readableAddress(user.emailChange.email) : undefined,
  plan: user.plan,
  reviewer: user.reviewer,
  suspendedAt: user.suspendedAt?.toISOString(),
  appealEmail: user.suspendedAt && settings.CONTACT_EMAIL,
  termsAcceptedAt: user.termsAcceptedAt?.toISOString(),
  pushTokens: user.pushTokens,
  language: user.language,
  timeZone: user.timeZone,
  createdAt: user.createdAt.toISOString(),
})

export const presentSession = ({ user, ...tokens }: SignedIn): Session => ({ ...tokens, user: presentUser(user) })

export const presentOperator = (): Operator =>
  ({ termsUrl: operatorSettings.TERMS_URL, privacyUrl: operatorSettings.PRIVACY_URL, contactEmail: settings.CONTACT_EMAIL })
