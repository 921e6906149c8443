import { z } from 'zod'
import { problemTexts, type Language, type Problem, type TextValues } from '@slr/lang'

/** Every reason for a refusal, with its HTTP status. */
export const reasonStatus = {
  invalid_input: 400,
  unauthenticated: 401,
  plan_limit: 403,
  not_your_turn: 403,
  own_invite: 403,
  forbidden: 403,
  not_found: 404,
  wrong_state: 409,
  stale_terms: 409,
  nudge_limit: 409,
  invite_expired: 409,
  invite_claimed: 409,
  username_taken: 409,
  dates_taken: 409,
  documents_missing: 409,
  key_reused: 409,
  too_large: 413,
  unsupported_type: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const
export type Reason = keyof typeof reasonStatus

export const refusalSchema = z.object({
  reason: z.enum(Object.keys(reasonStatus) as Reason[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
}).meta({ id: 'Refusal' })
export type RefusalBody = z.infer<typeof refusalSchema>

interface RefusalOptions {
  /** The input that the message belongs beside. */
  field?: string
  /** Fills the message's placeholders, and reaches the client as `details`. */
  values?: TextValues
}

/** The one error that rules and services throw to say no. */
export class Refusal extends Error {
  readonly reason: Reason
  readonly problem: Problem
  readonly options: RefusalOptions

  constructor(reason: Reason, problem: Problem = reason, options: RefusalOptions = {}) {
    super(problem)
    this.reason = reason
    this.problem = problem
    this.options = options
  }

  describe(language: Language): RefusalBody {
    const { field, values } = this.options
    const message = problemTexts(language, this.problem, values)
    return { reason: this.reason, message, fields: field ? { [field]: message } : undefined, details: values }
  }
}

/** A refusal of one input. */
export const invalidField = (field: string, problem: Problem, values?: TextValues) =>
  new Refusal('invalid_input', problem, { field, values })
