import { inboxApi } from '@slr/contract'
import { call } from './call'

export const inboxService = {
  list: (cursor?: string) => call(inboxApi.list, { query: { cursor } }),
}
