import type { ReactNode } from 'react'
import { describeFailure } from '@/hooks/failure'
import type { ReadState } from '@/hooks/useRead'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { useNetwork } from '@/stores/network'
import { isWithdrawn } from '@/stores/queries'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Placeholders } from './Placeholders'

interface PendingProps {
  query: ReadState
  placeholder?: ReactNode
}

/** What stands in for data that is not there: placeholders, the offline state, or the failure with a retry. */
export const Pending = ({ query: { error, isPaused, refetch }, placeholder = <Placeholders /> }: PendingProps) => {
  const t = useTexts(commonTexts)
  const { online, serviceDown } = useNetwork()
  if (isWithdrawn(error)) {
    return <EmptyState tone="neutral" icon="search-off" title={t('gone')} message={t('goneHint')} />
  }
  if (isPaused || !online) {
    return (
      <EmptyState
        tone="waiting"
        icon="cloud-off"
        title={t(serviceDown ? 'serviceDown' : 'offlineEmpty')}
        message={t(serviceDown ? 'serviceDownHint' : 'offlineEmptyHint')}
      />
    )
  }
  if (!error) {
    return placeholder
  }
  return (
    <EmptyState tone="bad" icon="error-outline" title={t('loadFailed')} message={describeFailure(error).message}>
      <Button variant="secondary" label={t('retry')} onPress={refetch} />
    </EmptyState>
  )
}
