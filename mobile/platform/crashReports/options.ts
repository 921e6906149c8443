import type { ErrorEvent, Exception, StackFrame } from '@sentry/react'

// A frame with no script of its own is named after the page, whose address can hold a token.
const scriptName = (filename = '') => /^[^?#]*\.(js|bundle|jsbundle)(?=$|[?#])/.exec(filename)?.[0]

const keptFrame = ({ filename, function: name, lineno, colno, in_app }: StackFrame): StackFrame =>
  ({ filename: scriptName(filename), function: name, lineno, colno, in_app })

// A message can quote anything, so an error is known by its type and stack alone.
const keptException = ({ type, mechanism, stacktrace }: Exception): Exception => ({
  type,
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: { frames: stacktrace?.frames?.map(keptFrame) },
})

/** Builds the report from a list of what may leave, so that nothing the SDK adds can slip out. */
const keptReport = (event: ErrorEvent): ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  release: event.release,
  dist: event.dist,
  environment: event.environment,
  sdk: event.sdk,
  debug_meta: event.debug_meta,
  user: event.user?.id ? { id: event.user.id } : undefined,
  contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
  exception: { values: event.exception?.values?.map(keptException) },
})

export const privateOptions = {
  sendDefaultPii: false,
  // The native SDKs record requests by themselves and never call beforeSend. They do obey this.
  maxBreadcrumbs: 0,
  beforeSend: keptReport,
}
