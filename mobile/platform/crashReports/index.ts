import * as Sentry from '@sentry/react-native'
import { privateOptions } from './options'

/** Starts Sentry if the build has a DSN. Call it once, at launch. */
export const startCrashReports = () => {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN
  if (dsn) {
    Sentry.init({ dsn, ...privateOptions })
  }
}

/** Tags later reports with the account's id, and nothing else about the person. */
export const setCrashUser = (id: string | null) => Sentry.setUser(id ? { id } : null)

/** Reports an error that was caught before it could crash the app. */
export const reportCrash = (error: unknown) => {
  Sentry.captureException(error)
}
