import { errorFacts, logger } from '@/config/logger'
import { isLastingRefusal, SendRefused } from '@/gateways/outcomes'
import { Notification, type NotificationRecord, type RouteName } from '@/models/Notification'
import { onInsert } from '@/realtime/changes'
import type { Deliver } from '@/services/notification/deliverPush'
import { after, clock, HOUR, MINUTE } from '@/utils/clock'
import { newId } from '@/utils/tokens'
import type { Worker } from './job'

const LEASE = 15_000
const RENEW_EVERY = 5000
const POLL = 1000
const FIRST_RETRY = 1000
const LONGEST_RETRY = 5 * MINUTE

const alarms = new Set<{ route: RouteName, ring: () => void }>()

onInsert(Notification, (row) => alarms.forEach(({ route, ring }) => row[route] && row[route].dueAt <= clock.now() && ring()))

/** A wait that ends early when rung, also by a ring that came just before it. */
const createAlarm = () => {
  let rung = false
  let wake: (() => void) | undefined
  return {
    ring: () => {
      rung = true
      wake?.()
    },
    wait: async () => {
      if (!rung) {
        let timer: NodeJS.Timeout | undefined
        await new Promise<void>((resolve) => {
          wake = resolve
          timer = setTimeout(resolve, POLL)
        })
        clearTimeout(timer)
      }
      rung = false
    },
  }
}

/** Tries one delivery and gives the state to leave it in, or nothing when it is done. */
const attempt = async (route: RouteName, deliver: Deliver, row: NotificationRecord) => {
  try {
    const dueAt = await deliver(row)
    return dueAt && { dueAt }
  } catch (error) {
    if (isLastingRefusal(error)) {
      return undefined
    }
    const failures = row[route]?.failures ?? 0
    const asked = error instanceof SendRefused ? Math.min(error.retryAfter, HOUR) : 0
    logger.log(failures === 0 ? 'warn' : 'debug', 'A delivery failed and will be retried', {
      route,
      notificationId: row._id,
      ...errorFacts(error),
    })
    return { dueAt: after(clock.now(), Math.max(asked, Math.min(FIRST_RETRY * 2 ** failures, LONGEST_RETRY))), failures: failures + 1 }
  }
}

/**
 * Works through one route's deliveries, up to `capacity` at a time and without waiting for slow ones. Each is held on a
 * short lease that is renewed while it runs, so servers share the work and what a dead one held comes due again.
 */
export const deliveryWorker = (route: RouteName, capacity: number, deliver: Deliver): Worker => async (signal) => {
  const me = newId()
  const [dueAt, holder] = [`${route}.dueAt`, `${route}.holder`]
  const held = new Map<string, Promise<void>>()
  const finished = new Map<string, Awaited<ReturnType<typeof attempt>>>()
  const alarm = { route, ...createAlarm() }
  let renewedAt = Date.now()

  const claim = async () => {
    const now = clock.now()
    const due = { [dueAt]: { $lte: now } }
    const found = await Notification.find(due, { _id: 1 }).sort({ [dueAt]: 1 }).limit(capacity - held.size).lean()
    const _id = { $in: found.map((row) => row._id).filter((id) => !held.has(id)) }
    if (_id.$in.length > 0) {
      await Notification.updateMany({ _id, ...due }, { $set: { [dueAt]: after(now, LEASE), [holder]: me } })
      for (const row of await Notification.find({ _id, [holder]: me }).sort({ createdAt: 1 }).lean()) {
        held.set(row._id, attempt(route, deliver, row).then((state) => {
          finished.set(row._id, state)
          alarm.ring()
        }))
      }
    }
  }

  const renew = async () => {
    if (held.size > 0 && Date.now() - renewedAt > RENEW_EVERY) {
      await Notification.updateMany({ _id: { $in: [...held.keys()] }, [holder]: me }, { $set: { [dueAt]: after(clock.now(), LEASE) } })
      renewedAt = Date.now()
    }
  }

  const settle = async () => {
    const batch = [...finished]
    if (batch.length > 0) {
      await Notification.bulkWrite(batch.map(([_id, state]) => ({
        updateOne: { filter: { _id, [holder]: me }, update: state ? { $set: { [route]: state } } : { $unset: { [route]: 1 } } },
      })), { ordered: false })
      batch.forEach(([id]) => [held, finished].forEach((register) => register.delete(id)))
    }
  }

  const report = (error: unknown) => logger.error('Delivery is held up', { route, ...errorFacts(error) })

  alarms.add(alarm)
  signal.addEventListener('abort', alarm.ring)
  while (!signal.aborted) {
    await settle().then(renew).then(() => held.size < capacity ? claim() : undefined).catch(report)
    await alarm.wait()
  }
  alarms.delete(alarm)
  await Promise.all(held.values())
  await settle().catch(report)
}
