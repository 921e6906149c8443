import {
  accountApi,
  balanceApi,
  chatApi,
  documentApi,
  loanActionSchema,
  loanMoveApi,
  notificationApi,
  ownAccountApi,
  reminderApi,
  type Endpoint,
} from '@slr/contract'
import { loanMoves } from '../loan'

/** Their own news, and leaving. */
const ownAffairs = [
  ...Object.values(notificationApi),
  reminderApi.markScheduled,
  chatApi.markRead,
  ownAccountApi.endSession,
  accountApi.remove,
]

/** Finishing what is under way, as the tables of moves say, with its proof. */
const finishing = [
  ...loanActionSchema.options.filter(loanMoves.allowsSuspended).map((action) => loanMoveApi[action]),
  balanceApi.decline,
  balanceApi.withdraw,
  documentApi.upload,
]

const openWrites = new Set<Endpoint>([...ownAffairs, ...finishing])

/** What a suspended person may still ask for. The server's guard and the app's controls both go by it. */
export const allowedWhileSuspended = (endpoint: Endpoint) =>
  endpoint.access !== 'staff' && (endpoint.method === 'get' || openWrites.has(endpoint))
