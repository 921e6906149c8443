import { productTexts } from '@slr/lang'
import { composeMessages, settingsInForce, type News, type Reader } from '@slr/rules'
import type { NotificationRecord } from '@/models/Notification'
import type { UserRecord } from '@/models/User'
import { recallUsers } from '@/services/user/directory'
import { clock } from '@/utils/clock'

export const readerOf = ({ language, timeZone, notifications, plan }: UserRecord): Reader =>
  ({ language, timeZone, settings: settingsInForce(notifications, plan) })

/** Looks up who each notification is about. A username, unlike a display name, cannot pose as someone else's. */
export const withNames = async <Row extends Omit<NotificationRecord, 'userId'>>(
  rows: Row[],
  { language }: UserRecord,
): Promise<(Row & News)[]> => {
  const people = await recallUsers(rows.flatMap(({ otherId }) => otherId ?? []))
  return rows.map((row) => {
    const other = people.get(row.otherId ?? '')
    return { ...row, id: row._id, name: other?.username && !other.deletedAt ? `@${other.username}` : productTexts(language, 'deletedUser') }
  })
}

/** What a person's devices should show now for these notifications, given oldest first. */
export const messagesFor = async (user: UserRecord, rows: NotificationRecord[]) =>
  composeMessages(await withNames(rows, user), readerOf(user), clock.now())
