import { once } from 'node:events'
import { createServer } from 'node:http'
import { calendarSettings } from '@/config/calendars'

export const calendarOf = (...events) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']), 'END:VCALENDAR', ''].join(
    '\r\n',
  )

const compact = (day) => day.replaceAll('-', '')

/** An all-day event as booking sites write it, with a guest's name. */
export const booking = ({ startDate, endDate }) => [
  `UID:${startDate}@other.example`,
  `DTSTART;VALUE=DATE:${compact(startDate)}`,
  `DTEND;VALUE=DATE:${compact(endDate)}`,
  'SUMMARY:Reserved by Gus Guest',
]

/** Another site on loopback. `publish` gives the address of a text, or of a handler, and may be called again for that name. */
export const useOtherSite = () => {
  const pages = new Map()
  const site = createServer((req, res) => {
    const page = pages.get(req.url)
    return typeof page === 'function' ? page(res) : res.writeHead(page === undefined ? 404 : 200).end(page)
  })
  const host = () => `127.0.0.1:${site.address().port}`
  beforeAll(async () => {
    await once(site.listen(0, '127.0.0.1'), 'listening')
    calendarSettings.CALENDAR_PRIVATE_HOSTS = [host()]
  })
  afterAll(() => site.close().closeAllConnections())
  return (name, page) => {
    pages.set(`/${name}`, page)
    return `http://${host()}/${name}`
  }
}
