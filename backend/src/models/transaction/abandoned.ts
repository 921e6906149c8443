import mongoose, { type mongo } from 'mongoose'
import { errorFacts, logger } from '@/config/logger'

/** How MongoDB tells this product's connections from any other's. */
export const APP_NAME = 'shared-loan-rental'

/** A living server never leaves a transaction idle this long. If it does, it starts over and loses nothing. */
export const ABANDONED_AFTER = 3000

const findAndEnd = async (admin: mongo.Db) => {
  const abandoned = await admin.aggregate<{ lsid: { id: mongo.UUID } }>([
    { $currentOp: {} },
    { $match: { appName: APP_NAME, active: false, 'transaction.timeInactiveMicros': { $gt: ABANDONED_AFTER * 1000 } } },
  ]).toArray()
  // An empty list would end every session.
  if (abandoned.length > 0) {
    await admin.command({ killSessions: abandoned.map(({ lsid: { id } }) => ({ id })) })
    logger.warn('Ended transactions that a server left open', { count: abandoned.length })
  }
}

/** A server that dies leaves its transactions open, and MongoDB keeps their records from everyone else for over a minute. */
export const endAbandonedTransactions = () => findAndEnd(mongoose.connection.getClient().db('admin'))
  .catch((error: unknown) => logger.warn('Open transactions could not be checked', errorFacts(error)))
