import { randomUUID } from 'node:crypto'
import type { PushGateway } from '@/platform/push/types'

/** The local PushGateway: it gives a fake token, and lets a test deliver and tap notifications. */
export const createLocalPushGateway = () => {
  const [receivers, openers] = [new Set(), new Set()]
  const listen = (listeners) => (listener) => {
    listeners.add(listener)
    return () => void listeners.delete(listener)
  }
  // A token belongs to the account that registered it last, and both presets share one server.
  const token = `local-${randomUUID()}`
  const gateway: PushGateway = { register: async () => token, onReceive: listen(receivers), onOpen: listen(openers) }
  return {
    ...gateway,
    token,
    emit: (message) => receivers.forEach((listener) => listener(message)),
    tap: (message) => openers.forEach((listener) => listener(message.data)),
  }
}
