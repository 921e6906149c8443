import type { Request, Response } from 'express'
import type { BodyOf, Endpoint, ParamsOf, QueryOf, ResponseOf } from '@slr/contract'
import type { Language } from '@slr/lang'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import type { Json } from '@/utils/json'

export type Caller<E extends Endpoint> = E['access'] extends 'public' | 'optional'
  ? { user?: UserRecord, sessionId?: string }
  : { user: UserRecord, sessionId: string }

/** A request whose caller and input have been checked. */
export type Call<E extends Endpoint> = Caller<E> & {
  params: ParamsOf<E>
  query: QueryOf<E>
  body: BodyOf<E>
  language: Language
  req: Request
  res: Response
}

/**
 * Answers one endpoint. A write runs in a transaction and may run again, so slow work and outside
 * effects belong in the route's `prepare`. An endpoint that `produces` a file or page writes to `res`.
 */
export type Handler<E extends Endpoint, Prepared = undefined> = (
  call: Call<E> & { prepared: Prepared } & (E['method'] extends 'get' ? unknown : { tx: Tx }),
) => Promise<ResponseOf<E> | Json<ResponseOf<E>>> | ResponseOf<E>

const MAX_USER_AGENT_LENGTH = 300

export const visitorOf = ({ language, req }: { language: Language, req: Request }) =>
  ({ language, userAgent: req.get('User-Agent')?.slice(0, MAX_USER_AGENT_LENGTH) })
