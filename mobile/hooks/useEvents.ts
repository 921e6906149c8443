import type { DealKind } from '@slr/contract'
import { eventService } from '@/services/eventService'
import { queryKeys } from '@/stores/queries'
import { READ_AHEAD_MS, usePages } from './useRead'

/** A deal's shared history, newest first. */
export const useEvents = (kind: DealKind, id: string) =>
  usePages({ key: queryKeys.deal(id, 'events'), read: (cursor) => eventService.list(kind, id, cursor), staleTime: READ_AHEAD_MS })
