import { Refusal } from '@slr/contract'
import { describeFailure } from './failure'

export interface Preview<Value> {
  value?: Value
  problem?: string
}

/** What a rule gives, or why it refuses, for a preview that follows the typing. */
export const previewOf = <Value>(rule: () => Value | undefined): Preview<Value> => {
  try {
    return { value: rule() }
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error
    }
    return { problem: describeFailure(error).message }
  }
}
