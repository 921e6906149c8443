import { NO_PAY_TO_ID, type PayTo } from '@slr/contract'
import type { PayToVersion } from '@/models/PayTo'

export const presentPayTo = (version?: PayToVersion, isChanged = false): PayTo => ({
  id: version?.id ?? NO_PAY_TO_ID,
  lines: version?.lines ?? [],
  changedAt: isChanged ? version?.at.toISOString() : undefined,
})
