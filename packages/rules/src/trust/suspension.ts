import { accountApi, chatApi, documentApi, notificationApi, reminderApi, type Endpoint } from '@slr/contract'

/** Their own news, proof for a deal under way, and leaving. */
const ownAffairs = [
  ...Object.values(notificationApi),
  reminderApi.markScheduled,
  chatApi.markRead,
  documentApi.upload,
  accountApi.remove,
]

const openWrites = new Set<Endpoint>(ownAffairs)

/** What a suspended person may still ask for. The server's guard and the app's controls both go by it. */
export const allowedWhileSuspended = (endpoint: Endpoint) =>
  endpoint.access !== 'staff' && (endpoint.method === 'get' || openWrites.has(endpoint))
