import type { Reason } from '@slr/contract'
import { realtime } from '@/services/realtime'
import { chatKeys, refreshUnread, showMessage } from './history'
import { dropMessage, markRefused, useOutbox } from './outbox'
import { queryClient } from '../queries'

const RESEND_AFTER_MS = 10_000
const PASSING: Reason[] = ['rate_limited', 'unavailable', 'internal']

let inFlight: { clientId: string, timer: ReturnType<typeof setTimeout> } | undefined

// One message at a time, so that none can overtake another that has to be resent.
const sendOldest = () => {
  const oldest = useOutbox.getState().messages.find(({ refusal }) => !refusal)
  clearTimeout(inFlight?.timer)
  inFlight = undefined
  if (oldest) {
    const { clientId, threadId, text, imageKey } = oldest
    inFlight = { clientId, timer: setTimeout(sendOldest, RESEND_AFTER_MS) }
    realtime.send({ type: 'send', threadId, clientId, text, imageKey })
  }
}

/** Carries chat between the outbox, the socket and the cache, whichever screen is open. */
export const startCourier = () => {
  useOutbox.subscribe(({ messages }) => {
    if (messages.find(({ refusal }) => !refusal)?.clientId !== inFlight?.clientId) {
      sendOldest()
    }
  })
  realtime.onReady(() => {
    sendOldest()
    void refreshUnread()
  })
  realtime.on('ack', ({ clientId, message }) => {
    showMessage(message)
    dropMessage(clientId)
  })
  realtime.on('refused', ({ clientId, reason, message }) => {
    const refused = useOutbox.getState().messages.find((waiting) => waiting.clientId === clientId)
    if (refused && !PASSING.includes(reason)) {
      markRefused(clientId, message)
      void queryClient.invalidateQueries({ queryKey: chatKeys.messages(refused.threadId) })
    }
  })
  realtime.on('message', ({ message }) => {
    showMessage(message)
    if (message.senderId !== useOutbox.getState().accountId) {
      void refreshUnread()
    }
  })
}
