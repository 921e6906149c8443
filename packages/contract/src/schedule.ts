import { z } from 'zod'
import { daySchema, idSchema, instantSchema, lineSchema } from './common'
import { endpoint } from './endpoint'
import { listingTypeSchema, takenRangeSchema } from './listing'
import { profileSchema } from './user'

export const SCHEDULE_DAYS = 35
export const MAX_LISTING_FEEDS = 5

const scheduleEntrySchema = takenRangeSchema.extend({
  id: idSchema,
  /** For a rental or a request, `id` is the rental's. */
  kind: z.enum(['rental', 'request', 'block', 'imported']),
  renter: profileSchema.optional(),
  /** The site that imported dates come from. */
  source: z.string().optional(),
  late: z.boolean().optional(),
  /** A rental and imported dates hold the same day. */
  clash: z.boolean().optional(),
})
export type ScheduleEntry = z.infer<typeof scheduleEntrySchema>

const scheduleSchema = z.object({
  today: daySchema,
  from: daySchema,
  listings: z.array(z.object({ id: idSchema, title: z.string(), type: listingTypeSchema, entries: z.array(scheduleEntrySchema) })),
}).meta({ id: 'Schedule' })
export type Schedule = z.infer<typeof scheduleSchema>

const feedFailureSchema = z.enum(['refused_address', 'unreachable', 'too_large', 'unreadable'])
export type FeedFailure = z.infer<typeof feedFailureSchema>

const feedSchema = z.object({
  id: idSchema,
  /** The address is a secret of the other site's, so only its host is given back. */
  host: z.string(),
  readAt: instantSchema,
  /** Why the latest try failed, if it did. The dates last read stay taken. */
  failure: feedFailureSchema.optional(),
  periods: z.int(),
  /** The imported periods that overlap a rental. */
  clashes: z.array(takenRangeSchema),
})
export type CalendarFeed = z.infer<typeof feedSchema>

const calendarSyncSchema = z.object({
  /** Where other sites read this listing's taken dates. Absent until the owner makes one. */
  url: z.string().optional(),
  feeds: z.array(feedSchema),
}).meta({ id: 'CalendarSync' })
export type CalendarSync = z.infer<typeof calendarSyncSchema>

export const newFeedSchema = z.object({ url: lineSchema(2000).min(1) })

const sync = { access: 'member', response: calendarSyncSchema } as const

export const scheduleApi = {
  read: endpoint({
    method: 'get',
    path: '/schedule',
    access: 'account',
    summary: `List what is rented, requested and blocked on all your listings, for ${SCHEDULE_DAYS} days`,
    query: z.object({ from: daySchema.optional() }),
    response: scheduleSchema,
  }),
  sync: endpoint({ ...sync, method: 'get', path: '/listings/:id/calendar-sync', summary: 'Read how your listing shares its calendar' }),
  replaceAddress: endpoint({
    ...sync,
    method: 'post',
    path: '/listings/:id/calendar-address',
    summary: 'Make or replace the secret address of your listing’s iCalendar feed',
  }),
  addFeed: endpoint({
    ...sync,
    method: 'post',
    path: '/listings/:id/calendar-feeds',
    summary: 'Import the dates of an iCalendar address, now and every few hours',
    body: newFeedSchema,
    status: 201,
  }),
  readFeed: endpoint({
    ...sync,
    method: 'post',
    path: '/listings/:id/calendar-feeds/:feedId/read',
    summary: 'Read an imported calendar now',
  }),
  removeFeed: endpoint({
    ...sync,
    method: 'delete',
    path: '/listings/:id/calendar-feeds/:feedId',
    summary: 'Stop importing a calendar, and free its dates',
  }),
  feed: endpoint({
    method: 'get',
    path: '/calendars/:token/taken.ics',
    access: 'public',
    summary: 'Fetch a listing’s taken dates as iCalendar, without names',
    produces: ['text/calendar'],
  }),
}
