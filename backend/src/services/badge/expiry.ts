import { dayIn, instantAt, lapseDay, renewalDay } from '@slr/rules'
import { Case } from '@/models/Case'
import { readIn, transact } from '@/models/transaction'
import { tellPerson } from '@/services/notification/tellPerson'
import { readUser } from '@/services/user/directory'
import { clock } from '@/utils/clock'
import { saveCase } from './cases'
import { setIdentityVerified } from './identity'

const NOTICE_TIME = '10:00'

/** When the holder of an ID is asked for a new one. */
export const noticeTime = (expiresOn: string, timeZone: string) => instantAt(renewalDay(expiresOn), NOTICE_TIME, timeZone)

const due = (now: Date) => ({ status: 'verified' as const, wakeAt: { $exists: true, $lte: now } })

const wakeCase = (_id: string) => transact(async (tx) => {
  const review = await readIn(tx, Case.findOne({ _id, ...due(tx.now) }).lean())
  if (!review?.expiresOn) {
    return
  }
  const { ownerId: userId, expiresOn } = review
  const user = await readUser(userId, tx)
  if (dayIn(tx.now, user.timeZone) < lapseDay(expiresOn)) {
    saveCase(tx, review, { wakeAt: instantAt(lapseDay(expiresOn), '00:00', user.timeZone) })
    await tellPerson(tx, { userId, type: 'identity_expiring', refId: userId, details: { date: expiresOn } })
  } else {
    saveCase(tx, review, { status: 'expired' })
    await setIdentityVerified(tx, user, null)
    await tellPerson(tx, { userId, type: 'identity_expired', refId: userId })
  }
})

/** Warns those whose ID expires within a month, and takes the badge from those whose ID has. */
export const lapseBadges = async () => {
  for await (const { _id } of Case.find(due(clock.now()), '_id').lean().cursor()) {
    await wakeCase(_id)
  }
}
