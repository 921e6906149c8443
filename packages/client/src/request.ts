import { pathOf, type BodyInput, type Endpoint, type QueryInput } from '@slr/contract'
import { ApiError, errorOfAnswer } from './errors'

export interface CallInput<E extends Endpoint> {
  params?: Record<string, string | number>
  query?: QueryInput<E>
  body?: BodyInput<E>
  /** The bytes of an upload. */
  file?: Uint8Array
  headers?: Record<string, string>
}

/** A query's or a form's values as text, without those that are absent. */
export const fieldsOf = (values: unknown) =>
  Object.entries(values ?? {}).flatMap(([name, value]): [string, string][] => (value === undefined ? [] : [[name, String(value)]]))

/** The path and query string of a call. */
export const targetOf = <E extends Endpoint>(endpoint: E, { params, query }: CallInput<E>) => {
  const search = new URLSearchParams(fieldsOf(query)).toString()
  return pathOf(endpoint, params) + (search && `?${search}`)
}

const asForm = (body: unknown, file: Uint8Array) => {
  const form = new FormData()
  fieldsOf(body).forEach(([name, value]) => form.append(name, value))
  form.append('file', new Blob([new Uint8Array(file)]), 'upload')
  return form
}

/** Sends one call with `fetch`. It fails with an ApiError. */
export const fetchEndpoint = async <E extends Endpoint>(baseUrl: string, endpoint: E, input: CallInput<E>) => {
  const json = endpoint.body && !input.file ? JSON.stringify(input.body ?? {}) : undefined
  const response = await fetch(baseUrl + targetOf(endpoint, input), {
    method: endpoint.method.toUpperCase(),
    headers: { ...json && { 'content-type': 'application/json' }, ...input.headers },
    body: input.file ? asForm(input.body, input.file) : json,
  }).catch((cause: unknown) => Promise.reject(Object.assign(new ApiError('network'), { cause })))
  if (!response.ok) {
    throw errorOfAnswer(response.status, await response.json().catch(() => undefined))
  }
  return response
}
