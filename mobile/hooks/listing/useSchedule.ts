import { useState } from 'react'
import { newFeedSchema, SCHEDULE_DAYS, type CalendarFeed, type CalendarSync } from '@slr/contract'
import { addDays } from '@slr/rules'
import { scheduleTexts } from '@/lang/schedule'
import { scheduleService } from '@/services/listingService'
import { confirm } from '@/stores/confirm'
import { listingKeys } from '@/stores/listings'
import { queryClient } from '@/stores/queries'
import { useAction } from '../useAction'
import { useRead } from '../useRead'
import { useTexts } from '../useTexts'
import { useZodForm } from '../useZodForm'

export const WEEK = 7

/** The owner's schedule, seven days at a time from today. One answer covers several weeks. */
export const useScheduleWeek = () => {
  const [offset, setOffset] = useState(0)
  const today = useRead({ key: listingKeys.schedule(), read: () => scheduleService.read() }).data?.today
  const from = today && offset >= SCHEDULE_DAYS ? addDays(today, offset - offset % SCHEDULE_DAYS) : undefined
  const query = useRead({ key: listingKeys.schedule(from), read: () => scheduleService.read(from) })
  const week = today ? { startDate: addDays(today, offset), endDate: addDays(today, offset + WEEK) } : undefined
  return { query, today, week, turn: (weeks: number) => setOffset((days) => Math.max(0, days + weeks * WEEK)) }
}

export const useSyncStatus = (id: string) => useRead({ key: listingKeys.sync(id), read: () => scheduleService.sync(id) })

/** What an owner does to share a listing's calendar with other sites. */
export const useCalendarSync = (id: string) => {
  const t = useTexts(scheduleTexts)
  const query = useSyncStatus(id)
  const onDone = (sync: CalendarSync) => queryClient.setQueryData(listingKeys.sync(id), sync)
  const form = useZodForm(newFeedSchema, { url: '' })
  const address = useAction(() => scheduleService.replaceAddress(id), { onDone })
  const remove = useAction((feedId: string) => scheduleService.removeFeed(id, feedId), { onDone })
  const add = useAction(async ({ url }: { url: string }) => {
    onDone(await scheduleService.addFeed(id, url))
    form.reset()
  }, { form, success: t('added') })

  return {
    query,
    form,
    add,
    address,
    readNow: useAction((feedId: string) => scheduleService.readFeed(id, feedId), { onDone }),
    replaceAddress: async () =>
      await confirm({ title: t('replaceTitle'), message: t('replaceMessage'), confirmLabel: t('replace'), danger: true }) && address.run(),
    removeFeed: async ({ id: feedId, host }: CalendarFeed) =>
      await confirm({ title: t('removeTitle', { host }), message: t('removeMessage'), confirmLabel: t('stop'), danger: true })
      && remove.run(feedId),
  }
}
