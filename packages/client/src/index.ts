import { pathOf, type BodyInput, type Endpoint, type QueryInput, type RefusalBody, type ResponseOf } from '@slr/contract'

export interface CallInput<E extends Endpoint> {
  params?: Record<string, string | number>
  query?: QueryInput<E>
  body?: BodyInput<E>
  /** The bytes of an upload. */
  file?: Uint8Array
  headers?: Record<string, string>
}

/** The answer of an endpoint: its JSON, or its bytes. */
export type Answer<E extends Endpoint> = E extends { produces: readonly string[] } ? Buffer : ResponseOf<E>

/** An answer other than 2xx. */
export class ApiError extends Error {
  readonly status: number
  readonly reason: RefusalBody['reason']

  constructor({ method, path }: Endpoint, status: number, refusal: RefusalBody) {
    super(`${method.toUpperCase()} ${path} answered ${status}: ${JSON.stringify(refusal)}`)
    this.status = status
    this.reason = refusal.reason
  }
}

const asFields = (values: unknown) =>
  Object.entries(values ?? {}).flatMap(([name, value]): [string, string][] => value === undefined ? [] : [[name, String(value)]])

/** The path and query string of a call. */
export const targetOf = <E extends Endpoint>(endpoint: E, { params, query }: CallInput<E>) => {
  const search = new URLSearchParams(asFields(query)).toString()
  return pathOf(endpoint, params) + (search && `?${search}`)
}

const asForm = (body: unknown, file: Uint8Array) => {
  const form = new FormData()
  asFields(body).forEach(([name, value]) => form.append(name, value))
  form.append('file', new Blob([new Uint8Array(file)]), 'upload')
  return form
}

/** A typed caller of the API for Node programs: `await api(inboxApi.list, { query: { limit: 5 } })`. */
export const createClient = (baseUrl: string, accessToken?: string) => async <E extends Endpoint>(endpoint: E, input: CallInput<E> = {}) => {
  const json = endpoint.body && !input.file ? JSON.stringify(input.body ?? {}) : undefined
  const response = await fetch(baseUrl + targetOf(endpoint, input), {
    method: endpoint.method.toUpperCase(),
    headers: { ...accessToken && { authorization: `Bearer ${accessToken}` }, ...json && { 'content-type': 'application/json' }, ...input.headers },
    body: input.file ? asForm(input.body, input.file) : json,
  })
  if (!response.ok) {
    throw new ApiError(endpoint, response.status, await response.json() as RefusalBody)
  }
  if (endpoint.produces) {
    return Buffer.from(await response.arrayBuffer()) as Answer<E>
  }
  return (endpoint.response ? await response.json() : undefined) as Answer<E>
}
export type Client = ReturnType<typeof createClient>
