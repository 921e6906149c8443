import { runInNewContext } from 'node:vm'
import ICAL from 'ical.js'
import type { FeedFailure } from '@slr/contract'
import { addDays, dayIn, daysBetween, firstFreeDay, joinRanges, type DateRange } from '@slr/rules'

// Booking sites write a bare date without VALUE=DATE.
ICAL.design.strict = false

/** Ends the id of every event that we export. */
const OUR_MARK = '@shared-loan-rental'
/** A rule of repeats that never comes true keeps the library searching. */
const LONGEST_READ = 5000
const MAX_EVENTS = 10_000
const MAX_PERIODS = 400

export interface Span {
  today: string
  /** Dates from this day on are left out. */
  horizon: string
  /** The owner's, for times in UTC. */
  timeZone: string
}

export type FeedText = Span & { text: string }

export type Reading = { ranges: DateRange[], failure?: undefined } | { failure: FeedFailure }

const dayWritten = (time: ICAL.Time) => time.toString().slice(0, 10)

const isMidnight = (time: ICAL.Time) => time.isDate || time.hour + time.minute + time.second === 0

/** A time counts on the day written, which is the property's own. A day that is held past noon is taken. */
const rangeOf = (start: ICAL.Time, end: ICAL.Time, timeZone: string): DateRange => {
  const inUtc = start.zone === ICAL.Timezone.utcTimezone && !(isMidnight(start) && isMidnight(end))
  const dayOf = (time: ICAL.Time, seconds: number) => {
    const moved = time.clone().adjust(0, 0, 0, time.isDate ? 0 : seconds)
    return inUtc ? dayIn(moved.toJSDate(), timeZone) : dayWritten(moved)
  }
  const startDate = dayOf(start, 0)
  return { startDate, endDate: firstFreeDay({ startDate, endDate: dayOf(end, 12 * 3600 - 1) }) }
}

const isCancelled = ({ component }: ICAL.Event) => String(component.getFirstPropertyValue('status')).toUpperCase() === 'CANCELLED'

/** The changed repeats of a series, without those that were deleted afterwards. */
const changesOf = ({ component, exceptions }: ICAL.Event) => {
  const deleted = new Set(component.getAllProperties('exdate').flatMap((property) => property.getValues()).map(String))
  return Object.values(exceptions).filter(({ recurrenceId }) => !deleted.has(String(recurrenceId)))
}

const daysBroughtForward = (change: ICAL.Event) =>
  (change.modifiesFuture() ? daysBetween(dayWritten(change.startDate), dayWritten(change.recurrenceId)) : 0)

function* occurrencesOf(event: ICAL.Event, { horizon, timeZone }: Span) {
  const heldBy = (item: ICAL.Event, { startDate, endDate }: Pick<ICAL.Event, 'startDate' | 'endDate'> = item) =>
    (isCancelled(item) ? [] : [rangeOf(startDate, endDate, timeZone)])
  if (!event.isRecurring()) {
    yield* heldBy(event)
    return
  }
  const unmet = new Set(changesOf(event))
  const until = addDays(horizon, Math.max(0, ...[...unmet].map(daysBroughtForward)))
  const starts = event.iterator()
  for (let start = starts.next(); start && dayWritten(start) < until; start = starts.next()) {
    const repeat = event.getOccurrenceDetails(start)
    unmet.delete(repeat.item)
    yield* heldBy(repeat.item, repeat)
  }
  // A change holds its own dates even where the repeat that it names is not found.
  yield* [...unmet].flatMap((change) => heldBy(change))
}

/**
 * Mends the repeats that the library gets wrong: an empty rule, a count below one, dates with no rule, and periods, which
 * become events.
 */
const withPlainRepeats = (event: ICAL.Component) => {
  for (const property of [...event.getAllProperties('rrule')]) {
    const rule = property.toJSON()[3] as { freq?: string, count?: number }
    if (!rule.freq) {
      event.removeProperty(property)
    } else if (Number(rule.count) < 1) {
      delete rule.count
    }
  }
  const periods = event.getAllProperties('rdate').filter(({ type }) => type === 'period')
  periods.forEach((property) => event.removeProperty(property))
  if (event.hasProperty('rdate') && !event.hasProperty('rrule')) {
    event.addPropertyWithValue('rdate', event.getFirstPropertyValue('dtstart') as ICAL.Time)
  }
  return [event, ...periods.flatMap((property) => property.getValues()).map((period: ICAL.Period) => {
    const single = new ICAL.Component('vevent')
    single.addPropertyWithValue('dtstart', period.start)
    single.addPropertyWithValue('dtend', period.getEnd())
    return single
  })]
}

/** Each event with the changes to its single repeats. A change whose series is not in the file stands alone. */
const eventsOf = (calendar: ICAL.Component) => {
  const events = calendar.getAllSubcomponents('vevent')
    .filter((component) => component.hasProperty('dtstart'))
    .flatMap(withPlainRepeats)
    .map((component) => new ICAL.Event(component, { exceptions: [], strictExceptions: false }))
    .filter(({ uid }) => !uid?.endsWith(OUR_MARK))
  const series = new Map(events.filter((event) => event.isRecurring() && !event.isRecurrenceException()).map((event) => [event.uid, event]))
  return events.filter((event) => {
    const changed = event.isRecurrenceException() ? series.get(event.uid) : undefined
    // Outlook names a repeat of an all-day series by its midnight.
    if (changed?.startDate.isDate && isMidnight(event.recurrenceId)) {
      event.recurrenceId.isDate = true
    }
    changed?.relateException(event)
    return !changed
  })
}

const readRanges = ({ text, ...span }: FeedText) => {
  const parsed = ICAL.parse(text) as unknown[]
  const calendars = (typeof parsed[0] === 'string' ? [parsed] : parsed).map((data) => new ICAL.Component(data as unknown[]))
  if (calendars.length === 0 || calendars.some(({ name }) => name !== 'vcalendar')) {
    throw new TypeError('Not a calendar')
  }
  return calendars.flatMap(eventsOf).flatMap((event) => [...occurrencesOf(event, span)])
    .filter(({ startDate, endDate }) => endDate > span.today && startDate < span.horizon)
    .map(({ startDate, endDate }) => ({ startDate, endDate: endDate < span.horizon ? endDate : span.horizon }))
}

/** The dates that a calendar holds, and nothing else of it: its texts can name guests. A file that is not whole gives none. */
export const readTakenDates = (feed: FeedText): Reading => {
  try {
    const ranges: DateRange[] = runInNewContext('read()', { read: () => readRanges(feed) }, { timeout: LONGEST_READ })
    return ranges.length > MAX_EVENTS || joinRanges(ranges).length > MAX_PERIODS ? { failure: 'too_large' } : { ranges }
  } catch (error) {
    return { failure: (error as { code?: string }).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT' ? 'too_large' : 'unreadable' }
  }
}

/** All-day events that say only that the dates are taken. */
export const writeTakenDates = (taken: (DateRange & { id: string })[], now: Date) => {
  const calendar = new ICAL.Component('vcalendar')
  calendar.addPropertyWithValue('version', '2.0')
  calendar.addPropertyWithValue('prodid', '-//Shared Loan Rental//Taken dates//EN')
  for (const { id, startDate, endDate } of taken) {
    const event = new ICAL.Component('vevent')
    event.addPropertyWithValue('uid', id + OUR_MARK)
    event.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(now, true))
    event.addPropertyWithValue('dtstart', ICAL.Time.fromDateString(startDate))
    event.addPropertyWithValue('dtend', ICAL.Time.fromDateString(endDate))
    event.addPropertyWithValue('summary', 'Not available')
    calendar.addSubcomponent(event)
  }
  return `${calendar.toString()}\r\n`
}
