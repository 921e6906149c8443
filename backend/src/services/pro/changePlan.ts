import type { Plan } from '@slr/contract'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { announce } from '@/realtime/announce'
import { replanRemindersOf } from '@/services/reminder/replan'
import { saveUser } from '@/services/user/directory'

/** Limits apply only when something is added, so a person who drops to Free loses nothing. Their own reminder times follow the plan. */
export const changePlan = async (tx: Tx, user: UserRecord, plan: Plan) => {
  const changed = saveUser(tx, user, { plan })
  replanRemindersOf(tx, user._id)
  announce(tx, [user._id], { type: 'account' })
  announce(tx, [user._id], { type: 'settings' })
  return changed
}
