import {
  accountApi,
  balanceApi,
  chatApi,
  documentApi,
  loanMoveApi,
  notificationApi,
  ownAccountApi,
  reminderApi,
  rentalMoveApi,
  type Endpoint,
} from '@slr/contract'
import { loanMoves } from '../loan'
import { rentalMoves } from '../rental'

/** Their own news, and leaving. */
const ownAffairs = [
  ...Object.values(notificationApi),
  reminderApi.markScheduled,
  chatApi.markRead,
  ownAccountApi.endSession,
  accountApi.remove,
]

const allowedAmong = <Action extends string>(api: Record<Action, Endpoint>, isAllowed: (action: NoInfer<Action>) => boolean) =>
  (Object.keys(api) as Action[]).filter(isAllowed).map((action) => api[action])

/** Finishing what is under way, as the tables of moves say, with its proof. */
const finishing = [
  ...allowedAmong(loanMoveApi, loanMoves.allowsSuspended),
  ...allowedAmong(rentalMoveApi, rentalMoves.allowsSuspended),
  balanceApi.decline,
  balanceApi.withdraw,
  documentApi.upload,
]

const openWrites = new Set<Endpoint>([...ownAffairs, ...finishing])

/** What a suspended person may still ask for. The server's guard and the app's controls both go by it. */
export const allowedWhileSuspended = (endpoint: Endpoint) =>
  endpoint.access !== 'staff' && (endpoint.method === 'get' || openWrites.has(endpoint))
