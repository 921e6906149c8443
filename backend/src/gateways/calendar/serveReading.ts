import { serveThread } from '../thread'
import { readTakenDates } from './iCalendar'

serveThread(readTakenDates)
