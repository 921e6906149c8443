import type { Routes } from '../types'

export type AccountParams = {
  Profile: undefined
  Upgrade: { kind?: string, limit?: number } | undefined
}

export const accountRoutes: Routes<AccountParams> = {}
