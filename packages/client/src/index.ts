import type { Endpoint, ResponseOf } from '@slr/contract'
import { fetchEndpoint, type ApiError, type CallInput } from './core'

export * from './core'

/** The answer of an endpoint: its JSON, or its bytes. */
export type Answer<E extends Endpoint> = E extends { produces: readonly string[] } ? Buffer : ResponseOf<E>

/** A typed caller of the API for Node programs: `await api(inboxApi.list, { query: { limit: 5 } })`. */
export const createClient = (baseUrl: string, accessToken?: string) => async <E extends Endpoint>(
  endpoint: E,
  input: CallInput<E> = {},
) => {
  const headers = { ...accessToken && { authorization: `Bearer ${accessToken}` }, ...input.headers }
  const response = await fetchEndpoint(baseUrl, endpoint, { ...input, headers }).catch((error: ApiError) => {
    const outcome = error.status ? `answered ${error.status}: ${JSON.stringify(error.refusal)}` : 'got no answer'
    throw Object.assign(error, { message: `${endpoint.method.toUpperCase()} ${endpoint.path} ${outcome}` })
  })
  if (endpoint.produces) {
    return Buffer.from(await response.arrayBuffer()) as Answer<E>
  }
  return (endpoint.response ? await response.json() : undefined) as Answer<E>
}
export type Client = ReturnType<typeof createClient>
