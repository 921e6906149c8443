import mongoose from 'mongoose'
import { settings, SettingsError } from '@/config/env'
import '@/models/RateCount'
import { APP_NAME } from '@/models/transaction'
import { watchDatabase } from '@/utils/databaseWatch'
import { DatabaseConnection } from './DatabaseConnection'
import { enforceDealShape } from './dealShape'
import { migrate } from './migrate'
import { keyMissing, loadSecretKey } from './secretKey'

const MONGODB_8_WIRE_VERSION = 25

export const driverOptions = {
  appName: APP_NAME,
  writeConcern: { w: 'majority', journal: true },
  serverSelectionTimeoutMS: 5000,
  // Together, how soon a member that has stopped answering is noticed.
  connectTimeoutMS: 5000,
  heartbeatFrequencyMS: 2000,
  // The driver wrote every string, so checking each one again on the way back finds nothing.
  enableUtf8Validation: false,
  connectionType: DatabaseConnection,
} as const

const checkDatabase = async () => {
  const hello = await mongoose.connection.getClient().db().command({ hello: 1 })
  if (hello.maxWireVersion < MONGODB_8_WIRE_VERSION || !(hello.setName || hello.msg === 'isdbgrid')) {
    throw new SettingsError('MONGODB_URI must name a replica set of MongoDB 8.0 or later. One member is enough.')
  }
}

/** Connects, migrates, and builds the indexes of every model that has been imported. */
export const connectDatabase = async (uri = settings.MONGODB_URI ?? '', { needsKey = true } = {}) => {
  await mongoose.connect(uri, { ...driverOptions, bufferCommands: false }).catch((error: Error) => {
    throw new SettingsError(`The database could not be reached (${error.message}). Check MONGODB_URI.`)
  })
  watchDatabase(mongoose.connection.getClient())
  await checkDatabase()
  if (await loadSecretKey()) {
    await migrate()
    await enforceDealShape()
  } else if (needsKey) {
    await mongoose.disconnect()
    throw keyMissing()
  }
  await Promise.all(Object.values(mongoose.models).map(async (model) => {
    await model.createCollection()
    await model.createIndexes()
  }))
  return () => mongoose.disconnect()
}
