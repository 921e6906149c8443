import { isAxiosError } from 'axios'
import { ApiError, errorOfAnswer } from '@slr/client/core'

export { ApiError, failedWith } from '@slr/client/core'

const decode = (data: unknown): unknown => {
  try {
    return data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data
  } catch {
    return undefined
  }
}

/** Gives a failed request's ApiError. Any other error passes through. */
export const toApiError = (error: unknown) => {
  if (!isAxiosError(error)) {
    return error
  }
  return error.response ? errorOfAnswer(error.response.status, decode(error.response.data)) : new ApiError('network')
}
