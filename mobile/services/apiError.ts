import { isAxiosError } from 'axios'
import { refusalSchema, type Reason, type RefusalBody } from '@slr/contract'

/** A refusal by the server, or `network` where no answer came. */
export class ApiError extends Error {
  readonly reason: Reason | 'network'
  /** Absent where the answer was not the server's own, as from a proxy. */
  readonly refusal?: RefusalBody

  constructor(reason: Reason | 'network', refusal?: RefusalBody) {
    super(reason)
    this.reason = reason
    this.refusal = refusal
  }
}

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
  if (!error.response) {
    return new ApiError('network')
  }
  const { data: refusal } = refusalSchema.safeParse(decode(error.response.data))
  return new ApiError(refusal?.reason ?? (error.response.status === 413 ? 'too_large' : 'unavailable'), refusal)
}

export const failedWith = (error: unknown, ...reasons: ApiError['reason'][]) => error instanceof ApiError && reasons.includes(error.reason)
