// This installs the loader behind import(), which is needed here before the app itself has loaded.
import 'expo'
import type * as Native from './index'
import { privateOptions } from './options'

let started: Promise<typeof import('@sentry/react') | undefined> | undefined

/** Loads Sentry's browser SDK apart from the app, and only if the build has a DSN. */
export const startCrashReports: typeof Native.startCrashReports = () => {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    started = import('@sentry/react').then((sentry) => {
      sentry.init({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN, ...privateOptions })
      return sentry
    }, () => undefined)
  }
}

export const setCrashUser: typeof Native.setCrashUser = (id) => {
  void started?.then((sentry) => sentry?.setUser(id ? { id } : null))
}

export const reportCrash: typeof Native.reportCrash = (error) => {
  void started?.then((sentry) => sentry?.captureException(error))
}
