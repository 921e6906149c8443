import { inboxService } from '@/services/inboxService'
import { queryKeys } from '@/stores/queries'
import { usePages } from './useRead'

const key = queryKeys.dealList('inbox')

/** What is waiting for this person. The tab's count shares the request. */
export const useInbox = () => usePages({ key, read: inboxService.list })
