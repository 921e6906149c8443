import { eventApi, type DealKind } from '@slr/contract'
import { call } from './call'

export const eventService = {
  list: (kind: DealKind, id: string, cursor?: string) => call(eventApi[kind], { params: { id }, query: { cursor } }),
}
