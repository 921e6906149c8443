import axios, { isAxiosError, type AxiosRequestConfig } from 'axios'
import axiosRetry from 'axios-retry'
import type { Language } from '@slr/lang'
import { userAgent } from '@/platform/userAgent'
import { serverUrl } from '@/platform/server'
import { toApiError } from './apiError'

const GATEWAY_FAULTS = [502, 503, 504]

export const http = axios.create({ timeout: 15_000, headers: { 'User-Agent': userAgent } })

// Writes are safe to repeat because each carries an Idempotency-Key. A timeout has already kept the person waiting.
// Android reports one as a plain network fault, so all tries share one time limit.
axiosRetry(http, {
  retries: 2,
  retryDelay: (attempt) => attempt * 300,
  retryCondition: ({ response, code }) =>
    response ? GATEWAY_FAULTS.includes(response.status) : code !== 'ERR_CANCELED' && code !== 'ECONNABORTED',
})

/** Chooses the language in which the server words its refusals. */
export const setRequestLanguage = (language: Language) => {
  http.defaults.headers.common['Accept-Language'] = language
}

let hearAnswer: (sentAt: number) => unknown = () => {}

/** Hears of each answer from a working server, refusals included. */
export const onAnswer = (listener: typeof hearAnswer) => {
  hearAnswer = listener
}

/** Sends one request to our server. It fails with an ApiError. */
export const send = async <Data>(config: AxiosRequestConfig) => {
  const sentAt = Date.now()
  try {
    const response = await http.request<Data>({ baseURL: serverUrl(), ...config })
    hearAnswer(sentAt)
    return response
  } catch (error) {
    if (isAxiosError(error) && error.response && error.response.status < 500) {
      hearAnswer(sentAt)
    }
    throw toApiError(error)
  }
}
