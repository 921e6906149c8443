import type { scheduleApi } from '@slr/contract'
import type { DateRange } from '@slr/rules'
import type { Reading } from '@/gateways/calendar'
import { presentSchedule, presentSync } from '@/presenters/schedule'
import { exportTakenDates, replaceCalendarAddress } from '@/services/schedule/exportFeed'
import * as feeds from '@/services/schedule/importFeeds'
import { readSchedule, readSync } from '@/services/schedule/readSchedule'
import type { Call, Handler } from './handler'

type Api = typeof scheduleApi

export const read: Handler<Api['read']> = async ({ user, query }) => presentSchedule(await readSchedule(user, query.from))

export const sync: Handler<Api['sync']> = async ({ user, params }) => presentSync(await readSync(user, params.id))

export const replaceAddress: Handler<Api['replaceAddress']> = async ({ tx, user, params }) => {
  await replaceCalendarAddress(tx, user._id, params.id)
  return presentSync(await readSync(user, params.id, tx))
}

export const tryNewFeed = ({ user, params, body }: Call<Api['addFeed']>) => feeds.tryNewFeed(user, params.id, body.url)

export const addFeed: Handler<Api['addFeed'], DateRange[]> = async ({ tx, user, params, body, prepared }) => {
  await feeds.addFeed(tx, user, params.id, body.url, prepared)
  return presentSync(await readSync(user, params.id, tx))
}

export const tryFeed = async ({ user, params }: Call<Api['readFeed']>) => feeds.readFeed((await feeds.findFeed(user, params)).url, user)

export const readFeed: Handler<Api['readFeed'], Reading> = async ({ tx, user, params, prepared }) => {
  await feeds.noteReading(tx, await feeds.findFeed(user, params, tx), prepared, user)
  return presentSync(await readSync(user, params.id, tx))
}

export const removeFeed: Handler<Api['removeFeed']> = async ({ tx, user, params }) => {
  await feeds.removeFeed(tx, await feeds.findFeed(user, params, tx), user)
  return presentSync(await readSync(user, params.id, tx))
}

export const feed: Handler<Api['feed']> = async ({ params, res }) => {
  const text = await exportTakenDates(params.token)
  res.set({ 'Content-Type': 'text/calendar; charset=utf-8', 'X-Robots-Tag': 'noindex' }).end(text)
}
