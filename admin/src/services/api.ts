import { authApi, pathOf, refusalSchema, type BodyInput, type Endpoint, type ParamsOf, type QueryInput, type RefusalBody, type ResponseOf } from '@slr/contract'
import { problemTexts } from '@slr/lang'
import { useLanguageStore } from '@/stores/language'
import { useSession } from '@/stores/session'

export interface Input<E extends Endpoint> {
  params?: ParamsOf<E>
  query?: QueryInput<E>
  body?: BodyInput<E>
  idempotencyKey?: string
}

/** A refusal by the server, or `unavailable` where it gave none. Its message is ready to show. */
export class ApiError extends Error {
  readonly reason: RefusalBody['reason']

  constructor({ reason, message, fields }: RefusalBody) {
    super(Object.values(fields ?? {})[0] ?? message)
    this.reason = reason
  }
}

const unavailable = (): RefusalBody => ({ reason: 'unavailable', message: problemTexts(useLanguageStore.getState().language, 'unavailable') })

const send = async <E extends Endpoint>(endpoint: E, { params, query, body, idempotencyKey }: Input<E>) => {
  const { session } = useSession.getState()
  const search = new URLSearchParams(Object.entries(query ?? {}).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]])))
  const response = await fetch(`${pathOf(endpoint, params)}?${search}`, {
    method: endpoint.method.toUpperCase(),
    headers: {
      'Accept-Language': useLanguageStore.getState().language,
      ...(body === undefined ? {} : { 'Content-Type': 'application/json' }),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      ...(session && { Authorization: `Bearer ${session.accessToken}` }),
    },
    body: JSON.stringify(body),
  }).catch(() => undefined)
  if (response?.ok) {
    return response
  }
  throw new ApiError(refusalSchema.safeParse(await response?.json().catch(() => undefined)).data ?? unavailable())
}

const isSignedOut = (error: unknown) => error instanceof ApiError && error.reason === 'unauthenticated'

let renewal: Promise<void> | undefined

const renew = async (refreshToken: string) => {
  try {
    useSession.setState({ session: await call(authApi.refresh, { body: { refreshToken } }) })
  } catch (error) {
    if (isSignedOut(error)) {
      useSession.setState({ session: null })
    }
    throw error
  } finally {
    renewal = undefined
  }
}

const sendSignedIn = async <E extends Endpoint>(endpoint: E, input: Input<E>) => {
  const { session } = useSession.getState()
  try {
    return await send(endpoint, input)
  } catch (error) {
    if (!session || endpoint.access === 'public' || !isSignedOut(error)) {
      throw error
    }
    // Requests that meet the same expired token share one renewal.
    if (useSession.getState().session === session) {
      await (renewal ??= renew(session.refreshToken))
    }
    return send(endpoint, input)
  }
}

/** Calls an endpoint of the contract and gives its JSON answer. */
export const call = async <E extends Endpoint>(endpoint: E, input: Input<E> = {}): Promise<ResponseOf<E>> => {
  const response = await sendSignedIn(endpoint, input)
  return endpoint.response ? response.json() : (undefined as ResponseOf<E>)
}

/** Calls an endpoint that answers with a file. */
export const download = async <E extends Endpoint>(endpoint: E, input: Input<E>) => (await sendSignedIn(endpoint, input)).blob()
