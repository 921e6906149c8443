import { Component, type PropsWithChildren } from 'react'
import { productTexts } from '@slr/lang'
import { Button, EmptyState, Screen } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { reportCrash } from '@/platform/crashReports'
import { queryClient } from '@/stores/queries'

interface BrokenProps {
  onRetry: () => void
}

/** Stands in for a screen that could not be drawn. */
const Broken = ({ onRetry }: BrokenProps) => {
  const t = useTexts(commonTexts)
  return (
    <Screen title={useTexts(productTexts)('appName')}>
      <EmptyState icon="error-outline" title={t('loadFailed')} message={t('unexpected')}>
        <Button variant="secondary" label={t('retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  )
}

/** Keeps one screen's crash from taking the app with it. React offers this only to classes. */
export class CrashBoundary extends Component<PropsWithChildren> {
  override state = { crashed: false }

  static getDerivedStateFromError = () => ({ crashed: true })

  override componentDidCatch(error: Error) {
    reportCrash(error)
  }

  retry = () => {
    // The cause may be a cached answer, which would only crash again.
    queryClient.removeQueries({ type: 'inactive' })
    this.setState({ crashed: false })
  }

  override render() {
    return this.state.crashed ? <Broken onRetry={this.retry} /> : this.props.children
  }
}
