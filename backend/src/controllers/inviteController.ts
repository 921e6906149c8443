import type { inviteApi } from '@slr/contract'
import { presentInvite } from '@/presenters/invite'
import { claimInvite } from '@/services/invite/claimInvite'
import { inviteToListing, listListingInvites } from '@/services/invite/listingInvites'
import { withdrawInvite } from '@/services/invite/withdrawInvite'
import { mapPage } from '@/utils/paging'
import type { Handler } from './handler'

type Api = typeof inviteApi

export const claim: Handler<Api['claim']> = ({ tx, user, params }) => claimInvite(tx, user._id, params.token)

export const withdraw: Handler<Api['withdraw']> = ({ tx, user, params }) => withdrawInvite(tx, user, params.token)

export const createForListing: Handler<Api['createForListing']> = async ({ tx, user, params }) =>
  presentInvite(await inviteToListing(tx, user._id, params.id))

export const listForListing: Handler<Api['listForListing']> = async ({ user, params, query }) =>
  mapPage(await listListingInvites(user._id, params.id, query), presentInvite)
