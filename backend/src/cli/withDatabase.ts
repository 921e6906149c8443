import { settings } from '@/config/env'
import { connectDatabase } from '@/setup/database'

const locateDatabase = async () => settings.MONGODB_URI
  ? { uri: settings.MONGODB_URI, stop: async () => {} }
  : (await import('@/setup/managedDatabase')).openManagedDatabase(settings.DATA_DIR)

/** Runs `work` connected to `MONGODB_URI`, or else to the database that is managed in `DATA_DIR`. */
export const withDatabase = async <Result>(work: () => Promise<Result>, options: { needsKey?: boolean } = {}) => {
  const { uri, stop } = await locateDatabase()
  try {
    const disconnect = await connectDatabase(uri, options)
    return await work().finally(disconnect)
  } finally {
    await stop()
  }
}
