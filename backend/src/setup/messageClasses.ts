import { IncomingMessage, ServerResponse } from 'node:http'
import type { Express } from 'express'

/**
 * Classes for Node to make requests and responses from, with the app's methods already on them.
 * Express would otherwise swap each one's prototype, after which V8 reaches all its fields the slow way.
 */
export const messageClassesFor = (app: Express) => {
  class AppRequest extends IncomingMessage {}
  class AppResponse<Request extends IncomingMessage> extends ServerResponse<Request> {}
  Object.assign(app, {
    request: Object.setPrototypeOf(AppRequest.prototype, app.request),
    response: Object.setPrototypeOf(AppResponse.prototype, app.response),
  })
  return { IncomingMessage: AppRequest, ServerResponse: AppResponse }
}
