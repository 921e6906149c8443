import { Refusal } from '@slr/contract'
import { problemTexts } from '@slr/lang'
import { commonTexts } from '@/lang/common'
import { ApiError } from '@/services/apiError'
import { useLanguage } from '@/stores/language'

export interface Failure {
  reason: ApiError['reason'] | 'unexpected'
  message: string
  fields?: Record<string, string>
  details?: Record<string, string | number>
}

/** Any thrown value as a reason and words for the person: a server's refusal, a rule's, or a fault. */
export const describeFailure = (error: unknown): Failure => {
  const { language } = useLanguage.getState()
  if (error instanceof Refusal) {
    return error.describe(language)
  }
  if (error instanceof ApiError) {
    const { reason, refusal } = error
    return refusal ?? { reason, message: reason === 'network' ? commonTexts(language, reason) : problemTexts(language, reason) }
  }
  return { reason: 'unexpected', message: commonTexts(language, 'unexpected') }
}
