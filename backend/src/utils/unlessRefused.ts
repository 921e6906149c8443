import { Refusal } from '@slr/contract'

/** For a `catch` in which a refusal means that there is nothing. */
export const unlessRefused = (error: unknown) => {
  if (error instanceof Refusal) {
    return undefined
  }
  throw error
}
