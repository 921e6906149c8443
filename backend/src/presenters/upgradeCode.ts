import type { UpgradeCode } from '@slr/contract'
import type { UpgradeCodeRecord } from '@/models/UpgradeCode'
import type { UserRecord } from '@/models/User'
import { profileIn } from './user'

export const presentUpgradeCode = (code: UpgradeCodeRecord, users = new Map<string, UserRecord>()): UpgradeCode => ({
  id: code._id,
  code: code.code.replace(/(.{4})(?=.)/g, '$1-'),
  note: code.note,
  status: code.status,
  usedBy: code.usedBy ? profileIn(users, code.usedBy) : undefined,
  createdAt: code.createdAt.toISOString(),
})
