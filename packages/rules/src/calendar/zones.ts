import { remember } from './remember'

const MINUTE_MS = 60_000
const DAY_MS = 86_400_000

const clocks = new Map<string, Intl.DateTimeFormat>()

const clockIn = (zone: string) => {
  const key = zone.toLowerCase()
  const clock = clocks.get(key) ?? new Intl.DateTimeFormat('en-US', {
    timeZone: zone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  })
  clocks.set(key, clock)
  return clock
}

/** What a clock in the zone shows, as if it stood in Greenwich. Hermes cannot name a zone's offset, so this reads the digits. */
const wallTime = (instant: Date, zone: string) => {
  const [month = 0, day, year = 0, hour = 0, minute] = clockIn(zone).format(instant).split(/\D+/).map(Number)
  return Date.UTC(year, month - 1, day, hour % 24, minute)
}

export const isTimeZone = (zone: string) => {
  try {
    clockIn(zone)
    return true
  } catch {
    return false
  }
}

// Intl is slow, and nearly every call asks about the present minute.
const lastAsked = new Map<string, { minute: number, day: string }>()

/** The calendar day that it is in a zone at an instant. */
export const dayIn = (instant: Date | string | number, zone: string) => {
  const date = new Date(instant)
  const minute = Math.floor(date.getTime() / MINUTE_MS)
  const key = zone.toLowerCase()
  const known = lastAsked.get(key)
  if (known?.minute === minute) {
    return known.day
  }
  const day = new Date(wallTime(date, zone)).toISOString().slice(0, 10)
  lastAsked.set(key, { minute, day })
  return day
}

const timeAt = remember((dayAndTime, zone: string) => {
  const wanted = Date.parse(`${dayAndTime}:00Z`)
  const withOffsetAt = (near: number) => new Date(wanted - (wallTime(new Date(near), zone) - near))
  const before = withOffsetAt(wanted - DAY_MS)
  if (wallTime(before, zone) === wanted) {
    return before.getTime()
  }
  const after = withOffsetAt(wanted + DAY_MS)
  return (wallTime(after, zone) === wanted ? after : before).getTime()
})

/** When clocks in a zone show `HH:mm` on a day. A time that they repeat is its first; one that they skip falls just after the gap. */
export const instantAt = (day: string, time: string, zone: string) => new Date(timeAt(`${day}T${time}`, zone))
