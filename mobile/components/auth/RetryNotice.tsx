import { Notice } from '@/components/ui'
import type { Failure } from '@/hooks/failure'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'

interface RetryNoticeProps {
  failure?: Failure
  onRetry: () => unknown
}

/** Why a sign-in step failed, with a retry where the same request may yet work. */
export const RetryNotice = ({ failure, onRetry }: RetryNoticeProps) => {
  const t = useTexts(commonTexts)
  const passing = failure && ['network', 'unavailable', 'internal'].includes(failure.reason)
  return failure && <Notice tone="bad" message={failure.message} action={passing ? { label: t('retry'), onPress: onRetry } : undefined} />
}
