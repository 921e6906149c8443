import type { z } from 'zod'

/**
 * Who may call: `public` ignores any token, `optional` reads one if sent, `account` needs one,
 * `member` also needs a username, and `staff` needs the reviewer role.
 */
export type Access = 'public' | 'optional' | 'account' | 'member' | 'staff'

/** One route, as the server, the clients and the OpenAPI document all see it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  path: string
  summary: string
  access: Access
  query?: z.ZodObject
  body?: z.ZodType
  /** The body is multipart, with one part named `file`. */
  upload?: true
  /** A JSON answer. */
  response?: z.ZodType
  /** The media types of an answer that is not JSON. */
  produces?: readonly string[]
  /** Defaults to 200, or to 204 where there is no answer. */
  status?: number
}

export const endpoint = <const E extends Endpoint>(definition: E) => definition

type ParamNames<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}` ? Name | ParamNames<Tail> : Rest
  : never

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>
export type QueryInput<E extends Endpoint> = E extends { query: z.ZodType } ? z.input<E['query']> : undefined
export type QueryOf<E extends Endpoint> = E extends { query: z.ZodType } ? z.output<E['query']> : undefined
export type BodyInput<E extends Endpoint> = E extends { body: z.ZodType } ? z.input<E['body']> : undefined
export type BodyOf<E extends Endpoint> = E extends { body: z.ZodType } ? z.output<E['body']> : undefined
export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType } ? z.output<E['response']> : void

/** An endpoint's path with its parameters filled in. */
export const pathOf = ({ path }: Endpoint, params: Record<string, string | number> = {}) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''))
