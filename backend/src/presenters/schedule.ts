import { pathOf, scheduleApi, type CalendarSync, type Schedule } from '@slr/contract'
import { settings } from '@/config/env'
import type { readSchedule, readSync } from '@/services/schedule/readSchedule'
import { recallUsers } from '@/services/user/directory'
import { profileIn } from './user'

export const presentSchedule = async ({ listings, ...days }: Awaited<ReturnType<typeof readSchedule>>): Promise<Schedule> => {
  const renters = await recallUsers(listings.flatMap(({ entries }) => entries.flatMap(({ renterId }) => renterId ?? [])))
  return {
    ...days,
    listings: listings.map(({ entries, ...listing }) => ({
      ...listing,
      entries: entries.map(({ renterId, ...entry }) => ({ ...entry, renter: renterId ? profileIn(renters, renterId) : undefined })),
    })),
  }
}

export const presentSync = ({ token, feeds }: Awaited<ReturnType<typeof readSync>>): CalendarSync => ({
  url: token && settings.PUBLIC_URL + pathOf(scheduleApi.feed, { token }),
  feeds: feeds.map(({ feed: { _id, host, readAt, failure }, periods, clashes }) =>
    ({ id: _id, host, readAt: readAt.toISOString(), failure, periods, clashes })),
})
