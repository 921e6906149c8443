import type { ReactNode } from 'react'
import { Button, EmptyState, Placeholders, Screen } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { commonTexts } from '@/lang/common'
import { trackerTexts } from '@/lang/tracker'
import { openTracker, useTracker } from '@/stores/tracker'

interface WhenOpenProps {
  children: ReactNode
}

/** Holds a Tracker screen back until storage has been read, so that nothing is written over unread items. */
export const WhenOpen = ({ children }: WhenOpenProps) => {
  const t = useTexts(trackerTexts)
  const common = useTexts(commonTexts)
  const { id } = useUser()
  const status = useTracker((state) => state.status)
  if (status === 'ready') {
    return children
  }
  return (
    <Screen local title={t('tracker')}>
      {status === 'loading' ? <Placeholders /> : (
        <EmptyState icon="error-outline" title={t('failed')} message={t('failedHint')}>
          <Button variant="secondary" label={common('retry')} onPress={() => openTracker(id)} />
        </EmptyState>
      )}
    </Screen>
  )
}
