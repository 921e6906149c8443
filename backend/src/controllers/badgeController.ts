import type { badgeApi } from '@slr/contract'
import { presentVerification } from '@/presenters/badge'
import { presentUser } from '@/presenters/user'
import { startOwnershipReview } from '@/services/badge/ownership'
import { latestCase, liveCases, withdrawCase } from '@/services/badge/cases'
import { readIdentity, startIdentityReview } from '@/services/badge/identity'
import { findOwnListing } from '@/services/listing/viewListing'
import type { Handler } from './handler'

type Api = typeof badgeApi

export const identity: Handler<Api['identity']> = async ({ user }) => {
  const { review, expiry } = await readIdentity(user)
  return { ...presentVerification(review), ...expiry }
}

export const sendIdentity: Handler<Api['sendIdentity']> = async ({ tx, user, body }) =>
  presentUser(await startIdentityReview(tx, user._id, body.docIds))

export const withdrawIdentity: Handler<Api['withdrawIdentity']> = async ({ tx, user }) => {
  const { waiting, held } = await liveCases(tx, user._id)
  const withdrawn = withdrawCase(tx, waiting)
  return presentVerification(held ?? withdrawn)
}

export const ownership: Handler<Api['ownership']> = async ({ user, params }) => {
  const listing = await findOwnListing(user._id, params.id)
  return presentVerification(await latestCase(listing._id))
}

export const sendOwnership: Handler<Api['sendOwnership']> = async ({ tx, user, params, body }) =>
  presentVerification(await startOwnershipReview(tx, await findOwnListing(user._id, params.id, tx), body.docIds, 'docIds'))

export const withdrawOwnership: Handler<Api['withdrawOwnership']> = async ({ tx, user, params }) => {
  const listing = await findOwnListing(user._id, params.id, tx)
  return presentVerification(withdrawCase(tx, (await liveCases(tx, listing._id)).waiting))
}
