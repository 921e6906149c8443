import type { ErrorRequestHandler, Request } from 'express'
import mongoose, { mongo } from 'mongoose'
import { describeIssues, reasonStatus, Refusal, type RefusalBody } from '@slr/contract'
import type { Language } from '@slr/lang'
import type { ZodError } from 'zod'
import { errorFacts, logger } from '@/config/logger'
import { isDatabaseUp, unavailable } from '@/utils/databaseWatch'
import { languageOf } from './guard'

const isDatabaseAway = (error: unknown) =>
  !isDatabaseUp()
  || error instanceof mongo.MongoNetworkError
  || error instanceof mongo.MongoServerSelectionError
  || error instanceof mongoose.Error.MongooseServerSelectionError
  || (error instanceof mongo.MongoError && error.errorLabels.length > 0)

const toRefusal = (error: unknown) => {
  if (error instanceof Refusal) {
    return error
  }
  // Express and its body parsers mark the client's faults with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500
  if (status === 413) {
    return new Refusal('too_large')
  }
  if (status >= 400 && status < 500) {
    return new Refusal('invalid_input', error instanceof URIError ? 'not_valid' : 'bad_json', {
      field: error instanceof URIError ? 'path' : 'body',
    })
  }
  return isDatabaseAway(error) ? unavailable() : new Refusal('internal')
}

/** A request's input that its schema refused. */
export class InputError extends Error {
  readonly issues: ZodError['issues']

  constructor({ issues }: ZodError) {
    super('invalid_input')
    this.issues = issues
  }
}

const describe = (error: unknown, language: Language): RefusalBody => error instanceof InputError
  ? { ...new Refusal('invalid_input').describe(language), fields: describeIssues(error.issues, language) }
  : toRefusal(error).describe(language)

/** Node would throw away the rest of a refused body as fast as it comes, with no turn for anyone else. */
const discardSlowly = (req: Request) => req.on('data', () => {
  req.pause()
  setImmediate(() => req.resume())
})

export const handleError: ErrorRequestHandler = (error: unknown, req, res, _next) => {
  const refusal = describe(error, languageOf(req))
  const status = reasonStatus[refusal.reason]
  if (status >= 500 && !(error instanceof Refusal)) {
    logger.error('A request failed', { requestId: res.get('X-Request-Id'), route: req.route?.path, ...errorFacts(error) })
  }
  if (res.headersSent) {
    res.destroy()
    return
  }
  if (!req.complete && req.readableFlowing === null) {
    discardSlowly(req)
  }
  // It may have been set for a compressed file that was then not sent.
  res.removeHeader('Content-Encoding')
  if (refusal.details?.retryAfterSeconds) {
    res.set('Retry-After', String(refusal.details.retryAfterSeconds))
  }
  res.status(status).set('Cache-Control', 'no-store').type('json').json(refusal)
}
