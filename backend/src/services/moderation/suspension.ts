import { Refusal } from '@slr/contract'
import { assertNotOwn } from '@slr/rules'
import type { Tx } from '@/models/transaction'
import { recordAudit } from '@/services/audit/recordAudit'
import { syncOwnerListings } from '@/services/listing/moderateListing'
import { tellPerson } from '@/services/notification/tellPerson'
import { settleReports } from '@/services/safety/reportCopies'
import { releaseDeals, restrainDeals } from '@/services/safety/restrainDeals'
import { forgetSuspension, suspendWaysIn } from '@/services/safety/suspensionMarks'
import { readUser, saveUser } from '@/services/user/directory'
import { resumeErasure } from './resumeErasure'
import type { Warrant } from './warrant'

/** Someone who deleted their account ahead of the decision may have signed in again since. */
const suspendSuccessors = async (tx: Tx, id: string, warrant: Warrant) => {
  for (const successorId of await suspendWaysIn(tx, id)) {
    const { deletedAt, suspendedAt, reviewer } = await readUser(successorId, tx)
    if (!deletedAt && !suspendedAt && !reviewer) {
      await setSuspended(tx, successorId, true, warrant)
    }
  }
}

/** Suspends an account, which hides its listings, restrains its deals and settles the open reports about the person, or reinstates it. */
export const setSuspended = async (tx: Tx, id: string, suspended: boolean, warrant: Warrant) => {
  const { reviewerId, note } = warrant
  const user = await readUser(id, tx)
  assertNotOwn(id, reviewerId)
  if (suspended && user.reviewer) {
    throw new Refusal('forbidden', 'suspend_reviewer')
  }
  if (!suspended && !user.suspendedAt) {
    throw new Refusal('wrong_state')
  }
  const changed = saveUser(tx, user, { suspendedAt: suspended ? user.suspendedAt ?? tx.now : undefined })
  await syncOwnerListings(tx, changed)
  await (suspended ? restrainDeals : releaseDeals)(tx, { measure: 'suspension', userId: id })
  if (suspended) {
    settleReports(tx, { targetId: id }, 'suspended')
    await suspendSuccessors(tx, id, warrant)
    resumeErasure(tx, user)
  } else {
    forgetSuspension(tx, id)
  }
  const action = suspended ? 'user_suspended' : 'user_reinstated'
  recordAudit(tx, { action, actorId: reviewerId, personId: id, refId: id, note })
  if (suspended !== Boolean(user.suspendedAt) && !user.deletedAt) {
    await tellPerson(tx, { userId: id, type: action, refId: id })
  }
  return changed
}
