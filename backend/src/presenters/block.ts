import type { Block } from '@slr/contract'
import type { BlockRecord } from '@/models/Block'
import type { UserRecord } from '@/models/User'
import { profileIn } from './user'

export const presentBlock = ({ blockedId, createdAt }: BlockRecord, users: Map<string, UserRecord>): Block =>
  ({ id: blockedId, person: profileIn(users, blockedId), createdAt: createdAt.toISOString() })
