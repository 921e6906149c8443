import type { DealBehaviour } from '@/services/deal/kinds'

export const rentalKind = {} as DealBehaviour
