import ICAL from 'ical.js'
import { z } from 'zod'
import { addDays } from '@slr/rules'
import { defineStored } from '@/platform/storage'
import { onSignOut } from './session'

/** An all-day event. */
export interface CalendarEvent {
  id: string
  day: string
  summary: string
}

const SEQUENCE_START = Date.UTC(2026, 0, 1)
const REMEMBERED_DAYS = 60

// So that the next file can withdraw what has been paid or moved since.
const saved = defineStored({ name: 'calendarEvents', schema: z.array(z.object({ id: z.string(), day: z.string() })), empty: [] })

onSignOut(({ id }) => saved.remove(id))

const writeEvent = ({ id, day, summary }: CalendarEvent, status: 'CONFIRMED' | 'CANCELLED', now: Date) => {
  const event = new ICAL.Component('vevent')
  const properties = {
    uid: `${id}@shared-loan-rental`,
    // A calendar takes an event in place of its own copy only when this has risen.
    sequence: Math.max(0, Math.floor((now.getTime() - SEQUENCE_START) / 1000)),
    dtstamp: ICAL.Time.fromJSDate(now, true),
    dtstart: ICAL.Time.fromDateString(day),
    dtend: ICAL.Time.fromDateString(addDays(day, 1)),
    summary,
    status,
    transp: 'TRANSPARENT',
    class: 'PRIVATE',
  }
  Object.entries(properties).forEach(([name, value]) => event.addPropertyWithValue(name, value))
  return event
}

/** An iCalendar file whose events replace their earlier copies, and which cancels those of earlier files that are gone. */
export const calendarFile = async (accountId: string, events: CalendarEvent[], goneSummary: string, now = new Date()) => {
  const ids = new Set(events.map(({ id }) => id))
  const oldest = addDays(now.toISOString().slice(0, 10), -REMEMBERED_DAYS)
  const gone = (await saved.read(accountId)).filter(({ id, day }) => !ids.has(id) && day >= oldest)
  await saved.write([...gone, ...events.map(({ id, day }) => ({ id, day }))], accountId)

  const calendar = new ICAL.Component('vcalendar')
  calendar.addPropertyWithValue('version', '2.0')
  calendar.addPropertyWithValue('prodid', '-//Shared Loan Rental//Coming up//EN')
  events.forEach((event) => calendar.addSubcomponent(writeEvent(event, 'CONFIRMED', now)))
  gone.forEach((event) => calendar.addSubcomponent(writeEvent({ ...event, summary: goneSummary }, 'CANCELLED', now)))
  return { name: 'coming-up.ics', type: 'text/calendar', content: `${calendar.toString()}\r\n` }
}
