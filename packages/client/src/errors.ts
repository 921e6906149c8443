import { refusalSchema, type Reason, type RefusalBody } from '@slr/contract'

interface Answered {
  status?: number
  /** Absent where the answer was not the server's own, as from a proxy. */
  refusal?: RefusalBody
}

/** A refusal by the server, or `network` where no answer came. */
export class ApiError extends Error {
  readonly reason: Reason | 'network'
  readonly status?: number
  readonly refusal?: RefusalBody

  constructor(reason: Reason | 'network', { status, refusal }: Answered = {}) {
    super(reason)
    this.reason = reason
    this.status = status
    this.refusal = refusal
  }
}

/** The error for an answer other than 2xx. */
export const errorOfAnswer = (status: number, body: unknown) => {
  const { data: refusal } = refusalSchema.safeParse(body)
  return new ApiError(refusal?.reason ?? (status === 413 ? 'too_large' : 'unavailable'), { status, refusal })
}

export const failedWith = (error: unknown, ...reasons: ApiError['reason'][]) => error instanceof ApiError && reasons.includes(error.reason)
