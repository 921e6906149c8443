import type { allowanceApi, DealKind, eventApi, hidingApi, inboxApi } from '@slr/contract'
import { planLimits } from '@slr/rules'
import { presentEvent, presentInbox } from '@/presenters/deal'
import { setHidden } from '@/services/deal/hideDeal'
import { listEvents } from '@/services/deal/listEvents'
import { listInbox } from '@/services/deal/listInbox'
import { activeDealsOf } from '@/services/deal/requireDealRoom'
import { mapPage } from '@/utils/paging'
import type { Handler } from './handler'

export const inbox: Handler<typeof inboxApi.list> = async ({ user, query }) => {
  const { page, count } = await listInbox(user._id, query)
  return { ...await presentInbox(page, user._id), count }
}

export const allowance: Handler<typeof allowanceApi.get> = async ({ user }) =>
  ({ activeDeals: (await activeDealsOf(user._id)).length, dealLimit: planLimits[user.plan].deals })

export const events = (kind: DealKind): Handler<(typeof eventApi)[DealKind]> => async ({ params, user, query }) =>
  mapPage(await listEvents(kind, params.id, user._id, query), presentEvent)

export const hide = (hidden: boolean): Handler<(typeof hidingApi)['hide' | 'show']> => ({ tx, params, user }) =>
  setHidden(tx, params.id, user._id, hidden)
