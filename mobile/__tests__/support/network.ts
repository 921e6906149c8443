import axios, { AxiosError } from 'axios'
import { http } from '@/services/http'

const realAdapter = axios.getAdapter('http')
let answers = []
let reachable = true

/** Every request that the app has made in this test: {method, url, params, body, headers}. */
export const requests = []

/**
 * Cans the answers of one endpoint for this test. The others still reach the real server.
 * `reply` is the body, or a function of the request and of `pass`, which asks the real server.
 * It may return `refusal(…)` or throw `networkFault()`.
 */
export const answer = (endpoint, reply) => {
  answers.unshift({ method: endpoint.method, pattern: new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}$`), reply })
}

class Reply {
  constructor(status, data, headers = {}) {
    Object.assign(this, { status, data, headers })
  }
}

export const refusal = (status, body) => new Reply(status, { message: body.reason, ...body })

export const networkFault = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK)

export const setReachable = (value) => {
  reachable = value
}

export const forgetAnswers = () => {
  answers = []
  requests.length = 0
}

// Node gives a Buffer where a phone gives an ArrayBuffer.
const asOnPhone = (data) => (Buffer.isBuffer(data) ? new Uint8Array(data).buffer : data)

const respond = async (config) => {
  const { method, url, params, data, headers } = config
  const request = { method, url, params, headers, body: typeof data === 'string' ? JSON.parse(data) : data }
  requests.push(request)
  if (!reachable) {
    throw networkFault()
  }
  const pass = async () => {
    const response = await realAdapter({ ...config, proxy: false, validateStatus: null })
    return new Reply(response.status, asOnPhone(response.data), response.headers)
  }
  const { reply } = answers.find((canned) => canned.method === method && canned.pattern.test(url)) ?? { reply: pass }
  const result = typeof reply === 'function' ? await reply(request, pass) : reply
  return result instanceof Reply ? result : new Reply(200, result)
}

http.defaults.adapter = async (config) => {
  const reply = await respond(config).catch((error) => {
    throw Object.assign(error, { config })
  })
  const response = { ...reply, config }
  if (response.status >= 400) {
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, undefined, response)
  }
  return response
}
