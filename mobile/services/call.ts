import type { AxiosRequestConfig } from 'axios'
import { fieldsOf, signedInAs } from '@slr/client/core'
import { pathOf, type BodyInput, type Endpoint, type ParamsOf, type QueryInput, type ResponseOf } from '@slr/contract'
import { appendFile } from '@/platform/files'
import type { LocalFile } from '@/platform/fileTypes'
import { ApiError } from './apiError'
import { currentSession, renewCredentials } from './credentials'
import { send } from './http'
import { once } from './idempotency'

const TRANSFER_TIMEOUT_MS = 5 * 60_000

/** A part of a request, which may be left out where nothing in it is required. */
type Part<Name extends string, Value> = [Value] extends [undefined]
  ? unknown
  : object extends Value ? Partial<Record<Name, Value>> : undefined extends Value ? Partial<Record<Name, Value>> : Record<Name, Value>

type Input<E extends Endpoint> = Part<'params', ParamsOf<E>> & Part<'query', QueryInput<E>> & Part<'body', BodyInput<E>>
type Arguments<E extends Endpoint> = object extends Input<E> ? [input?: Input<E>] : [input: Input<E>]

interface Parts {
  params?: Record<string, string>
  query?: object
  body?: object
}

const requestOf = (endpoint: Endpoint, input: unknown) => {
  const { params, query, body } = (input ?? {}) as Parts
  return { method: endpoint.method, url: pathOf(endpoint, params), params: query, data: body ?? (endpoint.body && {}) }
}

const signedIn = signedInAs(currentSession, renewCredentials)

const authorised = <Data>(endpoint: Endpoint, config: AxiosRequestConfig) =>
  signedIn(endpoint, (credentials) => send<Data>({ ...config, headers: { ...config.headers, ...credentials } }))

const write = <Data>(endpoint: Endpoint, config: AxiosRequestConfig, identity: unknown) => {
  const accountId = currentSession()?.user.id
  const creates = endpoint.method === 'post' && endpoint.access === 'member' && !endpoint.path.includes(':')
  return once({
    signature: JSON.stringify([accountId, config.method, config.url, config.params, identity]),
    kind: creates ? 'creation' : 'change',
    recordId: config.url?.split('/')[2],
  }, async (key) => {
    if (endpoint.access !== 'public' && currentSession()?.user.id !== accountId) {
      throw new ApiError('unauthenticated')
    }
    return authorised<Data>(endpoint, { ...config, headers: { ...config.headers, 'Idempotency-Key': key } })
  })
}

/** Calls one of the contract's endpoints. It fails with an ApiError. */
export const call = async <E extends Endpoint>(endpoint: E, ...[input]: Arguments<E>): Promise<ResponseOf<E>> => {
  const request = requestOf(endpoint, input)
  const response
    = endpoint.method === 'get' ? authorised<ResponseOf<E>>(endpoint, request) : write<ResponseOf<E>>(endpoint, request, request.data)
  return (await response).data
}

/** Fetches the file that an endpoint produces. */
export const download = async <E extends Endpoint>(endpoint: E, ...[input]: Arguments<E>) => {
  const { data, headers } = await authorised<ArrayBuffer>(endpoint, {
    ...requestOf(endpoint, input),
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  })
  return { content: new Uint8Array(data), type: String(headers['content-type']).replace(/;.*/, '') }
}

export interface Transfer {
  onProgress?: (fraction: number) => void
  signal?: AbortSignal
}

/** Sends a file to an endpoint that takes one. */
export const upload = async <E extends Endpoint>(endpoint: E, input: Input<E>, file: LocalFile, { onProgress, signal }: Transfer = {}) => {
  const request = requestOf(endpoint, input)
  const form = new FormData()
  fieldsOf(request.data).forEach(([name, value]) => form.append(name, value))
  await appendFile(form, file)

  const { data } = await write<ResponseOf<E>>(endpoint, {
    ...request,
    data: form,
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  }, [request.data, file.uri])
  return data
}
