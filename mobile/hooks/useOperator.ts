import type { Operator } from '@slr/contract'
import { userService } from '@/services/userService'
import { setUser } from '@/stores/session'
import { useAction } from './useAction'
import { useRead } from './useRead'

const HOUR_MS = 3_600_000

/** The terms, privacy policy and contact address of whoever runs the server, where they have set them. */
export const useOperator = (): Operator => useRead({ key: ['operator'], read: userService.operator, staleTime: HOUR_MS }).data ?? {}

export const useAcceptTerms = () => useAction(() => userService.update({ acceptTerms: true }), { onDone: setUser })
