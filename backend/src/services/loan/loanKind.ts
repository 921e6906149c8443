import type { DealBehaviour } from '@/services/deal/kinds'

export const loanKind = {} as DealBehaviour
