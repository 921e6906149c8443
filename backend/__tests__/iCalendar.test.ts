import { withoutEchoes } from '@slr/rules'
import { readTakenDates, writeTakenDates } from '@/gateways/calendar/iCalendar'
import { calendarOf } from './support/calendars'

const span = { today: '2027-03-01', horizon: '2027-04-01', timeZone: 'Europe/Paris' }
const readText = (text) => readTakenDates({ ...span, text })
const read = (...events) =>
  readText(calendarOf(...events)).ranges.map(({ startDate, endDate }) => `${startDate.slice(8)}-${endDate.slice(8)}`)

test.each([
  ['an all-day event, whose end is free', ['DTSTART;VALUE=DATE:20270310', 'DTEND;VALUE=DATE:20270313'], ['10-13']],
  ['bare dates', ['DTSTART:20270310', 'DTEND:20270313'], ['10-13']],
  ['no end', ['DTSTART;VALUE=DATE:20270310'], ['10-11']],
  ['a duration', ['DTSTART;VALUE=DATE:20270310', 'DURATION:P1W'], ['10-17']],
  ['a check-out before noon', ['DTSTART;TZID=Asia/Tokyo:20270310T150000', 'DTEND;TZID=Asia/Tokyo:20270313T110000'], ['10-13']],
  ['a return in the evening', ['DTSTART:20270310T090000', 'DTEND:20270313T180000'], ['10-14']],
  ['UTC, in the owner’s zone', ['DTSTART:20270309T230000Z', 'DTEND:20270312T230000Z'], ['10-13']],
  ['midnights in UTC, as dates', ['DTSTART:20270310T000000Z', 'DTEND:20270313T000000Z'], ['10-13']],
  ['a cancelled event', ['DTSTART;VALUE=DATE:20270310', 'STATUS:CANCELLED'], []],
  ['a past event', ['DTSTART;VALUE=DATE:20270210'], []],
  ['an empty rule', ['DTSTART:20270310', 'RRULE:'], ['10-11']],
  ['a count of -1', ['DTSTART:20270320', 'RRULE:FREQ=WEEKLY;COUNT=-1'], ['20-21', '27-28']],
  ['a further period', ['DTSTART:20270310T080000', 'RDATE;VALUE=PERIOD:20270320T080000/P2D'], ['10-11', '20-22']],
  ['a further date', ['DTSTART;VALUE=DATE:20270310', 'RDATE;VALUE=DATE:20270320'], ['10-11', '20-21']],
  ['repeats without end', ['DTSTART;VALUE=DATE:20260103', 'RRULE:FREQ=WEEKLY', 'EXDATE;VALUE=DATE:20270313'], ['06-07', '20-21', '27-28']],
])('reads %s', (_, lines, expected) => expect(read(['UID:1', ...lines])).toEqual(expected))

test('one repeat can be moved or cancelled', () => {
  const series = ['UID:1', 'DTSTART;VALUE=DATE:20270306', 'RRULE:FREQ=WEEKLY;COUNT=3']
  const moved = ['UID:1', 'RECURRENCE-ID;VALUE=DATE:20270313', 'DTSTART;VALUE=DATE:20270315']
  const cancelled = ['UID:1', 'RECURRENCE-ID;VALUE=DATE:20270320', 'DTSTART;VALUE=DATE:20270320', 'STATUS:CANCELLED']
  expect(read(moved, series, cancelled)).toEqual(['06-07', '15-16'])
})

const fromNowOn = (day) => `RECURRENCE-ID;RANGE=THISANDFUTURE;VALUE=DATE:${day}`

test.each([
  ['moves this and all later ones', [fromNowOn(20270320), 'DTSTART:20270322', 'DTEND:20270324'], ['06-07', '22-24', '29-31']],
  ['cancels this and all later ones', [fromNowOn(20270320), 'DTSTART:20270320', 'STATUS:CANCELLED'], ['06-07']],
  ['brings later ones within reach', [fromNowOn(20270327), 'DTSTART:20270322'], ['06-07', '20-21', '22-23', '29-30']],
  ['names its day by midnight', ['RECURRENCE-ID;TZID=GMT Standard Time:20270320T000000', 'DTSTART:20270322'], ['06-07', '22-23', '27-28']],
  ['names no repeat of the series', ['RECURRENCE-ID:20270328', 'DTSTART:20270329'], ['06-07', '20-21', '27-28', '29-30']],
  ['was deleted afterwards', ['RECURRENCE-ID;VALUE=DATE:20270313', 'DTSTART:20270315'], ['06-07', '20-21', '27-28']],
])('reads a changed repeat that %s', (_, change, expected) => {
  const series = ['UID:1', 'DTSTART;VALUE=DATE:20270306', 'RRULE:FREQ=WEEKLY', 'EXDATE;VALUE=DATE:20270313']
  expect(read(series, ['UID:1', ...change])).toEqual(expected)
})

test.each([
  ['nothing', ''],
  ['a web page', '<!doctype html><title>Sign in</title>'],
  ['a file cut short', calendarOf(['DTSTART:20270310']).slice(0, -16)],
  ['a contact', 'BEGIN:VCARD\r\nVERSION:4.0\r\nEND:VCARD\r\n'],
])('%s is not an empty calendar', (_, text) => expect(readText(text)).toEqual({ failure: 'unreadable' }))

test('repeats without bound are given up', () =>
  expect(readText(calendarOf(['DTSTART:19800101T000000', 'RRULE:FREQ=SECONDLY']))).toEqual({ failure: 'too_large' }))

test('our own dates are not imported again, under our ids or another site’s', () => {
  const march = (from, to) => ({ startDate: `2027-03-${from}`, endDate: `2027-03-${to}` })
  const ours = [march(10, 12), march(12, 14)]
  expect(readText(writeTakenDates([{ id: 'a', ...ours[0] }], new Date()))).toEqual({ ranges: [] })
  for (const echo of [ours, [march(10, 14)], [march(10, 11), march(11, 12)]]) {
    expect(withoutEchoes([...echo, march(20, 22)], ours, span.today)).toEqual([march(20, 22)])
  }
  expect(withoutEchoes([march(11, 13)], ours, span.today)).toEqual([march(11, 13)])
})
