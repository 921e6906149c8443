import { memo } from 'react'
import type { DealKind } from '@slr/contract'
import { useAgreement } from '@/hooks/useAgreement'
import { useEvents } from '@/hooks/useEvents'
import { useLastMessage } from '@/hooks/useMessages'
import { useNotificationSettings } from '@/hooks/useNotifications'
import { usePayTo } from '@/hooks/usePayTo'

interface DealReadsProps {
  kind: DealKind
  id: string
  /** Nobody has claimed the deal yet, so it has no agreement. */
  unclaimed?: boolean
}

const AgreementRead = ({ id }: { id: string }) => {
  useAgreement(id)
  return null
}

/** Asks for all that a deal's lower parts show in the same round trip as its record, before those parts are drawn. */
export const DealReads = memo(({ kind, id, unclaimed }: DealReadsProps) => {
  useEvents(kind, id)
  useLastMessage(id)
  usePayTo(id)
  useNotificationSettings()
  return !unclaimed && <AgreementRead id={id} />
})
