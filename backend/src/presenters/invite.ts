import type { Invite } from '@slr/contract'
import type { InviteTarget } from '@/services/invite/findInvite'
import type { ListingInvite } from '@/services/invite/listingInvites'
import type { LoanPreview } from '@/pages/linkPages'
import { linkUrl } from './link'
import { presentCard } from './listing'
import { presentProfile } from './user'

/** All that a loan's link tells before it is claimed. It is read from the loan, so an edited offer never shows its old amount. */
export const presentLoanPreview = ({ loan: { creatorRole, terms }, creator }: Extract<InviteTarget, { kind: 'loan' }>): LoanPreview =>
  ({ username: creator.username ?? '', role: creatorRole, amountMinor: terms.amountMinor, currency: terms.currency })

/** For the invite's creator only. */
export const presentInvite = ({ invite, view, claimer }: ListingInvite): Invite => ({
  id: invite._id,
  token: invite.token,
  url: linkUrl({ kind: 'invite', token: invite.token }),
  kind: invite.kind,
  refId: invite.refId,
  previewJson: presentCard(view),
  claimedBy: invite.claimedBy,
  claimer: claimer && presentProfile(claimer),
  expiresAt: invite.expiresAt.toISOString(),
})
