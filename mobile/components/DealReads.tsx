import type { DealKind } from '@slr/contract'
import { useAgreement } from '@/hooks/useAgreement'
import { useEvents } from '@/hooks/useEvents'
import { useMessages } from '@/hooks/useMessages'
import { useNotificationSettings } from '@/hooks/useNotifications'

interface DealReadsProps {
  kind: DealKind
  id: string
}

/** Stands in for a deal's parts while its record loads, so that all they show comes in the same round trip. */
export const DealReads = ({ kind, id }: DealReadsProps) => {
  useEvents(kind, id)
  useMessages(id)
  useAgreement(id)
  useNotificationSettings()
  return null
}
