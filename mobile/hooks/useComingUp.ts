import { useEffect, useMemo, useState } from 'react'
import { comingUp, dayIn, isTimeZone, type ComingPayment } from '@slr/rules'
import { comingUpTexts } from '@/lang/comingUp'
import { deviceTimeZone } from '@/platform/locale'
import { reminderService } from '@/services/notificationService'
import { calendarFile } from '@/stores/calendarFile'
import { queryKeys } from '@/stores/queries'
import { useTracker } from '@/stores/tracker'
import { useFormat } from './useFormat'
import { useRead } from './useRead'
import { useSaveFile } from './useSharing'
import { useTexts } from './useTexts'
import { useUser } from './useUser'

const LOOK_EVERY_MS = 30_000
const key = queryKeys.dealList('comingUp')

/** The time, renewed once midnight has passed in one of these zones. */
const useNow = (zones: string) => {
  const [now, setNow] = useState(() => new Date())
  useEffect(() => {
    const hasTurned = (zone: string) => isTimeZone(zone) && dayIn(Date.now(), zone) !== dayIn(now, zone)
    const timer = setInterval(() => zones.split(' ').some(hasTurned) && setNow(new Date()), LOOK_EVERY_MS)
    return () => clearInterval(timer)
  }, [now, zones])
  return now
}

/** Loans and rentals from the server or its cached copy, joined here with the Tracker, which never leaves the device. */
export const useComingUp = () => {
  const query = useRead({ key, read: reminderService.comingUp })
  const deals = query.data?.items
  const items = useTracker(({ active }) => active)
  const zone = deviceTimeZone()
  const now = useNow([...new Set([zone, ...deals?.map(({ timeZone }) => timeZone) ?? []])].join(' '))
  const joined = useMemo(() => comingUp(deals ?? [], items, now, zone), [deals, items, now, zone])
  return { ...joined, query, hasDeals: deals !== undefined }
}

/** Hands over these payments as a calendar file. */
export const useCalendarFile = (payments: ComingPayment[]) => {
  const t = useTexts(comingUpTexts)
  const format = useFormat()
  const accountId = useUser().id
  const asEvent = ({ id, source, title, other, youPay, dueDate, amountMinor, currency }: ComingPayment) => {
    const what = [title ?? t(source), other].filter(Boolean).join(', ')
    return { id, day: dueDate, summary: t(youPay ? 'eventPay' : 'eventReceive', { amount: format.money(amountMinor, currency), what }) }
  }
  return useSaveFile(() => calendarFile(accountId, payments.map(asEvent), t('eventGone')))
}
