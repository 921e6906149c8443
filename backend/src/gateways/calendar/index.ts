import { defineThread } from '../thread'
import { FeedError, fetchFeed } from './fetchFeed'
import type { FeedText, Reading, Span } from './iCalendar'

export { feedAddress } from './fetchFeed'
export type { Reading }

const readInThread = defineThread<FeedText, Reading>(new URL('calendarReader.js', import.meta.url))

/** The dates of another site's calendar, or why they could not be read. Its rules of repeats can take long, so a thread reads them. */
export const readCalendarAt = async (address: string, span: Span): Promise<Reading> => {
  try {
    return await readInThread({ ...span, text: await fetchFeed(address) })
  } catch (error) {
    if (error instanceof FeedError) {
      return { failure: error.failure }
    }
    throw error
  }
}
