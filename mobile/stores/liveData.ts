import type { PushGateway } from '@/platform/push/types'
import { writesOn } from '@/services/idempotency'
import { realtime } from '@/services/realtime'
import { refreshNews, refreshSettings } from './notifications/news'
import { isShownAsOf, refreshDeal, refreshEverything } from './queries'
import { refreshUser, useSession } from './session'

/** The frame of a write made here can overtake its answer, which brings the same news. */
const followChange = async (refId: string, ownMoveAt?: string) => {
  if (ownMoveAt) {
    await writesOn(refId)
    // Whoever made the write shows its answer in this turn.
    await new Promise((resolve) => setTimeout(resolve))
  }
  if (!ownMoveAt || !isShownAsOf(refId, ownMoveAt)) {
    await refreshDeal(refId)
  }
}

/** Reads again whatever the server's frames say has changed. */
export const followServerChanges = () => {
  const ownMoves = new Map<string, string>()
  realtime.onReady(() => void refreshEverything())
  realtime.on('account', () => void Promise.allSettled([refreshUser(), refreshEverything()]))
  realtime.on('settings', () => void refreshSettings())
  realtime.on('notification', () => void refreshNews())
  realtime.on('event', ({ event }) => event.actorId === useSession.getState().user?.id && ownMoves.set(event.refId, event.at))
  realtime.on('inbox', ({ refId }) => {
    void followChange(refId, ownMoves.get(refId))
    ownMoves.delete(refId)
  })
}

/** A push can arrive while the socket is down. */
export const followPushes = (gateway: PushGateway) =>
  gateway.onReceive(({ data }) => void Promise.allSettled([refreshNews(), refreshDeal(data.refId)]))
