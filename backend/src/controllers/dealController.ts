import type { DealKind, eventApi, inboxApi } from '@slr/contract'
import { presentEvent, presentInbox } from '@/presenters/deal'
import { listEvents } from '@/services/deal/listEvents'
import { listInbox } from '@/services/deal/listInbox'
import { mapPage } from '@/utils/paging'
import type { Handler } from './handler'

export const inbox: Handler<typeof inboxApi.list> = async ({ user, query }) => {
  const { page, count } = await listInbox(user._id, query)
  return { ...await presentInbox(page, user._id), count }
}

export const events = (kind: DealKind): Handler<(typeof eventApi)[DealKind]> => async ({ params, user, query }) =>
  mapPage(await listEvents(kind, params.id, user._id, query), presentEvent)
